import type { Operation } from '@broodbook/domain/assistant'
import { means, says, type Cue, type Token } from './cues'

const UPWARD: Cue[] = ['more', 'over', 'atLeast']
const DOWNWARD: Cue[] = ['less', 'under', 'atMost']

/** What a question's number is for: "the last 2", "the top 3", or "more than 5". */
export type NumberUse = { number: number } & (
  { use: 'last' | 'top' } | { use: 'amount'; comparison: Operation }
)

/** 1 for more and −1 for less. "More weak", as French and Spanish say it, is less. */
export function wayAt(tokens: Token[], index: number): number {
  const way = means(tokens[index], ...DOWNWARD) ? -1 : 1
  return means(tokens[index + 1], 'low') ? -way : way
}

function comparisonOf(tokens: Token[], index: number): Operation | null {
  if (says(tokens, 'atLeast')) return 'atLeast'
  if (says(tokens, 'atMost')) return 'atMost'
  const comparing = [index - 1, index - 2, index - 3].find(
    (at) => means(tokens[at], ...UPWARD, ...DOWNWARD) && !means(tokens[at], 'superlative'),
  )
  if (means(tokens[index - 1], 'than') && means(tokens[index - 2], 'best', 'worst')) {
    return means(tokens[index - 2], 'best') === says(tokens, 'mites') ? 'below' : 'above'
  }
  if (comparing === undefined) return null
  return wayAt(tokens, comparing) > 0 ? 'above' : 'below'
}

/** One for each number that is not about time. */
export function numbersIn(tokens: Token[]): NumberUse[] {
  return tokens.flatMap(({ number }, index): NumberUse | [] => {
    if (number === undefined) return []
    const comparison = comparisonOf(tokens, index)
    const isLast =
      means(tokens[index - 1], 'last') || (!comparison && means(tokens[index + 1], 'last'))
    if (isLast) return { number, use: 'last' }
    if (comparison) return { number, use: 'amount', comparison }
    const ranks = says(tokens, 'more', 'less', 'best', 'worst')
    return ranks ? { number, use: 'top' } : { number, use: 'amount', comparison: 'exactly' }
  })
}
