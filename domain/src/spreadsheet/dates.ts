import type { Day, Month } from 'date-fns'
import { isExists } from 'date-fns/isExists'
import { parseISO } from 'date-fns/parseISO'
import { range } from 'es-toolkit/math/range'
import { mapValues } from 'es-toolkit/object/mapValues'
import { shiftDay } from '../dates'
import { conventionsOf, LANGUAGES } from '../language'
import { LIMITS } from '../records'
import { anyOf, exactly, inAnyLanguage } from './anyLanguage'
import { plain } from './fold'
import type { Readings } from './table'
import { readTime, twoDigits } from './times'

const LONGEST_DATE = 60
const SPREADSHEET_DAY_ZERO = '1899-12-30'

const WITH_TIME = /^(.+?)(?:t|,? )(\d{1,2}[:h]\d\d.*?) ?(z|utc|[-+][01]\d(?::?[0-5]\d)?)?$/
const NUMERIC = /^(\d{1,4})([-./ ]) ?(\d{1,2})\2 ?(\d{1,4})\.?$/
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/
const DAY = String.raw`(\d{1,2})${anyOf(({ dates }) => dates.afterDay)}?`
const MONTH = `(?:${anyOf(({ dates }) => dates.beforeMonth)} )?([a-z]{3,})`
const YEAR = String.raw`(?:${anyOf(({ dates }) => dates.beforeYear)} )?(\d\d|\d{4})`
const DAY_THEN_MONTH = exactly(`${DAY}[-./ ]*${MONTH}[-./, ]*${YEAR}`)
const MONTH_THEN_DAY = exactly(`${MONTH}[-./ ]*${DAY}[-/, ]+${YEAR}`)

const locales = LANGUAGES.map((language) => conventionsOf(language).dates)
const MONTHS = range(12).map((n) =>
  locales.map(({ localize }) => plain(localize.month(n as Month))),
)
const ODD_MONTHS = inAnyLanguage(({ dates }) => dates.oddMonths).map((one) => plain(one).split(' '))
const WEEKDAYS = range(7).flatMap((n) =>
  locales.map(({ localize }) => plain(localize.day(n as Day))),
)

/** The French "jui" begins two months, and so names none. */
function monthNamed(word = ''): string | undefined {
  const odd = ODD_MONTHS.find(([spelling]) => spelling === word)
  if (odd) return odd[1]
  const named = range(12).filter((n) => MONTHS[n]?.some((name) => name.startsWith(word)))
  return named.length === 1 ? String(Number(named[0]) + 1) : undefined
}

function calendarDay(year = '', month = '', day = ''): string | undefined {
  const century = year.length !== 2 ? 0 : year < '70' ? 2000 : 1900
  const [y, m, d] = [century + Number(year), Number(month), Number(day)]
  const isPlausible = y >= LIMITS.firstYear && y <= LIMITS.lastYear
  return isPlausible && isExists(y, m - 1, d) ? `${y}-${twoDigits(m)}-${twoDigits(d)}` : undefined
}

/** A date that can mean only one day. Five digits are a spreadsheet's own count of days. */
function clearDay(text: string): string | undefined {
  if (/^[2-7]\d{4}$/.test(text)) return shiftDay(SPREADSHEET_DAY_ZERO, Number(text))
  const compact = COMPACT.exec(text)
  if (compact) return calendarDay(compact[1], compact[2], compact[3])
  const british = DAY_THEN_MONTH.exec(text)
  if (british) return calendarDay(british[3], monthNamed(british[2]), british[1])
  const american = MONTH_THEN_DAY.exec(text)
  if (american) return calendarDay(american[3], monthNamed(american[1]), american[2])
  const [, year = '', , month, day] = NUMERIC.exec(text) ?? []
  return year.length === 4 ? calendarDay(year, month, day) : undefined
}

function dayReadings(text: string): [order: string, day: string][] {
  const clear = clearDay(text)
  const [, first, separator, second, third] = NUMERIC.exec(text) ?? []
  const readings = Object.entries({
    dayFirst: clear ?? calendarDay(third, second, first),
    monthFirst: clear ?? calendarDay(third, first, second),
    yearFirst: clear ?? (separator === '-' ? calendarDay(first, second, third) : undefined),
  }).filter((reading): reading is [string, string] => reading[1] !== undefined)
  if (readings.length > 0) return readings

  const [, weekday, rest] = /^([a-z]{2,})\.?,? (.+)$/.exec(text) ?? []
  return weekday && rest && WEEKDAYS.some((name) => name.startsWith(weekday))
    ? dayReadings(rest)
    : []
}

/** In a spreadsheet's count of days, the fraction is the time: "46095.5" is "46095 12:00:00". */
function withClock(text: string): string {
  return text.replace(/^(\d{5})[.,](\d+)$/, (_all, days, fraction) => {
    const seconds = Math.min(Math.round(Number(`0.${fraction}`) * 86_400), 86_399)
    return seconds ? `${days} ${new Date(seconds * 1000).toISOString().slice(11, 19)}` : days
  })
}

/** Each reading is ISO 8601, with a time only where the text has one, and in UTC if it has a zone. */
export function dateReadings(written: string): Readings<string> {
  if (written.length > LONGEST_DATE) return {}
  const text = withClock(plain(written).replace(/\s+/g, ' '))
  const [, date = text, clock, zone = ''] = WITH_TIME.exec(text) ?? []
  const time = clock && readTime(clock)
  if (clock && !time) return {}
  const spell = (day: string): string => {
    const local = time ? `${day}T${time}` : day
    return zone ? parseISO(local + zone.replace(/z|utc/, 'Z')).toISOString() : local
  }
  return Object.fromEntries(dayReadings(date).map(([order, day]) => [order, spell(day)]))
}

/** Stands for the year in the readings of a date that has none. */
export const NO_YEAR = '0000'

const LEAP_YEAR = '1904'
const DAY_AND_MONTH = /^(\d{1,2}([-./]) ?\d{1,2})\.?(?=$|,? \d{1,2}[:h])/
const BEFORE_TIME = /(?=,? \d{1,2}[:h]\d\d)|$/

/** The readings of "14-Sep" or "10/2". */
export function yearlessReadings(written: string): Readings<string> {
  const dated = DAY_AND_MONTH.test(written)
    ? written.replace(DAY_AND_MONTH, (_all, day, separator) => day + separator + LEAP_YEAR)
    : written.replace(BEFORE_TIME, ` ${LEAP_YEAR}`)
  return mapValues(dateReadings(dated), (day) => day.replace(LEAP_YEAR, NO_YEAR))
}

/** A bare number can be a spreadsheet's date, but is as likely an id. */
export function looksLikeDate(text: string): boolean {
  return /\d/.test(text) && /\D/.test(text) && Object.keys(dateReadings(text)).length > 0
}

/** The date within a title, such as "Round of 14 May 2026". */
export function dateWithin(title: string): string | undefined {
  const words = title.slice(0, 2 * LONGEST_DATE).split(/\s+/)
  return words.flatMap((word, at) => [words.slice(at, at + 3).join(' '), word]).find(looksLikeDate)
}
