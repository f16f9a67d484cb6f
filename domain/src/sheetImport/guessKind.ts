import { LANGUAGES } from '../language'
import {
  fold,
  isDated,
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
  const hasMain = NEEDS_ONE_OF[kind]?.some((column) => column in matching) ?? true
  const score = named - (hasDate && hasMain ? 0 : LACK) + (isNamedFor(kind, name) ? NAME : 0)
  return { kind, score, matching }
}

/** It fits as well and reads a column differently, or nearly as well and reads one more. */
function isRival({ score, matching }: Fit, best: Fit): boolean {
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
