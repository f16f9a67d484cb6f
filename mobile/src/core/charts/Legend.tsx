import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { corner, size, space } from '@/core/theme'
import { Icon, Row, Text } from '@/core/ui'

export type LegendEntry = { label: string } & (
  { icon: LucideIcon } | { shape: keyof typeof shapes; color: string }
)

export function Legend({ entries }: { entries: LegendEntry[] }): ReactNode {
  if (entries.length < 2) return null
  return (
    <Row wrap gap="xxs" style={{ columnGap: space.l }}>
      {entries.map((entry) => (
        <Row key={entry.label} gap="xs">
          {'icon' in entry ? (
            <Icon of={entry.icon} tone="inkSoft" size="iconSmall" />
          ) : (
            <View style={[shapes[entry.shape], { backgroundColor: entry.color }]} />
          )}
          <Text kind="caption" tone="inkSoft">
            {entry.label}
          </Text>
        </Row>
      ))}
    </Row>
  )
}

const shapes = StyleSheet.create({
  line: { width: size.iconSmall, height: space.hair },
  dot: { width: space.s, height: space.s, borderRadius: corner.pill },
  bar: { width: size.dot, height: size.dot, borderRadius: space.hair },
})
