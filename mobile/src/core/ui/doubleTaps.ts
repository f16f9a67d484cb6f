export const DOUBLE_TAP = {
  ms: 500,
  /** How far a gloved finger strays between its two taps, in points. */
  reach: 32,
}

export interface Tap {
  x: number
  y: number
  atMs: number
}

/** Whether a tap came so soon after the last, and so near it, that nobody aimed it. */
export function isSecondTap(first: Tap, tap: Tap): boolean {
  const strayed = Math.hypot(tap.x - first.x, tap.y - first.y)
  return strayed < DOUBLE_TAP.reach && tap.atMs - first.atMs < DOUBLE_TAP.ms
}
