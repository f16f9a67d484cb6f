import type { MiteLevel } from '@broodbook/domain/mites'
import type { ReactNode } from 'react'
import { useTerms } from '@/core/i18n'
import { LevelRemark, statusOf, useMiteWording } from '@/core/mites'
import { Chip, Column, Row, Text } from '@/core/ui'

/** A count in large type, at the head of a card. */
export function Headline({ level, when }: { level: MiteLevel; when?: string }): ReactNode {
  const term = useTerms()
  const say = useMiteWording()
  return (
    <Column gap="hair">
      <Row justify="space-between" wrap>
        <Row wrap>
          <Text kind="title">{say.amount(level)}</Text>
          <Chip label={term(`severity.${level.severity}`)} status={statusOf(level)} />
        </Row>
        <Text kind="small" tone="inkQuiet">
          {when}
        </Text>
      </Row>
      <LevelRemark level={level} />
    </Column>
  )
}
