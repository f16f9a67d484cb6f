import { dayOf, daysBetween } from '@broodbook/domain/dates'
import { CARD_COLUMNS } from '@broodbook/domain/hiveCard'
import { findingCells, type Visit } from '@broodbook/domain/inspections'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useFormats, useTerms } from '@/core/i18n'
import { useJournalQuery, usePreferences } from '@/core/session'
import { space, textStyles } from '@/core/theme'
import { useToday } from '@/core/time'
import { Card, CellValue, Row, spokenCells, Text } from '@/core/ui'
import { PrintButton } from './PrintButton'
import { readCardVisits } from './queries'
import { useText } from './useText'

/** A season can span the new year, and its dates stay short. */
const DAYS_WITHOUT_YEAR = 300

/** A colony's last visits, as on a paper card. */
export function HiveCard({ hiveId }: { hiveId: string }): ReactNode {
  const t = useText()
  const visits = useJournalQuery(['last visits', hiveId], (db) => readCardVisits(db, hiveId)).data
  if (!visits?.length) return null
  return (
    <Card flush>
      <Row style={styles.title}>
        <Text kind="heading" tone="inkQuiet" role="heading" grow>
          {t('card')}
        </Text>
        <PrintButton hiveId={hiveId} />
      </Row>
      <Columns visits={visits} />
    </Card>
  )
}

/** Each column is as wide as it needs. A screen reader gets a whole visit with its date. */
function Columns({ visits }: { visits: Visit[] }): ReactNode {
  const term = useTerms()
  const format = useFormats()
  const preferences = usePreferences()
  const today = useToday()
  const dateOf = (at: string): string =>
    daysBetween(dayOf(at), today) > DAYS_WITHOUT_YEAR ? format.date(at) : format.dayAndMonth(at)
  const height = textStyles.strong.lineHeight * useWindowDimensions().fontScale + space.xs
  const rows = visits.map((visit) => ({
    id: visit.inspection.id,
    day: dateOf(visit.inspection.at),
    cells: findingCells(visit, preferences).filter(({ name }) =>
      CARD_COLUMNS.some((column) => column === name),
    ),
  }))

  return (
    <Row align="flex-end" style={styles.table}>
      <View>
        {rows.map(({ id, day, cells }) => (
          <Row key={id} style={{ height }}>
            <Text kind="caption" tone="inkSoft" aria-label={`${day}: ${spokenCells(cells)}`}>
              {day}
            </Text>
          </Row>
        ))}
      </View>
      <ScrollView aria-hidden horizontal contentContainerStyle={styles.columns}>
        {CARD_COLUMNS.map((column) => (
          <View key={column} style={styles.column}>
            <Text kind="caption" tone="inkQuiet" style={styles.heading}>
              {term(`columnHead.${column}`)}
            </Text>
            {rows.map(({ id, cells }) => {
              const cell = cells.find(({ name }) => name === column)
              return (
                <Row key={id} style={{ height }}>
                  {cell ? <CellValue {...cell} /> : <Text tone="inkQuiet">–</Text>}
                </Row>
              )
            })}
          </View>
        ))}
      </ScrollView>
    </Row>
  )
}

const styles = StyleSheet.create({
  title: { paddingLeft: space.l, paddingRight: space.xxs },
  table: { gap: space.xxs, paddingLeft: space.l, paddingBottom: space.gap },
  columns: { flexGrow: 1, paddingRight: space.s },
  column: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.hair },
  heading: { paddingBottom: space.hair },
})
