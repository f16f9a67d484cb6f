import { likelyMeaningOf, type Column } from '../spreadsheet'
import { headerOf, labelled, remarkOf, textsOf, type Reading } from './reading'

const SCALES = {
  up: { top: 5, isReversed: false },
  down: { top: 5, isReversed: true },
  upToFour: { top: 4, isReversed: false },
  upToTen: { top: 10, isReversed: false },
  downFromTen: { top: 10, isReversed: true },
}

type ScaleName = keyof typeof SCALES

const NAMES = Object.keys(SCALES) as ScaleName[]

export type Score = 'broodPattern' | 'temperament'

export function isScore(column: Column): column is Score {
  return column === 'broodPattern' || column === 'temperament'
}

/** The scale of a header that says "1 = calm, 5 = fierce". */
export function scaleNamedIn(column: Column, remark: string): ScaleName | undefined {
  const [, lowest = '', top] = /^1\W+([a-z]+)\D*(4|5|10)\b/.exec(remark) ?? []
  const score = Number(likelyMeaningOf(column, lowest) ?? 3)
  if (score === 3) return
  return NAMES.find(
    (name) => SCALES[name].top === Number(top) && SCALES[name].isReversed === score > 3,
  )
}

/** The scale of a header that says "1-4". */
function scaleToppedIn(remark: string): ScaleName {
  if (remark.includes('10')) return 'upToTen'
  return remark.endsWith('4') ? 'upToFour' : 'up'
}

export function guessScale(column: Score, reading: Reading): (typeof SCALES)[ScaleName] {
  const { ask, t } = reading
  const remark = remarkOf(column, reading)
  const named = scaleNamedIn(column, remark)
  const aboveFive = textsOf(column, reading).filter((text) => /^([6-9]|10)$/.test(text)).length
  const [worst, best] = [t(`scale.${column}.worst`), t(`scale.${column}.best`)]

  const answer = ask({
    key: `scale ${column}`,
    topic: 'words',
    question: t('ask.scale', { column: headerOf(column, reading) }),
    options: labelled(NAMES, (name) => {
      const { top, isReversed } = SCALES[name]
      return isReversed ? `1 ${best}, ${top} ${worst}` : `1 ${worst}, ${top} ${best}`
    }),
    value: named ?? (aboveFive > 1 ? 'upToTen' : scaleToppedIn(remark)),
    // Record cards agree that more is better for brood, but not for temper.
    doubtful: !named && (column === 'temperament' || aboveFive > 0),
  })
  return SCALES[NAMES.find((name) => name === answer) ?? 'up']
}
