import { millisecondsInDay } from 'date-fns/constants'
import { afterAll, expect, it } from 'vitest'
import { updateSyncState } from '@/core/journal'
import { backUp } from '../simulation/backup'
import { startServer } from '../testing/server'
import { beforeEachReply, overHttp } from './adapters'
import { twoPhones, type Phone } from './phones'

const server = await startServer()
afterAll(() => server.stop())

/** The phone in the yard flags H1 red while its clock is a day ahead. */
async function flagAhead() {
  const world = await twoPhones(server)
  const flag = (phone: Phone, colour) =>
    phone.write((writer) => writer.update('hive', world.h1.id, { flag: colour }))
  await world.yard.write(({ db }) => updateSyncState(db, { clockOffsetMs: millisecondsInDay }))
  await flag(world.yard, 'red')

  async function correctAtHome() {
    await world.home.sync()
    await flag(world.home, 'green')
    await world.home.sync()
  }
  const flagAtHome = async () => (await world.home.find('hive', world.h1.id)).flag
  return { ...world, correctAtHome, flagAtHome }
}

it('takes an edit that is stamped in the future', async () => {
  const { yard, syncBoth, flagAtHome } = await flagAhead()

  await syncBoth()

  expect([await flagAtHome(), await yard.countUnsent()]).toEqual(['red', 0])
})

it('does not let it win again in a long-delayed request', async () => {
  const { keeper, yard, syncBoth, correctAtHome, flagAtHome } = await flagAhead()
  const requests = []
  await yard.sync({
    adapter(config) {
      requests.push(JSON.parse(config.data))
      return overHttp(config)
    },
  })
  await yard.add('apiary')
  await yard.sync()
  await correctAtHome()

  for (const request of requests) await keeper.http.post('/sync', request)
  await syncBoth()

  expect(await flagAtHome()).toBe('green')
})

it('does not let it win again after a lost reply and a restore', async () => {
  const { keeper, yard, syncBoth, correctAtHome, flagAtHome } = await flagAhead()
  const restore = await backUp(server.services.database, keeper.id)
  const adapter = beforeEachReply(({ records }) => {
    if (records.length > 0) throw new Error('The reply is lost')
  })
  await expect(yard.sync({ adapter })).rejects.toThrow()
  await correctAtHome()

  await restore()
  await syncBoth()

  expect(await flagAtHome()).toBe('green')
})
