import { describe, expect, it } from 'vitest'
import { joinPieces } from './joinPieces'
import { planPieces, wholeOf } from './pieces'

describe('cutting a photo', () => {
  it('makes four overlapping pieces of a 12 megapixel photo', () => {
    expect(planPieces({ width: 4032, height: 3024 })).toEqual({
      size: { width: 3900, height: 2925 },
      boxes: [
        { left: 0, top: 0, width: 2000, height: 1513 },
        { left: 1900, top: 0, width: 2000, height: 1513 },
        { left: 0, top: 1412, width: 2000, height: 1513 },
        { left: 1900, top: 1412, width: 2000, height: 1513 },
      ],
    })
  })

  it.each([
    [6048, 8064],
    [2001, 2001],
    [3899, 900],
  ])('covers a photo of %i by %i with pieces of at most 2000 pixels', (width, height) => {
    const { size, boxes } = planPieces({ width, height })

    expect(wholeOf(boxes)).toEqual(size)
    expect(Math.max(...boxes.flatMap((box) => [box.width, box.height]))).toBeLessThanOrEqual(2000)
  })

  it('leaves a photo whole that can be sent as it is', () => {
    expect(planPieces({ width: 2000, height: 1500 }).boxes).toEqual([])
  })
})

describe('joining the pieces', () => {
  const { boxes } = planPieces({ width: 3900, height: 1000 })
  const at = (pixel: number, confidence = 0.9) => ({ x: pixel / 2000, y: 0.5, confidence })
  const found = (points: ReturnType<typeof at>[], more = {}) => ({
    points,
    count: points.length,
    miteLength: 0.01,
    ...more,
  })

  it('counts a mite that two pieces show once, by the surer sighting', () => {
    const { points } = joinPieces(boxes, [found([at(1952, 0.7)]), found([at(50)])])

    expect(points).toEqual([{ x: 0.5, y: 0.5, confidence: 0.9 }])
  })

  it('counts a mite once that the edge of a piece cuts in two', () => {
    const { points } = joinPieces(boxes, [found([at(1994)]), found([at(106, 0.7)])])

    expect(points).toMatchObject([{ confidence: 0.7 }])
  })

  it('counts a mite at the edge when the next piece is refused', () => {
    expect(joinPieces(boxes, [found([at(1994)]), null]).count).toBe(1)
  })

  it('counts both of two mites that touch in the overlap', () => {
    const analyses = [found([at(1950), at(1964)]), found([at(50), at(64)])]

    expect(joinPieces(boxes, analyses).count).toBe(2)
  })

  it('does not offer a counted mite again as a maybe', () => {
    const analyses = [found([], { maybe: [at(1950, 0.4), at(390, 0.2)] }), found([at(50)])]

    expect(joinPieces(boxes, analyses).maybe).toEqual([{ x: 0.1, y: 0.5, confidence: 0.2 }])
  })

  it('counts the rest when a piece is refused, and says where that lies', () => {
    expect(joinPieces(boxes, [null, found([at(500)])])).toMatchObject({
      count: 1,
      refused: [{ left: 0, top: 0, width: 0.51282, height: 1 }],
    })
  })

  it('doubts the photo when one piece is in doubt', () => {
    expect(joinPieces(boxes, [found([]), found([], { doubt: 'too_far' })]).doubt).toBe('too_far')
  })
})
