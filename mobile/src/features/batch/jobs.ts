import type { RecordType } from '@broodbook/domain/records'
import type { LucideIcon } from 'lucide-react-native'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import Flag from 'lucide-react-native/icons/flag'
import Layers from 'lucide-react-native/icons/layers'
import ListChecks from 'lucide-react-native/icons/list-checks'
import PackageOpen from 'lucide-react-native/icons/package-open'
import Truck from 'lucide-react-native/icons/truck'
import { CHANGE_ICONS, EVENT_ICONS } from '@/core/events'

export const JOBS = [
  'treatment',
  'feeding',
  'harvest',
  'take',
  'boxes',
  'checked',
  'note',
  'move',
  'flag',
  'task',
  'ending',
] as const

export type Job = (typeof JOBS)[number]

/** `type` is what the job's draft counts as. */
export const JOB_DETAILS: Record<Job, { icon: LucideIcon; type: RecordType }> = {
  treatment: { icon: EVENT_ICONS.treatment, type: 'event' },
  feeding: { icon: EVENT_ICONS.feeding, type: 'event' },
  harvest: { icon: EVENT_ICONS.harvest, type: 'event' },
  take: { icon: PackageOpen, type: 'honeyTake' },
  boxes: { icon: Layers, type: 'boxChange' },
  checked: { icon: ClipboardCheck, type: 'inspection' },
  note: { icon: EVENT_ICONS.note, type: 'event' },
  move: { icon: Truck, type: 'event' },
  flag: { icon: Flag, type: 'event' },
  task: { icon: ListChecks, type: 'task' },
  ending: { icon: CHANGE_ICONS.died, type: 'event' },
}

/** What a job starts with: a whole apiary, some of its hives, or hives from anywhere. */
export interface Chosen {
  apiaryId?: string
  hiveIds?: string[]
}
