import type { ReactNode } from 'react'
import { Pill, Row } from '@/core/ui'
import { useText } from './useText'
import type { Yard } from './useYard'

export function ViewSwitch({ yard, usual }: { yard: Yard; usual: 'tiles' | 'list' }): ReactNode {
  const t = useText()
  return (
    <Row gap="xs">
      <Pill
        label={t(`view.${usual}`)}
        selected={!yard.isTable}
        onPress={() => yard.showTable(false)}
      />
      <Pill label={t('view.table')} selected={yard.isTable} onPress={() => yard.showTable(true)} />
    </Row>
  )
}
