import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, Switch, View } from 'react-native'
import { light, size, space, useColors, type Tone } from '@/core/theme'
import { Icon } from './Icon'
import { Column, useHasRoomForIcons } from './layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props {
  title: string
  detail?: string
  icon?: LucideIcon
  tone?: Tone
  /** Shown at the row's end, in place of the arrow. */
  end?: ReactNode
  onPress?(): void
}

/** One row of a `<Card flush>`. */
export function MenuRow({ title, detail, icon, tone, end, onPress }: Props): ReactNode {
  const hasRoom = useHasRoomForIcons()
  const content = (
    <View style={styles.row}>
      {icon && hasRoom && <Icon of={icon} tone={tone ?? 'inkSoft'} />}
      <Column gap="hair" grow>
        <Text kind="strong" tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text kind="small" tone="inkQuiet">
            {detail}
          </Text>
        ) : null}
      </Column>
      {end ?? (onPress && <Icon of={ChevronRight} tone="inkQuiet" />)}
    </View>
  )
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content
}

interface ToggleProps extends Pick<Props, 'title' | 'detail' | 'icon'> {
  value: boolean
  onChange(value: boolean): void
}

/** The whole row is the switch, since the system's own is too small for a glove. */
export function ToggleRow({ value, onChange, ...row }: ToggleProps): ReactNode {
  const colors = useColors()
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <MenuRow
        {...row}
        end={
          <View aria-hidden style={styles.inert}>
            <Switch
              value={value}
              thumbColor={light.card}
              trackColor={{ true: colors.good, false: colors.selected }}
            />
          </View>
        }
      />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.gap,
  },
  inert: { pointerEvents: 'none' },
})
