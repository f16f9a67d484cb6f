import {
  PARENT_LINKS,
  type AnyFields,
  type NewFields,
  type RecordRef,
  type RecordType,
} from '@broodbook/domain/records'
import {
  BEFORE_ANY_EDIT,
  holdsText,
  isStampOfTheApp,
  PHOTO_FIELDS,
  textFields,
  textOf,
  type FieldText,
} from '@broodbook/domain/sync'
import { intersection } from 'es-toolkit/array/intersection'
import { omit } from 'es-toolkit/object/omit'
import { pick } from 'es-toolkit/object/pick'
import { saveNew } from './changes'
import { enqueue, type OutboxEntry } from './enqueue'
import { dropFailure, followersOf, isOnlyHere, type Failure } from './failures'
import { keepLostTexts } from './lostTexts'
import { checkEditable } from './newerRecords'
import { readVersion } from './rows'
import type { Writer } from './writer'

/** Queues a failure once more, under `parent` if one is given. Its children in `all` follow it. */
export async function sendAgain(
  writer: Writer,
  failure: Failure,
  all: Failure[],
  parent?: RecordRef,
): Promise<void> {
  const link = parent ? linkTo(parent, failure.type) : {}
  await checkEditable(writer.db, failure.id)
  await dropFailure(writer.db, failure)
  if (failure.kind === 'deletion') return deleteAgain(writer, failure)
  if (!isOnlyHere(failure)) return editAgain(writer, failure, link)

  const id = await createAgain(writer, failure, { ...failure.fields, ...link })
  for (const child of followersOf(failure, all)) {
    await sendAgain(writer, child, all, { type: failure.type, id })
  }
}

function linkTo(parent: RecordRef, type: RecordType): AnyFields {
  const links = PARENT_LINKS.filter(({ child }) => child === type)
  return Object.fromEntries(
    links.map((link) => [link.field, link.parent === parent.type ? parent.id : null]),
  )
}

/** It takes no more than the keeper was shown, whatever the phone has pulled since. */
async function deleteAgain(writer: Writer, failure: Failure): Promise<void> {
  const seen = failure.entries[0]?.seen ?? undefined
  if (await readVersion(writer.db, failure)) await writer.remove(failure.type, failure.id, seen)
  else await requeue(writer, failure, {})
}

async function editAgain(writer: Writer, failure: Failure, link: AnyFields): Promise<void> {
  await keepLostTexts(writer.db, failure, textsPassedOver(failure))
  await requeue(writer, failure, link)
  if (await readVersion(writer.db, failure)) await writer.update(failure.type, failure.id, link)
}

/** A refused text leaves its row, so the keeper may write that field again without seeing it. */
function textsPassedOver({ type, entries }: Failure): FieldText[] {
  return textFields(type).flatMap((field) => {
    const writes = entries.filter(({ fields }) => field in fields)
    return writes.flatMap(({ fields, refusal }, place) => {
      const next = writes[place + 1]
      if (!next || refusal?.fields?.[field]) return []
      const text = textOf(fields[field])
      const wasSeen = holdsText(next.before?.[field], text) || holdsText(next.fields[field], text)
      return wasSeen ? [] : { field, text }
    })
  })
}

/** Each change keeps its time, and loses the fields that the keeper has written again since. */
async function requeue({ db }: Writer, { entries }: Failure, link: AnyFields): Promise<void> {
  // The server took none of them, so each replaces what was there before the first.
  const { before, beforeTimes } = entries[0] ?? {}
  const changes = entries.map(({ seq, refusal, ...change }, place) => {
    const later = entries.slice(place + 1)
    const rewritten = later.flatMap(({ fields }) => Object.keys(omit(fields, PHOTO_FIELDS)))
    const fields = omit(change.fields, rewritten)
    return {
      ...change,
      before,
      beforeTimes,
      fields: { ...fields, ...pick(link, Object.keys(fields)) },
    }
  })
  const left = changes.filter(({ fields }) => Object.keys(fields).length > 0)
  await enqueue(db, left)
}

/** Returns the record's id, which is a new one if the old was deleted, since deletes are final. */
async function createAgain(writer: Writer, failure: Failure, whole: AnyFields): Promise<string> {
  const { type, id, refusal, entries } = failure
  const fields = whole as NewFields<RecordType>
  const [creation] = entries

  if (refusal.code === 'deleted') return writer.create(type, fields)
  if (entries.every(isByTheApp)) await writer.createOnce(type, id, fields)
  else if (creation && isByTheApp(creation)) await createAndEdit(writer, creation, entries, whole)
  else await writer.createMany(type, [{ id, fields }])
  return id
}

function isByTheApp({ updatedAt }: OutboxEntry): boolean {
  return isStampOfTheApp(updatedAt)
}

/** Another phone's app may have made the same record, so only this keeper's edits may win over it. */
async function createAndEdit(
  writer: Writer,
  { type, id, fields: made }: OutboxEntry,
  entries: OutboxEntry[],
  whole: AnyFields,
): Promise<void> {
  const edited = entries.flatMap((entry) => (isByTheApp(entry) ? [] : Object.keys(entry.fields)))
  const typedOver = pick(made, intersection(textFields(type), edited))
  const fields = { ...whole, ...typedOver }
  await saveNew(writer.db, type, [{ id, fields, updatedAt: BEFORE_ANY_EDIT }])
  await writer.overwrite(type, id, pick(whole, edited))
}
