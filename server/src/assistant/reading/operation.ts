import { measureOf, type MeasureName, type Operation } from '@broodbook/domain/assistant'
import { means, says, type Cue, type Token } from './cues'
import { wayAt } from './numbers'

type Has = (...cues: Cue[]) => boolean

/** 1 for "most" or "high", −1 for their opposites, 0 for neither, and null for both. */
function wayOf(tokens: Token[], name: MeasureName): number | null {
  const good = name === 'mites' || name === 'death' ? -1 : 1
  const comparing: Cue[] = says(tokens, 'limit')
    ? ['more', 'less', 'over', 'under']
    : ['more', 'less']
  const compared = tokens.flatMap((token, index) => {
    if (means(token, 'best', 'worst')) return means(token, 'best') ? good : -good
    return means(token, ...comparing) ? wayAt(tokens, index) : []
  })
  const described = tokens.flatMap((token) => {
    if (means(token, 'low')) return -1
    return means(token, 'high', 'enough', 'ready') ? 1 : []
  })
  const [way = 0, ...others] = compared.length > 0 ? compared : described
  return others.includes(-way) ? null : way
}

function trendOf(has: Has, way: number): Operation | undefined {
  const [rises, falls] = [has('rising'), has('falling', 'loss')]
  const asksHowFar = (rises && falls) || (has('howMuch') && !has('whichHives'))
  if (rises || falls) {
    if (asksHowFar || has('not') || (way < 0 && has('superlative'))) return 'trend'
    return rises ? 'rising' : 'falling'
  }
  const isCompared = has('more', 'less', 'best', 'worst') && !has('superlative')
  const isWithEarlier = has('become') || (has('than') && has('last', 'dated'))
  if (isCompared && isWithEarlier) return way > 0 ? 'rising' : 'falling'
  return has('trend', 'change', 'flow') || (has('compare') && has('last', 'dated'))
    ? 'trend'
    : undefined
}

function ofFigure(has: Has, way: number, hasLimit: boolean): Operation | null {
  const trend = trendOf(has, way)
  if (trend) return trend
  if (has('perMonth', 'howOften', 'longest')) return null
  if (has('average')) return 'average'
  const ranks = has('more', 'less', 'best', 'worst')
  if (hasLimit && (has('limit') || (way !== 0 && !ranks))) {
    return way < 0 === has('not') ? 'above' : 'below'
  }
  if (way !== 0 && (ranks || !has('named'))) {
    if (has('not')) return null
    return way > 0 ? 'most' : 'least'
  }
  if (has('not')) return 'without'
  if (has('total')) return 'total'
  if (has('history')) return 'list'
  return has('whichHives') ? 'with' : 'latest'
}

function ofDeed(has: Has, way: number, name: MeasureName): Operation | null {
  const hasAmount = name === 'harvest' || name === 'feeding'
  if (has('longest')) return 'longestAgo'
  if (has('not')) {
    if (has('perApiary')) return null
    return has('when') ? 'whenLast' : 'without'
  }
  if (has('perApiary')) return has('perMonth', 'average', 'last', 'when') ? null : 'perApiary'
  if (has('perMonth', 'trend', 'rising', 'falling')) return 'trend'
  if (has('average')) return 'average'
  if (has('than', 'compare') && has('dated')) return null
  if (has('more', 'less', 'best', 'worst')) {
    // "The best treatment" asks for advice, and "the one used most" ranks no hives.
    if (name !== 'harvest' && (has('best', 'worst') || !(hasAmount || has('hive', 'who', 'named'))))
      return null
    if (has('when') || (hasAmount && has('howOften'))) return null
    return way > 0 ? 'most' : 'least'
  }
  if (has('howOften')) return 'howMany'
  // "Which were last inspected in July?" leaves out those inspected since, and no operation does.
  if (has('last') && !has('several')) return has('whichHives') && has('dated') ? null : 'whenLast'
  if (has('when', 'history')) return 'list'
  if (has('whichHives')) return 'with'
  if (has('howMany', 'howMuch', 'total', 'kg', 'perHive', 'count')) return 'total'
  return name === 'harvest' && !has('list') ? 'total' : 'list'
}

function ofFinding(has: Has): Operation | null {
  if (has('longest')) return 'longestAgo'
  if (has('more', 'less', 'best', 'worst', 'trend', 'rising', 'falling', 'average', 'perMonth'))
    return null
  if (has('when') && has('not') && !has('last')) return 'list'
  if (has('when')) return has('future') ? null : 'whenLast'
  if (has('howOften')) return has('not') ? null : 'howMany'
  if (has('howMany', 'howMuch') && !has('whichHives')) return null
  if (has('history')) return 'list'
  return has('not') ? 'without' : 'with'
}

/** The operation that a question's words ask of a measure. Null if they ask for none that there is. */
export function operationOf(tokens: Token[], cues: Cue[], name: MeasureName): Operation | null {
  const has: Has = (...wanted) => wanted.some((cue) => cues.includes(cue))
  const measure = measureOf(name)
  if (measure.shape === 'listing') return has('not') && name !== 'forecast' ? null : 'list'
  if (measure.shape === 'finding') return ofFinding(has)
  if (measure.shape === 'state') {
    const isUnranked = name === 'hives' || name === 'queen' || name === 'overview'
    const grades = has(
      'more',
      'less',
      'best',
      'worst',
      'high',
      'low',
      'rising',
      'falling',
      'longest',
      'atLeast',
      'atMost',
    )
    if ((isUnranked && grades) || has('howOften', 'average', 'perMonth')) return null
    return has('not') ? 'without' : 'with'
  }
  const way = wayOf(tokens, name)
  if (way === null) return has('become') ? 'trend' : null
  return measure.shape === 'deed'
    ? ofDeed(has, way, name)
    : ofFigure(has, way, measure.hasLimit === true)
}
