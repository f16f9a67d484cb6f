import { numberedNames, sameName } from '@broodbook/domain/hives'
import type { Hive } from '@broodbook/domain/records'
import Copy from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { CountField, type Binding } from '@/core/forms'
import { useHives } from '@/core/hives'
import { Fold, Notice } from '@/core/ui'
import { useText } from './useText'

const MOST_AT_ONCE = 100

type FirstHive = Pick<Hive, 'name' | 'apiaryId'>

export function SeveralFields({
  first,
  value,
  onChange,
}: Binding<number> & { first: FirstHive }): ReactNode {
  const t = useText()
  return (
    <Fold icon={Copy} title={t('several.title')} forceOpen={value > 1}>
      <CountField
        label={t('several.count')}
        min={1}
        max={MOST_AT_ONCE}
        value={value}
        onChange={(count) => onChange(count ?? 1)}
      />
      {value > 1 && first.name.trim() !== '' && <Names first={first} count={value} />}
    </Fold>
  )
}

function Names({ first, count }: { first: FirstHive; count: number }): ReactNode {
  const t = useText()
  const there = useHives(first.apiaryId).data ?? []
  const names = numberedNames(first.name.trim(), count)
  const taken = names.filter((name) => there.some((hive) => sameName(hive.name, name)))
  if (taken.length > 0)
    return <Notice status="danger" message={t('several.taken', { names: taken.join(', ') })} />
  return (
    <Notice message={t('several.names', { first: String(names[0]), last: String(names.at(-1)) })} />
  )
}
