import { useState } from 'react'
import type { HiveSummary } from '@/core/data'
import type { Binding } from '@/core/forms'

export interface HiveChoice extends Binding<string[]> {
  hives: HiveSummary[]
  chosen: HiveSummary[]
}

/** Starts with the whole apiary. */
export function useHiveChoice(hives: HiveSummary[]): HiveChoice {
  const [value, onChange] = useState(() => hives.map(({ id }) => id))
  const ids = new Set(value)
  return { hives, value, onChange, chosen: hives.filter(({ id }) => ids.has(id)) }
}
