import type { ReactNode } from 'react'
import { startAct } from '@/core/data'
import { ChoiceField, PickerField, TextField, useEditor } from '@/core/forms'
import { apiaryOptions, hiveOptions, HivePicker } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { draftKeyOf } from '@/core/journal'
import { NEW_HIVE, splitHive, type Split } from './colonyChanges'
import { EventForm } from './EventForm'
import { emptyDetails, splitSchema, type Unanswered } from './eventValues'
import type { Surroundings } from './surroundings'
import { useText } from './useText'

export function SplitForm({
  hive,
  isQueenless,
  apiaries,
  others,
  freeName,
}: Surroundings): ReactNode {
  const t = useText()
  const term = useTerms()
  const initial: Unanswered<Required<Split>, 'queenGoes'> = {
    ...emptyDetails(),
    otherHiveId: NEW_HIVE,
    name: freeName,
    apiaryId: hive.apiaryId,
    queenGoes: isQueenless ? false : null,
    otherQueenStays: null,
  }
  const editor = useEditor({
    schema: splitSchema,
    initial,
    draftKey: draftKeyOf('event', hive.id, 'split'),
    messages: { one_queen: t('split.oneQueen'), needs_profile: t('needsProfile') },
    write: (writer, split) => splitHive(startAct(writer), hive.id, split),
  })
  const other = others.find(({ id }) => id === editor.values.otherHiveId)
  const otherQueen = editor.bind('otherQueenStays')
  return (
    <EventForm title={t('split.title')} hive={hive} editor={editor}>
      {others.length > 0 && (
        <HivePicker
          label={t('split.into')}
          options={[{ value: NEW_HIVE, label: t('split.newHive') }, ...hiveOptions(others)]}
          {...editor.bind('otherHiveId')}
          onChange={(otherHiveId) => editor.setValues({ otherHiveId, otherQueenStays: null })}
        />
      )}
      {editor.values.otherHiveId === NEW_HIVE && (
        <>
          <TextField label={t('split.name')} autoCorrect={false} {...editor.bind('name')} />
          {apiaries.length > 1 && (
            <PickerField
              label={term('record.apiary')}
              options={apiaryOptions(apiaries)}
              {...editor.bind('apiaryId')}
            />
          )}
        </>
      )}
      {!isQueenless && (
        <ChoiceField
          label={t('split.queen')}
          options={[
            { value: false, label: hive.name },
            { value: true, label: t('split.otherHalf') },
          ]}
          {...editor.bind('queenGoes')}
        />
      )}
      {other && (other.status === 'active' || otherQueen.error !== undefined) && (
        <ChoiceField
          label={t('split.otherQueen', { name: other.name })}
          options={[
            { value: true, label: t('split.sheStays') },
            { value: false, label: t('split.sheGoes') },
          ]}
          {...otherQueen}
        />
      )}
    </EventForm>
  )
}
