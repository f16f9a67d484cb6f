import type { HiveEvent } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { ScopeField, VisitNotice } from '@/core/acts'
import type { PlacedHive } from '@/core/data'
import { FormScreen, InstantField, TextField, type Binding, type Editor } from '@/core/forms'
import { fullName } from '@/core/hives'
import { useCommonText } from '@/core/i18n'
import { PhotosField } from '@/core/photos'
import type { Details } from './colonyChanges'
import { UndoEvent } from './UndoEvent'
import type { SavedEvent } from './useSavedEvent'
import { useText } from './useText'

/** An editor over any values that include an event's details. */
interface DetailsEditor extends Pick<
  Editor<Details, unknown>,
  'values' | 'setValues' | 'saving' | 'save' | 'remove'
> {
  bind(name: keyof Details): { error?: string }
}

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

  const bind = <Name extends keyof Details>(name: Name): Binding<Details[Name]> => ({
    value: editor.values[name],
    onChange: (value) => editor.setValues({ [name]: value }),
    error: editor.bind(name).error,
  })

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
      <InstantField label={t('when')} notFuture {...bind('at')} />
      {saved && <VisitNotice act={saved.act} record={saved.event} />}
      {children}
      <TextField label={common('note')} multiline {...bind('note')} />
      {!withoutPhotos && <PhotosField {...bind('photoKeys')} />}
      {saved && <UndoEvent {...saved} editor={editor} />}
    </FormScreen>
  )
}
