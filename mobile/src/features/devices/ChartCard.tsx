import { isOld } from '@broodbook/domain/devices'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { useNow } from '@/core/time'
import { Card, Row, Text } from '@/core/ui'

interface Props {
  title: string
  badge?: ReactNode
  latest?: { text: string; at: string } | null
  /** Stands beside the latest value, in place of its age. */
  origin?: string
  children: ReactNode
}

export function ChartCard({ title, badge, latest, origin, children }: Props): ReactNode {
  const formats = useFormats()
  const now = useNow()
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text kind="heading" tone="inkQuiet" role="heading">
          {title}
        </Text>
        {badge}
      </Row>
      {latest && (
        <Row align="baseline" wrap>
          <Text kind="title">{latest.text}</Text>
          <Text kind="small" tone="inkQuiet">
            {origin ?? (isOld(latest.at, now) && formats.ago(latest.at, now))}
          </Text>
        </Row>
      )}
      {children}
    </Card>
  )
}
