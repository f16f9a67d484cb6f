import { isLiving } from '@broodbook/domain/hives'
import type { AnyFields, Hive as OwnHive, HiveStatus } from '@broodbook/domain/records'
import { sortBy } from 'es-toolkit/array/sortBy'
import { add } from '../add'
import { addHive, addLastChange, askStatus } from '../colonies'
import { longName } from '../values'
import { hiveAddressOf, recorded, timeOf, type Account } from './account'
import { addAction, asNote } from './actions'
import type { Action, Apiary, Hive } from './format'
import { addInspection, addMeasurements } from './inspections'
import { addQueenOfHive } from './queens'

const STATUSES = new Map<string, HiveStatus>([
  ['ACTIVE', 'active'],
  ['DEAD', 'dead'],
  ['SOLD', 'sold'],
])

/** By the start of a box's variant. */
const TYPES: [string, OwnHive['type']][] = [
  ['LANGSTROTH', 'langstroth'],
  ['NATIONAL', 'national'],
  ['DADANT', 'dadant'],
  ['WARRE', 'warre'],
  ['TOP_BAR', 'topBar'],
]

/** A finished harvest is in its apiary's list too, with more details. */
function repeatsAHarvest({ apiaries }: Account, { type, harvestId }: Action, hive: Hive): boolean {
  if (type !== 'HARVEST') return false
  const harvest = apiaries.flatMap(({ harvests }) => harvests).find(({ id }) => id === harvestId)
  return (
    harvest?.harvestHives.some(
      ({ hiveId, honeyAmount }) => hiveId === hive.id && typeof honeyAmount === 'number',
    ) ?? false
  )
}

function addActions(account: Account, apiary: Apiary, hive: Hive, status: HiveStatus): void {
  const where = hiveAddressOf(apiary, hive)
  // A change of status does not say to what, so only the last can be known.
  const lastChange = sortBy(
    hive.actions.filter(({ type }) => type === 'STATUS_CHANGE'),
    ['date'],
  ).at(-1)
  for (const action of hive.actions) {
    const { id, date, type, notes, details, ...others } = action
    const item = { id, where, at: timeOf(date, hive), texts: [notes], rest: recorded(others) }
    if (action === lastChange) addLastChange(account, item, status, asNote(item, action))
    else if (!repeatsAHarvest(account, action, hive)) addAction(account, item, action)
  }
}

function describeBoxes(boxes: Hive['boxes']): AnyFields {
  return Object.fromEntries(
    boxes.map(({ position, partitionCount, ...box }) => [
      `box${position + 1}`,
      { ...recorded(box), partitionCount: partitionCount || null },
    ]),
  )
}

export function addHiveWithRecords(account: Account, apiary: Apiary, hive: Hive): void {
  const {
    id,
    name,
    notes,
    status: word,
    installationDate,
    boxes,
    queens,
    inspections,
    actions,
    measurements,
    ...others
  } = hive
  const where = hiveAddressOf(apiary, hive)
  // A merge counts neither as a loss nor as a sale.
  const status =
    STATUSES.get(word) ?? askStatus(account, word, word === 'UNKNOWN' ? 'active' : 'merged')

  for (const queen of queens) addQueenOfHive(account, where, queen, installationDate)
  for (const inspection of inspections) addInspection(account, apiary, hive, inspection)
  addMeasurements(account, apiary, hive)
  addActions(account, apiary, hive, status)

  const stack = sortBy(boxes, ['position'])
  const stands = isLiving(status) && stack.length > 0
  if (stands) {
    const [broodBoxes, supers] = ['BROOD', 'HONEY'].map(
      (use) => stack.filter(({ type }) => type === use).length,
    )
    const item = {
      id: `${id} boxes ${broodBoxes} ${supers}`,
      where,
      at: account.exportedAt,
      rest: describeBoxes(stack),
    }
    add(account, 'boxChange', item, { broodBoxes, supers })
  }

  const rest = {
    name: longName(name),
    status: !STATUSES.has(word) && word,
    ...(!stands && describeBoxes(stack)),
    ...recorded(others),
  }
  const type = TYPES.find(([start]) => stack[0]?.variant?.startsWith(start))?.[1]
  addHive(account, { id, where, texts: [notes], rest }, installationDate, { type, status })
}
