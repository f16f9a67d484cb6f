import { useEffect } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useCommonText } from '@/core/i18n'
import type { Writer } from '@/core/journal'
import { goBack } from '@/core/navigation'
import { useServices } from '@/core/services'
import { showToast, useAction, useConfirmDelete, type DeleteQuestion } from '@/core/ui'
import { useBeforeSave, type BeforeSave } from './beforeSave'
import { useDraft, type Draft, type DraftOptions } from './useDraft'
import { useLeaveGuard } from './useLeaveGuard'
import { useSchemaForm, type Form, type FormOptions } from './useSchemaForm'

export interface EditorOptions<Values, Valid, Saved>
  extends FormOptions<Values, Valid>, Pick<DraftOptions<Values>, 'draftKey' | 'draftSchema'> {
  /** A last question before the save. False stops it. */
  confirm?(valid: Valid): Promise<boolean>
  /** Runs in one transaction. Throw `InvalidFields` to refuse. */
  write(writer: Writer, valid: Valid): Promise<Saved>
}

export interface Editor<Values extends FieldValues, Saved> extends Form<Values> {
  /** Something has been entered, or is on its way into a field. */
  edited: boolean
  saving: boolean
  /** How often Save has checked the fields. */
  attempts: number
  draft: Draft
  beforeSave: BeforeSave
  /** Saves, then goes back unless told where to go. */
  save(then?: (saved: Saved) => void): void
  /** Asks, deletes, then goes back unless told where to go. */
  remove(question: DeleteQuestion, work: (writer: Writer) => Promise<void>, then?: () => void): void
}

/** A form that writes to the journal. A save that fails leaves it as it was, and says why. */
export function useEditor<Values extends FieldValues, Valid, Saved>(
  options: EditorOptions<Values, Valid, Saved>,
): Editor<Values, Saved> {
  const t = useCommonText()
  const { haptic } = useServices()
  const confirmDelete = useConfirmDelete()
  const form = useSchemaForm(options)
  const draft = useDraft(form, options)
  const beforeSave = useBeforeSave()
  const edited = draft.edited || beforeSave.isWorking
  // An old draft that was only looked at stays as it is.
  const liftGuard = useLeaveGuard(edited && draft.state !== 'old', draft.discard)

  const complaint = form.hasErrors && t('failure.checkFields')
  useEffect(() => {
    if (complaint) return showToast({ text: complaint, failure: true })
  }, [complaint, form.attempts])

  const save = useAction(async (then: (saved: Saved) => void = goBack) => {
    draft.carryOn()
    if (!(await beforeSave.finishWork())) return
    await form.submit(async (valid) => {
      if (draft.isFinished() || !(await beforeSave.askQuestions())) return
      if (options.confirm && !(await options.confirm(valid))) return
      const saved = await draft.finishWith((writer) => options.write(writer, valid))
      haptic()
      liftGuard()
      then(saved)
    })
  })

  const remove = useAction(
    async (
      question: DeleteQuestion,
      work: (writer: Writer) => Promise<void>,
      then: () => void = goBack,
    ) => {
      if (!(await confirmDelete(question))) return
      await draft.finishWith(work)
      liftGuard()
      then()
    },
  )

  return {
    ...form,
    edited,
    draft,
    beforeSave,
    saving: save.busy,
    save: save.run,
    remove: remove.run,
  }
}
