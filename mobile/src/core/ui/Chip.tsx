import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { corner, space, useColors, type Status } from '@/core/theme'
import { Icon } from './Icon'
import { Row } from './layout'
import { Text } from './Text'

export interface ChipProps {
  label: string
  status?: Status
  icon?: LucideIcon
  /** For a screen reader, where the colour says more than the label. */
  spoken?: string
  /** For a tile. */
  small?: boolean
}

/** A small fact or status. For something to tap, use `Pill`. */
export function Chip({ label, status, icon, spoken, small }: ChipProps): ReactNode {
  const colors = useColors()
  const tone = status ?? 'inkSoft'
  return (
    <Row
      gap="xxs"
      style={[
        styles.chip,
        small && styles.small,
        { backgroundColor: colors[status ? (`${status}Tint` as const) : 'raised'] },
      ]}
    >
      {icon && <Icon of={icon} tone={tone} size="iconSmall" />}
      <Text kind={small ? 'caption' : 'label'} tone={tone} aria-label={spoken} numberOfLines={2}>
        {label}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.gap,
    paddingVertical: space.xxs,
    borderRadius: corner.l,
  },
  small: { paddingHorizontal: space.s },
})
