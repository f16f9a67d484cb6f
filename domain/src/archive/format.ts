import { z } from 'zod'
import {
  ARCHIVE_VERSION,
  field,
  inconsistencies,
  RECORD_TYPES,
  recordSchemas,
  type RecordType,
} from '../records'
import {
  countRecords,
  journalOf,
  withoutOrphans,
  type AnyRecord,
  type WholeJournal,
} from './wholeJournal'

export const FORMAT = 'broodbook'
export const JOURNAL_FILE = 'journal.json'
export const MAX_JOURNAL_MB = 150

/** A journal that is too large for one file goes on in a second, and so on. */
export function journalPath(part: number): string {
  return part === 1 ? JOURNAL_FILE : `journal-${part}.json`
}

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

function archived(type: RecordType): z.ZodType {
  const record = z
    .strictObject({ ...recordSchemas[type].shape, id: field.id })
    .refine((fields) => !inconsistencies(type, fields))
  // An older archive has no list for a type that was added since.
  return z.array(record).default([])
}

const envelope = z.object({ format: z.literal(FORMAT), version: z.int(), records: z.unknown() })

/** Whether the phone that wrote it held only a part of the journal. */
export function isMarkedPartial(json: unknown): boolean {
  return z.object({ partial: z.literal(true) }).safeParse(json).success
}

export function isContinued(json: unknown): boolean {
  return z.object({ continued: z.literal(true) }).safeParse(json).success
}

function parsePart(json: unknown): WholeJournal {
  const outside = envelope.safeParse(json).data
  if (!outside) throw new UnreadableArchive('foreign')
  if (outside.version > ARCHIVE_VERSION) throw new UnreadableArchive('newer')

  const records = z.strictObject(Object.fromEntries(RECORD_TYPES.map((t) => [t, archived(t)])))
  const part = records.safeParse(outside.records).data as WholeJournal | undefined
  if (!part) throw new UnreadableArchive('damaged')
  return part
}

function repeatsAnId(records: { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size < records.length
}

/** Takes the content of each of an archive's JSON files. */
export function parseJournalJson(...files: unknown[]): WholeJournal {
  const parts = files.map(parsePart)
  const journal = journalOf((type) => parts.flatMap((part): AnyRecord[] => part[type]))
  const hasOrphans = countRecords(withoutOrphans(journal)) < countRecords(journal)
  if (hasOrphans || Object.values(journal).some(repeatsAnId)) throw new UnreadableArchive('damaged')
  return journal
}
