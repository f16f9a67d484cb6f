import { and, eq, isNull } from 'drizzle-orm'
import type { ReactNode } from 'react'
import { findActOf, findPlacedHive } from '@/core/data'
import { findRecord, tasks } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { PlanForm } from './PlanForm'

export function NewPlanScreen({ hiveId }: { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], (db) => findPlacedHive(db, hiveId))
  return <Loaded query={query}>{(hive) => <PlanForm hive={hive} />}</Loaded>
}

export function EditPlanScreen({ planId }: { planId: string }): ReactNode {
  const query = useJournalSnapshot([planId], async (db) => {
    const plan = await findRecord(db, 'queenPlan', planId)
    const hive = plan && (await findPlacedHive(db, plan.hiveId))
    if (!hive) return null
    const openTasks = await db.$count(tasks, and(eq(tasks.planId, planId), isNull(tasks.doneAt)))
    return { hive, saved: { ...plan, reminders: openTasks > 0 }, act: await findActOf(db, plan) }
  })
  return <Loaded query={query}>{(found) => <PlanForm {...found} />}</Loaded>
}
