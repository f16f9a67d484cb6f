import type { Inspection } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { FormScreen, useEditor } from '@/core/forms'
import { findPlacedHive, type PlacedHive } from '@/core/hives'
import { readLocal } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { Loaded, Notice } from '@/core/ui'
import { InspectionFields } from './InspectionFields'
import {
  draftKey,
  emptyInspection,
  inspectionSchema,
  type InspectionValues,
} from './inspectionValues'
import { LastTime } from './LastTime'
import { useText } from './locales'
import { findLastInspection } from './queries'
import { WhenPill } from './WhenPill'

export function NewInspectionScreen({ hiveId }: { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], async (db) => {
    const hive = await findPlacedHive(db, hiveId)
    const draft = await readLocal<InspectionValues>(db, draftKey(hiveId))
    return hive && { hive, draft, last: await findLastInspection(db, hiveId) }
  })
  return <Loaded query={query}>{(found) => <NewInspection key={hiveId} {...found} />}</Loaded>
}

interface Props {
  hive: PlacedHive
  draft: InspectionValues | null
  last: Inspection | null
}

function NewInspection({ hive, draft, last }: Props): ReactNode {
  const t = useText()
  const editor = useEditor({
    schema: inspectionSchema,
    initial: emptyInspection(hive.id),
    draft: { key: draftKey(hive.id), found: draft },
    async write(writer, { flag, ...fields }) {
      await writer.create('inspection', fields)
      if (flag) await writer.update('hive', hive.id, flag)
    },
  })
  return (
    <FormScreen
      title={t('inspect', { name: hive.name })}
      subtitle={hive.apiaryName}
      actions={<WhenPill {...editor.bind('at')} />}
      editor={editor}
    >
      {draft && <Notice message={t('draftRestored')} />}
      {last && <LastTime inspection={last} />}
      <InspectionFields form={editor} hive={hive} />
    </FormScreen>
  )
}
