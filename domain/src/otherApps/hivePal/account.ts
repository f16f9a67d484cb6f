import type { Address } from '@broodbook/domain/importing'
import type { AnyFields } from '@broodbook/domain/records'
import { kilogramsOf, SHEET_WEIGHTS } from '@broodbook/domain/spreadsheet'
import { groupBy } from 'es-toolkit/array/groupBy'
import { omit } from 'es-toolkit/object/omit'
import type { Gathering } from '../gathering'
import { nameOf, whenOf, type Maybe } from '../values'
import type { Apiary, Export, Hive, Queen } from './format'

/** An export with its cross-references. A moved hive's harvests and photos stay in its old apiary. */
export interface Account extends Gathering, Export {
  hives: Map<Maybe<string>, Address>
  queens: Map<Maybe<string>, Queen>
  photosOfInspection: Record<string, Apiary['photos']>
}

export function addressOf({ id, name }: Apiary): Address {
  return { apiaryKey: id, apiary: nameOf(name) }
}

export function hiveAddressOf(apiary: Apiary, { id, name }: Hive): Address {
  return { ...addressOf(apiary), hiveKey: id, hive: nameOf(name) }
}

export function accountOf(gathering: Gathering, exported: Export): Account {
  const { apiaries } = exported
  const queens = apiaries.flatMap((apiary) =>
    [apiary, ...apiary.hives].flatMap((one) => one.queens),
  )
  return {
    ...gathering,
    ...exported,
    hives: new Map(
      apiaries.flatMap((apiary) =>
        apiary.hives.map((hive) => [hive.id, hiveAddressOf(apiary, hive)]),
      ),
    ),
    queens: new Map(queens.map((queen) => [queen.id, queen])),
    photosOfInspection: groupBy(
      apiaries.flatMap(({ photos }) => photos),
      ({ inspectionId }) => inspectionId ?? '',
    ),
  }
}

/** Links, times of typing, settings, and what hive-pal works out by itself. */
const NOT_RECORDS = [
  'id',
  'hiveId',
  'inspectionId',
  'harvestId',
  'productId',
  'frameSizeId',
  'featurePhotoId',
  'fromHiveId',
  'toHiveId',
  'createdAt',
  'addedAt',
  'statusChangedAt',
  'settings',
  'members',
  'batchInspections',
  'alerts',
  'overallScore',
  'populationScore',
  'storesScore',
  'queenScore',
  'scoreWarnings',
  'scoreConfidence',
  'enteredAmount',
  'enteredUnit',
  'density',
  'sugarContent',
  'sugarG',
]

export function recorded(rest: AnyFields): AnyFields {
  return omit(rest, NOT_RECORDS)
}

/** An inspection with a time can fall on midnight UTC too, as 17:00 in California does. */
export function timeOf(date: string, { inspections }: Hive): string {
  return inspections.some((one) => one.date === date && one.isAllDay === false)
    ? date
    : whenOf(date)
}

export function withUnit(amount: Maybe<number>, unit: Maybe<string>): string | undefined {
  return typeof amount === 'number' ? `${amount} ${unit ?? ''}`.trim() : undefined
}

export function kgOf(amount: Maybe<number>, unit: Maybe<string>): number | undefined {
  const known = SHEET_WEIGHTS.find((one) => one === (unit ?? 'kg'))
  return known && typeof amount === 'number' ? kilogramsOf(amount, known) : undefined
}
