import type { LookupName } from '@broodbook/domain/assistant'
import { AHEAD, LOOK_BACK, PAST, type Qualifier } from './qualifiers'
import type { Cue } from './terms'

/** One way to ask for a lookup: a word for each of `needs`, and no others than `allows`. */
export interface Topic {
  name: LookupName
  needs: Cue[]
  allows?: Cue[]
  qualifiers?: Qualifier[]
}

// No topic allows both "how" and "does": "How do I count mites?" asks for advice.
export const TOPICS: Topic[] = [
  {
    name: 'queenNotSeen',
    needs: ['queen', 'not', 'seen'],
    allows: ['besideNot'],
    qualifiers: LOOK_BACK,
  },
  { name: 'lastVisit', needs: ['last', 'inspection'], allows: ['when', 'how', 'happened', 'seen'] },
  { name: 'lastVisit', needs: ['last', 'happened'] },
  { name: 'swarmSigns', needs: ['swarm', 'place'], allows: ['sign', 'does', 'running'] },
  { name: 'attention', needs: ['attention'], allows: ['need', 'does', 'running', 'today'] },
  { name: 'queenless', needs: ['queenless', 'place'], allows: ['does', 'running'] },
  { name: 'queenless', needs: ['queen', 'not', 'place'], allows: ['besideNot', 'does', 'running'] },
  { name: 'inspectionDue', needs: ['inspection', 'due', 'place'] },
  { name: 'inspectionDue', needs: ['inspection', 'overdue'] },
  { name: 'inspectionDue', needs: ['inspection', 'need', 'place'] },
  { name: 'tasksDue', needs: ['task'], allows: ['due', 'does', 'need'], qualifiers: AHEAD },
  { name: 'tasksDue', needs: ['due'], qualifiers: AHEAD },
  { name: 'tasksOverdue', needs: ['overdue', 'task'], allows: ['does', 'running'] },
  { name: 'miteLoad', needs: ['mite', 'load'], allows: ['how', 'last', 'running'] },
  { name: 'miteLoad', needs: ['mite', 'how', 'high'], allows: ['load', 'last', 'running'] },
  { name: 'miteLoad', needs: ['mite', 'amount'], allows: ['how'] },
  { name: 'miteLoad', needs: ['mite', 'most'], allows: ['load'] },
  { name: 'highMites', needs: ['mite', 'high', 'place'], allows: ['load', 'does', 'running'] },
  { name: 'treatments', needs: ['treatment', 'place'], allows: ['given'], qualifiers: PAST },
  { name: 'treatments', needs: ['treatment', 'given'], qualifiers: PAST },
  { name: 'treatments', needs: ['treatment', 'when', 'last'] },
  {
    name: 'withdrawal',
    needs: ['withdrawal', 'place'],
    allows: ['treatment', 'running', 'span', 'today', 'when', 'does'],
  },
  { name: 'withdrawal', needs: ['treatment', 'running'], allows: ['today'] },
  { name: 'harvest', needs: ['harvest', 'amount'], allows: ['how', 'given'], qualifiers: PAST },
  { name: 'harvest', needs: ['harvest', 'most'], allows: ['given'], qualifiers: PAST },
  { name: 'harvest', needs: ['harvest', 'when', 'last'] },
  { name: 'feed', needs: ['feed', 'amount'], allows: ['how', 'given'], qualifiers: PAST },
  { name: 'feed', needs: ['feed', 'when', 'last'] },
  { name: 'queenAges', needs: ['queen', 'age'], allows: ['how', 'most'] },
  {
    name: 'weightChange',
    needs: ['weight', 'change'],
    allows: ['how', 'amount'],
    qualifiers: PAST,
  },
]
