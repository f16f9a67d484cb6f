import { desc } from 'drizzle-orm'
import type { ReactNode } from 'react'
import { readApiaries } from '@/core/data'
import { NeedsApiary } from '@/core/hives'
import { hives } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { useToday } from '@/core/time'
import { Loaded } from '@/core/ui'
import { HiveForm } from './HiveForm'
import { useText } from './useText'

export function NewHiveScreen({ apiaryId }: { apiaryId?: string }): ReactNode {
  const t = useText()
  const today = useToday()
  const query = useJournalSnapshot([], async (db) => {
    // Most keepers use one type of hive throughout.
    const [last] = await db.select().from(hives).orderBy(desc(hives.updatedAt)).limit(1)
    return { apiaries: await readApiaries(db), type: last?.type ?? 'langstroth' }
  })
  return (
    <Loaded query={query}>
      {({ apiaries, type }) =>
        apiaries[0] ? (
          <HiveForm
            apiaries={apiaries}
            initial={{
              name: '',
              apiaryId: apiaryId ?? apiaries[0].id,
              type,
              origin: 'nucleus',
              establishedOn: today,
              status: 'active',
            }}
          />
        ) : (
          <NeedsApiary title={t('new')} />
        )
      }
    </Loaded>
  )
}
