import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import type { Tone } from '@/core/theme'
import { Icon } from './Icon'
import { Row } from './layout'
import { Text } from './Text'

interface Props {
  icon: LucideIcon
  tone?: Tone
  children: ReactNode
}

/** A line of small text behind an icon, as on an apiary's card. */
export function IconLine({ icon, tone = 'inkSoft', children }: Props): ReactNode {
  return (
    <Row>
      <Icon of={icon} tone={tone} size="iconSmall" />
      <Text kind="small" tone={tone}>
        {children}
      </Text>
    </Row>
  )
}
