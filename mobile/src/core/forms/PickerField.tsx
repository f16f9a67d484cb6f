import { Picker } from '@react-native-picker/picker'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useCommonText } from '@/core/i18n'
import { size, textStyles, useColors } from '@/core/theme'
import { Button, Sheet } from '@/core/ui'
import type { Option } from './Choice'
import { Field, Opener, useBoxStyle, type Binding, type Labelled } from './Field'

interface Props<Value extends string>
  extends Labelled, Binding<NoInfer<Value> | null, NoInfer<Value>> {
  options: Option<Value>[]
}

/** The system's picker: a wheel in a sheet on iOS, and a dialog on Android. */
export function PickerField<Value extends string>(props: Props<Value>): ReactNode {
  const box = useBoxStyle(props.error)
  return (
    <Field {...props}>
      {Platform.OS === 'ios' ? (
        <Wheel {...props} />
      ) : (
        <View style={box}>
          <SystemPicker {...props} />
        </View>
      )}
    </Field>
  )
}

function Wheel<Value extends string>(props: Props<Value>): ReactNode {
  const t = useCommonText()
  const [open, setOpen] = useState(false)
  const chosen = props.options.find((option) => option.value === props.value)
  return (
    <>
      <Opener
        {...props}
        text={chosen?.label ?? t('choose')}
        empty={!chosen}
        icon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={props.label} dismissible={false} onClose={() => setOpen(false)}>
          <SystemPicker {...props} />
          <Button label={t('done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  )
}

function SystemPicker<Value extends string>(props: Props<Value>): ReactNode {
  const { label, value, onChange, options } = props
  const t = useCommonText()
  const { ink, inkQuiet, card } = useColors()
  const isChosen = options.some((option) => option.value === value)
  const items = isChosen ? options : [{ value: '', label: t('choose') }, ...options]
  return (
    <Picker<Value | ''>
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? ''}
      onValueChange={(picked) => picked !== '' && onChange(picked)}
      dropdownIconColor={inkQuiet}
      itemStyle={{ color: ink }}
      style={Platform.OS !== 'ios' && [styles.inBox, { color: ink, backgroundColor: card }]}
    >
      {items.map((item) => (
        <Picker.Item key={item.value} {...item} />
      ))}
    </Picker>
  )
}

const styles = StyleSheet.create({
  inBox: { ...textStyles.body, flex: 1, minWidth: 0, minHeight: size.touch, borderWidth: 0 },
})
