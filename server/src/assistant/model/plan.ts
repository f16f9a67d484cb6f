import { MAX_LOOK_BACK, type Lookup, type LookupName } from '@broodbook/domain/assistant'
import { field } from '@broodbook/domain/records'
import { z } from 'zod'
import type { Prompt } from '../languageModel'

const PURPOSES: Record<LookupName | 'notes' | 'open' | 'advice' | 'unclear', string> = {
  queenNotSeen: 'hives whose queen was not seen in the last `count` inspections',
  lastVisit: 'the date and findings of the last inspection',
  swarmSigns: 'hives with swarm signs at their last inspection',
  attention: 'hives that need attention now',
  queenless: 'hives that are queenless now',
  inspectionDue: 'hives that are due an inspection now',
  tasksDue: 'open tasks due in a period',
  tasksOverdue: 'overdue tasks',
  miteLoad: 'the latest varroa count of each hive',
  highMites: 'hives whose latest varroa count is high',
  treatments: 'treatments begun in a period',
  withdrawal: 'hives under treatment or in a withdrawal period today',
  harvest: 'honey harvested in a period',
  feed: 'feed given in a period',
  queenAges: 'current queens by age',
  weightChange: 'weight gained or lost in a period',
  weightGain: 'hives that gained weight in a period',
  weightLoss: 'hives that lost weight in a period',
  notes: 'notes that hold all of `words`',
  open: 'any other question about the journal, such as the opposite of a lookup',
  advice: 'asks what to do, or how much of a product to give',
  unclear: 'is not about the journal, or names a hive in order to leave it out',
}

const TAKES_PERIOD = [
  'tasksDue',
  'treatments',
  'harvest',
  'feed',
  'weightChange',
  'weightGain',
  'weightLoss',
]

// Flat, and with nothing optional, since model servers enforce little else.
const plan = z.object({
  lookup: z.enum(Object.keys(PURPOSES) as (keyof typeof PURPOSES)[]),
  names: z.array(z.string()),
  count: z.number(),
  from: z.string(),
  to: z.string(),
  words: z.array(z.string()),
})

export type Plan = z.output<typeof plan>

export function planPrompt(question: string, today: string): Prompt<Plan> {
  const rules = [
    `Choose the lookup that exactly answers a beekeeper's question about their journal. Today is ${today}.`,
    ...Object.entries(PURPOSES).map(([name, purpose]) => `- ${name}: ${purpose}`),
    'Reply with JSON: {"lookup":"…","names":[],"count":0,"from":"","to":"","words":[]}.',
    '`names` are the names of hives and apiaries in the question, as written there.',
    '`from` and `to` are the first and last day of the period, as YYYY-MM-DD.',
    'Leave empty whatever the question does not give.',
  ]
  return { rules: rules.join('\n'), input: JSON.stringify({ question }), reply: plan }
}

const parameters = z.object({
  count: z.int().min(1).max(MAX_LOOK_BACK).optional(),
  from: field.day.optional(),
  to: field.day.optional(),
})

/** Null when the plan asks more than its lookup can do, which would answer another question. */
export function parametersOf({ lookup, count, from, to }: Plan): Omit<Lookup, 'name'> | null {
  if ((from || to) && !TAKES_PERIOD.includes(lookup)) return null
  if (count > 1 && lookup !== 'queenNotSeen' && !from && !to) return null
  if (to && from > to) return null
  const given = { count: count || undefined, from: from || undefined, to: to || undefined }
  return parameters.safeParse(given).data ?? null
}
