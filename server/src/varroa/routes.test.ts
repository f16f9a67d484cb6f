import { randomUUID } from 'node:crypto'
import { readdir } from 'node:fs/promises'
import { tally } from '@broodbook/dev/bench/varroa/score'
import { send } from '@broodbook/dev/bench/varroa/send'
import { drawBoard } from '@broodbook/dev/boards/drawBoard'
import { drawMeadow } from '@broodbook/dev/boards/drawMeadow'
import { upload } from '@broodbook/dev/testing/api/photos'
import { clientOf, newKeeper, type Keeper } from '@broodbook/dev/testing/keeper'
import { startServer } from '@broodbook/dev/testing/server'
import { joinPieces } from '@broodbook/domain/varroaAnalysis'
import { afterAll, describe, expect, it, onTestFinished } from 'vitest'
import { loadDetector } from './detector'

const server = await startServer({ miteDetector: await loadDetector() })
const keeper = await newKeeper(server)
afterAll(() => server.stop())

async function uploadedKey(owner: Keeper, jpeg: Buffer): Promise<string> {
  return (await upload(owner, jpeg)).data.key
}

function analyze(photoKey: string) {
  return keeper.http.post('/varroa/analyze', { photoKey })
}

describe('POST /varroa/analyze', () => {
  it('marks the mite in the middle of an uploaded board', async () => {
    const { jpeg } = await drawBoard({ mites: 1 })

    const { data } = await analyze(await uploadedKey(keeper, jpeg))

    expect(data).toMatchObject({
      count: 1,
      points: [{ x: expect.closeTo(0.5), y: expect.closeTo(0.5) }],
    })
  })

  it('answers no_board for a photo of something else', async () => {
    const reply = await analyze(await uploadedKey(keeper, await drawMeadow()))

    expect(reply).toMatchObject({ status: 422, data: { code: 'no_board' } })
  })

  it('gives a doubtful zero only to an app that shows the doubt', async () => {
    const zero = { points: [], count: 0, doubt: 'too_far' as const }
    const doubting = await startServer({ miteDetector: { analyze: async () => [zero] } })
    onTestFinished(() => doubting.stop())
    const owner = await newKeeper(doubting)
    const photoKey = await uploadedKey(owner, (await drawBoard()).jpeg)

    const replies = await Promise.all(
      [true, undefined].map((showsDoubt) =>
        owner.http.post('/varroa/analyze', { photoKey, showsDoubt }),
      ),
    )

    expect(replies).toMatchObject([{ data: zero }, { data: { code: 'no_board' } }])
  })

  it("does not find another keeper's photo", async () => {
    const { jpeg } = await drawBoard()
    const photoKey = await uploadedKey(await newKeeper(server), jpeg)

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

describe('POST /varroa/analyze-pieces', () => {
  function analyzePieces(pieces: Buffer[], client = keeper.http) {
    const form = new FormData()
    for (const piece of pieces) form.append('file', new Blob([piece]), 'piece.jpg')
    return client.post('/varroa/analyze-pieces', form)
  }

  it('finds each mite of a large photo once, and stores nothing', async () => {
    const board = await drawBoard({ width: 2400, height: 2100, mites: 150 })
    const { boxes, pieces } = await send(board.jpeg)
    const stored = () => readdir(server.mediaDir, { recursive: true })
    const before = await stored()

    const { data } = await analyzePieces(pieces)

    const { points } = joinPieces(boxes, data.pieces)
    expect(tally(points, board)).toEqual({ labelled: 150, found: 150, matched: 150 })
    expect(await stored()).toEqual(before)
  })

  it('counts the other pieces when one is too dark', async () => {
    const dark = await drawBoard({ color: '#201e1c' })

    const { data } = await analyzePieces([dark.jpeg, (await drawBoard()).jpeg])

    expect(data.pieces).toMatchObject([null, { count: 12 }])
  })

  it('answers no_board when no piece shows one', async () => {
    const reply = await analyzePieces([await drawMeadow()])

    expect(reply).toMatchObject({ status: 422, data: { code: 'no_board' } })
  })

  it('refuses a fifth piece', async () => {
    const { jpeg } = await drawBoard()

    expect((await analyzePieces(Array(5).fill(jpeg))).status).toBe(413)
  })

  it('refuses a piece of over 2000 pixels', async () => {
    const { jpeg } = await drawBoard({ width: 2001 })

    expect((await analyzePieces([jpeg])).status).toBe(413)
  })

  it.each([
    ['required', []],
    ['not_a_photo', [Buffer.from('no photo')]],
  ])('answers %s for a missing or unreadable file', async (file, pieces) => {
    expect(await analyzePieces(pieces)).toMatchObject({ status: 422, data: { fields: { file } } })
  })

  it('needs a token', async () => {
    expect((await analyzePieces([], clientOf(server))).status).toBe(401)
  })
})
