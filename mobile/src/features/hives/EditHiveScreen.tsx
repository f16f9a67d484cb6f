import type { ReactNode } from 'react'
import { countRecentTreatments, readApiaries } from '@/core/data'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { HiveForm } from './HiveForm'
import { openHive } from './saveHive'

export function EditHiveScreen({ hiveId }: { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], async (db) => {
    const hive = await openHive(db, hiveId)
    const recentTreatments = await countRecentTreatments(db, hiveId)
    return hive && { hive, recentTreatments, apiaries: await readApiaries(db) }
  })
  return <Loaded query={query}>{(found) => <HiveForm {...found} initial={found.hive} />}</Loaded>
}
