import type { AnyFields } from '@broodbook/domain/records'
import { likelyMeaningOf } from '@broodbook/domain/spreadsheet'
import { sum } from 'es-toolkit/math/sum'
import type { Offered } from '../add'
import type { Inspection } from './format'

const TAG = /^(additional|reminder)_/
const TEMPERS = ['aggressive', 'defensive', 'nervous', 'calm']
const SIGNS = { wax_moths: 'waxMoth', small_hive_beetle: 'smallHiveBeetle' }
/** From 0 to 10. They are no numbers of frames, and stay in the note. */
const RATINGS = ['uncapped_brood', 'capped_brood', 'honey_stores', 'pollen_stores']
const BROOD = ['uncapped_brood_frames', 'capped_brood_frames']

function scoreOf(column: 'broodPattern' | 'temperament', word: unknown): number | undefined {
  return Number(likelyMeaningOf(column, String(word))) || undefined
}

/** One frame can hold several stages, so their sum is held to the frames that there are. */
function framesOfBrood(seen: AnyFields): number | undefined {
  if (!BROOD.some((type) => type in seen)) return
  const stages = ['eggs_frames', ...BROOD, 'drone_brood_frames']
  return Math.min(
    sum(stages.map((type) => Number(seen[type] ?? 0))),
    Number(seen.total_frames) || Infinity,
  )
}

function cellsOf({
  queen_cells: count,
  swarm_cells: swarm,
  supersedure_cells: supersedure,
}: AnyFields): Offered<'inspection'> {
  if (swarm || supersedure)
    return { swarmSigns: 'chargedCells', cellPurpose: swarm ? 'swarming' : 'supersedure' }
  if (count) return { swarmSigns: 'chargedCells' }
  return count === 0 || swarm === false ? { swarmSigns: 'none' } : {}
}

function yesOrNo(seen: unknown): string | undefined {
  if (seen === undefined) return
  return seen ? 'yes' : 'no'
}

/** `countsSeams` is asked only where the inspection does not show by its ratings that it is rated. */
export function findingsOf(
  { observations }: Inspection,
  countsSeams: () => boolean,
): { fields: Offered<'inspection'>; rest: AnyFields } {
  const checked = observations.flatMap(({ type, numericValue, textValue, booleanValue }) => {
    const value = numericValue ?? textValue ?? booleanValue ?? null
    return value === null ? [] : [[type.replace(TAG, ''), value] as const]
  })
  const seen: AnyFields = Object.fromEntries(checked)
  const isCounted = 'strength' in seen && !RATINGS.some((type) => type in seen) && countsSeams()
  const inFields = [
    'queen_seen',
    'honey_frames',
    ...Object.keys(SIGNS),
    ...(isCounted ? ['strength'] : []),
  ]
  const others = checked
    .filter(([type]) => !inFields.includes(type))
    .map(([type, value]) => [type, [...RATINGS, 'strength'].includes(type) ? `${value}/10` : value])

  const fields = {
    queenSeen: yesOrNo(seen.queen_seen),
    eggsSeen: 'eggs_frames' in seen ? Number(seen.eggs_frames) > 0 : null,
    broodPattern: scoreOf('broodPattern', seen.brood_pattern),
    framesOfBees: isCounted ? seen.strength : null,
    framesOfBrood: framesOfBrood(seen),
    framesOfStores: seen.honey_frames,
    temperament: scoreOf(
      'temperament',
      TEMPERS.find((word) => seen[word]),
    ),
    healthSigns: Object.entries(SIGNS).flatMap(([type, sign]) => (seen[type] ? sign : [])),
    ...cellsOf(seen),
  }
  return { fields, rest: Object.fromEntries(others) }
}
