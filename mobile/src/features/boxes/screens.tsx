import { twinsOf } from '@broodbook/domain/acts'
import type { ReactNode } from 'react'
import { findActOf, findPlacedHive } from '@/core/data'
import { findRecord } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { BoxChangeForm } from './BoxChangeForm'

export function NewBoxChangeScreen({ hiveId }: { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], (db) => findPlacedHive(db, hiveId))
  return <Loaded query={query}>{(hive) => <BoxChangeForm hive={hive} />}</Loaded>
}

export function EditBoxChangeScreen({ changeId }: { changeId: string }): ReactNode {
  const query = useJournalSnapshot([changeId], async (db) => {
    const saved = await findRecord(db, 'boxChange', changeId)
    const hive = saved && (await findPlacedHive(db, saved.hiveId))
    if (!hive) return null
    const act = await findActOf(db, saved)
    return { hive, saved, twins: act ? twinsOf(act, 'boxChange', saved).length : 0 }
  })
  return <Loaded query={query}>{(found) => <BoxChangeForm {...found} />}</Loaded>
}
