import { isOld } from '@broodbook/domain/devices'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { useNow } from '@/core/time'
import { Card, Row, Text } from '@/core/ui'

interface Props {
  title: string
  badge?: ReactNode
  latest?: { text: string; at: string } | null
  children: ReactNode
}

export function ChartCard({ title, badge, latest, children }: Props): ReactNode {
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
          {isOld(latest.at, now) && (
            <Text kind="small" tone="inkQuiet">
              {formats.ago(latest.at, now)}
            </Text>
          )}
        </Row>
      )}
      {children}
    </Card>
  )
}
