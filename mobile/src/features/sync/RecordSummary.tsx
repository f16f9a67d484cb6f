import { dotted } from '@broodbook/domain/language'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { Column, IconTile, Row, Text } from '@/core/ui'
import type { Description } from './useDescription'
import { useText } from './useText'

interface Props extends Description {
  place: string | null
  photos: number
}

export function RecordSummary(props: Props): ReactNode {
  const { icon, title, when, summary, note, place, photos } = props
  const t = useText()
  const format = useFormats()
  const facts = [when && format.day(when), summary, photos > 0 && t('photos', { count: photos })]
  return (
    <Row gap="m" align="flex-start">
      <IconTile icon={icon} />
      <Column gap="hair" grow>
        <Text kind="strong">{dotted(title, place)}</Text>
        <Text kind="small" tone="inkSoft">
          {dotted(...facts)}
        </Text>
        {note ? (
          <Text kind="small" numberOfLines={6} selectable>
            {note}
          </Text>
        ) : null}
      </Column>
    </Row>
  )
}
