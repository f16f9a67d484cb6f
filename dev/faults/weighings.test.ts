import { afterAll, expect, it } from 'vitest'
import { undoAct } from '@/core/data'
import { setHiveFigures, weighYard } from '@/features/winter/saveWeights'
import { accountWith } from '../archives/account'
import { exportZip } from '../archives/zips'
import { startServer } from '../testing/server'
import { twoPhones } from './phones'

const server = await startServer()
afterAll(() => server.stop())

/** The list gave H1 its empty weight of 22 kg. */
async function shareWeighing() {
  const world = await twoPhones(server)
  const { home, h1 } = world
  const weights = { byHive: { [h1.id]: 60 }, emptyByType: { [h1.type]: 22 } }
  const list = { at: new Date().toISOString(), ...weights }
  const actId = await home.write((writer) => weighYard(writer, [h1], list))
  await world.syncBoth()
  return { ...world, undo: (writer) => undoAct(writer, { actId }) }
}

it('takes back the empty weight when another phone undoes the list', async () => {
  const { yard, home, h1, undo, syncBoth } = await shareWeighing()

  await yard.write(undo)
  await syncBoth()

  expect((await home.find('hive', h1.id)).emptyKg).toBeNull()
})

it('keeps an empty weight that a phone corrects before it has heard of the undo', async () => {
  const { yard, home, h1, undo, syncBoth } = await shareWeighing()
  const hive = await home.find('hive', h1.id)
  await yard.write(undo)
  await yard.sync()

  await home.write((writer) => setHiveFigures(writer, hive, { emptyKg: 25 }))
  await syncBoth()

  expect((await home.find('hive', h1.id)).emptyKg).toBe(25)
})

it('takes back the empty weight in a restored journal too', async () => {
  const { yard, undo } = await shareWeighing()
  const account = await accountWith()
  await account.restore(await exportZip(yard, yard.photos))
  const emptyWeights = async () =>
    (await account.records()).hive.flatMap((one) => one.emptyKg ?? [])
  expect(await emptyWeights()).toEqual([22])

  await account.journal.write(undo)

  expect(await emptyWeights()).toEqual([])
})
