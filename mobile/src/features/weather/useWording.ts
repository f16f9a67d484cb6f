import { fromCelsius } from '@broodbook/domain/units'
import { bestDay, type DayOutlook } from '@broodbook/domain/weather'
import { useFormats } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { useText } from './useText'

const WHOLE = { max: 0 }

export interface Wording {
  /** "21", in the keeper's unit. */
  degrees(celsius: number): string
  /** "14–21 °C" */
  temperatures(day: DayOutlook): string | null
  /** "good to open 11:00–16:00", or "rain likely" */
  verdict(day: DayOutlook): string
  /** Today's verdict, and the day to wait for if today has no window. */
  advice(today: DayOutlook, later: DayOutlook[]): string
}

export function useWording(): Wording {
  const t = useText()
  const formats = useFormats()
  const { unitTemp } = usePreferences()

  const degrees = (celsius: number): string => formats.number(fromCelsius(celsius, unitTemp), WHOLE)

  function verdict({ window, obstacle }: DayOutlook): string {
    const reason = obstacle ? t(`obstacle.${obstacle}`) : ''
    if (!window) return reason
    const hours = `${formats.time(window.from)}–${formats.time(window.until)}`
    return obstacle ? t('fairWindow', { hours, reason }) : t('goodWindow', { hours })
  }

  return {
    degrees,
    verdict,
    temperatures({ temperatures }) {
      if (!temperatures) return null
      const low = degrees(temperatures.lowC)
      const high = formats.temperature(temperatures.highC, WHOLE)
      if (low === degrees(temperatures.highC)) return high
      // A dash between minus signs cannot be read.
      return /^\d/.test(low) ? `${low}–${high}` : t('span', { low, high })
    },
    advice(today, later) {
      const best = today.window ? undefined : bestDay(later)
      if (!best) return verdict(today)
      const wait =
        best === later[0] ? t('bestTomorrow') : t('bestOn', { day: formats.weekday(best.day) })
      return `${verdict(today)}, ${wait}`
    },
  }
}
