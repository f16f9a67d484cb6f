import { isLiving } from '@broodbook/domain/hives'
import { dotted } from '@broodbook/domain/language'
import { orderBy } from 'es-toolkit/array/orderBy'
import type { Colony } from '../colonies'
import { cite, gap, lineOf, type Finding, type Line } from '../finding'
import type { Entry } from '../measure'
import { holds, valueOf, type Row, type Study } from './study'

type EntryLine = Line & Pick<Entry, 'at' | 'value' | 'kinds'>

function linesOf(rows: Row[], pick: (entries: Entry[]) => Entry[]): EntryLine[] {
  return rows.flatMap(({ hive, entries }) =>
    pick(entries).map((entry) => ({ ...entry, ...lineOf(hive, entry) })),
  )
}

function byDate(lines: EntryLine[], order: 'asc' | 'desc'): Line[] {
  return orderBy(lines, [({ at }) => at ?? ''], [order])
}

/** Each hive's newest entry of those wanted, and the hives that have none. */
function newest(
  { facts, rows }: Study,
  isWanted: (entry: Entry) => boolean,
): { lines: EntryLine[]; remarks: string[] } {
  const without = rows.filter(
    ({ hive, entries }) => isLiving(hive.status) && !entries.some(isWanted),
  )
  const lines = linesOf(rows, (entries) => entries.filter(isWanted).slice(0, 1))
  const hives = lines.length > 0 ? without.map(({ hive }) => hive) : []
  return { lines, remarks: gap(facts, 'noRecord', hives) }
}

function standing({ facts, measure, rows, lack }: Study): Finding {
  const labelled = (hive: Colony, entry: Entry): Line => ({
    ...lineOf(hive, entry),
    label: entry.heading ? dotted(rows.length > 1 && hive.label, entry.heading) : hive.label,
  })
  const lines = rows.flatMap(({ hive, entries }) => {
    if (entries.length > 0) return entries.map((entry) => labelled(hive, entry))
    const applies = isLiving(hive.status) || measure.countsGone
    const text = applies ? lack : facts.term(`hiveStatus.${hive.status}`)
    return lineOf(hive, { text, citations: cite('hive', hive) })
  })
  return { lines, isOnePiece: rows.some(({ entries }) => entries[0]?.heading) }
}

export function latest(study: Study): Finding {
  if (study.measure.shape === 'state') return standing(study)
  const { lines, remarks } = newest(study, (entry) => entry.holds !== null)
  const fieldOf = ({ kinds }: EntryLine): string => (study.measure.usualKind ? String(kinds) : '')
  return { lines: orderBy(lines, [fieldOf, valueOf], ['asc', 'desc']), remarks }
}

export function whenLast(study: Study): Finding {
  const { lines, remarks } = newest(study, holds)
  // Most hives have never died or swarmed, and need not be named for that.
  return { lines: byDate(lines, 'desc'), remarks: study.measure.usualDays ? remarks : [] }
}

export function longestAgo(study: Study): Finding {
  const { lines, remarks } = newest(study, holds)
  return { lines: byDate(lines, 'asc'), remarks }
}

export function list({ facts, measure, asked, rows }: Study): Finding {
  const lines = byDate(
    linesOf(rows, (entries) => entries),
    'desc',
  )
  const count = lines.length
  const isCounted = measure.shape === 'deed' && count > 0 && !asked.count
  return { lines, result: isCounted ? facts.t('result.records', { count }) : undefined }
}
