import { randomUUID } from 'node:crypto'
import { copyFile, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { afterAll, expect, it } from 'vitest'
import type { Writer } from '@/core/journal'
import { picture } from '../testing/api/photos'
import { adder } from '../testing/journal'
import { clientOf, newKeeper, type Keeper } from '../testing/keeper'
import { startServer } from '../testing/server'
import { newHandset, startApp, type App } from './apps'
import { addApiary, apiaryNames, soon, syncFully } from './appSteps'

const server = await startServer()
afterAll(() => server.stop())
const { database } = server.services

/** What a restore from an older backup leaves of an account: nothing, not even its tokens. */
const lose = ({ id }: Keeper) => database.query('delete from accounts where id = $1', [id])
const asAccountOf = (app: App) => clientOf(server, app.login()?.token)

async function hearOfRestore(app: App) {
  app.account().sync.request()
  await soon(app.login).toBeNull()
}

async function bringIn(app: App) {
  expect(app.login()?.hold).toBe('offered')
  await app.session.acceptOffer(app.account())
  await syncFully(app.account())
}

async function phoneWithOrchard() {
  const keeper = await newKeeper(server)
  const handset = newHandset(server)
  const app = await startApp(handset)
  const apiaryId = await addApiary(await app.signIn(keeper), 'Orchard')
  await syncFully(app.account())
  return { keeper, handset, app, apiaryId }
}

async function afterTheRestore() {
  const phone = await phoneWithOrchard()
  await lose(phone.keeper)
  await hearOfRestore(phone.app)
  return phone
}

async function namesOnNewPhone(keeper: Keeper) {
  const account = await (await startApp(newHandset(server))).signIn(keeper)
  await syncFully(account)
  return apiaryNames(account)
}

it('signs every phone out with the documented step, and tells none that it was deleted', async () => {
  const { keeper, app } = await phoneWithOrchard()
  const manual = await readFile(join(__dirname, '../../docs/operating.md'), 'utf8')

  await database.query(/psql .* -c '(truncate .*)'/.exec(manual)?.[1] ?? '')

  expect((await keeper.http.get('/account')).data.code).toBe('unauthorized')
  await hearOfRestore(app)
  expect(await apiaryNames(await app.signIn(keeper))).toEqual(['Orchard'])
})

it('brings in what was synced and what was not', async () => {
  const { keeper, app } = await phoneWithOrchard()
  await lose(keeper)
  await addApiary(app.account(), 'Unsent')
  await soon(app.login).toBeNull()

  await app.signUp(keeper)
  await bringIn(app)

  expect(await namesOnNewPhone(keeper)).toEqual(['Orchard', 'Unsent'])
})

it('brings in the photos and the settings', async () => {
  const { keeper, app, apiaryId } = await phoneWithOrchard()
  const key = randomUUID()
  await app.account().photos.write(key, await picture().toBuffer())
  await app.account().journal.write(async (writer) => {
    const hive = await adder(writer)('hive', { apiaryId })
    await adder(writer)('inspection', { hiveId: hive.id, photoKeys: [key] })
  })
  app.account().changePreferences({ unitWeight: 'lb' })
  await syncFully(app.account())
  await lose(keeper)
  await hearOfRestore(app)

  await app.signUp(keeper)
  await bringIn(app)

  expect((await asAccountOf(app).get(`/media/${key}`)).status).toBe(200)
  await soon(async () => (await asAccountOf(app).get('/account')).data.unitWeight).toBe('lb')
})

/** Both phones hold two apiaries, and the second has not heard of the first one's last edit. */
async function twoPhonesAfterRestore(
  lastEdit: (writer: Writer, apiaryId: string) => Promise<void>,
) {
  const { keeper, app, apiaryId } = await phoneWithOrchard()
  const second = await startApp(newHandset(server))
  await addApiary(await second.signIn(keeper), 'Heath')
  await syncFully(second.account())
  await app.account().journal.write((writer) => lastEdit(writer, apiaryId))
  await syncFully(app.account())
  await lose(keeper)
  for (const phone of [app, second]) await hearOfRestore(phone)
  return { keeper, app, second }
}

it('adds nothing twice and undoes no edit when a second phone does the same', async () => {
  const { keeper, app, second } = await twoPhonesAfterRestore((writer, apiaryId) =>
    writer.update('apiary', apiaryId, { name: 'Pear' }),
  )

  await app.signUp(keeper)
  await bringIn(app)
  await second.signIn(keeper)
  await bringIn(second)

  expect(await apiaryNames(second.account())).toEqual(['Heath', 'Pear'])
  expect(await namesOnNewPhone(keeper)).toEqual(['Heath', 'Pear'])
})

it('keeps deleted what one phone deleted, though the other brings it in first', async () => {
  const { keeper, app, second } = await twoPhonesAfterRestore((writer, apiaryId) =>
    writer.remove('apiary', apiaryId),
  )

  await second.signUp(keeper)
  await bringIn(second)
  await app.signIn(keeper)
  await bringIn(app)

  expect(await namesOnNewPhone(keeper)).toEqual(['Heath'])
})

it('sends nothing until the keeper agrees, and asks again after a restart', async () => {
  const { keeper, handset, app } = await afterTheRestore()
  await syncFully(await app.signUp(keeper))
  await app.session.close()
  expect(await namesOnNewPhone(keeper)).toEqual([])

  await bringIn(await startApp(handset))

  expect(await namesOnNewPhone(keeper)).toEqual(['Orchard'])
})

it('goes on after being cut off, and does not ask again at the next sign-in', async () => {
  const { keeper, handset, app } = await afterTheRestore()
  await app.session.acceptOffer(await app.signUp(keeper))
  await app.session.close()

  const restarted = await startApp(handset)
  await restarted.session.signOut(restarted.account())
  await syncFully(await restarted.signIn(keeper))

  expect(await namesOnNewPhone(keeper)).toEqual(['Orchard'])
})

it('starts empty when the offer is declined', async () => {
  const { keeper, handset, app } = await afterTheRestore()

  await app.session.declineOffer(await app.signUp(keeper))

  expect(app.login()?.hold).toBeUndefined()
  expect(await apiaryNames(app.account())).toEqual([])
  expect(await handset.storage.getItem('journal owners')).not.toContain(keeper.id)
})

it('offers another address nothing', async () => {
  const { app } = await afterTheRestore()

  const account = await app.signIn(await newKeeper(server))

  expect(app.login()?.hold).toBeUndefined()
  expect(await apiaryNames(account)).toEqual([])
})

it('does not share a journal that was brought in with the account that it came from', async () => {
  const { keeper, app } = await phoneWithOrchard()
  const renamed = { email: `${randomUUID()}@example.org`, password: keeper.password }
  await app.session.signOut(app.account())
  await keeper.http.post('/account/email', renamed)
  await app.session.acceptOffer(await app.signUp(keeper))
  await addApiary(app.account(), 'Only in the new account')
  await app.session.signOut(app.account())

  await syncFully(await app.signIn(renamed))

  expect(await apiaryNames(app.account())).toEqual(['Orchard'])
})

it('brings in the journal of a phone that was signed in under 1.0', async () => {
  const keeper = await newKeeper(server)
  const { id, email, token } = keeper
  const handset = newHandset(server)
  const fixture = (name: string) => join(__dirname, '../fixtures/1.0', name)
  await copyFile(fixture('phone.db'), join(handset.folder, `${id}.db`))
  await handset.secrets.setItem('login', JSON.stringify({ id, email, token }))
  await lose(keeper)
  const app = await startApp(handset)
  await hearOfRestore(app)

  await app.signUp(keeper)
  await bringIn(app)

  const { data } = await asAccountOf(app).post('/sync', { changes: [] })
  const idsOf = (records: { id: string }[]) => records.map((record) => record.id)
  const saved = JSON.parse(await readFile(fixture('records.json'), 'utf8'))
  expect(idsOf(data.records)).toEqual(expect.arrayContaining(idsOf(saved)))
  expect(JSON.stringify(data.records)).toContain('Not sent yet')
})
