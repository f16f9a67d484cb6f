import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import { LRUCache } from 'lru-cache'
import pLimit from 'p-limit'
import { z } from 'zod'
import type { DeviceProvider, FoundDevice } from '../provider'
import { definition, natureByDefinitions, natureByFields, WEIGHT_FIELDS } from './calibration'
import { bodyOf, type Call } from './client'
import { amount, id, instant, toBeepTime } from './values'

// Parsing drops the rest, such as `key`, with which anyone could post readings.
const listed = z.object({
  id,
  name: z.string().nullish(),
  last_message_received: instant.nullable().catch(null),
  measurement_interval_min: amount,
  /** Of so many measurements, one is sent. */
  measurement_transmission_ratio: amount,
  sensor_definitions: z.array(definition).nullish(),
})

async function fieldsWithData(call: Call, token: string, deviceId: string): Promise<string[]> {
  const now = Date.now()
  const answer = await call(token, {
    url: '/sensors/measurement_types_available',
    params: {
      device_id: deviceId,
      // Unless they are named, BEEP looks only for what it charts, and raw counts are not charted.
      sensors: WEIGHT_FIELDS,
      start: toBeepTime(now - 30 * millisecondsInDay),
      end: toBeepTime(now),
    },
  })
  return answer.data === 'influx-query-empty' ? [] : Object.keys(bodyOf(z.looseObject({}), answer))
}

export function beepDevices(call: Call): DeviceProvider['devices'] {
  // What a device measures seldom changes, and a user has only 60 calls a minute.
  const fields = new LRUCache<string, string[], string>({
    max: 10_000,
    ttl: 6 * millisecondsInHour,
    noDeleteOnFetchRejection: true,
    fetchMethod: (deviceId, _older, { context: token }) => fieldsWithData(call, token, deviceId),
  })

  return async (token, note) => {
    // A device whose fields cannot be had is still listed.
    const fieldsOf = (deviceId: string): Promise<string[] | undefined> =>
      fields.fetch(deviceId, { context: token }).catch((failure: unknown) => {
        note?.(failure)
        return fields.peek(deviceId, { allowStale: true })
      })

    async function describe(device: z.output<typeof listed>): Promise<FoundDevice> {
      const { measurement_interval_min: minutes, measurement_transmission_ratio: ratio } = device
      const nature =
        natureByDefinitions(device.sensor_definitions ?? []) ??
        natureByFields(await fieldsOf(device.id))
      return {
        externalId: device.id,
        name: device.name?.trim() || `BEEP ${device.id}`,
        lastReadingAt: device.last_message_received,
        intervalMinutes: minutes && minutes * (ratio || 1),
        ...nature,
      }
    }

    const answer = await call(token, { url: '/devices' })
    if (answer.status === 404 && answer.data === 'no_devices_found') return []
    const inTurn = pLimit(4)
    return Promise.all(bodyOf(z.array(listed), answer).map((one) => inTurn(describe, one)))
  }
}
