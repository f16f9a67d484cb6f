import { dotted } from '@broodbook/domain/language'
import {
  columnsOf,
  isWeight,
  REQUIRED,
  SHEET_KINDS,
  SHEET_UNITS,
  sheetPhrases,
  suggestChoices,
  unreadColumns,
  weightHeader,
  type Choices,
  type Column,
  type Table,
} from '@broodbook/domain/spreadsheet'
import Columns from 'lucide-react-native/icons/columns-3'
import type { ReactNode } from 'react'
import { ChoiceField, optionsOf, PickerField } from '@/core/forms'
import { usePreferences } from '@/core/session'
import { Fold, Notice } from '@/core/ui'
import { useText } from './useText'

const NOT_IN_FILE = 'none'

interface Props {
  table: Table
  choices: Choices
  onChange(choices: Choices): void
}

/** What the file holds, which column is which, and the unit of its weights. */
export function ColumnChoices({ table, choices, onChange }: Props): ReactNode {
  const t = useText()
  const { locale, unitWeight } = usePreferences()
  const say = sheetPhrases[locale]
  const { headers } = table
  const { kind, matching, unit } = choices

  const headerAt = (place: number): string =>
    headers[place] || t('columns.unnamed', { number: place + 1 })
  const places = headers.map((_, place) => ({ value: String(place), label: headerAt(place) }))
  const isLacking = (column: Column): boolean =>
    REQUIRED[kind].includes(column) && matching[column] === undefined
  const weights = weightHeader(headers, choices)
  const units = SHEET_UNITS.filter((one) => one !== 'l' || kind === 'feedings')
  const unread = unreadColumns(table, choices).map(headerAt)

  function match(column: Column, place: string): void {
    const changed = { ...matching, [column]: place === NOT_IN_FILE ? undefined : Number(place) }
    const suggested = suggestChoices(headers, unitWeight, kind, changed)
    onChange({ ...choices, matching: changed, unit: isWeight(column) ? suggested.unit : unit })
  }

  return (
    <>
      <Fold
        icon={Columns}
        title={t('columns.title')}
        detail={dotted(say(`sheet.${kind}`), weights !== undefined && unit)}
        startOpen={!unit || columnsOf(kind).some(isLacking)}
      >
        <PickerField
          label={t('columns.kind')}
          options={optionsOf(SHEET_KINDS, (one) => say(`sheet.${one}`))}
          value={kind}
          onChange={(chosen) => onChange(suggestChoices(headers, unitWeight, chosen))}
        />
        {weights !== undefined && (
          <ChoiceField
            label={t('columns.unit')}
            options={optionsOf(units, (one) => (one === 'l' ? t('columns.litres') : one))}
            value={unit}
            error={unit ? undefined : say('ask.unit', { column: weights })}
            onChange={(chosen) => onChange({ ...choices, unit: chosen })}
          />
        )}
        {columnsOf(kind).map((column) => (
          <PickerField
            key={column}
            label={say(`column.${column}`)}
            options={[{ value: NOT_IN_FILE, label: t('columns.absent') }, ...places]}
            value={String(matching[column] ?? NOT_IN_FILE)}
            error={
              isLacking(column) ? say('ask.column', { column: say(`column.${column}`) }) : undefined
            }
            onChange={(place) => match(column, place)}
          />
        ))}
      </Fold>
      {unread.length > 0 && (
        <Notice
          status="attention"
          message={t('columns.unread', { count: unread.length, names: unread.join(', ') })}
        />
      )}
    </>
  )
}
