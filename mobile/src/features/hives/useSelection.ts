import { isLiving } from '@broodbook/domain/hives'
import { FLAGS, HIVE_STATUSES } from '@broodbook/domain/records'
import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import type { HiveView } from '@/core/data'
import { EVERY_HIVE, type Selection } from './filters'

type Link = {
  show?: 'all' | 'attention' | 'flagged' | 'these'
  apiaryId?: string
  hiveIds?: string
}

/** The counts that lead here are of living hives. */
function linkedSelection({ show, apiaryId, hiveIds }: Link, hives: HiveView[]): Selection | null {
  if (!show) return null
  if (show === 'these') return { ...EVERY_HIVE, hiveIds: new Set(hiveIds?.split(',')) }
  if (show === 'attention') return { ...EVERY_HIVE, attention: true }
  const statuses = hives.every(({ status }) => isLiving(status))
    ? []
    : HIVE_STATUSES.filter(isLiving)
  if (show === 'all') return { ...EVERY_HIVE, statuses }
  return {
    ...EVERY_HIVE,
    statuses,
    apiaryId: apiaryId ?? null,
    flags: FLAGS.filter((flag) => flag !== 'none'),
  }
}

/** What a link from another screen asked for, until the keeper changes it. */
export function useSelection(
  hives: HiveView[],
): [Selection, (changed: Partial<Selection>) => void] {
  const linked = linkedSelection(useLocalSearchParams<Link>(), hives)
  const [own, setOwn] = useState(EVERY_HIVE)
  const selection = linked ?? own

  function change(changed: Partial<Selection>): void {
    setOwn({ ...selection, ...changed })
    if (linked) router.setParams({ show: undefined, apiaryId: undefined, hiveIds: undefined })
  }
  return [selection, change]
}
