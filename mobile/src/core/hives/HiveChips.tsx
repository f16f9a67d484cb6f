import { isLiving } from '@broodbook/domain/hives'
import type { Flag } from '@broodbook/domain/records'
import FlagIcon from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'
import type { HiveView } from '@/core/data'
import { useTerms } from '@/core/i18n'
import { SyncChip, useSyncMark } from '@/core/records'
import type { Status } from '@/core/theme'
import { Chip, Row } from '@/core/ui'
import { useText } from './useText'

export const FLAG_STATUS: Record<Flag, Status | undefined> = {
  none: undefined,
  red: 'danger',
  yellow: 'attention',
  green: 'good',
  blue: 'info',
}

/** A hive's flag, why it needs attention, and its state. Nothing for a hive with no news. */
export function HiveChips({ hive }: { hive: HiveView }): ReactNode {
  const t = useText()
  const term = useTerms()
  const unsent = useSyncMark(hive.id)
  const flag = term(`flag.${hive.flag}`)
  const reasons = hive.reasons.filter((reason) => reason !== 'flag')
  const isFlagged = hive.flag !== 'none'
  const isGone = !isLiving(hive.status)
  if (!isFlagged && reasons.length === 0 && !isGone && !hive.nameClash && !unsent) return null

  return (
    <Row gap="xs" wrap>
      {isGone && <Chip label={term(`hiveStatus.${hive.status}`)} />}
      {isFlagged && (
        <Chip
          icon={FlagIcon}
          status={FLAG_STATUS[hive.flag]}
          label={hive.flagNote || flag}
          spoken={hive.flagNote ? `${flag}: ${hive.flagNote}` : undefined}
        />
      )}
      {reasons.map((reason) => (
        <Chip key={reason} status="attention" label={term(`attention.${reason}`)} />
      ))}
      {hive.nameClash && <Chip status="attention" label={t('nameClash')} />}
      <SyncChip id={hive.id} />
    </Row>
  )
}
