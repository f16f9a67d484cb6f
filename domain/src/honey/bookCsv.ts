import { isWithin } from '../dates'
import { csvWithCaveat, type CaveatOptions } from '../register/documents'
import type { Heading } from '../spreadsheet/phrases'
import type { CsvRow } from '../spreadsheet/writeCsv'
import type { HoneyBook } from './book'
import type { LotWarning } from './lots'
import { honeyTotal } from './total'
import { byHiveName, haulsOf, type Traced } from './trace'
import { honeyPhrases } from './wording'

const HEADINGS: Heading[] = [
  'lotNumber',
  'extractedOn',
  'variety',
  'waterPercent',
  'bestBeforeOn',
  'apiary',
  'hive',
  'at',
  'supersTaken',
  'frames',
  'honeyKg',
  'isEstimate',
  'warnings',
  'note',
]

/** A row for each take and harvest, so that the column of honey adds up to the season's. */
export function honeyBookCsv({ season, lots, loose }: HoneyBook, options: CaveatOptions): string {
  const t = honeyPhrases[options.locale]
  const said = (warnings: LotWarning[]): string[] => warnings.map((one) => t(`warning.${one}`))

  function rowsOf(portions: Traced[], ofLot: LotWarning[] = []): CsvRow[] {
    const ofEveryHive = ofLot.filter((warning) => warning !== 'withdrawal')
    return haulsOf(portions)
      .filter(({ day }) => isWithin(day, season))
      .flatMap((haul) => byHiveName(haul.portions))
      .map((one) => ({
        ...one,
        ...one.lot,
        apiary: one.place.name,
        hive: one.hiveName,
        honeyKg: one.basis === 'waiting' ? null : one.kg,
        isEstimate: one.basis === 'waiting' ? null : honeyTotal([one]).isEstimate,
        warnings: said(one.underTreatment ? ['withdrawal', ...ofEveryHive] : ofEveryHive),
      }))
  }

  const ofLots = lots.flatMap(({ lot, portions, warnings }) => {
    const rows = rowsOf(portions, warnings)
    return rows.length > 0 ? rows : [{ ...lot, warnings: said(warnings) }]
  })
  return csvWithCaveat(HEADINGS, [...ofLots, ...rowsOf(loose)], options)
}
