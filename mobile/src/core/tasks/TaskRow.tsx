import { taskGroup } from '@broodbook/domain/tasks'
import { upperFirst } from 'es-toolkit/string/upperFirst'
import Bell from 'lucide-react-native/icons/bell'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Repeat from 'lucide-react-native/icons/repeat'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { isPassTask, placeName, type PlacedTask } from '@/core/data'
import { useFormats } from '@/core/i18n'
import { openRecord } from '@/core/navigation'
import { SyncChip } from '@/core/records'
import { size, space } from '@/core/theme'
import { useNow } from '@/core/time'
import { Card, Icon, IconLine, Row, Text, Touchable } from '@/core/ui'
import { useDueText } from './useDueText'
import { useText } from './useText'
import { useTick } from './useTick'

export interface TaskRowProps {
  task: PlacedTask
  /** Names its hive and apiary, where the screen does not. */
  showPlace?: boolean
  wholeNote?: boolean
}

/** A task's card. Its circle ticks it off, with Undo, and the rest opens it. */
export function TaskRow({ task, showPlace, wholeNote }: TaskRowProps): ReactNode {
  const t = useText()
  const tick = useTick()
  const isDone = task.doneAt !== null
  return (
    <Card flush>
      <Row gap="hair" align="stretch">
        <Touchable
          role="checkbox"
          aria-label={t('tick', { title: task.title })}
          aria-checked={isDone}
          onPress={() => tick(task)}
          style={styles.tick}
        >
          <Icon
            of={isDone ? CircleCheck : Circle}
            tone={isDone ? 'good' : 'inkQuiet'}
            size="iconLarge"
          />
        </Touchable>
        <Touchable onPress={() => openRecord({ type: 'task', id: task.id })} style={styles.body}>
          <Text kind="strong" tone={isDone ? 'inkQuiet' : 'ink'}>
            {task.title}
          </Text>
          {showPlace && (
            <Text kind="small" tone="inkQuiet">
              {placeName(task)}
            </Text>
          )}
          <Row gap="gap" style={styles.facts} wrap>
            <Timing task={task} />
            <SyncChip id={task.id} />
          </Row>
          {task.note !== '' && !isDone && (
            <Text kind="small" tone="inkQuiet" numberOfLines={wholeNote ? undefined : 2}>
              {task.note}
            </Text>
          )}
        </Touchable>
      </Row>
    </Card>
  )
}

function Timing({ task }: { task: PlacedTask }): ReactNode {
  const t = useText()
  const format = useFormats()
  const dueText = useDueText()
  const isOverdue = taskGroup(task, useNow()) === 'overdue'
  if (task.doneAt !== null) {
    return (
      <Text kind="small" tone="inkQuiet">
        {t(isPassTask(task) && !task.doneActId ? 'noPass' : 'done', {
          when: format.day(task.doneAt),
        })}
      </Text>
    )
  }
  return (
    <>
      <Text kind="label" tone={isOverdue ? 'attention' : 'inkSoft'}>
        {upperFirst(dueText(task.dueAt))}
      </Text>
      {task.reminderOffsetMin !== null && (
        <IconLine icon={Bell} tone="inkQuiet">
          {t('reminder.label')}
        </IconLine>
      )}
      {task.repeat !== 'none' && (
        <IconLine icon={Repeat} tone="inkQuiet">
          {t(`repeat.${task.repeat}`)}
        </IconLine>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  tick: { width: size.row, minHeight: size.row, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, gap: space.hair, paddingVertical: space.m, paddingRight: space.l },
  facts: { rowGap: space.hair },
})
