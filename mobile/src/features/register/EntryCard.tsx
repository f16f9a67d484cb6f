import { dotted } from '@broodbook/domain/language'
import { legalFieldName, whereNow, type Entry } from '@broodbook/domain/register'
import { router } from 'expo-router'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { usePreferences } from '@/core/session'
import { Card, Column, IconLine, Row, Text } from '@/core/ui'
import { useRegisterWords, useText } from './useText'

export function EntryCard({ entry }: { entry: Entry }): ReactNode {
  const t = useText()
  const say = useRegisterWords()
  const format = useFormats()
  const { locale } = usePreferences()
  const lacking = entry.missing.map((field) => legalFieldName(field, locale)).join(', ')
  const route = routes.event(entry.id, lacking ? { complete: '1' } : undefined)
  const facts = [
    entry.place.name,
    whereNow(entry, locale),
    say('days', { count: entry.durationDays }),
    entry.withdrawalEndsOn && t('withdrawal', { day: format.dayAndMonth(entry.withdrawalEndsOn) }),
  ]

  return (
    <Card attention={lacking !== ''} onPress={() => router.navigate(route)}>
      <Column gap="hair">
        <Row justify="space-between" gap="hair" wrap>
          <Text kind="strong">{`${entry.hiveName} · ${entry.product}`}</Text>
          <Text kind="small" tone="inkQuiet">
            {format.dayAndMonth(entry.firstDayOn)}
          </Text>
        </Row>
        <Text kind="small" tone="inkSoft">
          {dotted(...facts)}
        </Text>
      </Column>
      {lacking !== '' && (
        <IconLine icon={TriangleAlert} tone="attention">
          {t('missing', { fields: lacking })}
        </IconLine>
      )}
    </Card>
  )
}
