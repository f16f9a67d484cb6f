import { twinsOf } from '@broodbook/domain/acts'
import { weighingFields, type Inspection } from '@broodbook/domain/records'
import { USUAL_MAX } from '@broodbook/domain/units'
import type { ReactNode } from 'react'
import { ScopeField, UndoBatchButton, useScope } from '@/core/acts'
import { editInAct, findEntry, type SavedEntry } from '@/core/data'
import { FormScreen, InstantField, TextField, useEditor, WeightField } from '@/core/forms'
import { fullName } from '@/core/hives'
import { useCommonText, useTerms } from '@/core/i18n'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { useText } from './useText'

const schema = weighingFields.pick({ at: true, weightKg: true, note: true })

export function WeighingScreen({ weighingId }: { weighingId: string }): ReactNode {
  const query = useJournalSnapshot([weighingId], (db) => findEntry(db, 'weighing', weighingId))
  return <Loaded query={query}>{(found) => <WeighingForm {...found} />}</Loaded>
}

function WeighingForm({ hive, saved, act }: SavedEntry<'weighing'>): ReactNode {
  const t = useText()
  const common = useCommonText()
  const term = useTerms()
  const scope = useScope(twinsOf(act, 'weighing', saved).length + 1)
  const initial: Pick<Inspection, 'at' | 'weightKg' | 'note'> = saved
  const editor = useEditor({
    schema,
    initial,
    draftKey: null,
    // Only the date is shared with the other hives.
    async write(writer, { at, ...own }) {
      await writer.edit('weighing', saved, own)
      await editInAct(writer, 'weighing', saved, { at }, scope.value)
    },
  })
  const remove = (): void =>
    editor.remove({ title: t('delete.title'), message: t('delete.message') }, (writer) =>
      writer.remove('weighing', saved.id),
    )

  return (
    <FormScreen
      title={term('record.weighing')}
      subtitle={fullName(hive)}
      editor={editor}
      deletion={{ label: t('delete.action'), onPress: remove }}
    >
      <WeightField
        label={term('figure.weightKg')}
        usualMax={USUAL_MAX.hiveKg}
        {...editor.bind('weightKg')}
      />
      <InstantField label={t('form.when')} notFuture {...editor.bind('at')} />
      {editor.values.at !== saved.at && <ScopeField {...scope} />}
      <TextField label={common('note')} multiline {...editor.bind('note')} />
      {scope.count > 1 && (
        <UndoBatchButton batchId={saved.actId} count={scope.count} editor={editor} />
      )}
    </FormScreen>
  )
}
