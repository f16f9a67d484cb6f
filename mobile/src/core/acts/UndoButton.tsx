import Trash from 'lucide-react-native/icons/trash'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { readUndo, undoAct, type ActRef } from '@/core/data'
import type { Editor } from '@/core/forms'
import { goBack, leaveDeletedHive } from '@/core/navigation'
import { useAccount } from '@/core/session'
import { space } from '@/core/theme'
import { Button, Column, useAction } from '@/core/ui'
import { useText } from './useText'
import { useUndoQuestion } from './useUndoQuestion'

interface Props {
  act: ActRef
  label: string
  /** For a record that is simply deleted: the question, in place of "Undo this?". */
  deleteTitle?: string
  /** The hive that the form belongs to, which the undo may delete. */
  hiveId?: string
  editor: Pick<Editor<never, never>, 'remove'>
}

/** Stands at the end of a form. It says what it will do, and asks. */
export function UndoButton({ act, label, deleteTitle, hiveId, editor }: Props): ReactNode {
  const { journal } = useAccount()
  const questionFor = useUndoQuestion()

  const ask = useAction(async () => {
    const undo = await journal.read((db) => readUndo(db, act))
    const question = await questionFor(undo)
    if (!question) return
    const removed = undo.removals.find(({ record }) => record.id === hiveId)
    editor.remove(
      deleteTitle ? { title: deleteTitle, message: question.message } : question,
      (writer) => undoAct(writer, act),
      removed?.type === 'hive' ? () => leaveDeletedHive(removed.record.apiaryId) : goBack,
    )
  })

  return (
    <Column style={{ paddingTop: space.xxl }}>
      <Button label={label} look="danger" icon={deleteTitle ? Trash : Undo2} onPress={ask.run} />
    </Column>
  )
}

interface BatchProps extends Pick<Props, 'editor'> {
  /** With none, there is no button. */
  batchId: string | null
  /** How many hives the work was done on. */
  count: number
}

export function UndoBatchButton({ batchId, count, editor }: BatchProps): ReactNode {
  const t = useText()
  if (!batchId) return null
  return <UndoButton act={{ actId: batchId }} label={t('undo.all', { count })} editor={editor} />
}
