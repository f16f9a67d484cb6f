import { dueWithin, lastDays, type Period } from '@broodbook/domain/assistant'
import { shiftDay, wholeYear, yearOf, type DayRange } from '@broodbook/domain/dates'
import { seasonOf, seasonOn, type Hemisphere } from '@broodbook/domain/season'
import { says, type Cue } from './cues'
import { MONTHS, NEAR_DAYS, SEASONS, WEEKDAYS, type Mention } from './mentions'

/** What decides which days some words mean. */
export interface Outlook {
  today: string
  hemisphere: Hemisphere
  /** "Saturday" is then the next one, and not the last. */
  isAhead: boolean
  /** "Two weeks ago" is then where a lack began. */
  isOfLack: boolean
  /** Winter is then as long as in the season's summary. */
  isOfLosses: boolean
  /** "May and July" then leaves out June. */
  isPair: boolean
}

const DAYS_IN: Partial<Record<Cue, number>> = {
  day: 1,
  week: 7,
  fortnight: 14,
  month: 365 / 12,
  year: 365,
}
/** How many "the last few" are. */
const A_FEW: Partial<Record<Cue, number>> = { day: 7, week: 4, month: 3, year: 3 }

/** `month` counts from 0, and may run over into other years. */
function months(year: number, month: number, count = 1): DayRange {
  const first = (index: number): string =>
    new Date(Date.UTC(year, index)).toISOString().slice(0, 10)
  return { from: first(month), to: shiftDay(first(month + count), -1) }
}

function days(from: string, count = 1): DayRange {
  return { from, to: shiftDay(from, count - 1) }
}

/** A named month or season, or one day of a month, in a year. */
function inYear({ unit, number }: Mention, year: number, outlook: Outlook): DayRange | null {
  const { hemisphere, isOfLosses } = outlook
  if (unit === 'season') return seasonOf(year, hemisphere)
  if (unit === 'winter' && isOfLosses) return seasonOf(year, hemisphere).winter
  if (unit && SEASONS.includes(unit)) {
    return months(year, (2 + 3 * SEASONS.indexOf(unit) + (hemisphere === 'south' ? 6 : 0)) % 12, 3)
  }
  if (!unit || !MONTHS.includes(unit)) return null
  const month = months(year, MONTHS.indexOf(unit))
  if (number === undefined) return month
  const day = shiftDay(month.from, Math.min(number, 32) - 1)
  return day.startsWith(month.from.slice(0, 7)) ? days(day) : null
}

/** The unit's days, so many turns after the one around today. */
function turn(mention: Mention, offset: number, outlook: Outlook): DayRange | null {
  const { today, hemisphere } = outlook
  const { unit } = mention
  const monday = shiftDay(today, 7 * offset - ((new Date(today).getUTCDay() + 6) % 7))
  if (unit === 'week') return days(monday, 7)
  if (unit === 'weekend') return days(shiftDay(monday, 5), 2)
  if (unit === 'month') return months(yearOf(today), Number(today.slice(5, 7)) - 1 + offset)
  if (unit === 'year') return wholeYear(yearOf(today) + offset)
  if (unit === 'season') return seasonOf(seasonOn(today, hemisphere).year + offset, hemisphere)
  if (unit && WEEKDAYS.includes(unit))
    return days(shiftDay(monday, (WEEKDAYS.indexOf(unit) + 6) % 7))
  return inYear(mention, yearOf(today) + offset, outlook)
}

function nearestTurn(mention: Mention, outlook: Outlook): DayRange | undefined {
  const { today, isAhead } = outlook
  const turns = [-2, -1, 0, 1, 2].flatMap((offset) => turn(mention, offset, outlook) ?? [])
  if (says(mention.tokens, 'previous')) return turns.filter(({ to }) => to < today).at(-1)
  if (says(mention.tokens, 'next')) return turns.find(({ from }) => from > today)
  if (isAhead && !says(mention.tokens, 'since')) return turns.find(({ to }) => to >= today)
  return turns.filter(({ from }) => from <= today).at(-1)
}

/** How many days, weeks, months or years are counted from today. Undefined for a calendar's own. */
function countOf({ unit, number, tokens }: Mention): number | undefined {
  if (!unit || !DAYS_IN[unit]) return undefined
  if (number !== undefined) return number
  if (says(tokens, 'several')) return A_FEW[unit]
  return unit === 'fortnight' || says(tokens, 'rolling') ? 1 : undefined
}

function counted(mention: Mention, count: number, outlook: Outlook): Period | null {
  const { today, isAhead, isOfLack } = outlook
  const { unit, tokens } = mention
  const length = Math.round(count * ((unit && DAYS_IN[unit]) ?? 1))
  if (length > 100 * 365) return null
  const isPast = says(tokens, 'previous', 'ago', 'since')
  if (says(tokens, 'next') || (isAhead && !isPast)) return dueWithin(length, today)
  const isPoint = says(tokens, 'ago') && !says(tokens, 'since', 'less', 'under') && !isOfLack
  if (!isPoint) return lastDays(length, today)
  if (unit === 'month' || unit === 'year') return turn(mention, -Math.round(count), outlook)
  return unit === 'day' ? days(shiftDay(today, -length)) : days(shiftDay(today, -length - 3), 7)
}

function periodOfOne(mention: Mention, outlook: Outlook, year?: number): Period | null {
  const { today, isAhead } = outlook
  const { unit, number, tokens } = mention
  const count = countOf(mention)
  if (count !== undefined) return counted(mention, count, outlook)

  let range: DayRange | null | undefined
  if (unit === null) range = wholeYear(number ?? yearOf(today))
  else if (NEAR_DAYS.includes(unit)) range = days(shiftDay(today, NEAR_DAYS.indexOf(unit) - 2))
  else range = year ? inYear(mention, year, outlook) : nearestTurn(mention, outlook)
  if (!range) return null

  const { from, to } = range
  if (says(tokens, 'since')) return { from }
  if (says(tokens, 'after')) return { from: shiftDay(to, 1) }
  if (says(tokens, 'until')) return { to }
  if (says(tokens, 'before')) return { to: shiftDay(from, -1) }
  // The German for "ago" is also "before", and the French is also "there is".
  if (says(tokens, 'ago') && (unit === null || MONTHS.includes(unit))) return null
  if (from > today || to < today) return { from, to }
  if (!isAhead) return { from }
  return unit === 'week' ? dueWithin(7, today) : { to }
}

/** The days that a question's words about time mean. Null if they name two periods, or no real one. */
export function periodOf(mentions: Mention[], outlook: Outlook): Period | null {
  const [first, second, third] = mentions
  if (!first) return {}
  const one = periodOfOne(first, outlook)
  if (!second) return one
  const other = periodOfOne(second, outlook)
  if (third || !one || !other) return null

  const isOfYear = second.unit === null || second.unit === 'year'
  if (isOfYear)
    return first.unit && other.from ? periodOfOne(first, outlook, yearOf(other.from)) : null
  const isRange = [MONTHS, WEEKDAYS, NEAR_DAYS].some((units) =>
    mentions.every(({ tokens }) => says(tokens, ...units)),
  )
  const hasGap = outlook.isPair && one.to !== undefined && shiftDay(one.to, 1) !== other.from
  return isRange && !hasGap ? { from: one.from, to: other.to } : null
}
