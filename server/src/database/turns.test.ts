import { waitingForLocks } from '@broodbook/dev/testing/api/stored'
import { PATIENTLY } from '@broodbook/dev/testing/gate'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { creation } from '@broodbook/dev/testing/records'
import { startServer } from '@broodbook/dev/testing/server'
import { countBy, range } from 'es-toolkit'
import { afterAll, expect, it } from 'vitest'

let arrived = 0
const server = await startServer({
  log: { write: (line) => void (arrived += Number(line.includes('incoming request'))) },
})
afterAll(server.stop)
const { database } = server.services

it.each([
  ['pushes', ({ http }) => http.post('/sync', { changes: [creation('apiary')] })],
  ['changes of settings', ({ http }) => http.patch('/account', { locale: 'de' })],
])(
  'gives one connection to 40 %s of one account, and serves another meanwhile',
  async (_what, send) => {
    const [heavy, neighbour] = [await newKeeper(server), await newKeeper(server)]
    arrived = 0

    const requests = await database.transaction(async (sql) => {
      await sql.query('set local idle_in_transaction_session_timeout = 0')
      await sql.query('select from accounts where id = $1 for update', [heavy.id])
      const requests = range(40).map(() => send(heavy))
      await expect.poll(() => arrived, PATIENTLY).toBe(40)

      expect((await neighbour.sync([creation('apiary')])).records).toHaveLength(1)
      await expect.poll(() => waitingForLocks(database), PATIENTLY).toHaveLength(1)
      return requests
    })

    expect(countBy(await Promise.all(requests), ({ status }) => status)).toEqual({ 200: 40 })
  },
)
