import type { AnyFields } from '@broodbook/domain/records'
import {
  isHeading,
  isWeight,
  kindOfColumn,
  sheetPhrases,
  wordFor,
  type Heading,
} from '@broodbook/domain/spreadsheet'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { Card, Row, Text } from '@/core/ui'

/** A record, field by field. */
export function FieldsCard({ record }: { record: AnyFields }): ReactNode {
  const format = useFormats()
  const { locale } = usePreferences()
  const filled = Object.keys(record)
    .filter(isHeading)
    .filter((name) => String(record[name] ?? '') !== '')

  function spell(heading: Heading, value: unknown): string {
    if (typeof value === 'number') {
      return isWeight(heading)
        ? format.weight(value)
        : format.number(value, { max: 5, grouped: false })
    }
    const text = String(value)
    const kind = kindOfColumn(heading)
    return kind === 'day' || kind === 'instant'
      ? format.date(text)
      : (wordFor(heading, text, locale) ?? text)
  }

  return (
    <Card>
      {filled.map((heading) => (
        <Row key={heading} justify="space-between" wrap>
          <Text kind="small" tone="inkQuiet">
            {sheetPhrases[locale](`column.${heading}`)}
          </Text>
          <Text kind="label">{spell(heading, record[heading])}</Text>
        </Row>
      ))}
    </Card>
  )
}
