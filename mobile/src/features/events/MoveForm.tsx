import type { ReactNode } from 'react'
import type { z } from 'zod'
import { moveHives, startAct } from '@/core/data'
import { PickerField, TextField, useEditor } from '@/core/forms'
import { apiaryOptions, FoulbroodCheck } from '@/core/hives'
import { draftKeyOf } from '@/core/journal'
import { EventForm } from './EventForm'
import { emptyDetails, moveSchema, type Unanswered } from './eventValues'
import type { Surroundings } from './surroundings'
import { useText } from './useText'

export function MoveForm({ hive, apiaries }: Surroundings): ReactNode {
  const t = useText()
  const initial: Unanswered<z.output<typeof moveSchema>, 'apiaryId'> = {
    ...emptyDetails(),
    apiaryId: null,
    name: hive.name,
  }
  const editor = useEditor({
    schema: moveSchema,
    initial,
    draftKey: draftKeyOf('event', hive.id, 'moved'),
    write: (writer, { apiaryId, name, ...details }) =>
      moveHives(startAct(writer), [{ id: hive.id, name }], apiaryId, details),
  })
  return (
    <EventForm title={t('moved.title')} hive={hive} editor={editor}>
      <FoulbroodCheck apiaryIds={[hive.apiaryId, editor.values.apiaryId]} />
      <PickerField
        label={t('moved.to')}
        options={apiaryOptions(apiaries.filter(({ id }) => id !== hive.apiaryId))}
        {...editor.bind('apiaryId')}
      />
      <TextField label={t('moved.name')} autoCorrect={false} {...editor.bind('name')} />
    </EventForm>
  )
}
