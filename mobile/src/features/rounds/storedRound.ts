import { dayOf } from '@broodbook/domain/dates'
import type { Visit } from '@broodbook/domain/inspections'
import { field } from '@broodbook/domain/records'
import { currentHive, isFromEarlierDay, newRound, type Round } from '@broodbook/domain/rounds'
import { inArray } from 'drizzle-orm'
import { z } from 'zod'
import { asVisits, NO_STEP, readLivingHives, type HiveSummary } from '@/core/data'
import { inspections, readLocal, writeLocal, type Db } from '@/core/journal'

const KEY = 'round'

const storedRound = z
  .object({
    apiaryId: field.id,
    startedAt: field.instant,
    walkedOn: field.day.nullable().catch(null),
    backDatedTo: field.instant.nullable().catch(null),
    passed: z.record(z.string(), field.id.nullable()).catch({}),
    atHiveId: field.id.nullable().catch(null),
  })
  .transform((round): Round => ({ ...round, walkedOn: round.walkedOn ?? dayOf(round.startedAt) }))

/** Release 1.0 kept a single round. */
const storedRounds = z.array(storedRound).or(storedRound.transform((round) => [round]))

async function readRounds(db: Db): Promise<Round[]> {
  return (await readLocal(db, KEY, storedRounds)) ?? []
}

export interface RoundInYard {
  round: Round
  hives: HiveSummary[]
}

/** An apiary has one at most. One that passed its last hive is over when the day is. */
export async function readRoundsUnderWay(
  db: Db,
  today: string,
  apiaryId?: string,
): Promise<RoundInYard[]> {
  const underWay: RoundInYard[] = []
  for (const round of await readRounds(db)) {
    if (apiaryId && round.apiaryId !== apiaryId) continue
    const hives = await readLivingHives(db, round.apiaryId)
    const isOver = isFromEarlierDay(round, today) && !currentHive(round, hives)
    if (hives.length > 0 && !isOver) underWay.push({ round, hives })
  }
  return underWay
}

export async function resumeOrStart(db: Db, apiaryId: string): Promise<RoundInYard> {
  const now = new Date()
  const [underWay] = await readRoundsUnderWay(db, dayOf(now), apiaryId)
  return underWay ?? { round: newRound(apiaryId, now), hives: await readLivingHives(db, apiaryId) }
}

/** Changes an apiary's round as it is stored now. Null ends it. */
export async function changeRound(
  db: Db,
  apiaryId: string,
  change: (round: Round) => Round | null,
): Promise<void> {
  const changed = change((await resumeOrStart(db, apiaryId)).round)
  const others = (await readRounds(db)).filter((round) => round.apiaryId !== apiaryId)
  await writeLocal(db, KEY, changed ? [changed, ...others] : others)
}

export async function readVisitsOf(db: Db, round: Round): Promise<Visit[]> {
  const ids = Object.values(round.passed).filter((id) => id !== null)
  const visits: Visit[] = []
  for (const inspection of await db
    .select()
    .from(inspections)
    .where(inArray(inspections.id, ids))) {
    // Most visits leave the boxes alone, and a round can have hundreds.
    const countsBoxes = inspection.supers !== null || inspection.broodBoxes !== null
    if (countsBoxes) visits.push(...(await asVisits(db, inspection.hiveId, [inspection])))
    else visits.push({ inspection, boxes: NO_STEP })
  }
  return visits
}
