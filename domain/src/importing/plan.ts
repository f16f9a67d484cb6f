import { memoize } from 'es-toolkit/function/memoize'
import { mapValues } from 'es-toolkit/object/mapValues'
import type { Preferences } from '../accounts'
import type { Member, RecordEdit } from '../acts'
import type { WholeJournal } from '../archive'
import {
  descriptionOf,
  type AnyFields,
  type RecordOf,
  type RecordRef,
  type RecordType,
} from '../records'
import type { Problem } from './problems'

export interface ImportOptions {
  preferences: Preferences
  now: string
  newId(): string
  /** Adds a row although an earlier import has a record of its hive, kind and time. */
  addsAgain?: boolean
  /** `lineageOfText`, remembered from the preview. Hashing is the slowest part of a plan. */
  hash?: (text: string) => string
}

/** Values for the empty fields of a record that an earlier import made. */
export interface Fill extends RecordRef {
  fields: AnyFields
  before: AnyFields
}

export interface ImportPlan {
  importId: string
  /** All that will be made, with the apiaries and hives that the entries need. */
  records: WholeJournal
  /** The new records that the file itself holds, in its order. */
  added: Member[]
  fills: Fill[]
  /** What a colony's end or new bees do to a hive and to queens that the journal holds. */
  edits: RecordEdit[]
  /** How many entries add nothing. */
  alreadyThere: number
  /** How many entries differ from a record that an earlier import made for their hive and time. */
  atSameTime: number
  problems: Problem[]
}

export interface Planning extends ImportOptions {
  held: WholeJournal
  plan: ImportPlan
}

const emptyFieldsOf = memoize((type: RecordType): AnyFields =>
  mapValues(descriptionOf(type).schema.shape, (schema) => schema.safeParse(undefined).data),
)

export function addRecord<T extends RecordType>(
  plan: ImportPlan,
  type: T,
  fields: AnyFields,
): RecordOf<T> {
  const filled: AnyFields = { ...emptyFieldsOf(type), importId: plan.importId }
  for (const name in fields) filled[name] = fields[name] ?? filled[name]
  // The journal checks the fields when they are written.
  const record = filled as RecordOf<T>
  plan.records[type].push(record)
  return record
}
