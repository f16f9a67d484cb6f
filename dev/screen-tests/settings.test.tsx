import { inDays } from '../testing/records'
import {
  act,
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  signedInPhone,
  tap,
  type,
  waitFor,
  type Phone,
} from './support'

async function expectSent({ server }: Phone, changes: object[]) {
  const sent = () => server.calls.filter(({ method }) => method === 'PATCH').map(({ body }) => body)
  await waitFor(() => expect(sent()).toEqual(changes))
}

it.each([
  ['Deutsch', 'Varroa-Schwellen'],
  ['Français', 'Seuils de varroa'],
  ['Español', 'Umbrales de varroa'],
])('switches to %s at once', async (language, text) => {
  await launch(await signedInPhone(), '/settings')

  await tap(/^Language/)
  await tap(`App and e-mails: ${language}`)

  await expectShown(text)
})

it('keeps a unit chosen offline through a restart, then sends only that', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('inspection', { hiveId: hive.id, weightKg: 40 })
  phone.disconnect()
  await launch(phone, '/settings')
  await tap(/^Units/)
  await tap('Weight: lb')

  await launch(phone, '/hives')
  await expectShown('88.2 lb')

  await act(async () => phone.reconnect())
  await expectSent(phone, [{ unitWeight: 'lb' }])
})

it('takes what was changed on another phone', async () => {
  const phone = await signedInPhone()
  Object.assign(phone.user, { locale: 'de', varroaModerateFrom: 0.5 })

  await launch(phone, '/settings')

  await expectShown('Mittel ab 0,5, hoch über 10 pro Tag')
})

it('keeps the theme to this phone', async () => {
  const phone = await signedInPhone()
  await launch(phone, '/settings')

  await tap(/^Theme/)
  await tap('On this phone: Dark')
  await launch(phone, '/settings')

  expect(phone.services.setAppearance).toHaveBeenLastCalledWith('dark')
  await expectSent(phone, [])
})

it('no longer calls a hive due once the interval is longer', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('inspection', { hiveId: hive.id, at: inDays(-20) })
  await launch(phone, '/hives')
  await expectShown('Inspection due')

  await tap('Settings')
  await tap(/^Inspection interval/)
  await tap('Days: 14')
  await tap('Days: 21')
  await tap('Done')
  await tap('Hives')

  await expectShown('H1')
  await expectGone('Inspection due')
})

describe('the varroa thresholds', () => {
  async function openThresholds() {
    const phone = await signedInPhone()
    await launch(phone, '/settings')
    await tap(/^Varroa thresholds/)
    return phone
  }

  it('send only the one that was changed', async () => {
    const phone = await openThresholds()

    await type('Moderate from', '0,5')
    await tap('Save')

    await expectSent(phone, [{ varroaModerateFrom: 0.5 }])
  })

  it('send nothing when saved unchanged', async () => {
    const phone = await openThresholds()

    await tap('Save')

    await expectGone('High above')
    await expectSent(phone, [])
  })

  it.each([
    ['2', 'This cannot be below the moderate threshold'],
    ['', 'Fill this in'],
    ['5000', 'At most 1,000'],
  ])('refuse %j as the high one', async (text, message) => {
    const phone = await openThresholds()

    await type('High above', text)
    await tap('Save')

    await expectShown(message)
    await expectSent(phone, [])
  })
})
