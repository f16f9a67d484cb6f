import { useCommonText } from '@/core/i18n'
import { useServices } from '@/core/services'
import { useText } from './useText'

/** Takes the number of other records that would go too. */
export function useConfirmDiscard(): (count?: number) => Promise<boolean> {
  const t = useText()
  const common = useCommonText()
  const { confirm } = useServices()
  return (count = 0) =>
    confirm({
      title: t('discard.title'),
      message: count > 0 ? t('discard.withOthers', { count }) : t('discard.message'),
      confirmLabel: t('discard.action'),
      cancelLabel: common('cancel'),
      destructive: true,
    })
}
