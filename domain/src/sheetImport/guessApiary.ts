import { groupBy } from 'es-toolkit/array/groupBy'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import { addressKey } from '../importing'
import { LIMITS } from '../records'
import { namesAsOptions } from './missingColumns'
import type { Reading, Row } from './reading'
import { nameInTitle } from './titles'

/** No apiary is called this, since a name is one line. */
const BY_HIVE_NAME = 'by\nname'

function askApiary({ held, table, ask, t }: Reading): string | undefined {
  const name = nameInTitle(
    table,
    'apiary',
    held.apiary.map((apiary) => apiary.name),
  )
  const titled = name && name.length <= LIMITS.name ? [{ name }] : []
  const options = namesAsOptions([...held.apiary, ...titled])
  if (options.length === 0) return
  const answer = ask({
    key: 'apiary',
    topic: 'file',
    question: t('ask.apiary'),
    options: [{ value: BY_HIVE_NAME, label: t('byHiveName') }, ...options],
    value: titled[0]?.name ?? BY_HIVE_NAME,
    doubtful: titled.length > 0,
  })
  return answer === BY_HIVE_NAME ? undefined : answer
}

/** A row with no apiary gets the chosen one, or the one that other rows give its hive. */
export function giveApiaries(rows: Row[], reading: Reading): void {
  const all = rows.map(({ values }) => values)
  const homeless = all.filter(({ apiary }) => !apiary)
  if (homeless.length === 0 || reading.kind === 'apiaries' || reading.kind === 'honeyLots') return

  const chosen = askApiary(reading)
  const addresses = uniqBy(
    all.filter(({ apiary, hive }) => apiary && hive),
    addressKey,
  )
  const addressesOf = groupBy(addresses, ({ hive }) => addressKey({ hive }))
  for (const values of homeless) {
    const [only, another] = addressesOf[addressKey(values)] ?? []
    values.apiary = chosen ?? (another ? undefined : only?.apiary)
  }
}
