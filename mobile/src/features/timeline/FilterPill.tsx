import ListFilter from 'lucide-react-native/icons/list-filter'
import { useState, type ReactNode } from 'react'
import { ChoiceField, optionsOf, type Binding } from '@/core/forms'
import { Pill, Sheet } from '@/core/ui'
import { FILTERS, type Filter } from './entries'
import { useText } from './useText'

export function FilterPill({ value, onChange }: Binding<Filter>): ReactNode {
  const t = useText()
  const [open, setOpen] = useState(false)

  function choose(filter: Filter): void {
    setOpen(false)
    onChange(filter)
  }

  return (
    <>
      <Pill
        icon={ListFilter}
        label={t(`filter.${value}`)}
        selected={value !== 'all'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('filterTitle')} onClose={() => setOpen(false)}>
          <ChoiceField
            label={t('show')}
            options={optionsOf(FILTERS, (filter) => t(`filter.${filter}`))}
            value={value}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  )
}
