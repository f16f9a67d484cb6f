import { measureFocus } from './focus'
import { brightness, type Color, type Picture } from './picture'
import { measureSurface, type Surface } from './surface'

/** A doubtful photo may be a board lying in grass, or a grey sky. Only mites on it can tell. */
export type BoardVerdict = 'board' | 'doubtful' | 'noBoard'

interface Look extends Surface {
  focus: number
}

const MIN_SIDE = 200
const MIN_BRIGHTNESS = 65
const CLEARLY_A_BOARD: Look = { boardColored: 0.7, even: 0.25, focus: 0.175 }
const MAYBE_A_BOARD: Look = { boardColored: 0.3, even: 0.1, focus: 0.15 }

function reaches(look: Look, needed: Look): boolean {
  return (
    look.boardColored >= needed.boardColored &&
    look.even >= needed.even &&
    look.focus >= needed.focus
  )
}

export async function boardVerdict(picture: Picture, board: Color): Promise<BoardVerdict> {
  if (Math.min(picture.width, picture.height) < MIN_SIDE) return 'noBoard'
  if (brightness(board) < MIN_BRIGHTNESS) return 'noBoard'
  const look = { ...(await measureSurface(picture, board)), focus: await measureFocus(picture) }
  if (!reaches(look, MAYBE_A_BOARD)) return 'noBoard'
  return reaches(look, CLEARLY_A_BOARD) ? 'board' : 'doubtful'
}
