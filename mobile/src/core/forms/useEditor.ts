import { isEqual } from 'es-toolkit/predicate/isEqual'
import { useEffect, useRef, useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useCommonText } from '@/core/i18n'
import { writeLocal, type Writer } from '@/core/journal'
import { goBack } from '@/core/navigation'
import { useServices } from '@/core/services'
import { useAccount } from '@/core/session'
import { showToast, useAction, useConfirmDelete, type DeleteQuestion } from '@/core/ui'
import { useLeaveGuard } from './useLeaveGuard'
import { useSchemaForm, type Form, type FormOptions } from './useSchemaForm'

export interface EditorOptions<Values, Valid, Saved> extends FormOptions<Values, Valid> {
  /** Keeps what is entered under a local key, so that it survives the app being killed. */
  draft?: { key: string; found: Partial<Values> | null }
  /** A last question before the save. False stops it. */
  confirm?(valid: Valid): Promise<boolean>
  /** Runs in one transaction. Throw `InvalidFields` to refuse. */
  write(writer: Writer, valid: Valid): Promise<Saved>
}

export interface Editor<Values extends FieldValues, Saved> extends Form<Values> {
  edited: boolean
  saving: boolean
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
  const { journal } = useAccount()
  const { haptic, reportError } = useServices()
  const confirmDelete = useConfirmDelete()
  const [initial] = useState(options.initial)
  const form = useSchemaForm({ ...options, initial: { ...initial, ...options.draft?.found } })
  const edited = !isEqual(form.values, initial)
  const draftKey = options.draft?.key
  const finished = useRef(false)

  useEffect(() => {
    if (!draftKey) return
    const keep = async ({ db }: Writer): Promise<void> => {
      if (!finished.current) await writeLocal(db, draftKey, edited ? form.values : null)
    }
    // If the phone is too full for a draft, the save will say so.
    journal.write(keep).catch((error: unknown) => reportError('draft', error))
  }, [journal, reportError, draftKey, edited, form.values])

  async function finishWith<T>(work: (writer: Writer) => Promise<T>): Promise<T> {
    const result = await journal.write(async (writer) => {
      if (draftKey) await writeLocal(writer.db, draftKey, null)
      return work(writer)
    })
    finished.current = true
    return result
  }

  const liftGuard = useLeaveGuard(edited, () => finishWith(async () => undefined))

  const save = useAction(async (then: (saved: Saved) => void = goBack) => {
    const isValid = await form.submit(async (valid) => {
      if (finished.current || (options.confirm && !(await options.confirm(valid)))) return
      const saved = await finishWith((writer) => options.write(writer, valid))
      haptic()
      liftGuard()
      then(saved)
    })
    if (!isValid) showToast({ text: t('failure.checkFields'), failure: true })
  })

  const remove = useAction(
    async (
      question: DeleteQuestion,
      work: (writer: Writer) => Promise<void>,
      then: () => void = goBack,
    ) => {
      if (!(await confirmDelete(question))) return
      await finishWith(work)
      liftGuard()
      then()
    },
  )

  return { ...form, edited, saving: save.busy, save: save.run, remove: remove.run }
}
