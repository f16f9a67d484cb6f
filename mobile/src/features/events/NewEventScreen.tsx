import type { ReactNode } from 'react'
import { findPlacedHive, isWorkKind } from '@/core/data'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { NewChange } from './NewChange'
import { NoteForm } from './NoteForm'
import { WorkForm } from './WorkForm'

interface Props {
  hiveId: string
  /** A note, unless it names another kind. */
  kind?: string
}

export function NewEventScreen(props: Props): ReactNode {
  return props.kind === 'colonyChange' ? <NewChange {...props} /> : <NewWorkOrNote {...props} />
}

function NewWorkOrNote({ hiveId, kind }: Props): ReactNode {
  const query = useJournalSnapshot([hiveId], (db) => findPlacedHive(db, hiveId))
  return (
    <Loaded query={query}>
      {(hive) =>
        isWorkKind(kind) ? <WorkForm hive={hive} kind={kind} /> : <NoteForm hive={hive} />
      }
    </Loaded>
  )
}
