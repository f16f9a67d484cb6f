import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { TextField, type TextFieldProps } from '@/core/forms'
import { space } from '@/core/theme'
import { IconButton } from '@/core/ui'
import { useText } from './useText'

type Props = Omit<TextFieldProps, 'label'> & { label?: string }

export function EmailField(props: Props): ReactNode {
  const t = useText()
  return (
    <TextField
      label={t('email')}
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  )
}

export function PasswordField({ isNew, ...props }: Props & { isNew: boolean }): ReactNode {
  const t = useText()
  const [shown, setShown] = useState(false)
  return (
    <TextField
      label={t('password')}
      hint={isNew ? t('passwordHint') : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      end={
        <View style={{ marginRight: -space.gap }}>
          <IconButton
            icon={shown ? EyeOff : Eye}
            label={t(shown ? 'hidePassword' : 'showPassword')}
            tone="inkQuiet"
            onPress={() => setShown(!shown)}
          />
        </View>
      }
      {...props}
    />
  )
}
