import type { ReactNode } from 'react'
import { findEntry, findPlacedHive } from '@/core/data'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { BoxChangeForm } from './BoxChangeForm'

export function NewBoxChangeScreen({ hiveId }: { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], (db) => findPlacedHive(db, hiveId))
  return <Loaded query={query}>{(hive) => <BoxChangeForm hive={hive} />}</Loaded>
}

export function EditBoxChangeScreen({ changeId }: { changeId: string }): ReactNode {
  const query = useJournalSnapshot([changeId], (db) => findEntry(db, 'boxChange', changeId))
  return <Loaded query={query}>{(found) => <BoxChangeForm {...found} />}</Loaded>
}
