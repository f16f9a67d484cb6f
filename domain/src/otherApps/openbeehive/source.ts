import { earliestOf } from '@broodbook/domain/dates'
import { instantOf, type Source } from '@broodbook/domain/importing'
import { sheetPhrases } from '@broodbook/domain/spreadsheet'
import { add, addNote } from '../add'
import { addApiary, addQueen } from '../colonies'
import { sourceOf } from '../gathering'
import { dayIn, isWhen, longName, whenOf } from '../values'
import { addHives } from './hives'
import { numberIn, recorded, type Row, type Tables } from './tables'
import { addVisits } from './visits'
import { addressOf, itemOf, workspaceOf, type Workspace } from './workspace'

/** These two are by their codes. */
const MARKINGS = [undefined, 'white', 'yellow', 'red', 'green', 'blue']
const PRIORITIES = [undefined, 'low', undefined, 'high']
const PLAIN_REPEAT = /^(?:RRULE:)?FREQ=(WEEKLY|MONTHLY)$/

function readApiary(
  workspace: Workspace,
  { id, name, address, note, lat, lng, ...others }: Row,
): void {
  const where = addressOf(workspace, { apiary_id: id })
  const item = {
    id,
    where,
    texts: [address, note],
    rest: { name: longName(name), ...recorded(others) },
  }
  const isNowhere = Number(lat) === 0 && Number(lng) === 0
  addApiary(workspace, item, isNowhere ? {} : { lat: numberIn(lat), lon: numberIn(lng) })
}

function readQueen(workspace: Workspace, row: Row): void {
  const { year, marking, origin, breeder_number, introduced_at, replaced_at, active, ...others } =
    row
  const item = itemOf(workspace, { ...others, date: introduced_at || row.created_at })
  addQueen(workspace, item, origin, {
    year: numberIn(year) || null,
    markColor: MARKINGS[Number(marking)],
    breeder: breeder_number,
    endedOn: dayIn(replaced_at),
    endReason: replaced_at || active === '0' ? 'replaced' : null,
  })
}

function readTreatment(workspace: Workspace, row: Row): void {
  const { product, dose, method, batch_number, withdrawal_until, ...others } = row
  add(workspace, 'event', itemOf(workspace, others), {
    kind: 'treatment',
    product,
    dose,
    method,
    batchNumber: batch_number,
    withdrawalEndsOn: dayIn(withdrawal_until),
  })
}

function readHarvest(workspace: Workspace, { amount_kg, water_content, ...others }: Row): void {
  const item = itemOf(workspace, {
    ...others,
    water_content: numberIn(water_content) ? `${water_content} %` : '',
  })
  add(workspace, 'event', item, { kind: 'harvest', honeyKg: numberIn(amount_kg) })
}

/** A task with no due date is due from the day on which it was written. */
function readTask(workspace: Workspace, row: Row): void {
  const { title, due_at, done, priority, recurrence = '', ...others } = row
  const repeat = PLAIN_REPEAT.exec(recurrence)?.[1]?.toLowerCase()
  const date = whenOf(due_at || row.created_at || workspace.now)
  const item = itemOf(workspace, {
    ...others,
    date,
    priority: PRIORITIES[Number(priority)],
    recurrence: repeat ? '' : recurrence,
  })
  const doneAt = done === '1' && isWhen(date) ? earliestOf([instantOf(date), workspace.now]) : null
  add(workspace, 'task', item, { title, repeat, doneAt })
}

/** A hive's own picture becomes a note on it. */
function addOtherPhotos(workspace: Workspace): void {
  const { inspection, photo } = workspace.tables
  const inspectionIds = new Set<unknown>(inspection.map(({ id }) => id))
  const note = sheetPhrases[workspace.preferences.locale]('column.photos')
  for (const { id, owner_id, apiary_id, created_at } of photo.filter(
    (row) => !inspectionIds.has(row.owner_id),
  )) {
    const item = itemOf(workspace, {
      id,
      hive_id: owner_id,
      apiary_id,
      note,
      date: created_at || workspace.now,
    })
    addNote(workspace, { ...item, photos: [{ id }] })
  }
}

export function openbeehiveSource(tables: Tables, photoIds: string[]): Source {
  return sourceOf('Openbeehive', photoIds, (gathering) => {
    const workspace = workspaceOf(gathering, tables)
    for (const row of tables.apiary) readApiary(workspace, row)
    for (const row of tables.queen) readQueen(workspace, row)
    for (const row of tables.treatment) readTreatment(workspace, row)
    for (const row of tables.harvest) readHarvest(workspace, row)
    for (const row of tables.task) readTask(workspace, row)
    addVisits(workspace)
    addOtherPhotos(workspace)
    addHives(workspace)
  })
}
