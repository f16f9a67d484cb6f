import type { Change } from '@broodbook/domain/sync'
import { at, demoId, entry } from './entry'
import type { DemoHive } from './yards'

/** Each apiary's boxes were counted in spring, and the strong hives got a first super together. */
export function boxChangesOf(hive: DemoHive, place: number): Change[] {
  if (hive.story === 'died') return []
  const hiveId = demoId(hive.name)
  const broodBoxes = hive.type === 'warre' || (place % 5 === 0 && takesSupers(hive)) ? 2 : 1
  const counted = entry('boxChange', `${hive.name} boxes`, {
    hiveId,
    at: at(-82),
    broodBoxes,
    supers: 0,
  })
  const supered = entry('boxChange', `${hive.name} first super`, {
    hiveId,
    at: at(-34),
    supersAdded: 1,
    actId: demoId(`${hive.apiary} first supers`),
  })
  return takesSupers(hive) ? [counted, supered] : [counted]
}

export function takesSupers({ type, story }: DemoHive): boolean {
  return type !== 'topBar' && story !== 'hungry' && story !== 'died'
}
