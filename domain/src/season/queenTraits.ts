import { mean } from 'es-toolkit/math/mean'
import { percentOf, treatedWhileIn, type Board, type Wash } from '../mites/levels'
import type { Inspection } from '../records'
import type { Treatment } from '../treatments'

/** A figure, and how many records stand behind it. */
export interface Backed {
  value: number
  records: number
}

/** Each is null where nothing was recorded. */
export interface QueenTraits {
  temperament: Backed | null
  /** At how many of the checks for swarm signs the colony was about to swarm, or had. */
  swarming: Backed | null
  /** The natural drop a day. */
  drop: Backed | null
  /** Mites per 100 bees. */
  wash: Backed | null
}

type Visit = Pick<Inspection, 'temperament' | 'swarmSigns' | 'cellPurpose'>

/** What was recorded while she headed the hive. */
export interface ReignRecords {
  inspections: Visit[]
  boards: (Board & { hiveId: string })[]
  washes: Wash[]
  treatments: (Treatment & { hiveId: string })[]
}

function meanOf(values: number[]): Backed | null {
  return values.length > 0 ? { value: mean(values), records: values.length } : null
}

/** Cells for a supersedure or an emergency say nothing of an urge to swarm. */
function showsSwarming({ swarmSigns, cellPurpose }: Visit): boolean {
  if (swarmSigns === 'swarmed') return true
  return swarmSigns === 'chargedCells' && (cellPurpose ?? 'swarming') === 'swarming'
}

export function queenTraits({
  inspections,
  boards,
  washes,
  treatments,
}: ReignRecords): QueenTraits {
  const checks = inspections.filter(({ swarmSigns }) => swarmSigns !== null)
  const swarming = { value: checks.filter(showsSwarming).length, records: checks.length }
  const natural = boards.filter((board) => {
    const given = treatments.filter(({ hiveId }) => hiveId === board.hiveId)
    return treatedWhileIn(board, given) === null
  })
  return {
    temperament: meanOf(inspections.flatMap(({ temperament }) => temperament ?? [])),
    swarming: checks.length > 0 ? swarming : null,
    drop: meanOf(natural.map(({ perDay }) => perDay)),
    wash: meanOf(washes.map(percentOf)),
  }
}
