import { isLiving } from '@broodbook/domain/hives'
import type { ReactNode } from 'react'
import { useActText, useUndoSentences } from '@/core/acts'
import { ChoiceField, InstantField, type Form } from '@/core/forms'
import { DeathCauseField, FoulbroodCheck, NewBeesField } from '@/core/hives'
import { useJournalQuery } from '@/core/session'
import { Notice, Revealed } from '@/core/ui'
import { readRevival } from './changeStatus'
import { isCorrection, placeChange, type HiveValues, type OpenedHive } from './hiveValues'
import { useText } from './useText'

interface Props {
  hive: OpenedHive
  form: Form<HiveValues>
}

/** Asks whether a new name or apiary corrects the old one, or follows it. */
export function PlaceChangeFields({ hive, form }: Props): ReactNode {
  const t = useText()
  const change = placeChange(hive, form.values)
  const corrects = isCorrection(hive, form.values)
  if (!change) return null
  return (
    <>
      <ChoiceField
        label={t(`${change}.question`)}
        options={[
          { value: false, label: t(`${change}.change`) },
          { value: true, label: t('correction') },
        ]}
        {...form.bind('isCorrection')}
        value={corrects}
      />
      {!corrects && change === 'moved' && (
        <FoulbroodCheck apiaryIds={[hive.apiaryId, form.values.apiaryId]} />
      )}
      {!corrects && <InstantField label={t('form.when')} notFuture {...form.bind('at')} />}
    </>
  )
}

/** Asks when a colony ended, or why a hive that was gone is active again. */
export function StatusChangeFields({ hive, form }: Props): ReactNode {
  const t = useText()
  const say = useActText()
  const { status, isMistake } = form.values
  if (isLiving(status) === isLiving(hive.status)) return null
  // A move that is saved along with it has asked for the time already.
  const when = isCorrection(hive, form.values) && (
    <InstantField label={t('form.when')} notFuture {...form.bind('at')} />
  )

  if (isLiving(hive.status)) {
    return (
      <Revealed>
        {when}
        {status === 'dead' && <DeathCauseField {...form.bind('deathCause')} />}
      </Revealed>
    )
  }
  return (
    <Revealed>
      <ChoiceField
        label={t('revive.question')}
        options={[
          { value: true, label: t('revive.mistake') },
          { value: false, label: t('revive.newBees') },
        ]}
        {...form.bind('isMistake')}
      />
      {isMistake === true && <RevivalNotice hiveId={hive.id} />}
      {isMistake === false && (
        <>
          {when}
          <NewBeesField {...form.bind('newOrigin')} />
          <Notice message={say('newLife', { name: hive.name })} />
        </>
      )}
    </Revealed>
  )
}

function RevivalNotice({ hiveId }: { hiveId: string }): ReactNode {
  const sentencesOf = useUndoSentences()
  const { data: undo } = useJournalQuery(['revival', hiveId], (db) => readRevival(db, hiveId))
  return undo && <Notice message={sentencesOf(undo).join('\n')} />
}
