import { uniq } from 'es-toolkit/array/uniq'
import { isNumberField, kindOfField, type FieldKind } from '../records'

/** Where a file's columns fit several kinds equally well, it is taken for the first. */
export const SHEET_KINDS = [
  'inspections',
  'treatments',
  'feedings',
  'harvests',
  'varroaCounts',
  'miteWashes',
  'weighings',
  'honeyTakes',
  'honeyLots',
  'apiaryNotes',
  'notes',
  'boxChanges',
  'colonyChanges',
  'tasks',
  'hives',
  'queens',
  'queenObservations',
  'apiaries',
] as const

export type SheetKind = (typeof SHEET_KINDS)[number]

/** What a row says beyond its apiary, hive and time. The app's own sheets have these columns. */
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
  varroaCounts: ['finalCount', 'days'],
  miteWashes: ['washMethod', 'mites', 'bees', 'percent', 'note'],
  weighings: ['weightKg', 'note'],
  honeyTakes: ['supersTaken', 'frames', 'lotNumber', 'note'],
  honeyLots: [
    'lotNumber',
    'lotKg',
    'variety',
    'waterPercent',
    'bestBeforeOn',
    'framesPerSuper',
    'deletedFrames',
    'deletedKg',
    'note',
  ],
  apiaryNotes: ['note'],
  notes: ['note'],
  boxChanges: ['supersAdded', 'broodBoxes', 'supers', 'note'],
  colonyChanges: ['change', 'fromApiaryName', 'toApiaryName', 'deathCause', 'origin', 'note'],
  tasks: ['title', 'repeat', 'doneAt', 'note'],
  queens: ['year', 'markColor', 'markNumber', 'queenOrigin', 'startedOn', 'endedOn', 'endReason'],
  queenObservations: ['year', 'markColor', 'markNumber'],
  apiaries: ['lat', 'lon', 'winterRest', 'note'],
} as const

/** Other ways to say those things, which an import reads too. */
const ALSO_READ = {
  treatments: ['durationDays'],
  feedings: ['volume', 'volumeUnit'],
  harvests: ['isEstimate', 'lotNumber'],
  hives: ['goneOn', 'deathCause'],
  queens: ['breeder', 'breedingLine', 'motherName', 'clipped'],
} as const

export type Column =
  | 'apiary'
  | 'hive'
  | 'at'
  | 'time'
  | (typeof DETAILS)[SheetKind][number]
  | (typeof ALSO_READ)[keyof typeof ALSO_READ][number]

type ColumnsByKind = Partial<Record<SheetKind, readonly Column[]>>

/** A row that has none of these is no record of its kind, and becomes a note. */
export const NEEDS_ONE_OF: ColumnsByKind = {
  treatments: ['product'],
  feedings: ['amountKg'],
  harvests: ['honeyKg'],
  varroaCounts: ['finalCount'],
  miteWashes: ['mites', 'percent'],
  weighings: ['weightKg'],
  honeyTakes: ['supersTaken', 'frames'],
  honeyLots: ['lotNumber'],
  notes: ['note'],
  boxChanges: ['supersAdded', 'broodBoxes', 'supers'],
  colonyChanges: ['change'],
  tasks: ['title'],
  queens: ['year', 'startedOn', 'markColor'],
  queenObservations: ['markColor', 'markNumber'],
}

export function isDated(kind: SheetKind): boolean {
  return kind !== 'hives' && kind !== 'queens' && kind !== 'apiaries'
}

const PLACE_COLUMNS: ColumnsByKind = {
  apiaries: ['apiary'],
  apiaryNotes: ['apiary'],
  honeyLots: [],
}

export function isOfHives(kind: SheetKind): boolean {
  return !(kind in PLACE_COLUMNS)
}

export function columnsOf(kind: SheetKind): Column[] {
  const where: readonly Column[] = PLACE_COLUMNS[kind] ?? ['apiary', 'hive']
  const when: Column[] = isDated(kind) ? ['at', 'time'] : []
  const others: ColumnsByKind = ALSO_READ
  return uniq<Column>([...where, ...when, ...DETAILS[kind], ...(others[kind] ?? []), 'note'])
}

/** These are read from a file, but are no fields. */
const OWN_KINDS: Record<string, FieldKind> = { durationDays: 'days', goneOn: 'day' }

export function kindOfColumn(column: string): FieldKind | undefined {
  return OWN_KINDS[column] ?? kindOfField(column)
}

export function isWeight(column: string): boolean {
  return kindOfColumn(column) === 'weight'
}

export function isDate(column: Column): boolean {
  const kind = kindOfColumn(column)
  return kind === 'day' || kind === 'instant'
}

export function isNumber(column: Column): boolean {
  return column === 'durationDays' || column === 'percent' || isNumberField(column)
}
