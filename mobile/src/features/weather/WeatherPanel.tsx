import { dotted } from '@broodbook/domain/language'
import type { Apiary } from '@broodbook/domain/records'
import { upperFirst } from 'es-toolkit/string/upperFirst'
import { router } from 'expo-router'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useState, type ReactNode } from 'react'
import { ServerError } from '@/core/api'
import { useCommonText, useFailureText, useFormats } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { space } from '@/core/theme'
import { useNow } from '@/core/time'
import {
  Card,
  Column,
  Icon,
  IconLine,
  MenuRow,
  Notice,
  Row,
  Spinner,
  Text,
  Touchable,
} from '@/core/ui'
import type { Site } from './cache'
import { Days } from './Days'
import { Hours } from './Hours'
import { toneFor } from './look'
import { useForecast } from './useForecast'
import { useText } from './useText'
import { useWording } from './useWording'
import { WeatherCredit } from './WeatherCredit'

export function WeatherPanel({ apiary: { id, lat, lon } }: { apiary: Apiary }): ReactNode {
  const t = useText()
  if (lat !== null && lon !== null) return <Panel apiaryId={id} lat={lat} lon={lon} />
  return (
    <Notice
      icon={MapPin}
      message={t('noLocation')}
      action={{ label: t('setLocation'), onPress: () => router.navigate(routes.editApiary(id)) }}
    />
  )
}

function Panel(site: Site): ReactNode {
  const t = useText()
  const formats = useFormats()
  const explain = useFailureText()
  const now = useNow()
  const say = useWording()
  const [showsWeek, setShowsWeek] = useState(false)
  const { hours, days, staleFrom, failure, retry } = useForecast(site)
  const [today, ...later] = days

  if (!today)
    return failure ? (
      <NoForecast failure={failure} onRetry={retry} />
    ) : (
      <Card>
        <Spinner />
      </Card>
    )
  return (
    <Card flush>
      <Touchable aria-expanded={showsWeek} onPress={() => setShowsWeek(!showsWeek)}>
        <MenuRow
          title={upperFirst(say.advice(today, later))}
          detail={dotted(formats.day(today.day), say.temperatures(today))}
          tone={today.window ? toneFor(today.rating) : 'ink'}
          end={
            <Row gap="hair">
              <Text kind="label" tone="inkSoft">
                {t('days', { count: days.length })}
              </Text>
              <Icon of={showsWeek ? ChevronUp : ChevronDown} tone="inkQuiet" />
            </Row>
          }
        />
      </Touchable>
      {showsWeek && <Days days={days} />}
      <Hours hours={hours} />
      <Column gap="xs" style={{ paddingHorizontal: space.l, paddingVertical: space.gap }}>
        {staleFrom && (
          <IconLine icon={Clock} tone="attention">
            {t('age', { age: formats.ago(staleFrom, now) })}
          </IconLine>
        )}
        {failure && <IconLine icon={CloudOff}>{explain(failure)}</IconLine>}
        <WeatherCredit />
      </Column>
    </Card>
  )
}

function NoForecast({ failure, onRetry }: { failure: Error; onRetry(): void }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const explain = useFailureText()
  if (failure instanceof ServerError && failure.code === 'not_configured') {
    return <Notice icon={CloudOff} message={t('notConfigured')} />
  }
  return (
    <Notice
      icon={CloudOff}
      message={`${t('line.failed')}. ${explain(failure)}`}
      action={{ label: common('retry'), onPress: onRetry }}
    />
  )
}
