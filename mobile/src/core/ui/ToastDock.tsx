import { useIsFocused } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Toast from 'react-native-toast-message'
import { corner, size, space, useColors } from '@/core/theme'
import { Row } from './layout'
import { Pill } from './Pill'
import { Text } from './Text'
import { hideToast, useToastMessage, type ToastMessage } from './toasts'

/** A toast gets room of its own between a screen's body and its buttons, and so covers neither. */
export function ToastDock(): ReactNode {
  const message = useToastMessage()
  return useIsFocused() && message && <Docked message={message} />
}

function Docked({ message }: { message: ToastMessage }): ReactNode {
  const [height, setHeight] = useState<number>(size.row)
  useEffect(() => Toast.show({ type: 'message', onHide: hideToast }), [message])

  const draw = (): ReactNode => (
    <View style={styles.wide} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Message {...message} />
    </View>
  )
  return (
    <View style={{ height, overflow: 'hidden' }}>
      <Toast
        type="message"
        config={{ message: draw }}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        autoHide={false}
      />
    </View>
  )
}

function Message({ text, failure, action }: ToastMessage): ReactNode {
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
            hideToast()
            action.onPress()
          }}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  wide: { alignSelf: 'stretch', paddingHorizontal: space.l, paddingVertical: space.xs },
  toast: {
    minHeight: size.row,
    paddingVertical: space.xs,
    paddingLeft: space.l,
    paddingRight: space.s,
    borderRadius: corner.l,
  },
})
