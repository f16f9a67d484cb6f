import { randomUUID } from 'node:crypto'
import {
  field,
  fieldErrors,
  type AnyFields,
  type FieldErrors,
  type RecordRef,
} from '@broodbook/domain/records'
import {
  change,
  isDeletion,
  type Change,
  type Refusal,
  type RefusalCode,
  type syncRequest,
} from '@broodbook/domain/sync'
import { partition, sortBy } from 'es-toolkit'
import { z } from 'zod'

/** A change, with its place in the request. */
export type Incoming = Change & { index: number }

export interface Batch {
  /** A request that names no sender counts as a phone of its own. */
  sender: string
  /** Each change as JSON, in the order that they came. */
  sent: string[]
  /** Oldest first. */
  changes: Incoming[]
  refused: Refusal[]
  /** Every record that the request names, in a good change or a bad one. */
  named: RecordRef[]
}

const label = z
  .object({ type: z.string().max(60).catch(''), id: z.string().max(60).catch('') })
  .catch({ type: '', id: '' })

const recordRef = change.pick({ type: true, id: true })

const readableChange = z.compile(
  change.refine(
    (read) => !isDeletion(read) || field.instant.safeParse(read.fields.deletedAt).success,
    { path: ['deletedAt'], error: 'invalid' },
  ),
)

export function refuse(
  { type, id, index }: Pick<Refusal, 'type' | 'id' | 'index'>,
  code: RefusalCode,
  fields?: FieldErrors,
): Refusal {
  return { type, id, code, fields, index }
}

export function isStampedAfter(now: string, sent: unknown): boolean {
  const { updatedAt }: AnyFields = Object(sent)
  return typeof updatedAt === 'string' && updatedAt > now
}

/** Only the parts that every release sends, so that a repeat is spotted across an update of the app. */
function asJson(sent: unknown): string {
  const { type, id, updatedAt, fields }: AnyFields = Object(sent)
  return JSON.stringify({ type, id, updatedAt, fields })
}

/** Reads each change on its own. A time in the future is taken as `now`. */
export function readBatch(request: z.output<typeof syncRequest>, now: string): Batch {
  const { changes: sent, cursor, sender = randomUUID() } = request
  const changes: Incoming[] = []
  const refused: Refusal[] = []
  sent.forEach((value, index) => {
    const { data, error } = readableChange.safeParse(value)
    if (data) changes.push({ index, seen: cursor ?? undefined, ...data })
    else
      refused.push(refuse({ ...label.parse(value), index }, 'invalid', fieldErrors(error.issues)))
  })

  return {
    sender,
    sent: sent.map(asJson),
    changes: sortBy(changes, ['updatedAt']).map((one) =>
      one.updatedAt > now ? { ...one, updatedAt: now } : one,
    ),
    refused,
    named: [...changes, ...refused.flatMap((one) => recordRef.safeParse(one).data ?? [])],
  }
}

/** A restored database may still hold, under a deleted record, what has since been moved away. */
export function withoutDeletes(batch: Batch): Batch {
  const [deletes, changes] = partition(batch.changes, isDeletion)
  const putOff = deletes.map((deletion) => refuse(deletion, 'unknown_cursor'))
  return { ...batch, changes, refused: [...batch.refused, ...putOff] }
}
