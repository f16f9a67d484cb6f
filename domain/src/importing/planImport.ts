import { groupBy } from 'es-toolkit/array/groupBy'
import type { Member } from '../acts'
import { idIn, journalOf, type AnyRecord, type WholeJournal } from '../archive'
import { dayOf } from '../dates'
import { formatsFor } from '../language'
import {
  datesWhatHappened,
  descriptionOf,
  kindOfField,
  RECORD_TYPES,
  type RecordType,
} from '../records'
import { apiaryMaker } from './apiaryMaker'
import type { Entry } from './entry'
import { planFill } from './fills'
import { followLives } from './followLives'
import { hiveMaker } from './hiveMaker'
import { identify, type Incoming } from './identify'
import { newImportId } from './importIds'
import { asNoteOfHive, fieldsWithNote, withNotesBeside } from './notes'
import { parentFinder, type Makers } from './places'
import { addRecord, type ImportOptions, type ImportPlan, type Planning } from './plan'
import { problemAt, type Fault } from './problems'
import { findAtSameTime, findImportedBefore, findTwins, type Placed } from './sameRecords'

function leaveOut({ plan }: Planning, { entry }: Incoming, fault: Fault): [] {
  plan.problems.push(problemAt(entry, 'leftOut', fault))
  return []
}

/** Records are planned type by type, and each takes the place that its entry has in the file. */
function markAdded(
  { plan }: Planning,
  { index }: Incoming,
  type: RecordType,
  record: AnyRecord,
): void {
  plan.added[index] = { type, record } as Member
}

/** An apiary or a hive is known by its name. */
function planPlace(planning: Planning, { apiaries, hives }: Makers, incoming: Incoming): void {
  const { entry, lineage } = incoming
  const { type } = entry
  const fields = { ...fieldsWithNote(entry), id: idIn(lineage, planning.newId()) }
  const record =
    type === 'apiary'
      ? apiaries.find(entry)
      : (hives.findHeld(incoming)[0] ?? hives.findMade(incoming))

  if (record?.importId === planning.plan.importId) {
    leaveOut(planning, incoming, { cause: 'listedTwice', text: record.name })
  } else if (record) planFill(planning, entry, { type, record })
  else {
    const made = type === 'apiary' ? apiaries.make(entry, fields) : hives.make(incoming, fields)
    markAdded(planning, incoming, type, made)
  }
}

/** Any other record is known by its parent and its date. `unclaimed` are the journal's. */
function planRecords(
  planning: Planning,
  type: RecordType,
  all: Placed[],
  unclaimed: AnyRecord[],
): void {
  const { plan, addsAgain, newId } = planning
  const twins = findTwins(type, all, unclaimed)
  const claimed = new Set(twins.values())
  const atSameTime = findAtSameTime(
    type,
    all.filter((placed) => !twins.has(placed)),
    unclaimed.filter((record) => !claimed.has(record)),
  )
  plan.atSameTime += atSameTime.size

  for (const placed of all) {
    const { incoming, fields } = placed
    const record = twins.get(placed) ?? (addsAgain ? undefined : atSameTime.get(placed))
    if (record) planFill(planning, incoming.entry, { type, record })
    else {
      fields.id = idIn(incoming.lineage, newId())
      markAdded(planning, incoming, type, addRecord(plan, type, fields))
    }
  }
}

/** Works out all that an import would add and change. Nothing is written. */
export function planImport(
  entries: Entry[],
  held: WholeJournal,
  options: ImportOptions,
): ImportPlan {
  const importId = newImportId(options.now, options.newId())
  const counts = { alreadyThere: 0, atSameTime: 0 }
  const lists = { added: [], fills: [], edits: [], problems: [] }
  const plan: ImportPlan = { importId, records: journalOf(() => []), ...counts, ...lists }
  const planning = { ...options, held, plan }
  const today = dayOf(options.now)
  const format = formatsFor(options.preferences)

  const all = identify(entries.flatMap(withNotesBeside), options.now, options.hash)
  const importedBefore = findImportedBefore(all, held)
  for (const [{ entry }, member] of importedBefore) planFill(planning, entry, member, entry.knownBy)
  const claimed = new Set<AnyRecord>([...importedBefore.values()].map(({ record }) => record))
  const fresh = groupBy(
    all.filter((one) => !importedBefore.has(one)),
    ({ entry }) => entry.type,
  )

  const apiaries = apiaryMaker(planning)
  const makers = { apiaries, hives: hiveMaker(planning, apiaries) }
  const parentFor = parentFinder(planning, makers, importedBefore)

  function place(incoming: Incoming): Placed | [] {
    const { entry, day, instant } = incoming
    const { dateField } = descriptionOf(entry.type)
    if (day > today && datesWhatHappened(dateField)) {
      return leaveOut(planning, incoming, { cause: 'future', column: 'at', text: format.date(day) })
    }
    const parent = parentFor(incoming)
    if ('cause' in parent) return leaveOut(planning, incoming, parent)
    if (entry.type === 'queenObservation' && 'hiveId' in parent) {
      fresh.event ??= []
      fresh.event.push({ ...incoming, entry: asNoteOfHive(entry, options.preferences) })
      return []
    }
    const date = kindOfField(dateField) === 'day' ? day : instant
    const links = entry.move && {
      fromApiaryId: apiaries.find(entry.move.from)?.id,
      toApiaryId: apiaries.find(entry.move.to)?.id,
    }
    return {
      incoming,
      fields: { [dateField]: date, ...parent, ...links, ...fieldsWithNote(entry) },
    }
  }

  for (const type of RECORD_TYPES) {
    const ofType = fresh[type]
    if (!ofType) continue
    if (type === 'apiary' || type === 'hive')
      ofType.forEach((one) => planPlace(planning, makers, one))
    else {
      const records: AnyRecord[] = held[type]
      planRecords(
        planning,
        type,
        ofType.flatMap(place),
        records.filter((one) => !claimed.has(one)),
      )
    }
  }
  followLives(planning)
  return { ...plan, added: plan.added.filter(Boolean) }
}
