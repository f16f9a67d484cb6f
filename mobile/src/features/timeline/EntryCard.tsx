import type { ReactNode } from 'react'
import { BoxEntry } from './BoxEntry'
import { CountEntry } from './CountEntry'
import { EventEntry } from './EventEntry'
import { InspectionEntry } from './InspectionEntry'
import type { Entry } from './page'
import { PlanEntry } from './PlanEntry'
import { ObservationEntry, QueenEntry } from './QueenEntries'
import { TakeEntry } from './TakeEntry'
import { WeighingEntry } from './WeighingEntry'

export function EntryCard({ entry }: { entry: Entry }): ReactNode {
  if (entry.type === 'inspection') return <InspectionEntry {...entry} />
  if (entry.type === 'event') return <EventEntry {...entry} />
  if (entry.type === 'take') return <TakeEntry {...entry} />
  if (entry.type === 'boxChange') return <BoxEntry {...entry} />
  if (entry.type === 'count') return <CountEntry {...entry} />
  if (entry.type === 'weighing') return <WeighingEntry {...entry} />
  if (entry.type === 'queenPlan') return <PlanEntry {...entry} />
  if (entry.type === 'observation') return <ObservationEntry {...entry} />
  return <QueenEntry {...entry} />
}
