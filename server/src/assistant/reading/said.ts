import type { Scope } from '@broodbook/domain/assistant'
import { compact } from 'es-toolkit'
import { means, says, type Cue, type Token } from './cues'
import { SPANS, takeMentions, WEEKDAYS, type Mention } from './mentions'
import { numbersIn, type NumberUse } from './numbers'
import { mustBeAccountedFor } from './topics'

/** A question, taken apart. */
export interface Said {
  /** Without the words about time. */
  tokens: Token[]
  cues: Cue[]
  mentions: Mention[]
  numbers: NumberUse[]
}

/** "Days" in "how many days" and "day" in "which day" name no period. */
function namesDays({ unit, tokens }: Mention): boolean {
  return unit !== 'day' || tokens.length > 1
}

function isSoon({ tokens }: Mention, isPast: boolean): boolean {
  if (says(tokens, 'next', 'tomorrow', 'inTwoDays')) return true
  return says(tokens, 'weekend', ...WEEKDAYS) && !isPast && !says(tokens, 'previous', 'since')
}

/** "Inspected more than two weeks ago" means not inspected since. */
function isLongerAgo({ tokens }: Mention): boolean {
  return says(tokens, ...SPANS) && says(tokens, 'more', 'over', 'atLeast')
}

export function saidIn(all: Token[], scope: Omit<Scope, 'otherWords'>): Said {
  const { mentions: found, rest: tokens } = takeMentions(all)
  const mentions = found.filter(namesDays)
  const numbers = numbersIn(tokens)
  const isPast = says(tokens, 'past', 'done')
  const follows = (first: Cue[], isSecond: (token: Token) => boolean): boolean =>
    tokens.some((token, index) => means(tokens[index - 1], ...first) && isSecond(token))
  const isNamed = scope.hiveIds.length > 0 || says(tokens, 'thisHive')
  const asksWhich =
    follows(['which', 'howMany', 'any'], (token) => means(token, 'hive', 'need')) ||
    (!isNamed && says(tokens, 'who', 'where'))

  const circumstances = compact<Cue | false>([
    isNamed && 'named',
    scope.apiaryIds.length > 0 && 'apiary',
    asksWhich && 'whichHives',
    mentions.some(({ unit }) => unit !== 'today') && 'dated',
    mentions.some((mention) => isSoon(mention, isPast)) && 'soon',
    mentions.some(isLongerAgo) && 'not',
    numbers.some(({ use }) => use === 'amount') && 'amount',
    follows(
      ['since', 'after'],
      (token) => means(token, 'last') || token.cues.some(mustBeAccountedFor),
    ) && 'sinceEvent',
  ])
  return {
    tokens,
    mentions,
    numbers,
    cues: [...tokens.flatMap(({ cues }) => cues), ...circumstances],
  }
}
