import { groupBy } from 'es-toolkit/array/groupBy'
import { uniq } from 'es-toolkit/array/uniq'
import { membersOf, type Member } from '../acts'
import { cameFromFile, lineageOf, type AnyRecord, type WholeJournal } from '../archive'
import { dayOf } from '../dates'
import { dateOf, parentOf, type AnyFields, type RecordType } from '../records'
import { contentOf } from './content'
import type { Incoming } from './identify'
import { fieldsWithNote } from './notes'

/** A file may give these, or leave them to be worked out. */
const WORKED_OUT = [
  'lastDayOn',
  'withdrawalDays',
  'withdrawalEndsOn',
  'volume',
  'volumeUnit',
  'lotId',
  'perDay',
  'severity',
]

/** An entry with all the fields of its record, parent and date included. */
export interface Placed {
  incoming: Incoming
  fields: AnyFields
}

/** The records that these very entries made before, however they have been edited since. */
export function findImportedBefore(all: Incoming[], held: WholeJournal): Map<Incoming, Member> {
  const fromFiles = membersOf(held).filter(({ record }) => cameFromFile(record.id))
  const byLineage = new Map(fromFiles.map((member) => [lineageOf(member.record.id), member]))
  const found = new Map<Incoming, Member>()
  for (const incoming of all) {
    const member = byLineage.get(incoming.lineage)
    if (member) found.set(incoming, member)
  }
  return found
}

/** Gives each entry a record with its key, and no record to two of them. */
function pair(
  entries: Placed[],
  records: AnyRecord[],
  keyOf: (fields: AnyFields) => string,
  fieldsOf = ({ fields }: Placed): AnyFields[] => [fields],
): Map<Placed, AnyRecord> {
  const byKey = groupBy(records, keyOf)
  const pairs = new Map<Placed, AnyRecord>()
  for (const placed of records.length > 0 ? entries : []) {
    const fitting = fieldsOf(placed).map((fields) => byKey[keyOf(fields)])
    const record = fitting.find((some) => some?.length)?.shift()
    if (record) pairs.set(placed, record)
  }
  return pairs
}

/** The records that say on that day what an entry says, with or without what has no field. */
export function findTwins(
  type: RecordType,
  entries: Placed[],
  records: AnyRecord[],
): Map<Placed, AnyRecord> {
  if (records.length === 0) return new Map()
  const given = uniq(entries.flatMap(({ incoming }) => Object.keys(fieldsWithNote(incoming.entry))))
  const compared = given.filter((name) => !WORKED_OUT.includes(name) && name !== 'doneAt')
  return pair(
    entries,
    records,
    (one) =>
      [parentOf(type, one)?.id, dayOf(dateOf(type, one)), contentOf(compared, one)].join('\t'),
    ({ fields, incoming }) => [fields, { ...fields, note: '', ...incoming.entry.fields }],
  )
}

/** The records that an earlier import made for an entry's hive, kind and time. */
export function findAtSameTime(
  type: RecordType,
  entries: Placed[],
  records: AnyRecord[],
): Map<Placed, AnyRecord> {
  return pair(
    entries,
    records.filter(({ id }) => cameFromFile(id)),
    (one) => [parentOf(type, one)?.id, dateOf(type, one), one.kind, one.change].join('\t'),
  )
}
