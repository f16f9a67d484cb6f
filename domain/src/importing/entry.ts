import { pick } from 'es-toolkit/object/pick'
import type { Fields, Queen, RecordType } from '../records'

/** Where a record belongs. An apiary or a hive that the journal lacks is made. */
export interface Address {
  apiary?: string
  hive?: string
  /** Another app's ids. By them an apiary or a hive is found again, whatever it is called by then. */
  apiaryKey?: string
  hiveKey?: string
}

/** Where something stands in its file. */
export interface Origin {
  /** 0 in a file that has no lines. */
  line: number
  /** Given where a file has several. */
  sheet?: string
}

type Typed = { [T in RecordType]: { type: T; fields: Partial<Fields<T>> } }[RecordType]

/** A record as a file tells it: with valid fields, but with names in place of ids. */
export type Entry = Typed &
  Address &
  Origin & {
    /** For its date field: a day, a time where the phone is, or an instant. */
    at?: string
    /** What has no field. It is added to the record's note, or becomes a note beside the record. */
    extra?: string
    /** A text by which the entry is known when its file is imported again. */
    identity: string
    /** The fields that `identity` holds. Where the record has another value, the keeper gave it. */
    knownBy?: readonly string[]
    /** Which of its hive's queens an observation is of. */
    queen?: Partial<Queen>
    /** The apiaries between which a hive was moved. */
    move?: { from: Address; to: Address }
  }

/** Where an entry belongs, and where it stands in its file. */
export function placeOf(entry: Entry): Address & Origin {
  return pick(entry, ['apiary', 'hive', 'apiaryKey', 'hiveKey', 'line', 'sheet'])
}
