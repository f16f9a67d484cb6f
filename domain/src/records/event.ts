import { z } from 'zod'
import { shiftDay } from '../dates'
import { reconcileAmount } from '../feeding/amounts'
import { withdrawalEndToStore } from '../treatments/withdrawal'
import { VOLUME_UNITS } from '../units'
import { course, series } from './course'
import type { Description } from './description'
import { ofKind } from './fieldKinds'
import { day, instant, kilograms, line, link, madeBy, note, optional, photos } from './fields'
import { HIVE_ORIGINS, HIVE_STATUSES } from './hive'
import { fromHive } from './honey'

export const EVENT_KINDS = ['treatment', 'feeding', 'harvest', 'note', 'colonyChange'] as const
export const COLONY_CHANGES = [
  'split',
  'merge',
  'requeen',
  'moved',
  'died',
  'sold',
  'restocked',
  'renamed',
] as const
export const DEATH_CAUSES = [
  'starvation',
  'varroa',
  'queenFailure',
  'disease',
  'robbing',
  'predators',
  'weather',
  'poisoning',
] as const

export type EventKind = (typeof EVENT_KINDS)[number]
export type ColonyChange = (typeof COLONY_CHANGES)[number]

const treatment = {
  product: line,
  dose: line,
  method: line,
  lastDayOn: optional(day),
  /** True when the last day came from the length of an earlier use, and the keeper did not pick it. */
  keepsLength: optional(z.boolean()),
  /** The task to take it out, which the hives of one apiary share. */
  takeOutTaskId: optional(link),
  withdrawalDays: optional(ofKind('days', z.int().min(0).max(1000))),
  withdrawalEndsOn: optional(day),
  quantity: line,
  supplierName: line,
  supplierAddress: line,
  vet: line,
  batchNumber: line,
  purchasedOn: optional(day),
  ...course,
  ...series,
}

const feeding = {
  feedType: line,
  amountKg: optional(kilograms),
  /** As it was typed, for syrup that was measured and not weighed. */
  volume: optional(z.number().min(0).max(1000)),
  volumeUnit: optional(z.enum(VOLUME_UNITS)),
}

const harvest = {
  honeyKg: optional(kilograms),
  /** True when one figure was entered for many hives, so that this hive's honey was not weighed. */
  isEstimate: optional(z.boolean()),
  ...fromHive,
}

const colonyChange = {
  change: optional(z.enum(COLONY_CHANGES)),
  otherHiveId: optional(link),
  otherHiveName: line,
  /** Whether the bees of a split or merge went to the other hive, or came from it. */
  direction: optional(z.enum(['to', 'from'])),
  fromApiaryId: optional(link),
  fromApiaryName: line,
  toApiaryId: optional(link),
  toApiaryName: line,
  /** The hive's name until then, if the change gave it another. */
  formerName: line,
  /** The hive's recorded status until then, if the change set it. */
  formerStatus: optional(z.enum(HIVE_STATUSES)),
  deathCause: optional(z.enum(DEATH_CAUSES)),
  /** Where the new bees of a restocked hive came from. */
  origin: optional(z.enum(HIVE_ORIGINS)),
}

/** An event leaves the fields of the other kinds empty. */
export const eventFields = z.object({
  hiveId: link,
  at: instant,
  kind: z.enum(EVENT_KINDS),
  note,
  ...photos,
  ...treatment,
  ...feeding,
  ...harvest,
  ...colonyChange,
  ...madeBy,
})

const NEEDED_BY_KIND: Record<EventKind, keyof typeof eventFields.shape> = {
  treatment: 'product',
  feeding: 'amountKg',
  harvest: 'honeyKg',
  note: 'note',
  colonyChange: 'change',
}

export const eventDescription = {
  schema: eventFields,
  parents: { hiveId: 'hive' },
  dateField: 'at',
  mergeGroups: [
    ['amountKg', 'volume', 'volumeUnit'],
    ['honeyKg', 'isEstimate'],
  ],
  workedOut(event) {
    if (event.kind === 'feeding') return reconcileAmount(event)
    // With no period, the end is a day that the keeper typed.
    return event.withdrawalDays === null ? {} : { withdrawalEndsOn: withdrawalEndToStore(event) }
  },
  redated({ keepsLength, lastDayOn }, { at, days }) {
    return keepsLength && lastDayOn ? { at, lastDayOn: shiftDay(lastDayOn, days) } : { at }
  },
  keptFromAssistant: ['dose', 'quantity', 'supplierName', 'supplierAddress', 'vet', 'batchNumber'],
  inconsistencies(event) {
    const needed = NEEDED_BY_KIND[event.kind]
    return event[needed] === null ? { [needed]: 'required' } : null
  },
} satisfies Description<typeof eventFields>
