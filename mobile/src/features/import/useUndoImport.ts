import type { Member } from '@broodbook/domain/acts'
import { useUndoQuestion } from '@/core/acts'
import { readUndo } from '@/core/data'
import { useAccount } from '@/core/session'
import { showToast, useAction, useConfirmDelete, useProgress, type Action } from '@/core/ui'
import { readFills } from './receipts'
import { someNames } from './someNames'
import { undoImport } from './undoImport'
import { useText } from './useText'

function namesAmong(members: Member[]): string {
  return someNames(members.flatMap(({ record }) => ('name' in record ? record : [])))
}

/** Says what undoing an import will do, and asks. */
export function useUndoImport(
  importId: string,
  onUndone?: () => void,
): Action<[]> & { fraction: number } {
  const t = useText()
  const { journal } = useAccount()
  const confirm = useConfirmDelete()
  const explainObstacle = useUndoQuestion()
  const [fraction, onProgress] = useProgress()

  const undoing = useAction(async () => {
    const undo = await journal.read((db) => readUndo(db, { importId }))
    if (undo.obstacle) return explainObstacle(undo)
    const fills = await journal.read((db) => readFills(db, importId))
    const [going, staying] = [namesAmong(undo.removals), namesAmong(undo.kept)]
    const sentences = [
      undo.removals.length > 0 && t('undo.removes', { count: undo.removals.length }),
      going && t('undo.places', { names: going }),
      fills.length > 0 && t('undo.empties', { count: fills.length }),
      staying && t('undo.keeps', { names: staying }),
    ]
    const message = sentences.filter(Boolean).join('\n')
    if (!(await confirm({ title: t('undo.title'), message, confirmLabel: t('undo.confirm') })))
      return

    await undoImport(journal, importId, onProgress)
    showToast({ text: t('undo.done') })
    onUndone?.()
  })
  return { ...undoing, fraction }
}
