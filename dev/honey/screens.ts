import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import { honeyBookCsv, honeyTotal } from '@broodbook/domain/honey'
import { queenYields, seasonOf } from '@broodbook/domain/season'
import { mapValues, round, sumBy } from 'es-toolkit'
import Papa from 'papaparse'
import { readApiaries } from '@/core/data'
import type { Db } from '@/core/journal'
import { readHoneyBook } from '@/features/honey/queries'
import { readQueensDuring } from '@/features/season/queenQueries'
import { readSeasonRecords } from '@/features/season/queries'
import { findYardHistory } from '@/features/yardHistory/queries'

export const SEASON = seasonOf(2025, 'north')

/** The season's honey in kg, as each screen and file adds it up. */
export async function honeyOnScreens(db: Db): Promise<Record<string, number>> {
  const { now } = await readSeasonRecords(db, { now: SEASON, before: seasonOf(2024, 'north') })
  const { yields, ofNoQueen } = queenYields(now.harvests, await readQueensDuring(db, SEASON))
  const book = await readHoneyBook(db, SEASON)
  const csv = Papa.parse<Record<string, string>>(honeyBookCsv(book, DEFAULT_PREFERENCES), {
    header: true,
  })
  const histories = await Promise.all(
    (await readApiaries(db)).map(({ id }) => findYardHistory(db, id)),
  )
  const ofApiaries = histories
    .flatMap((one) => one?.seasons ?? [])
    .filter(({ season }) => season.year === SEASON.year)

  const totals = {
    season: honeyTotal(now.harvests).kg,
    queens: sumBy(yields, ({ honey }) => honey.kg) + honeyTotal(ofNoQueen).kg,
    book: book.total.kg,
    lots:
      sumBy(book.lots, (lot) => (lot.ofSeason ?? honeyTotal(lot.portions)).kg) +
      honeyTotal(book.loose).kg,
    csv: sumBy(csv.data, (row) => Number(row['Honey (kg)'] ?? 0)),
    apiaries: sumBy(ofApiaries, ({ honey }) => honey.kg),
  }
  return mapValues(totals, (kg) => round(kg, 6))
}

export function everywhere(kg: number): Record<string, number> {
  return { season: kg, queens: kg, book: kg, lots: kg, csv: kg, apiaries: kg }
}
