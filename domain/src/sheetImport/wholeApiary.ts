import { uniqBy } from 'es-toolkit/array/uniqBy'
import { memoize } from 'es-toolkit/function/memoize'
import { dayOf, yearOf } from '../dates'
import { lifeOn, nameKey, placesOn, sameName } from '../hives'
import { addressKey, livesIn, yardsIn, type Address } from '../importing'
import type { Reading, Values } from './reading'

/** Every hive of an apiary on a day, from the journal and from the rows that name their hive. */
export function apiaryLister({ held }: Reading, named: Values[]): (row: Values) => Address[] {
  const yards = yardsIn(held)
  const livesOf = memoize(livesIn(held))
  const yearOfRow = ({ at = '' }: Values): number => yearOf(at)
  const inFile = uniqBy(named, (one) => `${addressKey(one)} ${yearOfRow(one)}`)

  const inJournalOn = memoize((day: string) =>
    placesOn(day, yards).map(({ hive, hiveName, place }) => {
      const lives = livesOf(hive)
      const hasBegun = lives.some(({ startedOn }) => startedOn <= day)
      return {
        apiary: place.name,
        hive: hiveName,
        hasBegun,
        isGone: hasBegun && !lifeOn(lives, day),
      }
    }),
  )

  return (row) => {
    const isThere = ({ apiary = '' }: Address): boolean =>
      !row.apiary || sameName(apiary, row.apiary)
    const standing = inJournalOn(dayOf(row.at ?? '')).filter(isThere)
    // A keeper who has just entered their hives has dated them all after the file's rows.
    const begun = standing.some(({ hasBegun }) => hasBegun)
      ? standing.filter(({ hasBegun }) => hasBegun)
      : standing
    const mentioned = inFile.filter((one) => isThere(one) && yearOfRow(one) <= yearOfRow(row))

    const namesApiaries = mentioned.every(({ apiary }) => apiary)
    const keyOf = (one: Address): string =>
      namesApiaries ? addressKey(one) : nameKey(one.hive ?? '')
    const gone = new Set(begun.filter(({ isGone }) => isGone).map(keyOf))
    return uniqBy<Address, string>([...mentioned, ...begun], keyOf)
      .filter((one) => !gone.has(keyOf(one)))
      .map(({ apiary, hive }) => ({ apiary, hive }))
  }
}
