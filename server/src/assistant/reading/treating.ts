import { measureOf, type Query } from '@broodbook/domain/assistant'
import { means, says } from './cues'
import type { Said } from './said'
import { FEEDS, PRODUCTS } from './topic'

const GIVEN = [...PRODUCTS, ...FEEDS]

/** "Treated without oxalic acid" leaves out the hives that got nothing, and no query does. */
export function asksForOtherKinds({ kind }: Query, { tokens }: Said): boolean {
  const named = tokens.filter((token) => means(token, ...GIVEN))
  if (!kind || named.length < 2) return false
  const afterFirst = tokens.slice(tokens.findIndex((token) => means(token, ...GIVEN)) + 1)
  return says(tokens, 'without') || says(afterFirst, 'not')
}

/** No query picks hives by whether a treatment is over. A named hive's answer shows its dates. */
export function asksWhichHaveEnded({ measure }: Query, { tokens, cues }: Said): boolean {
  const isOfEnd = measureOf(measure).source === 'treatments' && says(tokens, 'end', 'finished')
  return isOfEnd && !cues.includes('when') && !cues.includes('named')
}
