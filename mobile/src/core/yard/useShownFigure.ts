import {
  ageInDays,
  isAlarming,
  isOldFigure,
  type Figure,
  type TableColumn,
} from '@broodbook/domain/figures'
import { fromKg } from '@broodbook/domain/units'
import { differenceInMonths } from 'date-fns/differenceInMonths'
import { useCommonText, useFormats, useTerms } from '@/core/i18n'
import { useMiteWording } from '@/core/mites'
import { usePreferences } from '@/core/session'
import type { Tone } from '@/core/theme'
import { useToday } from '@/core/time'
import { useText } from './useText'
import type { YardHive } from './useYard'

const MOST_DAYS = 99

export interface ShownFigure {
  label: string
  text: string
  tone: Tone
  /** "45 d" for a figure that is old, or "treated" for a drop that is not natural. */
  caption?: string
  spoken: string
}

export function useShownFigure(): (hive: YardHive, name: TableColumn) => ShownFigure {
  const t = useText()
  const common = useCommonText()
  const term = useTerms()
  const format = useFormats()
  const say = useMiteWording()
  const today = useToday()
  const { unitWeight } = usePreferences()

  function ageOf(figure: Figure): string {
    const days = ageInDays(figure, today)
    return days > MOST_DAYS
      ? t('age.months', { count: differenceInMonths(today, figure.at) })
      : t('age.days', { count: days })
  }

  return (hive, name) => {
    const { figures } = hive
    const label = term(`figure.${name}`)
    const figure = figures[name]
    if (!figure)
      return { label, text: '–', tone: 'inkQuiet', spoken: `${label} ${common('notSet')}` }

    const value = name === 'weightKg' ? fromKg(figure.value, unitWeight) : figure.value
    const mites = name === 'mites' ? figures.mites : null
    const text =
      mites?.type === 'miteWash'
        ? say.figure(mites)
        : format.number(value, { max: value < 100 ? 1 : 0 })
    const spoken = mites?.treated ? `${label} ${text} (${say.remark(mites)})` : `${label} ${text}`
    const mark = isAlarming(hive, name, today) && ({ text: `${text}!`, tone: 'attention' } as const)
    if (!isOldFigure(figure, today)) {
      const caption = mites?.treated ? t('treated') : undefined
      return { label, text, tone: 'ink', caption, spoken, ...mark }
    }
    return {
      label,
      text,
      tone: 'inkQuiet',
      caption: ageOf(figure),
      spoken: `${spoken} (${format.daysAgo(figure.at)})`,
      ...mark,
    }
  }
}
