import { UNKNOWN_BOXES } from '@broodbook/domain/boxes'
import { boxChangeFields, MAX_SUPERS, type BoxChange } from '@broodbook/domain/records'
import { z } from 'zod'

export const WAYS = ['on', 'off', 'allOff', 'counted'] as const

export const boxSchema = boxChangeFields
  .pick({ at: true, note: true, broodBoxes: true, supers: true })
  .extend({ way: z.enum(WAYS), howMany: z.int().min(1).max(MAX_SUPERS) })
  .refine(({ way, broodBoxes, supers }) => way !== 'counted' || (broodBoxes ?? supers) !== null, {
    path: ['supers'],
    error: 'required',
  })

export type BoxValues = z.output<typeof boxSchema>

type Entered = Pick<BoxChange, 'at' | 'note' | 'broodBoxes' | 'supers' | 'supersAdded'>

export function emptyBoxValues(): BoxValues {
  return { ...UNKNOWN_BOXES, at: new Date().toISOString(), note: '', way: 'on', howMany: 1 }
}

function wayOf({ broodBoxes, supers, supersAdded }: Entered): BoxValues['way'] {
  if (supers === null && supersAdded) return supersAdded > 0 ? 'on' : 'off'
  return supers === 0 && broodBoxes === null ? 'allOff' : 'counted'
}

export function boxValuesOf(change: Entered): BoxValues {
  const { at, note, broodBoxes, supers, supersAdded } = change
  return { at, note, broodBoxes, supers, way: wayOf(change), howMany: Math.abs(supersAdded || 1) }
}

export function boxChangeOf({ way, howMany, ...values }: BoxValues): Entered {
  if (way === 'counted') return { ...values, supersAdded: null }
  if (way === 'allOff') return { ...values, broodBoxes: null, supers: 0, supersAdded: null }
  return { ...values, ...UNKNOWN_BOXES, supersAdded: way === 'on' ? howMany : -howMany }
}
