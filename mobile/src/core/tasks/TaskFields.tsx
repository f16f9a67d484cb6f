import { REPEATS } from '@broodbook/domain/records'
import { remindAt, REMINDER_OFFSETS } from '@broodbook/domain/tasks'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactNode } from 'react'
import { InstantField, optionsOf, PickerField, TextField, type Binding } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { useNow } from '@/core/time'
import { Notice } from '@/core/ui'
import { useText } from './locales'
import type { TaskValues } from './taskValues'

const REMINDERS = ['none', 'atTime', 'hourBefore', 'dayBefore'] as const
const OFFSETS = { none: null, ...REMINDER_OFFSETS }

interface Props {
  /** Any form whose values include a task's. */
  form: {
    values: TaskValues
    bind<Name extends keyof TaskValues>(name: Name): Binding<TaskValues[Name]>
  }
  /** Stands under the title. */
  target?: ReactNode
}

export function TaskFields({ form, target }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const now = useNow()
  const offset = form.bind('reminderOffsetMin')
  const reminderAt = remindAt(form.values)
  return (
    <>
      <TextField label={t('title')} placeholder={t('titleExample')} {...form.bind('title')} />
      {target}
      <InstantField label={t('due')} {...form.bind('dueAt')} />
      <PickerField
        label={t('reminder.label')}
        options={optionsOf(REMINDERS, (name) => t(`reminder.${name}`))}
        value={REMINDERS.find((name) => OFFSETS[name] === offset.value) ?? null}
        onChange={(name) => offset.onChange(OFFSETS[name])}
      />
      {reminderAt !== null && reminderAt <= now.toISOString() && (
        <Notice icon={BellOff} message={t('reminder.past')} />
      )}
      <PickerField
        label={t('repeat.label')}
        options={optionsOf(REPEATS, (repeat) => t(`repeat.${repeat}`))}
        {...form.bind('repeat')}
      />
      <TextField label={common('note')} multiline {...form.bind('note')} />
    </>
  )
}
