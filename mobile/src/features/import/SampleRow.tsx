import {
  DETAILS,
  isDate,
  isWeight,
  sheetPhrases,
  wordFor,
  type Column,
  type NumberedRow,
  type SheetKind,
} from '@broodbook/domain/spreadsheet'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { Card, Row, Text } from '@/core/ui'

/** One row as it was understood, to hold against the file. */
export function SampleRow({ kind, row }: { kind: SheetKind; row: NumberedRow }): ReactNode {
  const format = useFormats()
  const { locale } = usePreferences()
  const columns = ['apiary', 'hive', 'at', ...DETAILS[kind]] as const

  function spell(column: Column, value: unknown): string {
    if (Array.isArray(value)) return value.map((one) => spell(column, one)).join(', ')
    if (typeof value === 'number') {
      return isWeight(column) ? format.weight(value) : format.number(value, { max: 3 })
    }
    const text = String(value)
    return isDate(column) ? format.date(text) : (wordFor(column, text, locale) ?? text)
  }

  return (
    <Card>
      {columns
        .filter((column) => String(row[column] ?? '') !== '')
        .map((column) => (
          <Row key={column} justify="space-between" wrap>
            <Text kind="small" tone="inkQuiet">
              {sheetPhrases[locale](`column.${column}`)}
            </Text>
            <Text kind="label" numberOfLines={3}>
              {spell(column, row[column])}
            </Text>
          </Row>
        ))}
    </Card>
  )
}
