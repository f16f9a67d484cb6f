import { filledDetails, journalJson, journalOf } from '@broodbook/domain/archive'
import { range } from 'es-toolkit'
import { strFromU8, unzipSync, zipSync } from 'fflate'
import { describe, expect, it } from 'vitest'
import { assignments, devices, putRows, readings } from '@/core/journal'
import { openFile } from '@/features/import/openFile'
import { a } from '../testing/records'
import { accountWith } from './account'
import { pickedFile } from './pickedFile'

const apiary = a('apiary', { name: 'Moor' })
const hive = a('hive', { apiaryId: apiary.id, name: 'H1' })

it('lists a scale’s readings, each with the hive that stood on it then', async () => {
  const account = await accountWith({ apiary: [apiary], hive: [hive] })
  const [before, after] = [9, 11].map((hour) => new Date(2026, 4, 1, hour).toISOString())
  await account.journal.write(async ({ db }) => {
    await putRows(db, devices, [{ id: 'd', name: 'Scale', kind: 'scale', calibration: 'unknown' }])
    await putRows(db, assignments, [{ deviceId: 'd', hiveId: hive.id, from: after }])
    await putRows(db, readings, [
      { deviceId: 'd', at: after, minutes: 15, weightKg: 41.5, tempC: 20, humidityPct: 55 },
      { deviceId: 'd', at: before, minutes: 15, weightKg: 0 },
    ])
  })

  const sheet = unzipSync(await account.exportZip())['Readings.csv'] ?? new Uint8Array()

  expect(strFromU8(sheet).trim().split('\r\n').slice(1)).toEqual([
    'Scale,,,2026-05-01 09:00:00,15,0,,,',
    'Scale,Moor,H1,2026-05-01 11:00:00,15,41.5,20,68,55',
  ])
})

describe('the keeper’s details', () => {
  const details = { keeperName: 'Moor "Bees"', keeperAddress: 'Mill Lane', keeperNumber: '=7' }
  const exported = async () => (await accountWith()).exportZip(details)

  it('have a sheet, in which they stay text', async () => {
    const sheet = strFromU8(unzipSync(await exported())['Beekeeper.csv'])

    expect(sheet.split('\r\n')[1]).toBe(`"Moor ""Bees""",Mill Lane,'=7`)
  })

  it('are restored where the account has none of its own', async () => {
    const { archive } = await openFile(pickedFile('archive.zip', await exported()))

    expect(filledDetails(archive.keeper, { keeperName: '', keeperAddress: 'New Road' })).toEqual({
      keeperName: 'Moor "Bees"',
      keeperNumber: '=7',
    })
  })
})

describe('a journal that is too large for one file', () => {
  const maxBytes = 200_000
  const note = '🐝'.repeat(50)
  const inspection = range(700).map(() => a('inspection', { hiveId: hive.id, note }))
  const journal = { ...journalOf(() => []), apiary: [apiary], hive: [hive], inspection }
  const files: Record<string, Buffer> = {}
  for (const [path, text] of journalJson(journal, { exportedAt: '', maxBytes })) {
    files[path] = Buffer.from(`${files[path] ?? ''}${text}`)
  }

  it('goes on in further files, each within the limit', () => {
    expect(Object.keys(files)).toEqual(['journal.json', 'journal-2.json'])
    expect(Math.max(...Object.values(files).map(({ length }) => length))).toBeLessThan(maxBytes)
  })

  it('is restored whole', async () => {
    expect(await (await accountWith()).restore(zipSync(files))).toBe(702)
  })

  it('is refused when one of them is missing', async () => {
    const zip = zipSync({ 'journal.json': files['journal.json'] ?? new Uint8Array() })

    await expect((await accountWith()).restore(zip)).rejects.toThrow('damaged')
  })
})
