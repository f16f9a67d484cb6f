import type { Act } from '@broodbook/domain/acts'
import { queenPlanFields, type QueenPlan } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { VisitNotice } from '@/core/acts'
import {
  editPlan,
  NO_PLAN,
  planChoiceSchema,
  removePlan,
  startAct,
  startPlan,
  type PlacedHive,
  type PlanChoice,
  type PlanValues,
} from '@/core/data'
import { FormScreen, InstantField, useEditor } from '@/core/forms'
import { fullName } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { draftKeyOf } from '@/core/journal'
import { PlanField, useRaisingText, useStepWording } from '@/core/raising'

const schema = planChoiceSchema.extend(queenPlanFields.pick({ at: true, leftWith: true }).shape)

interface Props {
  hive: PlacedHive
  saved?: QueenPlan & PlanValues
  act?: Act | null
}

export function PlanForm({ hive, saved, act = null }: Props): ReactNode {
  const t = useRaisingText()
  const term = useTerms()
  const wording = useStepWording()
  const initial: PlanChoice & { at: string } = saved ?? { ...NO_PLAN, at: new Date().toISOString() }
  const editor = useEditor({
    schema,
    initial,
    draftKey: saved ? null : draftKeyOf('queenPlan', hive.id),
    messages: { invalid: t('choose') },
    write: (writer, values) =>
      saved
        ? editPlan(writer, saved, values, wording)
        : startPlan(startAct(writer), { ...values, hiveId: hive.id }, wording),
  })

  const remove = ({ id }: QueenPlan): void =>
    editor.remove({ title: t('delete.title'), message: t('delete.message') }, (writer) =>
      removePlan(writer, id),
    )

  return (
    <FormScreen
      title={term('record.queenPlan')}
      subtitle={fullName(hive)}
      editor={editor}
      deletion={saved && { label: t('delete.action'), onPress: () => remove(saved) }}
    >
      <InstantField label={t('since')} notFuture {...editor.bind('at')} />
      {saved && <VisitNotice act={act} record={saved} />}
      <PlanField
        required
        hiveName={hive.name}
        at={editor.values.at}
        value={editor.values}
        onChange={({ leftWith, reminders }) => editor.setValues({ leftWith, reminders })}
        error={editor.bind('leftWith').error}
      />
    </FormScreen>
  )
}
