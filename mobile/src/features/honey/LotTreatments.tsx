import { dayOf } from '@broodbook/domain/dates'
import { byHiveName } from '@broodbook/domain/honey'
import { groupBy } from 'es-toolkit/array/groupBy'
import { orderBy } from 'es-toolkit/array/orderBy'
import type { ReactNode } from 'react'
import { EVENT_ICONS, useNameList } from '@/core/events'
import { useHoneyText } from '@/core/honey'
import { RecordCard } from '@/core/records'
import { Section, Text } from '@/core/ui'
import type { LotTrace } from './queries'

const MAX_NAMES = 30

export function LotTreatments({ treatments }: Pick<LotTrace, 'treatments'>): ReactNode {
  const t = useHoneyText()
  const namesOf = useNameList(MAX_NAMES)
  const alike = groupBy(
    orderBy(treatments, ['at'], ['desc']),
    ({ at, product }) => `${dayOf(at)} ${product}`,
  )
  return (
    <Section title={t('lot.treatments')}>
      {treatments.length === 0 && <Text tone="inkSoft">{t('lot.noTreatments')}</Text>}
      {Object.entries(alike).map(
        ([key, given]) =>
          given[0] && (
            <RecordCard
              key={key}
              record={{ type: 'event', id: given[0].id }}
              icon={EVENT_ICONS.treatment}
              title={given[0].product ?? ''}
              when={given[0].at}
              summary={namesOf(byHiveName(given))}
            />
          ),
      )}
    </Section>
  )
}
