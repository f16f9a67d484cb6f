import { isLiving } from '@broodbook/domain/hives'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import { useState, type ReactNode } from 'react'
import { useUndoSentences } from '@/core/acts'
import { endColony, startAct } from '@/core/data'
import { KeepRecordsSheet } from '@/core/hives'
import { useCommonText, useTerms } from '@/core/i18n'
import { findRecord } from '@/core/journal'
import { useServices } from '@/core/services'
import { useAccount, useJournalQuery } from '@/core/session'
import { discardFailure, readUndoAgain, retryFailures } from '@/core/sync'
import { Button, Card, IconLine, Row, Text, useAction, useConfirmDelete } from '@/core/ui'
import { readAtStake } from './atStake'
import type { FailedRecord } from './queries'
import { reasonFor, remedyFor } from './reasons'
import { SavedRecord } from './SavedRecord'
import { UnseenWork } from './UnseenWork'
import { useText } from './useText'

export function RefusedDeleteCard({ failure }: { failure: FailedRecord }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const term = useTerms()
  const { journal } = useAccount()
  const { haptic } = useServices()
  const confirmDelete = useConfirmDelete()
  const sentencesOf = useUndoSentences()
  const [warning, setWarning] = useState(false)
  const key = ['atStake', failure.id, failure.refusal]
  const atStake = useJournalQuery(key, (db) => readAtStake(db, failure)).data
  // Of a delete that is sent back after a restore, the phone may know only the record's type.
  const isKnown = failure.entries.some(({ before }) => before)

  async function sendAgain(): Promise<void> {
    await journal.write((writer) => retryFailures(writer, [failure]))
    haptic()
  }
  const retry = useAction(sendAgain)

  const insist = useAction(async () => {
    setWarning(false)
    const undo = await journal.read((db) => readUndoAgain(db, failure))
    const message = [t('insist.message'), ...(undo ? sentencesOf(undo) : [])].join('\n')
    if (await confirmDelete({ title: t('insist.title'), message })) await sendAgain()
  })

  const keep = useAction((status?: 'dead' | 'sold') =>
    journal.write(async (writer) => {
      await discardFailure(writer, failure)
      const hive = status && (await findRecord(writer.db, 'hive', failure.id))
      if (!hive) return
      if (!isLiving(hive.status)) return writer.update('hive', hive.id, { status })
      await endColony(startAct(writer), hive.id, status, { at: new Date().toISOString() })
    }),
  )

  if (!atStake) return null
  return (
    <Card>
      {isKnown ? (
        <SavedRecord {...failure} />
      ) : (
        <Text kind="strong">{term(`record.${failure.type}`)}</Text>
      )}
      <IconLine icon={CloudAlert} tone="danger">
        {t(`reason.${reasonFor(failure)}`)}
      </IconLine>
      {atStake.unseen.some(({ id }) => id !== failure.id) && <UnseenWork {...atStake} />}
      <Row gap="xs" wrap>
        {remedyFor(failure) === 'deleteAnyway' ? (
          <Button
            label={t('deleteAnyway')}
            look="danger"
            onPress={atStake.treatments > 0 ? () => setWarning(true) : insist.run}
            grow
          />
        ) : (
          <Button label={common('retry')} look="secondary" onPress={retry.run} grow />
        )}
        <Button label={t('keep')} look="secondary" onPress={() => keep.run()} grow />
      </Row>
      {warning && (
        <KeepRecordsSheet
          treatments={atStake.treatments}
          onMark={keep.run}
          onDelete={insist.run}
          onClose={() => setWarning(false)}
        />
      )}
    </Card>
  )
}
