import { sizeOf, type Act } from '@broodbook/domain/acts'
import type { Inspection } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { UndoButton, useActText, VisitNotice } from '@/core/acts'
import { editInAct, findActOf, findPlacedHive, type PlacedHive } from '@/core/data'
import { useConfirmNewDay } from '@/core/events'
import { FormScreen, useEditor } from '@/core/forms'
import { fullName } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { findRecord } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { InspectionFields } from './InspectionFields'
import { inspectionValues } from './inspectionValues'
import { useText } from './useText'
import { useVisit } from './useVisit'
import { WhenPill } from './WhenPill'

export function EditInspectionScreen({ inspectionId }: { inspectionId: string }): ReactNode {
  const query = useJournalSnapshot([inspectionId], async (db) => {
    const inspection = await findRecord(db, 'inspection', inspectionId)
    const hive = inspection && (await findPlacedHive(db, inspection.hiveId))
    return hive && { inspection, hive, act: await findActOf(db, inspection) }
  })
  return <Loaded query={query}>{(found) => <EditInspection {...found} />}</Loaded>
}

interface Props {
  inspection: Inspection
  hive: PlacedHive
  act: Act | null
}

function EditInspection({ inspection, hive, act }: Props): ReactNode {
  const t = useText()
  const say = useActText()
  const term = useTerms()
  const confirmNewDay = useConfirmNewDay()
  const visit = useVisit(hive, (writer, fields) =>
    editInAct(writer, 'inspection', inspection, fields),
  )
  const editor = useEditor({
    ...visit,
    initial: inspectionValues(inspection),
    draftKey: null,
    confirm: async (values) =>
      (await confirmNewDay(act?.made.event ?? [], values.at)) && visit.confirm(values),
  })
  const hasMore = act !== null && sizeOf(act) > 1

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
      deletion={{ label: t('delete.action'), onPress: remove }}
    >
      <VisitNotice act={act} record={inspection} />
      <InspectionFields form={editor} hive={hive} />
      {hasMore && <UndoButton act={{ actId: act.id }} label={say('undo.visit')} editor={editor} />}
    </FormScreen>
  )
}
