import { expect, it } from 'vitest'
import type { Likeness } from './boardGate'
import { countMites } from './countMites'

const spots = (count: number, score: number, length = 20) =>
  Array.from({ length: count }, () => ({ x: 10, y: 10, length, score }))
const view = (likeness: Likeness, ...groups: ReturnType<typeof spots>[]) => ({
  width: 1000,
  height: 1000,
  likeness,
  dots: 0,
  unlit: 0,
  spots: groups.flat(),
})

it('holds a piece with no mites to the size of those on the other pieces', () => {
  const views = [view('clear', spots(10, 5)), view('clear', spots(3, 2, 10))]

  expect(countMites(views)).toMatchObject([{ count: 10 }, { count: 0 }])
})

it('offers sixty uncounted spots, the likeliest first', () => {
  const [analysis] = countMites([view('clear', spots(100, -3), spots(1, -1), spots(5, 5))])
  const confidences = analysis?.maybe?.map(({ confidence = 0 }) => confidence) ?? []

  expect(confidences).toHaveLength(60)
  expect(confidences[0]).toBeGreaterThan(Math.max(...confidences.slice(1)))
})

it.each([
  ['too_far', view('clear', spots(20, 4, 6))],
  ['not_sure_board', view('faint', spots(1, 5))],
  ['not_sure_board', view('likely', spots(6, 0.5), spots(300, -3))],
  ['unclear', view('clear', spots(2, 6, 40), spots(30, 0.5, 10))],
  ['unclear', view('clear', spots(6, 5), spots(250, -3))],
  [undefined, view('clear', spots(60, 5), spots(250, -3))],
  [undefined, view('faint', spots(5, 5))],
])('has the doubt %s', (doubt, seen) => {
  expect(countMites([seen])).toMatchObject([{ doubt }])
})

it('takes a partly plain photo with nothing on it for no board', () => {
  expect(countMites([view('likely')])).toEqual([null])
})
