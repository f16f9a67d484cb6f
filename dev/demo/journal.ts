import type { NewFields } from '@broodbook/domain/records'
import type { Change } from '@broodbook/domain/sync'
import { boxChangesOf } from './boxes'
import { colonyChanges } from './changes'
import { at, demoId, entry, on } from './entry'
import { eventsOf, miteCountsOf } from './events'
import { honeyAndYards } from './honey'
import { inspectionsOf } from './inspections'
import { miteWork } from './mites'
import { needs } from './needs'
import { queensOf } from './queens'
import { APIARIES, HIVES, type DemoHive } from './yards'

const TASKS: NewFields<'task'>[] = [
  { title: 'Add supers', apiaryId: demoId('North Field'), dueAt: at(-2, 10) },
  {
    title: 'Give a test frame',
    hiveId: demoId('H3'),
    dueAt: at(0, 23),
    note: 'Take eggs from H6.',
  },
  { title: 'Make a split', hiveId: demoId('H2'), dueAt: at(1, 11), reminderOffsetMin: 60 },
  {
    title: 'Pull mite boards',
    apiaryId: demoId('Old Orchard'),
    dueAt: at(1, 17),
    repeat: 'monthly',
  },
  { title: 'Check she is accepted', hiveId: demoId('H4'), dueAt: at(4, 12) },
  { title: 'Put on the second tray', hiveId: demoId('H12'), dueAt: at(9, 9) },
  {
    title: 'Mow in front of the stands',
    apiaryId: demoId('Old Orchard'),
    dueAt: at(-6),
    doneAt: at(-5),
  },
]

function historyOf(hive: DemoHive, place: number): Change[] {
  const { apiary, lastSeen, story, ...given } = hive
  return [
    entry('hive', hive.name, {
      apiaryId: demoId(apiary),
      type: 'dadant',
      origin: 'nucleus',
      establishedOn: on(-745 - place),
      status: story === 'died' ? 'dead' : 'active',
      ...given,
    }),
    ...[queensOf, inspectionsOf, boxChangesOf, eventsOf, miteCountsOf].flatMap((part) =>
      part(hive, place),
    ),
  ]
}

/** Three apiaries and two seasons, dated from today. */
export function demoJournal(): Change[] {
  return [
    ...APIARIES.map((apiary) => entry('apiary', apiary.name, { ...apiary, createdAt: at(-770) })),
    ...HIVES.flatMap(historyOf),
    ...miteWork(),
    ...colonyChanges(),
    ...honeyAndYards(),
    ...needs(),
    ...TASKS.map((task) => entry('task', task.title, task)),
  ]
}
