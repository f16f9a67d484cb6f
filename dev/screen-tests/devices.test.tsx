import type { Preferences } from '@broodbook/domain/accounts'
import type { Device } from '@broodbook/domain/devices'
import { fireEventAsync, screen } from '@testing-library/react-native'
import { subHours } from 'date-fns/subHours'
import { Refused } from '../memoryServer/calls'
import { aDevice, devicesHandlers } from '../memoryServer/devices'
import { inDays } from '../testing/records'
import { expectShown, launch, phoneWithHive, pick, tap, type } from './support'

const SCALE = {}
const SENSOR = { name: 'Brood sensor', kind: 'climate' } as const

async function hiveWith(given: Partial<Device>[], preferences?: Partial<Preferences>) {
  const { phone, hive } = await phoneWithHive(preferences)
  const devices = given.map((one) => aDevice({ hiveId: hive.id, ...one }))
  Object.assign(phone.server.handlers, devicesHandlers(devices))
  return { phone, hive, monitoring: `/hive/${hive.id}?tab=monitoring` }
}

async function linkAccount() {
  await tap('Link BEEP account')
  await type('BEEP e-mail', 'scales@example.org')
  await type('BEEP password', 'a BEEP password')
  await tap('Link')
}

describe('Devices', () => {
  it('links an account and puts its scale under a hive', async () => {
    await launch((await phoneWithHive()).phone, '/devices')
    await linkAccount()

    await tap(/^Base north/)
    await pick('Hive', 'H1')
    await tap('Save')

    await expectShown('H1 · North Field')
  })

  it('shows a wrong password beside its field', async () => {
    const { phone } = await phoneWithHive()
    phone.server.handlers['POST /devices/link'] = () =>
      Promise.reject(new Refused(422, 'invalid', { password: 'wrong_credentials' }))
    await launch(phone, '/devices')

    await linkAccount()

    await expectShown('The e-mail or password is wrong')
  })

  it('explains a hive that the server does not have yet', async () => {
    const { phone } = await hiveWith([{ hiveId: null }])
    phone.server.handlers['PUT /devices/:id/hive'] = () =>
      Promise.reject(new Refused(404, 'not_found'))
    await launch(phone, '/devices')

    await tap(/^Base north/)
    await pick('Hive', 'H1')
    await tap('Save')

    await expectShown(/This hive has not reached the server yet/)
  })

  it('takes a scale’s readings along from the wrong hive', async () => {
    const { phone, hive } = await hiveWith([SCALE])
    const right = await phone.add('hive', { apiaryId: hive.apiaryId, name: 'H2' })
    await launch(phone, '/devices')

    await tap(/^Base north/)
    await pick('Hive', 'H2')
    await tap('Take its readings along')
    await tap('Save')
    await expectShown('H2 · North Field')

    await launch(phone, `/hive/${right.id}?tab=monitoring`)
    await expectShown('+3.4 kg in 7 days')
  })

  it('takes a device off its hive', async () => {
    await launch((await hiveWith([SCALE])).phone, '/devices')

    await tap(/^Base north/)
    await tap('Take off H1')

    await expectShown('Choose its hive')
  })

  it('unlinks the account', async () => {
    await launch((await hiveWith([SCALE])).phone, '/devices')

    await tap(/^Unlink/)

    await expectShown('Link your scales and sensors')
  })

  it('asks to link again, with the keeper still signed in', async () => {
    const { phone } = await hiveWith([SCALE])
    phone.server.handlers['GET /devices/:id/readings'] = () =>
      Promise.reject(new Refused(502, 'link_again'))
    await launch(phone, '/devices')

    await tap('Link again')

    await expectShown('BEEP password')
  })
})

