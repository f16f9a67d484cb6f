import type { Undo } from '@broodbook/domain/acts'
import { router } from 'expo-router'
import { routes } from '@/core/navigation'
import { useConfirm, type DeleteQuestion } from '@/core/ui'
import { useText } from './useText'
import { useUndoSentences } from './useUndoSentences'

/** The question to ask before an undo. Null if a later entry is in its way, which it offers to open. */
export function useUndoQuestion(): (undo: Undo) => Promise<DeleteQuestion | null> {
  const t = useText()
  const sentencesOf = useUndoSentences()
  const confirm = useConfirm()

  return async (undo) => {
    if (!undo.obstacle) {
      return {
        title: t('undo.title'),
        message: sentencesOf(undo).join('\n'),
        confirmLabel: t('undo.confirm'),
      }
    }
    const opens = await confirm({
      title: t('obstacle.title'),
      message: t('obstacle.message'),
      confirmLabel: t('obstacle.open'),
    })
    // It is pushed, since it may be a second screen of the kind that is open.
    if (opens) router.push(routes[undo.obstacle.type](undo.obstacle.id))
    return null
  }
}
