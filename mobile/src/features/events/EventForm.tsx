import type { HiveEvent } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { ScopeField, VisitNotice } from '@/core/acts'
import type { PlacedHive } from '@/core/data'
import {
  bindPart,
  FormScreen,
  InstantField,
  TextField,
  type Editor,
  type FormPart,
} from '@/core/forms'
import { fullName } from '@/core/hives'
import { useCommonText } from '@/core/i18n'
import { PhotosField } from '@/core/photos'
import type { Details } from './colonyChanges'
import { UndoEvent } from './UndoEvent'
import type { SavedEvent } from './useSavedEvent'
import { useText } from './useText'

type DetailsEditor = FormPart<Details> &
  Pick<Editor<Details, unknown>, 'saving' | 'save' | 'remove'>

interface Props {
  title: string
  hive: PlacedHive
  editor: DetailsEditor
  saved?: SavedEvent
  /** For a treatment, whose photos are its proof of purchase. */
  withoutPhotos?: boolean
  /** Stands above the date. */
  first?: ReactNode
  children?: ReactNode
}

/** What every event has, around the fields of its kind. */
export function EventForm({
  title,
  hive,
  editor,
  saved,
  withoutPhotos,
  first,
  children,
}: Props): ReactNode {
  const t = useText()
  const common = useCommonText()

  function remove({ id, kind }: HiveEvent): void {
    const consequence = kind === 'treatment' || kind === 'colonyChange' ? kind : 'message'
    editor.remove({ title: t('delete.title'), message: t(`delete.${consequence}`) }, (writer) =>
      writer.remove('event', id),
    )
  }

  return (
    <FormScreen
      title={title}
      subtitle={fullName(hive)}
      editor={editor}
      deletion={
        saved?.act === null
          ? { label: t('delete.action'), onPress: () => remove(saved.event) }
          : undefined
      }
    >
      {saved && <ScopeField {...saved.scope} />}
      {first}
      <InstantField label={t('when')} notFuture {...bindPart(editor, 'at')} />
      {saved && <VisitNotice act={saved.act} record={saved.event} />}
      {children}
      <TextField label={common('note')} multiline {...bindPart(editor, 'note')} />
      {!withoutPhotos && <PhotosField {...bindPart(editor, 'photoKeys')} />}
      {saved && <UndoEvent {...saved} editor={editor} />}
    </FormScreen>
  )
}
