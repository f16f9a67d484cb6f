import { memoryStore } from '@broodbook/dev/testing/storage'
import { expect, it } from 'vitest'
import { loadSettings } from './settingsStore'

const synced = {
  locale: 'de',
  unitWeight: 'lb',
  unitTemp: 'F',
  inspectionIntervalDays: 9,
  varroaModerateFrom: 2,
  varroaHighAbove: 8,
}
const ofRelease1 = {
  appearance: 'dark',
  notificationsOn: false,
  preferences: { ana: { synced, unsent: { unitTemp: 'C' } } },
}

async function load(text: string) {
  const storage = memoryStore()
  await storage.setItem('settings', text)
  return (await loadSettings(storage)).getState()
}

const stored = (state) => JSON.stringify({ state, version: 1 })

it('opens the settings of release 1.0', async () => {
  expect(await load(stored(ofRelease1))).toMatchObject(ofRelease1)
})

it('gives a bad setting its default, and keeps the others', async () => {
  const settings = await load(stored({ ...ofRelease1, appearance: 'sepia' }))

  expect(settings).toMatchObject({ ...ofRelease1, appearance: 'system' })
})

it.each(['xx', undefined])(
  'gives a locale of %s its default, and keeps the rest',
  async (locale) => {
    const preferences = { ana: { synced: { ...synced, locale }, unsent: {} } }

    const settings = await load(stored({ ...ofRelease1, preferences }))

    expect(settings.preferences.ana.synced).toMatchObject({ ...synced, locale: 'en' })
  },
)

it('starts with the defaults when the stored text is cut off', async () => {
  expect(await load('{"state":{"appear')).toMatchObject({ appearance: 'system', preferences: {} })
})
