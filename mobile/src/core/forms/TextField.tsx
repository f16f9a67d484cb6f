import { useState, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { size, space, textStyles, useColors } from '@/core/theme'
import { Field, useBoxStyle, type Binding, type Labelled } from './Field'

export type TextFieldProps = Labelled &
  Binding<string | null, string> &
  Omit<TextInputProps, 'value' | 'onChange'> & {
    /** Shown at the end of the box, such as a unit. */
    end?: ReactNode
    ref?: Ref<TextInput>
  }

/** The box alone, for a search or a message. Its label is only spoken. */
export function TextBox({
  label,
  value,
  onChange,
  error,
  end,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const colors = useColors()
  const [focused, setFocused] = useState(false)
  return (
    <View style={useBoxStyle(error, focused)}>
      <TextInput
        {...input}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholderTextColor={colors.inkQuiet}
        style={[styles.input, { color: colors.ink }, style]}
      />
      {end}
    </View>
  )
}

export function TextField({ hint, ...box }: TextFieldProps): ReactNode {
  return (
    <Field label={box.label} hint={hint} error={box.error}>
      {/* iOS brings a field out from under the keyboard only if the field itself cannot scroll. */}
      <TextBox {...box} scrollEnabled={false} style={box.multiline && styles.tall} />
    </Field>
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingVertical: space.m,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  tall: { minHeight: size.touch * 2, textAlignVertical: 'top' },
})
