import { difference } from 'es-toolkit/array/difference'
import { union } from 'es-toolkit/array/union'
import { pick } from 'es-toolkit/object/pick'
import { cameFromFile, type AnyRecord } from '../archive'
import { descriptionOf, type AnyFields, type RecordType } from '../records'
import { cellText, isHeading } from '../spreadsheet'
import { lastDayOf, withdrawalEnd } from '../treatments'
import { comparable } from './content'
import type { Entry } from './entry'
import { UNSAID } from './hiveMaker'
import { fieldsWithNote } from './notes'
import type { Planning } from './plan'
import { problemAt } from './problems'

/** A file keeps a time only to the second, and the others follow from the keeper's limits. */
const NOT_COMPARED = ['doneAt', 'perDay', 'severity']

/** The fields of a hive that an import made up for its rows, since no file had said. */
function madeUpFields(hive: AnyFields, { held }: Planning): string[] {
  if (!hive.importId || hive.type !== UNSAID.type || hive.origin !== UNSAID.origin) return []
  const unsaid = Object.entries(UNSAID).flatMap(([name, value]) =>
    hive[name] === value ? name : [],
  )
  // Only a dated end can end its queens too.
  const hasQueens = held.queen.some(({ hiveId }) => hiveId === hive.id)
  return [...unsaid.filter((name) => name !== 'status' || !hasQueens), 'establishedOn']
}

/** A treatment says when it ends, also where that is not stored. */
function asShown(record: AnyRecord): AnyFields {
  if (!('kind' in record) || record.kind !== 'treatment') return record
  return { ...record, lastDayOn: lastDayOf(record), withdrawalEndsOn: withdrawalEnd(record) }
}

/** The fields in which an entry says something that its record does not. */
function newsIn(entry: Entry, record: AnyFields, keepersOwn: readonly string[]): string[] {
  const wanted = fieldsWithNote(entry)
  const own: AnyFields = entry.fields
  return Object.keys(wanted).filter((name) => {
    const [given, has] = [comparable(name, wanted[name]), comparable(name, record[name])]
    if (given === '' || given === has || NOT_COMPARED.includes(name)) return false
    if (!keepersOwn.includes(name)) return true
    return wanted[name] !== own[name] && !has.includes(comparable(name, entry.extra))
  })
}

/** A file's photos add to those that the record has, but for any that the keeper took off it. */
function withHeldPhotos(entry: Entry, record: AnyRecord): Entry {
  if (!('photoKeys' in entry.fields && 'photoKeys' in record)) return entry
  const more = difference(entry.fields.photoKeys ?? [], record.removedPhotoKeys)
  return {
    ...entry,
    fields: { ...entry.fields, photoKeys: union(record.photoKeys, more) },
  } as Entry
}

/** Plans to fill an imported record's empty fields from an entry, and lists what is not taken. */
export function planFill(
  planning: Planning,
  given: Entry,
  held: { type: RecordType; record: AnyRecord },
  keepersOwn: readonly string[] = [],
): void {
  const { plan, preferences } = planning
  const {
    type,
    record: { id },
  } = held
  const record: AnyFields = held.record
  const entry = withHeldPhotos(given, held.record)
  const wanted = fieldsWithNote(entry)
  const news = type === entry.type ? newsIn(entry, asShown(held.record), keepersOwn) : []

  const madeUp = type === 'hive' ? madeUpFields(record, planning) : []
  if (record.origin === UNSAID.origin) madeUp.push('origin')
  const wasImported = cameFromFile(id) || Boolean(record.importId)
  const isFree = (name: string): boolean =>
    wasImported &&
    (comparable(name, record[name]) === '' || name === 'photoKeys' || madeUp.includes(name))
  const filled = { ...record, ...pick(wanted, news.filter(isFree)) }
  const settled: AnyFields = { ...filled, ...descriptionOf(type).workedOut?.(filled, preferences) }
  const taken = news.filter((name) => isFree(name) && settled[name] !== record[name])

  if (taken.length === 0) plan.alreadyThere += 1
  else plan.fills.push({ type, id, fields: pick(settled, taken), before: pick(record, taken) })
  for (const name of news.filter((one) => !taken.includes(one))) {
    const lot = planning.held.honeyLot.find((one) => one.id === wanted[name])
    const ownColumn = isHeading(name) ? name : 'note'
    const column = lot ? 'lotNumber' : ownColumn
    const text = cellText(column, lot?.lotNumber ?? wanted[name], preferences)
    plan.problems.push(problemAt(entry, 'notTaken', { cause: 'differs', column, text }))
  }
}
