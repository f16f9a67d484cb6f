import { countBy } from 'es-toolkit/array/countBy'
import { groupBy } from 'es-toolkit/array/groupBy'
import { uniq } from 'es-toolkit/array/uniq'
import { memoize } from 'es-toolkit/function/memoize'
import { sumBy } from 'es-toolkit/math/sumBy'
import type { Placed } from '../hives'
import type { Portion } from '../honey/portions'
import { honeyTotal, type HoneyTotal } from '../honey/total'
import { headFinder, type ComparedQueen, type Head } from './heads'

type Harvest = Placed<Portion>

export interface ApiaryMean {
  kg: number
  isEstimate: boolean
  /** How many hives stand behind it. */
  hives: number
}

export interface QueenYield {
  queen: Head
  harvests: Harvest[]
  honey: HoneyTotal
  /** Null where fewer than two hives of her apiary have honey with a weight. */
  mean: ApiaryMean | null
  /** Her honey as a multiple of that mean. Null while some of hers is not weighed. */
  ratio: number | null
  /** Her hive also gave honey that season without her. */
  isPartOfSeason: boolean
}

function hivesBehind(harvests: Harvest[]): string[] {
  return uniq(harvests.map(({ hiveId }) => hiveId))
}

/** A colony that was moved from flow to flow is held against the means of its apiaries together. */
function meanOf(apiaries: Harvest[][]): ApiaryMean | null {
  const all = apiaries.flat()
  const hives = hivesBehind(all).length
  const kg = sumBy(apiaries, (there) => honeyTotal(there).kg / (hivesBehind(there).length || 1))
  return hives > 1 ? { kg, hives, isEstimate: honeyTotal(all).isEstimate } : null
}

/** One season's honey by queen, from the furthest above her apiary's mean. */
export function queenYields(
  harvests: Harvest[],
  queens: ComparedQueen[],
): { yields: QueenYield[]; ofNoQueen: Harvest[] } {
  const headOn = headFinder(queens)
  const byQueen = groupBy(harvests, ({ hiveId, day }) => headOn(hiveId, day)?.id ?? '')
  const recordsOfHive = countBy(harvests, ({ hiveId }) => hiveId)
  const withWeight = harvests.filter(({ basis }) => basis !== 'waiting')
  const ofPlace = groupBy(withWeight, ({ place }) => place.id)
  const meanAt = memoize((ids: string) => meanOf(ids.split(',').map((id) => ofPlace[id] ?? [])))

  const yields = Object.values(byQueen).flatMap((hers): QueenYield | [] => {
    const queen = hers[0] && headOn(hers[0].hiveId, hers[0].day)
    if (!queen) return []
    const honey = honeyTotal(hers)
    const mean = meanAt(uniq(hers.map(({ place }) => place.id)).join())
    const ratio = mean?.kg && honey.waiting === 0 ? honey.kg / mean.kg : null
    const isPartOfSeason = hers.length < sumBy(hivesBehind(hers), (id) => recordsOfHive[id] ?? 0)
    return { queen, harvests: hers, honey, mean, ratio, isPartOfSeason }
  })
  return {
    yields: yields.sort((a, b) => (b.ratio ?? 0) - (a.ratio ?? 0) || b.honey.kg - a.honey.kg),
    ofNoQueen: byQueen[''] ?? [],
  }
}
