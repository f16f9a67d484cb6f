import { companionsOf } from '@broodbook/domain/acts'
import type { ComponentProps, ReactNode } from 'react'
import { UndoButton, useActText } from '@/core/acts'
import type { SavedEvent } from './useSavedEvent'
import { useText } from './useText'

type Props = SavedEvent & Pick<ComponentProps<typeof UndoButton>, 'editor'>

/** Undoes an event's act. One hive of a batch, or one job of a visit, is undone alone. */
export function UndoEvent({ event, act, scope, editor }: Props): ReactNode {
  const t = useText()
  const say = useActText()
  if (!act) return null
  const isAlone = scope.value === 'one' || companionsOf(act, event).length > 0
  const button = {
    act: { actId: act.id, only: isAlone ? event.id : undefined },
    hiveId: event.hiveId,
    editor,
  }

  if (scope.value === 'all' && scope.count > 1) {
    return <UndoButton {...button} label={say('undo.all', { count: scope.count })} />
  }
  if (event.change) return <UndoButton {...button} label={say(`undo.${event.change}`)} />
  return <UndoButton {...button} label={t('delete.action')} deleteTitle={t('delete.title')} />
}
