import { randomUUID } from 'node:crypto'
import { openSqlite } from '@broodbook/dev/testing/sqlite'
import { expect, it } from 'vitest'
import { openJournal } from './journal'

it('closes the connection when the journal cannot be opened', async () => {
  const connection = openSqlite()
  await connection.query('pragma max_page_count = 2', [])

  await expect(openJournal(connection, randomUUID)).rejects.toThrow('disk is full')

  await expect(connection.query('select 1', [])).rejects.toThrow('not open')
})
