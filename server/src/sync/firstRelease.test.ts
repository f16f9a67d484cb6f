import { randomUUID } from 'node:crypto'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { creation } from '@broodbook/dev/testing/records'
import { startServer } from '@broodbook/dev/testing/server'
import { replay } from '@broodbook/domain/sync'
import { afterAll, expect, it } from 'vitest'

const server = await startServer()
afterAll(() => server.stop())

const apiary = creation('apiary')
const hive = creation('hive', { apiaryId: apiary.id, origin: 'unknown' })
const journal = [apiary, hive, creation('queen', { hiveId: hive.id, origin: 'unknown' })]

const originsIn = ({ records }) => records.flatMap(({ fields }) => fields.origin ?? [])

async function pull(request = {}) {
  const keeper = await newKeeper(server)
  await keeper.sync(journal)
  return (await keeper.http.post('/sync', { changes: [], sender: randomUUID(), ...request })).data
}

it('gives release 1.0 origins that it knows', async () => {
  expect(originsIn(await pull())).toEqual(['nucleus', 'purchased'])
})

it('tells a later release that they are unknown', async () => {
  expect(originsIn(await pull({ canRestamp: true }))).toEqual(['unknown', 'unknown'])
})

it('keeps them unknown when release 1.0 is the first to send its copies back', async () => {
  const copies = (await pull()).records.flatMap(({ type, id, ...version }) =>
    replay(version).map((edit) => ({ type, id, ...edit })),
  )
  const restored = await newKeeper(server)
  expect((await restored.sync(copies)).refused).toEqual([])

  expect(originsIn(await restored.sync(journal))).toEqual(['unknown', 'unknown'])
})
