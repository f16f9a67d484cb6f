import { eventFields } from '@broodbook/domain/records'
import { pickBy } from 'es-toolkit/object/pickBy'
import { z } from 'zod'
import { recordPass, workOf, type HiveSummary } from '@/core/data'
import { useWork } from '@/core/events'
import { useEditor, type Editor } from '@/core/forms'
import { draftKeyOf } from '@/core/journal'
import type { DuePass } from './duePass'
import { useText } from './useText'

const schema = eventFields
  .pick({ at: true, dose: true, note: true })
  .extend({ hiveIds: z.array(z.string()) })

type Values = z.output<typeof schema>

/** Saving gives the id of the pass's act. */
export function usePassEditor({
  task,
  last,
  hives,
}: DuePass): Editor<Values, string> & { chosen: HiveSummary[] } {
  const t = useText()
  const work = useWork()
  const chosenIn = ({ hiveIds }: Values): HiveSummary[] =>
    hives.filter(({ id }) => hiveIds.includes(id))
  const asBefore = { dose: last.dose, note: '' }

  const editor = useEditor<Values, Values, string>({
    schema,
    initial: { ...asBefore, at: new Date().toISOString(), hiveIds: task.hiveIds },
    draftKey: draftKeyOf('event', task.id, 'pass'),
    messages: { before_last_pass: t('beforeLastPass') },
    confirm: (valid) => work.confirm(chosenIn(valid), [{ ...workOf(last), at: valid.at }]),
    write(writer, valid) {
      const { at, dose, note } = valid
      const typed = pickBy({ dose: dose || null, note }, (value, name) => value !== asBefore[name])
      return recordPass(writer, task, chosenIn(valid), { at, ...typed })
    },
  })
  return { ...editor, chosen: chosenIn(editor.values) }
}
