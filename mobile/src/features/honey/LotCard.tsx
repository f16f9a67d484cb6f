import {
  describeHoney,
  describeLotWeight,
  describeWater,
  type BookedLot,
} from '@broodbook/domain/honey'
import { dotted } from '@broodbook/domain/language'
import type { Season } from '@broodbook/domain/season'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import type { ReactNode } from 'react'
import { EVENT_ICONS, useNameList } from '@/core/events'
import { useHoneyText, useHoneyWording } from '@/core/honey'
import { RecordCard } from '@/core/records'
import { usePreferences } from '@/core/session'
import { statusOf } from './Warning'

const MAX_NAMES = 3

export function LotCard({ booked, season }: { booked: BookedLot; season: Season }): ReactNode {
  const { lot, portions, warnings, ofSeason } = booked
  const t = useHoneyText()
  const { say, nameOfLot } = useHoneyWording()
  const preferences = usePreferences()
  const namesOf = useNameList(MAX_NAMES)
  const places = uniqBy(portions, ({ place }) => place.id).map(({ place }) => place)
  const water = describeWater(lot, preferences)
  const amount = ofSeason && describeHoney(ofSeason, preferences)
  return (
    <RecordCard
      record={{ type: 'honeyLot', id: lot.id }}
      icon={EVENT_ICONS.harvest}
      title={nameOfLot(lot)}
      when={lot.extractedOn}
      summary={dotted(lot.variety, namesOf(places))}
      cells={[
        { label: t('lot.weight'), text: describeLotWeight(booked, preferences) },
        ...(water ? [{ label: t('lot.water'), text: water }] : []),
      ]}
      note={amount ? say('inSeason', { amount, season: season.name }) : undefined}
      chips={warnings.map((one) => ({ label: say(`warning.${one}`), status: statusOf(one) }))}
    />
  )
}
