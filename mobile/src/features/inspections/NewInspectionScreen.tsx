import { dayOf } from '@broodbook/domain/dates'
import { isLiving } from '@broodbook/domain/hives'
import type { Visit } from '@broodbook/domain/inspections'
import type { Plan } from '@broodbook/domain/raising'
import { dueLimits } from '@broodbook/domain/tasks'
import { eq } from 'drizzle-orm'
import { useState, type ReactNode } from 'react'
import {
  findPlacedHive,
  readLastVisits,
  readOpenTasksOfHive,
  readRunningPlans,
  tickEggCheck,
  type PlacedHive,
} from '@/core/data'
import { FormScreen, useEditor } from '@/core/forms'
import type { RoundStep } from '@/core/hives'
import { useCommonText, useFormats } from '@/core/i18n'
import { hives } from '@/core/journal'
import { useJournalQuery, useJournalSnapshot } from '@/core/session'
import { TaskRow } from '@/core/tasks'
import { useNow, useToday } from '@/core/time'
import { Button, Loaded, showToast, Text } from '@/core/ui'
import { draftKey, draftSchema } from './draft'
import { InspectionFields } from './InspectionFields'
import { emptyInspection } from './inspectionValues'
import { LastTime } from './LastTime'
import { LeaveShutNotice } from './LeaveShutNotice'
import { useConfirmEmpty } from './useConfirmEmpty'
import { isFilled, useExits } from './useExits'
import { useText } from './useText'
import { useVisit } from './useVisit'
import { WhenPill } from './WhenPill'
import { WhileOpen } from './WhileOpen'

export function NewInspectionScreen({
  hiveId,
  step,
}: {
  hiveId: string
  step?: RoundStep
}): ReactNode {
  const [opening, setOpening] = useState(0)
  const query = useJournalSnapshot([hiveId, opening], async (db) => {
    const hive = await findPlacedHive(db, hiveId)
    const [last] = await readLastVisits(db, hiveId, 1)
    const plans = await readRunningPlans(db, eq(hives.id, hiveId))
    return hive && { hive, last, plan: plans.get(hiveId) }
  })
  return (
    <Loaded query={query}>
      {(found) => (
        <NewInspection
          key={`${hiveId} ${opening}`}
          {...found}
          step={step}
          reopen={() => setOpening(opening + 1)}
        />
      )}
    </Loaded>
  )
}

interface Props {
  hive: PlacedHive
  last?: Visit
  plan?: Plan
  step?: RoundStep
  /** Opens a blank form for the same hive. */
  reopen(): void
}

function NewInspection({ hive, last, plan, step, reopen }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const format = useFormats()
  const today = useToday()
  const confirmEmpty = useConfirmEmpty()
  const isOfRound = (at: string): boolean => dayOf(at) === dayOf(step?.backDatedTo ?? today)
  const visit = useVisit(hive, async (writer, fields) => {
    await tickEggCheck(writer, fields)
    const id = await writer.create('inspection', fields)
    if (isOfRound(fields.at)) await step?.onWrite(writer, id)
  })
  const editor = useEditor({
    ...visit,
    initial: emptyInspection(hive.id, step?.backDatedTo ?? new Date().toISOString()),
    draftKey: draftKey(hive.id),
    draftSchema,
    confirm: async (values) => (await confirmEmpty(values)) && visit.confirm(values),
  })
  const exits = useExits(editor)
  const { at } = editor.values
  // Once another day's draft is saved, this visit is still to be written.
  const isLeftOver = step ? !isOfRound(at) : editor.draft.state === 'old'

  function beginThisVisit(): void {
    showToast({ text: t('savedFor', { date: format.dayAndMonth(at) }) })
    reopen()
  }

  function setTime(picked: string): void {
    editor.setValues({ at: picked })
    step?.onDate(picked)
  }

  const save = (): void => editor.save(isLeftOver ? beginThisVisit : step?.onSaved)
  return (
    <FormScreen
      title={t('inspect', { name: hive.name })}
      wholeTitle
      subtitle={step ? `${step.position} · ${hive.apiaryName}` : hive.apiaryName}
      actions={<WhenPill value={at} onChange={setTime} />}
      editor={{ ...editor, save }}
      footer={
        step && (
          <>
            {step.footerButtons(exits)}
            <Button
              label={isLeftOver ? common('save') : step.saveLabel}
              busy={editor.saving}
              disabled={!isFilled(editor)}
              onPress={save}
              grow
            />
          </>
        )
      }
    >
      {plan && (
        <LeaveShutNotice
          hiveName={hive.name}
          plan={plan}
          at={at}
          lastInspectionAt={last?.inspection.at ?? null}
          onSkip={step && (() => step.skip(exits))}
        />
      )}
      {last ? (
        <LastTime visit={last} onRepeat={editor.setValues} />
      ) : (
        <Text kind="small" tone="inkQuiet">
          {t('allOptional')}
        </Text>
      )}
      <DueTasks hiveId={hive.id} />
      <InspectionFields form={editor} hive={hive} />
      {isLiving(hive.status) && <WhileOpen hiveId={hive.id} at={at} />}
      {step?.moreButtons(exits)}
    </FormScreen>
  )
}

/** Later tasks are left for a later visit, so that they do not push the form out of sight. */
function DueTasks({ hiveId }: { hiveId: string }): ReactNode {
  const { thisWeek } = dueLimits(useNow())
  const tasks = useJournalQuery(['tasksAtVisit', hiveId], (db) => readOpenTasksOfHive(db, hiveId))
  return tasks.data
    ?.filter(({ dueAt }) => dueAt < thisWeek)
    .map((task) => <TaskRow key={task.id} task={task} wholeNote />)
}
