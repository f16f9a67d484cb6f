import { devicesReply, readingsReply, type ProviderProblem } from '@broodbook/domain/devices'
import { subDays } from 'date-fns/subDays'
import { eq, isNull, notBetween, or } from 'drizzle-orm'
import { ServerError, type Api } from '@/core/api'
import { devices, polls, putRows, type Db, type Journal } from '@/core/journal'
import { saveList, saveReadings } from './store'

export const POLL_INTERVAL_MS = 15 * 60_000
/** The provider counts its calls by the minute. */
export const BUSY_PAUSE_MS = 62_000

const HISTORY_DAYS = 90
/** A device that was out of reach can deliver old readings late. */
const HISTORY_AGAIN_AFTER_DAYS = 7

/** Busy is no failure: the provider's calls for this minute are used up, and devices remain. */
export type PollOutcome = ProviderProblem | 'busy'

interface Connected {
  api: Api
  journal: Journal
  signal?: AbortSignal
}

interface Due {
  deviceId: string
  last: typeof polls.$inferSelect | null
}

/** Renews the device list, then the readings of each device that has had none for 15 minutes. */
export async function poll(connected: Connected, now: Date): Promise<PollOutcome> {
  const { api, journal, signal } = connected
  const list = await api(devicesReply, { url: '/devices', signal })
  await journal.write(({ db }) => saveList(db, list))
  if (list.busy) return 'busy'

  let { problem } = list
  for (const due of await journal.read((db) => readDue(db, now))) {
    const its = await pollDevice(connected, due, now).catch(asProblem)
    if (its === 'busy') return its
    problem ??= its
  }
  return problem
}

/** One failing device must not hold up the others. */
function asProblem(error: unknown): ProviderProblem {
  if (!(error instanceof ServerError)) throw error
  return error.code === 'link_again' ? 'link_again' : 'upstream_failed'
}

/** The longest waiting come first, so that each has its turn when the provider limits calls. */
function readDue(db: Db, now: Date): Promise<Due[]> {
  const recently = new Date(now.getTime() - POLL_INTERVAL_MS + 1).toISOString()
  return db
    .select({ deviceId: devices.id, last: polls })
    .from(devices)
    .leftJoin(polls, eq(polls.deviceId, devices.id))
    .where(or(isNull(polls.polledAt), notBetween(polls.polledAt, recently, now.toISOString())))
    .orderBy(polls.polledAt)
}

async function pollDevice(
  { api, journal, signal }: Connected,
  { deviceId, last }: Due,
  now: Date,
): Promise<PollOutcome> {
  const to = now.toISOString()
  const weekAgo = subDays(now, HISTORY_AGAIN_AFTER_DAYS).toISOString()
  const followsOn = last !== null && last.historyAt > weekAgo && last.polledAt < to
  // Polls overlap, because the newest mean changes as it fills.
  const from = (followsOn ? subDays(last.polledAt, 1) : subDays(now, HISTORY_DAYS)).toISOString()

  const url = `/devices/${deviceId}/readings`
  const { readings, problem, busy } = await api(readingsReply, {
    url,
    params: { from, to },
    signal,
  })
  await journal.write(async ({ db }) => {
    await saveReadings(db, deviceId, { from, to }, readings)
    if (problem) return
    // An empty answer can be the provider's outage, so the next poll asks for everything.
    const historyAt = readings.length === 0 ? weekAgo : followsOn ? last.historyAt : to
    await putRows(db, polls, [{ deviceId, polledAt: to, historyAt }])
  })
  return busy ? 'busy' : problem
}
