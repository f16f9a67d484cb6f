import { desc, eq } from 'drizzle-orm'
import type { ReactNode } from 'react'
import { inspections } from '@/core/journal'
import { useJournalQuery } from '@/core/session'
import { List, Loaded } from '@/core/ui'
import { InspectionEntry } from './InspectionEntry'

export function Timeline({ hiveId, header }: { hiveId: string; header: ReactNode }): ReactNode {
  const query = useJournalQuery(['timeline', hiveId], (db) =>
    db
      .select()
      .from(inspections)
      .where(eq(inspections.hiveId, hiveId))
      .orderBy(desc(inspections.at)),
  )
  return (
    <Loaded query={query}>
      {(all) => (
        <List
          items={all}
          keyOf={({ id }) => id}
          header={header}
          render={(one) => <InspectionEntry inspection={one} />}
        />
      )}
    </Loaded>
  )
}
