import { editForTwin } from '@broodbook/domain/acts'
import { inconsistencies, taskFields, type Task } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { batchIdOf, ScopeField, UndoBatchButton, useScope } from '@/core/acts'
import { editTask, removeTask } from '@/core/data'
import { FormScreen, useEditor } from '@/core/forms'
import { useCommonText, useTerms } from '@/core/i18n'
import { draftKeyOf } from '@/core/journal'
import { goBack } from '@/core/navigation'
import {
  findTarget,
  idsOf,
  TaskFields,
  taskSchema,
  useTick,
  type Target,
  type TargetIds,
  type TaskValues,
} from '@/core/tasks'
import { Button } from '@/core/ui'
import { TargetField } from './TargetField'
import { useText } from './useText'

const schema = taskSchema
  .extend(taskFields.pick({ hiveId: true, apiaryId: true }).shape)
  .refine((task) => !inconsistencies('task', task), { path: ['hiveId'], message: 'one_target' })

interface Props {
  targets: Target[]
  initial: TaskValues & TargetIds
  /** Left out for a new task. */
  task?: Task
  /** The same task of the other hives that it was added to at once. */
  twins?: Task[]
}

export function TaskForm({ targets, initial, task, twins = [] }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const term = useTerms()
  const tick = useTick()
  const scope = useScope(twins.length + 1)
  const others = scope.value === 'all' ? twins : []
  const batchId = batchIdOf(scope, task)
  const editor = useEditor({
    schema,
    initial,
    draftKey: task ? null : draftKeyOf('task', initial.hiveId ?? initial.apiaryId ?? 'new'),
    async write(writer, values) {
      if (task) await editTask(writer, task, values)
      else await writer.create('task', values)
      for (const twin of others.filter(({ doneAt }) => doneAt === null)) {
        await editTask(writer, twin, editForTwin('task', initial, values, twin))
      }
      return values
    },
  })

  const saveAndTick = (opened: Task): void =>
    editor.save((saved) => {
      goBack()
      tick({ ...opened, ...saved })
    })

  function remove({ id, repeat, doneAt }: Task): void {
    const endsSeries = repeat !== 'none' && doneAt === null
    editor.remove(
      { title: t('delete.title'), message: t(endsSeries ? 'delete.series' : 'delete.message') },
      (writer) => removeTask(writer, id),
    )
  }

  return (
    <FormScreen
      title={task ? term('record.task') : t('new')}
      editor={editor}
      deletion={
        task && !batchId ? { label: t('delete.action'), onPress: () => remove(task) } : undefined
      }
      footer={
        task && (
          <>
            <Button
              label={t(task.doneAt === null ? 'markDone' : 'reopen')}
              look="secondary"
              onPress={() => saveAndTick(task)}
            />
            <Button label={common('save')} busy={editor.saving} onPress={editor.save} grow />
          </>
        )
      }
    >
      <ScopeField {...scope} />
      <TaskFields
        form={editor}
        target={
          // A course's task follows the hives that were treated.
          !task?.courseId && (
            <TargetField
              targets={targets}
              value={findTarget(targets, editor.values)}
              onChange={(target) => editor.setValues(idsOf(target))}
              error={editor.bind('hiveId').error}
            />
          )
        }
      />
      <UndoBatchButton batchId={batchId} count={scope.count} editor={editor} />
    </FormScreen>
  )
}
