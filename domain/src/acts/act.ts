import { compact } from 'es-toolkit/array/compact'
import { uniq } from 'es-toolkit/array/uniq'
import { journalOf, type WholeJournal } from '../archive'
import {
  descriptionOf,
  parentOf,
  RECORD_TYPES,
  type AnyFields,
  type Apiary,
  type ChangeByAct,
  type Fields,
  type Hive,
  type HiveEvent,
  type Queen,
  type RecordOf,
  type RecordType,
} from '../records'

/** One thing that a keeper did. It has no record of its own: its records carry its id. */
export interface Act {
  id: string
  made: WholeJournal
  /** Older records that it changed, such as a queen whom it ended. */
  changed: WholeJournal
}

export type Member = { [T in RecordType]: { type: T; record: RecordOf<T> } }[RecordType]

export type RecordEdit = {
  [T in RecordType]: { type: T; record: RecordOf<T>; fields: Partial<Fields<T>> }
}[RecordType]

/** The queens of some hives, and their colony changes, oldest first. */
export interface Chronicle {
  queens: Queen[]
  changes: HiveEvent[]
}

/** An act's hives as they are now. */
export interface Setting extends Chronicle {
  apiaries: Apiary[]
  hives: Hive[]
  /** The records whose parent the act made. */
  children: WholeJournal
}

/** Parents first. */
export function membersOf(records: WholeJournal): Member[] {
  return RECORD_TYPES.flatMap((type) => records[type].map((record) => ({ type, record }) as Member))
}

/** One edit of each record that the act changed, with the values that `valuesOf` gives each change. */
export function editsOfChanged(
  { id, changed }: Act,
  valuesOf: (change: ChangeByAct, record: AnyFields) => AnyFields | undefined,
): RecordEdit[] {
  return membersOf(changed).map((member) => {
    const record: AnyFields = member.record
    const { changesByActs = [] } = descriptionOf(member.type)
    const values = changesByActs
      .filter(({ field }) => record[field] === id)
      .map((change) => valuesOf(change, record))
    return { ...member, fields: Object.assign({}, ...values) }
  })
}

/** The hive that a record is, or that is its parent. */
export function hiveIdOf({ type, record }: Member): string | null {
  const place = type === 'hive' ? { type, id: record.id } : parentOf(type, record)
  return place?.type === 'hive' ? place.id : null
}

export function hiveIdsOf({ made, changed }: Act): string[] {
  return uniq(compact([...membersOf(made), ...membersOf(changed)].map(hiveIdOf)))
}

export function sizeOf({ made, changed }: Act): number {
  return membersOf(made).length + membersOf(changed).length
}

/** One record of an act, with the task to take it out if no other treatment shares that. */
export function partOf(act: Act, recordId: string): Act {
  const taskId = act.made.event.find(({ id }) => id === recordId)?.takeOutTaskId
  const sharing = act.made.event.filter(({ takeOutTaskId }) => takeOutTaskId === taskId)
  const ids = sharing.length === 1 ? [recordId, taskId] : [recordId]
  return {
    id: act.id,
    made: journalOf((type) => act.made[type].filter(({ id }) => ids.includes(id))),
    changed: journalOf(() => []),
  }
}
