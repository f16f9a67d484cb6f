import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { dayOf } from '../dates'
import { placeRecords, type Placed, type Yards } from '../hives'
import { currentQueen, pastQueens } from '../queens'
import type { Queen } from '../records'

export interface Harvest {
  hiveId: string
  at: string
  kg: number
}

export interface CreditedHarvest extends Placed<Harvest> {
  day: string
  queen?: Queen
}

function reignsOldestFirst(queens: Queen[]): Queen[] {
  const current = currentQueen(queens)
  return sortBy([...pastQueens(queens), ...(current ? [current] : [])], ['startedOn'])
}

/**
 * Credits honey to the apiary where the hive stood, and to the queen who headed it that day.
 * On the day of a requeening that is the old queen, whose bees gathered it.
 */
export function creditHarvests(
  harvests: Harvest[],
  yards: Yards,
  queens: Queen[],
): CreditedHarvest[] {
  const queensOf = groupBy(queens, ({ hiveId }) => hiveId)
  return placeRecords(harvests, yards).map((harvest) => {
    const day = dayOf(harvest.at)
    const queen = reignsOldestFirst(queensOf[harvest.hiveId] ?? []).find(
      ({ startedOn, endedOn }) => startedOn <= day && day <= (endedOn ?? day),
    )
    return { ...harvest, day, queen }
  })
}
