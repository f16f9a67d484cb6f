import { isLiving } from '@broodbook/domain/hives'
import { standingOf, type Standing } from '@broodbook/domain/mites'
import { sortBy } from 'es-toolkit/array/sortBy'
import type { ColonyMites, GivenTreatment, HiveView } from '@/core/data'
import { useHives } from '@/core/hives'
import { useToday } from '@/core/time'
import { useMites } from './useMites'

export interface HiveStanding extends Standing<GivenTreatment> {
  hive: HiveView
  mites: ColonyMites
}

type YardQuery = Pick<ReturnType<typeof useMites>, 'isError' | 'refetch'> & {
  data: HiveStanding[] | undefined
}

/** An apiary's living hives, those that are too high first and those with no count last. */
export function useYardMites(apiaryId: string): YardQuery {
  const today = useToday()
  const living = useHives(apiaryId).data?.filter(({ status }) => isLiving(status))
  const { data: byHive, isError, refetch } = useMites('apiaryId', apiaryId)
  const standings =
    byHive &&
    living?.flatMap((hive) => {
      const mites = byHive.get(hive.id)
      return mites ? { hive, mites, ...standingOf(mites.levels, mites.courses, today) } : []
    })
  const data =
    standings && sortBy(standings, [({ tooHigh }) => !tooHigh, ({ counted }) => !counted])
  return { data, isError, refetch }
}
