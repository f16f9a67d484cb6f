import type { Task } from '@broodbook/domain/records'
import { router } from 'expo-router'
import { completeTask, isPassTask, reopenPasses, reopenTask } from '@/core/data'
import { useCommonText } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { useServices } from '@/core/services'
import { useAccount } from '@/core/session'
import { hideToast, showToast, useAction, useConfirmDelete } from '@/core/ui'
import { useText } from './useText'

/** Completes an open task and offers Undo, or reopens one that is done. A pass opens its form. */
export function useTick(): (task: Task) => void {
  const t = useText()
  const common = useCommonText()
  const { journal } = useAccount()
  const { haptic } = useServices()
  const confirmDelete = useConfirmDelete()

  const reopen = useAction(async ({ id }: Task) => {
    await journal.write((writer) => reopenTask(writer, id))
    hideToast()
  })
  const complete = useAction(async (task: Task) => {
    await journal.write((writer) => completeTask(writer, task.id))
    haptic()
    showToast({
      text: t('completed', { title: task.title }),
      action: { label: common('undo'), onPress: () => reopen.run(task) },
    })
  })

  const undoPass = useAction(async (task: Task) => {
    const question = { title: t('undoPass.title'), message: t('undoPass.message') }
    if (task.doneActId && !(await confirmDelete(question))) return
    await journal.write((writer) => reopenPasses(writer, [task]))
    hideToast()
  })

  return (task) => {
    if (task.doneAt !== null) (isPassTask(task) ? undoPass : reopen).run(task)
    else if (isPassTask(task)) router.navigate(routes.pass(task.id))
    else complete.run(task)
  }
}
