import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import { useEffect, useState, type ReactNode } from 'react'
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useCommonText } from '@/core/i18n'
import { corner, durationMs, space, useColors } from '@/core/theme'
import { IconButton } from './IconButton'
import { Column, Row } from './layout'
import { Text } from './Text'
import { useSingleTap } from './useSingleTap'

interface Props {
  title: string
  onClose(): void
  /** False keeps a drag or a tap outside from closing it: for a wheel, or for typed text. */
  dismissible?: boolean
  children: ReactNode
}

/** Open while it is rendered. The system's modal keeps it above headers and gives it Back. */
export function Sheet({ title, onClose, dismissible = true, children }: Props): ReactNode {
  const t = useCommonText()
  const colors = useColors()
  const { top, bottom } = useSafeAreaInsets()
  // Were this to change, the library would mount the content anew, in the middle of typing.
  const [dragsByContent] = useState(dismissible)

  useEffect(() => Keyboard.dismiss(), [])

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
          <BottomSheet
            accessible={false}
            onClose={onClose}
            enablePanDownToClose={dismissible}
            enableContentPanningGesture={dragsByContent}
            topInset={top + space.xxl}
            animationConfigs={ANIMATION}
            backdropComponent={dismissible ? ClosingBackdrop : InertBackdrop}
            backgroundComponent={Background}
            backgroundStyle={{ backgroundColor: colors.page, borderColor: colors.raised }}
            handleComponent={Handle}
            handleIndicatorStyle={{ backgroundColor: colors.selected }}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Row style={styles.header}>
                <Text kind="title" role="heading" grow>
                  {title}
                </Text>
                <IconButton icon={X} label={t('close')} onPress={onClose} />
              </Row>
              <Column style={{ paddingHorizontal: space.l, paddingBottom: bottom + space.l }}>
                {children}
              </Column>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const ANIMATION = { duration: durationMs.slow }
const BACKDROP = { appearsOnIndex: 0, disappearsOnIndex: -1, opacity: 0.6, accessible: false }

// The library's own would close the sheet on the second tap of the two that opened it.
function ClosingBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const close = useSingleTap(useBottomSheet().close)
  return (
    <BottomSheetBackdrop {...props} {...BACKDROP} pressBehavior="none">
      <Pressable accessible={false} onPress={close} style={styles.fill} />
    </BottomSheetBackdrop>
  )
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} {...BACKDROP} pressBehavior="none" />
}

// Screen readers would announce the library's own background and handle, in English.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />
}

function Handle(props: BottomSheetHandleProps): ReactNode {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: { borderRadius: corner.l, borderWidth: 1, pointerEvents: 'none' },
  header: { paddingLeft: space.l, paddingRight: space.xxs },
})
