import { emptyJournal } from '@broodbook/dev/testing/journal'
import { expect, it } from 'vitest'

async function tablesRead(sql: string) {
  const journal = await emptyJournal()
  const tables = new Set<string>()
  await journal.read((db) => db.$client.query(sql, []), tables)
  return [...tables]
}

async function tablesChanged(sql: string) {
  const journal = await emptyJournal()
  const tables: string[] = []
  journal.onChange((changed) => tables.push(...changed))
  await journal.write(({ db }) => db.$client.query(sql, []))
  return tables
}

it.each([
  ['select id from hives', ['hives']],
  ['SELECT id\nFROM\n  `Hives`', ['hives']],
  ['select 1 from "hives", main.tasks', ['hives', 'tasks']],
  ['with old as (select id from queens) select 1 from old join [events]', ['queens', 'events']],
])('follows the tables that %j reads', async (sql, tables) => {
  expect(await tablesRead(sql)).toEqual(tables)
})

it.each([
  `\n  update "hives" set name = 'H1'`,
  `UPDATE OR IGNORE\nhives SET name = 'H1'`,
  'with gone as (select id from apiaries) delete\nfrom hives where apiary_id in gone',
  'insert or replace into `hives` select * from hives',
  `insert into hives select * from hives where true on conflict do update set name = 'H1'`,
])('announces that %j changed the hives', async (sql) => {
  expect(await tablesChanged(sql)).toEqual(['hives'])
})

it('announces no change for what a write only reads', async () => {
  expect(await tablesChanged('select updated_at from hives')).toEqual([])
})

it('refuses a live query that names no table of the journal', async () => {
  await expect(tablesRead('select name from sqlite_master')).rejects.toThrow('names no table')
})

it('refuses a write whose table it cannot tell', async () => {
  await expect(tablesChanged('delete from main.hives')).rejects.toThrow('Cannot tell which table')
})

it('refuses a write during a read, of which no screen would hear', async () => {
  await expect(tablesRead('delete from hives')).rejects.toThrow('needs journal.write')
})

it('has no view, trigger or foreign key, which touch tables that no statement names', async () => {
  const journal = await emptyJournal()
  const hidden = `select name from sqlite_master
    where type in ('view', 'trigger') or sql like '% references %'`

  expect(await journal.read((db) => db.$client.query(hidden, []))).toEqual([])
})
