import { dayOf } from '@broodbook/domain/dates'
import Clock from 'lucide-react-native/icons/clock'
import { useState, type ReactNode } from 'react'
import { InstantField, type Binding } from '@/core/forms'
import { useCommonText, useFormats } from '@/core/i18n'
import { useToday } from '@/core/time'
import { Button, Pill, Sheet } from '@/core/ui'
import { useText } from './useText'

/** The time is nearly always now, so it takes no room in the form. */
export function WhenPill(at: Binding<string>): ReactNode {
  const t = useText()
  const common = useCommonText()
  const format = useFormats()
  const today = useToday()
  const [open, setOpen] = useState(false)
  return (
    <>
      <Pill
        inHeader
        icon={Clock}
        selected={dayOf(at.value) !== today}
        label={`${format.day(at.value)} ${format.time(at.value)}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('when')} onClose={() => setOpen(false)}>
          <InstantField label={t('inspected')} notFuture {...at} />
          <Button label={common('done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  )
}
