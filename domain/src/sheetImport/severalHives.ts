import { uniq } from 'es-toolkit/array/uniq'
import { memoize } from 'es-toolkit/function/memoize'
import { nameKey, numberedNames } from '../hives'
import { shortened } from '../language'
import { anyOf, fold, inAnyLanguage, isDated } from '../spreadsheet'
import { labelled, textsOf, type Reading } from './reading'

const ALL = inAnyLanguage(({ allHives }) => allHives).map(fold)
const BETWEEN_NAMES = new RegExp(String.raw`[,;&+\n]| ${anyOf(({ and }) => and)} `, 'i')
const RANGE = new RegExp(
  String.raw`^((\D*)(\d{1,4}))(?: ?[-–] ?| ${anyOf(({ withinRange }) => withinRange)} )\2(\d{1,4})$`,
)
const LONGEST_RANGE = 200

/** The names in a cell, or `all` for every hive of the row's apiary. */
export type HivesMeant = string[] | 'all'

/** "24/1" and "1-4" are often names, so they count as several only if those are known. */
function namesWithin(part: string, isKnown: (name: string) => boolean): string[] {
  const [, first = '', stem, from, to] = RANGE.exec(part) ?? []
  const count = Number(to) - Number(from) + 1
  const isRange = count > 1 && count <= LONGEST_RANGE
  const names = isRange ? numberedNames(first, count) : part.split('/').map((name) => name.trim())
  const lookAlike = isRange ? stem !== '' : names.every((name) => /^\p{L}+ ?\d+$/u.test(name))
  return lookAlike || names.every(isKnown) ? names : [part]
}

export function hiveSplitter(reading: Reading): (cell: string) => HivesMeant {
  const { held, kind, isOwn, matching, ask, t } = reading
  if (isOwn || !isDated(kind) || matching.hive === undefined) return (cell) => [cell]
  const inJournal = new Set(held.hive.map(({ name }) => nameKey(name)))
  const inFile = new Set(textsOf('hive', reading).map(nameKey))
  const isKnown = (name: string): boolean =>
    inJournal.has(nameKey(name)) || inFile.has(nameKey(name))

  function meansSeveral(cell: string, label: string, isLikely: boolean): boolean {
    const answer = ask({
      key: `hives ${nameKey(cell)}`,
      topic: 'words',
      question: t('ask.hives', { text: shortened(cell) }),
      options: [{ value: 'several', label }, ...labelled(['oneName'], t)],
      value: isLikely ? 'several' : 'oneName',
      doubtful: true,
    })
    return answer === 'several'
  }

  return memoize((cell: string): HivesMeant => {
    if (inJournal.has(nameKey(cell))) return [cell]
    if (ALL.includes(fold(cell))) return meansSeveral(cell, t('wholeApiary'), true) ? 'all' : [cell]
    const parts = cell
      .split(BETWEEN_NAMES)
      .map((part) => part.trim())
      .filter(Boolean)
    const names = uniq(parts.flatMap((part) => namesWithin(part, isKnown)))
    if (names.length < 2) return [cell]

    const isLikely =
      /[,;\n]/.test(cell) || names.some(isKnown) || names.every((name) => /\d/.test(name))
    return meansSeveral(cell, t('severalHives', { count: names.length }), isLikely) ? names : [cell]
  })
}
