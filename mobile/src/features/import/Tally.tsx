import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import type { Tone } from '@/core/theme'
import { Card, MenuRow, Text } from '@/core/ui'

export interface TallyLine {
  title: string
  count: number
  detail?: string
  tone?: Tone
}

/** Counts in a card. Those that are zero are left out. */
export function Tally({ lines }: { lines: TallyLine[] }): ReactNode {
  const format = useFormats()
  return (
    <Card flush>
      {lines
        .filter(({ count }) => count > 0)
        .map(({ count, ...line }) => (
          <MenuRow
            key={line.title}
            {...line}
            end={
              <Text kind="lead" tone={line.tone}>
                {format.number(count)}
              </Text>
            }
          />
        ))}
    </Card>
  )
}
