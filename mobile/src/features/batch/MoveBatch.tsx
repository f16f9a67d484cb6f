import { nameKey } from '@broodbook/domain/hives'
import { field } from '@broodbook/domain/records'
import { countBy } from 'es-toolkit/array/countBy'
import type { ReactNode } from 'react'
import { z } from 'zod'
import { moveHive, readApiaries } from '@/core/data'
import { InstantField, PickerField } from '@/core/forms'
import { apiaryOptions, useHives, type HiveChoice } from '@/core/hives'
import { useJournalQuery } from '@/core/session'
import { Notice } from '@/core/ui'
import { BatchForm } from './BatchForm'
import { useBatch } from './useBatch'
import { useText } from './useText'

const moveSchema = z.object({ apiaryId: field.id, at: field.instant })

export function MoveBatch({ choice }: { choice: HiveChoice }): ReactNode {
  const t = useText()
  const { chosen } = choice
  const apiaries = useJournalQuery(['apiaries'], readApiaries).data ?? []
  const others = apiaries.filter(({ id }) => id !== choice.hives[0]?.apiaryId)
  const initial: { apiaryId: string | null; at: string } = {
    apiaryId: null,
    at: new Date().toISOString(),
  }
  const batch = useBatch(chosen, {
    schema: moveSchema,
    initial,
    async write(writer, { apiaryId, at }) {
      for (const hive of chosen) await moveHive(writer, hive, { apiaryId, name: hive.name }, { at })
    },
  })

  const there = useHives().data?.filter(({ apiaryId }) => apiaryId === batch.values.apiaryId) ?? []
  const uses = countBy([...there, ...chosen], ({ name }) => nameKey(name))
  const clashes = chosen.map(({ name }) => name).filter((name) => uses[nameKey(name)] !== 1)

  return (
    <BatchForm job="move" choice={choice} batch={batch}>
      <PickerField
        label={t('moveTo')}
        options={apiaryOptions(others)}
        {...batch.bind('apiaryId')}
      />
      {apiaries.length === 1 && <Notice message={t('noOtherApiary')} />}
      {clashes.length > 0 && (
        <Notice status="danger" message={t('clashes', { names: clashes.join(', ') })} />
      )}
      <InstantField label={t('when')} notFuture {...batch.bind('at')} />
    </BatchForm>
  )
}
