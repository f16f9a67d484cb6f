import { compact } from 'es-toolkit/array/compact'
import { uniq } from 'es-toolkit/array/uniq'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import type { Answer } from './contract'
import { isOneOf, MAX_COUNT, TRENDS } from './details'
import type { Facts } from './facts'
import { basisOf, BULLET, type Finding } from './finding'
import { measureOf } from './measures'
import { operate } from './operations'
import { hasPeriod, lastDays, type Period } from './period'
import type { Query } from './query'
import { subjectOf, titleOf } from './title'

export const MAX_LINES = 10
const MAX_LINES_OF_ONE_PIECE = 60
const DAYS_OF_A_CHANGE = 30

function usualPeriod(facts: Facts, query: Query): Period {
  const measure = measureOf(query.measure)
  const { operation, count } = query
  if (measure.shape === 'listing') return {}
  // Colonies' ends are known however long ago they were.
  const isBounded = measure.shape === 'deed' && !(measure.source === 'hives' && measure.countsGone)
  if (hasPeriod(query)) {
    const isOpenBefore = !query.from && query.to !== undefined && query.to >= facts.knownFrom
    return isBounded && isOpenBefore ? { from: facts.knownFrom } : {}
  }
  if (measure.change && isOneOf(operation, TRENDS)) return lastDays(DAYS_OF_A_CHANGE, facts.today)
  if (operation === 'without' && measure.usualDays) {
    return lastDays(measure.usualDays(facts), facts.today)
  }
  const isOfLatest =
    isOneOf(operation, ['whenLast', 'longestAgo']) || (operation === 'list' && count)
  return isBounded && !isOfLatest ? { from: facts.knownFrom } : {}
}

/** Answers only for the part of a period whose records are all at hand, and says so. */
function find(facts: Facts, asked: Query): Finding & { answered: Query } {
  const { t, formats, knownFrom, leftOut } = facts
  const query = { ...asked, ...usualPeriod(facts, asked) }
  const unseen = t('gap.earlier', { date: formats.date(knownFrom) })
  if (query.to && query.to < knownFrom) return { answered: query, result: unseen, lines: [] }

  const isCut = query.from !== undefined && query.from < knownFrom
  const answered = isCut ? { ...query, from: knownFrom } : query
  const measure = measureOf(query.measure)
  const finding =
    measure.shape === 'listing'
      ? measure.find(facts, answered)
      : operate({ facts, measure, asked: answered, lack: subjectOf(facts, query, 'lack') })
  const remarks = [...(finding.remarks ?? []), ...(isCut || leftOut?.through ? [unseen] : [])]
  return { ...finding, remarks, answered }
}

/** `facts` are those of the query's hives. */
export function answerQuery(facts: Facts, query: Query): Answer {
  const { t } = facts
  const { answered, result, lines, remarks = [], isOnePiece } = find(facts, query)
  const shown = lines.slice(0, isOnePiece ? MAX_LINES_OF_ONE_PIECE : MAX_LINES)
  const more = lines.length - shown.length
  const { source } = measureOf(query.measure)
  const what = t(`source.${source}`)
  return {
    text: compact([
      titleOf(facts, answered),
      result ?? (lines.length === 0 && t('decline.noRecord')),
      ...shown.map(({ label, text }) => `${BULLET}${label}: ${text}`),
      more > 0 && t('moreLines', { count: more }),
      ...remarks,
    ]).join('\n'),
    citations: uniqBy(
      shown.flatMap(({ citations }) => citations.slice(0, MAX_COUNT)),
      ({ recordId }) => recordId,
    ),
    basis: source === 'forecast' ? t('basis.ahead', { what }) : basisOf(facts, what),
    reading: { query, offers: [], next: more > 0 && !isOnePiece ? 'showAll' : null },
  }
}

/** Every hive that answers a query, also those past the first ten. */
export function hivesAnswering(facts: Facts, query: Query): string[] {
  return uniq(compact(find(facts, query).lines.map(({ hiveId }) => hiveId)))
}

/** A year of one scale's readings is slow to read, so few queries get them. */
export function needsScaleDays(query: Query): boolean {
  const looksBack = hasPeriod(query) || isOneOf(query.operation, [...TRENDS, 'list'])
  const ranksOneHive = query.hiveIds?.length === 1 && isOneOf(query.operation, ['most', 'least'])
  return query.measure === 'weight' && (looksBack || ranksOneHive)
}
