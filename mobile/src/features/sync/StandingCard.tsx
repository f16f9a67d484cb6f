import type { ReactNode } from 'react'
import { Announcement, Card, Column, IconTile, Row, Text } from '@/core/ui'
import { useStanding } from './useStanding'

export function StandingCard(): ReactNode {
  const standing = useStanding()
  if (!standing) return null

  return (
    <Card>
      <Announcement text={standing.headline} />
      <Row gap="m" align="flex-start">
        <IconTile icon={standing.icon} />
        <Column gap="hair" grow>
          <Text kind="lead" tone={standing.status}>
            {standing.headline}
          </Text>
          {standing.details.map((detail) => (
            <Text key={detail} kind="small">
              {detail}
            </Text>
          ))}
          {standing.waiting !== null && <Text kind="small">{standing.waiting}</Text>}
          <Text kind="small" tone="inkQuiet">
            {standing.lastSynced}
          </Text>
        </Column>
      </Row>
    </Card>
  )
}
