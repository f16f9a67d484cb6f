import { range } from 'es-toolkit'
import type { Answered } from './service'

/** Open-Meteo's parallel arrays from the current hour. The temperature counts the rows. */
export function hourly(length = 192, given: Record<string, unknown> = {}): Answered {
  const thisHour = new Date().setUTCMinutes(0, 0, 0) / 1000
  const always = (value: number): number[] => range(length).fill(value)
  return {
    json: {
      latitude: null,
      longitude: null,
      utc_offset_seconds: 7200,
      hourly: {
        time: range(length).map((row) => thisHour + row * 3600),
        temperature_2m: range(length),
        wind_speed_10m: always(9.7),
        precipitation_probability: always(5),
        precipitation: always(0),
        relative_humidity_2m: always(68),
        is_day: always(1),
        ...given,
      },
    },
  }
}
