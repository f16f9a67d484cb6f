import pLimit, { type LimitFunction } from 'p-limit'
import { busy, tooMany } from './ApiError'

interface QueueLimits {
  running: number
  /** One, unless given. */
  runningPerAccount?: number
  /** How many jobs may be running or waiting, for one account and for all of them. */
  perAccount: number
  total: number
}

type Enqueue = <T>(ownerId: string, job: () => Promise<T>) => Promise<T>

/** Accounts take turns, so that one keeper's pile of work does not hold up another's. */
export function fairQueue(limits: QueueLimits): Enqueue {
  const run = pLimit(limits.running)
  const lines = new Map<string, { jobs: number; inTurn: LimitFunction }>()
  let total = 0

  return async (ownerId, job) => {
    const line = lines.get(ownerId) ?? { jobs: 0, inTurn: pLimit(limits.runningPerAccount ?? 1) }
    if (line.jobs >= limits.perAccount) throw tooMany()
    if (total >= limits.total) throw busy()
    lines.set(ownerId, line)
    line.jobs += 1
    total += 1
    try {
      return await line.inTurn(() => run(job))
    } finally {
      line.jobs -= 1
      total -= 1
      if (line.jobs === 0) lines.delete(ownerId)
    }
  }
}
