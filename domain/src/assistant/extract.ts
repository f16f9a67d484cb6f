import { uniqBy } from 'es-toolkit/array/uniqBy'
import { pickBy } from 'es-toolkit/object/pickBy'
import { journalOf, type AnyRecord, type WholeJournal } from '../archive'
import type { Figure, Figures } from '../figures'
import type { HiveFacts, Life } from '../hives'
import type { Portion } from '../honey'
import type { Plan } from '../raising'
import {
  descriptionOf,
  field,
  fieldNames,
  fieldsOfKind,
  RECORD_TYPES,
  recordSchemas,
  type AnyFields,
  type RecordType,
} from '../records'
import { isDeletion, syncedRecord } from '../sync'
import type { Summary } from './summary'

/** An apiary's days as its weather panel words them. */
export interface WordedForecast {
  days: { day: string; verdict: string }[]
  /** That it is old, or why there is none. */
  remark?: string
}

/** What a hive's findings and tasks call for, as the Hives tab has it. */
export type ShownNeeds = HiveFacts & { plan: Plan | null }

/** What the screens' own queries have worked out, by hive or apiary id. It is never sent. */
export interface OnPhone {
  /** The first day whose records were read, if that is more than a year back. */
  since?: string
  figures?: Map<string, Figures>
  lives?: Map<string, Life[]>
  /** Only when records were left out, since the rest would not show every need. */
  needs?: Map<string, ShownNeeds>
  portions?: Portion[]
  tempC?: Map<string, Figure>
  humidityPct?: Map<string, Figure>
  emptyScales?: Set<string | null>
  forecasts?: Map<string, WordedForecast>
}

/** The part of a journal that one question is answered from. It travels as a `Summary`. */
export interface Extract extends Omit<Summary, 'records'> {
  records: WholeJournal
  onPhone?: OnPhone
}

function sentFields(type: RecordType): Set<string> {
  const kept = [
    ...descriptionOf(type).keptFromAssistant,
    ...fieldsOfKind(type, 'photo'),
    ...fieldsOfKind(type, 'removedPhoto'),
  ]
  return new Set(fieldNames(type).filter((name) => !kept.includes(name)))
}

export function toSummary({ records, ...rest }: Omit<Extract, 'onPhone'>): Summary {
  return {
    ...rest,
    records: RECORD_TYPES.flatMap((type) => {
      const sent = sentFields(type)
      return records[type].map((record: AnyFields) => ({
        type,
        id: record.id,
        updatedAt: record.updatedAt,
        fields: pickBy(record, (value, name) => sent.has(name) && (value ?? '') !== ''),
      }))
    }),
  }
}

const sentRecord = syncedRecord.pick({ type: true, fields: true }).extend({ id: field.id })

/** Passes over a record that is deleted, repeated, not valid or of an unknown type. */
export function fromSummary({ records, ...rest }: Summary): Extract {
  const sent = records.flatMap((record) => sentRecord.safeParse(record).data ?? [])

  function recordsOf(type: RecordType): AnyRecord[] {
    const ofType = sent.filter((record) => record.type === type && !isDeletion(record))
    return uniqBy(ofType, ({ id }) => id).flatMap(({ id, fields }) => {
      const parsed = recordSchemas[type].safeParse(fields).data
      return parsed ? [{ ...parsed, id }] : []
    })
  }

  return { ...rest, records: journalOf(recordsOf) }
}
