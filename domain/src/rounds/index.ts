import { dayOf } from '../dates'

/** One walk through an apiary's hives. */
export interface Round {
  apiaryId: string
  startedAt: string
  /** The day on which the keeper was last at it. */
  walkedOn: string
  /** The time that its next inspections get, when it is typed up after the day. */
  backDatedTo: string | null
  /** For each hive that has been passed: its inspection's id, or null if it was skipped. */
  passed: Record<string, string | null>
  /** The hive that the keeper last stood at, or jumped to. */
  atHiveId: string | null
}

export function newRound(apiaryId: string, now: Date): Round {
  return {
    apiaryId,
    startedAt: now.toISOString(),
    walkedOn: dayOf(now),
    backDatedTo: null,
    passed: {},
    atHiveId: null,
  }
}

export function isFromEarlierDay(round: Round, today: string): boolean {
  return round.walkedOn < today
}

/** When the keeper was in the yard. */
export function timeOfRound(round: Round): string {
  return round.backDatedTo ?? round.startedAt
}

/** The first hive not yet passed, from where the keeper is and then from the start. */
export function currentHive<H extends { id: string }>(round: Round, hives: H[]): H | null {
  const here = Math.max(
    0,
    hives.findIndex(({ id }) => id === round.atHiveId),
  )
  const ahead = [...hives.slice(here), ...hives.slice(0, here)]
  return ahead.find(({ id }) => !(id in round.passed)) ?? null
}

export function pass(round: Round, hiveId: string, inspectionId: string | null): Round {
  return { ...round, atHiveId: hiveId, passed: { ...round.passed, [hiveId]: inspectionId } }
}

/** Also goes back to a hive that was skipped. */
export function jumpTo(round: Round, hiveId: string): Round {
  const passed = Object.entries(round.passed).filter(([id]) => id !== hiveId)
  return { ...round, atHiveId: hiveId, passed: Object.fromEntries(passed) }
}

export function skipTheRest(round: Round, hives: { id: string }[]): Round {
  const skipped = Object.fromEntries(hives.map(({ id }) => [id, null]))
  return { ...round, passed: { ...skipped, ...round.passed } }
}
