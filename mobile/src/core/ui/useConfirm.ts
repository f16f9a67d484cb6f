import { useCommonText } from '@/core/i18n'
import { useServices, type Question } from '@/core/services'

/** Asks a question whose other answer is Cancel. */
export function useConfirm(): (question: Omit<Question, 'cancelLabel'>) => Promise<boolean> {
  const { confirm } = useServices()
  const t = useCommonText()
  return (question) => confirm({ ...question, cancelLabel: t('cancel') })
}

export type DeleteQuestion = Pick<Question, 'title' | 'message'> & { confirmLabel?: string }

/** The message should say what goes with the thing deleted. */
export function useConfirmDelete(): (question: DeleteQuestion) => Promise<boolean> {
  const confirm = useConfirm()
  const t = useCommonText()
  return (question) => confirm({ confirmLabel: t('delete'), ...question, destructive: true })
}
