import { parentOf } from '@broodbook/domain/records'
import { isDeletion, type SyncReply, type SyncRequest } from '@broodbook/domain/sync'
import { difference, differenceBy, isEqual, union } from 'es-toolkit'
import type { Held } from './copy'
import type { DeedName } from './deeds'
import { contentsOf, failedFieldsIn, listedIn, textsIn, type View } from './view'

export interface Value {
  id: string
  field: string
  value: unknown
}

export interface Replaced extends Value {
  /** Where an undo replaced it, the records which that undo removed. */
  undone: string[]
}

/** What the keepers saw and typed, noted apart from the outbox and its stamps, to judge them. */
export interface Diary {
  /** The last number that a keeper typed. */
  lastNumber: number
  saved: Set<string>
  /** Records that a keeper chose to work on. */
  picked: Set<string>
  /** Records that a keeper deleted or discarded, with all that the phone showed inside them. */
  removed: Set<string>
  /** Copies that a keeper made of deleted records, from the list of failures. */
  rescued: Set<string>
  /** Records with a change that failed at some time. */
  troubled: Set<string>
  /** The fields of those changes, as `failedFieldsIn` names them. */
  troubledFields: Set<string>
  /** Tasks that a keeper edited while the phone showed them as done. */
  editedWhenDone: Set<string>
  /** Every `[child, parent]` that there has been. */
  links: [string, string][]
  /** Each text and photo, with the record that it was entered in. */
  contents: Map<string, string>
  /** Texts and photos that a keeper had on screen, and replaced, deleted or discarded. */
  givenUp: Set<string>
  typed: Value[]
  /** Values that a keeper had on screen, and typed over. */
  replaced: Replaced[]
  sentTexts: (Value & { updatedAt: string })[]
  purgedSinceRestore: Set<string>
  /** Purged records of which some phone has heard. */
  knownPurged: Set<string>
  /** Records for which new work reached a restored server. Null until the first restore. */
  workedOnSinceRestore: Set<string> | null
}

export function newDiary(): Diary {
  return {
    lastNumber: 10,
    saved: new Set(),
    picked: new Set(),
    removed: new Set(),
    rescued: new Set(),
    troubled: new Set(),
    troubledFields: new Set(),
    editedWhenDone: new Set(),
    links: [],
    contents: new Map(),
    givenUp: new Set(),
    typed: [],
    replaced: [],
    sentTexts: [],
    purgedSinceRestore: new Set(),
    knownPurged: new Set(),
    workedOnSinceRestore: null,
  }
}

/** These take something off the sync screen in order to keep it. */
const RESCUES: DeedName[] = ['retryFailed', 'moveFailed', 'putTextBack']

/** An undo's question covers its whole act, also in a hive whose apiary this phone has deleted. */
function removedBetween(before: View, after: View): Held[] {
  const shown = [...before.records.values()].filter(({ id }) => !after.records.has(id))
  const acts = new Set(shown.map(({ fields }) => fields.actId).filter(Boolean))
  const ofActs = [...before.copy.values()].filter(
    ({ id, fields }) => acts.has(fields.actId) && !after.copy.has(id),
  )
  return union(shown, ofActs)
}

export function noteDeed(diary: Diary, name: DeedName, before: View, after: View): void {
  const removed = removedBetween(before, after)
  const undone = removed.map(({ id }) => id)
  for (const old of removed) {
    diary.removed.add(old.id)
    // The keeper's own edits of it go too, also those that a refusal took off its row.
    const shown = [old, ...[...before.failures, ...before.unsent].filter(({ id }) => id === old.id)]
    for (const content of shown.flatMap(contentsOf)) diary.givenUp.add(content)
  }
  for (const record of after.records.values()) {
    const old = before.records.get(record.id)
    if (RESCUES.includes(name) && !diary.saved.has(record.id)) diary.rescued.add(record.id)
    if (!isEqual(old, record)) noteSave(diary, old, record, undone)
  }
  noteSyncScreen(diary, name, before, after)
}

function noteSave(diary: Diary, old: Held | undefined, record: Held, undone: string[]): void {
  const { type, id, fields } = record
  const parent = parentOf(type, fields)
  diary.saved.add(id)
  if (parent) diary.links.push([id, parent.id])
  if (old?.fields.doneAt && fields.doneAt) diary.editedWhenDone.add(id)
  const gone = difference(old ? contentsOf(old) : [], contentsOf(record))
  for (const content of gone) diary.givenUp.add(content)
  for (const content of contentsOf(record)) {
    if (!diary.contents.has(content)) diary.contents.set(content, id)
  }
  for (const [field, value] of Object.entries(fields)) {
    if (isEqual(value, old?.fields[field])) continue
    diary.typed.push({ id, field, value })
    if (old && diary.picked.has(id)) {
      diary.replaced.push({ id, field, value: old.fields[field], undone })
    }
  }
}

function noteSyncScreen(diary: Diary, name: DeedName, before: View, after: View): void {
  for (const { id } of before.failures) diary.troubled.add(id)
  for (const field of failedFieldsIn(before)) diary.troubledFields.add(field)
  // An edit gives up only what its form showed, and not what the sync screen lists.
  const isDelete = [...before.records.keys()].some((id) => !after.records.has(id))
  if (RESCUES.includes(name) || !(isDelete || name === 'discardFailed')) return
  for (const content of difference(listedIn(before), listedIn(after))) diary.givenUp.add(content)
  if (name !== 'discardFailed') return
  const discarded = differenceBy(before.failures, after.failures, ({ id, kind }) => id + kind)
  for (const failure of discarded) {
    diary.removed.add(failure.id)
    // A task's text is given up even while the app's copy of it in the next task stays listed.
    for (const content of contentsOf(failure)) {
      if (diary.contents.get(content) === failure.id) diary.givenUp.add(content)
    }
  }
}

export function noteExchange(diary: Diary, request: SyncRequest, reply: SyncReply): void {
  for (const change of reply.clockAhead ? [] : request.changes) {
    const { id, fields, updatedAt } = change
    if (!change.resent && !isDeletion(change)) diary.workedOnSinceRestore?.add(id)
    for (const [field, value] of Object.entries(fields)) {
      if (textsIn(value).length > 0) diary.sentTexts.push({ id, field, value, updatedAt })
    }
  }
  for (const { id } of reply.records.filter(isDeletion)) diary.purgedSinceRestore.add(id)
}

/** A phone has synced to the end, so it has heard of every delete so far. */
export function noteFullSync(diary: Diary): void {
  for (const id of diary.purgedSinceRestore) diary.knownPurged.add(id)
}

export function noteRestore(diary: Diary): void {
  diary.purgedSinceRestore.clear()
  diary.workedOnSinceRestore ??= new Set()
}
