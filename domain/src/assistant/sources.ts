import type { EventKind, RecordType } from '../records'

/** A record's type, an event's kind, or the task of a planned pass, or a task that is done. */
export type Series = RecordType | EventKind | 'pass' | 'doneTask'

const TREATMENTS: Series[] = ['treatment', 'pass']
/** A count cannot be judged without the treatments around it. */
const MITES: Series[] = ['varroaCount', 'miteWash', ...TREATMENTS]
const OVERVIEW: Series[] = ['inspection', 'task', 'queen', 'queenPlan', 'feeding', ...MITES]

/** What goes with a typed question. */
export const SENT_SERIES: Series[] = [
  ...OVERVIEW,
  'harvest',
  'note',
  'weighing',
  'queenObservation',
]

/** What each measure is worked out from. Apiaries, hives and colony changes are always at hand. */
export const SOURCES = {
  hives: [],
  forecast: [],
  sensors: [],
  inspections: ['inspection', 'note'],
  overview: OVERVIEW,
  tasks: ['task', 'pass'],
  doneTasks: ['doneTask', 'task'],
  counts: MITES,
  treatments: TREATMENTS,
  harvests: ['harvest'],
  feedings: ['feeding'],
  stores: ['feeding', 'harvest', 'honeyTake'],
  boxes: ['inspection', 'boxChange', 'honeyTake', 'feeding'],
  queens: ['queen'],
  weights: ['inspection', 'weighing'],
  notes: SENT_SERIES,
  everything: [...SENT_SERIES, 'boxChange', 'honeyTake'],
} satisfies Record<string, Series[]>

export type Source = keyof typeof SOURCES
