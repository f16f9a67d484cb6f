import type { ReactNode } from 'react'
import { Row } from './layout'
import { Text } from './Text'

export function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row justify="space-between" gap="xxs" wrap>
      <Text tone="inkQuiet">{label}</Text>
      <Text kind="strong">{value}</Text>
    </Row>
  )
}
