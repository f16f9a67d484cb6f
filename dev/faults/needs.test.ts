import { dayOf } from '@broodbook/domain/dates'
import { afterAll, expect, it } from 'vitest'
import {
  addSightedQueen,
  clearFoulbrood,
  readHiveSummaries,
  readOpenTasksOfHive,
  readQueens,
  startAct,
  startPlan,
  undoAct,
} from '@/core/data'
import { retryFailures } from '@/core/sync'
import { plainWording } from '../needs/colony'
import { startServer } from '../testing/server'
import { twoPhones } from './phones'

const server = await startServer()
afterAll(() => server.stop())

const summaryOn = async (phone, { id }) =>
  (await phone.read(readHiveSummaries)).find((hive) => hive.id === id)

it('follows one plan, with one set of tasks, when each phone makes one', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  const plan = { hiveId: h1.id, at: new Date().toISOString(), leftWith: 'virgin', reminders: true }
  for (const phone of [home, yard])
    await phone.write((writer) => startPlan(startAct(writer), plan, plainWording))

  await syncBoth()

  const planId = (await summaryOn(yard, h1)).plan.id
  const tasks = await home.read((db) => readOpenTasksOfHive(db, h1.id))
  expect(tasks).toMatchObject([{ planId }, { planId }])
})

it('keeps a suspicion of foulbrood that the clearing phone had not heard of', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  const suspect = { hiveId: h1.id, healthSigns: ['suspectedFoulbrood'] }
  await home.add('inspection', suspect)
  const unheard = await yard.add('inspection', suspect)
  await home.write((writer) => clearFoulbrood(writer, h1.id, dayOf(new Date())))

  await syncBoth()

  expect((await summaryOn(home, h1)).foulbrood.id).toBe(unheard.id)
})

async function shareSighting() {
  const world = await twoPhones(server)
  const { home, h1 } = world
  await home.write((writer) => writer.update('hive', h1.id, { status: 'queenless' }))
  await home.add('inspection', { hiveId: h1.id, queenSeen: 'yes' })
  await world.syncBoth()
  const hive = await summaryOn(home, h1)
  return { ...world, addProfile: (writer) => addSightedQueen(writer, hive) }
}

it('makes one queen when each phone adds the profile of one that was seen', async () => {
  const { yard, home, h1, addProfile, syncBoth } = await shareSighting()
  for (const phone of [home, yard]) await phone.write(addProfile)

  await syncBoth()

  expect(await home.read((db) => readQueens(db, h1.id))).toHaveLength(1)
})

it('lets that profile be saved as new when the other phone undid its own', async () => {
  const { yard, home, h1, addProfile, syncBoth } = await shareSighting()
  const actId = await home.write(addProfile)
  await home.write((writer) => undoAct(writer, { actId }))
  await yard.write(addProfile)
  await syncBoth()
  const listed = await yard.failures()

  await yard.write((writer) => retryFailures(writer, listed))
  await syncBoth()

  expect(await home.read((db) => readQueens(db, h1.id))).toHaveLength(1)
  expect(await home.failures()).toEqual([])
})
