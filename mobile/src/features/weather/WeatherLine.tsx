import type { Apiary } from '@broodbook/domain/records'
import Cloud from 'lucide-react-native/icons/cloud'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { Unreachable } from '@/core/api'
import { useFormats } from '@/core/i18n'
import { useNow } from '@/core/time'
import { IconLine, Text } from '@/core/ui'
import type { Site } from './cache'
import { iconFor, toneFor } from './look'
import { useForecast } from './useForecast'
import { useText } from './useText'
import { useWording } from './useWording'

export function WeatherLine({ apiary: { id, lat, lon } }: { apiary: Apiary }): ReactNode {
  const t = useText()
  if (lat === null || lon === null) return <IconLine icon={MapPin}>{t('line.noLocation')}</IconLine>
  return <Today apiaryId={id} lat={lat} lon={lon} />
}

function Today(site: Site): ReactNode {
  const t = useText()
  const formats = useFormats()
  const now = useNow()
  const say = useWording()
  const { days, staleFrom, failure } = useForecast(site)
  const [today, ...later] = days

  if (!today) {
    if (!failure) return <IconLine icon={Cloud}>{t('line.loading')}</IconLine>
    const isOffline = failure instanceof Unreachable
    return <IconLine icon={CloudOff}>{t(isOffline ? 'line.offline' : 'line.failed')}</IconLine>
  }
  const temperatures = say.temperatures(today)
  return (
    <IconLine icon={iconFor(today.obstacle)}>
      {temperatures && `${temperatures} · `}
      <Text kind="small" tone={toneFor(today.rating)}>
        {say.advice(today, later)}
      </Text>
      {staleFrom && ` · ${t('line.age', { age: formats.ago(staleFrom, now) })}`}
    </IconLine>
  )
}
