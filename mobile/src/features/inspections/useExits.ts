import { useConfirmDiscard, type Editor } from '@/core/forms'
import type { Exits } from '@/core/hives'
import { useAction } from '@/core/ui'
import { saysNothing, type InspectionValues } from './inspectionValues'

type InspectionEditor = Editor<InspectionValues, unknown>

export function isFilled({ values, beforeSave }: InspectionEditor): boolean {
  return !saysNothing(values) || beforeSave.isWorking
}

export function useExits(editor: InspectionEditor): Exits {
  const confirmDiscard = useConfirmDiscard()
  const drop = useAction(async (then: () => void) => {
    if (editor.saving || (isFilled(editor) && !(await confirmDiscard()))) return
    await editor.draft.discard()
    then()
  })
  return { dropping: drop.run, saving: isFilled(editor) ? editor.save : drop.run }
}
