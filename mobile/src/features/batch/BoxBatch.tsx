import { difference } from 'es-toolkit/array/difference'
import type { ReactNode } from 'react'
import { BoxChangeFields, boxChangeOf, boxSchema, emptyBoxValues, useBoxText } from '@/core/boxes'
import { readBoxes } from '@/core/data'
import { useNameList } from '@/core/events'
import type { HiveChoice } from '@/core/hives'
import { useJournalQuery } from '@/core/session'
import { Notice } from '@/core/ui'
import { BatchForm } from './BatchForm'
import { onEachHive } from './onEachHive'
import { useBatch, type Yard } from './useBatch'

const MAX_NAMES = 12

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
  const namesOf = useNameList(MAX_NAMES)
  const boxes = useJournalQuery(['boxes', at], (db) => readBoxes(db, undefined, at)).data
  const bare = choice.chosen.filter(({ id }) => boxes?.get(id)?.supers === 0)
  if (bare.length === 0) return null
  return (
    <Notice
      status="attention"
      message={t('haveNone', { names: namesOf(bare) })}
      action={{
        label: t('leaveOut', { count: bare.length }),
        onPress: () => choice.onChange(difference(choice.chosen, bare).map(({ id }) => id)),
      }}
    />
  )
}
