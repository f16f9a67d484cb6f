import { latestOf } from '@broodbook/domain/dates'
import { dotted } from '@broodbook/domain/language'
import { colonyLists, legalFieldName, type RegisterAct } from '@broodbook/domain/register'
import { uniq } from 'es-toolkit/array/uniq'
import { router } from 'expo-router'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useWorkText } from '@/core/events'
import { useFormats } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { usePreferences } from '@/core/session'
import { Card, Column, IconLine, Row, Text } from '@/core/ui'
import { useRegisterWords, useText } from './useText'

const MAX_LINES = 6

export function ActCard({ first, entries, missing }: RegisterAct): ReactNode {
  const t = useText()
  const say = useRegisterWords()
  const work = useWorkText()
  const format = useFormats()
  const { locale } = usePreferences()
  const { pass, passes } = first
  const lacking = missing.map((field) => legalFieldName(field, locale)).join(', ')
  const route = lacking
    ? routes.completeTreatment(first.id)
    : routes.event(first.id, { complete: '1' })
  // A hive's entry may have been corrected alone.
  const durations = uniq(entries.map(({ durationDays }) => say('days', { count: durationDays })))
  const lastEnd = latestOf(entries.map(({ withdrawalEndsOn }) => withdrawalEndsOn))
  // An early pass's own withdrawal would read as leave to harvest while the series goes on.
  const isEarlyPass = pass !== null && pass < (passes ?? pass)

  return (
    <Card attention={lacking !== ''} onPress={() => router.navigate(route)}>
      <Column gap="hair">
        <Row justify="space-between" gap="hair" wrap>
          <Text kind="strong">{first.product}</Text>
          <Text kind="small" tone="inkQuiet">
            {format.dayAndMonth(first.firstDayOn)}
          </Text>
        </Row>
        <Text kind="small" numberOfLines={MAX_LINES}>
          {colonyLists(entries, locale).join(', ')}
        </Text>
        <Text kind="small" tone="inkSoft">
          {dotted(
            first.place.name,
            pass ? work('series.pass', { pass, passes: passes ?? pass }) : durations.join(' / '),
            lastEnd && !isEarlyPass && t('withdrawal', { day: format.dayAndMonth(lastEnd) }),
          )}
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
