import type { HiveEvent } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import type { PlacedHive } from '@/core/data'
import { useEditor } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { EventForm } from './EventForm'
import { emptyDetails, noteSchema } from './eventValues'

export function NoteForm({ hive, event }: { hive: PlacedHive; event?: HiveEvent }): ReactNode {
  const term = useTerms()
  const editor = useEditor({
    schema: noteSchema,
    initial: event ?? emptyDetails(),
    async write(writer, details) {
      if (event) await writer.edit('event', event, details)
      else await writer.create('event', { ...details, hiveId: hive.id, kind: 'note' })
    },
  })
  return <EventForm title={term('eventKind.note')} hive={hive} editor={editor} event={event} />
}
