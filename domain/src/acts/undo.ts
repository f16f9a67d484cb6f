import { parentOf, type RecordRef } from '../records'
import {
  editsOfChanged,
  membersOf,
  type Act,
  type Member,
  type RecordEdit,
  type Setting,
} from './act'
import { obstacleTo } from './obstacles'
import { undoHives } from './undoHives'
import { handObservationsBack, laterEndOf, profileOnReturn } from './undoQueens'

/** What undoing an act comes to, so that it can be said before it is done. */
export interface Undo {
  edits: RecordEdit[]
  /** Children first. */
  removals: Member[]
  /** Records of the act that stay, since they hold later work. */
  kept: Member[]
  /** A later entry that has to be undone first. */
  obstacle: RecordRef | null
  /** The act's hives, without its own queens and changes. */
  setting: Setting
}

function undoChanged(act: Act, left: Setting): RecordEdit[] {
  const edits = editsOfChanged(act, (change, record) => ({
    ...change.undone?.(record),
    [change.field]: null,
  }))
  return edits.map((edit) => {
    if (edit.type !== 'queen' || edit.record.endActId !== act.id) return edit
    const since = { ...profileOnReturn(edit.record, act), ...laterEndOf(edit.record, act, left) }
    return { ...edit, fields: { ...edit.fields, ...since } }
  })
}

/** A record stays if something that stays belongs to it, and so does a task that has been done. */
function sortOut(act: Act, later: Member[]): Pick<Undo, 'removals' | 'kept'> {
  const needed = new Set(later.map(({ type, record }) => parentOf(type, record)?.id))
  const removals: Member[] = []
  const kept: Member[] = []
  for (const member of membersOf(act.made).reverse()) {
    const { type, record } = member
    const isDone = type === 'task' && record.actId === act.id && record.doneAt !== null
    if (isDone || needed.has(record.id)) {
      kept.push(member)
      needed.add(parentOf(type, record)?.id)
    } else removals.push(member)
  }
  return { removals, kept }
}

export function planUndo(act: Act, setting: Setting): Undo {
  const own = new Set(membersOf(act.made).map(({ record }) => record.id))
  const left = {
    ...setting,
    queens: setting.queens.filter(({ id }) => !own.has(id)),
    changes: setting.changes.filter(({ id }) => !own.has(id)),
  }
  const handedBack = handObservationsBack(act, setting)
  const leaving = new Set([...own, ...handedBack.map(({ record }) => record.id)])
  const later = membersOf(setting.children).filter(({ record }) => !leaving.has(record.id))
  const { removals, kept } = sortOut(act, later)

  const removed = new Set(removals.map(({ record }) => record.id))
  const edits = [...handedBack, ...undoChanged(act, left), ...undoHives(act, left)].filter(
    ({ record }) => !removed.has(record.id),
  )
  return { edits, removals, kept, obstacle: obstacleTo(act, left), setting: left }
}
