import type { ReactNode } from 'react'
import { Segments } from '@/core/ui'
import { useText } from './useText'
import type { Yard } from './useYard'

export function ViewSwitch({ yard, usual }: { yard: Yard; usual: 'tiles' | 'list' }): ReactNode {
  const t = useText()
  const options = [
    { value: false, label: t(`view.${usual}`) },
    { value: true, label: t('view.table') },
  ]
  return <Segments options={options} value={yard.isTable} onChange={yard.showTable} />
}
