import {
  factsOf,
  hivesAnswering,
  isOneOf,
  scopeOf,
  settle,
  suggestedQuery,
  suggestionFor,
  type Query,
} from '@broodbook/domain/assistant'
import { compact, uniqBy } from 'es-toolkit'
import type { Asked, Understanding } from '../asked'
import { bothWays, carriedOn, hivesMeant, type Hives } from './chat'
import { isUnknown, means, says } from './cues'
import { fillQuery } from './fillQuery'
import { noteSearch } from './noteSearch'
import { saidIn, type Said } from './said'
import { sentenceOf, withSignsSpelt, type Sentence } from './tokens'
import { mustBeAccountedFor, topicOf, topicsNear } from './topics'
import { asksForOtherKinds, asksWhichHaveEnded } from './treating'

const NOTHING_SAID: Said = { tokens: [], cues: [], mentions: [], numbers: [] }

export function sentenceIn({ question, extract, facts }: Asked): Sentence {
  const { otherWords } = scopeOf(withSignsSpelt(question), extract.records)
  return sentenceOf(otherWords, facts.keeper.locale)
}

/** "Eggs and stores" asks two things, and an answer to one would pass for both. */
function asksTwoThings({ tokens }: Said): boolean {
  return tokens.some((token, index) => {
    if (!means(token, 'and')) return false
    const [one, other] = [tokens.slice(0, index), tokens.slice(index)].map((side) => {
      const cues = side.flatMap((each) => each.cues)
      return cues.some(mustBeAccountedFor) ? topicOf(cues)?.measure : undefined
    })
    return one !== undefined && other !== undefined && one !== other
  })
}

/** "Is H1 the strongest?" needs the other hives, and "H1's highest count" does not. */
function ranksOneHive({ operation }: Query, { cues }: Said, { hiveIds }: Hives): boolean {
  const looksBack = (cues.includes('past') || cues.includes('dated')) && !cues.includes('than')
  return hiveIds.length === 1 && isOneOf(operation, ['most', 'least']) && !looksBack
}

function byTopic(said: Said, hives: Hives, asked: Asked): Query | null {
  const topic = topicOf(said.cues)
  if (!topic) {
    const isBareName =
      said.cues.includes('named') &&
      said.mentions.length === 0 &&
      said.tokens.every((token) => means(token, 'hive', 'and', 'list', 'all'))
    return (
      carriedOn(said, asked) ?? (isBareName ? { measure: 'overview', operation: 'latest' } : null)
    )
  }
  const query = fillQuery(topic, said, asked.facts)
  if (!query) return null
  const asksMore =
    asksTwoThings(said) ||
    ranksOneHive(query, said, hives) ||
    asksForOtherKinds(query, said) ||
    asksWhichHaveEnded(query, said)
  return asksMore ? null : query
}

function nearest(said: Said, hives: Hives, { facts }: Asked): Query[] {
  const readings = topicsNear(said.cues).map((topic) => {
    const tries = [fillQuery(topic, said, facts), fillQuery(topic, NOTHING_SAID, facts)]
    return compact(tries).flatMap((query) => settle({ ...query, ...hives }, facts.today) ?? [])[0]
  })
  const overview: Query = { measure: 'overview', operation: 'latest', ...hives }
  return uniqBy(
    compact([...readings, hives.hiveIds.length > 0 && overview]),
    ({ measure }) => measure,
  )
}

/** Reads a question by its words. Each must be a listed filler, or have its part in the query. */
export function readQuestion(asked: Asked): Understanding {
  const { question, extract, facts } = asked
  const sentence = sentenceIn(asked)
  const { tokens } = sentence
  const hives = hivesMeant(asked, tokens)
  const said = saidIn(tokens, hives)
  const complete = (query: Query | null): Query | null =>
    query && settle({ ...query, ...hives }, facts.today)

  const suggestion = suggestionFor(question)
  const search = complete(noteSearch(sentence, said, asked))
  const isMeant = (query: Query): boolean =>
    says(tokens, 'note', 'noted') ||
    hivesAnswering(factsOf(extract, hives, facts.keeper), query).length > 0
  const wantsAdvice = says(tokens, 'advice')

  let query: Query | null = null
  if (suggestion) query = complete(suggestedQuery(suggestion, facts.today))
  else if (wantsAdvice || means(tokens[0], 'command')) query = null
  else if (search && isMeant(search)) query = search
  else if (!tokens.some(isUnknown)) query = complete(byTopic(said, hives, asked))

  const ways = query ? compact(bothWays(query, said, asked).map(complete)) : []
  if (ways.length > 0) return { reason: 'unclear', nearest: ways }
  if (query) return { query, lacksHive: says(tokens, 'thisHive') && hives.hiveIds.length === 0 }
  const reason = wantsAdvice || says(tokens, 'should') ? 'advice' : 'unclear'
  return { reason, nearest: nearest(said, hives, asked) }
}
