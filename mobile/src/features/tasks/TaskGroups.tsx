import { dueLimits, type TaskGroup } from '@broodbook/domain/tasks'
import { keepPreviousData } from '@tanstack/react-query'
import { router } from 'expo-router'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import type { PlacedTask } from '@/core/data'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import { TaskRow } from '@/core/tasks'
import { useNow } from '@/core/time'
import { Button, EmptyPrompt, Fab, List, Loaded, Notice, Page, SectionTitle, Text } from '@/core/ui'
import { readGroups, type GroupPage } from './queries'
import { ReminderBanner } from './ReminderBanner'
import { SwipeableTask } from './SwipeableTask'
import { useText } from './useText'

const FIRST_LENGTHS: Record<TaskGroup, number> = { overdue: 30, today: 30, upcoming: 30, done: 10 }
const MORE = 100

type Item = { key: string } & (
  | { kind: 'title' | 'later' | 'more'; group: TaskGroup }
  | { kind: 'open' | 'done'; task: PlacedTask }
)

function itemsOf({ group, tasks, hasMore }: GroupPage, weekEndsAt: string): Item[] {
  const kind = group === 'done' ? 'done' : 'open'
  const rows = tasks.map((task): Item => ({ key: task.id, kind, task }))
  // The tasks above this line are those that the first tab counts as due this week.
  const later = group === 'upcoming' ? tasks.findIndex(({ dueAt }) => dueAt >= weekEndsAt) : -1
  if (later >= 0) rows.splice(later, 0, { key: 'later', kind: 'later', group })
  const more: Item[] = hasMore ? [{ key: `more ${group}`, kind: 'more', group }] : []
  return [{ key: group, kind: 'title', group }, ...rows, ...more]
}

interface Props {
  hiveId?: string
  apiaryId?: string
  isGone?: boolean
}

/**
 * The tasks of a hive, of an apiary or of all. Each group is paged by itself, so that a thousand
 * overdue tasks do not bury today's.
 */
export function TaskGroups({ hiveId, apiaryId, isGone }: Props): ReactNode {
  const t = useText()
  const limits = dueLimits(useNow())
  const [lengths, setLengths] = useState(FIRST_LENGTHS)
  const query = useJournalQuery<GroupPage[]>(
    ['taskGroups', hiveId, apiaryId, limits, lengths],
    (db) => readGroups(db, limits, lengths, { hiveId, apiaryId }),
    { placeholderData: keepPreviousData },
  )
  const add = {
    label: t('add'),
    onPress: () => router.navigate(routes.newTask({ hiveId, apiaryId })),
  }

  function render(item: Item): ReactNode {
    switch (item.kind) {
      case 'title':
        return <SectionTitle title={t(`group.${item.group}`)} />
      case 'later':
        return (
          <Text kind="label" tone="inkQuiet">
            {t('afterThisWeek')}
          </Text>
        )
      case 'open':
        return <SwipeableTask task={item.task} showPlace={!hiveId} />
      case 'done':
        return <TaskRow task={item.task} showPlace={!hiveId} />
      case 'more': {
        const longer = { ...lengths, [item.group]: lengths[item.group] + MORE }
        return <Button label={t('showMore')} look="secondary" onPress={() => setLengths(longer)} />
      }
    }
  }

  if (query.data?.length === 0 && !isGone) {
    return (
      <Page syncs>
        <EmptyPrompt
          icon={ListChecks}
          title={t('empty.title')}
          message={t('empty.message')}
          action={add}
        />
      </Page>
    )
  }
  return (
    <Loaded query={query}>
      {(pages) => (
        <>
          <List
            syncs
            items={pages.flatMap((page) => itemsOf(page, limits.thisWeek))}
            keyOf={(item) => item.key}
            getItemType={(item) => item.kind}
            render={render}
            header={
              <>
                {isGone && <Notice message={t('hiddenWhileGone')} />}
                {hiveId && !isGone ? <Button {...add} icon={Plus} look="secondary" /> : null}
                <ReminderBanner tasks={pages.flatMap((page) => page.tasks)} />
              </>
            }
          />
          {!hiveId && <Fab {...add} />}
        </>
      )}
    </Loaded>
  )
}
