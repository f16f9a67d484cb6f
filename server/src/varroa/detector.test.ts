import { tally } from '@broodbook/dev/bench/varroa/score'
import { drawBoard, type BoardPlan } from '@broodbook/dev/boards/drawBoard'
import { drawMeadow } from '@broodbook/dev/boards/drawMeadow'
import sharp, { type Sharp } from 'sharp'
import { describe, expect, it } from 'vitest'
import { loadDetector } from './detector'

const detector = await loadDetector()
const ALL_TWELVE = { labelled: 12, found: 12, matched: 12 }

const analyze = async (photo: Buffer) => (await detector.analyze([photo]))[0]

async function count(plan: Partial<BoardPlan>) {
  const board = await drawBoard({ mites: 12, ...plan })
  const analysis = await analyze(board.jpeg)
  return tally(analysis?.points ?? [], board)
}

async function analyzeChanged(change: (photo: Sharp) => Sharp) {
  const { jpeg } = await drawBoard({ mites: 12 })
  return analyze(await change(sharp(jpeg)).toBuffer())
}

describe('finding mites', () => {
  it.each([10, 16, 30, 60])('marks each mite of %i pixels, and no debris', async (miteLength) => {
    expect(await count({ miteLength })).toEqual(ALL_TWELVE)
  })

  it.each([
    ['in blue shade', '#a9bce8'],
    ['in dim light', '#86837d'],
    ['of yellow plastic', '#e8cf45'],
    ['under a warm lamp', '#d9a05c'],
    ['of pale wood', '#c8a878'],
  ])('counts a board %s', async (_, color) => {
    expect(await count({ color })).toEqual(ALL_TWELVE)
  })

  it('places the points on a tall photo of odd size', async () => {
    expect(await count({ width: 751, height: 1333 })).toEqual(ALL_TWELVE)
  })

  it('counts each mite of a crowded board once', async () => {
    expect(await count({ mites: 400 })).toEqual({ labelled: 400, found: 400, matched: 400 })
  })

  it("gives a mite's length as a fraction of the width", async () => {
    const { jpeg } = await drawBoard({ width: 1000, miteLength: 30 })

    expect((await analyze(jpeg))?.miteLength).toBeCloseTo(0.03, 2)
  })

  it.each([
    ['only debris', 200],
    ['nothing', 0],
  ])('finds no mites on a board with %s on it', async (_, debris) => {
    const { jpeg } = await drawBoard({ mites: 0, debris })

    expect(await analyze(jpeg)).toMatchObject({ points: [], count: 0 })
  })
})

describe('telling a board from other photos', () => {
  it('refuses a dark photo', async () => {
    expect(await analyzeChanged((photo) => photo.linear(0.15))).toBeNull()
  })

  it.each([6, 20])('refuses a photo blurred by %i pixels', async (sigma) => {
    expect(await analyzeChanged((photo) => photo.blur(sigma))).toBeNull()
  })

  it('refuses a photo too small to show a mite', async () => {
    expect(await analyzeChanged((photo) => photo.resize(1, 1))).toBeNull()
  })

  it('refuses a photo of a hive in a meadow', async () => {
    expect(await analyze(await drawMeadow())).toBeNull()
  })

  it('counts a tray that fills a third of the photo, on dark ground', async () => {
    const onSoil = { left: 400, right: 400, top: 350, bottom: 350, background: '#2b2420' }

    expect((await analyzeChanged((photo) => photo.extend(onSoil)))?.count).toBe(12)
  })

  it('counts a board that fills only half of the photo', async () => {
    const onGrass = { left: 600, right: 600, background: '#47702f' }

    expect((await analyzeChanged((photo) => photo.extend(onGrass)))?.count).toBe(12)
  })
})

describe('doubting a count', () => {
  it.each([
    { mites: 12, debris: 80 },
    { mites: 0, debris: 0 },
  ])('has no doubt about $mites mites among $debris crumbs, from close', async (plan) => {
    const { jpeg } = await drawBoard(plan)

    expect(await analyze(jpeg)).toMatchObject({ count: plan.mites, doubt: undefined })
  })

  it.each([
    [3, 'unclear'],
    [4, 'too_far'],
    [6, 'too_far'],
  ])('doubts a tray whose many mites are %i pixels long', async (miteLength, doubt) => {
    const { jpeg } = await drawBoard({ mites: 200, miteLength })

    expect((await analyze(jpeg))?.doubt).toBe(doubt)
  })

  it('doubts a board with a quarter in deep shadow', async () => {
    const { jpeg } = await drawBoard({ mites: 12, width: 1000, height: 800 })
    const shadow = { width: 500, height: 400, channels: 4, background: '#000000ee' } as const
    const shaded = sharp(jpeg).composite([{ input: { create: shadow } }])

    expect((await analyze(await shaded.toBuffer()))?.doubt).toBe('unclear')
  })
})

describe('the worker', () => {
  it('gives photos sent together each their own answer', async () => {
    const boards = await Promise.all([3, 7, 5].map((mites) => drawBoard({ mites })))

    const analyses = await Promise.all(boards.map(({ jpeg }) => analyze(jpeg)))

    expect(analyses.map((analysis) => analysis?.count)).toEqual([3, 7, 5])
  })

  it('carries on after a file that is no photo', async () => {
    await expect(analyze(Buffer.from('no photo'))).rejects.toThrow('unsupported')

    expect(await count({})).toEqual(ALL_TWELVE)
  })
})
