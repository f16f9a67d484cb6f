import { dueWithin } from './period'
import type { Query } from './query'
import type { Suggestion } from './suggestions'

export function suggestedQuery(name: Suggestion, today: string): Query {
  const queries: Record<Suggestion, Query> = {
    attention: { measure: 'attention', operation: 'with' },
    tasksDue: { measure: 'tasks', operation: 'list', ...dueWithin(7, today) },
    queenNotSeen: { measure: 'queenSeen', operation: 'without', count: 2 },
    swarmSigns: { measure: 'swarmSigns', operation: 'with' },
    miteLoad: { measure: 'mites', operation: 'latest' },
    lastVisit: { measure: 'inspection', operation: 'whenLast' },
    withdrawal: { measure: 'withdrawal', operation: 'with' },
    weightChange: { measure: 'weight', operation: 'trend' },
    harvest: { measure: 'harvest', operation: 'total' },
    feed: { measure: 'feeding', operation: 'total' },
    queenAges: { measure: 'queenAge', operation: 'most' },
  }
  return queries[name]
}
