import { Mismatch, ServerError, Unreachable } from '@/core/api'
import { isStorageFull } from '@/core/journal'
import type { SyncStatus } from '@/core/sync'
import type { Backlog } from './queries'

type Hindrance = 'full' | 'mismatch' | 'offline' | 'paused'

export type Condition =
  Hindrance | 'failed' | 'newer' | 'fetching' | 'photosStuck' | 'syncing' | 'synced'

export function hindranceOf(failure: unknown): Hindrance {
  if (isStorageFull(failure)) return 'full'
  if (failure instanceof Mismatch) return 'mismatch'
  return failure instanceof Unreachable ? 'offline' : 'paused'
}

export function photoHindranceOf(failure: unknown): 'tooLarge' | 'serverFails' | 'weakSignal' {
  const { status } = failure instanceof Unreachable || failure instanceof ServerError ? failure : {}
  if (status === 413) return 'tooLarge'
  return status ? 'serverFails' : 'weakSignal'
}

/** What most needs saying comes first. */
export function conditionOf(backlog: Backlog, { failure, photoFailure }: SyncStatus): Condition {
  if (backlog.failed > 0) return 'failed'
  if (failure) return hindranceOf(failure)
  if (backlog.gap === 'newer') return 'newer'
  if (backlog.gap) return 'fetching'
  if (photoFailure && backlog.waitingPhotos > 0) return 'photosStuck'
  const isLevel = backlog.waitingRecords + backlog.waitingPhotos === 0
  return isLevel && backlog.lastSyncedAt ? 'synced' : 'syncing'
}
