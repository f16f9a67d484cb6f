import type { ReactNode } from 'react'
import {
  findEntry,
  findPlacedHive,
  isWorkKind,
  type PlacedHive,
  type SavedEntry,
} from '@/core/data'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { NoteForm } from './NoteForm'
import { PastChangeForm } from './PastChangeForm'
import { useSavedEvent } from './useSavedEvent'
import { WorkForm } from './WorkForm'

interface Props {
  /** As the register opens it: for all its hives, with the legal fields unfolded. */
  unfolded: boolean
}

export function EventScreen({ eventId, unfolded }: Props & { eventId: string }): ReactNode {
  const query = useJournalSnapshot([eventId], async (db) => {
    const entry = await findEntry(db, 'event', eventId)
    if (!entry) return null
    const { otherHiveId } = entry.saved
    return { ...entry, other: otherHiveId ? await findPlacedHive(db, otherHiveId) : null }
  })
  return <Loaded query={query}>{(found) => <EditEvent {...found} unfolded={unfolded} />}</Loaded>
}

interface Found extends SavedEntry<'event'> {
  other: PlacedHive | null
}

function EditEvent({ saved: event, act, hive, other, unfolded }: Props & Found): ReactNode {
  const saved = useSavedEvent(event, act, unfolded ? 'all' : 'one')
  const { kind } = event
  if (isWorkKind(kind))
    return <WorkForm hive={hive} saved={saved} kind={kind} unfolded={unfolded} />
  if (kind === 'note') return <NoteForm hive={hive} saved={saved} />
  return <PastChangeForm hive={hive} saved={saved} other={other} />
}
