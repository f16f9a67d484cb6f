import { shown, tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
import type { Scene } from '../scene'

export const scenes: Scene[] = [
  { name: 'tasks', path: '/tasks' },
  { name: 'tasks-empty', path: '/tasks', account: 'empty' },
  { name: 'tasks-of-hive', path: `/hive/${demoId('H3')}?tab=tasks` },
  {
    name: 'tasks-of-apiary',
    path: `/apiary/${demoId('North Field')}`,
    prepare: (page) => shown(page, 'Check she is accepted').scrollIntoViewIfNeeded(),
  },
  { name: 'task', path: `/task/${demoId('Make a split')}` },
  { name: 'task-new', path: '/task/new' },
  { name: 'task-target', path: '/task/new', prepare: (page) => tap(page, /^Hive or apiary/) },
]
