import { asLastTime, describeBring, warningsOf, type Visit } from '@broodbook/domain/inspections'
import type { Inspection } from '@broodbook/domain/records'
import Copy from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { useCommonText, useFormats, useTerms } from '@/core/i18n'
import { useFindings } from '@/core/records'
import { Button, Card, Cells, Chip, Row, Text } from '@/core/ui'
import { useText } from './useText'

interface Props {
  visit: Visit
  onRepeat(findings: Partial<Inspection>): void
}

export function LastTime({ visit, onRepeat }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const format = useFormats()
  const { inspection } = visit
  const cells = useFindings(visit)
  const term = useTerms()
  const warnings = warningsOf(inspection, term)
  const toBring = describeBring(inspection, term)
  const repeatable = asLastTime(inspection)
  const isBlank = cells.length === 0 && warnings.length === 0 && !inspection.note && !toBring
  return (
    <Card>
      <Text kind="heading" tone="inkQuiet">
        {t('lastTime', { when: format.daysAgo(inspection.at) })}
      </Text>
      <Cells cells={cells} />
      {warnings.length > 0 && (
        <Row gap="xs" wrap>
          {warnings.map((label) => (
            <Chip key={label} label={label} status="attention" />
          ))}
        </Row>
      )}
      {inspection.note ? (
        <Text kind="small" numberOfLines={4}>
          {common('quoted', { text: inspection.note })}
        </Text>
      ) : null}
      {toBring && <Text kind="small">{toBring}</Text>}
      {isBlank && <Text kind="small">{t('nothingNoted')}</Text>}
      {Object.keys(repeatable).length > 0 && (
        <Button
          label={t('asLastTime')}
          icon={Copy}
          look="secondary"
          onPress={() => onRepeat(repeatable)}
        />
      )}
    </Card>
  )
}
