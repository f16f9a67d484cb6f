import type { WholeJournal } from '@broodbook/domain/archive'
import {
  describeProblem,
  fieldsWithNote,
  hasNoValue,
  type Answers,
  type ImportPlan,
} from '@broodbook/domain/importing'
import type { AnyFields, Hive } from '@broodbook/domain/records'
import { readWholeJournal, type Journal } from '@/core/journal'
import { previewFile } from '../testing/imports'
import { adder } from '../testing/journal'
import type { Given } from '../testing/records'

export interface Found {
  /** Each entry's place, time and fields. */
  rows: AnyFields[]
  /** All but the titles and totals, each as "line outcome: message". */
  problems: string[]
  /** The questions with no preselected answer. */
  asked: string[]
  /** The values of the doubtful guesses, by their keys. */
  toCheck: Partial<Answers>
  plan: ImportPlan
}

export async function read(
  content: string | Uint8Array,
  answers?: Answers,
  journal?: Journal,
): Promise<Found> {
  const { entries, problems, guesses, plan } = await previewFile(journal ?? null, content, {
    answers,
  })
  const doubts = guesses.filter(({ doubtful }) => doubtful)
  return {
    rows: entries.map((one) => ({
      apiary: one.apiary,
      hive: one.hive,
      at: one.at,
      ...fieldsWithNote(one),
    })),
    problems: problems
      .filter(({ outcome }) => outcome !== 'passedOver')
      .map((one) => `${one.line} ${one.outcome}: ${describeProblem(one, 'en')}`),
    asked: guesses.filter(hasNoValue).map(({ question }) => question),
    toCheck: Object.fromEntries(doubts.map(({ key, value }) => [key, value])),
    plan,
  }
}

/** Reads one row of H1 on 1 August 2026, with more columns. */
export function readOne(headers: string, cells: string, answers?: Answers): Promise<Found> {
  return read(`Hive;Date;${headers}\nH1;2026-08-01;${cells}`, answers)
}

export function recordsIn(journal: Journal): Promise<WholeJournal> {
  return journal.read(readWholeJournal)
}

export function addApiary(
  journal: Journal,
  name: string,
  ...hives: Given<'hive'>[]
): Promise<Hive[]> {
  return journal.write(async (writer) => {
    const { id: apiaryId } = await adder(writer)('apiary', { name })
    const added: Hive[] = []
    for (const hive of hives) {
      added.push(await adder(writer)('hive', { establishedOn: '2020-05-01', ...hive, apiaryId }))
    }
    return added
  })
}
