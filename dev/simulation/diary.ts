import { parentOf, photoKeysOf } from '@broodbook/domain/records'
import { isDeletion, type SyncReply } from '@broodbook/domain/sync'
import { isEqual } from 'es-toolkit'
import type { Copy, Held } from './copy'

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
  replaced: { id: string; field: string; text: string }[]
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
  for (const [field, text] of Object.entries(old?.fields ?? {})) {
    const isText = typeof text === 'string' && text.startsWith(TEXT_PREFIX)
    if (isText && text !== fields[field]) diary.replaced.push({ id, field, text })
  }
}

export function noteReply(diary: Diary, reply: SyncReply): void {
  for (const { id } of reply.records.filter(isDeletion)) {
    diary.everPurged.add(id)
    diary.purgedSinceRestore.add(id)
  }
}
