import {
  BASE_NORTH,
  BEEP_LOGIN,
  BEEP_TOKEN,
  beepWith,
  likeBeep,
  WEIGHT_DEFINITION,
} from '@broodbook/dev/loopback/beep'
import { startService, type Answered } from '@broodbook/dev/loopback/service'
import { afterAll, describe, expect, it } from 'vitest'
import { beep } from '.'

const service = await startService(likeBeep())
afterAll(service.stop)

function beepAnswering(instead?: Record<string, Answered>) {
  service.asked = []
  service.answer = likeBeep(instead)
  return beep(service.url)
}

describe('signing in', () => {
  it('gives the token', async () => {
    expect(await beepAnswering().signIn(BEEP_LOGIN)).toBe(BEEP_TOKEN)
  })

  it('reads a 400 as a wrong password', async () => {
    await expect(
      beepAnswering().signIn({ ...BEEP_LOGIN, password: 'other' }),
    ).rejects.toMatchObject({
      status: 422,
      fields: { password: 'wrong_credentials' },
    })
  })

  it('tells an address that is not verified by its bare string', async () => {
    const provider = beepAnswering({ login: { status: 400, json: 'email_not_verified' } })

    await expect(provider.signIn(BEEP_LOGIN)).rejects.toMatchObject({
      fields: { email: 'email_not_verified' },
    })
  })
})

describe('a call', () => {
  it('asks to link again when the token is refused', async () => {
    await expect(beepAnswering().devices('replaced')).rejects.toMatchObject({
      status: 502,
      code: 'link_again',
    })
  })

  it('asks to link again when the address is no longer verified', async () => {
    const provider = beepAnswering({ devices: { status: 403, json: 'email_not_verified' } })

    await expect(provider.devices(BEEP_TOKEN)).rejects.toMatchObject({ code: 'link_again' })
  })

  it('follows no redirect', async () => {
    const provider = beepAnswering({ devices: { status: 302, headers: { location: '/login' } } })

    await expect(provider.devices(BEEP_TOKEN)).rejects.toMatchObject({ code: 'upstream_failed' })
    expect(service.asked).toHaveLength(1)
  })

  it('is not made until Retry-After has passed', async () => {
    const provider = beepAnswering({ devices: { status: 429, headers: { 'retry-after': '60' } } })

    await expect(provider.devices(BEEP_TOKEN)).rejects.toThrow()
    await expect(provider.devices(BEEP_TOKEN)).rejects.toThrow()
    expect(service.asked).toHaveLength(1)
  })

  it('is given up when nothing answers', async () => {
    service.answer = () => new Promise(() => undefined)

    await expect(beep(service.url, 50).devices(BEEP_TOKEN)).rejects.toMatchObject({ status: 502 })
  })
})

describe('the device list', () => {
  async function described(
    given: object,
    fields: Answered = { status: 500, json: 'influx-query-empty' },
  ) {
    const provider = beepAnswering({
      devices: { json: [{ ...BASE_NORTH, ...given }] },
      measurement_types_available: fields,
    })
    return (await provider.devices(BEEP_TOKEN))[0]
  }

  it('reads a time without a zone as UTC, and drops the key and the PIN', async () => {
    expect(await described({})).toEqual({
      externalId: '17',
      name: 'Base north',
      kind: 'scale',
      calibration: 'calibrated',
      calibratedAt: '2026-03-02T14:00:00.000Z',
      intervalMinutes: null,
      lastReadingAt: '2026-06-01T09:45:12.000Z',
    })
  })

  it('takes a time in ISO form too', async () => {
    const device = await described({ last_message_received: '2026-06-01T09:45:12.000000Z' })

    expect(device?.lastReadingAt).toBe('2026-06-01T09:45:12.000Z')
  })

  it('takes a device whose fields are null', async () => {
    const device = await described({
      name: null,
      last_message_received: null,
      sensor_definitions: null,
    })

    expect(device).toMatchObject({ name: 'BEEP 17', lastReadingAt: null, calibration: 'unknown' })
  })

  it('is empty when BEEP answers 404 for a user with no devices', async () => {
    const provider = beepAnswering({ devices: { status: 404, json: 'no_devices_found' } })

    expect(await provider.devices(BEEP_TOKEN)).toEqual([])
  })

  it.each([
    [{ multiplier: null }, 'needed'],
    [{ multiplier: 0 }, 'needed'],
    [{ multiplier: '0' }, 'needed'],
    [{ offset: null }, 'needed'],
    [{ offset: 0, multiplier: 1 }, 'needed'],
    [{ offset: 0, multiplier: 1, input_abbr: 'weight_kg' }, 'unknown'],
    [{ offset: 0, multiplier: '0.000047' }, 'calibrated'],
  ])('reads a weight definition with %j as %s', async (given, calibration) => {
    const device = await described({ sensor_definitions: [{ ...WEIGHT_DEFINITION, ...given }] })

    expect(device?.calibration).toBe(calibration)
  })

  it('goes by the newest of several definitions', async () => {
    const newest = { ...WEIGHT_DEFINITION, multiplier: null, updated_at: '2026-04-01 08:00:00' }

    const device = await described({ sensor_definitions: [newest, WEIGHT_DEFINITION] })

    expect(device?.calibration).toBe('needed')
  })

  it.each([
    ['w_v', 'scale', 'needed'],
    ['weight_kg', 'scale', 'unknown'],
    ['t_i', 'climate', 'unknown'],
  ])('reads %s with no definition as %s, calibration %s', async (name, kind, calibration) => {
    service.answer = beepWith({ sensor_definitions: [], sends: () => ({ [name]: 40 }) })

    expect(await beep(service.url).devices(BEEP_TOKEN)).toMatchObject([{ kind, calibration }])
  })

  it('dates a calibration by the first good definition since the last bad one', async () => {
    const inMonth = (month: number, multiplier: number) => ({
      ...WEIGHT_DEFINITION,
      multiplier,
      updated_at: `2026-0${month}-01 08:00:00`,
    })

    const device = await described({
      sensor_definitions: [inMonth(1, 0.2), inMonth(2, 0), inMonth(3, 0.3), inMonth(4, 0.4)],
    })

    expect(device?.calibratedAt).toBe('2026-03-01T08:00:00.000Z')
  })

  it('knows how often a device reports that sends only every fourth measurement', async () => {
    const device = await described({
      measurement_interval_min: 360,
      measurement_transmission_ratio: 4,
    })

    expect(device?.intervalMinutes).toBe(1440)
  })

  it('lists a device whose fields cannot be had', async () => {
    const device = await described({ sensor_definitions: [] }, { status: 503 })

    expect(device?.name).toBe('Base north')
  })
})
