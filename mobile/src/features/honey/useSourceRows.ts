import { byHiveName, type Haul, type Traced } from '@broodbook/domain/honey'
import { xor } from 'es-toolkit/array/xor'
import { sumBy } from 'es-toolkit/math/sumBy'
import { useState } from 'react'

/** A longer list starts with only its apiaries' days. */
const MOST_UNFOLDED = 16

/** With no portion, it is the heading of its haul. */
export interface SourceRow {
  key: string
  haul: Haul<Traced>
  portion?: Traced
  /** Set on a heading whose hives can be folded away. */
  fold?: { isOpen: boolean; toggle(): void }
}

export function useSourceRows(hauls: Haul<Traced>[]): SourceRow[] {
  const [opened, setOpened] = useState<string[]>([])
  const isLong = sumBy(hauls, ({ portions }) => portions.length) > MOST_UNFOLDED

  return hauls.flatMap((haul) => {
    const { key } = haul
    const fold = isLong
      ? { isOpen: opened.includes(key), toggle: () => setOpened(xor(opened, [key])) }
      : undefined
    const portions = !fold || fold.isOpen ? byHiveName(haul.portions) : []
    return [{ key, haul, fold }, ...portions.map((portion) => ({ key: portion.id, haul, portion }))]
  })
}
