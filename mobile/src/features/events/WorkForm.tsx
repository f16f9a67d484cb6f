import type { ReactNode } from 'react'
import {
  editWork,
  emptyWork,
  startAct,
  workOf,
  workSchema,
  type PlacedHive,
  type WorkKind,
} from '@/core/data'
import { useConfirmNewDay, useWork, WorkFields } from '@/core/events'
import { useEditor } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { draftKeyOf } from '@/core/journal'
import { EventForm } from './EventForm'
import type { SavedEvent } from './useSavedEvent'
import { WeighLaterButton } from './WeighLaterButton'

interface Props {
  hive: PlacedHive
  kind: WorkKind
  saved?: SavedEvent
  unfolded?: boolean
}

export function WorkForm({ hive, kind, saved, unfolded }: Props): ReactNode {
  const term = useTerms()
  const { messages, confirm, write } = useWork()
  const confirmNewDay = useConfirmNewDay()
  const editor = useEditor({
    schema: workSchema,
    initial: saved ? workOf(saved.event) : emptyWork(kind),
    draftKey: saved ? null : draftKeyOf('event', hive.id, kind),
    messages,
    confirm(work) {
      if (!saved) return confirm([hive], [work])
      const { event, act, scope } = saved
      return confirmNewDay(act && scope.value === 'all' ? act.made.event : [event], work.at)
    },
    write: (writer, work) =>
      saved
        ? editWork(writer, saved.event, work, saved.scope.value)
        : write(startAct(writer), [hive], [work]),
  })
  return (
    <EventForm
      title={term(`eventKind.${kind}`)}
      hive={hive}
      editor={editor}
      saved={saved}
      withoutPhotos={kind === 'treatment'}
    >
      <WorkFields form={editor} saved={saved !== undefined} unfolded={unfolded} />
      {kind === 'harvest' && !saved && <WeighLaterButton hiveId={hive.id} />}
    </EventForm>
  )
}
