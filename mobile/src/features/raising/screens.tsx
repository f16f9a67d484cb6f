import { and, eq, isNull } from 'drizzle-orm'
import type { ReactNode } from 'react'
import { findEntry, findPlacedHive } from '@/core/data'
import { tasks } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { PlanForm } from './PlanForm'

export function NewPlanScreen({ hiveId }: { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], (db) => findPlacedHive(db, hiveId))
  return <Loaded query={query}>{(hive) => <PlanForm hive={hive} />}</Loaded>
}

export function EditPlanScreen({ planId }: { planId: string }): ReactNode {
  const query = useJournalSnapshot([planId], async (db) => {
    const entry = await findEntry(db, 'queenPlan', planId)
    if (!entry) return null
    const openTasks = await db.$count(tasks, and(eq(tasks.planId, planId), isNull(tasks.doneAt)))
    return { ...entry, saved: { ...entry.saved, reminders: openTasks > 0 } }
  })
  return <Loaded query={query}>{(found) => <PlanForm {...found} />}</Loaded>
}
