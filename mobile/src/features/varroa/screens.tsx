import { isLiving } from '@broodbook/domain/hives'
import type { ReactNode } from 'react'
import { readHiveSummaries } from '@/core/data'
import type { Option } from '@/core/forms'
import { hiveOptions } from '@/core/hives'
import { findRecord, type Db } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { CountForm } from './CountForm'

/** The living hives, and the count's own. Null when that one has been deleted. */
async function hivesToChoose(db: Db, hiveId: string): Promise<Option<string>[] | null> {
  const hives = await readHiveSummaries(db)
  if (!hives.some(({ id }) => id === hiveId)) return null
  return hiveOptions(hives.filter(({ id, status }) => id === hiveId || isLiving(status)))
}

export function NewCountScreen({ hiveId }: { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], async (db) => {
    const hives = await hivesToChoose(db, hiveId)
    return hives && { hiveId, hives }
  })
  return <Loaded query={query}>{(found) => <CountForm {...found} />}</Loaded>
}

export function EditCountScreen({ countId }: { countId: string }): ReactNode {
  const query = useJournalSnapshot([countId], async (db) => {
    const count = await findRecord(db, 'varroaCount', countId)
    const hives = count && (await hivesToChoose(db, count.hiveId))
    return hives && { hiveId: count.hiveId, hives, count }
  })
  return <Loaded query={query}>{(found) => <CountForm {...found} />}</Loaded>
}
