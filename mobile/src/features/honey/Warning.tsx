import { byHiveName, type LotWarning, type Traced } from '@broodbook/domain/honey'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useNameList } from '@/core/events'
import { useHoneyText } from '@/core/honey'
import { Notice } from '@/core/ui'

const MAX_NAMES = 12
const UNFIT_TO_SELL: LotWarning[] = ['withdrawal', 'tooWet']

export function statusOf(warning: LotWarning): 'danger' | 'attention' {
  return UNFIT_TO_SELL.includes(warning) ? 'danger' : 'attention'
}

export function Warning({
  warning,
  portions,
}: {
  warning: LotWarning
  portions: Traced[]
}): ReactNode {
  const t = useHoneyText()
  const namesOf = useNameList(MAX_NAMES)
  const unfit = uniqBy(
    portions.filter(({ underTreatment }) => underTreatment),
    ({ hiveId }) => hiveId,
  )
  return (
    <Notice
      status={statusOf(warning)}
      icon={TriangleAlert}
      message={t(`warning.${warning}`, { names: namesOf(byHiveName(unfit)) })}
    />
  )
}
