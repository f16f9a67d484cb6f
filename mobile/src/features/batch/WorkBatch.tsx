import type { ReactNode } from 'react'
import { z } from 'zod'
import { emptyWork, eventFieldsOf, workSchema, type Work, type WorkKind } from '@/core/data'
import { useWork, WorkFields } from '@/core/events'
import { ChoiceField, InstantField, optionsOf, TextField } from '@/core/forms'
import type { HiveChoice } from '@/core/hives'
import { useCommonText, useFormats } from '@/core/i18n'
import { Notice } from '@/core/ui'
import { BatchForm } from './BatchForm'
import { shareOf } from './shares'
import { useBatch } from './useBatch'
import { useText } from './useText'

type Values = Work & { inTotal: boolean }

export function WorkBatch({ kind, choice }: { kind: WorkKind; choice: HiveChoice }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const format = useFormats()
  const work = useWork()
  const { chosen } = choice
  const forHive = ({ inTotal, ...entered }: Values, index: number): Work =>
    inTotal ? shareOf(entered, index, chosen.length) : entered

  // A record's limits apply to a hive's share, and a yard's total may be far above them.
  const schema = z.custom<Values>().superRefine((values, context) => {
    for (const issue of workSchema.safeParse(forHive(values, 0)).error?.issues ?? [])
      context.addIssue({ ...issue })
  })

  const batch = useBatch<Values, Values>(chosen, {
    schema,
    initial: { ...emptyWork(kind), inTotal: false },
    messages: work.messages,
    confirm: (values) => work.confirm(chosen, [values]),
    async write(writer, values) {
      if (!values.inTotal) return work.write(writer, chosen, [forHive(values, 0)])
      for (const [index, hive] of chosen.entries())
        await work.write(writer, [hive], [forHive(values, index)])
    },
  })

  const { amountKg, honeyKg } = eventFieldsOf(forHive(batch.values, 0))
  const eachKg = amountKg ?? honeyKg ?? NaN
  return (
    <BatchForm job={kind} choice={choice} batch={batch}>
      {kind === 'treatment' ? (
        <Notice message={t('doseIsEach')} />
      ) : (
        <ChoiceField
          label={t('amountIs')}
          options={optionsOf([false, true], (inTotal) => t(inTotal ? 'inTotal' : 'forEach'))}
          {...batch.bind('inTotal')}
        />
      )}
      <WorkFields form={batch} manyHives={!batch.values.inTotal} />
      {Number.isFinite(eachKg) && (
        <Notice
          message={t('eachAndTotal', {
            each: format.weight(eachKg),
            total: format.weight(eachKg * chosen.length),
          })}
        />
      )}
      <InstantField label={t('when')} notFuture {...batch.bind('at')} />
      <TextField label={common('note')} multiline {...batch.bind('note')} />
    </BatchForm>
  )
}
