import type { RecordRef } from '@broodbook/domain/records'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import { useState, type ReactNode } from 'react'
import { moveDraft, writeLocal, type StrandedDraft } from '@/core/journal'
import { openRecord } from '@/core/navigation'
import { useAccount } from '@/core/session'
import { Button, Card, IconLine, Row, showToast, useAction } from '@/core/ui'
import { DraftSummary } from './DraftSummary'
import { MoveSheet } from './MoveSheet'
import { useConfirmDiscard } from './useConfirmDiscard'
import { useText } from './useText'

export function StrandedDraftCard({ draft }: { draft: StrandedDraft }): ReactNode {
  const t = useText()
  const { journal } = useAccount()
  const confirmDiscard = useConfirmDiscard()
  const [moving, setMoving] = useState(false)
  const { type } = draft.place

  const move = useAction(async (parent: RecordRef) => {
    setMoving(false)
    const isMoved = await journal.write(({ db }) => moveDraft(db, draft, parent.id))
    showToast({ text: t(isMoved ? 'draft.moved' : 'draft.occupied'), failure: !isMoved })
    if (isMoved) openRecord(parent)
  })

  const discard = useAction(async () => {
    if (await confirmDiscard()) await journal.write(({ db }) => writeLocal(db, draft.key, null))
  })

  return (
    <Card>
      <DraftSummary draft={draft} />
      <IconLine icon={CloudAlert} tone="danger">
        {t(`reason.${type}Gone`)}
      </IconLine>
      <Row gap="xs" wrap>
        <Button
          label={t(type === 'apiary' ? 'moveToApiary' : 'moveToHive')}
          look="secondary"
          onPress={() => setMoving(true)}
          grow
        />
        <Button label={t('discard.action')} look="plain" onPress={discard.run} grow />
      </Row>
      {moving && <MoveSheet type={type} onChoose={move.run} onClose={() => setMoving(false)} />}
    </Card>
  )
}
