import { delay } from 'es-toolkit/promise/delay'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { corner, space, useColors } from '@/core/theme'
import { Column } from './layout'
import { Text } from './Text'

/** Long work awaits the report of each step, which gives the screen a turn to draw it. */
export function useProgress(): [fraction: number, report: (fraction: number) => Promise<void>] {
  const [fraction, setFraction] = useState(0)
  async function report(done: number): Promise<void> {
    setFraction(done)
    await delay(1)
  }
  return [fraction, report]
}

interface Props {
  label: string
  fraction: number
  /** A meter shows a level, where no work is under way. */
  role?: 'progressbar' | 'meter'
}

export function Progress({ label, fraction, role = 'progressbar' }: Props): ReactNode {
  const colors = useColors()
  const percent = Math.round(fraction * 100)
  const bar = { height: space.s, borderRadius: corner.pill }
  return (
    <Column
      accessible
      role={role}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ paddingVertical: space.xs }}
      grow
    >
      <Text kind="strong">{label}</Text>
      <View style={[bar, { backgroundColor: colors.raised }]}>
        <View style={[bar, { backgroundColor: colors.action, width: `${percent}%` }]} />
      </View>
    </Column>
  )
}
