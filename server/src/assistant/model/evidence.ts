import { excerpt, mitesIn, type Colony, type Facts } from '@broodbook/domain/assistant'
import { dotted } from '@broodbook/domain/language'
import { miteWording } from '@broodbook/domain/mites'
import { kindOfField, type Citation } from '@broodbook/domain/records'
import { groupBy, orderBy, sortBy } from 'es-toolkit'
import { isShown, type ShownType } from './shown'

const NOTE_LENGTH = 400

export interface Evidence {
  citation: Citation
  /** Already in the keeper's units and time zone, so that the model converts nothing. */
  shown: object
}

function shownFields({ formats }: Facts, record: object): [string, unknown][] {
  return Object.entries(record).flatMap(([name, value]): [string, unknown][] => {
    if (!isShown(name) || String(value ?? '') === '') return []
    const kind = kindOfField(name)
    if (kind === 'day' || kind === 'instant') return [[name, formats.date(value)]]
    if (kind === 'weight') return [[name.replace('Kg', ''), formats.weight(value)]]
    return [[name, typeof value === 'string' ? excerpt(value, NOTE_LENGTH) : value]]
  })
}

function evidence<R extends { id: string }>(
  facts: Facts,
  type: ShownType,
  of: string,
  record: R,
): Evidence {
  return {
    citation: { recordType: type, recordId: record.id },
    shown: { type, of, ...Object.fromEntries(shownFields(facts, record)) },
  }
}

function historyOf(facts: Facts, hive: Colony): Evidence[] {
  const say = miteWording(facts.keeper.locale)
  const readings = new Map(
    mitesIn(hive, facts.keeper).levels.map((level) => [
      level.id,
      dotted(say.amount(level), say.remark(level)),
    ]),
  )
  const dated = [
    ...hive.inspections.map((record) => ({ type: 'inspection', at: record.at, record }) as const),
    ...hive.events.map((record) => ({ type: 'event', at: record.at, record }) as const),
    ...hive.counts.map((record) => ({ type: 'varroaCount', at: record.at, record }) as const),
    ...hive.washes.map((record) => ({ type: 'miteWash', at: record.at, record }) as const),
    ...hive.observations.map(
      (record) => ({ type: 'queenObservation', at: record.date, record }) as const,
    ),
  ]
  return orderBy(dated, ['at'], ['desc']).map(({ type, record }) =>
    evidence(facts, type, hive.label, { ...record, level: readings.get(record.id) }),
  )
}

/** Takes one record of each hive in turn, so that a small budget is not spent on the first hive. */
export function evidenceOf(facts: Facts): Evidence[] {
  const ofHives = facts.colonies.map((hive) => {
    const history = historyOf(facts, hive)
    return [
      ...history.slice(0, 1),
      evidence(facts, 'hive', hive.label, { ...hive, apiaryName: hive.apiary?.name }),
      ...hive.queens.map((queen) => evidence(facts, 'queen', hive.label, queen)),
      ...history.slice(1),
    ]
  })
  const ofTasks = Object.values(groupBy(facts.openTasks, (task) => task.hiveId ?? '')).map(
    (tasks) => tasks.map((task) => evidence(facts, 'task', task.label, task)),
  )
  const inTurns = [...ofHives, ...ofTasks].flatMap((list) =>
    list.map((item, turn) => ({ ...item, turn })),
  )
  return sortBy(inTurns, ['turn'])
}
