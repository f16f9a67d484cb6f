import type { ReactNode } from 'react'
import { ChoiceField, PickerField, TextField, useEditor } from '@/core/forms'
import { apiaryOptions, hiveOptions } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { NEW_HIVE, splitHive, type Split } from './colonyChanges'
import { EventForm } from './EventForm'
import { emptyDetails, splitSchema, type Unanswered } from './eventValues'
import type { Surroundings } from './surroundings'
import { useText } from './useText'

export function SplitForm({ hive, isQueenless, apiaries, others }: Surroundings): ReactNode {
  const t = useText()
  const term = useTerms()
  const initial: Unanswered<Split, 'queenGoes'> = {
    ...emptyDetails(),
    otherHiveId: NEW_HIVE,
    name: '',
    apiaryId: hive.apiaryId,
    queenGoes: isQueenless ? false : null,
  }
  const editor = useEditor({
    schema: splitSchema,
    initial,
    messages: { before_queen: t('beforeQueen'), needs_profile: t('needsProfile') },
    write: (writer, split) => splitHive(writer, hive, split),
  })
  return (
    <EventForm title={t('split.title')} hive={hive} editor={editor}>
      {others.length > 0 && (
        <PickerField
          label={t('split.into')}
          options={[{ value: NEW_HIVE, label: t('split.newHive') }, ...hiveOptions(others)]}
          {...editor.bind('otherHiveId')}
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
    </EventForm>
  )
}
