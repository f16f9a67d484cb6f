import { sameName } from '@broodbook/domain/hives'
import { eventFields, field, hiveFields, type Hive } from '@broodbook/domain/records'
import { z } from 'zod'

const ownFields = hiveFields.pick({
  name: true,
  apiaryId: true,
  type: true,
  origin: true,
  establishedOn: true,
  status: true,
})

export const hiveSchema = ownFields.extend({
  /** How many new hives to add. */
  count: z.int().min(1),
  /** When it was moved or renamed, or its colony ended or began. */
  at: field.instant,
  /** Whether the old name or apiary was never true. Null until the keeper says. */
  isCorrection: z.boolean().nullable(),
  /** Whether a hive that is made active again was never gone. Null until the keeper says. */
  isMistake: z.boolean().nullable(),
  deathCause: eventFields.shape.deathCause,
  newOrigin: hiveFields.shape.origin,
})

export type HiveValues = z.output<typeof hiveSchema>

export type OwnFields = z.output<typeof ownFields>

/** A hive as its form shows it. */
export interface OpenedHive extends Hive {
  hasRecords: boolean
  wasRestocked: boolean
}

export function ownFieldsOf({
  name,
  apiaryId,
  type,
  origin,
  establishedOn,
  status,
}: OwnFields): OwnFields {
  return { name, apiaryId, type, origin, establishedOn, status }
}

export function hiveValues(hive: OwnFields): HiveValues {
  return {
    ...ownFieldsOf(hive),
    count: 1,
    at: new Date().toISOString(),
    isCorrection: null,
    isMistake: null,
    deathCause: null,
    newOrigin: 'nucleus',
  }
}

export function placeChange(hive: Hive, values: HiveValues): 'moved' | 'renamed' | null {
  if (values.apiaryId !== hive.apiaryId) return 'moved'
  return sameName(values.name, hive.name) ? null : 'renamed'
}

/** Unless the keeper says otherwise, a hive with no records has no old name worth keeping. */
export function isCorrection(hive: OpenedHive, values: HiveValues): boolean {
  const change = placeChange(hive, values)
  return change === null || (values.isCorrection ?? (change === 'renamed' && !hive.hasRecords))
}
