import { undoAct } from '@/core/data'
import { useCommonText } from '@/core/i18n'
import { useAccount } from '@/core/session'
import { showToast, useAction } from '@/core/ui'

/** Says that an act was saved, and offers to undo it. */
export function useUndoToast(): (text: string, actId: string) => void {
  const common = useCommonText()
  const { journal } = useAccount()
  const undo = useAction((actId: string) => journal.write((writer) => undoAct(writer, { actId })))
  return (text, actId) =>
    void showToast({ text, action: { label: common('undo'), onPress: () => undo.run(actId) } })
}
