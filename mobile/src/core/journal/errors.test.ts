import { expect, it } from 'vitest'
import { isStorageFull } from './errors'

it.each([
  ['database or disk is full', true],
  ['write failed: ENOSPC (No space left on device)', true],
  ['You can’t save the file “a.jpg” because the volume “Data” is out of space.', true],
  ['The file couldn’t be saved because there isn’t enough space.', true],
  ['database is locked', false],
])('tells whether "%s" is a full phone', (message, isFull) => {
  expect(isStorageFull(new Error('Failed', { cause: new Error(message) }))).toBe(isFull)
})
