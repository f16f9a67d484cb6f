import { sheetPhrases } from '@broodbook/domain/spreadsheet'
import { groupBy } from 'es-toolkit/array/groupBy'
import { partition } from 'es-toolkit/array/partition'
import { pickBy } from 'es-toolkit/object/pickBy'
import { add, type Offered } from '../add'
import { addReadings } from '../readings'
import { whenOf } from '../values'
import { numberIn, recorded, type Row } from './tables'
import { addressOf, itemOf, type Workspace } from './workspace'

const BY_HAND = '1'
const BY_SENSOR = '2'
const COUNTS = [
  'youngest_larva',
  'frames',
  'brood_frames',
  'queen_cells',
  'frames_added',
  'frames_removed',
]
const CLIMATE = { temp_hive: '°C', temp_outside: '°C', humidity_hive: '%', humidity_outside: '%' }
const TICKS = ['covered_larva', 'drone_frame_cut', 'super_added']
/** By their codes. Its temperament runs from very gentle to aggressive, and the app's the other way. */
const TEMPERAMENTS = [undefined, 5, 4, 3, 2, 1]
const STORES = [undefined, 'good', 'medium', 'low', 'none']

/** Mostly 0 means "not recorded". Older versions also wrote it for each count that was left empty. */
function withoutBlanks(row: Row): Row {
  const countsZeros =
    row.source === undefined ? COUNTS.some((name) => row[name] === '') : row.source === BY_HAND
  const canBeZero = (name: string): boolean =>
    name in CLIMATE || (countsZeros && COUNTS.includes(name))
  const said: Row = {
    ...pickBy(row, (cell, name) => cell !== '' && (cell !== '0' || canBeZero(String(name)))),
    id: row.id,
  }
  for (const [name, unit] of Object.entries(CLIMATE)) if (said[name]) said[name] += ` ${unit}`
  return said
}

/** The CSV files do not say which rows a sensor sent, but those hold nothing else. */
function isReading({ photosOf }: Workspace, row: Row): boolean {
  const { date, note, ...cells } = recorded(row)
  const names = Object.keys(cells)
  const onlyMeasures =
    names.length > 0 && names.every((name) => name === 'weight_kg' || name in CLIMATE)
  return onlyMeasures && !photosOf[row.id] && (row.source ? row.source === BY_SENSOR : !note)
}

function untickedMeansNo(
  { ask, t, preferences }: Workspace,
  column: 'queenSeen' | 'eggsSeen',
): boolean {
  const say = sheetPhrases[preferences.locale]
  const answer = ask({
    key: `unticked ${column}`,
    topic: 'words',
    question: t('ask.word', { text: '0', column: say(`column.${column}`) }),
    options: [
      { value: 'no', label: say('word.no') },
      { value: 'nothing', label: t('nothing') },
    ],
    value: 'no',
  })
  return answer === 'no'
}

function addVisit(workspace: Workspace, row: Row, unticked: Offered<'inspection'>): void {
  const {
    queen_seen,
    eggs_seen,
    temperament,
    frames,
    brood_frames,
    weight_kg,
    fed_kg,
    honey_kg,
    ...others
  } = row
  const { id, stores, calmness, queen_cells } = row
  const item = itemOf(workspace, others)
  const rest = {
    ...item.rest,
    stores: STORES[Number(stores)] ?? stores,
    calmness: calmness && `${calmness}/4`,
    ...Object.fromEntries(TICKS.map((name) => [name, name in row])),
  }
  add(
    workspace,
    'inspection',
    { ...item, rest, photos: workspace.photosOf[id] },
    {
      queenSeen: queen_seen ? 'yes' : unticked.queenSeen,
      eggsSeen: eggs_seen ? true : unticked.eggsSeen,
      temperament: TEMPERAMENTS[Number(temperament)] ?? temperament,
      framesOfBees: numberIn(frames),
      framesOfBrood: numberIn(brood_frames),
      swarmSigns: queen_cells && (queen_cells === '0' ? 'none' : 'chargedCells'),
      weightKg: numberIn(weight_kg),
    },
  )

  const { where, at } = item
  if (fed_kg)
    add(
      workspace,
      'event',
      { id: `${id} fed`, where, at },
      { kind: 'feeding', amountKg: numberIn(fed_kg) },
    )
  if (honey_kg)
    add(
      workspace,
      'event',
      { id: `${id} honey`, where, at },
      { kind: 'harvest', honeyKg: numberIn(honey_kg) },
    )
}

export function addVisits(workspace: Workspace): void {
  const rows = workspace.tables.inspection.map(withoutBlanks)
  if (rows.length === 0) return
  const [measured, visits] = partition(rows, (row) => isReading(workspace, row))
  const unticked = {
    queenSeen: untickedMeansNo(workspace, 'queenSeen') ? 'no' : null,
    eggsSeen: untickedMeansNo(workspace, 'eggsSeen') ? false : null,
  }
  for (const row of visits) addVisit(workspace, row, unticked)

  for (const [hive_id, ofHive] of Object.entries(groupBy(measured, (row) => row.hive_id ?? ''))) {
    const readings = ofHive.map(({ id, date, weight_kg, ...others }) => ({
      id,
      at: whenOf(date),
      weightKg: numberIn(weight_kg),
      rest: recorded(others),
    }))
    addReadings(workspace, addressOf(workspace, { hive_id }), readings)
  }
}
