import { describeFindings } from '@broodbook/domain/inspections'
import type { Inspection } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { useCommonText, useFormats, useTerms } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { Card, Column, Text } from '@/core/ui'
import { useText } from './locales'

export function LastTime({ inspection }: { inspection: Inspection }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const term = useTerms()
  const format = useFormats()
  const { swarmSigns, healthSigns, note } = inspection
  const findings = [
    describeFindings(inspection, usePreferences()),
    swarmSigns !== null && swarmSigns !== 'none' && term(`swarmSigns.${swarmSigns}`),
    ...healthSigns.map((sign) => term(`healthSign.${sign}`)),
    note && common('quoted', { text: note }),
  ]
  return (
    <Card>
      <Column gap="hair">
        <Text kind="heading" tone="inkQuiet">
          {t('lastTime', { when: format.daysAgo(inspection.at) })}
        </Text>
        <Text kind="small" numberOfLines={6}>
          {findings.filter(Boolean).join(' · ') || t('nothingNoted')}
        </Text>
      </Column>
    </Card>
  )
}
