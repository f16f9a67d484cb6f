import type { ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'
import { corner, size, space, useColors } from '@/core/theme'
import { Row } from './layout'
import { Pill } from './Pill'
import { Text } from './Text'

interface Message {
  text: string
  failure?: boolean
  action?: { label: string; onPress(): void }
}

export function showToast(message: Message): void {
  const lingers = message.failure || message.action
  Toast.show({ type: 'message', props: message, visibilityTime: lingers ? 8000 : 3000 })
  AccessibilityInfo.announceForAccessibility(message.text)
}

function MessageToast({ text, failure, action }: Message): ReactNode {
  const colors = useColors()
  return (
    <Row style={[styles.toast, { backgroundColor: failure ? colors.danger : colors.action }]}>
      <Text kind="strong" tone="onAction" grow>
        {text}
      </Text>
      {action && (
        <Pill
          label={action.label}
          onPress={() => {
            Toast.hide()
            action.onPress()
          }}
        />
      )}
    </Row>
  )
}

const config: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <MessageToast {...props} />,
}

/** Toasts stand clear of the tab bar and of a screen's pinned buttons. */
export function ToastHost(): ReactNode {
  const clearance = useSafeAreaInsets().bottom + size.row + space.xxl
  return (
    <Toast
      type="message"
      config={config}
      position="bottom"
      bottomOffset={clearance}
      keyboardOffset={clearance}
    />
  )
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: size.row,
    marginHorizontal: space.l,
    paddingVertical: space.xs,
    paddingLeft: space.l,
    paddingRight: space.s,
    borderRadius: corner.l,
  },
})
