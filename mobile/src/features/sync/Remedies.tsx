import type { RecordRef } from '@broodbook/domain/records'
import { useState, type ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { openRecord } from '@/core/navigation'
import { useServices } from '@/core/services'
import { useAccount } from '@/core/session'
import { discardFailure, retryFailures } from '@/core/sync'
import { Button, Row, useAction } from '@/core/ui'
import { MoveSheet } from './MoveSheet'
import type { FailedRecord } from './queries'
import { reasonFor, remedyFor } from './reasons'
import { useConfirmDiscard } from './useConfirmDiscard'
import { useConfirmMove } from './useConfirmMove'
import { useText } from './useText'

export function Remedies({ failure }: { failure: FailedRecord }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const { journal } = useAccount()
  const { haptic } = useServices()
  const confirmDiscard = useConfirmDiscard()
  const confirmMove = useConfirmMove()
  const [moving, setMoving] = useState(false)
  const remedy = remedyFor(failure)
  const isMove = remedy === 'moveToHive' || remedy === 'moveToApiary'

  const retry = useAction(async (parent?: RecordRef) => {
    setMoving(false)
    if (parent && !(await confirmMove(failure, parent))) return
    await journal.write((writer) => retryFailures(writer, [failure], parent))
    haptic()
  })

  const discard = useAction(async () => {
    if (!(await confirmDiscard(failure.dependants))) return
    await journal.write((writer) => discardFailure(writer, failure))
  })

  return (
    <Row gap="xs" wrap>
      <Button
        label={remedy === 'retry' ? common('retry') : t(remedy)}
        look="secondary"
        onPress={isMove ? () => setMoving(true) : retry.run}
        grow
      />
      {remedy === 'retry' && reasonFor(failure) !== 'overQuota' && (
        <Button label={t('fix')} look="secondary" onPress={() => openRecord(failure)} grow />
      )}
      <Button label={t('discard.action')} look="plain" onPress={discard.run} grow />
      {moving && failure.lostParent && (
        <MoveSheet
          type={failure.lostParent.type}
          onChoose={retry.run}
          onClose={() => setMoving(false)}
        />
      )}
    </Row>
  )
}
