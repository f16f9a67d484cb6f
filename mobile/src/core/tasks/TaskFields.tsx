import { REPEATS, type Repeat } from '@broodbook/domain/records'
import { remindAt, REMINDER_OFFSETS } from '@broodbook/domain/tasks'
import type { ReactNode } from 'react'
import { InstantField, optionsOf, PickerField, TextField, type Binding } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { ReminderWarning } from './ReminderWarning'
import { CommonTitles, DaysAhead } from './Shortcuts'
import type { TaskValues } from './taskValues'
import { useText } from './useText'

const REMINDERS = ['none', 'atTime', 'hourBefore', 'dayBefore'] as const
const OFFSETS = { none: null, ...REMINDER_OFFSETS }

interface Props {
  /** Any form whose values include a task's. */
  form: {
    values: TaskValues
    bind(name: 'title' | 'dueAt' | 'note'): Binding<string>
    bind(name: 'reminderOffsetMin'): Binding<number | null>
    bind(name: 'repeat'): Binding<Repeat>
  }
  /** Stands under the title. */
  target?: ReactNode
}

export function TaskFields({ form, target }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const offset = form.bind('reminderOffsetMin')
  const reminderAt = remindAt(form.values)
  return (
    <>
      <TextField label={t('title')} placeholder={t('titlePrompt')} {...form.bind('title')} />
      <CommonTitles {...form.bind('title')} />
      {target}
      <InstantField label={t('due')} {...form.bind('dueAt')} />
      <DaysAhead {...form.bind('dueAt')} />
      <PickerField
        label={t('reminder.label')}
        options={optionsOf(REMINDERS, (name) => t(`reminder.${name}`))}
        value={REMINDERS.find((name) => OFFSETS[name] === offset.value) ?? null}
        onChange={(name) => offset.onChange(OFFSETS[name])}
      />
      {reminderAt !== null && <ReminderWarning at={reminderAt} />}
      <PickerField
        label={t('repeat.label')}
        options={optionsOf(REPEATS, (repeat) => t(`repeat.${repeat}`))}
        {...form.bind('repeat')}
      />
      <TextField label={common('note')} multiline {...form.bind('note')} />
    </>
  )
}
