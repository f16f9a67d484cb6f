import type { DayOutlook } from '@broodbook/domain/weather'
import { upperFirst } from 'es-toolkit/string/upperFirst'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { space } from '@/core/theme'
import { Column, Icon, Row, Text } from '@/core/ui'
import { iconFor, toneFor } from './look'
import { useWording } from './useWording'

export function Days({ days }: { days: DayOutlook[] }): ReactNode {
  const formats = useFormats()
  const say = useWording()
  return (
    <Column gap="s" style={{ padding: space.l, paddingBottom: space.xs }}>
      {days.map((day, index) => (
        <Row key={day.day} gap="m" accessible>
          <Icon of={iconFor(day.obstacle)} tone={toneFor(day.rating)} />
          <Column gap="hair" grow>
            <Row justify="space-between" gap="hair" wrap>
              <Text kind="label">
                {index === 0 ? formats.day(day.day) : upperFirst(formats.weekday(day.day))}
              </Text>
              <Text kind="label" tone="inkSoft">
                {say.temperatures(day)}
              </Text>
            </Row>
            <Text kind="small" tone={toneFor(day.rating)}>
              {upperFirst(say.verdict(day))}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  )
}
