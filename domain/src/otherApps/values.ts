import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'
import { v5 } from 'uuid'
import { dayOf } from '../dates'
import { shortened } from '../language'
import { field, LIMITS } from '../records'
import { storable } from '../spreadsheet'

export type Maybe<T> = T | null | undefined

export function parseExport(json: string): unknown {
  return JSON.parse(json, (_key, value) => (typeof value === 'string' ? storable(value) : value))
}

/** A photo gets the same key in every import, so that none is added twice. */
export function photoKeyOf(photoId: string): string {
  return v5(photoId, v5.URL)
}

/** Both apps write a day with no time as midnight UTC, which must not shift with the zone. */
export function whenOf(text: Maybe<string>): string {
  return text?.replace(/T00:00:00(\.0+)?Z$/, '') ?? ''
}

export function isWhen(text: string): boolean {
  return field.day.safeParse(text.split('T')[0]).success && isValid(parseISO(text))
}

/** What is no date is given back as it stands, and so goes into the note. */
export function dayIn(text: Maybe<string>): string | undefined {
  const when = whenOf(text)
  return isWhen(when) ? dayOf(when) : when || undefined
}

export function nameOf(text: Maybe<string>): string | undefined {
  if (!text) return undefined
  // A character such as an emoji counts twice towards the limit.
  return text.length > LIMITS.name ? shortened(text, LIMITS.name / 2 - 1) : text
}

/** For the note, where `nameOf` has to shorten it. */
export function longName(text: Maybe<string>): Maybe<string> {
  return nameOf(text) === text ? null : text
}
