import { memoize } from 'es-toolkit/function/memoize'
import { dayOf, shiftDay } from '../dates'
import { isSyrup, kgOfVolume, SYRUPS } from '../feeding'
import { terms } from '../language'
import { withdrawalEnd, withdrawalEndToStore } from '../treatments'
import { labelled, reject, type Reading, type Row } from './reading'
import { checked } from './rules'

export const DISAGREES = { cause: 'disagrees' } as const

export function completeTreatment(row: Row, reading: Reading): void {
  const { values } = row
  const at = dayOf(values.at ?? '')
  if (values.lastDayOn && values.lastDayOn < at) reject(row, 'lastDayOn', DISAGREES, reading)
  if (values.durationDays) {
    const lastDayOn = shiftDay(at, values.durationDays - 1)
    values.lastDayOn ??= lastDayOn
    if (values.lastDayOn !== lastDayOn) reject(row, 'durationDays', DISAGREES, reading)
  }

  const unsaid = { lastDayOn: null, withdrawalDays: null, withdrawalEndsOn: null }
  const workedOut = withdrawalEnd({ ...unsaid, ...values, at, withdrawalEndsOn: null })
  const { withdrawalEndsOn: stated = workedOut, withdrawalDays } = values
  // Of two ends that disagree, the later one keeps the honey safe.
  if (stated < workedOut) reject(row, 'withdrawalEndsOn', DISAGREES, reading)
  if (stated > workedOut && withdrawalDays !== undefined)
    reject(row, 'withdrawalDays', DISAGREES, reading)
  values.withdrawalEndsOn = withdrawalEndToStore({ ...unsaid, ...values, at }) ?? undefined
}

/** A volume is weighed by the strength of its syrup. */
export function feedingCompleter(reading: Reading): (row: Row) => void {
  const { ask, t, preferences } = reading
  const syrupFor = memoize((feed: string) =>
    ask({
      key: `syrup ${feed}`,
      topic: 'words',
      question: feed ? t('ask.syrup', { text: feed }) : t('ask.unnamedSyrup'),
      options: [
        ...labelled(SYRUPS, (syrup) => terms[preferences.locale](`feed.${syrup}`)),
        { value: 'unknown', label: t('unknownSyrup') },
      ],
      value: 'unknown',
      doubtful: true,
    }),
  )

  return (row) => {
    const { feedType: written = '', amountKg: weighed, volume, volumeUnit = null } = row.values
    if (volume === undefined) return
    const feedType = isSyrup(written) || weighed !== undefined ? written : (syrupFor(written) ?? '')
    const amountKg = kgOfVolume({ feedType, volume, volumeUnit })
    if (
      amountKg !== null &&
      !checked('amountKg', amountKg).fault &&
      Math.abs(amountKg - (weighed ?? amountKg)) < 0.01
    ) {
      Object.assign(row.values, { feedType, amountKg })
      if (feedType !== written) row.kept.push('feedType')
      return
    }
    const column = 'volume' in reading.matching ? 'volume' : 'amountKg'
    reject(row, column, amountKg === null ? { cause: 'needsSyrup' } : DISAGREES, reading)
    Object.assign(row.values, { volume: undefined, volumeUnit: undefined })
    row.kept.push('volumeUnit')
  }
}
