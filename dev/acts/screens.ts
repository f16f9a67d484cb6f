import { seasonOf } from '@broodbook/domain/season'
import { isOpenTask, readHiveSummaries, readTasks } from '@/core/data'
import type { Db } from '@/core/journal'
import { findColony } from '@/features/queens/queries'
import { readRegister } from '@/features/register/queries'
import { readSeasonRecords } from '@/features/season/queries'
import { readEntries } from '@/features/timeline/entries'

const NEVER_SHOWN = [
  'updatedAt',
  'fieldTimes',
  'takeOutTaskId',
  'flagActId',
  'formerFlag',
  'formerFlagNote',
]

/** What the lists of hives and tasks, each hive's tabs, the register and the season show for 2026. */
export async function readScreens(db: Db): Promise<unknown> {
  const hives = await readHiveSummaries(db)
  const tasks = await readTasks(db, isOpenTask)
  const screens = {
    hives,
    tasks: tasks
      .map(({ title, note, dueAt, hiveName, apiaryName }) =>
        [title, note, dueAt, hiveName, apiaryName].join(),
      )
      .sort(),
    timelines: await Promise.all(
      hives.map(({ id }) =>
        readEntries(db, { hiveId: id, filter: 'all', limit: 99, miteLimits: true }),
      ),
    ),
    colonies: await Promise.all(hives.map(({ id }) => findColony(db, id))),
    register: await readRegister(db, 2026),
    season: await readSeasonRecords(db, {
      now: seasonOf(2026, 'north'),
      before: seasonOf(2025, 'north'),
    }),
  }
  return JSON.parse(
    JSON.stringify(screens, (key, value) => (NEVER_SHOWN.includes(key) ? undefined : value)),
  )
}
