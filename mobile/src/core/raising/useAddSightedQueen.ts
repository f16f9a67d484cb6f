import { useUndoToast } from '@/core/acts'
import { addSightedQueen, type HiveSummary } from '@/core/data'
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
    const actId = await journal.write((writer) => addSightedQueen(writer, hive))
    if (!actId) return
    haptic()
    offerUndo(t('profileAdded'), actId)
  })
  return { label: t('addProfile'), busy: add.busy, onPress: () => add.run() }
}
