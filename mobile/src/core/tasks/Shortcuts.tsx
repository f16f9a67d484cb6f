import { dayOf, daysBetween } from '@broodbook/domain/dates'
import { addDays } from 'date-fns/addDays'
import type { ReactNode } from 'react'
import type { Binding } from '@/core/forms'
import { useToday } from '@/core/time'
import { Pill, Row } from '@/core/ui'
import { useText } from './useText'

const COMMON_TITLES = ['cells', 'eggs', 'feed', 'super', 'mites', 'honey'] as const
const DAYS_AHEAD = [1, 3, 7, 14]

/** They give way to a title of the keeper's own, which a stray tap would overwrite. */
export function CommonTitles({ value, onChange }: Binding<string>): ReactNode {
  const t = useText()
  const titles = COMMON_TITLES.map((name) => t(`common.${name}`))
  if (value !== '' && !titles.includes(value)) return null
  return (
    <Row gap="xs" wrap>
      {titles.map((title) => (
        <Pill
          key={title}
          label={title}
          selected={title === value}
          onPress={() => onChange(title)}
        />
      ))}
    </Row>
  )
}

/** Each keeps the time of day. */
export function DaysAhead({ value, onChange }: Binding<string>): ReactNode {
  const t = useText()
  const ahead = daysBetween(useToday(), dayOf(value))
  return (
    <Row gap="xs" wrap>
      {DAYS_AHEAD.map((count) => (
        <Pill
          key={count}
          label={t('inDays', { count })}
          selected={count === ahead}
          onPress={() => onChange(addDays(value, count - ahead).toISOString())}
        />
      ))}
    </Row>
  )
}
