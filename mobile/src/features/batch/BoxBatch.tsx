import type { ReactNode } from 'react'
import { BoxChangeFields, boxChangeOf, boxSchema, emptyBoxValues, useBoxText } from '@/core/boxes'
import { readBoxes } from '@/core/data'
import type { HiveChoice } from '@/core/hives'
import { useJournalQuery } from '@/core/session'
import { BatchForm } from './BatchForm'
import { LeaveOut } from './LeaveOut'
import { onEachHive } from './onEachHive'
import { useBatch, type Yard } from './useBatch'

export function BoxBatch({ yard }: { yard: Yard }): ReactNode {
  const batch = useBatch('boxes', yard, {
    schema: boxSchema,
    initial: emptyBoxValues(),
    async write(act, values, chosen) {
      await act.createMany('boxChange', onEachHive(chosen, boxChangeOf(values)))
    },
  })
  const { way, at } = batch.values
  return (
    <BatchForm batch={batch}>
      <BoxChangeFields
        form={batch}
        outcome={way === 'off' && <WithoutSupers choice={batch.choice} at={at} />}
      />
    </BatchForm>
  )
}

export function WithoutSupers({ choice, at }: { choice: HiveChoice; at: string }): ReactNode {
  const t = useBoxText()
  const boxes = useJournalQuery(['boxes', at], (db) => readBoxes(db, undefined, at)).data
  const bare = choice.chosen.filter(({ id }) => boxes?.get(id)?.supers === 0)
  return <LeaveOut choice={choice} hives={bare} why={(names) => t('haveNone', { names })} />
}
