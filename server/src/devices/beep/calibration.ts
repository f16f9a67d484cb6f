import type { Device } from '@broodbook/domain/devices'
import { sortBy, takeRightWhile } from 'es-toolkit'
import { z } from 'zod'
import { amount, instant } from './values'

/** It turns a load cell's counts into kilograms: (input − offset) × multiplier. */
export const definition = z.object({
  input_abbr: z.string().nullish(),
  output_abbr: z.string().nullish(),
  offset: amount,
  multiplier: amount,
  updated_at: instant.catch(''),
})

type Definition = z.output<typeof definition>
type Nature = Pick<Device, 'kind' | 'calibration' | 'calibratedAt'>

function calibrationBy({ input_abbr, offset, multiplier }: Definition): Device['calibration'] {
  if (!multiplier || offset === null) return 'needed'
  // BEEP fills these in for a definition that was left empty. They change nothing.
  if (offset === 0 && multiplier === 1) return input_abbr === 'weight_kg' ? 'unknown' : 'needed'
  return 'calibrated'
}

/** BEEP has no calibration status. Each definition of the weight is in force from its date on. */
export function natureByDefinitions(all: Definition[]): Nature | null {
  const ofWeight = sortBy(all, ['updated_at']).filter((one) => one.output_abbr === 'weight_kg')
  const inForce = ofWeight.at(-1)
  if (!inForce) return null
  const [firstGood] = takeRightWhile(ofWeight, (one) => calibrationBy(one) === 'calibrated')
  return {
    kind: 'scale',
    calibration: calibrationBy(inForce),
    calibratedAt: firstGood?.updated_at || null,
  }
}

export const WEIGHT_FIELDS = ['weight_kg', 'w_v']

/** A home-made scale posts kilograms. A base that was never calibrated posts only raw counts. */
export function natureByFields(fields: string[] = []): Nature {
  const sent = WEIGHT_FIELDS.find((name) => fields.includes(name))
  return {
    kind: sent ? 'scale' : 'climate',
    calibration: sent === 'w_v' ? 'needed' : 'unknown',
    calibratedAt: null,
  }
}
