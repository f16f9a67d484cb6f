import { databases } from '@/device/databases'
import { standIn } from './support/nativeModule'

const sqlite = standIn('ExpoSQLite', () => {
  const database = { initAsync: jest.fn(), prepareAsync: jest.fn(), closeAsync: jest.fn() }
  const statement = {
    runAsync: jest.fn(async () => ({ firstRowValues: ['H1', 'North Field'] })),
    getAllAsync: async () => [['H2', null]],
    getColumnNamesAsync: async () => ['name', 'name'],
    finalizeAsync: jest.fn(),
  }
  return {
    database,
    statement,
    defaultDatabaseDirectory: '/SQLite',
    NativeDatabase: jest.fn(() => database),
    NativeStatement: jest.fn(() => statement),
    deleteDatabaseAsync: jest.fn(),
  }
})

// In a development build, expo-sqlite offers each database to a debugger over the network.
beforeAll(() => void jest.replaceProperty(globalThis, '__DEV__', false))

it('gives rows as arrays, so that two columns may share a name', async () => {
  const connection = await databases.open('anna.db')

  expect(await connection.query('select …', [])).toEqual([
    ['H1', 'North Field'],
    ['H2', null],
  ])
})

it('binds the values in their order', async () => {
  const connection = await databases.open('anna.db')

  await connection.query('select ?, ?, ?', ['H1', 12.5, null])

  expect(sqlite.statement.runAsync.mock.lastCall[1]).toEqual({ 0: 'H1', 1: 12.5, 2: null })
})

it('frees a statement that fails', async () => {
  const connection = await databases.open('anna.db')
  sqlite.statement.runAsync.mockRejectedValue(new Error('database or disk is full'))

  await expect(connection.query('commit', [])).rejects.toThrow('disk is full')

  expect(sqlite.statement.finalizeAsync).toHaveBeenCalledTimes(1)
})

it('closes and removes a database', async () => {
  const connection = await databases.open('anna.db')

  await connection.close()
  await databases.remove('anna.db')

  expect(sqlite.database.closeAsync).toHaveBeenCalledTimes(1)
  expect(sqlite.deleteDatabaseAsync).toHaveBeenCalledWith('/SQLite/anna.db')
})
