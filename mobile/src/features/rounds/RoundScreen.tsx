import { dayOf } from '@broodbook/domain/dates'
import {
  currentHive,
  isFromEarlierDay,
  jumpTo,
  pass,
  skipTheRest,
  type Round,
} from '@broodbook/domain/rounds'
import { useState, type ReactNode } from 'react'
import type { Exits, RoundStep } from '@/core/hives'
import { findRecord } from '@/core/journal'
import { goBack, openRecord } from '@/core/navigation'
import { useAccount, useJournalSnapshot } from '@/core/session'
import { useToday } from '@/core/time'
import { Button, Loaded, useAction } from '@/core/ui'
import { OldRound } from './OldRound'
import { RoundSummary } from './RoundSummary'
import { changeRound, resumeOrStart, type RoundInYard } from './storedRound'
import { useText } from './useText'

interface Slots {
  inspection(step: RoundStep): ReactNode
  scanButton(onHive: (hiveId: string) => void): ReactNode
}

export function RoundScreen({ apiaryId, ...slots }: Slots & { apiaryId: string }): ReactNode {
  const today = useToday()
  const query = useJournalSnapshot([apiaryId, today], (db) => resumeOrStart(db, apiaryId))
  return (
    <Loaded query={query}>
      {(found) =>
        isFromEarlierDay(found.round, today) ? (
          <OldRound {...found} reload={query.refetch} />
        ) : (
          <Walk {...found} {...slots} reload={query.refetch} />
        )
      }
    </Loaded>
  )
}

interface WalkProps extends Slots, RoundInYard {
  /** Called only between hives, so that a sync never takes away a form that is in use. */
  reload(): Promise<unknown>
}

function Walk({ round, hives, reload, ...slots }: WalkProps): ReactNode {
  const t = useText()
  const today = useToday()
  const { journal } = useAccount()
  const [backDatedTo, setBackDatedTo] = useState(round.backDatedTo)
  const hive = currentHive(round, hives)

  const store = (step: (round: Round) => Round | null): Promise<void> =>
    journal.write(({ db }) => changeRound(db, round.apiaryId, step))

  const date = useAction(async (at: string | null) => {
    setBackDatedTo(at)
    await store((stored) => ({ ...stored, backDatedTo: at }))
  })

  const go = useAction(async (step: (round: Round) => Round) => {
    await store(step)
    await reload()
  })

  const finish = useAction(async () => {
    await store(() => null)
    goBack()
  })

  const visit = (hiveId: string): void => go.run((stored) => jumpTo(stored, hiveId))

  const scan = useAction(async (hiveId: string, exits: Exits) => {
    if (hiveId === hive?.id) return
    if (!hives.some(({ id }) => id === hiveId)) return openRecord({ type: 'hive', id: hiveId })
    const id = round.passed[hiveId]
    const made = id ? await journal.read((db) => findRecord(db, 'inspection', id)) : null
    // At a hive that was inspected on another day, this is a new visit.
    if (made && dayOf(made.at) === dayOf(backDatedTo ?? today))
      openRecord({ type: 'inspection', id: made.id })
    else exits.saving(() => visit(hiveId))
  })

  if (!hive)
    return <RoundSummary round={round} hives={hives} onVisit={visit} onFinish={finish.run} />

  const skip = (): void => go.run((stored) => pass(stored, hive.id, null))
  const end = (): void => go.run((stored) => skipTheRest(stored, hives))
  const next = currentHive(pass(round, hive.id, null), hives)
  return slots.inspection({
    hiveId: hive.id,
    position: t('position', { place: hives.indexOf(hive) + 1, total: hives.length }),
    saveLabel: next ? t('saveAndGo', { name: next.name }) : t('saveAndFinish'),
    backDatedTo,
    onDate: (at) => date.run(dayOf(at) < today ? at : null),
    skip: (exits) => exits.dropping(skip),
    footerButtons: (exits) => (
      <>
        {slots.scanButton((hiveId) => scan.run(hiveId, exits))}
        <Button label={t('skip')} look="secondary" onPress={() => exits.dropping(skip)} />
      </>
    ),
    moreButtons: (exits) => (
      <Button label={t('end')} look="plain" onPress={() => exits.saving(end)} />
    ),
    onWrite: ({ db }, inspectionId) =>
      changeRound(db, round.apiaryId, (stored) => pass(stored, hive.id, inspectionId)),
    onSaved: () => void reload(),
  })
}
