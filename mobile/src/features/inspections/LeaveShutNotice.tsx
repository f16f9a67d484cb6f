import { dayOf } from '@broodbook/domain/dates'
import { isWaiting, standingOf, type Plan } from '@broodbook/domain/raising'
import Crown from 'lucide-react-native/icons/crown'
import type { ReactNode } from 'react'
import { useNextStepText } from '@/core/raising'
import { Notice } from '@/core/ui'
import { useText } from './useText'

interface Props {
  hiveName: string
  plan: Plan
  /** The time of this visit. */
  at: string
  lastInspectionAt: string | null
  /** Given in a round. */
  onSkip?(): void
}

/** For a colony that is raising a queen, unless a step of its plan is due. */
export function LeaveShutNotice({
  hiveName: name,
  plan,
  at,
  lastInspectionAt,
  onSkip,
}: Props): ReactNode {
  const t = useText()
  const nextStepOf = useNextStepText()
  const raising = standingOf(plan, { today: dayOf(at), lastInspectionAt })
  if (raising.day < 0 || !isWaiting(raising)) return null
  return (
    <Notice
      icon={Crown}
      status="info"
      message={t('isRaising', { name, step: nextStepOf(raising) })}
      action={onSkip && { label: t('skipHive', { name }), onPress: onSkip }}
    />
  )
}
