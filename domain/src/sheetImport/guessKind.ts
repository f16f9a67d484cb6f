import { LANGUAGES } from '../language'
import {
  fold,
  isDated,
  isOfHives,
  namesOf,
  NEEDS_ONE_OF,
  SHEET_KINDS,
  sheetPhrases,
  type SheetKind,
} from '../spreadsheet'
import { suggestMatching, type FileColumn } from './matching'
import { labelled, type Matching, type OpenTable } from './reading'

/** What it costs a kind, in matched columns, to lack its date or its main column. */
const LACK = 2.5
/** A file's name decides only between kinds that fit equally well. */
const NAME = 0.25

/** Rows with nothing but a weight are weighings, unless the file's name says otherwise. */
const ONLY_WEIGHTS = NAME / 2

/** "Frames" alone does not say that they were taken. */
const TOLD_BY: typeof NEEDS_ONE_OF = { ...NEEDS_ONE_OF, honeyTakes: ['supersTaken'] }

interface Fit {
  kind: SheetKind
  score: number
  matching: Matching
}

function isNamedFor(kind: SheetKind, name: string): boolean {
  return LANGUAGES.some((language) =>
    fold(name).includes(fold(sheetPhrases[language](`sheet.${kind}`))),
  )
}

function fitOf(kind: SheetKind, fileColumns: FileColumn[], name: string): Fit {
  const { matching, named } = suggestMatching(kind, fileColumns)
  const hasDate = !isDated(kind) || 'at' in matching
  const hasMain = TOLD_BY[kind]?.some((column) => column in matching) ?? true
  const read = Object.values(matching)
  const unread = fileColumns.filter(({ place, samples }) => samples[0] && !read.includes(place))
  const losesHives =
    !isOfHives(kind) && isDated(kind) && unread.some((one) => namesOf('hive').includes(one.name))
  const score =
    named -
    (hasDate && hasMain ? 0 : LACK) -
    (losesHives ? named : 0) +
    (isNamedFor(kind, name) ? NAME : 0) +
    (kind === 'weighings' && unread.length === 0 ? ONLY_WEIGHTS : 0)
  return { kind, score, matching }
}

/** It fits as well and reads a column differently, or nearly as well and reads one more. */
function isRival({ kind, score, matching }: Fit, best: Fit): boolean {
  // Only the keeper knows whether the columns that are not read took an open hive.
  if (kind === 'weighings' && best.kind === 'inspections') return score === best.score
  if (score === best.score)
    return Object.keys(matching).some((column) => !(column in best.matching))
  const read = Object.values(best.matching)
  return score >= best.score - 1 && Object.values(matching).some((place) => !read.includes(place))
}

export function guessKind(
  { table, ask, t, preferences }: OpenTable,
  fileColumns: FileColumn[],
): SheetKind {
  const fits = SHEET_KINDS.map((kind) => fitOf(kind, fileColumns, table.name))
  const best = fits.reduce((first, other) => (other.score > first.score ? other : first))
  const kind = ask({
    key: 'kind',
    topic: 'file',
    question: t('ask.kind'),
    options: labelled(SHEET_KINDS, (one) => sheetPhrases[preferences.locale](`sheet.${one}`)),
    value: best.kind,
    doubtful: fits.some((fit) => isRival(fit, best)),
  })
  return SHEET_KINDS.find((one) => one === kind) ?? best.kind
}
