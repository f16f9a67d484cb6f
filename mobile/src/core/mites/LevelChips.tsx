import { isOverLimit, isWorrying, type MiteLevel } from '@broodbook/domain/mites'
import type { ComponentProps, ReactNode } from 'react'
import { useTerms } from '@/core/i18n'
import type { Status } from '@/core/theme'
import { Chip, Row, Text } from '@/core/ui'
import { useMiteWording } from './useMiteWording'

/** A count over its limit is never green, and a drop that is not natural says nothing either way. */
export function statusOf(level: MiteLevel): Status | undefined {
  if (level.treated) return undefined
  if (level.severity === 'high') return 'danger'
  return isWorrying(level) ? 'attention' : 'good'
}

/** "6.0 a day · moderate", and then the month's limit or that the drop is not natural. */
export function useLevelChips(level: MiteLevel): ComponentProps<typeof Chip>[] {
  const term = useTerms()
  const say = useMiteWording()
  const severity = term(`severity.${level.severity}`).toLowerCase()
  const remark = say.remark(level)
  const amount = { label: `${say.amount(level)} · ${severity}`, status: statusOf(level) }
  if (!remark) return [amount]
  return [amount, { label: remark, status: isOverLimit(level) ? 'attention' : undefined }]
}

export function LevelChips({ level }: { level: MiteLevel }): ReactNode {
  return (
    <Row gap="xs" wrap>
      {useLevelChips(level).map((chip) => (
        <Chip key={chip.label} {...chip} />
      ))}
    </Row>
  )
}

/** The line under a count that is shown large. */
export function LevelRemark({ level }: { level: MiteLevel }): ReactNode {
  const remark = useMiteWording().remark(level)
  if (!remark) return null
  return (
    <Text kind="label" tone={isOverLimit(level) ? 'attention' : 'inkQuiet'}>
      {remark}
    </Text>
  )
}
