import X from 'lucide-react-native/icons/x'
import { useEffect, type ReactNode } from 'react'
import { Keyboard, Modal, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useCommonText } from '@/core/i18n'
import { space, useColors } from '@/core/theme'
import { IconButton } from './IconButton'
import { Row } from './layout'
import { Footer, type ScreenProps } from './Screen'
import { Text } from './Text'

type Props = Omit<ScreenProps, 'subtitle'> & { onClose(): void }

/** Covers the whole screen while it is rendered, and leaves the form beneath it as it is. */
export function Cover({ title, actions, footer, onClose, children }: Props): ReactNode {
  const t = useCommonText()
  const { page } = useColors()
  const { top, bottom } = useSafeAreaInsets()

  useEffect(() => Keyboard.dismiss(), [])

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={{ flex: 1, backgroundColor: page, paddingTop: top, paddingBottom: bottom }}
        onAccessibilityEscape={onClose}
      >
        <Row gap="hair" style={{ padding: space.xxs }}>
          <IconButton icon={X} label={t('close')} onPress={onClose} />
          <Text kind="lead" role="heading" grow>
            {title}
          </Text>
          {actions}
        </Row>
        <View style={{ flex: 1 }}>{children}</View>
        {footer ? <Footer>{footer}</Footer> : null}
      </GestureHandlerRootView>
    </Modal>
  )
}