describe('Monitoring', () => {
  it('says the week’s gain in words', async () => {
    const { phone, monitoring } = await hiveWith([SCALE])
    await launch(phone, monitoring)

    await expectShown('+3.4 kg in 7 days')
  })

  it('counts only the days that it has readings for', async () => {
    const { phone, monitoring } = await hiveWith([SCALE])
    await launch(phone, monitoring)

    await tap('30 days')

    // Ten days are an hour short when the clocks have gone forward.
    await expectShown(/^\+4.[89]\skg in 10 days/)
  })

  it('charts in pounds and Fahrenheit', async () => {
    const { phone, monitoring } = await hiveWith([SCALE, SENSOR], {
      unitWeight: 'lb',
      unitTemp: 'F',
    })
    await launch(phone, monitoring)

    await screen.findByRole('img', { name: /^Weight.*highest 106.3\slb$/ })
    await screen.findByRole('img', { name: /^Temperature.*highest 94.3\s°F$/ })
    await screen.findByRole('img', { name: /^Humidity.*highest 58%$/ })
  })

  it('charts the inspection weights of a hive with no scale', async () => {
    const { phone, hive, monitoring } = await hiveWith([])
    await phone.add('inspection', { hiveId: hive.id, at: inDays(-40), weightKg: 31 })
    await phone.add('inspection', { hiveId: hive.id, at: inDays(-10), weightKg: 38.5 })
    await launch(phone, monitoring)

    await screen.findByRole('img', { name: /Weighed by hand: from 31\skg on .* to 38.5\skg/ })
  })

  it('marks feeds and harvests, and no other event', async () => {
    const { phone, hive, monitoring } = await hiveWith([SCALE])
    const when = { hiveId: hive.id, at: inDays(-2) }
    await phone.add('event', { ...when, kind: 'harvest', honeyKg: 9, frames: 6 })
    await phone.add('event', { ...when, kind: 'feeding', feedType: 'fondant', amountKg: 2 })
    await phone.add('event', { ...when, kind: 'note', note: 'Mowed' })
    await launch(phone, monitoring)

    const chart = await screen.findByRole('img', { name: /^Weight/ })

    expect(chart).toHaveTextContent(/Harvest/)
    expect(chart).toHaveTextContent(/Feeding/)
    expect(chart).not.toHaveTextContent(/Note/)
  })

  it('shows the value under a finger', async () => {
    const { phone, monitoring } = await hiveWith([SCALE])
    await launch(phone, monitoring)
    const chart = await screen.findByRole('img', { name: /^Weight/ })
    const areas = chart.findAll(({ props }: typeof chart) => 'onResponderGrant' in props)

    await fireEventAsync(areas.at(-1) ?? chart, 'responderGrant', { nativeEvent: { locationX: 0 } })

    await expectShown(/^44.8\skg · /)
  })

  it('keeps the last readings offline', async () => {
    const { phone, monitoring } = await hiveWith([SCALE])
    await launch(phone, monitoring)
    await expectShown('48.2 kg')
    phone.disconnect()

    await launch(phone, monitoring)

    await expectShown('Offline — try again when connected')
    await expectShown('48.2 kg')
  })

  it('points out a device that has been silent for a day', async () => {
    const { phone, monitoring } = await hiveWith([{ lastReadingAt: inDays(-2) }])
    await launch(phone, monitoring)

    await expectShown('Silent: check its battery')
  })
})

describe('the Hives list', () => {
  it('shows the scale’s weight and the temperature', async () => {
    const { phone, hive } = await hiveWith([SCALE, SENSOR])
    await phone.add('inspection', { hiveId: hive.id, at: inDays(-3), weightKg: 41 })
    await launch(phone, '/hives')

    await expectShown('48.2 kg')
    await expectShown('34.6 °C')
  })

  it('shows the inspection’s weight for a hive with no device', async () => {
    const { phone, hive } = await hiveWith([])
    await phone.add('inspection', { hiveId: hive.id, at: inDays(-3), weightKg: 41 })
    await launch(phone, '/hives')

    await expectShown('41 kg')
  })

  it('asks to check a scale that has fallen to zero', async () => {
    const { phone } = await hiveWith([SCALE])
    phone.server.handlers['GET /devices/:id/readings'] = ({ path }) => ({
      readings: [{ deviceId: path.split('/')[2], at: inDays(-1), minutes: 30, weightKg: 0 }],
    })
    await launch(phone, '/hives')

    await expectShown('Check the scale')
    expect(screen.queryByText(/^0\skg/)).toBeNull()
  })

  it('shows an old reading with its age', async () => {
    const lastReadingAt = subHours(new Date(), 5.5).toISOString()
    await launch((await hiveWith([{ ...SENSOR, lastReadingAt }])).phone, '/hives')

    await expectShown('34.6 °C · 5 hours ago')
  })
})
