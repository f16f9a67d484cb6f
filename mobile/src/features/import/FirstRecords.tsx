import type { Member } from '@broodbook/domain/acts'
import { journalOf, placesIn, type WholeJournal } from '@broodbook/domain/archive'
import type { ImportPlan } from '@broodbook/domain/importing'
import { dotted } from '@broodbook/domain/language'
import type { ReactNode } from 'react'
import { NotYetSaved } from '@/core/records'
import { Column, Section, Text } from '@/core/ui'
import { FieldsCard } from './FieldsCard'
import { useText } from './useText'

const SHOWN = 2

/** Draws a record as its hive's timeline will. Null for one that it cannot draw. */
export type DrawRecord = (member: Member) => ReactNode

interface Props {
  plan: ImportPlan
  held: WholeJournal
  drawRecord: DrawRecord
}

export function FirstRecords({ plan, held, drawRecord }: Props): ReactNode {
  const t = useText()
  const first = plan.added.slice(0, SHOWN)
  if (first.length === 0) return null

  const places = placesIn(
    journalOf((type) =>
      type === 'apiary' || type === 'hive' || type === 'queen'
        ? [...held[type], ...plan.records[type]]
        : first.flatMap((member) => (member.type === type ? member.record : [])),
    ),
  )
  return (
    <Section title={t('first')}>
      <NotYetSaved value>
        {first.map((member) => {
          const { record } = member
          const place = places.get(record.id)
          // Its photos are still in the zip.
          const card = drawRecord({ ...member, record: { ...record, photoKeys: [] } } as Member)
          if (!card) return <FieldsCard key={record.id} record={{ ...place, ...record }} />
          return (
            <Column key={record.id} gap="xs">
              <Text kind="label" tone="inkSoft">
                {dotted(place?.hive, place?.apiary)}
              </Text>
              {card}
            </Column>
          )
        })}
      </NotYetSaved>
    </Section>
  )
}
