import { dotted } from '../language'
import { HEALTH_SIGNS, HIVE_ORIGINS, HIVE_TYPES, MARK_COLORS, QUEEN_ORIGINS } from '../records'
import { COMPARISONS, isOneOf } from './details'
import type { Facts } from './facts'
import { describePeriod, listed, quoted } from './finding'
import { measureOf } from './measures'
import type { Query } from './query'

/** The kinds that have no term of their own. Any other is a word of a product's name, or a year. */
export const WORDED_KINDS = [
  ...(['oxalic', 'formic', 'thymol', 'amitraz', 'syrup', 'fondant', 'pollenPatty'] as const),
  ...(['marked', 'unmarked', 'clipped', 'varroaCount', 'miteWash', 'putOn', 'takenOff'] as const),
] as const

function kindName(facts: Facts, kind: string): string {
  const { t, term } = facts
  if (isOneOf(kind, WORDED_KINDS)) return t(`kind.${kind}`)
  if (isOneOf(kind, MARK_COLORS)) return term(`color.${kind}`)
  if (isOneOf(kind, HEALTH_SIGNS)) return term(`healthSign.${kind}`)
  if (isOneOf(kind, HIVE_TYPES)) return term(`hiveType.${kind}`)
  if (isOneOf(kind, HIVE_ORIGINS)) return term(`hiveOrigin.${kind}`)
  return isOneOf(kind, QUEEN_ORIGINS) ? term(`queenOrigin.${kind}`) : quoted(facts, kind)
}

/** "Not treated (oxalic acid)" */
export function subjectOf(facts: Facts, query: Query, form: 'name' | 'lack'): string {
  const subject = facts.measureName(`${query.measure}.${form}`)
  const sought = query.words && quoted(facts, query.words.map(({ typed }) => typed).join(' '))
  const narrowed = query.kind ? kindName(facts, query.kind) : sought
  return narrowed ? `${subject} (${narrowed})` : subject
}

function operationName(facts: Facts, query: Query): string | null {
  const { t, formats } = facts
  const { operation, amount } = query
  const measure = measureOf(query.measure)
  if (measure.shape === 'listing' || isOneOf(operation, ['with', 'without', 'list'])) return null
  if (operation === 'latest' && measure.shape === 'state') return null
  if (operation === 'trend' && measure.shape === 'deed') return t('operation.perMonth')
  const figure =
    amount === undefined ? null : (measure.amount?.(amount, facts) ?? formats.number(amount))
  if (!isOneOf(operation, COMPARISONS)) {
    return dotted(t(`operation.${operation}`), figure && t('operation.above', { amount: figure }))
  }
  if (figure) return t(`operation.${operation}`, { amount: figure })
  const limit = query.measure === 'mites' ? 'limit' : 'target'
  return t(`${limit}.${operation === 'above' ? 'above' : 'below'}`)
}

/** "H3 — Queenless" would pass for a verdict, though the answer under it may be no. */
function asksWhether({ measure, operation }: Query): boolean {
  const describes = isOneOf(measure, ['overview', 'hives', 'queen'])
  return operation === 'latest' && measureOf(measure).shape === 'state' && !describes
}

/** What was understood. It is an answer's first line, and the label of a reading that is offered. */
export function titleOf(facts: Facts, query: Query): string {
  const { operation, count } = query
  const looksBack = count !== undefined && operation !== 'most' && operation !== 'least'
  const records = measureOf(query.measure).shape === 'finding' ? 'lastInspections' : 'lastRecords'
  const what = subjectOf(facts, query, operation === 'without' ? 'lack' : 'name')
  const title = dotted(
    asksWhether(query) ? facts.t('whether', { what }) : what,
    operationName(facts, query),
    looksBack && facts.t(records, { count }),
    describePeriod(facts, query),
  )
  return facts.named.length > 0 ? `${listed(facts, facts.named)} — ${title}` : title
}
