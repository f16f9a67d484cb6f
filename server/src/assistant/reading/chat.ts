import { hasPeriod, isEverywhere, measureOf, type Query } from '@broodbook/domain/assistant'
import type { Asked } from '../asked'
import { means, says, type Cue, type Token } from './cues'
import { fillQuery } from './fillQuery'
import type { Said } from './said'
import { mustBeAccountedFor } from './topics'

export type Hives = Required<Pick<Query, 'hiveIds' | 'apiaryIds'>>

const NEW_OPERATION: Cue[] = [
  'not',
  'more',
  'less',
  'best',
  'worst',
  'when',
  'total',
  'average',
  'perMonth',
  'perApiary',
  'trend',
  'rising',
  'falling',
  'howMuch',
  'howMany',
  'howOften',
]

/** These fit many measures, so they start a question of their own. */
const OF_ITS_OWN: Cue[] = ['frames', 'bees', 'seen', 'noted', 'count', 'give', 'putOn', 'takeOff']

/** The hives that a question names, or else those that the chat is about. */
export function hivesMeant({ scope, chat }: Asked, tokens: Token[]): Hives {
  const named = { hiveIds: scope.hiveIds, apiaryIds: scope.apiaryIds }
  const isOfAll = says(tokens, 'hive', 'who', 'all', 'perApiary', 'perHive', 'superlative')
  if (!isEverywhere(scope) || (isOfAll && !says(tokens, 'thisHive'))) return named
  if (chat?.hiveId) return { hiveIds: [chat.hiveId], apiaryIds: [] }

  const { hiveIds = [], apiaryIds = [] } = chat?.previous ?? {}
  if (says(tokens, 'thisHive')) return hiveIds.length === 1 ? { hiveIds, apiaryIds: [] } : named
  return says(tokens, 'it') || means(tokens[0], 'and') ? { hiveIds, apiaryIds } : named
}

/** "And H2?" or "and last year?": the query before, with what these words change. */
export function carriedOn(said: Said, { chat, scope, facts }: Asked): Query | null {
  const { cues, tokens, mentions } = said
  const previous = chat?.previous
  const isBare = tokens.every((token) => means(token, 'hive', 'apiary', 'it'))
  const goesOn =
    means(tokens[0], 'and') || (isBare && (!isEverywhere(scope) || mentions.length > 0))
  const hasOwnSubject = cues.some((cue) => mustBeAccountedFor(cue) || OF_ITS_OWN.includes(cue))
  if (!previous || !goesOn || hasOwnSubject) return null

  const operation = NEW_OPERATION.some((cue) => cues.includes(cue)) ? undefined : previous.operation
  const changed = fillQuery({ measure: previous.measure, needs: [], operation }, said, facts)
  if (!changed) return null
  const { from, to } = hasPeriod(changed) ? changed : previous
  return { ...previous, ...changed, kind: changed.kind ?? previous.kind, from, to }
}

/** After "which were not fed?", "and treated?" can keep the "not" or drop it. Else this is empty. */
export function bothWays(query: Query, { tokens }: Said, { chat }: Asked): Query[] {
  const previous = chat?.previous
  if (previous?.operation !== 'without' || query.operation === 'without') return []
  const [first, ...rest] = tokens
  const isBareSubject = rest.length > 0 && rest.every(({ cues }) => cues.some(mustBeAccountedFor))
  const { shape } = measureOf(query.measure)
  if (!means(first, 'and') || !isBareSubject || (shape !== 'deed' && shape !== 'finding')) return []

  const { from, to } = hasPeriod(query) ? query : previous
  return [
    { ...query, operation: 'without', from, to },
    { ...query, operation: 'with', from, to },
  ]
}
