import { range } from 'es-toolkit/math/range'
import { daysBetween, dayOf, yearOf } from '../dates'
import { filledCells, isNameOf, NO_YEAR, type TableRow } from '../spreadsheet'
import { headerAt, labelled, type Reading } from './reading'

const YEARS_OFFERED = 30
const HALF_A_YEAR = 183

interface Dated {
  row: TableRow
  date?: string
}

/** The line at which dates in sequence pass from one year's end into the next year. */
function lineOfNewYear(all: Dated[]): number | undefined {
  const days = all.flatMap(({ row, date }) =>
    date?.startsWith(NO_YEAR) ? { line: row.line, day: `2000${date.slice(4, 10)}` } : [],
  )
  const stepBack = (at: number): number => daysBetween(days[at]?.day ?? '', days[at - 1]?.day ?? '')
  const [back, another] = range(1, days.length).filter((at) => stepBack(at) > 0)
  if (back === undefined || another !== undefined || stepBack(back) < HALF_A_YEAR) return
  // A second hive's season also starts with a step back, but goes on past the first one's start.
  return String(days.at(-1)?.day) < String(days[0]?.day) ? days[back]?.line : undefined
}

function askNewYear({ ask, t }: Reading, line?: number): number {
  if (line === undefined) return Infinity
  const options = labelled(['nextYear', 'sameYear'], t)
  const question = t('ask.newYear', { line })
  const answer = ask({
    key: 'new year',
    topic: 'file',
    question,
    options,
    value: 'nextYear',
    doubtful: true,
  })
  return answer === 'nextYear' ? line : Infinity
}

/** The year of each line, for dates that have none. It is asked once. */
export function guessYears(reading: Reading, example: string, all: Dated[]): Map<number, string> {
  const { table, matching, now, ask, t } = reading
  const years = range(YEARS_OFFERED).map((back) => String(yearOf(dayOf(now)) - back))
  const titles = [...table.titles.flatMap(filledCells), table.name].join(' ')
  const hasYear = (date?: string): date is string => date !== undefined && !date.startsWith(NO_YEAR)
  const place = table.headers.findIndex(
    (header, at) => isNameOf('year', header) && at !== matching.year,
  )

  const ways = [
    ...(place < 0
      ? []
      : [{ value: 'column', label: t('inColumn', { column: headerAt(place, reading) }) }]),
    ...(hasYear(all.find(({ date }) => date)?.date) ? labelled(['yearAbove'], t) : []),
  ]
  const answer = ask({
    key: 'year',
    topic: 'file',
    question: t('ask.year', { text: example }),
    options: [...ways, ...labelled(years, String)],
    value: ways[0]?.value ?? titles.split(/\D+/).find((digits) => years.includes(digits)),
    doubtful: true,
  })

  const newYearFrom = years.includes(answer ?? '')
    ? askNewYear(reading, lineOfNewYear(all))
    : Infinity
  let above = NO_YEAR
  function yearFor({ row, date }: Dated): string {
    if (hasYear(date)) above = date.slice(0, 4)
    if (answer === 'column') return row.cells[place] ?? ''
    return answer === 'yearAbove' ? above : String(Number(answer) + Number(row.line >= newYearFrom))
  }
  return new Map(all.map((dated) => [dated.row.line, yearFor(dated)]))
}
