import { dayOf, daysBetween, yearOf } from '@broodbook/domain/dates'
import { formatsFor, terms, type Formats, type Terms } from '@broodbook/domain/language'
import { useMemo } from 'react'
import { useServices } from '@/core/services'
import { usePreferences } from '@/core/session'
import { useToday } from '@/core/time'
import { useCommonText } from './useCommonText'

export interface ScreenFormats extends Formats {
  /** "Today", "Tomorrow", "14 May", or "14 May 2025" in another year. */
  day(when: Date | string): string
  /** "today", "yesterday" or "19 days ago", for the middle of a sentence. */
  daysAgo(when: Date | string): string
}

export function useFormats(): ScreenFormats {
  const preferences = usePreferences()
  const { hour12 } = useServices()
  const t = useCommonText()
  const today = useToday()

  return useMemo(() => {
    const formats = formatsFor({ ...preferences, hour12 })
    return {
      ...formats,
      day(when) {
        const day = dayOf(when)
        const ahead = daysBetween(today, day)
        if (ahead === 0) return t('day.today')
        if (Math.abs(ahead) === 1) return t(ahead > 0 ? 'day.tomorrow' : 'day.yesterday')
        return yearOf(day) === yearOf(today) ? formats.dayAndMonth(day) : formats.date(day)
      },
      daysAgo(when) {
        const count = daysBetween(dayOf(when), today)
        return count <= 0 ? t('ago.today') : t('ago.days', { count })
      },
    }
  }, [preferences, hour12, t, today])
}

/** Beekeeping's own words: the names of record types and of enum values. */
export function useTerms(): Terms {
  return terms[usePreferences().locale]
}
