import { eventFields } from '@broodbook/domain/records'
import { useState, type ReactNode } from 'react'
import { z } from 'zod'
import { endColony } from '@/core/data'
import { useNameList } from '@/core/events'
import { ChoiceField, InstantField, optionsOf, TextField } from '@/core/forms'
import { DeathCauseField } from '@/core/hives'
import { useCommonText, useTerms } from '@/core/i18n'
import { useConfirm } from '@/core/ui'
import { BatchForm } from './BatchForm'
import { LeaveOut } from './LeaveOut'
import { useBatch, type Yard } from './useBatch'
import { useText } from './useText'

const MAX_NAMES = 12
const STATUSES = ['dead', 'sold'] as const

const schema = eventFields
  .pick({ at: true, note: true, deathCause: true })
  .extend({ status: z.enum(STATUSES) })

export function EndingBatch({ yard }: { yard: Yard }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const term = useTerms()
  const confirm = useConfirm()
  const namesOf = useNameList(MAX_NAMES)
  const [refusedId, setRefusedId] = useState<string>()
  const initial: z.output<typeof schema> = {
    status: 'dead',
    deathCause: null,
    at: new Date().toISOString(),
    note: '',
  }
  const batch = useBatch('ending', yard, {
    schema,
    initial,
    // A colony's end takes its queen along, and the two are corrected together.
    actForEach: true,
    confirm: ({ status }, chosen) =>
      confirm({
        title: t(`ending.${status}`, { count: chosen.length }),
        message: namesOf(chosen),
        confirmLabel: common('save'),
      }),
    async write(act, { status, ...details }, chosen) {
      const deathCause = status === 'dead' ? details.deathCause : null
      for (const { id } of chosen) {
        try {
          await endColony(act, id, status, { ...details, deathCause })
        } catch (error) {
          setRefusedId(id)
          throw error
        }
      }
    },
  })
  const when = batch.bind('at')

  return (
    <BatchForm batch={batch}>
      <ChoiceField
        label={t('ending.what')}
        options={optionsOf(STATUSES, (status) => term(`hiveStatus.${status}`))}
        {...batch.bind('status')}
      />
      {batch.values.status === 'dead' && <DeathCauseField {...batch.bind('deathCause')} />}
      <InstantField label={t('when')} notFuture {...when} />
      {when.error ? (
        <LeaveOut
          choice={batch.choice}
          hives={batch.choice.chosen.filter(({ id }) => id === refusedId)}
          why={(name) => t('ending.concerns', { name })}
        />
      ) : null}
      <TextField label={common('note')} multiline {...batch.bind('note')} />
    </BatchForm>
  )
}
