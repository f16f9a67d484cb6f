import { dayOf, startOf } from '@broodbook/domain/dates'
import { set } from 'date-fns/set'
import Calendar from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactNode } from 'react'
import { useCommonText, useFormats } from '@/core/i18n'
import { useServices, type DatePickerProps } from '@/core/services'
import { useNow, useToday } from '@/core/time'
import { Column, IconButton, Row } from '@/core/ui'
import { Field, Opener, type Binding, type Labelled } from './Field'

interface Limits {
  /** For things that have happened. */
  notFuture?: boolean
}

interface DayProps extends Labelled, Limits, Binding<string | null, string> {
  /** Given for an optional day, which then has a button to empty it. */
  onClear?(): void
}

/** A calendar day, as `YYYY-MM-DD`. */
export function DayField({ value, onChange, onClear, notFuture, ...field }: DayProps): ReactNode {
  const t = useCommonText()
  const format = useFormats()
  const today = useToday()
  return (
    <Field {...field}>
      <Row gap="xxs">
        <PickerButton
          title={field.label}
          error={field.error}
          mode="date"
          text={value && format.date(value)}
          value={startOf(value ?? today)}
          notFuture={notFuture}
          onPick={(picked) => onChange(dayOf(picked))}
        />
        {onClear && value !== null && (
          <IconButton icon={X} label={t('clearField', { label: field.label })} onPress={onClear} />
        )}
      </Row>
    </Field>
  )
}

/** An ISO instant. Picking its day keeps its time, and the other way round. */
export function InstantField(props: Labelled & Limits & Binding<string>): ReactNode {
  const { value, onChange, notFuture, ...field } = props
  const t = useCommonText()
  const format = useFormats()
  const instant = new Date(value)
  const change = (parts: Parameters<typeof set>[1]): void =>
    onChange(set(instant, parts).toISOString())
  return (
    <Field {...field}>
      <Row gap="xs" align="stretch">
        <PickerButton
          title={t('date')}
          error={field.error}
          mode="date"
          text={format.day(instant)}
          value={instant}
          notFuture={notFuture}
          onPick={(day) =>
            change({ year: day.getFullYear(), month: day.getMonth(), date: day.getDate() })
          }
        />
        <PickerButton
          title={t('time')}
          mode="time"
          text={format.time(instant)}
          value={instant}
          onPick={(time) =>
            change({
              hours: time.getHours(),
              minutes: time.getMinutes(),
              seconds: 0,
              milliseconds: 0,
            })
          }
        />
      </Row>
    </Field>
  )
}

interface ButtonProps extends Limits, Pick<DatePickerProps, 'title' | 'mode' | 'value' | 'onPick'> {
  text: string | null
  error?: string
}

function PickerButton({ text, error, notFuture, onPick, ...picker }: ButtonProps): ReactNode {
  const t = useCommonText()
  const now = useNow()
  const { DatePicker } = useServices()
  const [open, setOpen] = useState(false)

  function pick(picked: Date): void {
    setOpen(false)
    onPick(picked)
  }

  return (
    <Column grow>
      <Opener
        label={picker.title}
        error={error}
        text={text ?? t('notSet')}
        empty={text === null}
        icon={picker.mode === 'date' ? Calendar : Clock}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          {...picker}
          maximum={notFuture ? now : undefined}
          onPick={pick}
          onCancel={() => setOpen(false)}
        />
      )}
    </Column>
  )
}
