import {
  expectShown,
  KEEPER,
  launch,
  newPhone,
  phoneWithHive,
  pick,
  saved,
  screen,
  signedInPhone,
  tap,
  type,
} from '../support'

async function enter(phone, path, button) {
  await launch(phone, path)
  await type('E-mail', KEEPER.email)
  await type('Password', KEEPER.password)
  await tap(button)
  await tap('Settings')
}

it.each([
  ['US', 'lb · °F · gal · mph'],
  ['GB', 'kg · °C · L · mph'],
])('gives a new account in %s the units %s', async (region, units) => {
  await enter(newPhone({ region }), '/sign-up', 'Sign up')

  await expectShown(units)
})

it('leaves an account’s units alone when it signs in from another region', async () => {
  const phone = newPhone({ region: 'US' })
  phone.server.accounts.signUp(KEEPER)

  await enter(phone, '/sign-in', 'Sign in')

  await expectShown('kg · °C · L · km/h')
})

it('takes syrup in US quarts', async () => {
  const { phone, hive } = await phoneWithHive({ unitVolume: 'gal' })
  await launch(phone, `/event/new?hiveId=${hive.id}&kind=feeding`)

  await pick('Feed', 'Heavy syrup (2:1)')
  await tap('Measured in: US quarts')
  await type('Amount', '2')
  await tap('Save')

  const [{ fields }] = await saved(phone)
  expect(fields).toMatchObject({ volume: 2, volumeUnit: 'qt', amountKg: expect.closeTo(2.517) })
})

it('gives the forecast in mph, on the phone’s 12-hour clock', async () => {
  const phone = await signedInPhone({ unitWind: 'mph' }, newPhone({ hour12: true }))
  const apiary = await phone.add('apiary', { lat: 0, lon: 5 })

  await launch(phone, `/apiary/${apiary.id}`)

  expect(await screen.findAllByLabelText(/:\d\d\s[AP]M, .*wind 5 mph/)).toHaveLength(72)
})
