import { dayOf, daysBetween } from '@broodbook/domain/dates'
import { useFormats } from '@/core/i18n'
import { useNow } from '@/core/time'
import { useText } from './useText'

const DAYS_IN_WEEK = 7

/** "2 days overdue", "tomorrow, 10:00" or "Saturday, 10:00", to follow other words. */
export function useDueText(): (dueAt: string) => string {
  const t = useText()
  const format = useFormats()
  const now = useNow()
  return (dueAt) => {
    const days = daysBetween(dayOf(now), dayOf(dueAt))
    const time = format.time(dueAt)
    if (days < 0) return t('when.daysOverdue', { count: -days })
    if (days === 0) return t(dueAt < now.toISOString() ? 'when.since' : 'when.today', { time })
    if (days === 1) return t('when.tomorrow', { time })
    const day = days < DAYS_IN_WEEK ? format.weekday(dueAt) : format.day(dueAt)
    return `${day}, ${time}`
  }
}
