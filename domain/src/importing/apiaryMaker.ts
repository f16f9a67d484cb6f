import { memoize } from 'es-toolkit/function/memoize'
import { idIn, lineageOfText } from '../archive'
import { nameKey, nextFreeName } from '../hives'
import type { AnyFields, Apiary } from '../records'
import { sheetPhrases } from '../spreadsheet'
import type { Address } from './entry'
import { importPhrases } from './phrases'
import { addRecord, type Planning } from './plan'

export interface ApiaryMaker {
  /** Among those that the journal holds, and those made so far. */
  find(address: Address): Apiary | undefined
  make(address: Address, fields?: AnyFields): Apiary
}

/** Another app's id becomes the first half of ours. */
export function lineageOfKey(type: 'apiary' | 'hive', key: string): string {
  return lineageOfText(`${type}\t${key.toLowerCase()}`)
}

export function apiaryMaker({
  held,
  plan,
  preferences: { locale },
  now,
  newId,
}: Planning): ApiaryMaker {
  const byName = new Map(held.apiary.map((apiary) => [nameKey(apiary.name), apiary]))
  const byKey = memoize((key: string) => {
    const lineage = lineageOfKey('apiary', key)
    return held.apiary.find(({ id }) => id.startsWith(lineage))
  })
  const [only, another] = held.apiary
  const forStrays = only && !another ? only.name : importPhrases[locale]('strays')

  function find({ apiary, apiaryKey }: Address): Apiary | undefined {
    if (!apiaryKey) return byName.get(nameKey(apiary ?? forStrays))
    return byKey(apiaryKey) ?? byName.get(nameKey(apiary ?? ''))
  }

  function make({ apiary, apiaryKey }: Address, fields?: AnyFields): Apiary {
    const numbered = (): string =>
      nextFreeName(`${sheetPhrases[locale]('column.apiary')} 0`, [...byName.keys()])
    const name = apiary ?? (apiaryKey ? numbered() : forStrays)
    const id = apiaryKey
      ? idIn(lineageOfKey('apiary', apiaryKey), newId())
      : (fields?.id ?? newId())
    const made = addRecord(plan, 'apiary', { createdAt: now, ...fields, id, name })
    byName.set(nameKey(name), made)
    if (apiaryKey) byKey.cache.set(apiaryKey, made)
    return made
  }

  return { find, make }
}
