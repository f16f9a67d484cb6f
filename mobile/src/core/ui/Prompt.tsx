import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { space } from '@/core/theme'
import { Button, type ButtonProps } from './Button'
import { IconTile } from './IconTile'
import { Column } from './layout'
import { Text } from './Text'

interface Props {
  icon: LucideIcon
  title: string
  message: string
  action?: ButtonProps
}

/** An empty or failed state: what happened, what to do next, and the button for it. */
export function Prompt({ icon, title, message, action }: Props): ReactNode {
  return (
    <Column
      align="center"
      gap="l"
      style={{ paddingHorizontal: space.xxl, paddingVertical: space.huge }}
    >
      <IconTile icon={icon} />
      <Column gap="xxs">
        <Text kind="title" role="heading" centered>
          {title}
        </Text>
        <Text tone="inkSoft" centered>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  )
}
