import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCommonText } from '@/core/i18n'
import { corner, size, space, useColors } from '@/core/theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface Tab {
  route: string
  label: string
  icon: LucideIcon
  /** How many things wait there. */
  waiting?: number
}

export function PillTabs(props: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const { tabs, state, navigation, insets } = props
  const { card } = useColors()
  const current = state.routes[state.index]?.name
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: card, paddingBottom: insets.bottom + space.s }]}
    >
      {tabs.map((tab) => (
        <TabButton
          key={tab.route}
          {...tab}
          selected={tab.route === current}
          onPress={() => navigation.navigate(tab.route)}
        />
      ))}
    </View>
  )
}

function TabButton(props: Tab & { selected: boolean; onPress(): void }): ReactNode {
  const { label, icon, waiting = 0, selected, onPress } = props
  const t = useCommonText()
  const colors = useColors()
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={waiting > 0 ? t('waiting', { label, count: waiting }) : label}
      onPress={onPress}
      style={[styles.tab, selected && [styles.selected, { backgroundColor: colors.selected }]]}
    >
      <View>
        <Icon of={icon} tone={selected ? 'ink' : 'inkQuiet'} />
        {waiting > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.attention }]}>
            <Text
              kind="caption"
              tone="onAction"
              allowFontScaling={false}
              numberOfLines={1}
              centered
            >
              {waiting > 9 ? '9+' : waiting}
            </Text>
          </View>
        )}
      </View>
      {selected && (
        <Text kind="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: space.s, paddingHorizontal: space.s },
  tab: {
    flexGrow: 1,
    minWidth: size.touch,
    height: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    borderRadius: corner.m,
  },
  selected: { flexShrink: 1, paddingHorizontal: space.s, borderRadius: corner.pill },
  badge: {
    position: 'absolute',
    top: -space.gap,
    right: -space.s,
    width: space.xl,
    borderRadius: corner.pill,
  },
})
