import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import type { HiveView } from '@/core/data'
import { useNow } from '@/core/time'
import { Pill, PillBar } from '@/core/ui'
import { countFilters, NO_FILTERS, selectHives, type Selection } from './filters'
import { useText } from './useText'

interface Props {
  hives: HiveView[]
  selection: Selection
  /** The table has an order of its own. */
  sortedByColumn: boolean
  onChange(changed: Partial<Selection>): void
}

const ALL = { ...NO_FILTERS, attention: false }

export function QuickFilters({ hives, selection, sortedByColumn, onChange }: Props): ReactNode {
  const t = useText()
  const filters = countFilters(selection)
  const now = useNow()
  const countWith = (changed: Partial<Selection>): number =>
    selectHives(hives, { ...selection, ...changed, sort: 'name' }, now).length
  return (
    <PillBar>
      {filters > 0 && (
        <Pill
          icon={X}
          label={t('filter.active', { count: filters })}
          selected
          onPress={() => onChange(NO_FILTERS)}
        />
      )}
      <Pill
        label={t('all', { count: countWith(ALL) })}
        selected={!selection.attention && filters === 0}
        onPress={() => onChange(ALL)}
      />
      <Pill
        label={t('needAttention', { count: countWith({ attention: true }) })}
        selected={selection.attention}
        onPress={() => onChange({ attention: !selection.attention })}
      />
      {!sortedByColumn && (
        <Pill
          icon={ArrowUpDown}
          label={t(`sort.${selection.sort}`)}
          onPress={() => onChange({ sort: selection.sort === 'name' ? 'lastInspection' : 'name' })}
        />
      )}
    </PillBar>
  )
}
