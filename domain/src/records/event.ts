import { z } from 'zod'
import { day, id, instant, kilograms, line, note, optional, photos } from './fields'

export const EVENT_KINDS = ['treatment', 'feeding', 'harvest', 'note', 'colonyChange'] as const
export const COLONY_CHANGES = ['split', 'merge', 'requeen', 'moved', 'died'] as const

export type EventKind = (typeof EVENT_KINDS)[number]
export type ColonyChange = (typeof COLONY_CHANGES)[number]

const treatment = {
  product: line,
  dose: line,
  method: line,
  lastDayOn: optional(day),
  withdrawalDays: optional(z.int().min(0).max(1000)),
  withdrawalEndsOn: optional(day),
  quantity: line,
  supplierName: line,
  supplierAddress: line,
  vet: line,
  batchNumber: line,
  purchasedOn: optional(day),
}

const feeding = { feedType: line, amountKg: optional(kilograms) }

const harvest = { honeyKg: optional(kilograms), frames: optional(z.int().min(0).max(500)) }

const colonyChange = {
  change: optional(z.enum(COLONY_CHANGES)),
  otherHiveId: optional(id),
  otherHiveName: line,
  /** Whether the bees of a split or merge went to the other hive, or came from it. */
  direction: optional(z.enum(['to', 'from'])),
  fromApiaryId: optional(id),
  fromApiaryName: line,
  toApiaryId: optional(id),
  toApiaryName: line,
}

/** An event leaves the fields of the other kinds empty. */
export const eventFields = z.object({
  hiveId: id,
  at: instant,
  kind: z.enum(EVENT_KINDS),
  note,
  ...photos,
  ...treatment,
  ...feeding,
  ...harvest,
  ...colonyChange,
})
