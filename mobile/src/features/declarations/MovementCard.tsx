import type { Movement } from '@broodbook/domain/hives'
import { dotted } from '@broodbook/domain/language'
import type { ReactNode } from 'react'
import { useNameList } from '@/core/events'
import { useFormats } from '@/core/i18n'
import { Card, Column, Text } from '@/core/ui'
import { useText } from './useText'

const MAX_NAMES = 12

export function MovementCard({ movement }: { movement: Movement }): ReactNode {
  const { day, from, to, hives } = movement
  const t = useText()
  const format = useFormats()
  const namesOf = useNameList(MAX_NAMES)
  return (
    <Card>
      <Column gap="hair" accessible>
        <Text kind="strong">{`${from.name} → ${to.name}`}</Text>
        <Text kind="small" tone="inkSoft">
          {dotted(format.date(day), t('colonies', { count: hives.length }))}
        </Text>
        <Text kind="small" tone="inkQuiet">
          {namesOf(hives)}
        </Text>
      </Column>
    </Card>
  )
}
