import { hiveIdsOf } from '@broodbook/domain/acts'
import { inArray } from 'drizzle-orm'
import type { ReactNode } from 'react'
import { findEntry, findPlacedHive } from '@/core/data'
import { hives } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { TakeForm } from './TakeForm'

export function NewTakeScreen({ hiveId }: { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], (db) => findPlacedHive(db, hiveId))
  return <Loaded query={query}>{(hive) => <TakeForm hive={hive} hivesOfAct={[hive]} />}</Loaded>
}

export function EditTakeScreen({ takeId }: { takeId: string }): ReactNode {
  const query = useJournalSnapshot([takeId], async (db) => {
    const entry = await findEntry(db, 'honeyTake', takeId)
    if (!entry) return null
    const { saved, hive, act } = entry
    const ofAct = inArray(hives.id, act ? hiveIdsOf(act) : [hive.id])
    return { hive, saved, hivesOfAct: await db.select().from(hives).where(ofAct) }
  })
  return <Loaded query={query}>{(found) => <TakeForm {...found} />}</Loaded>
}
