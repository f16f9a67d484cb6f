import ListFilter from 'lucide-react-native/icons/list-filter'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactNode } from 'react'
import { ChoiceField, optionsOf, type Binding } from '@/core/forms'
import { Pill, Sheet } from '@/core/ui'
import { FILTERS, type Filter } from './page'
import { useText } from './useText'

export function FilterPill({ value, onChange }: Binding<Filter>): ReactNode {
  const t = useText()
  const [open, setOpen] = useState(false)
  const isOn = value !== 'all'

  function choose(filter: Filter): void {
    setOpen(false)
    onChange(filter)
  }

  return (
    <>
      <Pill
        icon={isOn ? X : ListFilter}
        label={t(`filter.${value}`)}
        selected={isOn}
        onPress={() => (isOn ? onChange('all') : setOpen(true))}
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
