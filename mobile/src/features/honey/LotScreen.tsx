import { describeLotWeight, describeWater, haulsOf, honeyTotal } from '@broodbook/domain/honey'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useHoneyText, useHoneyWording } from '@/core/honey'
import { useFormats } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { SyncChip } from '@/core/records'
import { useJournalQuery, usePreferences } from '@/core/session'
import { Button, Card, Fact, List, Loaded, Row, Screen, SectionTitle, Text } from '@/core/ui'
import { Foldable } from './Foldable'
import { LotTreatments } from './LotTreatments'
import { findLotTrace, type LotTrace } from './queries'
import { Source } from './Source'
import { useSourceRows } from './useSourceRows'
import { Warning } from './Warning'

export function LotScreen({ lotId }: { lotId: string }): ReactNode {
  const query = useJournalQuery(['lot', lotId], (db) => findLotTrace(db, lotId))
  return <Loaded query={query}>{(found) => <Lot {...found} />}</Loaded>
}

function Lot(found: LotTrace): ReactNode {
  const { lot, portions, warnings, treatments } = found
  const t = useHoneyText()
  const { nameOfLot } = useHoneyWording()
  const rows = useSourceRows(haulsOf(portions))
  const edit = (): void => router.navigate(routes.editHoneyLot(lot.id))
  return (
    <Screen
      title={nameOfLot(lot)}
      wholeTitle
      footer={<Button label={t('lot.edit')} look="secondary" onPress={edit} grow />}
    >
      <List
        syncs
        items={rows}
        keyOf={({ key }) => key}
        getItemType={({ portion }) => (portion ? 'hive' : 'apiary')}
        render={(row) => (
          <Foldable row={row}>
            <Source haul={row.haul} portion={row.portion} />
          </Foldable>
        )}
        header={
          <>
            <Facts {...found} />
            {warnings.map((warning) => (
              <Warning key={warning} warning={warning} portions={portions} />
            ))}
            {portions.length > 0 && <SectionTitle title={t('lot.sources')} />}
            {portions.some((one) => honeyTotal([one]).isEstimate) && (
              <Text kind="small" tone="inkQuiet">
                {t('lot.estimates')}
              </Text>
            )}
          </>
        }
        footer={portions.length > 0 && <LotTreatments treatments={treatments} />}
      />
    </Screen>
  )
}

function Facts(found: LotTrace): ReactNode {
  const { lot } = found
  const t = useHoneyText()
  const format = useFormats()
  const preferences = usePreferences()
  const facts = [
    { label: t('lot.variety'), value: lot.variety },
    { label: t('lot.water'), value: describeWater(lot, preferences) },
    { label: t('lot.extractedOn'), value: format.date(lot.extractedOn) },
    { label: t('lot.bestBefore'), value: lot.bestBeforeOn && format.date(lot.bestBeforeOn) },
  ]
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text kind="display">{describeLotWeight(found, preferences)}</Text>
        <SyncChip id={lot.id} />
      </Row>
      {facts.map(({ label, value }) =>
        value ? <Fact key={label} label={label} value={value} /> : null,
      )}
      {lot.note ? <Text kind="small">{lot.note}</Text> : null}
    </Card>
  )
}
