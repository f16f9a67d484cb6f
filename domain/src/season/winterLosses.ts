import { isWithin, type DayRange } from '../dates'
import { lifeOn, type Life } from '../hives'

export interface WinterLosses {
  wintered: number
  lost: number
}

/** Of the colonies that were there when winter began, those that died before it ended. */
export function winterLosses(livesOfHives: Life[][], winter: DayRange): WinterLosses {
  const wintered = livesOfHives.flatMap((lives) => lifeOn(lives, winter.from) ?? [])
  const lost = wintered.filter(({ end }) => end?.as === 'dead' && isWithin(end.on, winter))
  return { wintered: wintered.length, lost: lost.length }
}
