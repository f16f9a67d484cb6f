import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { useActText, useUndoQuestion } from '@/core/acts'
import { findActOf, readUndo, undoAct } from '@/core/data'
import { findRecord } from '@/core/journal'
import { useAccount, useJournalQuery } from '@/core/session'
import { Button, useAction, useConfirmDelete } from '@/core/ui'

/** Flagging many hives leaves no entry on a timeline, so its undo stands with the flag. */
export function UndoFlags({ hiveId, onDone }: { hiveId: string; onDone(): void }): ReactNode {
  const say = useActText()
  const { journal } = useAccount()
  const questionFor = useUndoQuestion()
  const confirm = useConfirmDelete()
  const { data: act } = useJournalQuery(['flagAct', hiveId], async (db) => {
    const hive = await findRecord(db, 'hive', hiveId)
    return findActOf(db, { actId: hive?.flagActId ?? null })
  })

  const undo = useAction(async (actId: string) => {
    const question = await questionFor(await journal.read((db) => readUndo(db, { actId })))
    if (!question || !(await confirm(question))) return
    await journal.write((writer) => undoAct(writer, { actId }))
    onDone()
  })

  const count = act?.changed.hive.length ?? 0
  if (!act || count < 2) return null
  return (
    <Button
      label={say('undo.all', { count })}
      look="plain"
      icon={Undo2}
      onPress={() => undo.run(act.id)}
    />
  )
}
