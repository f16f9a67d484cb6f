import { randomUUID } from 'node:crypto'
import {
  assignRequest,
  linkRequest,
  readingsQuery,
  reassign,
  TAKE_OFF,
  type Device,
  type DevicesReply,
  type Reading,
  type ReadingsReply,
} from '@broodbook/domain/devices'
import { subHours } from 'date-fns/subHours'
import { range } from 'es-toolkit/math/range'
import { Refused, type Handlers } from './calls'

export function aDevice(given: Partial<Device> = {}): Device {
  const { hiveId = null } = given
  return {
    id: randomUUID(),
    externalId: '1',
    name: 'Base north',
    kind: 'scale',
    calibration: 'calibrated',
    calibratedAt: null,
    intervalMinutes: null,
    lastReadingAt: new Date().toISOString(),
    hiveId,
    assignments: hiveId ? [{ hiveId, from: null, until: null }] : [],
    ...given,
  }
}

/** Ten days, hourly. A scale gains 3.4 kg a week up to 48.2 kg; a sensor stays at 34.6 °C. */
function readingsOf({ id, kind, lastReadingAt }: Device): Reading[] {
  if (!lastReadingAt) return []
  return range(240, -1, -1).map((hoursAgo) => ({
    deviceId: id,
    at: subHours(lastReadingAt, hoursAgo).toISOString(),
    minutes: 60,
    ...(kind === 'scale'
      ? { weightKg: 48.2 - (hoursAgo / 168) * 3.4, tempC: null, humidityPct: null }
      : { weightKg: null, tempC: 34.6, humidityPct: 58 }),
  }))
}

/** Starts linked if it is given devices. Linking finds a scale and a climate sensor. */
export function devicesHandlers(linked: Device[] = []): Handlers {
  const linkedEmail = linked.length > 0 ? 'scales@example.org' : null
  let state: DevicesReply = { devices: linked, linkedEmail, problem: null }

  function deviceAt(path: string): Device {
    const found = state.devices.find(({ id }) => path.includes(id))
    if (!found) throw new Refused(404, 'not_found')
    return found
  }

  return {
    'POST /devices/link': ({ body }) => {
      const sensor = aDevice({ name: 'Brood sensor', kind: 'climate', calibration: 'unknown' })
      state = { ...state, devices: [aDevice(), sensor], linkedEmail: linkRequest.parse(body).email }
      return state
    },
    'DELETE /devices/link': () => {
      state = { ...state, devices: [], linkedEmail: null }
    },
    'GET /devices': () => state,
    'PUT /devices/:id/hive': ({ path, body }): Device => {
      const device = deviceAt(path)
      const move = assignRequest.parse(body) ?? TAKE_OFF
      const assignments = reassign(device.assignments, move, new Date().toISOString())
      return Object.assign(device, { hiveId: move.hiveId, assignments })
    },
    'GET /devices/:id/readings': ({ path, query }): ReadingsReply => {
      const { from, to } = readingsQuery.parse(query)
      const readings = readingsOf(deviceAt(path)).filter(({ at }) => at >= from && at <= to)
      return { readings, problem: null }
    },
  }
}
