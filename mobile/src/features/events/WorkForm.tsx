import { dayOf } from '@broodbook/domain/dates'
import type { HiveEvent } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import {
  editWork,
  emptyWork,
  workOf,
  workSchema,
  type PlacedHive,
  type WorkKind,
} from '@/core/data'
import { useWork, WorkFields } from '@/core/events'
import { useEditor } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { EventForm } from './EventForm'

interface Props {
  hive: PlacedHive
  kind: WorkKind
  event?: HiveEvent
  unfolded?: boolean
}

export function WorkForm({ hive, kind, event, unfolded }: Props): ReactNode {
  const term = useTerms()
  const { messages, confirm, write } = useWork()
  const editor = useEditor({
    schema: workSchema,
    initial: event ? workOf(event) : emptyWork(kind),
    messages,
    async confirm(work) {
      const keepsItsDay = event !== undefined && dayOf(event.at) === dayOf(work.at)
      return keepsItsDay || confirm([hive], [work])
    },
    write: (writer, work) =>
      event ? editWork(writer, event, work) : write(writer, [hive], [work]),
  })
  return (
    <EventForm
      title={term(`eventKind.${kind}`)}
      hive={hive}
      editor={editor}
      event={event}
      withoutPhotos={kind === 'treatment'}
    >
      <WorkFields form={editor} saved={event !== undefined} unfolded={unfolded} />
    </EventForm>
  )
}
