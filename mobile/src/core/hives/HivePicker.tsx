import { searchByName } from '@broodbook/domain/hives'
import Search from 'lucide-react-native/icons/search'
import { useState, type ReactNode } from 'react'
import {
  FEW_TO_CHOOSE,
  Field,
  Opener,
  PickerField,
  SearchSheet,
  type Binding,
  type Labelled,
  type Option,
} from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { useText } from './useText'

interface Props extends Labelled, Binding<string | null, string> {
  options: Option<string>[]
}

/** Chooses one hive: with the system's picker among a few, and with a search among many. */
export function HivePicker(props: Props): ReactNode {
  const { label, options, value, onChange } = props
  const t = useText()
  const common = useCommonText()
  const [open, setOpen] = useState(false)
  if (options.length <= FEW_TO_CHOOSE) return <PickerField {...props} />

  const chosen = options.find((option) => option.value === value)

  function choose(option: Option<string>): void {
    setOpen(false)
    onChange(option.value)
  }

  return (
    <Field {...props}>
      <Opener
        {...props}
        text={chosen?.label ?? common('choose')}
        empty={!chosen}
        icon={Search}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SearchSheet
          title={label}
          items={options}
          rowOf={(option) => ({ title: option.label })}
          find={(all, search) => searchByName(all, search, (option) => option.label)}
          noMatch={t('noMatch')}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  )
}
