import { dotted } from '@broodbook/domain/language'
import type { ReactNode } from 'react'
import { EVENT_ICONS } from '@/core/events'
import { useHoneyWording } from '@/core/honey'
import { useTerms } from '@/core/i18n'
import { RecordCard } from '@/core/records'
import type { Entry } from './page'
import { useText } from './useText'

export function TakeEntry({
  take,
  portion,
  underTreatment,
}: Extract<Entry, { type: 'take' }>): ReactNode {
  const t = useText()
  const term = useTerms()
  const { amountOf, takenIn, nameOfLot } = useHoneyWording()
  return (
    <RecordCard
      record={{ type: 'honeyTake', id: take.id }}
      icon={EVENT_ICONS.harvest}
      title={term('record.honeyTake')}
      when={take.at}
      summary={dotted(
        takenIn(take),
        portion && amountOf([portion]),
        portion?.lot && nameOfLot(portion.lot),
      )}
      note={take.note}
      chips={underTreatment ? [{ label: t('unfitHarvest'), status: 'danger' }] : []}
    />
  )
}
