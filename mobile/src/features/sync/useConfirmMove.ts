import { currentQueen, isOpen } from '@broodbook/domain/queens'
import { queenFields, type RecordRef } from '@broodbook/domain/records'
import { readQueens } from '@/core/data'
import type { Failure } from '@/core/journal'
import { useAccount } from '@/core/session'
import { useConfirm } from '@/core/ui'
import { useText } from './useText'

/** Asks before a living queen joins a hive that has one, since the later of the two ends the other. */
export function useConfirmMove(): (failure: Failure, parent: RecordRef) => Promise<boolean> {
  const t = useText()
  const { journal } = useAccount()
  const confirm = useConfirm()

  return async ({ type, id, fields }, parent) => {
    if (type !== 'queen') return true
    const moved = { ...queenFields.parse(fields), id }
    const reigning = currentQueen(await journal.read((db) => readQueens(db, parent.id)))
    if (!reigning || !isOpen(moved)) return true

    const outcome = currentQueen([reigning, moved]) === moved ? 'replaces' : 'joinsPast'
    return confirm({
      title: t('secondQueen.title'),
      message: t(`secondQueen.${outcome}`, { year: String(reigning.year) }),
      confirmLabel: t('secondQueen.action'),
    })
  }
}
