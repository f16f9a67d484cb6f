import type { QueenPlan } from '@broodbook/domain/records'
import Crown from 'lucide-react-native/icons/crown'
import type { ReactNode } from 'react'
import { useTerms } from '@/core/i18n'
import { RecordCard } from '@/core/records'

export function PlanEntry({ plan }: { plan: QueenPlan }): ReactNode {
  const term = useTerms()
  return (
    <RecordCard
      record={{ type: 'queenPlan', id: plan.id }}
      icon={Crown}
      title={term('record.queenPlan')}
      when={plan.at}
      summary={term(`leftWith.${plan.leftWith}`)}
    />
  )
}
