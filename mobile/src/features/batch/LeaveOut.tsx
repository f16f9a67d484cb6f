import { difference } from 'es-toolkit/array/difference'
import type { ReactNode } from 'react'
import { useBoxText } from '@/core/boxes'
import type { HiveSummary } from '@/core/data'
import { useNameList } from '@/core/events'
import type { HiveChoice } from '@/core/hives'
import { Notice } from '@/core/ui'

const MAX_NAMES = 12

interface Props {
  choice: HiveChoice
  hives: HiveSummary[]
  why(names: string): string
}

/** Names the chosen hives that a job does not suit, and offers to leave them out. */
export function LeaveOut({ choice, hives, why }: Props): ReactNode {
  const t = useBoxText()
  const namesOf = useNameList(MAX_NAMES)
  if (hives.length === 0) return null
  return (
    <Notice
      status="attention"
      message={why(namesOf(hives))}
      action={{
        label: t('leaveOut', { count: hives.length }),
        onPress: () => choice.onChange(difference(choice.chosen, hives).map(({ id }) => id)),
      }}
    />
  )
}
