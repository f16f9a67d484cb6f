import {
  FORECAST_HOURS,
  weatherHour,
  type ForecastReply,
  type Place,
  type WeatherHour,
} from '@broodbook/domain/weather'
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import { range, round } from 'es-toolkit'
import type { FastifyBaseLogger } from 'fastify'
import { LRUCache } from 'lru-cache'
import { upstreamFailed } from '../http/ApiError'
import type { ForecastSource } from './forecastSource'

const PLACES_KEPT = 2000
/** About a kilometre: neighbours share a forecast, and the source never learns where hives stand. */
const COORDINATE_DIGITS = 2

interface Fetched {
  fetchedAt: string
  rows: WeatherHour[]
}

/** The start of the current UTC hour, or of one so many later. */
function hourStart(hoursAhead = 0): string {
  const hours = Math.floor(Date.now() / millisecondsInHour) + hoursAhead
  return new Date(hours * millisecondsInHour).toISOString()
}

function fromThisHour({ fetchedAt, rows }: Fetched): ForecastReply {
  const byTime = new Map(rows.map((row) => [row.time, row]))
  const times = range(FORECAST_HOURS).map((ahead) => hourStart(ahead))
  const end = hourStart(FORECAST_HOURS)
  return {
    fetchedAt,
    hours: times.map((time) => byTime.get(time) ?? weatherHour.parse({ time })),
    laterHours: rows.filter(({ time }) => time >= end),
  }
}

/** Asks the source once an hour for each place. While it fails, a forecast up to a day old serves. */
export function cachedForecasts(
  source: ForecastSource,
  log: FastifyBaseLogger,
): (place: Place) => Promise<ForecastReply> {
  const cache = new LRUCache<string, Fetched, Place>({
    max: PLACES_KEPT,
    noDeleteOnFetchRejection: true,
    async fetchMethod(_key, _older, { context: place }) {
      const rows = await source.hoursAt(place)
      if (!rows.some(({ time }) => time === hourStart())) throw new Error('This hour is missing')
      return { fetchedAt: new Date().toISOString(), rows }
    },
  })

  return async ({ lat, lon }) => {
    const place = { lat: round(lat, COORDINATE_DIGITS), lon: round(lon, COORDINATE_DIGITS) }
    const key = `${place.lat} ${place.lon}`
    const older = cache.peek(key)
    const forceRefresh = !older || older.fetchedAt < hourStart()
    const fetched = await cache
      .fetch(key, { context: place, forceRefresh })
      .catch((error: Error) => {
        log.warn(`The forecast source failed: ${error.message}`)
        return older
      })
    if (!fetched || Date.now() - Date.parse(fetched.fetchedAt) > millisecondsInDay) {
      throw upstreamFailed('forecast source')
    }
    return fromThisHour(fetched)
  }
}
