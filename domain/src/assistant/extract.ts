import { uniqBy } from 'es-toolkit/array/uniqBy'
import { omitBy } from 'es-toolkit/object/omitBy'
import { field, recordSchemas, type RecordOf, type RecordType } from '../records'
import { isDeletion, syncedRecord } from '../sync'
import type { Summary } from './contract'

export type AskableType = Exclude<RecordType, 'chatMessage'>
export type Records = { [T in AskableType]: RecordOf<T>[] }

/** The part of a journal that one question is answered from. It travels as a `Summary`. */
export interface Extract extends Omit<Summary, 'records'> {
  records: Records
}

const STAYS_ON_THE_PHONE = new Set([
  // An apiary's notes often say how to find it.
  ...['lat', 'lon', 'notes'],
  ...['photoKey', 'photoKeys', 'morePhotoKeys', 'removedPhotoKeys', 'points'],
  ...['dose', 'quantity', 'supplierName', 'supplierAddress', 'vet', 'batchNumber'],
  'fieldTimes',
])

function compact(fields: Record<string, unknown>): object {
  return omitBy(fields, (value, name) => STAYS_ON_THE_PHONE.has(name) || (value ?? '') === '')
}

export function toSummary({ records, ...rest }: Extract): Summary {
  const byType = Object.entries<{ id: string; updatedAt?: string }[]>(records)
  return {
    ...rest,
    records: byType.flatMap(([type, rows]) =>
      rows.map(({ id, updatedAt, ...fields }) => ({
        type,
        id,
        updatedAt,
        fields: compact(fields),
      })),
    ),
  }
}

const sentRecord = syncedRecord.pick({ type: true, fields: true }).extend({ id: field.id })

/** Passes over a record that is deleted, repeated, not valid or of an unknown type. */
export function fromSummary({ records, ...rest }: Summary): Extract {
  const sent = records.flatMap((record) => sentRecord.safeParse(record).data ?? [])

  function all<T extends AskableType>(type: T): RecordOf<T>[] {
    const ofType = sent.filter((record) => record.type === type && !isDeletion(record))
    return uniqBy(ofType, ({ id }) => id).flatMap(({ id, fields }) => {
      const parsed: object | undefined = recordSchemas[type].safeParse(fields).data
      return parsed ? [{ ...parsed, id } as RecordOf<T>] : []
    })
  }

  return {
    ...rest,
    records: {
      apiary: all('apiary'),
      hive: all('hive'),
      queen: all('queen'),
      queenObservation: all('queenObservation'),
      inspection: all('inspection'),
      event: all('event'),
      varroaCount: all('varroaCount'),
      task: all('task'),
    },
  }
}
