import { fromKmh } from '@broodbook/domain/units'
import type { RatedHour } from '@broodbook/domain/weather'
import type { LucideIcon } from 'lucide-react-native'
import Droplets from 'lucide-react-native/icons/droplets'
import Umbrella from 'lucide-react-native/icons/umbrella'
import Wind from 'lucide-react-native/icons/wind'
import { useFormats } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { useText } from './useText'

interface Measure {
  label: string
  icon: LucideIcon
  unit: string
  textOf(hour: RatedHour): string | null
}

/** Rain, wind and humidity, in the keeper's units. */
export function useMeasures(): Measure[] {
  const t = useText()
  const formats = useFormats()
  const { unitWind } = usePreferences()
  const whole = (value: number | null): string | null =>
    value === null ? null : formats.number(value, { max: 0 })
  return [
    { label: t('precipProb'), icon: Umbrella, unit: '%', textOf: (hour) => whole(hour.precipProb) },
    {
      label: t('windKmh'),
      icon: Wind,
      unit: unitWind,
      textOf: ({ windKmh }) => whole(windKmh && fromKmh(windKmh, unitWind)),
    },
    {
      label: t('humidityPct'),
      icon: Droplets,
      unit: '%',
      textOf: (hour) => whole(hour.humidityPct),
    },
  ]
}
