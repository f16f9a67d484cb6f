import type { ReactNode } from 'react'
import { Row, Text } from '@/core/ui'

export function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row justify="space-between" gap="xxs" wrap>
      <Text tone="inkQuiet">{label}</Text>
      <Text kind="strong">{value}</Text>
    </Row>
  )
}
