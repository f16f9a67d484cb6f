import { useCommonText } from '@/core/i18n'
import { useServices, type Question } from '@/core/services'

export type DeleteQuestion = Pick<Question, 'title' | 'message'> & { confirmLabel?: string }

/** The message should say what goes with the thing deleted. */
export function useConfirmDelete(): (question: DeleteQuestion) => Promise<boolean> {
  const { confirm } = useServices()
  const t = useCommonText()
  return (question) =>
    confirm({ confirmLabel: t('delete'), ...question, cancelLabel: t('cancel'), destructive: true })
}
