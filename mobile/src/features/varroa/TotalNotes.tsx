import { beyondMarks, countMarks, GAPS, gapsIn } from '@broodbook/domain/varroa'
import type { ReactNode } from 'react'
import { Notice, Text } from '@/core/ui'
import type { CountValues } from './countValues'
import type { Board } from './useBoard'
import { useText } from './useText'

/** What the total is made of, and why it may be too low. */
export function TotalNotes({ values, board }: { values: CountValues; board: Board }): ReactNode {
  const t = useText()
  const marked = countMarks(values.photos)
  const own = beyondMarks(values)
  const gaps = gapsIn(values.photos)
  const reasons = GAPS.filter((gap) => gaps[gap].length > 0).map((gap) =>
    t(`gaps.${gap}`, { count: gaps[gap].length, numbers: gaps[gap].join(', ') }),
  )
  const canSettle = values.finalCount !== null && !values.isProposal
  return (
    <>
      {marked > 0 && own !== 0 && (
        <Text kind="small" tone="inkSoft">
          {t(own > 0 ? 'aboveMarks' : 'belowMarks', { marked, own: Math.abs(own) })}
        </Text>
      )}
      {reasons.length > 0 && !board.isTotalPending && (
        <Notice
          status="attention"
          message={[...reasons, t('gaps.advice')].join(' ')}
          action={canSettle ? { label: t('gaps.settle'), onPress: board.settle } : undefined}
        />
      )}
    </>
  )
}
