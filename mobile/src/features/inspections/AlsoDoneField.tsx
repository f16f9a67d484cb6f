import type { ReactNode } from 'react'
import { emptyWork, isBlank, WORK_KINDS, workSchema, type Work, type WorkKind } from '@/core/data'
import { useWork, WorkFields, type WorkForm } from '@/core/events'
import {
  optionsOf,
  TicksField,
  useConfirmDiscard,
  useFieldMessages,
  type Binding,
} from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { Revealed, Section, useAction } from '@/core/ui'
import { useText } from './useText'

interface Props extends Binding<Work[]> {
  /** The time of the visit. */
  at: string
}

/** A feeding, treatment or harvest done at the same visit. Ticking one brings up its fields. */
export function AlsoDoneField({ at, value, onChange, error }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  const messages = useFieldMessages(useWork().messages)
  const confirmDiscard = useConfirmDiscard()

  const tick = useAction(async (kinds: WorkKind[]) => {
    const losesEntries = value.some((work) => !kinds.includes(work.kind) && !isBlank(work))
    if (losesEntries && !(await confirmDiscard())) return
    onChange(kinds.map((kind) => value.find((work) => work.kind === kind) ?? emptyWork(kind)))
  })

  function formOf(work: Work): WorkForm {
    const values = { ...work, at }
    const issues = error ? workSchema.safeParse(values).error?.issues : []
    return {
      values,
      setValues: (changed) =>
        onChange(value.map((one) => (one === work ? { ...work, ...changed } : one))),
      bind(name) {
        const issue = issues?.find(({ path }) => path[0] === name)
        return { error: issue && messages.forIssue(issue) }
      },
    }
  }

  return (
    <>
      <TicksField
        label={t('alsoDone')}
        options={optionsOf(WORK_KINDS, (kind) => term(`eventKind.${kind}`))}
        value={value.map(({ kind }) => kind)}
        onChange={tick.run}
      />
      {value.map((work) => (
        <Revealed key={work.kind}>
          <Section title={term(`eventKind.${work.kind}`)}>
            <WorkFields form={formOf(work)} />
          </Section>
        </Revealed>
      ))}
    </>
  )
}
