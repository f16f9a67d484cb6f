import {
  isOneOf,
  lastDays,
  measureOf,
  query as queryShape,
  TRENDS,
  type Facts,
  type MeasureName,
  type Operation,
  type Period,
  type Query,
} from '@broodbook/domain/assistant'
import { toCelsius, toKg } from '@broodbook/domain/units'
import { PHRASES } from '@broodbook/server/locales/index'
import { uniq } from 'es-toolkit'
import { periodOf } from './calendar'
import { says, type Cue } from './cues'
import { operationOf } from './operation'
import type { Said } from './said'
import { MITES, type Topic } from './topic'

const RECENT_DAYS = 30

/** These kinds share their names with subjects. */
const ORIGINS: Partial<Record<Cue, string>> = { fromSwarm: 'swarm', fromSplit: 'split' }

const OPPOSITES: Partial<Record<Operation, Operation>> = {
  with: 'without',
  without: 'with',
  above: 'atMost',
  below: 'atLeast',
  atLeast: 'below',
  atMost: 'above',
}

function kindsIn({ tokens, cues }: Said, name: MeasureName): string[] {
  if (!measureOf(name).hasKinds) return []
  const kinds = tokens.flatMap((token) =>
    token.cues
      .filter((cue) => cue in PHRASES.en.kinds && (name !== 'mites' || MITES.includes(cue)))
      .map((cue) => (cue === 'brand' ? token.words.join(' ') : (ORIGINS[cue] ?? cue))),
  )
  if (name === 'mites' && cues.includes('percent')) kinds.push('miteWash')
  // "Marked blue" and "what colour is she marked" ask for no more than the colour.
  const saysMore = kinds.length > 1 || cues.includes('colour')
  return uniq(kinds.filter((kind) => kind !== 'marked' || !saysMore))
}

function periodIn({ mentions, cues }: Said, name: MeasureName, facts: Facts): Period | null {
  const { today, knownFrom, colonies } = facts
  const { shape, looksAhead } = measureOf(name)
  const isOfNow = shape === 'state' || shape === 'gauge'
  const isAhead = looksAhead === true || (isOfNow && name !== 'queen')
  // "Which were in withdrawal in August?" is not about the August to come.
  if (isOfNow && isAhead && cues.includes('past') && cues.includes('dated')) return null
  // "What does it weigh today?" asks for the latest weight.
  const wanted = mentions.filter(({ unit }) => shape !== 'level' || unit !== 'today')
  if (wanted.length === 0 && (shape === 'deed' || shape === 'finding')) {
    if (cues.includes('ever')) return { from: knownFrom }
    if (cues.includes('recently') && !cues.includes('not')) return lastDays(RECENT_DAYS, today)
  }
  return periodOf(wanted, {
    today,
    hemisphere: colonies[0]?.hemisphere ?? 'north',
    isAhead: isAhead && !cues.includes('past'),
    isOfLack: cues.includes('not'),
    isOfLosses: name === 'death',
    isPair: cues.includes('and') && !cues.includes('between'),
  })
}

/** In the unit that the journal stores. */
function storedAmount(
  amount: number,
  { cues }: Said,
  name: MeasureName,
  { keeper }: Facts,
): number {
  const measure = measureOf(name)
  const unit = measure.shape === 'listing' ? undefined : measure.unit
  if (unit === 'temperature') return toCelsius(amount, keeper.unitTemp)
  if (unit !== 'weight') return amount
  const saidUnit = cues.includes('lb') ? 'lb' : 'kg'
  return toKg(amount, cues.includes('kg') ? saidUnit : keeper.unitWeight)
}

/** Undefined if the number is of something else than the measure's amount, such as times or litres. */
function comparisonIn(
  { measure, operation }: Query,
  comparison: Operation,
  { cues }: Said,
): Operation | undefined {
  const { shape } = measureOf(measure)
  const isWeighed = measure === 'harvest' || measure === 'feeding'
  if (shape === 'state' || shape === 'listing' || operation === 'average') return undefined
  if (isWeighed && (cues.includes('howOften') || cues.includes('howMuch'))) return undefined
  // Mites that drop are counted, and not getting fewer.
  const isOfChange = isOneOf(operation, TRENDS) && !(measure === 'mites' && operation === 'falling')
  if (isOfChange) return comparison === 'above' && operation !== 'trend' ? operation : undefined
  return cues.includes('not') && !cues.includes('only') ? OPPOSITES[comparison] : comparison
}

function withNumber(query: Query, said: Said, facts: Facts): Query | null {
  const { cues, numbers } = said
  const { shape, source } = measureOf(query.measure)
  const [given, another] = numbers
  if (another) return null
  if (!given) {
    const isOfLastVisit = shape === 'finding' && cues.includes('last') && !cues.includes('when')
    if (!isOfLastVisit || !isOneOf(query.operation, ['with', 'without'])) return query
    return { ...query, count: cues.includes('several') ? 2 : 1 }
  }
  if (given.use === 'amount') {
    // "Not seen for three inspections" counts visits.
    if (shape === 'finding')
      return cues.includes('inspect') ? { ...query, count: given.number } : null
    const operation = comparisonIn(query, given.comparison, said)
    return operation
      ? { ...query, operation, amount: storedAmount(given.number, said, query.measure, facts) }
      : null
  }
  const ranks = isOneOf(query.operation, ['most', 'least'])
  if (ranks !== (given.use === 'top')) return null
  if (ranks || shape === 'finding') return { ...query, count: given.number }
  // The last two inspections say nothing of the feeds between them.
  if (
    cues.includes('not') ||
    (cues.includes('inspect') && shape === 'deed' && source !== 'inspections')
  )
    return null
  const operation = isOneOf(query.operation, TRENDS) ? query.operation : 'list'
  return { ...query, operation, count: given.number }
}

/** All of a query but its hives. Null if the words ask for more than it can hold. */
export function fillQuery(topic: Topic, said: Said, facts: Facts): Query | null {
  const { measure } = topic
  const asked = topic.operation ?? operationOf(said.tokens, said.cues, measure)
  const operation = asked && topic.isOpposite ? OPPOSITES[asked] : asked
  const period = periodIn(said, measure, facts)
  const [kind, anotherKind] = kindsIn(said, measure)
  if (!operation || !period || anotherKind) return null

  let query: Query = { measure, operation, kind, ...period }
  // "Heavier than last month" runs until today.
  if (isOneOf(operation, TRENDS) && said.cues.some((cue) => cue === 'than' || cue === 'compare')) {
    query = { ...query, to: undefined }
  }
  if (measure === 'queen' && period.from) {
    const isYear = said.mentions.every(
      ({ unit, tokens }) => (unit === null || unit === 'year') && !says(tokens, 'since', 'after'),
    )
    if (kind || !isYear || said.cues.includes('colour')) return null
    query = { measure, operation, kind: period.from.slice(0, 4) }
  }
  if (kind === 'marked' && operation === 'without')
    query = { measure, operation: 'with', kind: 'unmarked' }
  return queryShape.safeParse(withNumber(query, said, facts)).data ?? null
}
