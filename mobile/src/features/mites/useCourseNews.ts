import { dayOf } from '@broodbook/domain/dates'
import {
  isOverLimit,
  isRecent,
  isWorrying,
  naturalAgainOn,
  outcomeOf,
} from '@broodbook/domain/mites'
import { lastDayOf } from '@broodbook/domain/treatments'
import type { Href } from 'expo-router'
import type { ColonyMites, GivenTreatment } from '@/core/data'
import { useFormats } from '@/core/i18n'
import { useMiteWording } from '@/core/mites'
import { routes } from '@/core/navigation'
import type { Tone } from '@/core/theme'
import { useToday } from '@/core/time'
import { useText } from './useText'

interface Progress {
  text: string
  tone: Tone
  action?: { label: string; route: Href }
}

export type CourseNews = Progress & { title: string }

/** A treatment's days, and then its next pass, its recount or whether it worked. */
export function useCourseNews(
  course: GivenTreatment,
  { levels, courses }: ColonyMites,
): CourseNews {
  const t = useText()
  const say = useMiteWording()
  const format = useFormats()
  const today = useToday()
  const { hiveId, planned } = course
  const [firstDay, lastDay] = [dayOf(course.at), lastDayOf(course)]

  function progress(): Progress {
    const outcome = outcomeOf(course, levels, courses)
    const { before, after } = outcome
    const text = say.outcome(outcome)
    if (text && after) {
      const unlessOver = after.limit === null || isWorrying(after) ? 'inkSoft' : 'good'
      return { text, tone: isOverLimit(after) ? 'attention' : unlessOver }
    }
    if (planned[0]) {
      const { id, pass, dueAt } = planned[0]
      const due = { pass: pass ?? '', passes: course.passes ?? '', date: format.dayAndMonth(dueAt) }
      const action = { label: t('course.recordPass'), route: routes.pass(id) }
      const tone = dayOf(dueAt) < today ? 'attention' : 'inkSoft'
      return { text: t('course.nextPass', due), tone, action }
    }
    const isOvertaken = courses.some((other) => lastDayOf(other) > lastDay)
    if (isOvertaken || !isRecent(course, today))
      return { text: t('course.noRecount'), tone: 'inkQuiet' }
    if (today < naturalAgainOn(course)) {
      const date = format.dayAndMonth(naturalAgainOn(course))
      return { text: t('course.recountFrom', { date }), tone: 'inkSoft' }
    }
    const route =
      before?.type === 'miteWash' ? routes.newMiteWash(hiveId) : routes.newVarroaCount(hiveId)
    return {
      text: t('course.recountNow'),
      tone: 'inkSoft',
      action: { label: t('course.recount'), route },
    }
  }

  const days = {
    product: course.product ?? '',
    from: format.dayAndMonth(firstDay),
    to: format.dayAndMonth(lastDay),
  }
  return { title: t(firstDay === lastDay ? 'course.once' : 'course.between', days), ...progress() }
}
