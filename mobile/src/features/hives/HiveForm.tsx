import {
  HIVE_ORIGINS,
  HIVE_STATUSES,
  HIVE_TYPES,
  type Apiary,
  type Hive,
} from '@broodbook/domain/records'
import { useState, type ReactNode } from 'react'
import { removeHive } from '@/core/data'
import { DayField, FormScreen, optionsOf, PickerField, TextField, useEditor } from '@/core/forms'
import { apiaryOptions, KeepRecordsSheet } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { draftKeyOf } from '@/core/journal'
import { leaveDeletedHive } from '@/core/navigation'
import { PlaceChangeFields, StatusChangeFields } from './ChangeFields'
import { hiveSchema, hiveValues, type OpenedHive, type OwnFields } from './hiveValues'
import { addHives, editHive } from './saveHive'
import { SeveralFields } from './SeveralFields'
import { useText } from './useText'

interface Props {
  apiaries: Apiary[]
  initial: OwnFields
  /** The hive being edited. */
  hive?: OpenedHive
  recentTreatments?: number
}

export function HiveForm({ apiaries, initial, hive, recentTreatments = 0 }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  const [warning, setWarning] = useState(false)
  const editor = useEditor({
    schema: hiveSchema,
    initial: hiveValues(initial),
    draftKey: hive ? null : draftKeyOf('hive', initial.apiaryId),
    messages: {
      needs_queen: t('form.needsQueen'),
      undo_move: t('form.undoMove'),
      undo_merge: t('form.undoMerge'),
    },
    write: (writer, values) => (hive ? editHive(writer, hive, values) : addHives(writer, values)),
  })
  const ofFirstColony = hive?.wasRestocked ? t('form.ofFirstColony') : undefined

  function remove({ id, name, apiaryId }: Hive): void {
    editor.remove(
      { title: t('delete.title', { name }), message: t('delete.message') },
      (writer) => removeHive(writer, id),
      () => leaveDeletedHive(apiaryId),
    )
  }

  return (
    <FormScreen
      title={t(hive ? 'edit' : 'new')}
      editor={editor}
      deletion={
        hive && {
          label: t('delete.action'),
          onPress: () => (recentTreatments > 0 ? setWarning(true) : remove(hive)),
        }
      }
    >
      <TextField
        label={t('form.name')}
        autoFocus={!hive}
        autoCorrect={false}
        {...editor.bind('name')}
      />
      <PickerField
        label={term('record.apiary')}
        options={apiaryOptions(apiaries)}
        {...editor.bind('apiaryId')}
      />
      {hive && <PlaceChangeFields hive={hive} form={editor} />}
      <PickerField
        label={t('form.type')}
        options={optionsOf(HIVE_TYPES, (type) => term(`hiveType.${type}`))}
        {...editor.bind('type')}
      />
      <PickerField
        label={t('form.origin')}
        hint={ofFirstColony}
        options={optionsOf(HIVE_ORIGINS, (origin) => term(`hiveOrigin.${origin}`))}
        {...editor.bind('origin')}
      />
      <DayField
        label={t('form.established')}
        hint={ofFirstColony}
        notFuture
        {...editor.bind('establishedOn')}
      />
      <PickerField
        label={t('form.status')}
        options={optionsOf(HIVE_STATUSES, (status) => term(`hiveStatus.${status}`))}
        {...editor.bind('status')}
      />
      {hive ? (
        <StatusChangeFields hive={hive} form={editor} />
      ) : (
        <SeveralFields first={editor.values} {...editor.bind('count')} />
      )}
      {hive && warning && (
        <KeepRecordsSheet
          treatments={recentTreatments}
          onClose={() => setWarning(false)}
          onDelete={() => remove(hive)}
          onMark={(status) => {
            setWarning(false)
            editor.setValues({ status })
            editor.save()
          }}
        />
      )}
    </FormScreen>
  )
}
