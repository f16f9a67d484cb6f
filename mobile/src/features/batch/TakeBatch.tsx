import type { ReactNode } from 'react'
import { TakeFields, useHoneyText, useTakeOptions } from '@/core/honey'
import { SectionTitle } from '@/core/ui'
import { BatchForm } from './BatchForm'
import { WithoutSupers } from './BoxBatch'
import { onEachHive } from './onEachHive'
import { useBatch, type Yard } from './useBatch'

export function TakeBatch({ yard }: { yard: Yard }): ReactNode {
  const t = useHoneyText()
  const batch = useBatch('take', yard, {
    ...useTakeOptions(),
    async write(act, take, chosen) {
      await act.createMany('honeyTake', onEachHive(chosen, take))
    },
  })
  return (
    <BatchForm batch={batch}>
      <WithoutSupers choice={batch.choice} at={batch.values.at} />
      <SectionTitle title={t('take.fromEach')} />
      <TakeFields form={batch} />
    </BatchForm>
  )
}
