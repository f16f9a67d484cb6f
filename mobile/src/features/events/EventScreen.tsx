import type { ReactNode } from 'react'
import { findActOf, findPlacedHive, isWorkKind, type PlacedHive } from '@/core/data'
import { findRecord } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { NoteForm } from './NoteForm'
import { PastChangeForm } from './PastChangeForm'
import { useSavedEvent, type SavedEvent } from './useSavedEvent'
import { WorkForm } from './WorkForm'

interface Props {
  /** As the register opens it: for all its hives, with the legal fields unfolded. */
  unfolded: boolean
}

export function EventScreen({ eventId, unfolded }: Props & { eventId: string }): ReactNode {
  const query = useJournalSnapshot([eventId], async (db) => {
    const event = await findRecord(db, 'event', eventId)
    const hive = event && (await findPlacedHive(db, event.hiveId))
    const other = event?.otherHiveId ? await findPlacedHive(db, event.otherHiveId) : null
    return hive && { event, hive, other, act: await findActOf(db, event) }
  })
  return <Loaded query={query}>{(found) => <EditEvent {...found} unfolded={unfolded} />}</Loaded>
}

interface Found extends Pick<SavedEvent, 'event' | 'act'> {
  hive: PlacedHive
  other: PlacedHive | null
}

function EditEvent({ event, act, hive, other, unfolded }: Props & Found): ReactNode {
  const saved = useSavedEvent(event, act, unfolded ? 'all' : 'one')
  const { kind } = event
  if (isWorkKind(kind))
    return <WorkForm hive={hive} saved={saved} kind={kind} unfolded={unfolded} />
  if (kind === 'note') return <NoteForm hive={hive} saved={saved} />
  return <PastChangeForm hive={hive} saved={saved} other={other} />
}
