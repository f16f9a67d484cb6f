import { planPieces } from '@broodbook/domain/varroaAnalysis'
import { expect, it } from 'vitest'
import { cropSquares } from './cropSquares'

it('cuts each spot once, from inside the piece that shows it best', () => {
  const { boxes } = planPieces({ width: 3000, height: 1000 })
  const spots = [
    { x: 0.51, y: 0.5 },
    { x: 0, y: 1 },
  ]

  expect(boxes.map((box) => [...cropSquares(spots, 0.01, box, boxes)])).toEqual([
    [[1, { left: 0, top: 910, width: 90, height: 90 }]],
    [[0, { left: 35, top: 455, width: 90, height: 90 }]],
  ])
})
