import type { RecordRef } from '@broodbook/domain/records'
import { useState, type ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { openRecord } from '@/core/navigation'
import { useServices } from '@/core/services'
import { useAccount } from '@/core/session'
import { discardFailure, retryFailures } from '@/core/sync'
import { Button, Row, useAction, useConfirmDelete } from '@/core/ui'
import { MoveSheet } from './MoveSheet'
import type { FailedRecord } from './queries'
import { remedyFor } from './reasons'
import { useText } from './useText'

export function Remedies({ failure }: { failure: FailedRecord }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const { journal } = useAccount()
  const { confirm, haptic } = useServices()
  const confirmDelete = useConfirmDelete()
  const [moving, setMoving] = useState(false)
  const remedy = remedyFor(failure)
  const isMove = remedy === 'moveToHive' || remedy === 'moveToApiary'
  const isDeletion = failure.kind === 'deletion'

  const retry = useAction(async (parent?: RecordRef) => {
    setMoving(false)
    const question = { title: t('insist.title'), message: t('insist.message') }
    if (remedy === 'deleteAnyway' && !(await confirmDelete(question))) return
    await journal.write((writer) => retryFailures(writer, [failure], parent))
    haptic()
  })

  function confirmDiscard(): Promise<boolean> {
    const count = failure.dependants
    return confirm({
      title: t('discard.title'),
      message: count > 0 ? t('discard.withOthers', { count }) : t('discard.message'),
      confirmLabel: t('discard.action'),
      cancelLabel: common('cancel'),
      destructive: true,
    })
  }

  const discard = useAction(async () => {
    // Giving up a delete loses nothing.
    if (!isDeletion && !(await confirmDiscard())) return
    await journal.write((writer) => discardFailure(writer, failure))
  })

  return (
    <Row gap="xs" wrap>
      <Button
        label={remedy === 'retry' ? common('retry') : t(remedy)}
        look={remedy === 'deleteAnyway' ? 'danger' : 'secondary'}
        onPress={isMove ? () => setMoving(true) : retry.run}
        grow
      />
      {remedy === 'retry' && !isDeletion && (
        <Button label={t('fix')} look="secondary" onPress={() => openRecord(failure)} grow />
      )}
      <Button
        label={t(isDeletion ? 'keep' : 'discard.action')}
        look={isDeletion ? 'secondary' : 'plain'}
        onPress={discard.run}
        grow
      />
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
