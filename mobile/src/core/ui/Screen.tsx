import { Stack } from 'expo-router'
import { HeaderHeightContext } from 'expo-router/react-navigation'
import { use, type ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AccountContext } from '@/core/session'
import { size, space, textStyles } from '@/core/theme'
import { Row } from './layout'
import { PartialBanner } from './partial'
import { Text } from './Text'
import { ToastDock } from './ToastDock'

export interface ScreenProps {
  title: string
  subtitle?: string
  /** A title too long for the header then stands under it, and is not cut short. */
  wholeTitle?: boolean
  /** Buttons at the end of the header. */
  actions?: ReactNode
  /** The main buttons, pinned above the keyboard and the home bar. */
  footer?: ReactNode
  children: ReactNode
}

/** On the wide side, since the system's header cannot be measured before it is drawn. */
const LETTER_WIDTH = textStyles.lead.fontSize * 0.6

/** A pushed screen, under the system's header. */
export function Screen(props: ScreenProps): ReactNode {
  const { title, subtitle, wholeTitle, actions, footer, children } = props
  const { bottom } = useSafeAreaInsets()
  const isSignedIn = use(AccountContext) !== null
  const headerHeight = use(HeaderHeightContext) ?? 0
  // The system's header does not shorten a title of our own, so it leaves the buttons their room.
  const maxWidth = useWindowDimensions().width - size.touch * (actions ? 4 : 2.5)
  const standsBelow = wholeTitle === true && title.length * LETTER_WIDTH > maxWidth

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - bottom}
      style={styles.fill}
    >
      <Stack.Screen
        options={{
          title,
          headerRight: actions ? () => <Row gap="hair">{actions}</Row> : undefined,
          headerTitle: () => (
            <View style={{ maxWidth }}>
              {!standsBelow && (
                <Text kind="lead" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                  {title}
                </Text>
              )}
              {subtitle ? (
                <Text kind="caption" tone="inkQuiet" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
          ),
        }}
      />
      {standsBelow && (
        <Text kind="lead" role="heading" maxFontSizeMultiplier={1.3} style={styles.below}>
          {title}
        </Text>
      )}
      {isSignedIn && <PartialBanner />}
      <View style={styles.fill}>{children}</View>
      <ToastDock />
      {footer ? <Footer>{footer}</Footer> : null}
      <View style={{ height: bottom }} />
    </KeyboardAvoidingView>
  )
}

/** One of the five tabs, under a large title. */
export function TabScreen({
  title,
  actions,
  footer,
  children,
}: Omit<ScreenProps, 'subtitle'>): ReactNode {
  const { top } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Row gap="hair" style={[styles.tabHeader, { marginTop: top + space.s }]}>
        <Text kind="display" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3} grow>
          {title}
        </Text>
        {actions}
      </Row>
      <View style={styles.fill}>{children}</View>
      <ToastDock />
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  )
}

export function Footer({ children }: { children: ReactNode }): ReactNode {
  return <Row style={styles.footer}>{children}</Row>
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  below: { paddingHorizontal: space.l, paddingBottom: space.xs },
  tabHeader: { minHeight: size.row, paddingLeft: space.l, paddingRight: space.xxs },
  footer: { flexWrap: 'wrap', paddingHorizontal: space.l, paddingVertical: space.gap },
})
