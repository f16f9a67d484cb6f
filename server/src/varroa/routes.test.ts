import { randomUUID } from 'node:crypto'
import { drawBoard } from '@broodbook/dev/boards/drawBoard'
import { drawMeadow } from '@broodbook/dev/boards/drawMeadow'
import { clientOf, newKeeper, type Keeper } from '@broodbook/dev/testing/keeper'
import { startServer } from '@broodbook/dev/testing/server'
import { afterAll, describe, expect, it } from 'vitest'
import { loadDetector } from './detector'

const server = await startServer({ miteDetector: await loadDetector() })
const keeper = await newKeeper(server)
afterAll(() => server.stop())

async function upload(owner: Keeper, jpeg: Buffer): Promise<string> {
  const form = new FormData()
  form.append('file', new Blob([jpeg], { type: 'image/jpeg' }), 'board.jpg')
  return (await owner.http.post('/media', form)).data.key
}

function analyze(photoKey: string) {
  return keeper.http.post('/varroa/analyze', { photoKey })
}

describe('POST /varroa/analyze', () => {
  it('marks the mite in the middle of an uploaded board', async () => {
    const { jpeg } = await drawBoard({ mites: 1 })

    const { data } = await analyze(await upload(keeper, jpeg))

    expect(data).toMatchObject({
      count: 1,
      points: [{ x: expect.closeTo(0.5), y: expect.closeTo(0.5) }],
    })
  })

  it('answers no_board for a photo of something else', async () => {
    const reply = await analyze(await upload(keeper, await drawMeadow()))

    expect(reply).toMatchObject({ status: 422, data: { code: 'no_board' } })
  })

  it("does not find another keeper's photo", async () => {
    const { jpeg } = await drawBoard()
    const photoKey = await upload(await newKeeper(server), jpeg)

    expect((await analyze(photoKey)).status).toBe(404)
  })

  it('refuses a key that is no UUID', async () => {
    expect(await analyze('board.jpg')).toMatchObject({ status: 422, data: { code: 'invalid' } })
  })

  it('needs a token', async () => {
    const reply = await clientOf(server).post('/varroa/analyze', { photoKey: randomUUID() })

    expect(reply.status).toBe(401)
  })
})
