import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import {
  answerQuery,
  factsOf,
  fromSummary,
  toSummary,
  type Query,
} from '@broodbook/domain/assistant'
import { ATTENTION_REASONS, type AttentionReason } from '@broodbook/domain/hives'
import { terms } from '@broodbook/domain/language'
import type { StepWording } from '@broodbook/domain/raising'
import type { Apiary, Hive, Inspection } from '@broodbook/domain/records'
import { eq } from 'drizzle-orm'
import { expect } from 'vitest'
import { readHiveSummaries, withAttention, type HiveView } from '@/core/data'
import { hives, type Journal } from '@/core/journal'
import { readExtract } from '@/features/assistant/readExtract'
import { askPhone } from '../testing/askPhone'
import { adderTo, emptyJournal, type Add } from '../testing/journal'
import { localTime, type Given } from '../testing/records'

/** Noon on a day of 2027, such as `05-09`. */
export function on(day: string): string {
  return localTime(`2027-${day}T12:00`)
}

export const plainWording: StepWording = (step) => ({ title: step, note: '' })

export interface TestColony extends Journal {
  hive: Hive
  apiary: Apiary
  /** Adds a record to the hive. */
  add: Add
  inspect(day: string, found: Given<'inspection'>): Promise<Inspection>
  viewOn(day: string, hiveId?: string): Promise<HiveView>
  /** Also makes sure that the assistant, which has no SQL, gives the same reasons. */
  reasonsOn(day: string): Promise<AttentionReason[]>
}

/** The one hive H1, whose inspections do not fall due for 60 days unless told otherwise. */
export async function aColony(
  site: Given<'apiary'> = {},
  inspectionIntervalDays = 60,
): Promise<TestColony> {
  const preferences = { ...DEFAULT_PREFERENCES, inspectionIntervalDays }
  const journal = await emptyJournal()
  const put = adderTo(journal)
  const apiary = await put('apiary', site)
  const hive = await put('hive', { apiaryId: apiary.id, name: 'H1', type: 'national' })
  const add: Add = (type, given) => put(type, Object.assign({ hiveId: hive.id }, given))

  async function viewOn(day: string, hiveId = hive.id): Promise<HiveView> {
    const summaries = await journal.read((db) => readHiveSummaries(db, eq(hives.id, hiveId)))
    return withAttention(summaries, preferences, new Date(on(day)))[0] as HiveView
  }

  async function reasonsOn(day: string): Promise<AttentionReason[]> {
    const now = new Date(on(day))
    const query: Query = { measure: 'attention', operation: 'with', hiveIds: [hive.id] }
    const sent = fromSummary(
      toSummary(await journal.read((db) => readExtract(db, () => query, now))),
    )
    const { text } = answerQuery(factsOf(sent, query, { ...preferences, now }), query)
    expect(await askPhone(journal, query, now, preferences)).toBe(text)
    const { reasons } = await viewOn(day)
    expect(ATTENTION_REASONS.filter((one) => text.includes(terms.en(`attention.${one}`)))).toEqual(
      reasons,
    )
    return reasons
  }

  return {
    ...journal,
    hive,
    apiary,
    add,
    viewOn,
    reasonsOn,
    inspect: (day, found) => add('inspection', { at: on(day), ...found }),
  }
}
