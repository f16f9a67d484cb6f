import { isLiving } from '@broodbook/domain/hives'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import type { HiveView } from '@/core/data'
import { Pill, PillBar } from '@/core/ui'
import { countFilters, NO_FILTERS, type Selection } from './filters'
import { useText } from './useText'

interface Props {
  hives: HiveView[]
  selection: Selection
  onChange(changed: Partial<Selection>): void
}

export function QuickFilters({ hives, selection, onChange }: Props): ReactNode {
  const t = useText()
  const filters = countFilters(selection)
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
        label={t('all', { count: hives.filter((hive) => isLiving(hive.status)).length })}
        selected={!selection.attention && filters === 0}
        onPress={() => onChange({ ...NO_FILTERS, attention: false })}
      />
      <Pill
        label={t('needAttention', {
          count: hives.filter((hive) => hive.reasons.length > 0).length,
        })}
        selected={selection.attention}
        onPress={() => onChange({ attention: true })}
      />
      <Pill
        icon={ArrowUpDown}
        label={t(`sort.${selection.sort}`)}
        onPress={() => onChange({ sort: selection.sort === 'name' ? 'lastInspection' : 'name' })}
      />
    </PillBar>
  )
}
