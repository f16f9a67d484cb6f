import { isLiving } from '@broodbook/domain/hives'
import { intersection } from 'es-toolkit/array/intersection'
import { xor } from 'es-toolkit/array/xor'
import { useId } from 'react'
import { create } from 'zustand'
import type { HiveView } from '@/core/data'
import type { Binding } from '@/core/forms'
import { openRecord } from '@/core/navigation'

// It stands outside the screen, since the form that the hives go to ends it on saving.
const useTicks = create<{ screen: string | null; ids: string[] }>(() => ({ screen: null, ids: [] }))

export function stopTicking(): void {
  useTicks.setState({ screen: null, ids: [] })
}

/** Its value is the ticked hives' ids, in the order of tapping. */
export interface Ticking extends Binding<string[]> {
  isOn: boolean
  start(): void
  /** What a hive's tile or row does. Outside a selection it has no tick, and opens the hive. */
  controlOf(hive: HiveView): { checked?: boolean; onPress(): void }
}

export function useTicking(hives: HiveView[]): Ticking {
  const screen = useId()
  const ids = useTicks((ticks) => (ticks.screen === screen ? ticks.ids : null))
  const living = hives.filter(({ status }) => isLiving(status)).map(({ id }) => id)
  // A sync can take a ticked hive away.
  const value = ids ? intersection(ids, living) : []
  const isOn = ids !== null && living.length > 0
  const onChange = (ticked: string[]): void => useTicks.setState({ screen, ids: ticked })
  return {
    isOn,
    value,
    onChange,
    start: () => onChange([]),
    controlOf: ({ id }) =>
      isOn
        ? { checked: value.includes(id), onPress: () => onChange(xor(value, [id])) }
        : { onPress: () => openRecord({ type: 'hive', id }) },
  }
}
