import type { HiveStatus } from '@broodbook/domain/records'
import { meaningOf } from '@broodbook/domain/spreadsheet'
import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { add, addNote } from '../add'
import { addHive, addLastChange, askStatus } from '../colonies'
import { longName, whenOf } from '../values'
import { recorded, type Row } from './tables'
import { addressOf, itemOf, type Workspace } from './workspace'

/** These three are by their codes. */
const TYPES = [undefined, 'zander', 'dadant', 'deutschNormal', 'langstroth', 'warre', 'topBar']
const STATUSES: HiveStatus[] = ['active', 'active', 'active', 'queenless', 'dead']
const OTHER_STATUSES = new Map([
  ['2', 'nucleus'],
  ['5', 'dissolved'],
])
/** The events up to this type only repeat the other tables. */
const LAST_REPEATING_EVENT = 7
const STATUS_EVENTS = ['8', '9']

function addMoves(workspace: Workspace, placements: Row[]): void {
  placements.forEach(({ id, hive_id, apiary_id, start_at }, index) => {
    const before = placements[index - 1]
    if (!before || before.apiary_id === apiary_id) return
    const move = {
      from: addressOf(workspace, { apiary_id: before.apiary_id }),
      to: addressOf(workspace, { apiary_id }),
    }
    const item = { id, where: addressOf(workspace, { hive_id }), at: whenOf(start_at), move }
    add(workspace, 'event', item, {
      kind: 'colonyChange',
      change: 'moved',
      fromApiaryName: move.from.apiary,
      toApiaryName: move.to.apiary,
    })
  })
}

function addEvents(workspace: Workspace, events: Row[], status: HiveStatus): void {
  const lastChange = events.filter(({ type = '' }) => STATUS_EVENTS.includes(type)).at(-1)
  for (const event of events) {
    const { id, hive_id, apiary_id, date, title, detail } = event
    const item = itemOf(workspace, {
      id,
      hive_id,
      apiary_id,
      date,
      note: title,
      detail: detail === '{}' ? '' : detail,
    })
    if (event === lastChange) addLastChange(workspace, item, status, item)
    else addNote(workspace, item)
  }
}

/** Call it last, since a hive dates from its first record. */
export function addHives(workspace: Workspace): void {
  const { tables, hives } = workspace
  const byHive = ({ hive_id }: Row): string => hives.get(hive_id)?.id ?? ''
  const placementsOf = groupBy(sortBy(tables.placement, ['start_at']), byHive)
  const news = tables.event.filter(({ type }) => Number(type) > LAST_REPEATING_EVENT)
  const eventsOf = groupBy(sortBy(news, ['date']), byHive)
  addEvents(workspace, eventsOf[''] ?? [], 'active')

  for (const hive of hives.values()) {
    const { id, name, type, status: code = '', colony_origin = '', boxes, note, ...others } = hive
    const word = OTHER_STATUSES.get(code)
    const status = STATUSES[Number(code)] ?? askStatus(workspace, word ?? code, 'merged')
    addMoves(workspace, placementsOf[id] ?? [])
    addEvents(workspace, eventsOf[id] ?? [], status)

    const origin = meaningOf('origin', colony_origin)
    const rest = {
      name: longName(name),
      status: word,
      origin: !origin && colony_origin,
      boxes: boxes !== '0' && boxes,
      ...recorded(others),
    }
    const item = { id, where: addressOf(workspace, { hive_id: id }), texts: [note], rest }
    addHive(workspace, item, hive.created_at, { type: TYPES[Number(type)], status, origin })
  }
}
