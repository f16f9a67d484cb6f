import { feedAmountText, feedName } from '@broodbook/domain/feeding'
import { markEstimate, type Portion } from '@broodbook/domain/honey'
import { dotted } from '@broodbook/domain/language'
import type { HiveEvent } from '@broodbook/domain/records'
import { lastDayOf, withdrawalEnd } from '@broodbook/domain/treatments'
import type { ReactNode } from 'react'
import { CHANGE_ICONS, EVENT_ICONS, useChangeText, useWorkText } from '@/core/events'
import { useHoneyWording } from '@/core/honey'
import { useFormats, useTerms } from '@/core/i18n'
import { PhotoStrip } from '@/core/photos'
import { RecordCard } from '@/core/records'
import { useText } from './useText'

interface Props {
  event: HiveEvent
  underTreatment: boolean
  portion?: Portion
}

export function EventEntry({ event, underTreatment, portion }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  const { kind, change } = event
  return (
    <RecordCard
      record={{ type: 'event', id: event.id }}
      icon={change ? CHANGE_ICONS[change] : EVENT_ICONS[kind]}
      title={term(change ? `colonyChange.${change}` : `eventKind.${kind}`)}
      when={event.at}
      summary={dotted(...useFacts(event, portion))}
      note={event.note}
      chips={underTreatment ? [{ label: t('unfitHarvest'), status: 'danger' }] : []}
    >
      <PhotoStrip photoKeys={event.photoKeys} />
    </RecordCard>
  )
}

function useFacts(event: HiveEvent, portion?: Portion): (string | false | null)[] {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const describeChange = useChangeText()
  const { amountOf, nameOfLot } = useHoneyWording()
  const work = useWorkText()
  const { kind, feedType, amountKg, honeyKg, frames, lastDayOn, pass } = event

  if (kind === 'treatment') {
    const end = withdrawalEnd(event)
    return [
      event.product,
      pass !== null && work('series.pass', { pass, passes: event.passes ?? pass }),
      event.dose,
      lastDayOn && t('until', { date: format.dayAndMonth(lastDayOn) }),
      end > lastDayOf(event) && t('withdrawalEnds', { date: format.dayAndMonth(end) }),
    ]
  }
  if (kind === 'feeding' && amountKg !== null) {
    return [feedAmountText(event, format), feedType && feedName(feedType, term)]
  }
  if (kind === 'harvest' && honeyKg !== null) {
    const weight = markEstimate(format.typedWeight(honeyKg), (portion ?? event).isEstimate === true)
    return [
      frames === null ? weight : t('harvest', { weight, count: frames }),
      portion?.lot ? nameOfLot(portion.lot) : null,
      portion?.basis === 'share' && amountOf([portion]),
    ]
  }
  return [describeChange(event)]
}
