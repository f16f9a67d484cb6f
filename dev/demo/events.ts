import { syrupKg } from '@broodbook/domain/feeding'
import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import type { NewFields } from '@broodbook/domain/records'
import type { Change } from '@broodbook/domain/sync'
import { mitesPerDay, severityOf } from '@broodbook/domain/varroa'
import { at, demoId, entry, on } from './entry'
import type { DemoHive } from './yards'

type EventFields = Omit<NewFields<'event'>, 'hiveId'>

function thymolFrom(day: number): EventFields {
  return {
    kind: 'treatment',
    at: at(day),
    product: 'Thymol gel',
    dose: '50 g tray, twice',
    method: 'On the top bars',
    quantity: '2 trays',
    lastDayOn: on(day + 28),
    withdrawalDays: 0,
    withdrawalEndsOn: on(day + 28),
    supplierName: 'Association shop',
    supplierAddress: '1 Example Lane',
    batchNumber: 'T-4471',
    purchasedOn: on(day - 12),
    photoKeys: [demoId('receipt')],
  }
}

export function eventsOf(hive: DemoHive, place: number): Change[] {
  const events: Record<string, EventFields | false> = {
    'first harvest': {
      kind: 'harvest',
      at: at(-379),
      honeyKg: 7 + (place % 4) * 1.5,
      frames: 5 + (place % 4),
    },
    harvest: {
      kind: 'harvest',
      at: at(-318),
      honeyKg: 14 + (place % 5) * 2.5,
      frames: 9 + (place % 5),
    },
    treatment: thymolFrom(-305),
    feeding: {
      kind: 'feeding',
      at: at(-270),
      feedType: 'heavySyrup',
      amountKg: syrupKg(9, 'heavySyrup'),
      volume: 9,
      volumeUnit: 'L',
    },
    'winter treatment': {
      kind: 'treatment',
      at: at(-175),
      product: 'Oxalic acid',
      dose: '5 ml a seam',
      method: 'Trickled',
    },
    death: hive.story === 'died' && {
      kind: 'colonyChange',
      at: at(-110),
      change: 'died',
      deathCause: 'starvation',
      formerStatus: 'active',
      note: 'Small cluster, cut off from its stores.',
    },
    'spring harvest': hive.story !== 'died' && {
      kind: 'harvest',
      at: at(-14),
      honeyKg: 8.5 + (place % 4) * 1.5,
      frames: 6 + (place % 4),
      lotId: hive.apiary === 'Old Orchard' ? demoId('Old Orchard lot') : null,
    },
    'summer treatment': hive.story === 'mites' && thymolFrom(-5),
  }
  // Each job was done for a whole apiary at once.
  const ofAct = (name: string): { hiveId: string; actId: string } => ({
    hiveId: demoId(hive.name),
    actId: demoId(`${hive.apiary} ${name}`),
  })
  return Object.entries(events).flatMap(([name, fields]) =>
    fields ? entry('event', `${hive.name} ${name}`, { ...ofAct(name), ...fields }) : [],
  )
}

/** Days ago, and mites in a week. */
const DROPS = [
  [9, 13],
  [37, 8],
  [65, 4],
  [250, 1],
  [310, 55],
] as const

export function miteCountsOf(hive: DemoHive, place: number): Change[] {
  return DROPS.filter(([daysAgo]) => hive.story !== 'died' || daysAgo > 110).map(
    ([daysAgo, mites], index) => {
      const finalCount = hive.story === 'mites' ? mites * 6 : mites + (place % 6)
      const perDay = mitesPerDay(finalCount, 7)
      return entry('varroaCount', `${hive.name} count ${index}`, {
        hiveId: demoId(hive.name),
        at: at(-daysAgo, 17),
        finalCount,
        days: 7,
        perDay,
        severity: severityOf(perDay, DEFAULT_PREFERENCES),
      })
    },
  )
}
