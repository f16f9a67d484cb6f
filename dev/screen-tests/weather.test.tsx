import type { Preferences } from '@broodbook/domain/accounts'
import { screen } from '@testing-library/react-native'
import { subHours } from 'date-fns/subHours'
import { Refused } from '../memoryServer/calls'
import { steadyForecast } from '../memoryServer/weather'
import { expectGone, expectShown, launch, signedInPhone, tap, type } from './support'

async function phoneWithPlace(preferences?: Partial<Preferences>) {
  const phone = await signedInPhone(preferences)
  const apiary = await phone.add('apiary', { lat: 0, lon: 5.12 })
  const asked = () =>
    phone.server.calls.filter(({ path }) => path === '/weather').map(({ query }) => query)
  return { phone, path: `/apiary/${apiary.id}`, asked }
}

it('rates 72 hours, and credits the source', async () => {
  const { phone, path } = await phoneWithPlace()
  await launch(phone, path)

  await expectShown(/Open-Meteo\.com, CC BY 4\.0/)
  expect(
    await screen.findAllByLabelText(/good, 20\s°C, chance of rain 5 %, wind 8 km\/h/),
  ).toHaveLength(72)
})

it('gives each of seven days its verdict', async () => {
  const { phone, path } = await phoneWithPlace()
  phone.server.handlers['GET /weather'] = () => steadyForecast({ windKmh: 45 })
  await launch(phone, path)

  await tap(/7 days/)

  // Today's stands also at the head of the panel.
  expect(await screen.findAllByText('Too windy')).toHaveLength(1 + 7)
})

it('shows today on the apiary’s card, in the keeper’s unit', async () => {
  const { phone } = await phoneWithPlace({ unitTemp: 'F' })
  await launch(phone)

  await expectShown(/^68\s°F · good to open \d\d:\d\d–\d\d:\d\d$/)
})

it('does not ask again within the hour, even after a restart', async () => {
  const { phone, path, asked } = await phoneWithPlace()
  await launch(phone)
  await expectShown(/good to open/)

  await launch(phone, path)

  await expectShown(/Good to open/)
  expect(asked()).toEqual([{ lat: 0, lon: 5.12 }])
})

it('asks again when the apiary moves', async () => {
  const { phone, path, asked } = await phoneWithPlace()
  await launch(phone)
  await expectShown(/good to open/)
  phone.server.handlers['GET /weather'] = () => steadyForecast({ tempC: 4 })

  await launch(phone, `${path}/edit`)
  await type('Latitude', '64')
  await tap('Save')

  await expectShown(/too cold/)
  expect(asked().at(-1)).toEqual({ lat: 64, lon: 5.12 })
})

it('shows an old forecast offline with its age, and renews it on reconnecting', async () => {
  const { phone, path } = await phoneWithPlace()
  phone.server.handlers['GET /weather'] = () => steadyForecast({}, subHours(new Date(), 5.5))
  await launch(phone)
  await expectShown(/fetched 5 hours ago/)
  phone.disconnect()

  await launch(phone, path)
  await expectShown('Forecast fetched 5 hours ago')
  await expectShown('Offline — try again when connected')

  phone.server.handlers['GET /weather'] = () => steadyForecast()
  phone.reconnect()
  await expectGone(/hours ago|Offline — try again/)
})

it('says that it is offline when it has no forecast', async () => {
  const { phone, path } = await phoneWithPlace()
  phone.disconnect()
  await launch(phone, path)

  await expectShown(/Offline — try again when connected/)
})

it('says in plain words that the server has no weather', async () => {
  const { phone, path } = await phoneWithPlace()
  phone.server.handlers['GET /weather'] = () => Promise.reject(new Refused(503, 'not_configured'))
  await launch(phone, path)

  await expectShown('Weather is not set up on your server. Ask whoever runs it.')
})
