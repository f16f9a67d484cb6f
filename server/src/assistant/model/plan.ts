import {
  COMPARISONS,
  isOneOf,
  MEASURE_NAMES,
  measureNames,
  OPERATIONS,
  query,
  WORDED_KINDS,
  wordsOf,
  type Query,
} from '@broodbook/domain/assistant'
import { HEALTH_SIGNS, MARK_COLORS } from '@broodbook/domain/records'
import { omit } from 'es-toolkit'
import { z } from 'zod'
import type { Asked } from '../asked'
import type { Prompt } from '../languageModel'

const KINDS = [...WORDED_KINDS, ...MARK_COLORS, ...HEALTH_SIGNS]

// Flat, and with nothing optional, since model servers enforce little else.
const plan = z.object({
  measure: z.enum([...MEASURE_NAMES, 'open', 'advice', 'unclear']),
  operation: z.enum(OPERATIONS),
  names: z.array(z.string()),
  from: z.string(),
  to: z.string(),
  amount: z.number(),
  count: z.number(),
  kind: z.enum(['', ...KINDS]),
  words: z.array(z.string()),
})

export type Plan = z.output<typeof plan>

export function planPrompt({ question, facts, chat }: Asked): Prompt<Plan> {
  const rules = [
    `Fill in the query that exactly answers a beekeeper's question about their journal. Today is ${facts.today}.`,
    '`measure` is one of:',
    ...MEASURE_NAMES.map((name) => `- ${name}: ${measureNames.en(`${name}.name`)}`),
    '- open: any other question about the journal',
    '- advice: asks what to do, or how much of a product to give',
    '- unclear: is not about the journal, or names a hive in order to leave it out',
    `\`operation\` is one of: ${OPERATIONS.join(', ')}.`,
    '`with` and `without` list and count the hives that have or lack it. `howMany` counts records.',
    'The `trend` of something done, such as a harvest, is its sum for each month.',
    '`names` are the names of hives and apiaries in the question, as written there.',
    '`from` and `to` are the first and last day of the period, as YYYY-MM-DD.',
    '`amount` is what a comparison is with, in kg or °C if it has a unit, or -1 if none is given.',
    '`count` is the number in "the last 2 inspections" or "the top 3".',
    `\`kind\` narrows the measure to one of: ${KINDS.join(', ')}.`,
    '`words` are sought in the notes.',
    'A question such as "and H2?" carries on the `previous` query.',
    'Reply with JSON, leaving as here whatever the question does not give:',
    '{"measure":"…","operation":"…","names":[],"from":"","to":"","amount":-1,"count":0,"kind":"","words":[]}',
  ]
  const previous = chat?.previous ? omit(chat.previous, ['hiveIds', 'apiaryIds']) : undefined
  return { rules: rules.join('\n'), input: JSON.stringify({ question, previous }), reply: plan }
}

/** All of the query but its hives. Null if the plan is no valid one. */
export function queryOf({ from, to, amount, count, kind, words, ...rest }: Plan): Query | null {
  const sought = words.flatMap((typed) => wordsOf(typed).map((root) => ({ typed: root, root })))
  if (sought.length > 0 && rest.measure !== 'notes') return null
  const given = {
    ...rest,
    from: from || undefined,
    to: to || undefined,
    amount: isOneOf(rest.operation, COMPARISONS) && amount >= 0 ? amount : undefined,
    count: count || undefined,
    kind: kind || undefined,
    words: sought.length > 0 ? sought : undefined,
  }
  return query.safeParse(given).data ?? null
}
