import { undoAct } from '@/core/data'
import { useCommonText } from '@/core/i18n'
import { useAccount } from '@/core/session'
import { showToast, useAction } from '@/core/ui'

/** Says that some acts were saved, and offers to undo them. */
export function useUndoToast(): (text: string, ...actIds: string[]) => void {
  const common = useCommonText()
  const { journal } = useAccount()
  const undo = useAction((actIds: string[]) =>
    journal.write(async (writer) => {
      for (const actId of actIds) await undoAct(writer, { actId })
    }),
  )
  return (text, ...actIds) =>
    void showToast({ text, action: { label: common('undo'), onPress: () => undo.run(actIds) } })
}
