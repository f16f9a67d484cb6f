import { randomUUID } from 'node:crypto'
import type { SyncReply } from '@broodbook/domain/sync'
import { router } from 'expo-router'
import { updateSyncState } from '@/core/journal'
import { creation } from '../testing/records'
import {
  act,
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  screen,
  signedInPhone,
  tap,
  waitFor,
  type SignedInPhone,
} from './support'

const BANNER = 'Part of your journal is not on this phone yet.'
const CAVEAT = /This covers only part of the journal/

async function cutOff(phone: SignedInPhone) {
  await phone.write(({ db }) => updateSyncState(db, { progress: 0.3 }))
  phone.disconnect()
  return phone
}

async function cutOffWithTreatment() {
  const { phone, hive } = await phoneWithHive()
  await phone.add('event', { hiveId: hive.id, kind: 'treatment', product: 'Apivar' })
  return cutOff(phone)
}

describe('after a first sync that was cut off', () => {
  it('asks for a first apiary only once the journal is known to have none', async () => {
    const phone = await cutOff(await signedInPhone())
    await launch(phone)
    await expectShown('Your journal is not all here yet')
    await expectGone('Add your first apiary')

    phone.reconnect()

    await expectShown('Add your first apiary')
  })

  it.each(['/hives', '/tasks', '/assistant', '/register', '/season', '/hive/new'])(
    'does not call %s empty',
    async (path) => {
      await launch(await cutOff(await signedInPhone()), path)

      await expectShown('Your journal is not all here yet')
    },
  )

  it('does not call a record deleted that has yet to come', async () => {
    await launch(await cutOff(await signedInPhone()), `/inspection/${randomUUID()}`)

    await expectShown('Your journal is not all here yet')
  })

  it.each(['/', '/season'])('says so over the records of %s, also with no signal', async (path) => {
    await launch(await cutOffWithTreatment(), path)

    await expectShown(BANNER)
  })

  it('marks the export as a part', async () => {
    const phone = await cutOffWithTreatment()
    await launch(phone, '/export')

    await tap('Export this part')

    await expectShown(CAVEAT)
    await expectGone(/whole journal/)
    expect(phone.files.shared[0].name).toMatch(/-incomplete\.zip$/)
  })

  it('still calls that export a part when it is restored under another name', async () => {
    const phone = await cutOffWithTreatment()
    await launch(phone, '/export')
    await tap('Export this part')
    await expectShown(CAVEAT)
    phone.files.next = { name: 'backup.zip', bytes: phone.files.shared[0].bytes }
    phone.reconnect()

    await act(async () => router.navigate('/import'))
    await tap('Choose a file')

    await expectShown(/This archive was made on a phone that held only part/)
  })

  it('warns that the copy before deleting the account is not a full one', async () => {
    await launch(await cutOffWithTreatment(), '/delete-account')

    await expectShown(/not a full copy/)
  })

  it('marks the printed register', async () => {
    const phone = await cutOffWithTreatment()
    await launch(phone, '/register')

    await tap(/PDF/)

    await waitFor(() => expect(phone.printer.printed[0].html).toMatch(CAVEAT))
  })

  it('does not import', async () => {
    await launch(await cutOffWithTreatment(), '/import')

    await expectShown(/could add records twice/)
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled()
  })

  it('keeps the warning in an answer of the assistant', async () => {
    const phone = await cutOffWithTreatment()
    await launch(phone, '/assistant')
    await tap('Which hives show swarm signs?')
    await expectShown(CAVEAT)

    phone.reconnect()

    await expectGone(BANNER)
    await expectShown(CAVEAT)
  })
})

it('asks for an update when a hive with an unknown origin leaves the register', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('event', { hiveId: hive.id, kind: 'treatment', product: 'Apivar' })
  const newer = creation('hive', hive)
  newer.fields.origin = 'fromTheFuture'
  const accept = phone.server.handlers['POST /sync']
  phone.server.handlers['POST /sync'] = (call) => ({
    ...(accept(call) as SyncReply),
    records: [newer],
  })

  await launch(phone, '/register')

  await expectShown('Update Broodbook')
  await expectGone('No treatments yet')
})
