import { FLAGS } from '@broodbook/domain/records'
import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { EVERY_HIVE, type Selection } from './filters'

type Link = { show?: 'all' | 'attention' | 'flagged'; apiaryId?: string }

function linkedSelection({ show, apiaryId }: Link): Selection | null {
  if (!show) return null
  if (show !== 'flagged') return { ...EVERY_HIVE, attention: show === 'attention' }
  return {
    ...EVERY_HIVE,
    apiaryId: apiaryId ?? null,
    flags: FLAGS.filter((flag) => flag !== 'none'),
  }
}

/** What a link from another screen asked for, until the keeper changes it. */
export function useSelection(): [Selection, (changed: Partial<Selection>) => void] {
  const linked = linkedSelection(useLocalSearchParams<Link>())
  const [own, setOwn] = useState(EVERY_HIVE)
  const selection = linked ?? own

  function change(changed: Partial<Selection>): void {
    setOwn({ ...selection, ...changed })
    if (linked) router.setParams({ show: undefined, apiaryId: undefined })
  }
  return [selection, change]
}
