import { journalOf, placesIn, type WholeJournal } from '@broodbook/domain/archive'
import type { ImportPlan } from '@broodbook/domain/importing'
import type { ReactNode } from 'react'
import { Section } from '@/core/ui'
import { FieldsCard } from './FieldsCard'
import { useText } from './useText'

const SHOWN = 2

interface Props {
  plan: ImportPlan
  held: WholeJournal
}

export function FirstRecords({ plan, held }: Props): ReactNode {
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
      {first.map(({ record }) => (
        <FieldsCard key={record.id} record={{ ...places.get(record.id), ...record }} />
      ))}
    </Section>
  )
}
