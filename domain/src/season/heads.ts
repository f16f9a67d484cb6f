import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { mapValues } from 'es-toolkit/object/mapValues'
import { currentQueen, pastQueens } from '../queens'
import type { Queen } from '../records'

export const COMPARED_FIELDS = [
  ...['id', 'hiveId', 'startedOn', 'endedOn', 'endReason', 'movedToHiveId'],
  ...['year', 'markNumber', 'breedingLine'],
] as const

export type ComparedQueen = Pick<Queen, (typeof COMPARED_FIELDS)[number]>

/** A queen who goes with a split or a merge gets a new profile there. This is her last. */
export interface Head extends ComparedQueen {
  /** Every hive that she headed. */
  hiveIds: string[]
}

function reignsOldestFirst(queens: ComparedQueen[]): ComparedQueen[] {
  if (queens.length < 2) return queens
  const current = currentQueen(queens)
  return sortBy([...pastQueens(queens), ...(current ? [current] : [])], ['startedOn'])
}

/**
 * Tells who headed a hive on a day. On the day of a requeening that is the old queen, whose bees
 * gathered the honey and met the keeper.
 */
export function headFinder(
  queens: ComparedQueen[],
): (hiveId: string, day: string) => Head | undefined {
  const reignsIn = mapValues(
    groupBy(queens, ({ hiveId }) => hiveId),
    reignsOldestFirst,
  )

  function lastProfileOf(queen: ComparedQueen, earlierIds: string[]): ComparedQueen {
    const next = reignsIn[queen.movedToHiveId ?? '']?.find(
      ({ id, startedOn, year }) =>
        startedOn === queen.endedOn && year === queen.year && !earlierIds.includes(id),
    )
    return next ? lastProfileOf(next, [...earlierIds, queen.id]) : queen
  }

  const heads = new Map<string, Head>()
  for (const queen of queens) {
    const last = lastProfileOf(queen, [])
    const head: Head = heads.get(last.id) ?? { ...last, hiveIds: [] }
    head.hiveIds.push(queen.hiveId)
    heads.set(last.id, head).set(queen.id, head)
  }

  return (hiveId, day) => {
    const reign = reignsIn[hiveId]?.find(
      ({ startedOn, endedOn }) => startedOn <= day && day <= (endedOn ?? day),
    )
    return reign && heads.get(reign.id)
  }
}
