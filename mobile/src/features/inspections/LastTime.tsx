import { asLastTime, describeFindings, warningsOf } from '@broodbook/domain/inspections'
import { dotted } from '@broodbook/domain/language'
import type { Inspection } from '@broodbook/domain/records'
import Copy from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { useCommonText, useFormats, useTerms } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { Button, Card, Column, Text } from '@/core/ui'
import { useText } from './useText'

interface Props {
  inspection: Inspection
  onRepeat(findings: Partial<Inspection>): void
}

export function LastTime({ inspection, onRepeat }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const format = useFormats()
  const repeatable = asLastTime(inspection)
  const findings = [
    describeFindings(inspection, usePreferences()),
    ...warningsOf(inspection, useTerms()),
    inspection.note && common('quoted', { text: inspection.note }),
  ]
  return (
    <Card>
      <Column gap="hair">
        <Text kind="heading" tone="inkQuiet">
          {t('lastTime', { when: format.daysAgo(inspection.at) })}
        </Text>
        <Text kind="small" numberOfLines={6}>
          {dotted(...findings) || t('nothingNoted')}
        </Text>
      </Column>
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
