import type { LucideIcon } from 'lucide-react-native'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useStore } from 'zustand'
import { Mismatch, Unreachable } from '@/core/api'
import { useFormats } from '@/core/i18n'
import { isStorageFull } from '@/core/journal'
import { useAccount, useJournalQuery } from '@/core/session'
import type { Status } from '@/core/theme'
import { readBacklog, type Backlog } from './queries'
import { useText } from './useText'

const LOOKS = {
  failed: { icon: CloudAlert, status: 'danger' },
  full: { icon: CloudAlert, status: 'attention' },
  mismatch: { icon: CloudAlert, status: 'attention' },
  offline: { icon: CloudOff },
  paused: { icon: CloudOff },
  fetching: { icon: CloudDownload },
  syncing: { icon: CloudUpload },
  synced: { icon: CloudCheck },
} as const

/** How sync stands, in the same words for the banner, the row in Settings and the sync screen. */
export interface Standing {
  icon: LucideIcon
  status?: Status
  allIsWell: boolean
  headline: string
  /** Why nothing gets through, when the headline is taken by failed changes. */
  hindrance: string | null
  waiting: string | null
  lastSynced: string
}

function hindranceOf(failure: unknown): 'full' | 'mismatch' | 'offline' | 'paused' {
  if (isStorageFull(failure)) return 'full'
  if (failure instanceof Mismatch) return 'mismatch'
  return failure instanceof Unreachable ? 'offline' : 'paused'
}

function conditionOf(backlog: Backlog, failure: unknown): keyof typeof LOOKS {
  if (backlog.failed > 0) return 'failed'
  if (failure) return hindranceOf(failure)
  if (backlog.progress < 1) return 'fetching'
  const isLevel = backlog.waitingRecords + backlog.waitingPhotos === 0
  return isLevel && backlog.lastSyncedAt ? 'synced' : 'syncing'
}

/** Null until the journal has been read. */
export function useStanding(): Standing | null {
  const t = useText()
  const format = useFormats()
  const failure = useStore(useAccount().sync.status, (status) => status.failure)
  const backlog = useJournalQuery(['syncBacklog'], readBacklog).data
  if (!backlog) return null

  const { failed, progress, waitingRecords, waitingPhotos, lastSyncedAt } = backlog
  const condition = conditionOf(backlog, failure)
  const waiting = [
    waitingRecords > 0 && t('records', { count: waitingRecords }),
    waitingPhotos > 0 && t('photos', { count: waitingPhotos }),
  ].filter(Boolean)

  return {
    ...LOOKS[condition],
    allIsWell: condition === 'synced' || condition === 'syncing',
    headline: t(`standing.${condition}`, { count: failed, percent: Math.floor(progress * 100) }),
    hindrance: failure && failed > 0 ? t(`standing.${hindranceOf(failure)}`) : null,
    waiting: waiting.length > 0 ? t('waiting', { what: waiting.join(', ') }) : null,
    lastSynced: lastSyncedAt
      ? t('lastSynced', { day: format.daysAgo(lastSyncedAt), time: format.time(lastSyncedAt) })
      : t('neverSynced'),
  }
}
