import { isLiving } from '@broodbook/domain/hives'
import type { ReactNode } from 'react'
import { readHiveSummaries } from '@/core/data'
import { hiveOptions } from '@/core/hives'
import { findRecord, type Db } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { CountForm, type HiveChoice } from './CountForm'

/** The living hives, and the count's own. Null when that one has been deleted. */
async function hivesToChoose(db: Db, hiveId: string): Promise<HiveChoice | null> {
  const all = await readHiveSummaries(db)
  const own = all.find(({ id }) => id === hiveId)
  if (!own) return null
  const hives = hiveOptions(all.filter((hive) => hive === own || isLiving(hive.status)))
  return { hiveId, hasBees: isLiving(own.status), hives }
}

export function NewCountScreen({ hiveId }: { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], (db) => hivesToChoose(db, hiveId))
  return <Loaded query={query}>{(found) => <CountForm {...found} />}</Loaded>
}

export function EditCountScreen({ countId }: { countId: string }): ReactNode {
  const query = useJournalSnapshot([countId], async (db) => {
    const count = await findRecord(db, 'varroaCount', countId)
    const choice = count && (await hivesToChoose(db, count.hiveId))
    return choice && { ...choice, count }
  })
  return <Loaded query={query}>{(found) => <CountForm {...found} />}</Loaded>
}
