import { sumBy } from 'es-toolkit/math/sumBy'
import { isWithin, wholeYear, yearOf } from '../dates'
import { lifeOn, movementsIn, type Movement, type Yards } from '../hives'
import { coloniesOn, highestCount, type ApiaryCount, type Highest, type Lives } from './counts'

/** What authorities ask of a day, and of its calendar year. */
export interface Declaration {
  day: string
  year: number
  apiaries: ApiaryCount[]
  colonies: number
  highest: Highest
  movements: Movement[]
}

export function declarationOn(day: string, yards: Yards, lives: Lives): Declaration {
  const year = yearOf(day)
  const apiaries = coloniesOn(day, yards, lives)
  // An empty box that was carried home is no movement of bees.
  const movements = movementsIn(yards)
    .filter((one) => isWithin(one.day, wholeYear(year)))
    .map((one) => ({
      ...one,
      hives: one.hives.filter(({ id }) => lifeOn(lives.get(id) ?? [], one.day)),
    }))
  return {
    day,
    year,
    apiaries,
    colonies: sumBy(apiaries, ({ colonies }) => colonies),
    highest: highestCount(lives, wholeYear(year)),
    movements: movements.filter(({ hives }) => hives.length > 0),
  }
}
