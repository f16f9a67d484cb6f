import { format } from 'date-fns/format'
import { parse } from 'date-fns/parse'
import { useState, type ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import type { DatePickerProps, Question } from '@/core/services'
import { Button, Sheet } from '@/core/ui'

export async function confirm({ title, message }: Question): Promise<boolean> {
  return window.confirm([title, message].filter(Boolean).join('\n\n'))
}

export function DatePicker({
  title,
  mode,
  value,
  maximum,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const t = useCommonText()
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'
  const [text, setText] = useState(format(value, pattern))
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={text}
        max={maximum && format(maximum, pattern)}
        onChange={(event) => setText(event.target.value)}
        style={{ fontSize: 20, padding: 12 }}
      />
      <Button
        label={t('done')}
        disabled={!text}
        onPress={() => onPick(parse(text, pattern, value))}
      />
    </Sheet>
  )
}
