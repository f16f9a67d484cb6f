import type { ReactNode } from 'react'
import { space } from '@/core/theme'
import { Column, Row } from './layout'
import { Text } from './Text'

interface TitleProps {
  title: string
  /** Shown at the end of the title's row. */
  action?: ReactNode
}

export function SectionTitle({ title, action }: TitleProps): ReactNode {
  return (
    <Row style={{ paddingTop: action ? 0 : space.gap, flexWrap: 'wrap' }}>
      <Text kind="heading" tone="inkQuiet" role="heading" style={{ flexGrow: 1 }}>
        {title}
      </Text>
      {action}
    </Row>
  )
}

export function Section({ children, ...title }: TitleProps & { children: ReactNode }): ReactNode {
  return (
    <Column>
      <SectionTitle {...title} />
      {children}
    </Column>
  )
}
