import type { ReactNode } from 'react'
import { z } from 'zod'
import { emptyWork, eventFieldsOf, workSchema, type Work, type WorkKind } from '@/core/data'
import { useWork, WorkFields } from '@/core/events'
import { ChoiceField, InstantField, optionsOf, TextField } from '@/core/forms'
import { useCommonText, useFormats } from '@/core/i18n'
import { Notice } from '@/core/ui'
import { BatchForm } from './BatchForm'
import { shareOf } from './shares'
import { useBatch, type WithHives, type Yard } from './useBatch'
import { useText } from './useText'

type Values = Work & { inTotal: boolean }

function forHive({ inTotal, ...entered }: Values, index: number, hives: number): Work {
  return inTotal ? shareOf(entered, index, hives) : entered
}

// A record's limits apply to a hive's share, and a yard's total may be far above them.
const schema = z.custom<WithHives<Values>>().superRefine((values, context) => {
  const share = forHive(values, 0, values.hiveIds.length)
  for (const issue of workSchema.safeParse(share).error?.issues ?? [])
    context.addIssue({ ...issue })
})

export function WorkBatch({ kind, yard }: { kind: WorkKind; yard: Yard }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const format = useFormats()
  const work = useWork()
  const batch = useBatch<Values, Values>(kind, yard, {
    schema,
    initial: { ...emptyWork(kind), inTotal: false },
    messages: work.messages,
    confirm: (values, chosen) => work.confirm(chosen, [values]),
    async write(act, entered, chosen) {
      const values = { ...entered, isEstimate: (kind === 'harvest' && chosen.length > 1) || null }
      if (!values.inTotal) return work.write(act, chosen, [forHive(values, 0, 1)])
      for (const [index, hive] of chosen.entries())
        await work.write(act, [hive], [forHive(values, index, chosen.length)])
    },
  })

  const { chosen } = batch.choice
  const { amountKg, honeyKg, volume, volumeUnit } = eventFieldsOf(
    forHive(batch.values, 0, chosen.length),
  )
  const eachKg = amountKg ?? honeyKg ?? NaN
  const amountFor = (hives: number): string =>
    volume && volumeUnit
      ? format.typedAmount(volume * hives, volumeUnit)
      : format.weight(eachKg * hives)
  return (
    <BatchForm batch={batch}>
      {kind === 'treatment' ? (
        <Notice message={t('doseIsEach')} />
      ) : (
        <ChoiceField
          label={t('amountIs')}
          options={optionsOf([false, true], (inTotal) => t(inTotal ? 'inTotal' : 'forEach'))}
          {...batch.bind('inTotal')}
        />
      )}
      <WorkFields
        form={batch}
        manyHives={!batch.values.inTotal}
        sharedBy={batch.values.inTotal ? chosen.length : 1}
      />
      {Number.isFinite(eachKg) && (
        <Notice
          message={t('eachAndTotal', { each: amountFor(1), total: amountFor(chosen.length) })}
        />
      )}
      <InstantField label={t('when')} notFuture {...batch.bind('at')} />
      <TextField label={common('note')} multiline {...batch.bind('note')} />
    </BatchForm>
  )
}
