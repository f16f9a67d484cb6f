import { isLiving, type AttentionReason } from '@broodbook/domain/hives'
import type { Flag } from '@broodbook/domain/records'
import { compact } from 'es-toolkit/array/compact'
import FlagIcon from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'
import type { HiveView } from '@/core/data'
import { useTerms } from '@/core/i18n'
import { useNextStepText, useRaisingText } from '@/core/raising'
import { SyncChip, useSyncMark } from '@/core/records'
import type { Status } from '@/core/theme'
import { Chip, Row, type ChipProps } from '@/core/ui'
import { useText } from './useText'

export const FLAG_STATUS: Record<Flag, Status | undefined> = {
  none: undefined,
  red: 'danger',
  yellow: 'attention',
  green: 'good',
  blue: 'info',
}

/** A hive's state, its flag and why it needs attention, the most pressing first. */
export function useHiveChips(hive: HiveView): ChipProps[] {
  const t = useText()
  const term = useTerms()
  const raisingText = useRaisingText()
  const nextStepOf = useNextStepText()
  const flagName = term(`flag.${hive.flag}`)
  const flag = {
    icon: FlagIcon,
    status: FLAG_STATUS[hive.flag],
    label: hive.flagNote || flagName,
    spoken: hive.flagNote ? `${flagName}: ${hive.flagNote}` : undefined,
  }
  const warning = (label: string): ChipProps => ({ label, status: 'attention' })

  function chipFor(reason: AttentionReason): ChipProps {
    if (reason === 'flag') return flag
    if (reason === 'chargedCells' && hive.cellStage) return warning(term(`cells.${hive.cellStage}`))
    if (reason === 'queenless' && hive.sighting) return warning(raisingText('needsProfile'))
    return warning(term(`attention.${reason}`))
  }

  return compact([
    !isLiving(hive.status) && { label: term(`hiveStatus.${hive.status}`) },
    ...hive.reasons.map(chipFor),
    hive.raising?.isOnCourse && { label: nextStepOf(hive.raising) },
    hive.nameClash && warning(t('nameClash')),
    hive.flag !== 'none' && !hive.reasons.includes('flag') && flag,
  ])
}

/** Nothing for a hive with no news. */
export function HiveChips({ hive }: { hive: HiveView }): ReactNode {
  const chips = useHiveChips(hive)
  const unsent = useSyncMark(hive.id)
  if (chips.length === 0 && !unsent) return null
  return (
    <Row gap="xs" wrap>
      {chips.map((chip, index) => (
        <Chip key={index} {...chip} />
      ))}
      <SyncChip id={hive.id} />
    </Row>
  )
}
