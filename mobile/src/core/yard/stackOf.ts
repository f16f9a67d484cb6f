import type { Boxes } from '@broodbook/domain/boxes'
import type { Hive } from '@broodbook/domain/records'
import { sum } from 'es-toolkit/math/sum'

/** A hive's drawing, in points. */
export const SKETCH = { width: 40, height: 66, board: 3, gap: 2, broodBox: 17, super: 9 }

const BOX_WIDTHS: Partial<Record<Hive['type'], number>> = { nucBox: 22, warre: 28 }
const USUAL_BOX_WIDTH = 36

export interface DrawnBox {
  isSuper: boolean
  y: number
  height: number
}

export interface Stack {
  width: number
  /** From the floor up. */
  boxes: DrawnBox[]
  roofY: number
}

/** A stack too tall for the drawing is pressed together, so that no box is left out. */
export function stackOf(type: Hive['type'], { broodBoxes, supers }: Boxes): Stack {
  const { board, gap } = SKETCH
  const heights = [
    ...Array<number>(broodBoxes ?? 1).fill(SKETCH.broodBox),
    ...Array<number>(supers ?? 0).fill(SKETCH.super),
  ]
  const room = SKETCH.height - board * 2 - gap
  const scale = Math.min(1, room / (sum(heights) + gap * heights.length))

  let top = SKETCH.height - board
  const boxes = heights.map((height) => {
    top -= (height + gap) * scale
    return { isSuper: height === SKETCH.super, y: top, height: height * scale }
  })
  return { width: BOX_WIDTHS[type] ?? USUAL_BOX_WIDTH, boxes, roofY: top - gap - board }
}
