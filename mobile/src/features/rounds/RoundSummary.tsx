import { describeFindings, warningsOf } from '@broodbook/domain/inspections'
import type { Inspection } from '@broodbook/domain/records'
import { keyBy } from 'es-toolkit/array/keyBy'
import type { ReactNode } from 'react'
import { useTerms } from '@/core/i18n'
import { openRecord } from '@/core/navigation'
import { useJournalQuery, usePreferences } from '@/core/session'
import { Button, Card, Chip, List, Loaded, Row, Screen, Text } from '@/core/ui'
import { readInspectionsOf, type RoundInYard } from './storedRound'
import { useText } from './useText'

interface Props extends RoundInYard {
  /** For a hive that has no inspection. */
  onVisit(hiveId: string): void
  onFinish(): void
}

export function RoundSummary({ round, hives, onVisit, onFinish }: Props): ReactNode {
  const t = useText()
  const query = useJournalQuery(['roundSummary', round], (db) => readInspectionsOf(db, round), {
    select: (inspections) => keyBy(inspections, ({ hiveId }) => hiveId),
  })
  const inspected = hives.filter(({ id }) => query.data?.[id]).length
  return (
    <Screen
      title={t('summary')}
      subtitle={hives[0]?.apiaryName}
      footer={<Button label={t('finish')} onPress={onFinish} grow />}
    >
      <Loaded query={query}>
        {(byHive) => (
          <List
            header={
              <Text kind="lead">
                {t('inspected', { count: inspected })} ·{' '}
                {t('skipped', { count: hives.length - inspected })}
              </Text>
            }
            items={hives}
            keyOf={({ id }) => id}
            render={({ id, name }) => (
              <Outcome name={name} inspection={byHive[id]} onVisit={() => onVisit(id)} />
            )}
          />
        )}
      </Loaded>
    </Screen>
  )
}

function Outcome({
  name,
  inspection,
  onVisit,
}: {
  name: string
  inspection?: Inspection
  onVisit(): void
}): ReactNode {
  const t = useText()
  const term = useTerms()
  const preferences = usePreferences()
  const warnings = inspection ? warningsOf(inspection, term) : []
  const lines = inspection ? [describeFindings(inspection, preferences), inspection.note] : []
  return (
    <Card
      attention={warnings.length > 0}
      onPress={inspection ? () => openRecord({ type: 'inspection', id: inspection.id }) : onVisit}
    >
      <Row gap="xs" wrap>
        <Text kind="lead" style={{ flexGrow: 1 }}>
          {name}
        </Text>
        {!inspection && <Chip label={t('wasSkipped')} />}
        {warnings.map((label) => (
          <Chip key={label} label={label} status="attention" />
        ))}
      </Row>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} kind="small" tone="inkSoft" numberOfLines={4}>
          {line}
        </Text>
      ))}
    </Card>
  )
}
