import { partOf, type Act } from '@broodbook/domain/acts'
import { journalOf, type AnyRecord, type WholeJournal } from '@broodbook/domain/archive'
import {
  descriptionOf,
  PARENT_LINKS,
  RECORD_TYPES,
  type AnyFields,
  type RecordType,
} from '@broodbook/domain/records'
import { and, eq, or, sql, type SQL } from 'drizzle-orm'
import { columnsOf, recordTables, type Db, type Writer } from '@/core/journal'

/** Whatever is created through it belongs to one act. */
export interface ActWriter extends Writer {
  actId: string
}

/** An act, or `only` one of its records, or an import. */
export type ActRef = { actId: string; only?: string } | { importId: string }

export function startAct(writer: Writer): ActWriter {
  return joinAct(writer, writer.newId())
}

/** A record that names an act already stays with that one. */
export function joinAct(writer: Writer, actId: string): ActWriter {
  const joined = <F extends AnyFields>(fields: F): F => ({
    ...fields,
    actId: fields.actId ?? actId,
  })
  return {
    ...writer,
    actId,
    create: (type, fields) => writer.create(type, joined(fields)),
    createMany: (type, records) =>
      writer.createMany(
        type,
        records.map(({ id, fields }) => ({ id, fields: joined(fields) })),
      ),
  }
}

/** A deleted record's children stay on the phone until the server has heard of the delete. */
export function hasItsParent(type: RecordType): SQL[] {
  return PARENT_LINKS.filter(({ child }) => child === type).map(({ field, parent }) => {
    const link = columnsOf(type)[field]
    const parents = recordTables[parent]
    return sql`(${link} is null or exists (select 1 from ${parents} where ${parents.id} = ${link}))`
  })
}

/** The records of each type that meet any of its conditions. */
export async function readRecordsWhere(
  db: Db,
  conditionsOf: (type: RecordType) => SQL[],
): Promise<WholeJournal> {
  const found = new Map<RecordType, AnyRecord[]>()
  for (const type of RECORD_TYPES) {
    const wanted = or(...conditionsOf(type))
    if (!wanted) continue
    found.set(
      type,
      await db
        .select()
        .from(recordTables[type])
        .where(and(wanted, ...hasItsParent(type))),
    )
  }
  return journalOf((type) => found.get(type) ?? [])
}

export async function readAct(db: Db, ref: ActRef): Promise<Act> {
  const [madeBy, id] = 'actId' in ref ? ['actId', ref.actId] : ['importId', ref.importId]
  const holdsId = (type: RecordType, field: string): SQL[] => {
    const column = columnsOf(type)[field]
    return column ? [eq(column, id)] : []
  }
  const act = {
    id,
    made: await readRecordsWhere(db, (type) => holdsId(type, madeBy)),
    changed: await readRecordsWhere(db, (type) =>
      (descriptionOf(type).changesByActs ?? []).flatMap(({ field }) => holdsId(type, field)),
    ),
  }
  return 'only' in ref && ref.only ? partOf(act, ref.only) : act
}

/** Null for a record from release 1.0 or from a file. */
export async function findActOf(db: Db, { actId }: { actId: string | null }): Promise<Act | null> {
  return actId ? readAct(db, { actId }) : null
}
