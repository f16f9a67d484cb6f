import type { Apiary } from '@broodbook/domain/records'
import { upperFirst } from 'es-toolkit/string/upperFirst'
import { router } from 'expo-router'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ServerError } from '@/core/api'
import { useCommonText, useFailureText, useFormats } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { size, space } from '@/core/theme'
import { useNow } from '@/core/time'
import { Card, Column, Icon, IconLine, Notice, Row, Spinner, Text, Touchable } from '@/core/ui'
import type { Site } from './cache'
import { Days } from './Days'
import { Hours } from './Hours'
import { toneFor } from './look'
import { useForecast } from './useForecast'
import { useText } from './useText'
import { useWording } from './useWording'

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
  const [inFull, setInFull] = useState(false)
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
      <Touchable aria-expanded={inFull} onPress={() => setInFull(!inFull)} style={styles.head}>
        <Text
          kind="strong"
          tone={today.window ? toneFor(today.rating) : 'ink'}
          style={styles.advice}
        >
          {upperFirst(say.advice(today, later))}
        </Text>
        <Row gap="hair">
          <Text kind="label" tone="inkSoft">
            {t('days', { count: days.length })}
          </Text>
          <Icon of={inFull ? ChevronUp : ChevronDown} tone="inkQuiet" />
        </Row>
      </Touchable>
      <Hours hours={hours} inFull={inFull} />
      {inFull && <Days days={days} />}
      <Column gap="xs" style={styles.foot}>
        {staleFrom && (
          <IconLine icon={Clock} tone="attention">
            {t('age', { age: formats.ago(staleFrom, now) })}
          </IconLine>
        )}
        {failure && <IconLine icon={CloudOff}>{explain(failure)}</IconLine>}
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

const styles = StyleSheet.create({
  head: {
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  advice: { flexGrow: 1, flexBasis: '60%' },
  foot: { paddingHorizontal: space.l, paddingTop: space.xxs, paddingBottom: space.xs },
})
