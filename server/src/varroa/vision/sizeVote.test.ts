import { expect, it } from 'vitest'
import { agreeOnSize } from './sizeVote'

const spots = (score: number, lengths: number[]) =>
  lengths.map((length) => ({ x: 0, y: 0, length, score }))

it('leaves mites of about one size as they are', () => {
  const mites = spots(4, [19, 20, 21])

  expect(agreeOnSize(mites)).toEqual(mites)
})

it('rules out a convincing speck half as long as the mites', () => {
  const [speck] = agreeOnSize(spots(4, [10, 19, 20, 21]))

  expect(speck?.score).toBeLessThan(0)
})

it('lets two clear mites outvote ten doubtful specks', () => {
  const [mite] = agreeOnSize([...spots(5, [20, 20]), ...spots(1, Array(10).fill(9))])

  expect(mite?.score).toBe(5)
})
