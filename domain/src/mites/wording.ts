import { formatNumber, phrasebook, type Language } from '../language'
import { PHRASES } from '../locales'
import { isOverLimit, type MiteLevel } from './levels'
import type { Outcome } from './outcome'

type Amount = Pick<MiteLevel, 'type' | 'value'> & Partial<Pick<MiteLevel, 'limit'>>

export interface MiteWording {
  /** "1.4" or "2.3%", for a column that says what it holds. */
  figure(amount: Amount): string
  /** "1.4 a day" or "2.3%" */
  amount(amount: Amount): string
  /** "10" or "2%", for a count that has a limit. */
  limit(level: MiteLevel): string
  /** What stands beside a count: the month's limit, or that its drop is not natural. */
  remark(level: MiteLevel): string | null
  /** "14 → 1.4 a day, within the limit". Null until the colony has been counted again. */
  outcome(outcome: Outcome): string | null
}

const phrases = phrasebook(PHRASES, 'miteLevels')

export function miteWording(language: Language): MiteWording {
  const t = phrases[language]

  function digitsOf({ value, limit = null }: Amount, min: number): string {
    // "0.5, over the limit of 0.5" would read as a mistake.
    const roundsToLimit = isOverLimit({ value, limit }) && Number(value.toFixed(1)) === limit
    return formatNumber(value, language, { min, max: roundsToLimit ? 2 : 1 })
  }

  function figure(given: Amount, min = 1): string {
    const value = digitsOf(given, min)
    return given.type === 'miteWash' ? t('percent', { value }) : value
  }

  function amount(given: Amount, min = 1): string {
    const value = figure(given, min)
    return given.type === 'miteWash' ? value : t('perDay', { value })
  }

  function limit(level: MiteLevel): string {
    return figure({ type: level.type, value: level.limit ?? 0 }, 0)
  }

  return {
    figure,
    amount,
    limit,
    remark(level) {
      if (level.treated) return t(`treated.${level.treated}`)
      if (level.limit === null) return null
      return t(isOverLimit(level) ? 'limit.over' : 'limit.is', { limit: limit(level) })
    },
    outcome({ before, after }) {
      if (!after) return null
      const change = before
        ? `${figure(before, 0)} → ${amount(after, 0)}`
        : t('outcome.afterwards', { amount: amount(after, 0) })
      if (after.limit === null) return change
      return t(isOverLimit(after) ? 'outcome.over' : 'outcome.within', { change })
    },
  }
}
