import {
  describeHoney,
  describeLotWeight,
  describeWater,
  type BookedLot,
} from '@broodbook/domain/honey'
import { dotted } from '@broodbook/domain/language'
import type { Season } from '@broodbook/domain/season'
import { uniq } from 'es-toolkit/array/uniq'
import type { ReactNode } from 'react'
import { EVENT_ICONS } from '@/core/events'
import { useHoneyText, useHoneyWording } from '@/core/honey'
import { RecordCard } from '@/core/records'
import { usePreferences } from '@/core/session'
import { statusOf } from './Warning'

export function LotCard({ booked, season }: { booked: BookedLot; season: Season }): ReactNode {
  const { lot, portions, warnings, ofSeason } = booked
  const t = useHoneyText()
  const { say, nameOfLot } = useHoneyWording()
  const preferences = usePreferences()
  const water = describeWater(lot, preferences)
  const amount = ofSeason && describeHoney(ofSeason, preferences)
  return (
    <RecordCard
      record={{ type: 'honeyLot', id: lot.id }}
      icon={EVENT_ICONS.harvest}
      title={nameOfLot(lot)}
      when={lot.extractedOn}
      summary={dotted(lot.variety, uniq(portions.map(({ place }) => place.name)).join(', '))}
      cells={[
        { label: t('lot.weight'), text: describeLotWeight(booked, preferences) },
        ...(water ? [{ label: t('lot.water'), text: water }] : []),
      ]}
      note={amount ? say('inSeason', { amount, season: season.name }) : undefined}
      chips={warnings.map((one) => ({ label: say(`warning.${one}`), status: statusOf(one) }))}
    />
  )
}
