import { dotted } from '@broodbook/domain/language'
import type { ReactNode } from 'react'
import { useUndoToast } from '@/core/acts'
import { skipPasses, type PassTask } from '@/core/data'
import { EVENT_ICONS, useWorkText } from '@/core/events'
import { FormScreen, InstantField, TextField } from '@/core/forms'
import { HivesField } from '@/core/hives'
import { useCommonText, useFormats } from '@/core/i18n'
import { goBack } from '@/core/navigation'
import { Button, Card, MenuRow, Notice, Section } from '@/core/ui'
import type { DuePass } from './duePass'
import { usePassEditor } from './usePassEditor'
import { useText } from './useText'

export function PassForm(due: DuePass): ReactNode {
  const { task, last, hives, rest } = due
  const t = useText()
  const say = useWorkText()
  const common = useCommonText()
  const format = useFormats()
  const editor = usePassEditor(due)
  const offerUndo = useUndoToast()
  const count = editor.chosen.length
  const lastPass = last.pass ?? 1

  function leave(actId: string): void {
    goBack()
    offerUndo(t('recorded', { count }), actId)
  }

  const skip = (which: 'skip' | 'end', skipped: PassTask[]): void =>
    editor.remove(
      {
        title: t(`${which}.title`),
        message: t(`${which}.message`),
        confirmLabel: t(`${which}.action`),
      },
      (writer) => skipPasses(writer, skipped),
    )

  return (
    <FormScreen
      title={say('series.pass', { pass: task.pass, passes: last.passes ?? task.pass })}
      subtitle={hives[0]?.apiaryName}
      editor={{ ...editor, save: () => editor.save(leave) }}
      saveLabel={t('record', { count })}
      nothingToSave={count === 0}
    >
      <Card flush>
        <MenuRow
          icon={EVENT_ICONS.treatment}
          title={dotted(last.product, last.method)}
          detail={t('lastGiven', { pass: lastPass, when: format.daysAgo(last.at) })}
        />
      </Card>
      {task.pass > lastPass + 1 && <Notice message={t('gap', { pass: task.pass - 1 })} />}
      <HivesField
        hives={hives}
        chosen={editor.chosen}
        value={editor.chosen.map(({ id }) => id)}
        onChange={(hiveIds) => editor.setValues({ hiveIds })}
      />
      <InstantField label={t('when')} notFuture {...editor.bind('at')} />
      <TextField label={say('dose')} hint={say('perHive')} {...editor.bind('dose')} />
      <TextField label={common('note')} multiline {...editor.bind('note')} />
      <Section title={t('notGiven')}>
        <Button label={t('skip.action')} look="secondary" onPress={() => skip('skip', [task])} />
        {rest.length > 1 && (
          <Button label={t('end.action')} look="secondary" onPress={() => skip('end', rest)} />
        )}
      </Section>
    </FormScreen>
  )
}
