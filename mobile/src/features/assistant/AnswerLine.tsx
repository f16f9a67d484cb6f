import { upperFirst } from 'es-toolkit/string/upperFirst'
import type { ReactNode } from 'react'
import { space } from '@/core/theme'
import { Column, Row, Text } from '@/core/ui'
import { lineParts } from './answerParts'

/** Whom or what a line is about, its main fact across from that, and the rest below in small. */
export function AnswerLine({ line }: { line: string }): ReactNode {
  const parts = lineParts(line)
  if (!parts) return <Text selectable>{line}</Text>
  return (
    <Column gap="hair" accessible>
      <Row justify="space-between" style={{ columnGap: space.l, rowGap: 0 }} wrap>
        <Text kind="strong">{parts.label}</Text>
        <Text selectable>{upperFirst(parts.fact)}</Text>
      </Row>
      {parts.detail ? (
        <Text kind="small" tone="inkQuiet" selectable>
          {upperFirst(parts.detail)}
        </Text>
      ) : null}
    </Column>
  )
}
