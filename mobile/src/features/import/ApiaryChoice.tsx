import type { ReactNode } from 'react'
import { readApiaries } from '@/core/data'
import { optionsOf, PickerField } from '@/core/forms'
import { useJournalQuery } from '@/core/session'
import { useText } from './useText'

/** No apiary has this name, since names are trimmed. */
const BY_HIVE_NAME = ' '

interface Props {
  value?: string
  onChange(name?: string): void
}

/** Where the rows that name no apiary belong. */
export function ApiaryChoice({ value = BY_HIVE_NAME, onChange }: Props): ReactNode {
  const t = useText()
  const { data: apiaries = [] } = useJournalQuery(['import', 'apiaries'], readApiaries)
  const names = [...new Set(apiaries.map(({ name }) => name))]
  if (names.length === 0) return null
  return (
    <PickerField
      label={t('apiary.label')}
      options={[{ value: BY_HIVE_NAME, label: t('apiary.byName') }, ...optionsOf(names, String)]}
      value={value}
      onChange={(name) => onChange(name === BY_HIVE_NAME ? undefined : name)}
    />
  )
}
