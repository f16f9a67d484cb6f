import type { ReactNode } from 'react'
import { findPlacedHive, isWorkKind } from '@/core/data'
import { findRecord } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { NoteForm } from './NoteForm'
import { PastChangeForm } from './PastChangeForm'
import { WorkForm } from './WorkForm'

interface Props {
  eventId: string
  /** Starts with a treatment's legal fields unfolded. */
  unfolded: boolean
}

export function EventScreen({ eventId, unfolded }: Props): ReactNode {
  const query = useJournalSnapshot([eventId], async (db) => {
    const event = await findRecord(db, 'event', eventId)
    const hive = event && (await findPlacedHive(db, event.hiveId))
    const other = event?.otherHiveId ? await findPlacedHive(db, event.otherHiveId) : null
    return hive && { event, hive, other }
  })
  return (
    <Loaded query={query}>
      {(found) => {
        const { kind } = found.event
        if (isWorkKind(kind)) return <WorkForm {...found} kind={kind} unfolded={unfolded} />
        return kind === 'note' ? <NoteForm {...found} /> : <PastChangeForm {...found} />
      }}
    </Loaded>
  )
}
