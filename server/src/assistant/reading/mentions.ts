import { PHRASES } from '@broodbook/server/locales/index'
import { means, says, type Cue, type Token } from './cues'

export const MONTHS: Cue[] = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
]
export const WEEKDAYS: Cue[] = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
]
export const NEAR_DAYS: Cue[] = ['twoDaysAgo', 'yesterday', 'today', 'tomorrow', 'inTwoDays']
export const SEASONS: Cue[] = ['spring', 'summer', 'autumn', 'winter']
export const SPANS: Cue[] = ['day', 'week', 'fortnight', 'month', 'year']

const UNITS: Cue[] = [
  ...MONTHS,
  ...WEEKDAYS,
  ...NEAR_DAYS,
  ...SEASONS,
  ...SPANS,
  'weekend',
  'season',
]
const COMPARING: Cue[] = ['more', 'less', 'than', 'over', 'under', 'atLeast']

/** Some words about time, such as "in the last 3 weeks" or "since May". */
export interface Mention {
  /** Null for a year that is given by its number. */
  unit: Cue | null
  number?: number
  tokens: Token[]
}

function isYear(token?: Token): boolean {
  return /^(19|20)\d\d$/.test(token?.words[0] ?? '')
}

function isCount(token?: Token): boolean {
  return token?.number !== undefined && !isYear(token)
}

/** Takes the words that belong to a unit of time from the end of those before it. */
function takeLead(before: Token[], unit: Cue | null, after: Token[]): Token[] {
  const lead: Token[] = []
  function takeWhile(belongs: (token: Token) => boolean): void {
    for (let last = before.at(-1); last && belongs(last); last = before.at(-1)) {
      if (last.cues.some((cue) => cue in PHRASES.en.subjects && cue !== 'next')) return
      lead.unshift(...before.splice(-1))
    }
  }
  const isSpan = unit !== null && SPANS.includes(unit)
  const takesCount = isSpan || (unit !== null && MONTHS.includes(unit))
  takeWhile(
    (token) =>
      (unit !== null && means(token, 'previous', 'next')) ||
      (takesCount && isCount(token) && !lead.some(isCount)),
  )
  takeWhile((token) => means(token, 'this'))
  if (isSpan && !says([...lead, ...after], 'this', 'previous', 'next')) {
    takeWhile((token) => means(token, ...COMPARING) && !means(token, 'superlative'))
  }
  takeWhile((token) => means(token, 'since', 'until', 'before', 'after', 'ago'))
  return lead
}

/** In "queens older than two years", the years are no period. */
function isAge(tokens: Token[], index: number): boolean {
  const isOfQueens = says(tokens, 'queen') && !says(tokens, 'replace', 'newOne', 'seen')
  const around = tokens.slice(Math.max(0, index - 2), index + 2)
  return means(tokens[index], 'year') && isOfQueens && !says(around, 'this', 'previous', 'next')
}

/** Parts the words about time from the others. */
export function takeMentions(tokens: Token[]): { mentions: Mention[]; rest: Token[] } {
  const mentions: Mention[] = []
  const rest: Token[] = []
  for (const [index, token] of tokens.entries()) {
    if (mentions.at(-1)?.tokens.includes(token)) continue
    const unit = token.cues.find((cue) => UNITS.includes(cue)) ?? null
    if (isAge(tokens, index)) rest.push({ ...token, cues: ['age'] })
    else if (!unit && !isYear(token)) rest.push(token)
    else {
      const own = [...takeLead(rest, unit, tokens.slice(index + 1, index + 2)), token]
      const [next, afterNext] = tokens.slice(index + 1, index + 3)
      const isPlaced = unit === null || says(own, 'this', 'previous', 'next', ...NEAR_DAYS)
      const isDayOfMonth = means(token, ...MONTHS) && isCount(next) && !own.some(isCount)
      const trails =
        means(next, 'ago') || isDayOfMonth || (!isPlaced && means(next, 'previous', 'next'))
      if (next && trails && !means(afterNext, ...UNITS)) own.push(next)
      mentions.push({
        unit,
        tokens: own,
        number: own.find((one) => one.number !== undefined)?.number,
      })
    }
  }
  return { mentions, rest }
}
