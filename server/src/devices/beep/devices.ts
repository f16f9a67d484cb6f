import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import { sortBy } from 'es-toolkit'
import { LRUCache } from 'lru-cache'
import pLimit from 'p-limit'
import { z } from 'zod'
import type { DeviceProvider, FoundDevice } from '../provider'
import { bodyOf, type Call } from './client'
import { amount, id, instant, toBeepTime } from './values'

const definition = z.object({
  output_abbr: z.string().nullish(),
  offset: amount,
  multiplier: amount,
  updated_at: instant.catch(''),
})

// Parsing drops the rest, such as `key`, with which anyone could post readings.
const listed = z.object({
  id,
  name: z.string().nullish(),
  last_message_received: instant.nullable().catch(null),
  sensor_definitions: z.array(definition).nullish(),
})

type Nature = Pick<FoundDevice, 'kind' | 'calibration'>

/** BEEP has no calibration status. The weight's newest definition is the one in force. */
function natureByDefinition({ sensor_definitions }: z.output<typeof listed>): Nature | null {
  const ofWeight = sensor_definitions?.filter((one) => one.output_abbr === 'weight_kg') ?? []
  const inForce = sortBy(ofWeight, ['updated_at']).at(-1)
  if (!inForce) return null
  const isComplete = Boolean(inForce.multiplier) && inForce.offset !== null
  return { kind: 'scale', calibration: isComplete ? 'calibrated' : 'needed' }
}

/** A home-made scale posts kilograms. A base that was never calibrated posts only raw counts. */
function natureByFields(fields: string[] = []): Nature {
  if (fields.includes('weight_kg')) return { kind: 'scale', calibration: 'unknown' }
  if (fields.includes('w_v')) return { kind: 'scale', calibration: 'needed' }
  return { kind: 'climate', calibration: 'unknown' }
}

async function fieldsWithData(call: Call, token: string, deviceId: string): Promise<string[]> {
  const now = Date.now()
  const answer = await call(token, {
    url: '/sensors/measurement_types_available',
    params: {
      device_id: deviceId,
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
    // A device whose fields cannot be had is still listed.
    allowStaleOnFetchRejection: true,
    fetchMethod: (deviceId, _older, { context: token }) => fieldsWithData(call, token, deviceId),
  })

  async function describe(token: string, device: z.output<typeof listed>): Promise<FoundDevice> {
    const nature =
      natureByDefinition(device) ??
      natureByFields(await fields.fetch(device.id, { context: token }))
    return {
      externalId: device.id,
      name: device.name?.trim() || `BEEP ${device.id}`,
      lastReadingAt: device.last_message_received,
      ...nature,
    }
  }

  return async (token) => {
    const answer = await call(token, { url: '/devices' })
    if (answer.status === 404 && answer.data === 'no_devices_found') return []
    const inTurn = pLimit(4)
    return Promise.all(bodyOf(z.array(listed), answer).map((one) => inTurn(describe, token, one)))
  }
}
