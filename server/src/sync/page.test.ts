import { deletionOf, editOf } from '@broodbook/dev/testing/changes'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { creation } from '@broodbook/dev/testing/records'
import { startServer } from '@broodbook/dev/testing/server'
import { chunk, range } from 'es-toolkit'
import { afterAll, describe, expect, it } from 'vitest'
import { readPage } from './page'

const server = await startServer()
afterAll(server.stop)
const { database } = server.services

async function keeperWithLongAnswers(count) {
  const keeper = await newKeeper(server)
  const answers = range(count).map(() => creation('chatMessage', { text: 'x'.repeat(100_000) }))
  for (const some of chunk(answers, 250)) await keeper.sync(some)
  return { ...keeper, answers }
}

async function pageLengths({ http }, asked = {}, cursor = null) {
  const { data } = await http.post('/sync', { cursor, changes: [], ...asked })
  return [
    data.records.length,
    ...(data.more ? await pageLengths({ http }, asked, data.cursor) : []),
  ]
}

it('ends a page with the record that takes it past 2 MiB', async () => {
  expect(await pageLengths(await keeperWithLongAnswers(50))).toEqual([21, 21, 8])
})

it('gives a phone that asks for tiny pages one record at a time', async () => {
  expect(await pageLengths(await keeperWithLongAnswers(3), { pageBytes: 1 })).toEqual([1, 1, 1])
})

it('gives no more bytes to a phone that asks for a larger page', async () => {
  expect(
    await pageLengths(await keeperWithLongAnswers(22), { pageBytes: 1e9, longPage: true }),
  ).toEqual([21, 1])
})

describe('a request that names 43 MB of records', async () => {
  const { http, sync, answers } = await keeperWithLongAnswers(430)

  it('is refused when its reply would hold them all', async () => {
    const changes = answers.map((answer) => editOf(answer, {}, answer.updatedAt))

    expect((await http.post('/sync', { changes })).status).toBe(413)
  })

  it('is refused when its deletes come too late, which would send them all back', async () => {
    const changes = answers.map((answer) => deletionOf(answer, '2000-01-01T00:00:00.000Z'))

    expect((await http.post('/sync', { changes })).status).toBe(413)
  })

  it('is taken when it deletes them', async () => {
    expect((await sync(answers.map((answer) => deletionOf(answer)))).refused).toEqual([])
  })
})

it('reads only a page’s own rows from a table that has no statistics', async () => {
  await database.query('alter table apiaries set (autovacuum_enabled = false)')
  const { id, sync } = await newKeeper(server)
  const apiaries = range(6000).map(() => creation('apiary'))
  for (const some of chunk(apiaries, 1000)) await sync(some)
  const ROWS_READ = `select (seq_tup_read + idx_tup_fetch)::int as rows
    from pg_stat_xact_user_tables where relname = 'apiaries'`

  const rowsRead = await database.transaction(async (sql) => {
    const [before] = await sql.query(ROWS_READ)
    await readPage(sql, id, 0)
    const [after] = await sql.query(ROWS_READ)
    return after.rows - before.rows
  })

  // Each of the 1,000 is read once for its size and once whole.
  expect(rowsRead).toBe(2000)
})
