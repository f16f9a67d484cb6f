import type { Language } from '../language'
import { sheetPhrases, type Heading } from '../spreadsheet/phrases'
import { whereNow } from './colonyName'
import { csvWithCaveat, type CaveatOptions } from './documents'
import type { RegisterPart } from './entries'
import type { LegalField } from './legalFields'

const HEADINGS: Heading[] = [
  'apiary',
  'hive',
  'at',
  'lastDayOn',
  'durationDays',
  'product',
  'batchNumber',
  'quantity',
  'dose',
  'method',
  'withdrawalDays',
  'withdrawalEndsOn',
  'supplierName',
  'supplierAddress',
  'purchasedOn',
  'proof',
  'vet',
  'note',
  'missing',
  'whereNow',
]

export function legalFieldName(name: LegalField, language: Language): string {
  return sheetPhrases[language](`column.${name === 'photoKeys' ? 'proof' : name}`)
}

export function registerCsv(parts: RegisterPart[], options: CaveatOptions): string {
  const rows = parts.flatMap(({ name, entries }) =>
    entries.map((entry) => ({
      ...entry,
      apiary: name,
      hive: entry.hiveName,
      whereNow: whereNow(entry, options.locale),
      proof: entry.photoKeys.length > 0,
      missing: entry.missing.map((field) => legalFieldName(field, options.locale)),
    })),
  )
  return csvWithCaveat(HEADINGS, rows, options)
}
