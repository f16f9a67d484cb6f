import { field, LIMITS } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { z } from 'zod'
import { InstantField, TextField } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { Notice } from '@/core/ui'
import { BatchForm } from './BatchForm'
import { onEachHive } from './onEachHive'
import { useBatch, type Batch, type Yard } from './useBatch'
import { useText } from './useText'

const schema = z.object({ at: field.instant, note: field.requiredText(LIMITS.note) })

export function NoteBatch({ yard }: { yard: Yard }): ReactNode {
  const batch = useBatch('note', yard, {
    schema,
    initial: { at: new Date().toISOString(), note: '' },
    async write(act, values, chosen) {
      await act.createMany('event', onEachHive(chosen, { ...values, kind: 'note' }))
    },
  })
  return <NoteForm batch={batch} />
}

/** A look that found nothing amiss. It is an inspection with that note and no observations. */
export function CheckedBatch({ yard }: { yard: Yard }): ReactNode {
  const t = useText()
  const batch = useBatch('checked', yard, {
    schema,
    initial: { at: new Date().toISOString(), note: t('job.checked') },
    async write(act, values, chosen) {
      await act.createMany('inspection', onEachHive(chosen, values))
    },
  })
  return <NoteForm batch={batch} notice={t('countsAsInspection')} />
}

function NoteForm({
  batch,
  notice,
}: {
  batch: Batch<z.output<typeof schema>>
  notice?: string
}): ReactNode {
  const t = useText()
  const common = useCommonText()
  return (
    <BatchForm batch={batch}>
      {notice ? <Notice message={notice} /> : null}
      <TextField label={common('note')} multiline {...batch.bind('note')} />
      <InstantField label={t('when')} notFuture {...batch.bind('at')} />
    </BatchForm>
  )
}
