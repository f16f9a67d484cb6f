import { dotted } from '@broodbook/domain/language'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { Column, IconLine, Text } from '@/core/ui'
import type { AtStake, NamedRecord } from './atStake'
import { useDescription } from './useDescription'
import { useText } from './useText'

export function UnseenWork({ unseen, moreUnseen }: AtStake): ReactNode {
  const t = useText()
  if (unseen.length === 0) return null
  return (
    <Column gap="xs">
      <Text kind="label">{t('unseen.title')}</Text>
      {unseen.map((record) => (
        <UnseenRecord key={record.id} record={record} />
      ))}
      {moreUnseen > 0 && (
        <Text kind="small" tone="inkSoft">
          {t('unseen.more', { count: moreUnseen })}
        </Text>
      )}
    </Column>
  )
}

function UnseenRecord({ record }: { record: NamedRecord }): ReactNode {
  const format = useFormats()
  const { icon, title, when, summary } = useDescription(record)
  return <IconLine icon={icon}>{dotted(title, when && format.day(when), summary)}</IconLine>
}
