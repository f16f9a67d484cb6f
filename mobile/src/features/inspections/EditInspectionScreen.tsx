import { sizeOf, twinsOf } from '@broodbook/domain/acts'
import type { ReactNode } from 'react'
import {
  batchIdOf,
  ScopeField,
  UndoBatchButton,
  UndoButton,
  useActText,
  useScope,
  VisitNotice,
} from '@/core/acts'
import { editInAct, findEntry, type SavedEntry } from '@/core/data'
import { useConfirmNewDay } from '@/core/events'
import { FormScreen, useEditor } from '@/core/forms'
import { fullName } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { InspectionFields } from './InspectionFields'
import { inspectionValues } from './inspectionValues'
import { useText } from './useText'
import { useVisit } from './useVisit'
import { WhenPill } from './WhenPill'

export function EditInspectionScreen({ inspectionId }: { inspectionId: string }): ReactNode {
  const query = useJournalSnapshot([inspectionId], (db) =>
    findEntry(db, 'inspection', inspectionId),
  )
  return <Loaded query={query}>{(found) => <EditInspection {...found} />}</Loaded>
}

function EditInspection({ saved: inspection, hive, act }: SavedEntry<'inspection'>): ReactNode {
  const t = useText()
  const say = useActText()
  const term = useTerms()
  const confirmNewDay = useConfirmNewDay()
  const scope = useScope(twinsOf(act, 'inspection', inspection).length + 1)
  const isOfMany = scope.count > 1
  const visit = useVisit(hive, async (writer, fields) => {
    await editInAct(writer, 'inspection', inspection, fields, scope.value)
    // Work that is added to one of many hives makes that hive's visit an act of its own.
    if (isOfMany && fields.actId)
      await writer.update('inspection', inspection.id, { actId: fields.actId })
  })
  const editor = useEditor({
    ...visit,
    initial: inspectionValues(isOfMany ? { ...inspection, actId: null } : inspection),
    draftKey: null,
    confirm: async (values) =>
      (await confirmNewDay(act?.made.event ?? [], values.at)) && visit.confirm(values),
  })
  const hasMore = act !== null && sizeOf(act) > 1 && !isOfMany
  const batchId = batchIdOf(scope, inspection)

  const remove = (): void =>
    editor.remove(
      { title: t('delete.title'), message: hasMore ? say('onlyInspection') : t('delete.message') },
      (writer) => writer.remove('inspection', inspection.id),
    )

  return (
    <FormScreen
      title={term('record.inspection')}
      subtitle={fullName(hive)}
      actions={<WhenPill {...editor.bind('at')} />}
      editor={editor}
      deletion={batchId ? undefined : { label: t('delete.action'), onPress: remove }}
    >
      <ScopeField {...scope} />
      <VisitNotice act={act} record={inspection} />
      <InspectionFields form={editor} hive={hive} saved={inspection} />
      <UndoBatchButton batchId={batchId} count={scope.count} editor={editor} />
      {hasMore && <UndoButton act={{ actId: act.id }} label={say('undo.visit')} editor={editor} />}
    </FormScreen>
  )
}
