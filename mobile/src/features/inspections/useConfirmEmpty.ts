import { useCommonText } from '@/core/i18n'
import { useServices } from '@/core/services'
import { saysNothing, type InspectionValues } from './inspectionValues'
import { useText } from './useText'

/** Asks before an inspection that says nothing, since it would still count as a visit. */
export function useConfirmEmpty(): (values: InspectionValues) => Promise<boolean> {
  const t = useText()
  const common = useCommonText()
  const { confirm } = useServices()
  return async (values) =>
    !saysNothing(values) ||
    confirm({
      title: t('empty.title'),
      message: t('empty.message'),
      confirmLabel: common('save'),
      cancelLabel: common('leave.stay'),
    })
}
