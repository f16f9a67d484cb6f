import { isEqual } from 'es-toolkit/predicate/isEqual'
import type { AnyFields, Fields, RecordType } from '../records'
import type { PhotoLists } from './merge'

/** Half of one phone's position with half of another's would be nowhere. */
const TRAVEL_TOGETHER: { [T in RecordType]?: (keyof Fields<T>)[][] } = {
  apiary: [['lat', 'lon']],
  hive: [['flag', 'flagNote']],
  queen: [['endedOn', 'endReason', 'movedToHiveId']],
  event: [['lastDayOn', 'withdrawalDays', 'withdrawalEndsOn']],
  task: [['hiveId', 'apiaryId']],
  varroaCount: [
    [
      'photoKey',
      'morePhotoKeys',
      'points',
      'detectedCount',
      'finalCount',
      'days',
      'perDay',
      'severity',
    ],
  ],
}

/** What an edit has to send to turn `before` into `wanted`. Empty when nothing differs. */
export function changedFields(type: RecordType, before: AnyFields, wanted: AnyFields): AnyFields {
  const groups: string[][] = TRAVEL_TOGETHER[type] ?? []
  const valueOf = (name: string): unknown =>
    wanted[name] === undefined ? before[name] : wanted[name]

  const names = Object.keys(before)
    .filter((name) => !isEqual(valueOf(name), before[name]))
    .flatMap((name) => groups.find((group) => group.includes(name)) ?? [name])

  const changed = Object.fromEntries(names.map((name) => [name, valueOf(name)]))
  return { ...changed, ...changedPhotos(before, changed) }
}

function changedPhotos({ photoKeys: had }: PhotoLists, { photoKeys: has }: PhotoLists): PhotoLists {
  if (!had || !has) return {}
  return {
    photoKeys: has.filter((key) => !had.includes(key)),
    removedPhotoKeys: had.filter((key) => !has.includes(key)),
  }
}
