import {
  ageInDays,
  isAlarming,
  isOldFigure,
  type Figures,
  type TableColumn,
} from '@broodbook/domain/figures'
import { fromKg } from '@broodbook/domain/units'
import { differenceInMonths } from 'date-fns/differenceInMonths'
import { useCommonText, useFormats, useTerms } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import type { Tone } from '@/core/theme'
import { useToday } from '@/core/time'
import { useText } from './useText'

const MOST_DAYS = 99

export interface ShownFigure {
  label: string
  text: string
  tone: Tone
  /** "45 d", for a figure that is old. */
  age?: string
  spoken: string
}

export function useShownFigure(): (figures: Figures, name: TableColumn) => ShownFigure {
  const t = useText()
  const common = useCommonText()
  const term = useTerms()
  const format = useFormats()
  const today = useToday()
  const { unitWeight } = usePreferences()

  return (figures, name) => {
    const label = term(`figure.${name}`)
    const figure = figures[name]
    if (!figure)
      return { label, text: '–', tone: 'inkQuiet', spoken: `${label} ${common('notSet')}` }

    const value = name === 'weightKg' ? fromKg(figure.value, unitWeight) : figure.value
    const text = format.number(value, { max: value < 100 ? 1 : 0 })
    const spoken = `${label} ${text}`
    if (isAlarming(figures, name, today))
      return { label, text: `${text}!`, tone: 'attention', spoken }
    if (!isOldFigure(figure, today)) return { label, text, tone: 'ink', spoken }

    const days = ageInDays(figure, today)
    const age =
      days > MOST_DAYS
        ? t('age.months', { count: differenceInMonths(today, figure.at) })
        : t('age.days', { count: days })
    return {
      label,
      text,
      tone: 'inkQuiet',
      age,
      spoken: `${spoken} (${format.daysAgo(figure.at)})`,
    }
  }
}
