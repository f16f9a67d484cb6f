import type { ReactNode } from 'react'
import { findActOf, findPlacedHive, readLivingHives } from '@/core/data'
import { findRecord } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { readUsualSampling, samplingSchema } from './washes'
import { WashForm } from './WashForm'
import { YardWashForm } from './YardWashForm'

export function NewWashScreen({ hiveId }: { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], async (db) => {
    const hive = await findPlacedHive(db, hiveId)
    return hive && { hive, sampling: await readUsualSampling(db) }
  })
  return <Loaded query={query}>{(found) => <WashForm {...found} />}</Loaded>
}

export function EditWashScreen({ washId }: { washId: string }): ReactNode {
  const query = useJournalSnapshot([washId], async (db) => {
    const wash = await findRecord(db, 'miteWash', washId)
    const hive = wash && (await findPlacedHive(db, wash.hiveId))
    if (!hive) return null
    const hivesInList = (await findActOf(db, wash))?.made.miteWash.length
    return { hive, wash, hivesInList, sampling: samplingSchema.parse(wash) }
  })
  return <Loaded query={query}>{(found) => <WashForm {...found} />}</Loaded>
}

export function YardWashScreen({ apiaryId }: { apiaryId: string }): ReactNode {
  const query = useJournalSnapshot([apiaryId], async (db) => ({
    hives: await readLivingHives(db, apiaryId),
    sampling: await readUsualSampling(db),
  }))
  return <Loaded query={query}>{(found) => <YardWashForm apiaryId={apiaryId} {...found} />}</Loaded>
}
