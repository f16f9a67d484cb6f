import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { corner, space, useColors, type Status } from '@/core/theme'
import { Announcement } from './announce'
import { Icon } from './Icon'
import { Column, Row } from './layout'
import { Pill } from './Pill'
import { Revealed } from './Revealed'
import { Text } from './Text'

interface Props {
  message: string
  status?: Status
  icon?: LucideIcon
  action?: { label: string; onPress(): void }
}

/** A calm line about the state of things, in the flow of a page. With a status it is also spoken. */
export function Notice({ message, status, icon, action }: Props): ReactNode {
  const backgroundColor = useColors()[status ? (`${status}Tint` as const) : 'raised']
  const tone = status ?? 'inkSoft'
  return (
    <Revealed>
      {status && <Announcement text={message} />}
      <Column gap="s" style={{ backgroundColor, borderRadius: corner.m, padding: space.m }}>
        <Row gap="gap">
          {icon && <Icon of={icon} tone={tone} />}
          <Text kind="label" tone={tone} grow>
            {message}
          </Text>
        </Row>
        {action && <Pill {...action} />}
      </Column>
    </Revealed>
  )
}
