import { mapValues, range } from 'es-toolkit'
import type { Answered, Asked } from './service'

/** A model's value for each variable that it has, the same in every hour. */
type Weather = Record<string, number>

const MILD: Weather = {
  temperature_2m: 20,
  wind_speed_10m: 9.7,
  precipitation_probability: 5,
  precipitation: 0,
  relative_humidity_2m: 68,
  is_day: 1,
}

function replyWith(length: number, columns: object): Answered {
  const thisHour = new Date().setUTCMinutes(0, 0, 0) / 1000
  const time = range(length).map((row) => thisHour + row * 3600)
  return {
    json: {
      latitude: null,
      longitude: null,
      utc_offset_seconds: 7200,
      hourly: { time, ...columns },
    },
  }
}

/** Open-Meteo's parallel arrays from the current hour. The temperature counts the rows. */
export function hourly(length = 192, given: Record<string, unknown> = {}): Answered {
  const mild = mapValues(MILD, (value) => range(length).fill(value))
  return replyWith(length, { ...mild, temperature_2m: range(length), ...given })
}

/** The free host. It redirects a key, and adds the model's name to a column if asked for several. */
export function likeOpenMeteo(
  weatherBy: Record<string, Weather> = { best_match: MILD },
): (asked: Asked) => Answered {
  return ({ path, query, headers }) => {
    if (headers['x-api-key']) {
      const location = `http://customer-api.localhost/${path}?${new URLSearchParams(query)}`
      return { status: 303, headers: { location } }
    }
    const length = Number(query.forecast_hours)
    const models = (query.models ?? 'best_match').split(',')
    const columns = models.flatMap((model) =>
      (query.hourly ?? '')
        .split(',')
        .map((variable) => [
          models.length > 1 ? `${variable}_${model}` : variable,
          range(length).map(() => weatherBy[model]?.[variable] ?? null),
        ]),
    )
    return replyWith(length, Object.fromEntries(columns))
  }
}
