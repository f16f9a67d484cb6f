import type { Answer } from './contract'
import type { Facts } from './facts'
import { toAnswer, type Finding, type Source } from './finding'
import { attention, inspectionDue, queenless } from './lookups/attention'
import { lastVisit, queenNotSeen, swarmSigns } from './lookups/inspections'
import { highMites, miteLoad } from './lookups/mites'
import { queenAges } from './lookups/queens'
import { tasksDue, tasksOverdue } from './lookups/tasks'
import { feed, harvest } from './lookups/totals'
import { treatments, withdrawal } from './lookups/treatments'
import { weightChange, weightGain, weightLoss } from './lookups/weights'
import { dueWithin, type Period } from './period'
import type { Suggestion } from './suggestions'

interface Parameters extends Period {
  /** How many inspections to look back. */
  count?: number
}

interface Definition {
  source: Source
  find(facts: Facts, parameters: Parameters): Finding
}

export const LOOKUPS = {
  queenNotSeen: { source: 'inspections', find: queenNotSeen },
  lastVisit: { source: 'inspections', find: lastVisit },
  swarmSigns: { source: 'inspections', find: swarmSigns },
  attention: { source: 'overview', find: attention },
  queenless: { source: 'queens', find: queenless },
  inspectionDue: { source: 'inspections', find: inspectionDue },
  tasksDue: { source: 'tasks', find: tasksDue },
  tasksOverdue: { source: 'tasks', find: tasksOverdue },
  miteLoad: { source: 'counts', find: miteLoad },
  highMites: { source: 'counts', find: highMites },
  treatments: { source: 'treatments', find: treatments },
  withdrawal: { source: 'treatments', find: withdrawal },
  harvest: { source: 'harvests', find: harvest },
  feed: { source: 'feedings', find: feed },
  queenAges: { source: 'queens', find: queenAges },
  weightChange: { source: 'weights', find: weightChange },
  weightGain: { source: 'weights', find: weightGain },
  weightLoss: { source: 'weights', find: weightLoss },
} satisfies Record<string, Definition>

export type LookupName = keyof typeof LOOKUPS

export interface Lookup extends Parameters {
  name: LookupName
}

export function suggestedLookup(name: Suggestion, today: string): Lookup {
  return name === 'tasksDue' ? { name, ...dueWithin(7, today) } : { name }
}

export function lookUp(facts: Facts, { name, ...parameters }: Lookup): Answer {
  const { source, find }: Definition = LOOKUPS[name]
  return toAnswer(facts, source, find(facts, parameters))
}
