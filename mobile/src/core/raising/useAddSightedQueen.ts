import { useUndoToast } from '@/core/acts'
import { addSightedQueen, startAct, type HiveSummary } from '@/core/data'
import { useServices } from '@/core/services'
import { useAccount } from '@/core/session'
import { useAction, type ButtonProps } from '@/core/ui'
import { useRaisingText } from './useRaisingText'

/** The button that gives a profile to a queen who has turned up. */
export function useAddSightedQueen(hive: HiveSummary): ButtonProps {
  const t = useRaisingText()
  const { journal } = useAccount()
  const { haptic } = useServices()
  const offerUndo = useUndoToast()

  const add = useAction(async () => {
    const actId = await journal.write(async (writer) => {
      const act = startAct(writer)
      await addSightedQueen(act, hive)
      return act.actId
    })
    haptic()
    offerUndo(t('profileAdded'), actId)
  })
  return { label: t('addProfile'), busy: add.busy, onPress: () => add.run() }
}
