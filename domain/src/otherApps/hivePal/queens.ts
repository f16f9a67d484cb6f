import { latestOf } from '@broodbook/domain/dates'
import type { Address } from '@broodbook/domain/importing'
import { terms } from '@broodbook/domain/language'
import { MARK_COLORS, type AnyFields, type EndReason } from '@broodbook/domain/records'
import { sortBy } from 'es-toolkit/array/sortBy'
import { mapValues } from 'es-toolkit/object/mapValues'
import { addNote } from '../add'
import { addQueen } from '../colonies'
import { dayIn, whenOf, type Maybe } from '../values'
import { addressOf, recorded, type Account } from './account'
import type { Apiary, Queen } from './format'

const END_REASONS = new Map<string, EndReason>([
  ['REPLACED', 'replaced'],
  ['DEAD', 'died'],
])
const TRAITS = ['gentleness', 'hygiene', 'swarmResistance', 'honeyProduction']

/** hive-pal writes her first movement itself, and it only repeats her first day. */
function restOf({ movements, ...others }: Pick<Queen, 'movements'> & AnyFields): AnyFields {
  const rated = mapValues(recorded(others), (value, key) =>
    typeof value === 'number' && TRAITS.includes(key) ? `${value}/5` : value,
  )
  return {
    ...rated,
    movements: movements.filter((one) => one.fromHiveId || one.notes).map(recorded),
  }
}

function motherNameOf({ queens }: Account, { motherQueenId }: Queen): string | undefined {
  const mother = queens.get(motherQueenId)
  return mother && (mother.name || [mother.year, mother.marking].filter(Boolean).join(' '))
}

export function addQueenOfHive(
  account: Account,
  where: Address,
  queen: Queen,
  hiveSince?: Maybe<string>,
): void {
  const {
    id,
    marking,
    color,
    year,
    source,
    status,
    installedAt,
    replacedAt,
    notes,
    motherQueenId,
    breeder,
    line,
    clipped,
    ...others
  } = queen
  const markColor = MARK_COLORS.find((one) => one === color?.toLowerCase())
  const endReason = END_REASONS.get(status)
  const notBefore = latestOf([year ? `${year}-01-01` : null, hiveSince])
  const at = whenOf(installedAt || notBefore || account.exportedAt)
  const rest = {
    status: !endReason && status !== 'ACTIVE' && status,
    color: !markColor && color,
    ...restOf(others),
  }

  addQueen(account, { id, where, at, texts: [notes], rest }, source, {
    year,
    markColor,
    markNumber: marking,
    breeder,
    breedingLine: line,
    motherName: motherNameOf(account, queen),
    clipped,
    endedOn: dayIn(replacedAt),
    endReason: endReason ?? (replacedAt && 'replaced'),
  })
}

/** One whose reign has ended belongs to her last hive. Any other is a note on the apiary. */
export function addQueenWithNoHive(account: Account, apiary: Apiary, queen: Queen): void {
  const arrival = sortBy(
    queen.movements.filter(({ toHiveId }) => toHiveId),
    ['movedAt'],
  ).at(-1)
  const lastHive = account.hives.get(arrival?.toHiveId)
  if (lastHive && queen.replacedAt) return addQueenOfHive(account, lastHive, queen)

  const { notes, motherQueenId, ...others } = queen
  addNote(account, {
    id: `${queen.id} with no hive`,
    where: addressOf(apiary),
    at: whenOf(queen.installedAt ?? account.exportedAt),
    texts: [terms[account.preferences.locale]('record.queen'), notes],
    rest: { ...restOf(others), mother: motherNameOf(account, queen) },
  })
}
