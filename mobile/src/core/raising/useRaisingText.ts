import {
  DAYS_TO_CATCH_UP,
  EARLY_STEPS,
  type Raising,
  type StepWording,
} from '@broodbook/domain/raising'
import { dotted } from '@broodbook/domain/language'
import { defineText, useFormats, useTerms } from '@/core/i18n'

export const useRaisingText = defineText('raising')

export function useStepWording(): StepWording {
  const t = useRaisingText()
  const term = useTerms()
  return (step) => {
    const ifLate = EARLY_STEPS.includes(step) ? t('ifLate', { count: DAYS_TO_CATCH_UP }) : ''
    return { title: term(`planStep.${step}`), note: `${t(`note.${step}`)} ${ifLate}`.trim() }
  }
}

/** "Leave shut to 5 June", or whatever else comes next. */
export function useNextStepText(): (raising: Raising) => string {
  const t = useRaisingText()
  const term = useTerms()
  const format = useFormats()
  return ({ next }) => {
    if (!next) return term('record.queenPlan')
    const date = format.dayAndMonth(next.on)
    if (next.name === 'leaveShut') return t('leaveShutTo', { date })
    return dotted(term(`planStep.${next.name}`), next.state === 'ahead' && date)
  }
}
