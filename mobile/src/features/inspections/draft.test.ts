import { randomUUID } from 'node:crypto'
import { emptyJournal } from '@broodbook/dev/testing/journal'
import { expect, it } from 'vitest'
import { writeLocal } from '@/core/journal'
import { readDraft } from './draft'

const hiveId = randomUUID()
const at = '2026-06-01T10:00:00.000Z'
const feeding = { kind: 'feeding', at, feedType: 'heavySyrup', inLitres: true, litres: 2 }
const opened = { kind: 'feeding', at, feedType: 'heavySyrup', volume: 2, volumeUnit: 'L' }
const ofRelease1 = {
  hiveId,
  at,
  queenSeen: 'yes',
  eggsSeen: false,
  broodPattern: 4,
  framesOfBees: 0,
  temperament: null,
  swarmSigns: 'queenCups',
  framesOfStores: 2.5,
  weightKg: 31.5,
  healthSigns: ['waxMoth'],
  note: 'Calm, and ',
  photoKeys: [randomUUID()],
  removedPhotoKeys: [],
  flag: { flag: 'red', flagNote: 'Look again' },
  alsoDone: [feeding],
}

async function readBack(changed = {}) {
  const journal = await emptyJournal()
  const stored = { ...ofRelease1, ...changed }
  await journal.write(({ db }) => writeLocal(db, `draft inspection ${hiveId}`, stored))
  return journal.read((db) => readDraft(db, hiveId))
}

it('opens a draft of release 1.0', async () => {
  expect(await readBack()).toMatchObject({ ...ofRelease1, alsoDone: [opened] })
})

it.each(Object.keys(ofRelease1))('loses only %s when that field is bad', async (name) => {
  const { [name]: lost, ...rest } = await readBack()

  expect(await readBack({ [name]: { flag: 'unheard of' } })).toEqual(rest)
})

it('keeps what breaks a limit, for the form to point out', async () => {
  const tooMuch = { note: 'a'.repeat(10_001), weightKg: 3150 }

  expect(await readBack(tooMuch)).toMatchObject(tooMuch)
})

it('keeps the rest of a feeding that has one bad field', async () => {
  const { alsoDone } = await readBack({ alsoDone: [{ ...feeding, litres: 'two' }] })

  expect(alsoDone).toMatchObject([{ ...opened, volume: null, photoKeys: [] }])
})

it('keeps a feeding beside work of an unknown kind', async () => {
  const { alsoDone } = await readBack({ alsoDone: [{ kind: 'painting' }, null, feeding] })

  expect(alsoDone).toMatchObject([opened])
})
