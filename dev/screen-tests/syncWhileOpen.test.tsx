import { randomUUID } from 'node:crypto'
import { AxiosError } from 'axios'
import { RefreshControl } from 'react-native'
import { outbox } from '@/core/journal'
import { Refused } from '../memoryServer/calls'
import { deletionOf } from '../testing/changes'
import { adder } from '../testing/journal'
import { creation } from '../testing/records'
import {
  expectShown,
  fireEventAsync,
  fromAnotherPhone,
  launch,
  phoneWithHive,
  phoneWithYard,
  screen,
  tap,
  type,
  waitFor,
} from './support'

it('hears of the other phone on a pull down', async () => {
  const { phone } = await phoneWithHive()
  await launch(phone)
  await expectShown('North Field')
  fromAnotherPhone(phone, [creation('apiary', { name: 'Orchard' })])

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh')

  await expectShown('Orchard')
})

const fromProxy = { status: 413, data: '<h1>Request Entity Too Large</h1>', config: {} }

it.each([
  ['a 500', new Refused(500, 'internal'), /fails to take photos/],
  ['a proxy’s 413', new AxiosError('', undefined, undefined, undefined, fromProxy), /too large/],
])('says that a photo keeps meeting %s', async (_what, error, reason) => {
  const { phone, hive } = await phoneWithHive()
  phone.server.handlers['POST /media'] = () => Promise.reject(error)
  await launch(phone, `/inspection/new?hiveId=${hive.id}`)
  await tap('Take photo')
  await screen.findByLabelText(/^Photo 1/)
  await tap('Save')

  await tap(/Photos are not getting through/)

  await expectShown(reason)
})

it('fetches older photos when a newer one has not been uploaded yet', async () => {
  const { phone, hive } = await phoneWithHive()
  const [missing, older] = [randomUUID(), randomUUID()]
  await phone.server.photos.write(older, Uint8Array.of(0xff, 0xd8))
  await phone.add('inspection', { hiveId: hive.id, photoKeys: [missing, older] })

  await launch(phone)

  const folder = phone.services.photoFolder(phone.user.id)
  await waitFor(async () => expect(await folder.keys()).toEqual([older]))
})

it('lists a draft whose hive was deleted elsewhere, and finishes it at another hive', async () => {
  const { phone, hives } = await phoneWithYard(['H1', 'H2'])
  await launch(phone, `/inspection/new?hiveId=${hives[0].id}`)
  await type('Note', 'Half written')
  fromAnotherPhone(phone, [deletionOf(creation('hive', hives[0]))])
  await launch(phone)

  await tap('1 change could not sync')
  await expectShown('Inspection (draft) · H1')
  await tap('Move to another hive')
  await tap(/^H2/)
  await tap('Continue inspection')
  await tap('Save')

  await waitFor(() =>
    expect(phone.server.changes).toMatchObject([
      { fields: { hiveId: hives[1].id, note: 'Half written' } },
    ]),
  )
})

it('asks before a refused queen ends the queen of the hive she is moved to', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('queen', { hiveId: hive.id, year: 2024, startedOn: '2024-06-01' })
  await phone.write(async (writer) => {
    await adder(writer)('queen', { year: 2025, startedOn: '2025-06-01' })
    await writer.db.update(outbox).set({ refusal: { code: 'missing_parent' } })
  })
  await launch(phone, '/sync')

  await tap('Move to another hive')
  await tap(/^H1/)

  await expectShown('Everything is synced')
  expect(phone.dialogs.asked).toMatchObject([{ message: 'Its 2024 queen will end as replaced.' }])
})
