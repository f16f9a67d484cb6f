import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Line } from 'react-native-svg'
import { corner, size, space } from '@/core/theme'
import { Icon, Row, Text } from '@/core/ui'

export type LegendEntry = { label: string } & (
  | { icon: LucideIcon }
  | { dashes: number[]; color: string }
  | { shape: keyof typeof shapes; color: string }
)

export function Legend({ entries }: { entries: LegendEntry[] }): ReactNode {
  if (entries.length < 2) return null
  return (
    <Row wrap gap="xxs" style={{ columnGap: space.l }}>
      {entries.map((entry) => (
        <Row key={entry.label} gap="xs">
          <Sign entry={entry} />
          <Text kind="caption" tone="inkSoft">
            {entry.label}
          </Text>
        </Row>
      ))}
    </Row>
  )
}

function Sign({ entry }: { entry: LegendEntry }): ReactNode {
  if ('icon' in entry) return <Icon of={entry.icon} tone="inkSoft" size="iconSmall" />
  if ('shape' in entry)
    return <View style={[shapes[entry.shape], { backgroundColor: entry.color }]} />
  return (
    <Svg width={size.icon} height={space.hair}>
      <Line
        x2="100%"
        y1="50%"
        y2="50%"
        stroke={entry.color}
        strokeWidth={space.hair}
        strokeDasharray={entry.dashes}
      />
    </Svg>
  )
}

const shapes = StyleSheet.create({
  line: { width: size.iconSmall, height: space.hair },
  dot: { width: space.s, height: space.s, borderRadius: corner.pill },
  bar: { width: size.dot, height: size.dot, borderRadius: space.hair },
})
