import { dayOf } from '@broodbook/domain/dates'
import type { HiveEvent } from '@broodbook/domain/records'
import { inArray } from 'drizzle-orm'
import { workOf } from '@/core/data'
import { hives } from '@/core/journal'
import { useAccount } from '@/core/session'
import { useWork } from './useWork'

/** Asks before saved events are moved to a day that puts a harvest among them under a treatment. */
export function useConfirmNewDay(): (events: HiveEvent[], at: string) => Promise<boolean> {
  const { journal } = useAccount()
  const { confirm } = useWork()
  return async (events, at) => {
    const harvests = events.filter(
      (event) => event.kind === 'harvest' && dayOf(event.at) !== dayOf(at),
    )
    if (!harvests[0]) return true
    const harvested = inArray(
      hives.id,
      harvests.map(({ hiveId }) => hiveId),
    )
    const theirHives = await journal.read((db) => db.select().from(hives).where(harvested))
    return confirm(theirHives, [{ ...workOf(harvests[0]), at }])
  }
}
