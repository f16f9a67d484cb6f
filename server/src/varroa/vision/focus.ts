import { edit, render, valueAt, type Picture } from './picture'

const SIDE = 1000
const GREEN = 1
const REACH = 4
/** Smaller differences are grain, not edges. */
const MIN_CONTRAST = 5
/** JPEG leaves steps this high in even the smoothest slope. */
const BANDING = 3
const MIN_EDGE_PIXELS = 25

/** How much of the strongest edges' contrast falls within a single pixel, in one direction. */
function steepness(picture: Picture, across: number, down: number): number {
  const along = (x: number, y: number, steps: number): number =>
    valueAt(picture, x + steps * across, y + steps * down, GREEN)
  let near = 0
  let far = 0
  let edgePixels = 0
  // Every second line is enough, but along a line no pixel may be skipped.
  for (let y = 0; y < picture.height; y += 1 + across) {
    for (let x = 0; x < picture.width; x += 1 + down) {
      const contrast = Math.abs(along(x, y, REACH + 1) - along(x, y, -REACH))
      if (contrast < MIN_CONTRAST) continue
      const step = Math.abs(along(x, y, 1) - along(x, y, 0))
      if (step > BANDING) near += step ** 4
      far += contrast ** 4
      edgePixels += 1
    }
  }
  // A spotless board has no edge to judge by, and gets the benefit of the doubt.
  return edgePixels < MIN_EDGE_PIXELS ? 1 : (near / far) ** (1 / 4)
}

/** A perfect edge scores 0.58, and one spread over nine pixels 0.11. */
export async function measureFocus(picture: Picture): Promise<number> {
  const small = await render(
    edit(picture).resize(SIDE, SIDE, { fit: 'inside', withoutEnlargement: true }),
  )
  // A shaken photo is blurred in one direction only.
  return Math.min(steepness(small, 1, 0), steepness(small, 0, 1))
}
