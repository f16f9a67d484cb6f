import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { Platform } from 'react-native'
import { useCommonText } from '@/core/i18n'
import { useServices, type DatePickerProps } from '@/core/services'
import { usePreferences } from '@/core/session'
import { useColors } from '@/core/theme'
import { Button, Column, Sheet } from '@/core/ui'

function AndroidDialog({ mode, value, maximum, onPick, onCancel }: DatePickerProps): ReactNode {
  const { hour12 } = useServices()
  // The library's component opens its dialog anew on each render, which would undo a choice.
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate: maximum,
      is24Hour: !hour12,
      onValueChange: (_event, picked) => onPick(picked),
      onDismiss: onCancel,
      // The field would otherwise count its picker as open, and never open it again.
      onError: onCancel,
    }),
  )
  useEffect(() => {
    open()
  }, [])
  return null
}

function IosSheet({ title, mode, value, maximum, onPick, onCancel }: DatePickerProps): ReactNode {
  const t = useCommonText()
  const { locale } = usePreferences()
  // The wheel takes its clock from the locale that it is given.
  const english = useServices().hour12 && mode === 'time' ? 'en-US' : 'en-GB'
  const { attentionEdge } = useColors()
  const [picked, setPicked] = useState(value)
  return (
    <Sheet title={title} dismissible={false} onClose={onCancel}>
      <Column align="center">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={locale === 'en' ? english : locale}
          accentColor={attentionEdge}
          value={picked}
          maximumDate={maximum}
          onValueChange={(_event, date) => setPicked(date)}
        />
      </Column>
      <Button label={t('done')} onPress={() => onPick(picked)} />
    </Sheet>
  )
}

export const DatePicker = Platform.OS === 'ios' ? IosSheet : AndroidDialog
