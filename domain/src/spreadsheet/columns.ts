import { isNumberField, kindOfField, type FieldKind } from '../records'

export const SHEET_KINDS = ['inspections', 'treatments', 'feedings', 'harvests', 'hives'] as const

export type SheetKind = (typeof SHEET_KINDS)[number]

/** What a row says beyond its apiary, hive and time. Each is a field of the record it becomes. */
export const DETAILS = {
  inspections: [
    'queenSeen',
    'eggsSeen',
    'broodPattern',
    'framesOfBees',
    'framesOfBrood',
    'framesOfStores',
    'temperament',
    'swarmSigns',
    'cellStage',
    'cellPurpose',
    'healthSigns',
    'broodBoxes',
    'supers',
    'weightKg',
    'note',
  ],
  treatments: [
    'product',
    'dose',
    'method',
    'quantity',
    'lastDayOn',
    'withdrawalDays',
    'withdrawalEndsOn',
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
} as const

export type Column =
  'apiary' | 'hive' | 'at' | 'time' | 'durationDays' | (typeof DETAILS)[SheetKind][number]

export const REQUIRED: Record<SheetKind, Column[]> = {
  inspections: ['hive', 'at'],
  treatments: ['hive', 'at', 'product'],
  feedings: ['hive', 'at', 'amountKg'],
  harvests: ['hive', 'at', 'honeyKg'],
  hives: ['hive'],
}

export function columnsOf(kind: SheetKind): Column[] {
  const when: Column[] = kind === 'hives' ? [] : ['at', 'time']
  const duration: Column[] = kind === 'treatments' ? ['durationDays'] : []
  return ['apiary', 'hive', ...when, ...DETAILS[kind], ...duration]
}

/** A treatment's duration is read from a file, but is no field: it becomes the last day. */
export function kindOfColumn(column: string): FieldKind | undefined {
  return column === 'durationDays' ? 'days' : kindOfField(column)
}

export function isWeight(column: string): boolean {
  return kindOfColumn(column) === 'weight'
}

export function isDate(column: Column): boolean {
  const kind = kindOfColumn(column)
  return kind === 'day' || kind === 'instant'
}

export function isNumber(column: Column): boolean {
  return column === 'durationDays' || isNumberField(column)
}
