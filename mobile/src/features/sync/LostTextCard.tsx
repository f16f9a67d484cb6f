import { textOf } from '@broodbook/domain/sync'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import type { ReactNode } from 'react'
import { useTerms } from '@/core/i18n'
import { discardText, InvalidFields, isOfNote, putTextBack } from '@/core/journal'
import { useServices } from '@/core/services'
import { useAccount } from '@/core/session'
import { Button, Card, IconLine, Row, showToast, Text, useAction } from '@/core/ui'
import type { ListedText } from './listedTexts'
import { SavedRecord } from './SavedRecord'
import { useConfirmDiscard } from './useConfirmDiscard'
import { useText } from './useText'

export function LostTextCard({ lost }: { lost: ListedText }): ReactNode {
  const t = useText()
  const term = useTerms()
  const { journal } = useAccount()
  const { haptic } = useServices()
  const confirmDiscard = useConfirmDiscard()
  const { type, record, place } = lost
  // A note stands in the head of the card already.
  const keptLine = isOfNote(lost) ? '' : textOf(record?.[lost.field])

  const putBack = useAction(async () => {
    try {
      await journal.write((writer) => putTextBack(writer, lost))
      haptic()
    } catch (error) {
      if (!(error instanceof InvalidFields)) throw error
      showToast({ text: t('lostText.tooLong'), failure: true })
    }
  })

  const discard = useAction(async () => {
    if (await confirmDiscard()) await journal.write((writer) => discardText(writer, lost))
  })

  return (
    <Card>
      {record ? (
        <SavedRecord type={type} fields={record} place={place} />
      ) : (
        <Text kind="strong">{term(`record.${type}`)}</Text>
      )}
      <IconLine icon={CloudAlert} tone="danger">
        {t(record ? 'lostText.reason' : 'lostText.recordGone')}
      </IconLine>
      <Text selectable>{lost.text}</Text>
      {keptLine !== '' && (
        <Text kind="small" tone="inkSoft">
          {t('lostText.kept', { text: keptLine })}
        </Text>
      )}
      <Row gap="xs" wrap>
        {record && (
          <Button
            label={t(isOfNote(lost) ? 'lostText.add' : 'lostText.use')}
            look="secondary"
            onPress={putBack.run}
            grow
          />
        )}
        <Button label={t('discard.action')} look="plain" onPress={discard.run} grow />
      </Row>
    </Card>
  )
}
