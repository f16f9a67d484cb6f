import type { AnyFields } from '../records'
import type { Column, SheetKind } from './columns'
import { addressKey } from './findHives'
import type { SheetRow } from './readRow'
import { meaningOf } from './words'

/**
 * The values by which an imported row is known again. They are part of ids that keepers hold, so
 * these lists never change, whatever columns the app comes to read.
 */
const KNOWN_BY: Record<SheetKind, Column[]> = {
  inspections: [
    'queenSeen',
    'eggsSeen',
    'broodPattern',
    'framesOfBees',
    'framesOfStores',
    'temperament',
    'swarmSigns',
    'healthSigns',
    'weightKg',
    'note',
  ],
  treatments: [
    'product',
    'dose',
    'method',
    'quantity',
    'batchNumber',
    'supplierName',
    'supplierAddress',
    'purchasedOn',
    'vet',
    'note',
  ],
  feedings: ['feedType', 'amountKg', 'note'],
  harvests: ['honeyKg', 'frames', 'note'],
  hives: ['type', 'origin', 'establishedOn', 'status', 'flag', 'flagNote'],
}

function comparable(column: Column, value: unknown): string {
  if (typeof value === 'number') return value.toPrecision(10)
  const text = String(value ?? '').trim()
  if (column === 'feedType') return meaningOf(column, text) ?? text.normalize()
  return text.normalize().replace(/\r\n?/g, '\n')
}

/** The same text for a row and for a record that agree in these columns. */
export function contentOf(columns: readonly Column[], fields: AnyFields): string {
  return columns.map((column) => comparable(column, fields[column])).join('\t')
}

export function identityOf(kind: SheetKind, row: SheetRow): string {
  return [kind, addressKey(row), row.at, contentOf(KNOWN_BY[kind], row)].join('\t')
}
