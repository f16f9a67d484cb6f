import type { Inspection } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { findPlacedHive, type PlacedHive } from '@/core/data'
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
    return hive && { inspection, hive }
  })
  return <Loaded query={query}>{(found) => <EditInspection {...found} />}</Loaded>
}

function EditInspection({
  inspection,
  hive,
}: {
  inspection: Inspection
  hive: PlacedHive
}): ReactNode {
  const t = useText()
  const term = useTerms()
  const visit = useVisit(hive, (writer, fields) => writer.edit('inspection', inspection, fields))
  const editor = useEditor({ ...visit, initial: inspectionValues(inspection) })

  const remove = (): void =>
    editor.remove({ title: t('delete.title'), message: t('delete.message') }, (writer) =>
      writer.remove('inspection', inspection.id),
    )

  return (
    <FormScreen
      title={term('record.inspection')}
      subtitle={fullName(hive)}
      actions={<WhenPill {...editor.bind('at')} />}
      editor={editor}
      deletion={{ label: t('delete.action'), onPress: remove }}
    >
      <InspectionFields form={editor} hive={hive} />
    </FormScreen>
  )
}
