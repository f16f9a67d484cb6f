import { z } from 'zod'
import { kindOf, ofKind } from './fieldKinds'

export const LIMITS = {
  name: 60,
  line: 200,
  note: 10_000,
  /** At this many, a keeper can add no more. */
  photosPerRecord: 10,
  /** Photos added on two phones are all kept, so a record may hold more than one phone can add. */
  mergedPhotos: 1000,
  firstYear: 1900,
  lastYear: 2200,
} as const

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u

/** What a keeper types. When two phones write it apart, sync lists the text that loses. */
export function text(maxLength: number): z.ZodString {
  const storable = z
    .string()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), 'bad_text')
  return ofKind('line', storable)
}

export function requiredText(maxLength: number): z.ZodString {
  return ofKind('line', text(maxLength).trim().min(1, 'required'))
}

/** An optional field is null when empty. */
export function optional<T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> {
  return ofKind(kindOf(schema), schema.nullable().default(null))
}

/** One bad item is enough to refuse a list, and describing thousands would hold up the server. */
function throughFirstBad(item: z.ZodType, given: unknown): unknown {
  if (!Array.isArray(given)) return given
  const firstBad = given.findIndex((one) => !item.validate(one))
  return firstBad < 0 ? given : given.slice(0, firstBad + 1)
}

/** A list is `[]` when empty. */
export function list<T extends z.ZodType>(item: T, maxLength: number): Filled<z.output<T>[]> {
  const filled = z
    .preprocess((given) => throughFirstBad(item, given), z.array(item).max(maxLength))
    .nullish()
    .transform((items) => items ?? []) as Filled<z.output<T>[]>
  return ofKind(kindOf(item), filled)
}

type Filled<T> = z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodType<T, T>>>,
  z.ZodTransform<T, T | null | undefined>
>

/** Free text is `''` when empty. A text that lost to another phone's can be added to it. */
export function freeText(maxLength: number): Filled<string> {
  const filled = text(maxLength)
    .nullish()
    .transform((value) => value ?? '')
  return ofKind('note', filled)
}

function hasPlausibleYear(date: string): boolean {
  const year = Number(date.slice(0, 4))
  return year >= LIMITS.firstYear && year <= LIMITS.lastYear
}

/** A record's field says what its id is for, by being a `link`, a `group` or a `photo`. */
export const id = z.guid().toLowerCase()

/** The id of another record. A restore gives records new ids, and links follow them. */
export const link = ofKind('link', id)

/** An id that records share to show that they belong together. A restore keeps it. */
export const group = ofKind('group', id)

/** The key of a photo. Its file is uploaded, exported and kept while a record holds the key. */
export const photo = ofKind('photo', id)

/** Always spelled with milliseconds, so that instants compare as text. */
export const instant = ofKind(
  'instant',
  z.iso
    .datetime({ abort: true })
    .refine(hasPlausibleYear, 'bad_date')
    .overwrite((value) => (value.length === 24 ? value : new Date(value).toISOString())),
)

export const day = ofKind('day', z.iso.date({ abort: true }).refine(hasPlausibleYear, 'bad_date'))

export const name = requiredText(LIMITS.name)
export const line = optional(text(LIMITS.line))
export const note = freeText(LIMITS.note)
export const kilograms = ofKind('weight', z.number().min(0).max(1000))

/** Both lists only ever gain keys when merged, so photos from two phones are all kept. */
export const photos = {
  photoKeys: list(photo, LIMITS.mergedPhotos),
  removedPhotoKeys: list(ofKind('removedPhoto', id), LIMITS.mergedPhotos),
}

/** What made a record, together with others. Records of release 1.0 have neither. */
export const madeBy = {
  /** The records of one act share their date, and are undone together. */
  actId: optional(group),
  /** The records of one import can be undone together, and are otherwise independent. */
  importId: optional(group),
}
