import { COMPARISONS, isOneOf, TRENDS, type Operation } from './details'
import type { HiveMeasure, Shape } from './measure'
import { measureOf } from './measures'
import { hasPeriod } from './period'
import type { Query } from './query'

const OF_A_GAUGE: Operation[] = ['latest', 'most', 'least', 'average', ...COMPARISONS]
const OF_THINGS: Operation[] = ['with', 'without', 'total']
const OF_RECORDS: Operation[] = ['list', 'whenLast', 'longestAgo', 'with', 'without', 'howMany']

const OPERATIONS_OF: Record<Shape, Operation[]> = {
  gauge: OF_A_GAUGE,
  level: [...OF_A_GAUGE, 'list', ...TRENDS],
  deed: [...OF_RECORDS, ...OF_A_GAUGE, 'total', 'perApiary', 'trend'],
  finding: [...OF_RECORDS, 'latest'],
  state: ['latest', 'with', 'without'],
}

/** Operations that ask for nothing but what another gives. */
function sameAs({ shape, amount, addsUp }: HiveMeasure): Partial<Record<Operation, Operation>> {
  if (shape === 'finding') return { total: 'howMany' }
  if (shape === 'state') return { whenLast: 'latest', list: 'with', howMany: 'with', total: 'with' }
  if (shape === 'deed') {
    return { latest: 'whenLast', ...(amount ? { howMany: 'total' } : { total: 'howMany' }) }
  }
  return { whenLast: 'latest', howMany: 'latest', with: addsUp ? 'with' : 'latest' }
}

/** "Is H3 queenless?" is best answered by how H3 stands, whichever way that is. */
function forNamedHives({ shape }: HiveMeasure, query: Query): Operation {
  const { operation, count = 1 } = query
  const isFilter = isOneOf(operation, ['with', 'without', ...COMPARISONS])
  if (isOneOf(operation, TRENDS)) return 'trend'
  if (shape === 'deed') return isFilter ? 'list' : operation
  if (!isFilter && operation !== 'latest') return operation
  return shape !== 'state' && (hasPeriod(query) || count > 1) ? 'list' : 'latest'
}

/** The query in its one usual form. Null if its measure cannot do all that it asks. */
export function settle(asked: Query, today: string): Query | null {
  const measure = measureOf(asked.measure)
  const { from, to } = asked
  if (from && to && from > to) return null
  const isOver = to !== undefined && to < today
  const isToCome = from !== undefined && from > today
  const isOfNow = measure.shape === 'state' || measure.shape === 'gauge'
  if (isOfNow || measure.looksAhead ? isOver : isToCome) return null
  if (asked.kind && !measure.hasKinds) return null
  if (measure.shape === 'listing') return { ...asked, operation: 'list' }

  const query =
    isOfNow && !measure.looksAhead ? { ...asked, from: undefined, to: undefined } : asked
  const isNamed = Boolean(query.hiveIds?.length) && !query.apiaryIds?.length
  const wanted = isNamed ? forNamedHives(measure, query) : query.operation
  const operation = sameAs(measure)[wanted] ?? wanted
  const possible = [...OPERATIONS_OF[measure.shape], ...(measure.addsUp ? OF_THINGS : [])]
  if (!possible.includes(operation)) return null

  const compares = isOneOf(operation, COMPARISONS)
  const hasOwnLimit = measure.hasLimit && (operation === 'above' || operation === 'below')
  if (compares && query.amount === undefined && !hasOwnLimit) return null
  const amount =
    compares || operation === 'rising' || operation === 'falling' ? query.amount : undefined
  const needsOneKind = amount !== undefined || operation === 'average'
  const kind = query.kind ?? (needsOneKind ? measure.usualKind : undefined)
  const showsAnyKind = measure.shape === 'state' && operation === 'latest'
  return { ...query, operation, amount, kind: showsAnyKind ? undefined : kind }
}
