import { randomUUID } from 'node:crypto'
import { picture, upload } from '@broodbook/dev/testing/api/photos'
import { deletionOf } from '@broodbook/dev/testing/changes'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { creation } from '@broodbook/dev/testing/records'
import { startServer } from '@broodbook/dev/testing/server'
import { range } from 'es-toolkit'
import { afterAll, describe, expect, it } from 'vitest'
import { measureJournal } from './journalRoom'

const server = await startServer({ quota: { journalBytes: 350_000, photos: 2 } })
afterAll(server.stop)

const longAnswer = () => creation('chatMessage', { text: 'x'.repeat(100_000) })

describe('a full journal', () => {
  async function fullKeeper() {
    const keeper = await newKeeper(server)
    const answers = range(3).map(longAnswer)
    for (const answer of answers) expect((await keeper.sync([answer])).refused).toEqual([])
    return { ...keeper, answers }
  }

  it('refuses more, and can still be pulled', async () => {
    const { sync } = await fullKeeper()

    const { refused, records } = await sync([longAnswer()])

    expect(refused).toMatchObject([{ code: 'over_quota', index: 0 }])
    expect(records).toHaveLength(3)
  })

  it('is full from the first sync when it comes from a release that kept no sizes', async () => {
    const { id, sync } = await fullKeeper()
    const { query } = server.services.database
    await query('delete from journal_sizes where owner_id = $1', [id])
    await query('update chat_messages set json_bytes = 120000 where owner_id = $1', [id])

    expect((await sync([creation('apiary')])).refused).toMatchObject([{ code: 'over_quota' }])
  })

  it('takes a delete beside a refused record, and then has room for the record', async () => {
    const { sync, answers } = await fullKeeper()
    const more = longAnswer()

    expect((await sync([deletionOf(answers[0]), more])).refused).toMatchObject([{ index: 1 }])
    expect((await sync([more])).refused).toEqual([])
  })

  it('does not grow by deletes of what it never held', async () => {
    const { id, http } = await fullKeeper()
    const before = await measureJournal(server.services.database, id)
    const changes = range(1000).map(() => deletionOf(creation('apiary')))

    const { data } = await http.post('/sync', { changes, sender: randomUUID() })

    expect(data.refused).toEqual([])
    expect(await measureJournal(server.services.database, id)).toBe(before)
  })

  it('leaves another account its own room', async () => {
    await fullKeeper()

    expect((await (await newKeeper(server)).sync([longAnswer()])).refused).toEqual([])
  })
})

describe('an account with all the photos that it may have', async () => {
  const keeper = await newKeeper(server)
  await upload(keeper, picture())
  const { key } = (await upload(keeper, picture())).data

  it('is refused one more', async () => {
    const { status, data } = await upload(keeper, picture())

    expect([status, data.code]).toEqual([413, 'over_quota'])
  })

  it('can repeat an upload', async () => {
    expect((await upload(keeper, picture(), key)).status).toBe(200)
  })

  it('can still save records', async () => {
    expect((await keeper.sync([creation('apiary')])).refused).toEqual([])
  })
})
