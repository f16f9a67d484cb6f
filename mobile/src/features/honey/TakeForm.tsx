import { dayOf } from '@broodbook/domain/dates'
import type { HoneyTake } from '@broodbook/domain/records'
import { eq } from 'drizzle-orm'
import type { ReactNode } from 'react'
import { batchIdOf, ScopeField, UndoBatchButton, useScope } from '@/core/acts'
import { editInAct, readPortions, type PlacedHive, type WorkedHive } from '@/core/data'
import { FormScreen, useEditor } from '@/core/forms'
import { fullName } from '@/core/hives'
import { TakeFields, useHoneyText, useTakeOptions } from '@/core/honey'
import { useTerms } from '@/core/i18n'
import { draftKeyOf } from '@/core/journal'
import { useJournalQuery } from '@/core/session'
import { TakeOutcome } from './TakeOutcome'

interface Props {
  hive: PlacedHive
  /** Every hive whose honey was taken with it, and the hive itself. */
  hivesOfAct: WorkedHive[]
  saved?: HoneyTake
}

export function TakeForm({ hive, hivesOfAct, saved }: Props): ReactNode {
  const t = useHoneyText()
  const term = useTerms()
  const scope = useScope(hivesOfAct.length)
  const options = useTakeOptions(saved)
  const editor = useEditor({
    ...options,
    draftKey: saved ? null : draftKeyOf('honeyTake', hive.id),
    async confirm(take) {
      const keepsItsDay = saved && dayOf(saved.at) === dayOf(take.at)
      return keepsItsDay || options.confirm(take, scope.value === 'all' ? hivesOfAct : [hive])
    },
    async write(writer, take) {
      if (saved) await editInAct(writer, 'honeyTake', saved, take, scope.value)
      else await writer.create('honeyTake', { ...take, hiveId: hive.id })
    },
  })
  const portion = useJournalQuery(['portion', saved?.id], async (db) =>
    saved ? readPortions(db, { where: ({ id }) => eq(id, saved.id) }) : [],
  ).data?.[0]
  const batchId = batchIdOf(scope, saved)

  function remove({ id }: HoneyTake): void {
    const message = t(portion?.basis === 'share' ? 'take.delete.inLot' : 'take.delete.message')
    editor.remove({ title: t('take.delete.title'), message }, (writer) =>
      writer.remove('honeyTake', id),
    )
  }

  return (
    <FormScreen
      title={saved ? term('record.honeyTake') : t('take.title')}
      subtitle={fullName(hive)}
      editor={editor}
      deletion={
        saved && !batchId
          ? { label: t('take.delete.action'), onPress: () => remove(saved) }
          : undefined
      }
    >
      <ScopeField {...scope} />
      <TakeFields form={editor} outcome={saved && <TakeOutcome portion={portion} />} />
      <UndoBatchButton batchId={batchId} count={scope.count} editor={editor} />
    </FormScreen>
  )
}
