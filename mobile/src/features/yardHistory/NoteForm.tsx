import { apiaryNoteFields, type Apiary, type ApiaryNote } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { FormScreen, InstantField, TextField, useEditor } from '@/core/forms'
import { useCommonText, useTerms } from '@/core/i18n'
import { draftKeyOf, findRecord } from '@/core/journal'
import { PhotosField } from '@/core/photos'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { useText } from './useText'

const noteSchema = apiaryNoteFields.refine(
  ({ note, photoKeys }) => note.trim() || photoKeys.length > 0,
  {
    path: ['note'],
    message: 'nothing_noted',
  },
)

export function NewNoteScreen({ apiaryId }: { apiaryId: string }): ReactNode {
  const query = useJournalSnapshot([apiaryId], (db) => findRecord(db, 'apiary', apiaryId))
  return <Loaded query={query}>{(apiary) => <NoteForm apiary={apiary} />}</Loaded>
}

export function EditNoteScreen({ noteId }: { noteId: string }): ReactNode {
  const query = useJournalSnapshot([noteId], async (db) => {
    const saved = await findRecord(db, 'apiaryNote', noteId)
    const apiary = saved && (await findRecord(db, 'apiary', saved.apiaryId))
    return apiary && { apiary, saved }
  })
  return <Loaded query={query}>{(found) => <NoteForm {...found} />}</Loaded>
}

function NoteForm({ apiary, saved }: { apiary: Apiary; saved?: ApiaryNote }): ReactNode {
  const t = useText()
  const term = useTerms()
  const common = useCommonText()
  const editor = useEditor({
    schema: noteSchema,
    initial: apiaryNoteFields.parse(saved ?? { apiaryId: apiary.id, at: new Date().toISOString() }),
    draftKey: saved ? null : draftKeyOf('apiaryNote', apiary.id),
    messages: { nothing_noted: t('nothing') },
    async write(writer, fields) {
      if (saved) await writer.edit('apiaryNote', saved, fields)
      else await writer.create('apiaryNote', fields)
    },
  })

  const remove = ({ id }: ApiaryNote): void =>
    editor.remove({ title: t('delete.title'), message: t('delete.message') }, (writer) =>
      writer.remove('apiaryNote', id),
    )

  return (
    <FormScreen
      title={term('record.apiaryNote')}
      subtitle={apiary.name}
      editor={editor}
      deletion={saved && { label: t('delete.action'), onPress: () => remove(saved) }}
    >
      <TextField label={common('note')} multiline {...editor.bind('note')} />
      <PhotosField {...editor.bind('photoKeys')} />
      <InstantField label={t('when')} notFuture {...editor.bind('at')} />
    </FormScreen>
  )
}
