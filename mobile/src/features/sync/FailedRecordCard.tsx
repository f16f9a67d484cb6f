import { dotted } from '@broodbook/domain/language'
import { photoKeysOf } from '@broodbook/domain/records'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { Card, Column, IconLine, IconTile, Row, Text } from '@/core/ui'
import type { FailedRecord } from './queries'
import { reasonFor } from './reasons'
import { Remedies } from './Remedies'
import { useDescription } from './useDescription'
import { useText } from './useText'

export function FailedRecordCard({ failure }: { failure: FailedRecord }): ReactNode {
  const t = useText()
  const format = useFormats()
  const { icon, title, when, summary, note } = useDescription(failure)
  const count = photoKeysOf(failure.fields).length
  const facts = [when && format.day(when), summary, count > 0 && t('photos', { count })]

  return (
    <Card>
      <Row gap="m" align="flex-start">
        <IconTile icon={icon} />
        <Column gap="hair" grow>
          <Text kind="strong">{failure.place ? `${title} · ${failure.place}` : title}</Text>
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
      <IconLine icon={CloudAlert} tone="danger">
        {t(`reason.${reasonFor(failure)}`)}
      </IconLine>
      <Remedies failure={failure} />
    </Card>
  )
}
