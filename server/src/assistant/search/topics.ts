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

/** None of these allows "was": they cannot say how things stood before. */
const ABOUT_NOW: Topic[] = [
  { name: 'swarmSigns', needs: ['swarm', 'sign', 'place'], allows: ['does', 'running'] },
  { name: 'attention', needs: ['attention'], allows: ['need', 'does', 'running', 'today', 'why'] },
  { name: 'queenless', needs: ['queenless', 'place'], allows: ['running'] },
  { name: 'queenless', needs: ['queen', 'not', 'place'], allows: ['besideNot', 'running'] },
  { name: 'inspectionDue', needs: ['inspection', 'due', 'place'] },
  { name: 'inspectionDue', needs: ['inspection', 'overdue'] },
  { name: 'inspectionDue', needs: ['inspection', 'need', 'place'] },
  { name: 'tasksDue', needs: ['task'], allows: ['due', 'does', 'need'], qualifiers: AHEAD },
  { name: 'tasksDue', needs: ['due'], qualifiers: AHEAD },
  { name: 'tasksOverdue', needs: ['overdue', 'task'], allows: ['does', 'running'] },
  // No topic allows both "how" and "does": "How do I count mites?" asks for advice.
  { name: 'miteLoad', needs: ['mite', 'load'], allows: ['how', 'last', 'running'] },
  { name: 'miteLoad', needs: ['mite', 'how', 'high'], allows: ['load', 'last', 'running'] },
  { name: 'miteLoad', needs: ['mite', 'amount'], allows: ['how'] },
  { name: 'miteLoad', needs: ['mite', 'most'], allows: ['load'] },
  { name: 'highMites', needs: ['mite', 'high', 'place'], allows: ['load', 'running'] },
  {
    name: 'withdrawal',
    needs: ['withdrawal', 'place'],
    allows: ['treatment', 'running', 'span', 'today', 'when', 'does'],
  },
  { name: 'withdrawal', needs: ['treatment', 'running'], allows: ['today'] },
  { name: 'queenAges', needs: ['queen', 'age'], allows: ['how'] },
  // Alone, "old queens" may mean the former ones.
  { name: 'queenAges', needs: ['queen', 'old', 'how'] },
  { name: 'queenAges', needs: ['queen', 'old', 'most'] },
]

const ABOUT_THE_PAST: Topic[] = [
  {
    name: 'queenNotSeen',
    needs: ['queen', 'not', 'seen'],
    allows: ['besideNot'],
    qualifiers: LOOK_BACK,
  },
  { name: 'lastVisit', needs: ['last', 'inspection'], allows: ['when', 'how', 'happened', 'seen'] },
  { name: 'lastVisit', needs: ['last', 'happened'] },
  { name: 'lastVisit', needs: ['faring', 'place'], allows: ['how'] },
  { name: 'miteLoad', needs: ['last', 'mite', 'load'], allows: ['when'] },
  { name: 'treatments', needs: ['treatment', 'place'], allows: ['given'], qualifiers: PAST },
  { name: 'treatments', needs: ['treatment', 'given'], qualifiers: PAST },
  { name: 'treatments', needs: ['treatment', 'when', 'last'] },
  // "How much honey" and "how much feed" alone may ask what is in the hive.
  {
    name: 'harvest',
    needs: ['harvest', 'amount'],
    allows: ['how', 'honey', 'given'],
    qualifiers: PAST,
  },
  { name: 'harvest', needs: ['honey', 'amount', 'given'], allows: ['how'], qualifiers: PAST },
  { name: 'harvest', needs: ['honey', 'amount', 'year'], allows: ['how'], qualifiers: PAST },
  { name: 'harvest', needs: ['honey', 'most', 'given'], qualifiers: PAST },
  { name: 'harvest', needs: ['harvest', 'when', 'last'], allows: ['honey'] },
  { name: 'feed', needs: ['feed', 'amount'], allows: ['how', 'food', 'given'], qualifiers: PAST },
  { name: 'feed', needs: ['food', 'amount', 'given'], allows: ['how'], qualifiers: PAST },
  { name: 'feed', needs: ['food', 'amount', 'past', 'self'], allows: ['how'], qualifiers: PAST },
  { name: 'feed', needs: ['feed', 'when', 'last'] },
  { name: 'feed', needs: ['food', 'when', 'last'] },
  {
    name: 'weightChange',
    needs: ['weight', 'change'],
    allows: ['how', 'amount'],
    qualifiers: PAST,
  },
  {
    name: 'weightChange',
    needs: ['weight', 'gain', 'loss'],
    allows: ['how', 'amount'],
    qualifiers: PAST,
  },
  {
    name: 'weightGain',
    needs: ['weight', 'gain'],
    allows: ['how', 'amount', 'most', 'change'],
    qualifiers: PAST,
  },
  {
    name: 'weightLoss',
    needs: ['weight', 'loss'],
    allows: ['how', 'amount', 'most'],
    qualifiers: PAST,
  },
]

export const TOPICS: Topic[] = [
  ...ABOUT_NOW,
  ...ABOUT_THE_PAST.map((topic): Topic => ({
    ...topic,
    allows: ['past', ...(topic.allows ?? [])],
  })),
]
