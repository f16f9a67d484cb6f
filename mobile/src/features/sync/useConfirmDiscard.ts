import { useConfirm } from '@/core/ui'
import { useText } from './useText'

/** Takes the number of other records that would go too. */
export function useConfirmDiscard(): (count?: number) => Promise<boolean> {
  const t = useText()
  const confirm = useConfirm()
  return (count = 0) =>
    confirm({
      title: t('discard.title'),
      message: count > 0 ? t('discard.withOthers', { count }) : t('discard.message'),
      confirmLabel: t('discard.action'),
      destructive: true,
    })
}
