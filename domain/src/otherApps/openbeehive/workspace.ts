import type { Address } from '@broodbook/domain/importing'
import { groupBy } from 'es-toolkit/array/groupBy'
import type { Item } from '../add'
import type { Gathering } from '../gathering'
import { nameOf, whenOf } from '../values'
import { recorded, type Row, type Tables } from './tables'

/** An export with its cross-references. */
export interface Workspace extends Gathering {
  tables: Tables
  apiaries: Map<string | undefined, Row>
  hives: Map<string | undefined, Row>
  /** By the id of their inspection or hive. */
  photosOf: Record<string, Row[]>
}

export function workspaceOf(gathering: Gathering, tables: Tables): Workspace {
  const hives = new Map(tables.hive.map((row) => [row.id, row]))
  // A deleted hive is not exported, but its records are.
  const { placement, treatment, harvest, inspection, queen } = tables
  for (const { hive_id: id, apiary_id } of [
    placement,
    treatment,
    harvest,
    inspection,
    queen,
  ].flat()) {
    if (id && !hives.has(id)) hives.set(id, { id, apiary_id, status: 'deleted' })
  }
  return {
    ...gathering,
    tables,
    hives,
    apiaries: new Map(tables.apiary.map((row) => [row.id, row])),
    photosOf: groupBy(tables.photo, (row) => row.owner_id ?? ''),
  }
}

/** What names no apiary, as a personal task does, goes to the first. */
export function addressOf({ tables, apiaries, hives }: Workspace, row: Partial<Row>): Address {
  const hive = hives.get(row.hive_id)
  const apiaryKey = (hive ?? row).apiary_id || tables.apiary[0]?.id
  return {
    apiaryKey,
    apiary: nameOf(apiaries.get(apiaryKey)?.name),
    hiveKey: hive?.id,
    hive: nameOf(hive?.name),
  }
}

/** Takes a row less the cells that have fields. */
export function itemOf(workspace: Workspace, row: Row): Item {
  const { date, note, ...others } = row
  return {
    id: row.id,
    where: addressOf(workspace, row),
    at: whenOf(date),
    texts: [note],
    rest: recorded(others),
  }
}
