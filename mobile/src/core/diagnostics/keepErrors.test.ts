import { memoryStore } from '@broodbook/dev/testing/storage'
import { expect, it } from 'vitest'
import { keepErrors } from './keepErrors'

function report(storage, ...codes: string[]) {
  const { reportError, readDiagnostics } = keepErrors(storage, 'Broodbook 1.0.0')
  for (const code of codes) reportError('sync', { code })
  return readDiagnostics()
}

const codesIn = (text: string) => text.match(/E_\w+/g)

it('keeps errors through a restart, newest first', async () => {
  const storage = memoryStore()
  await report(storage, 'E_first', 'E_second')

  expect(codesIn(await report(storage, 'E_third'))).toEqual(['E_third', 'E_second', 'E_first'])
})

it('keeps the last 200', async () => {
  const codes = Array.from({ length: 205 }, (_, index) => `E_${index}`)

  expect(codesIn(await report(memoryStore(), ...codes))).toEqual(codes.slice(5).reverse())
})

it('counts a repeated error, so that it pushes no other out', async () => {
  const text = await report(memoryStore(), 'E_rare', ...Array(300).fill('E_offline'))

  expect(codesIn(text)).toEqual(['E_offline', 'E_rare'])
  expect(text).toContain('(300×)')
})

it('still has the errors when the phone is too full to store them', async () => {
  const full = { ...memoryStore(), setItem: () => Promise.reject(new Error('No space left')) }

  expect(codesIn(await report(full, 'E_first', 'E_second'))).toEqual(['E_second', 'E_first'])
})

it('starts anew when the stored errors cannot be read', async () => {
  const storage = memoryStore()
  await storage.setItem('errors', '[{"lastAt')

  expect(codesIn(await report(storage, 'E_new'))).toEqual(['E_new'])
})
