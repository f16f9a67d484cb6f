import { dayOf } from '@broodbook/domain/dates'
import { AppState } from 'react-native'
import { writeLocal } from '@/core/journal'
import { inDays } from '../../testing/records'
import {
  act,
  expectShown,
  KEEPER,
  launch,
  phoneWithHive,
  saved,
  screen,
  setClock,
  tap,
  tapAll,
  type,
} from '../support'
import { Refused } from '../../memoryServer/calls'

it('waits with a save for photos that are still being shrunk', async () => {
  const { phone, hive } = await phoneWithHive()
  const { choose } = phone.camera
  let finishShrinking
  phone.camera.choose = (...asked) =>
    new Promise((resolve) => (finishShrinking = () => resolve(choose(...asked))))
  await launch(phone, `/inspection/new?hiveId=${hive.id}`)
  await tap('Gallery')

  await tap('Save')
  await act(async () => finishShrinking())

  expect(await saved(phone)).toMatchObject([{ fields: { photoKeys: [expect.any(String)] } }])
})

it('keeps a half-typed treatment through a forced sign-out', async () => {
  const { phone, hive } = await phoneWithHive()
  const form = `/event/new?hiveId=${hive.id}&kind=treatment`
  const accept = phone.server.handlers['POST /sync']
  await launch(phone, form)
  await type('Product', 'Thymol g')

  phone.server.handlers['POST /sync'] = () => {
    phone.server.handlers['POST /sync'] = accept
    throw new Refused(401, 'unauthorized')
  }
  await act(async () => phone.reconnect())
  await type('Password', KEEPER.password)
  await tap('Sign in')
  await expectShown('Your apiaries')
  await launch(phone, form)

  await screen.findByDisplayValue('Thymol g')
})

describe('a draft of release 1.0 that is nine days old', () => {
  const at = inDays(-9)

  async function openIt() {
    const { phone, hive } = await phoneWithHive()
    const draft = { hiveId: hive.id, at, note: 'Calm' }
    await phone.write(({ db }) => writeLocal(db, `draft inspection ${hive.id}`, draft))
    await launch(phone, `/inspection/new?hiveId=${hive.id}`)
    await expectShown(/^This unfinished entry is for .* \(9 days ago\)/)
    return phone
  }

  it('is saved for its day, and leaves a blank form for today', async () => {
    const phone = await openIt()

    await tap(/^Save it for/)
    await expectShown('Last time · 9 days ago')
    await tapAll('Queen seen: Yes', 'Save')

    expect(await saved(phone)).toMatchObject([
      { fields: { at, note: 'Calm' } },
      { fields: { queenSeen: 'yes', note: '' } },
    ])
  })

  it('does not date a visit that starts afresh', async () => {
    const phone = await openIt()

    await tapAll('Start afresh', 'Queen seen: Yes', 'Save')

    const [{ fields }] = await saved(phone)
    expect([dayOf(fields.at), fields.note]).toEqual([dayOf(new Date()), ''])
  })
})

it('says when a draft has replaced the hives just selected, and gives them back', async () => {
  const { phone, apiary, hive } = await phoneWithHive()
  const selected = await phone.add('hive', { apiaryId: apiary.id, name: 'H9' })
  const draft = { note: 'Wasps about', hiveIds: [hive.id], at: inDays(0) }
  await phone.write(({ db }) => writeLocal(db, `draft event ${apiary.id} batch-note`, draft))
  await launch(phone, `/apiary/${apiary.id}/batch?job=note&hiveIds=${selected.id}`)

  await tap('Use my selection')
  await tap(/^Save/)

  expect(await saved(phone)).toMatchObject([
    { fields: { hiveId: selected.id, note: 'Wasps about' } },
  ])
})

it.each([
  ['batch?job=feeding', 'event APIARY batch-feeding', { amountKg: 2, hiveIds: [] }],
  ['washes', 'miteWash APIARY yard', { note: 'Sugar' }],
])('does not save an old draft at %s for no hive', async (form, key, values) => {
  const { phone, apiary } = await phoneWithHive()
  const draft = { ...values, at: inDays(-2) }
  await phone.write(({ db }) => writeLocal(db, `draft ${key.replace('APIARY', apiary.id)}`, draft))

  await launch(phone, `/apiary/${apiary.id}/${form}`)

  expect(await screen.findByRole('button', { name: /^Save it for/ })).toBeDisabled()
})

describe('a blank form that stayed open overnight', () => {
  afterEach(() => jest.useRealTimers())

  it('dates its record today', async () => {
    setClock('2026-05-14T20:00')
    const { phone, hive } = await phoneWithHive()
    const listeners = jest.mocked(AppState.addEventListener).mockClear()
    await launch(phone, `/event/new?hiveId=${hive.id}&kind=note`)
    await screen.findByRole('button', { name: 'Save' })
    setClock('2026-05-15T09:00')
    await act(async () => listeners.mock.calls.forEach(([, listener]) => listener('active')))

    await type('Note', 'Calm')
    await tap('Save')

    const [{ fields }] = await saved(phone)
    expect(dayOf(fields.at)).toBe('2026-05-15')
  })
})
