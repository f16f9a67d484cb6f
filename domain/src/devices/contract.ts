import { subDays } from 'date-fns/subDays'
import { z } from 'zod'
import { field } from '../records'

export const DEVICE_KINDS = ['scale', 'climate'] as const
export const CALIBRATIONS = ['calibrated', 'needed', 'unknown'] as const

/** A device's time on one hive. An end that is null is open. */
const assignment = z.object({
  hiveId: field.id,
  from: field.optional(field.instant),
  until: field.optional(field.instant),
})

export const device = z.object({
  id: field.id,
  externalId: z.string(),
  name: z.string(),
  kind: z.enum(DEVICE_KINDS),
  hiveId: field.optional(field.id),
  calibration: z.enum(CALIBRATIONS),
  calibratedAt: field.optional(field.instant).describe('Weights up to this time are uncalibrated.'),
  intervalMinutes: field.optional(z.number()).describe('How often it reports, if that is known.'),
  lastReadingAt: field.optional(field.instant),
  assignments: z.array(assignment).describe('The hives that it has been on, oldest first.'),
})

const reading = z.object({
  deviceId: field.id,
  at: field.instant,
  minutes: z.number().describe('A reading is the mean over so many minutes from `at`.'),
  weightKg: field.optional(z.number()),
  tempC: field.optional(z.number()),
  humidityPct: field.optional(z.number()),
})

const problem = field
  .optional(z.enum(['link_again', 'upstream_failed']))
  .describe('Why the provider gave nothing new, so that this is only what the server had stored.')

const busy = z
  .boolean()
  .optional()
  .describe('The problem is only the provider’s limit on calls. Ask again in a minute.')

export { signInRequest as linkRequest } from '../accounts'

export const devicesReply = z.object({
  devices: z.array(device),
  linkedEmail: field.optional(z.string()),
  problem,
  busy,
})

export const assignRequest = z
  .object({
    hiveId: field.id.nullable(),
    takeReadingsFrom: field
      .optional(field.id)
      .describe('The hive that it was last put on by mistake.'),
  })
  .nullable()

export const readingsQuery = z
  .object({
    from: field.instant.default(() => subDays(new Date(), 7).toISOString()),
    to: field.instant.default(() => new Date().toISOString()),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'too_small' })

export const readingsReply = z.object({ readings: z.array(reading), problem, busy })

export type Assignment = z.output<typeof assignment>
export type Move = NonNullable<z.output<typeof assignRequest>>
export type Device = z.output<typeof device>
export type DevicesReply = z.output<typeof devicesReply>
export type ProviderProblem = z.output<typeof problem>
export type Period = z.output<typeof readingsQuery>
export type Reading = z.output<typeof reading>
export type ReadingsReply = z.output<typeof readingsReply>
