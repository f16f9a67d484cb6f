import type { z } from 'zod'
import type { Preferences } from '../accounts/preferences'
import type { FieldErrors } from './fieldErrors'
import type { RecordType } from './recordTypes'

type FieldOf<Schema extends z.ZodObject> = keyof Schema['shape'] & string

/** An act's new time, and how many calendar days later that is. Earlier is negative. */
export interface NewDate {
  at: string
  days: number
}

/** Something that an act can do to a record which it did not make. */
export interface ChangeByAct<Schema extends z.ZodObject = z.ZodObject> {
  /** Holds the act's id, until it is undone. */
  field: FieldOf<Schema>
  undone?(fields: z.output<Schema>): Partial<z.output<Schema>>
  redated?(fields: z.output<Schema>, date: NewDate): Partial<z.output<Schema>>
}

/** All that sync, export and the other shared code know of a record type. */
export interface Description<Schema extends z.ZodObject = z.ZodObject> {
  /** Built from the parts in `fields.ts`, which say what is a photo, a link, a date or a weight. */
  schema: Schema
  /** A record needs its parent, and is deleted with it. Of several, it has the first that is set. */
  parents: Partial<Record<FieldOf<Schema>, RecordType>>
  /** The day or instant that a keeper would date the record by. */
  dateField: FieldOf<Schema>
  /** Fields that make one value, so that an edit of one sends them all. */
  mergeGroups: FieldOf<Schema>[][]
  /** The values in which an edit adds to the record, whichever of the two is later. */
  addedUp?(fields: z.output<Schema>, edit: Partial<z.output<Schema>>): Partial<z.output<Schema>>
  /** The values that follow from other fields. They are worked out again after each merge. */
  workedOut?(fields: z.output<Schema>, preferences: Preferences): Partial<z.output<Schema>>
  /** What changes when the act that made it is re-dated. Left out, `dateField` takes the new date. */
  redated?(fields: z.output<Schema>, date: NewDate): Partial<z.output<Schema>>
  changesByActs?: ChangeByAct<Schema>[]
  /** What a question to the assistant never sends. Photos need not be listed. */
  keptFromAssistant: FieldOf<Schema>[]
  /** What is wrong between the fields of a whole record, each of which is valid alone. */
  inconsistencies?(fields: z.output<Schema>): FieldErrors | null
}
