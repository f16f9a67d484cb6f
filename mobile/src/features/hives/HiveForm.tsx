import {
  HIVE_ORIGINS,
  HIVE_STATUSES,
  HIVE_TYPES,
  hiveFields,
  type Apiary,
  type Fields,
  type Hive,
} from '@broodbook/domain/records'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { DayField, FormScreen, optionsOf, PickerField, TextField, useEditor } from '@/core/forms'
import { apiaryOptions, KeepRecordsSheet } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { addHives, editHive } from './saveHive'
import { SeveralFields } from './SeveralFields'
import { useText } from './useText'

interface Props {
  apiaries: Apiary[]
  initial: Fields<'hive'>
  /** The hive being edited. */
  hive?: Hive
  recentTreatments?: number
}

export function HiveForm({ apiaries, initial, hive, recentTreatments = 0 }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  const [warning, setWarning] = useState(false)
  const [count, setCount] = useState(1)
  const editor = useEditor({
    schema: hiveFields,
    initial,
    messages: { needs_queen: t('form.needsQueen') },
    write: (writer, fields) =>
      hive ? editHive(writer, hive, fields) : addHives(writer, fields, count),
  })

  function remove({ id, name, apiaryId }: Hive): void {
    editor.remove(
      { title: t('delete.title', { name }), message: t('delete.message') },
      (writer) => writer.remove('hive', id),
      () => (router.canDismiss() ? router.dismiss(2) : router.replace(routes.apiary(apiaryId))),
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
      <PickerField
        label={t('form.type')}
        options={optionsOf(HIVE_TYPES, (type) => term(`hiveType.${type}`))}
        {...editor.bind('type')}
      />
      <PickerField
        label={t('form.origin')}
        options={optionsOf(HIVE_ORIGINS, (origin) => term(`hiveOrigin.${origin}`))}
        {...editor.bind('origin')}
      />
      <DayField label={t('form.established')} notFuture {...editor.bind('establishedOn')} />
      <PickerField
        label={t('form.status')}
        options={optionsOf(HIVE_STATUSES, (status) => term(`hiveStatus.${status}`))}
        {...editor.bind('status')}
      />
      {!hive && <SeveralFields first={editor.values} value={count} onChange={setCount} />}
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
