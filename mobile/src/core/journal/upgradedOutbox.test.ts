import { randomUUID } from 'node:crypto'
import { at } from '@broodbook/dev/testing/changes'
import { a } from '@broodbook/dev/testing/records'
import { openSqlite } from '@broodbook/dev/testing/sqlite'
import { expect, it } from 'vitest'
import { openJournal, outbox } from '.'
import migrations from './migrations.json'

/** A change as release 1.0 queued it, read after the upgrade. */
async function upgrade(type, fields) {
  const connection = openSqlite()
  const { id, ...before } = a(type)
  for (const statement of [...migrations[0], 'pragma user_version = 1']) {
    await connection.query(statement, [])
  }
  await connection.query(`insert into local_values values ('sync', '{"cursor":"4.4.ab"}')`, [])
  await connection.query(
    'insert into outbox (type, id, updated_at, fields, before) values (?, ?, ?, ?, ?)',
    [type, id, at('09:00'), JSON.stringify(fields), JSON.stringify(before)],
  )
  const journal = await openJournal(connection, randomUUID)
  return (await journal.read((db) => db.select().from(outbox)))[0]
}

it('notes on a waiting delete what the phone had pulled', async () => {
  const fields = { deletedAt: at('09:00') }

  expect(await upgrade('hive', fields)).toMatchObject({ fields, seen: '4.4.ab' })
})

it('takes the untouched withdrawal out of a waiting edit of a treatment', async () => {
  const touched = { lastDayOn: '2025-06-01', note: 'Two "strips" 🐝', photoKeys: ['a'] }

  const { fields } = await upgrade('event', {
    ...touched,
    withdrawalDays: null,
    withdrawalEndsOn: null,
  })

  expect(fields).toEqual(touched)
})

it('takes the untouched mites and photos out of a waiting edit of a count', async () => {
  const touched = { days: 6, perDay: 7 / 6, severity: 'low' }
  const photos = { photoKey: null, morePhotoKeys: [], points: [], detectedCount: null }

  const { fields } = await upgrade('varroaCount', { ...touched, ...photos, finalCount: 7 })

  expect(fields).toEqual(touched)
})
