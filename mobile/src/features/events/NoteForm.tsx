import type { ReactNode } from 'react'
import { editInAct, type PlacedHive } from '@/core/data'
import { useEditor } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { draftKeyOf } from '@/core/journal'
import { EventForm } from './EventForm'
import { emptyDetails, noteSchema } from './eventValues'
import type { SavedEvent } from './useSavedEvent'

export function NoteForm({ hive, saved }: { hive: PlacedHive; saved?: SavedEvent }): ReactNode {
  const term = useTerms()
  const editor = useEditor({
    schema: noteSchema,
    initial: saved?.event ?? emptyDetails(),
    draftKey: saved ? null : draftKeyOf('event', hive.id, 'note'),
    async write(writer, details) {
      if (saved) await editInAct(writer, 'event', saved.event, details, saved.scope.value)
      else await writer.create('event', { ...details, hiveId: hive.id, kind: 'note' })
    },
  })
  return <EventForm title={term('eventKind.note')} hive={hive} editor={editor} saved={saved} />
}
