import { nameKey } from '@broodbook/domain/hives'
import { field } from '@broodbook/domain/records'
import { countBy } from 'es-toolkit/array/countBy'
import { unionBy } from 'es-toolkit/array/unionBy'
import type { ReactNode } from 'react'
import { z } from 'zod'
import { moveHives, readApiaries } from '@/core/data'
import { InstantField, PickerField } from '@/core/forms'
import { apiaryOptions, FoulbroodCheck, useHives } from '@/core/hives'
import { useJournalQuery } from '@/core/session'
import { Notice } from '@/core/ui'
import { BatchForm } from './BatchForm'
import { useBatch, type Yard } from './useBatch'
import { useText } from './useText'

const moveSchema = z.object({ apiaryId: field.id, at: field.instant })

export function MoveBatch({ yard }: { yard: Yard }): ReactNode {
  const t = useText()
  const apiaries = useJournalQuery(['apiaries'], readApiaries).data ?? []
  const others = apiaries.filter(({ id }) => id !== yard.apiaryId)
  const initial: { apiaryId: string | null; at: string } = {
    apiaryId: null,
    at: new Date().toISOString(),
  }
  const batch = useBatch('move', yard, {
    schema: moveSchema,
    initial,
    write: (act, { apiaryId, at }, chosen) =>
      moveHives(
        act,
        chosen.map(({ id }) => ({ id })),
        apiaryId,
        { at },
      ),
  })

  const { chosen } = batch.choice
  const there = useHives().data?.filter(({ apiaryId }) => apiaryId === batch.values.apiaryId) ?? []
  const uses = countBy(
    unionBy(chosen, there, ({ id }) => id),
    ({ name }) => nameKey(name),
  )
  const clashes = chosen.map(({ name }) => name).filter((name) => uses[nameKey(name)] !== 1)

  return (
    <BatchForm batch={batch}>
      <FoulbroodCheck apiaryIds={[batch.values, ...chosen].map(({ apiaryId }) => apiaryId)} />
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
