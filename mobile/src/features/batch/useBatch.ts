import type { FieldValues } from 'react-hook-form'
import type { HiveSummary } from '@/core/data'
import { useEditor, type EditorOptions, type Form } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import type { OutboxEntry } from '@/core/journal'
import { goBack } from '@/core/navigation'
import { useAccount } from '@/core/session'
import { showToast, useAction } from '@/core/ui'
import { changesMadeBy, undo } from './undo'
import { useText } from './useText'

export interface Batch<Values extends FieldValues> extends Form<Values> {
  saving: boolean
  save(): void
}

/** An editor whose one save, for all of its hives, has one Undo. */
export function useBatch<Values extends FieldValues, Valid>(
  hives: HiveSummary[],
  options: EditorOptions<Values, Valid, void>,
): Batch<Values> {
  const t = useText()
  const common = useCommonText()
  const { journal } = useAccount()
  const editor = useEditor({
    ...options,
    write: (writer, valid: Valid) => changesMadeBy(writer, () => options.write(writer, valid)),
  })
  const takeBack = useAction((changes: OutboxEntry[]) =>
    journal.write((writer) => undo(writer, changes)),
  )

  function leave(changes: OutboxEntry[]): void {
    goBack()
    showToast({
      text: t('saved', { count: hives.length }),
      action: { label: common('undo'), onPress: () => takeBack.run(changes) },
    })
  }
  return { ...editor, save: () => editor.save(leave) }
}
