import type { Language } from '../language'
import { sheetPhrases, type Heading } from '../spreadsheet/phrases'
import { csvPieces, type CsvOptions } from '../spreadsheet/writeCsv'
import { whereNow } from './colonyName'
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

/** A caveat stands in the first row, under the headings, so that it outlives the file's name. */
export function registerCsv(
  parts: RegisterPart[],
  options: CsvOptions & { caveat?: string },
): string {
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
  const warning = options.caveat ? [{ apiary: options.caveat }] : []
  return [...csvPieces(HEADINGS, [...warning, ...rows], options)].join('')
}
