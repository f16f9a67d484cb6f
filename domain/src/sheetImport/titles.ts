import { maxBy } from 'es-toolkit/array/maxBy'
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp'
import { sameName } from '../hives'
import {
  dateReadings,
  dateWithin,
  filledCells,
  isNameOf,
  spellingsOf,
  type Table,
} from '../spreadsheet'

const NO_LETTER = String.raw`[^\p{L}\p{N}]`

/** What stands above a table, and then its name. A label is joined to the cell beside it. */
function titleTexts({ titles, name }: Table, column: 'apiary' | 'hive' | 'at'): string[] {
  const texts = titles
    .map(filledCells)
    .flatMap((cells) =>
      cells.map((cell, at) => (isNameOf(column, cell) ? `${cell}: ${cells[at + 1] ?? ''}` : cell)),
    )
  return [...texts, name.replace(/_/g, ' ')].map((text) => text.slice(0, 200))
}

function mentions(text: string, name: string): boolean {
  // Any title with a date in it would name the hive "1".
  if (!/\p{L}/u.test(name)) return sameName(text, name)
  if (!text.toLowerCase().includes(name.toLowerCase())) return false
  return new RegExp(`(^|${NO_LETTER})${escapeRegExp(name)}($|${NO_LETTER})`, 'iu').test(text)
}

/** The name in "Apiary: Home" or "Hive H3 record card", or a known one that a title mentions. */
export function nameInTitle(
  table: Table,
  column: 'apiary' | 'hive',
  known: string[],
): string | undefined {
  const labels = spellingsOf(column).sort((a, b) => b.length - a.length)
  const label = String.raw`(?:^|\s)(?:${labels.map(escapeRegExp).join('|')})\.?`
  const afterColon = new RegExp(String.raw`${label} ?:+ *([^,;]*[^,;:\s])`, 'i')
  const numbered = new RegExp(String.raw`${label} #?(\w*-?\d{1,3}[a-z]?)\b`, 'i')

  for (const text of titleTexts(table, column)) {
    const labelled = afterColon.exec(text) ?? (column === 'hive' ? numbered.exec(text) : null)
    const mentioned = known.filter((name) => mentions(labelled?.[0] ?? text, name))
    const name = maxBy(mentioned, ({ length }) => length) ?? labelled?.[1]
    if (name) return name
  }
}

/** The day in a title, if it can be read in only one way. */
export function dayInTitle(table: Table): string | undefined {
  const [date = ''] = titleTexts(table, 'at').flatMap((text) => dateWithin(text) ?? [])
  const [day, another] = new Set(Object.values(dateReadings(date)))
  return another ? undefined : day?.slice(0, 10)
}
