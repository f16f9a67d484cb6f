import type { Query, Reading } from '@broodbook/domain/assistant'
import List from 'lucide-react-native/icons/list'
import type { ReactNode } from 'react'
import { hiveOptions, HivePicker, useHives } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { Button, Card, MenuRow } from '@/core/ui'
import type { Asking } from './useAsking'
import { useText } from './useText'

/** Where an answer leads: to the whole list, to a choice of hive, or to the nearest readings. */
export function NextSteps({ reading, asking }: { reading: Reading; asking: Asking }): ReactNode {
  const { query, offers, next } = reading
  const t = useText()
  if (query && next === 'chooseHive') return <WhichHive query={query} asking={asking} />
  if (query && next === 'showAll') {
    return (
      <Button
        look="secondary"
        icon={List}
        label={t('showAll')}
        onPress={() => asking.showAll(query)}
      />
    )
  }
  if (offers.length === 0) return null
  return (
    <Card flush>
      {offers.map((offer) => (
        <MenuRow key={offer.label} title={offer.label} onPress={() => asking.take(offer)} />
      ))}
    </Card>
  )
}

function WhichHive({ query, asking }: { query: Query; asking: Asking }): ReactNode {
  const term = useTerms()
  const options = hiveOptions(useHives().data ?? [])

  function choose(hiveId: string): void {
    const label = options.find(({ value }) => value === hiveId)?.label
    if (label) asking.take({ label, query: { ...query, hiveIds: [hiveId] } })
  }
  return <HivePicker label={term('record.hive')} options={options} value={null} onChange={choose} />
}
