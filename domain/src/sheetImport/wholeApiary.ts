import { groupBy } from 'es-toolkit/array/groupBy'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import { memoize } from 'es-toolkit/function/memoize'
import type { WholeJournal } from '../archive'
import { dayOf, yearOf } from '../dates'
import { endingOf, isLiving, lifeOn, nameKey, placesOn, sameName } from '../hives'
import { addressKey, livesIn, yardsIn, type Address } from '../importing'
import type { Values } from './reading'

/** The rows by which a file says that a hive had no bees on a day. */
function emptinessIn(named: Values[]): (day: string) => Values[] {
  const rowsOf = groupBy(named, addressKey)
  const listed = named.filter(({ establishedOn }) => establishedOn)
  const endings = named.flatMap((row) => {
    const { at = '', change = null } = row
    const goneOn = endingOf({ change, direction: null }) ? dayOf(at) : row.goneOn
    if (!goneOn) return []
    const days = (rowsOf[addressKey(row)] ?? []).map((other) => dayOf(other.at ?? ''))
    return { row, goneOn, laterDays: days.filter((day) => day > goneOn) }
  })
  return (day) => [
    ...listed.filter(({ establishedOn = '' }) => establishedOn > day),
    ...endings
      .filter(({ goneOn, laterDays }) => goneOn < day && laterDays.every((later) => later > day))
      .map(({ row }) => row),
  ]
}

/** Every hive of an apiary on a day, from the journal and from the rows that name their hive. */
export function apiaryLister(held: WholeJournal, named: Values[]): (row: Values) => Address[] {
  const yards = yardsIn(held)
  const livesOf = memoize(livesIn(held))
  const yearOfRow = ({ at = '' }: Values): number => yearOf(at)
  const emptyOn = memoize(emptinessIn(named))
  // A list does not say when a dead colony lived unless it dates the death.
  const placed = named.filter(({ status = 'active', goneOn }) => isLiving(status) || goneOn)
  const inFile = uniqBy(placed, (one) => `${addressKey(one)} ${yearOfRow(one)}`)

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
    const day = dayOf(row.at ?? '')
    const standing = inJournalOn(day).filter(isThere)
    // A keeper who has just entered their hives has dated them all after the file's rows.
    const begun = standing.some(({ hasBegun }) => hasBegun)
      ? standing.filter(({ hasBegun }) => hasBegun)
      : standing
    const mentioned = inFile.filter((one) => isThere(one) && yearOfRow(one) <= yearOfRow(row))

    const namesApiaries = mentioned.every(({ apiary }) => apiary)
    const keyOf = (one: Address): string =>
      namesApiaries ? addressKey(one) : nameKey(one.hive ?? '')
    const gone = new Set(
      [...begun.filter(({ isGone }) => isGone), ...emptyOn(day).filter(isThere)].map(keyOf),
    )
    return uniqBy<Address, string>([...mentioned, ...begun], keyOf)
      .filter((one) => !gone.has(keyOf(one)))
      .map(({ apiary, hive }) => ({ apiary, hive }))
  }
}
