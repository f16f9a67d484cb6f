import type { HiveWeighing } from '@broodbook/domain/records'
import Weight from 'lucide-react-native/icons/weight'
import type { ReactNode } from 'react'
import { useFormats, useTerms } from '@/core/i18n'
import { RecordCard } from '@/core/records'

export function WeighingEntry({ weighing }: { weighing: HiveWeighing }): ReactNode {
  const term = useTerms()
  const format = useFormats()
  return (
    <RecordCard
      record={{ type: 'weighing', id: weighing.id }}
      icon={Weight}
      title={term('record.weighing')}
      when={weighing.at}
      summary={format.typedWeight(weighing.weightKg)}
      note={weighing.note}
    />
  )
}
