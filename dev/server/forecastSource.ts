import type { Place, WeatherHour } from '@broodbook/domain/weather'
import type { ForecastSource } from '@broodbook/server/weather/forecastSource'
import { addHours, differenceInCalendarDays } from 'date-fns'
import { range, round } from 'es-toolkit'

const FINE = { lowC: 13, highC: 23, windKmh: 11, rainPct: 5 }

/** A summer's week with a front passing through. */
const WEEK = [
  FINE,
  { lowC: 12, highC: 19, windKmh: 17, rainPct: 20 },
  { lowC: 12, highC: 16, windKmh: 27, rainPct: 90 },
  { lowC: 8, highC: 14, windKmh: 22, rainPct: 25 },
  { lowC: 10, highC: 18, windKmh: 14, rainPct: 10 },
  { lowC: 14, highC: 26, windKmh: 8, rainPct: 0 },
  { lowC: 15, highC: 24, windKmh: 15, rainPct: 50 },
]

function weatherAt(time: Date, { lat }: Place): WeatherHour {
  // The front reaches each place on another day.
  const daysBehind = (Math.floor(lat * 4 + 360) % 2) * 2
  const day = WEEK[differenceInCalendarDays(time, new Date()) + daysBehind] ?? FINE
  const hour = time.getHours()
  const warmth = (1 + Math.cos(((hour - 15) / 24) * 2 * Math.PI)) / 2
  return {
    time: time.toISOString(),
    tempC: round(day.lowC + (day.highC - day.lowC) * warmth ** 2, 1),
    windKmh: round(day.windKmh * (0.5 + warmth / 2), 1),
    precipProb: round(day.rainPct * (0.7 + warmth * 0.3)),
    precipMm: day.rainPct > 60 ? 0.8 : 0,
    humidityPct: round(88 - warmth * 35 + day.rainPct / 10),
    isDay: hour >= 6 && hour <= 20,
  }
}

/** Always summer, and by this machine's clock wherever the apiary is. */
export const demoForecastSource: ForecastSource = {
  async hoursAt(place) {
    const thisHour = new Date().setUTCMinutes(0, 0, 0)
    return range(8 * 24).map((ahead) => weatherAt(addHours(thisHour, ahead), place))
  },
}
