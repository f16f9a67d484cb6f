import { once } from 'es-toolkit/function/once'
import { range } from 'es-toolkit/math/range'
import { MAX_DROP_DAYS, USUAL_WASHED_BEES } from '../records'
import { DISAGREES } from './completeWork'
import { labelled, reject, type Reading, type Row } from './reading'
import { checked } from './rules'

const SAMPLE_SIZES = ['100', '200', '300', '400', '500']
/** A percentage is written with a decimal or two. */
const ROUNDING = 0.051

/** Nothing is preselected for the days, since they decide whether a count is harmless. */
export function countCompleter({ ask, t }: Reading): (row: Row) => void {
  const options = labelled(range(1, MAX_DROP_DAYS + 1).map(String), String)
  const usualDays = once(() =>
    ask({ key: 'days', topic: 'file', question: t('ask.days'), options }),
  )
  return ({ values, kept }) => {
    if (values.days !== undefined || values.finalCount === undefined) return
    // With days that cannot be read, such as 21, the row can only be a note.
    if (kept.includes('days')) delete values.finalCount
    else values.days = Number(usualDays())
  }
}

/** Any two of the mites, the bees and the percentage give the third. */
export function washCompleter(reading: Reading): (row: Row) => void {
  const { ask, t } = reading
  const usualBees = once(() =>
    ask({
      key: 'bees',
      topic: 'file',
      question: t('ask.bees'),
      options: labelled(SAMPLE_SIZES, String),
      value: String(USUAL_WASHED_BEES),
      doubtful: true,
    }),
  )

  return (row) => {
    const { values } = row
    const { percent } = values
    const agrees = (mites: number, bees: number): boolean =>
      percent === undefined ||
      (Math.abs((100 * mites) / bees - percent) < ROUNDING && (mites > 0 || percent === 0))
    delete values.percent
    if (row.kept.includes('bees')) {
      delete values.mites
      return
    }

    const bees = values.bees ?? Number(usualBees())
    const mites = values.mites ?? Math.round(((percent ?? NaN) * bees) / 100)
    const implied = Math.round((100 * mites) / (percent ?? NaN))
    if (agrees(mites, bees)) Object.assign(values, { bees }, checked('mites', mites).values)
    else if (values.mites && !values.bees && !checked('bees', implied).fault) values.bees = implied
    else {
      values.bees = bees
      reject(row, 'percent', DISAGREES, reading)
    }
  }
}
