import type { Inspection } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { findPlacedHive, readOpenTasksOfHive, type PlacedHive } from '@/core/data'
import { FormScreen, useEditor } from '@/core/forms'
import type { RoundStep } from '@/core/hives'
import { useJournalQuery, useJournalSnapshot } from '@/core/session'
import { TaskRow } from '@/core/tasks'
import { Button, Loaded } from '@/core/ui'
import { draftKey, draftSchema } from './draft'
import { InspectionFields } from './InspectionFields'
import { emptyInspection } from './inspectionValues'
import { LastTime } from './LastTime'
import { findLastInspection } from './queries'
import { useText } from './useText'
import { useVisit } from './useVisit'
import { WhenPill } from './WhenPill'

export function NewInspectionScreen({
  hiveId,
  step,
}: {
  hiveId: string
  step?: RoundStep
}): ReactNode {
  const query = useJournalSnapshot([hiveId], async (db) => {
    const hive = await findPlacedHive(db, hiveId)
    return hive && { hive, last: await findLastInspection(db, hiveId) }
  })
  return (
    <Loaded query={query}>
      {(found) => <NewInspection key={hiveId} {...found} step={step} />}
    </Loaded>
  )
}

interface Props {
  hive: PlacedHive
  last: Inspection | null
  step?: RoundStep
}

function NewInspection({ hive, last, step }: Props): ReactNode {
  const t = useText()
  const visit = useVisit(hive, async (writer, fields) => {
    const id = await writer.create('inspection', fields)
    await step?.onWrite(writer, id)
  })
  const editor = useEditor({
    ...visit,
    initial: emptyInspection(hive.id),
    draftKey: draftKey(hive.id),
    draftSchema,
  })
  return (
    <FormScreen
      title={t('inspect', { name: hive.name })}
      subtitle={step ? `${step.position} · ${hive.apiaryName}` : hive.apiaryName}
      actions={<WhenPill {...editor.bind('at')} />}
      editor={editor}
      footer={
        step && (
          <>
            {step.footerButtons}
            {/* Off while the form is empty, or a double tap would pass the next hive unseen. */}
            <Button
              label={step.saveLabel}
              busy={editor.saving}
              disabled={!editor.edited}
              onPress={() => editor.save(step.onSaved)}
              grow
            />
          </>
        )
      }
    >
      {last && <LastTime inspection={last} onRepeat={editor.setValues} />}
      <OpenTasks hiveId={hive.id} />
      <InspectionFields form={editor} hive={hive} />
      {step?.moreButtons}
    </FormScreen>
  )
}

function OpenTasks({ hiveId }: { hiveId: string }): ReactNode {
  const tasks = useJournalQuery(['tasksAtVisit', hiveId], (db) => readOpenTasksOfHive(db, hiveId))
  return tasks.data?.map((task) => <TaskRow key={task.id} task={task} />)
}
