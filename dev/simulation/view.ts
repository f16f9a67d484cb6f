import { parentOf, photoKeysOf } from '@broodbook/domain/records'
import {
  getRows,
  lostTexts,
  outbox,
  readFailures,
  type Db,
  type Failure,
  type LostText,
  type OutboxEntry,
} from '@/core/journal'
import type { Copy, Held } from './copy'
import type { Phone } from './phone'

/** What a keeper can see on one phone. */
export interface View {
  records: Copy
  /** Every row, also those that no screen shows. */
  copy: Copy
  failures: Failure[]
  lostTexts: LostText[]
  /** What the keeper has saved here, and the server has not taken. */
  unsent: OutboxEntry[]
}

export const TEXT_PREFIX = 'text '

const TEXT = new RegExp(`${TEXT_PREFIX}\\d+`, 'g')

export function textsIn(value: unknown): string[] {
  return JSON.stringify(value).match(TEXT) ?? []
}

/** A record's texts and photos. None is entered twice, so each can be followed through a history. */
export function contentsOf({ fields }: Pick<Held, 'fields'>): string[] {
  return [...textsIn(fields), ...photoKeysOf(fields)]
}

/** The texts and photos that the sync screen lists. */
export function listedIn({ failures, lostTexts }: Omit<View, 'records'>): string[] {
  return [...failures.flatMap(contentsOf), ...lostTexts.flatMap(({ text }) => textsIn(text))]
}

/** Each field with a failed change, as its record's id followed by its name. */
export function failedFieldsIn({ failures }: View): string[] {
  const changes = failures.flatMap(({ entries }) => entries)
  return changes.flatMap(({ id, fields }) => Object.keys(fields).map((field) => id + field))
}

/** No screen shows a record whose parent is gone. */
function isShown(record: Held | undefined, copy: Copy): boolean {
  if (!record) return false
  const parent = parentOf(record.type, record.fields)
  return !parent || isShown(copy.get(parent.id), copy)
}

export async function readView(phone: Phone, db: Db): Promise<View> {
  const copy = await phone.readCopy()
  return {
    records: new Map([...copy].filter(([, record]) => isShown(record, copy))),
    copy,
    failures: await readFailures(db),
    lostTexts: await getRows(db, lostTexts),
    unsent: await getRows(db, outbox, 'where resent is null'),
  }
}
