import { shortened } from '../language'
import { columnsOf, sheetPhrases, type Column, type SheetKind } from '../spreadsheet'
import { suggestMatching, type FileColumn } from './matching'
import { headerAt, labelled, type Matching, type OpenTable } from './reading'

const UNREAD = ['kept', 'ignored'] as const

export type Use = Column | (typeof UNREAD)[number]

/** What each filled column of a file is taken for, by its place. */
export type Uses = Map<number, Use>

export function columnKey(place: number): string {
  return `column ${place}`
}

export function matchingOf(uses: Uses): Matching {
  const read = [...uses].filter(([, use]) => use !== 'kept' && use !== 'ignored')
  return Object.fromEntries(read.map(([place, use]) => [use, place]))
}

export function placesOf(uses: Uses, wanted: Use): number[] {
  return [...uses].flatMap(([place, use]) => (use === wanted ? place : []))
}

/** The suggestions, and then the keeper's answers in turn. A field goes to its latest column. */
export function guessUses(
  { answers }: OpenTable,
  kind: SheetKind,
  filled: FileColumn[],
): { uses: Uses; doubtful: number[] } {
  const { matching, vague } = suggestMatching(kind, filled)
  const columns = columnsOf(kind)
  const uses: Uses = new Map(
    filled.map(({ place }) => [place, columns.find((one) => matching[one] === place) ?? 'kept']),
  )
  for (const [key, answer] of Object.entries(answers)) {
    const answered = filled.find(({ place }) => key === columnKey(place))
    const use = [...columns, ...UNREAD].find((one) => one === answer)
    if (!answered || !use) continue
    if (use !== 'ignored') for (const place of placesOf(uses, use)) uses.set(place, 'kept')
    uses.set(answered.place, use)
  }
  return { uses, doubtful: vague.flatMap((column) => matching[column] ?? []) }
}

export function showUses(
  open: OpenTable,
  kind: SheetKind,
  filled: FileColumn[],
  { uses, doubtful }: ReturnType<typeof guessUses>,
): void {
  const { ask, t, preferences } = open
  const options = [
    ...labelled(UNREAD, (use) => t(`use.${use}`)),
    ...labelled(columnsOf(kind), (column) => sheetPhrases[preferences.locale](`column.${column}`)),
  ]
  for (const { place, samples } of filled) {
    ask({
      key: columnKey(place),
      topic: 'columns',
      question: t('ask.column', { column: shortened(headerAt(place, open)) }),
      hint: shortened(samples.join(', ').replace(/\s+/g, ' '), 32),
      options,
      value: uses.get(place),
      doubtful: doubtful.includes(place),
    })
  }
}
