import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { countDraft } from './draft'

const marks = [
  { x: 0.1, y: 0.2, confidence: 0.9 },
  { x: 0.5, y: 0.5 },
]
const ofRelease1 = {
  hiveId: randomUUID(),
  at: '2026-06-01T10:00:00.000Z',
  days: null,
  photos: [{ key: randomUUID(), marks, detected: 1, miteLength: 0.004 }],
  finalCount: 2,
  isProposal: false,
  setRedFlag: true,
  addTask: false,
}

it('opens a draft of release 1.0', () => {
  expect(countDraft.parse(ofRelease1)).toMatchObject(ofRelease1)
})

it('keeps the marks when the total is bad', () => {
  const draft = countDraft.parse({ ...ofRelease1, finalCount: 'two' })

  expect(draft).not.toHaveProperty('finalCount')
  expect(draft.photos).toMatchObject([{ marks }])
})
