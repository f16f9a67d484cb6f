import { keepPreviousData } from '@tanstack/react-query'
import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import { Button, Loaded, Pill, Section, Text } from '@/core/ui'
import { readOpenTasksOfApiary, type TaskPage } from './queries'
import { ReminderBanner } from './ReminderBanner'
import { SwipeableTask } from './SwipeableTask'
import { useText } from './useText'

const PAGE_LENGTH = 10

/** The open tasks of an apiary and of its hives, soonest first. */
export function ApiaryTasks({ apiaryId }: { apiaryId: string }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const [length, setLength] = useState(PAGE_LENGTH)
  const query = useJournalQuery<TaskPage>(
    ['apiaryTasks', apiaryId, length],
    (db) => readOpenTasksOfApiary(db, apiaryId, length),
    { placeholderData: keepPreviousData },
  )
  const addTask = (): void => router.navigate(routes.newTask({ apiaryId }))
  const showMore = (): void => setLength(length + PAGE_LENGTH)

  return (
    <Section
      title={common('tabs.tasks')}
      action={<Pill label={t('add')} icon={Plus} onPress={addTask} />}
    >
      <Loaded query={query}>
        {({ tasks, hasMore }) => (
          <>
            <ReminderBanner tasks={tasks} />
            {tasks.length === 0 && <Text tone="inkSoft">{t('noneDue')}</Text>}
            {tasks.map((task) => (
              <SwipeableTask key={task.id} task={task} showPlace={task.hiveId !== null} />
            ))}
            {hasMore && <Button label={t('showMore')} look="secondary" onPress={showMore} />}
          </>
        )}
      </Loaded>
    </Section>
  )
}
