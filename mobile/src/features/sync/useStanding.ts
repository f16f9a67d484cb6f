import { compact } from 'es-toolkit/array/compact'
import type { LucideIcon } from 'lucide-react-native'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useStore } from 'zustand'
import { useFormats, usePartialText } from '@/core/i18n'
import { useAccount, useJournalQuery } from '@/core/session'
import type { Status } from '@/core/theme'
import { GAP_ICONS } from '@/core/ui'
import { conditionOf, hindranceOf, photoHindranceOf } from './condition'
import { readBacklog } from './queries'
import { useText } from './useText'

const LOOKS = {
  failed: { icon: CloudAlert, status: 'danger' },
  full: { icon: CloudAlert, status: 'attention' },
  mismatch: { icon: CloudAlert, status: 'attention' },
  offline: { icon: CloudOff },
  paused: { icon: CloudOff },
  newer: { icon: GAP_ICONS.newer, status: 'attention' },
  fetching: { icon: GAP_ICONS.unfetched },
  photosStuck: { icon: CloudAlert, status: 'attention' },
  syncing: { icon: CloudUpload },
  synced: { icon: CloudCheck },
} as const

/** How sync stands, in the same words for the banner, the row in Settings and the sync screen. */
export interface Standing {
  icon: LucideIcon
  status?: Status
  allIsWell: boolean
  headline: string
  /** That the journal is only a part, when the headline is taken by something else. */
  gap: string | null
  /** The causes that the headline has no room for. */
  details: string[]
  waiting: string | null
  lastSynced: string
}

/** Null until the journal has been read. */
export function useStanding(): Standing | null {
  const t = useText()
  const format = useFormats()
  const partial = usePartialText()
  const status = useStore(useAccount().sync.status)
  const backlog = useJournalQuery(['syncBacklog'], readBacklog).data
  if (!backlog) return null

  const { failure, photoFailure } = status
  const { gap, failed, progress, waitingRecords, waitingPhotos, lastSyncedAt } = backlog
  const condition = conditionOf(backlog, status)
  const figures = { count: failed, percent: Math.floor(progress * 100) }
  const waiting = [
    waitingRecords > 0 && t('records', { count: waitingRecords }),
    waitingPhotos > 0 && t('photos', { count: waitingPhotos }),
  ].filter(Boolean)
  const details = compact([
    failure && failed > 0 ? t(`standing.${hindranceOf(failure)}`) : null,
    photoFailure && !failure ? t(`photo.${photoHindranceOf(photoFailure)}`) : null,
    gap && partial(`${gap}.message`),
  ])

  return {
    ...LOOKS[condition],
    allIsWell: condition === 'synced' || condition === 'syncing',
    headline: condition === 'newer' ? partial('newer.title') : t(`standing.${condition}`, figures),
    gap: gap && (failure || failed > 0) ? partial(`${gap}.line`) : null,
    details,
    waiting: waiting.length > 0 ? t('waiting', { what: waiting.join(', ') }) : null,
    lastSynced: lastSyncedAt
      ? t('lastSynced', { day: format.daysAgo(lastSyncedAt), time: format.time(lastSyncedAt) })
      : t('neverSynced'),
  }
}
