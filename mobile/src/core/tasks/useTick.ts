import type { Task } from '@broodbook/domain/records'
import { completeTask, reopenTask } from '@/core/data'
import { useCommonText } from '@/core/i18n'
import { useServices } from '@/core/services'
import { useAccount } from '@/core/session'
import { hideToast, showToast, useAction } from '@/core/ui'
import { useText } from './useText'

/** Completes an open task and offers Undo, or reopens one that is done. */
export function useTick(): (task: Task) => void {
  const t = useText()
  const common = useCommonText()
  const { journal } = useAccount()
  const { haptic } = useServices()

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

  return (task) => (task.doneAt === null ? complete : reopen).run(task)
}
