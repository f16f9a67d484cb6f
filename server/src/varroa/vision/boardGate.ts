import type { Box } from '@broodbook/domain/varroaAnalysis'
import { maxBy } from 'es-toolkit'
import { measureFocus } from './focus'
import type { Color, Picture } from './picture'
import { measureSurface, patchesOf, shareDarkerThan, type Surface } from './surface'
import { boardColor } from './whiteBalance'

/** Short of `clear`, it may be a tray lying in grass or a grey sky. What lies on it must tell. */
export type Likeness = 'clear' | 'likely' | 'faint'

export interface Board {
  color: Color
  likeness: Likeness
  /** The share of the picture that is too dark to show a mite. */
  unlit: number
}

type Ground = Surface & { color: Color }

const MIN_SIDE = 200
const MIN_BRIGHTNESS = 55

/** The first row that a photo reaches is its likeness. */
const LIKENESSES: (Surface & { focus: number; likeness: Likeness })[] = [
  { boardColored: 0.7, even: 0.25, focus: 0.175, likeness: 'clear' },
  { boardColored: 0.4, even: 0.25, focus: 0.15, likeness: 'likely' },
  // Wood grain, a mesh or heaped debris leave nothing even.
  { boardColored: 0.65, even: 0, focus: 0.15, likeness: 'likely' },
  { boardColored: 0.15, even: 0.08, focus: 0.15, likeness: 'faint' },
]

/** The middle and the four quarters. */
function partsOf(picture: Picture): Box[] {
  const [width, height] = [picture.width / 2, picture.height / 2]
  const quarters = [0, height].flatMap((top) => [0, width].map((left) => ({ left, top })))
  const middle = { left: width / 2, top: height / 2 }
  return [middle, ...quarters].map((corner) => ({ ...corner, width, height }))
}

/** If the photo's own colour is a blend of board and surroundings, some part shows the board's. */
function groundOf(picture: Picture, patches: Color[][]): Ground {
  const groundIn = (box: Box): Ground => {
    const color = boardColor(picture, box)
    return { color, ...measureSurface(patches, color) }
  }
  const whole = groundIn({ left: 0, top: 0, width: picture.width, height: picture.height })
  if (whole.boardColored >= 0.5) return whole
  const lit = [whole, ...partsOf(picture).map(groundIn)].filter(isLit)
  return maxBy(lit, ({ even }) => even) ?? whole
}

function isLit({ color }: Ground): boolean {
  return Math.max(...color) >= MIN_BRIGHTNESS
}

/** Null when the picture is tiny, dark, blurred or nothing like a board. */
export async function findBoard(picture: Picture): Promise<Board | null> {
  if (Math.min(picture.width, picture.height) < MIN_SIDE) return null
  const patches = await patchesOf(picture)
  const ground = groundOf(picture, patches)
  if (!isLit(ground)) return null
  const focus = await measureFocus(picture)
  const reached = LIKENESSES.find(
    (row) =>
      ground.boardColored >= row.boardColored && ground.even >= row.even && focus >= row.focus,
  )
  const unlit = shareDarkerThan(patches, MIN_BRIGHTNESS)
  return reached ? { color: ground.color, likeness: reached.likeness, unlit } : null
}
