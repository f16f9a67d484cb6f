import { parentOf, photoKeysOf, type AnyFields } from '@broodbook/domain/records'
import { isDeletion, type SyncReply, type SyncRequest } from '@broodbook/domain/sync'
import { isEqual } from 'es-toolkit'
import type { Copy, Held } from './copy'

interface Text {
  id: string
  field: string
  text: unknown
}

/** What the keeper did and saw, noted apart from the outbox so that it can judge the outbox. */
export interface Diary {
  saved: Set<string>
  /** Deleted or discarded, with all that the phone showed inside. */
  removed: Set<string>
  /** Copies that the keeper made of deleted records, from the list of failures. */
  rescued: Set<string>
  /** Every `[child, parent]` that there has been. */
  links: [string, string][]
  photos: [recordId: string, key: string][]
  /** Texts that the keeper saw, and replaced. No text is written twice. */
  replaced: Text[]
  sent: (Text & { updatedAt: string })[]
  /** Records with a change that failed at some time. */
  troubled: Set<string>
  everPurged: Set<string>
  purgedSinceRestore: Set<string>
}

export const TEXT_PREFIX = 'text '

export function newDiary(): Diary {
  return {
    saved: new Set(),
    removed: new Set(),
    rescued: new Set(),
    links: [],
    photos: [],
    replaced: [],
    sent: [],
    troubled: new Set(),
    everPurged: new Set(),
    purgedSinceRestore: new Set(),
  }
}

export function noteDeed(diary: Diary, before: Copy, after: Copy): void {
  const isRemoved = ({ id, type, fields }: Held): boolean => {
    const parent = before.get(parentOf(type, fields)?.id ?? '')
    return !after.has(id) || (parent !== undefined && isRemoved(parent))
  }
  for (const record of before.values()) if (isRemoved(record)) diary.removed.add(record.id)

  for (const record of after.values()) {
    const old = before.get(record.id)
    if (!isEqual(old, record)) noteSave(diary, old, record)
  }
}

function noteSave(diary: Diary, old: Held | undefined, { type, id, fields }: Held): void {
  const parent = parentOf(type, fields)
  diary.saved.add(id)
  if (parent) diary.links.push([id, parent.id])
  for (const key of photoKeysOf(fields)) diary.photos.push([id, key])
  const seen = textsIn(id, old?.fields ?? {})
  diary.replaced.push(...seen.filter(({ field, text }) => text !== fields[field]))
}

function textsIn(id: string, fields: AnyFields): Text[] {
  return Object.entries(fields)
    .filter(([, value]) => String(value).startsWith(TEXT_PREFIX))
    .map(([field, text]) => ({ id, field, text }))
}

export function noteExchange(diary: Diary, request: SyncRequest, reply: SyncReply): void {
  for (const { id, fields, updatedAt } of request.changes) {
    diary.sent.push(...textsIn(id, fields).map((text) => ({ ...text, updatedAt })))
  }
  for (const { id } of reply.records.filter(isDeletion)) {
    diary.everPurged.add(id)
    diary.purgedSinceRestore.add(id)
  }
}
