import type { SqlConnection } from '@/core/services'
import { Refused } from '../memoryServer/calls'
import { deletionOf } from '../testing/changes'
import { creation } from '../testing/records'
import {
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  screen,
  tap,
  type,
  waitFor,
} from './support'
import { answerNextChange, refusing } from './support/answerNextChange'

async function inspect() {
  await tap('Add inspection')
  await tap('Queen seen: Yes')
  await tap('Save')
}

async function inspectHiveDeletedElsewhere() {
  const { phone, hive, apiary } = await phoneWithHive()
  const h2 = await phone.add('hive', { name: 'H2', apiaryId: apiary.id })
  answerNextChange(phone, (change) => ({
    refused: refusing('missing_parent', change),
    records: [deletionOf(creation('hive', hive), change.updatedAt)],
  }))
  await launch(phone, `/hive/${hive.id}`)
  await inspect()
  await tap('Review')
  await expectShown('Its hive is gone from the journal.')
  return { phone, h2 }
}

it('moves a refused inspection to another hive', async () => {
  const { phone, h2 } = await inspectHiveDeletedElsewhere()

  await tap('Move to another hive')
  await tap(/^H2/)

  await expectShown('Everything is synced')
  expect(phone.server.changes).toMatchObject([{ fields: { hiveId: h2.id, queenSeen: 'yes' } }])
})

it('leads from the banner to a failure after a restart, and asks before discarding it', async () => {
  const { phone } = await inspectHiveDeletedElsewhere()
  await launch(phone)

  await tap('1 change could not sync')
  await tap('Discard')

  await expectShown('Everything is synced')
  expect(phone.dialogs.asked).toMatchObject([{ title: 'Discard this change?' }])
})

it('shows a toast for a request refused whole, and sends the record whole once it is fixed', async () => {
  const { phone, hive } = await phoneWithHive()
  answerNextChange(phone, () => {
    throw new Refused(422, 'invalid')
  })
  await launch(phone, `/hive/${hive.id}`)
  await inspect()
  await expectShown('The server refused a change. It is kept on this phone.')

  await tap('Review')
  await tap('Fix')
  await tap('Eggs seen: Yes')
  await tap('Save')

  await expectShown('Everything is synced')
  expect(phone.server.changes).toMatchObject([
    { fields: { hiveId: hive.id, queenSeen: 'yes', eggsSeen: true } },
  ])
})

it('keeps a record whose delete was refused, when told to', async () => {
  const { phone, hive } = await phoneWithHive()
  const inspection = await phone.add('inspection', { hiveId: hive.id, note: 'Calm' })
  answerNextChange(phone, (change) => ({
    refused: refusing('changed_later', change),
    records: [creation('inspection', inspection)],
  }))
  await launch(phone, `/inspection/${inspection.id}`)
  await tap(/^Delete/)
  await tap('Review')

  await tap('Keep it')

  await expectShown('Everything is synced')
  await launch(phone, `/hive/${hive.id}`)
  await expectShown('Calm')
})

it('lists a refused photo, and uploads it when it is tried again', async () => {
  const { phone, hive } = await phoneWithHive()
  const accept = phone.server.handlers['POST /media']
  phone.server.handlers['POST /media'] = () => {
    phone.server.handlers['POST /media'] = accept
    throw new Refused(413, 'too_large')
  }
  await launch(phone, `/inspection/new?hiveId=${hive.id}`)
  await tap('Take photo')
  await screen.findByLabelText(/^Photo 1/)
  await tap('Save')
  await tap('Review')

  await tap('Try again')

  await expectShown('Everything is synced')
  expect(await phone.server.photos.keys()).toHaveLength(1)
})

it('says what waits while offline, and shows no banner once it is sent', async () => {
  const { phone, hive } = await phoneWithHive()
  phone.disconnect()
  await launch(phone, `/inspection/new?hiveId=${hive.id}`)
  await tap('Queen seen: Yes')
  await tap('Save')
  await expectShown('Offline · saving on this phone')
  await expectShown('Waiting to be sent: 1 record')

  phone.reconnect()

  await expectGone(/saving on this phone|Waiting to be sent/)
})

it('shows how far a first sync is, over the records that have come', async () => {
  const { phone } = await phoneWithHive()
  const accept = phone.server.handlers['POST /sync']
  let sendLastPage = () => {}
  const lastPage = new Promise<object>((resolve) => (sendLastPage = () => resolve({})))
  const pages = [
    { records: [creation('apiary', { name: 'Orchard' })], more: true, progress: 0.4 },
    lastPage,
  ]
  phone.server.handlers['POST /sync'] = async (call) => ({
    ...(accept(call) as SyncReply),
    ...(await pages.shift()),
  })

  await launch(phone)
  await expectShown('Fetching your journal · 40%')
  await expectShown('Orchard')
  sendLastPage()

  await expectGone(/Fetching your journal/)
})

it('opens from Settings, and says when it last synced', async () => {
  const { phone } = await phoneWithHive()
  await launch(phone, '/settings')

  await tap(/Last synced \w+, \d\d:\d\d/)

  await expectShown('Everything is synced')
})

it('keeps a form as it was on a full phone, says so, and saves once there is room', async () => {
  const { phone, hive } = await phoneWithHive()
  const { open } = phone.services.databases
  const connections: SqlConnection[] = []
  phone.services.databases.open = async (name) => {
    connections.push(await open(name))
    return connections[0]
  }
  const allowPages = (pages: number) => connections[0].query(`pragma max_page_count = ${pages}`, [])
  const note = 'A long day. '.repeat(800)
  await launch(phone, `/inspection/new?hiveId=${hive.id}`)
  await allowPages(1)

  await type('Note', note)
  await tap('Save')
  await expectShown('Not saved: this phone is full. Free some space, then save again.')
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(note)

  await allowPages(10_000)
  await tap('Save')
  await waitFor(() => expect(phone.server.changes).toMatchObject([{ fields: { note } }]))
})
