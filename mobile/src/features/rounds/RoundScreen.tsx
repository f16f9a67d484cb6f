import { currentHive, jumpTo, pass, skipTheRest, type Round } from '@broodbook/domain/rounds'
import type { ReactNode } from 'react'
import type { RoundStep } from '@/core/hives'
import { goBack, openRecord } from '@/core/navigation'
import { useAccount, useJournalSnapshot } from '@/core/session'
import { Button, Loaded, useAction } from '@/core/ui'
import { RoundSummary } from './RoundSummary'
import { resumeOrStart, storeRound, type RoundInYard } from './storedRound'
import { useText } from './useText'

interface Slots {
  inspection(step: RoundStep): ReactNode
  scanButton(onHive: (hiveId: string) => void): ReactNode
}

export function RoundScreen({ apiaryId, ...slots }: Slots & { apiaryId: string }): ReactNode {
  const query = useJournalSnapshot([apiaryId], (db) => resumeOrStart(db, apiaryId))
  return (
    <Loaded query={query}>
      {(found) => <Walk {...found} {...slots} reload={query.refetch} />}
    </Loaded>
  )
}

interface WalkProps extends Slots, RoundInYard {
  /** Called only between hives, so that a sync never takes away a form that is in use. */
  reload(): Promise<unknown>
}

function Walk({ round, hives, reload, ...slots }: WalkProps): ReactNode {
  const t = useText()
  const { journal } = useAccount()
  const hive = currentHive(round, hives)

  const go = useAction(async (next: Round | null) => {
    await journal.write(({ db }) => storeRound(db, next))
    if (next) await reload()
    else goBack()
  })

  function goToHive(hiveId: string): void {
    const inspectionId = round.passed[hiveId]
    if (inspectionId) openRecord({ type: 'inspection', id: inspectionId })
    else if (hives.some(({ id }) => id === hiveId)) go.run(jumpTo(round, hiveId))
    else openRecord({ type: 'hive', id: hiveId })
  }

  if (!hive)
    return (
      <RoundSummary round={round} hives={hives} onHive={goToHive} onFinish={() => go.run(null)} />
    )

  const skipped = pass(round, hive.id, null)
  const next = currentHive(skipped, hives)
  return slots.inspection({
    hiveId: hive.id,
    position: t('position', { place: hives.indexOf(hive) + 1, total: hives.length }),
    saveLabel: next ? t('saveAndGo', { name: next.name }) : t('saveAndFinish'),
    footerButtons: (
      <>
        {slots.scanButton(goToHive)}
        <Button label={t('skip')} look="secondary" onPress={() => go.run(skipped)} />
      </>
    ),
    moreButtons: (
      <Button label={t('end')} look="plain" onPress={() => go.run(skipTheRest(round, hives))} />
    ),
    onWrite: ({ db }, inspectionId) => storeRound(db, pass(round, hive.id, inspectionId)),
    onSaved: () => void reload(),
  })
}
