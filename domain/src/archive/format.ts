import { chunk } from 'es-toolkit/array/chunk'
import { omitBy } from 'es-toolkit/object/omitBy'
import { z } from 'zod'
import {
  ARCHIVE_VERSION,
  field,
  inconsistencies,
  RECORD_TYPES,
  recordSchemas,
  type RecordType,
} from '../records'
import { countRecords, withoutOrphans, type WholeJournal } from './wholeJournal'

const FORMAT = 'broodbook'
const RECORDS_PER_PIECE = 500

export const JOURNAL_FILE = 'journal.json'
export const MAX_JOURNAL_MB = 150

export function photoPath(key: string): string {
  return `photos/${key}.jpg`
}

export class UnreadableArchive extends Error {
  constructor(
    readonly reason: 'foreign' | 'damaged' | 'newer' | 'tooLarge',
    options?: ErrorOptions,
  ) {
    super(`Unreadable archive: ${reason}`, options)
  }
}

/** The JSON file in pieces, so that it is never held whole. Empty fields are left out. */
export function* journalJson(
  journal: WholeJournal,
  exportedAt: string,
  isPartial = false,
): Generator<string> {
  const mark = isPartial ? '"partial":true,' : ''
  yield `{"format":"${FORMAT}","version":${ARCHIVE_VERSION},"exportedAt":"${exportedAt}",${mark}"records":{`
  for (const [place, type] of RECORD_TYPES.entries()) {
    yield `${place > 0 ? ',' : ''}\n"${type}":[\n`
    for (const [index, records] of chunk<object>(journal[type], RECORDS_PER_PIECE).entries()) {
      const lines = records.map((one) => JSON.stringify(omitBy(one, (value) => value === null)))
      yield `${index > 0 ? ',\n' : ''}${lines.join(',\n')}`
    }
    yield ']'
  }
  yield '}}\n'
}

function archived(type: RecordType): z.ZodType {
  const record = z
    .strictObject({ ...recordSchemas[type].shape, id: field.id })
    .refine((fields) => !inconsistencies(type, fields))
  // An older archive has no list for a type that was added since.
  return z
    .array(record)
    .refine((all) => new Set(all.map(({ id }) => id)).size === all.length)
    .default([])
}

const envelope = z.object({ format: z.literal(FORMAT), version: z.int(), records: z.unknown() })

/** Whether the phone that wrote it held only a part of the journal. */
export function isMarkedPartial(json: unknown): boolean {
  return z.object({ partial: z.literal(true) }).safeParse(json).success
}

export function parseJournalJson(json: unknown): WholeJournal {
  const outside = envelope.safeParse(json).data
  if (!outside) throw new UnreadableArchive('foreign')
  if (outside.version > ARCHIVE_VERSION) throw new UnreadableArchive('newer')

  const records = z.strictObject(Object.fromEntries(RECORD_TYPES.map((t) => [t, archived(t)])))
  const journal = records.safeParse(outside.records).data as WholeJournal | undefined
  if (!journal || countRecords(withoutOrphans(journal)) < countRecords(journal)) {
    throw new UnreadableArchive('damaged')
  }
  return journal
}
