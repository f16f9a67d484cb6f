import type { ReactNode } from 'react'
import { findEntry, findPlacedHive, readLivingHives } from '@/core/data'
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
    const entry = await findEntry(db, 'miteWash', washId)
    if (!entry) return null
    const { saved: wash, hive, act } = entry
    const hivesInList = act?.made.miteWash.length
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
