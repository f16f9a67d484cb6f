import { omit } from 'es-toolkit/object/omit'
import { pick } from 'es-toolkit/object/pick'
import { pickBy } from 'es-toolkit/object/pickBy'
import { dayOf } from '../dates'
import type { Address, Entry } from '../importing'
import { validateEdit, type AnyFields, type Fields, type RecordType } from '../records'
import { sheetOf, sheetPhrases, type Heading, type SheetName } from '../spreadsheet'
import { list, originOf, type Gathering } from './gathering'
import { fieldLinesOf, linesOf } from './noteLines'
import { isWhen, photoKeyOf, type Maybe } from './values'

export interface Photo {
  id: string
  fileName?: string
}

/** Something that the other app recorded. */
export interface Item extends Pick<Entry, 'at' | 'move'> {
  /** The other app's id for it. */
  id: string
  where: Address
  /** The keeper's own words. */
  texts?: Maybe<string>[]
  /** All that has no field. */
  rest?: AnyFields
  photos?: Photo[]
}

/** Values for a record's fields, as yet unchecked. */
export type Offered<T extends RecordType> = { [Name in keyof Fields<T>]?: unknown }

/** With one of these missing, an item can only be a note. */
const NEEDS: Partial<Record<SheetName, Heading[]>> = {
  treatments: ['product'],
  feedings: ['amountKg'],
  harvests: ['honeyKg'],
  varroaCounts: ['finalCount', 'days'],
  miteWashes: ['mites', 'bees'],
  weighings: ['weightKg'],
  boxChanges: ['supers'],
  tasks: ['title'],
  queens: ['year'],
}

const ENDS = ['lastDayOn', 'withdrawalEndsOn', 'endedOn']

function unfitFields(type: RecordType, given: AnyFields, day: string): string[] {
  const checked = validateEdit(type, given)
  const tooEarly = ENDS.filter((name) => name in given && String(given[name]) < day)
  return checked.ok ? tooEarly : [...Object.keys(checked.errors), ...tooEarly]
}

function photoFields(gathering: Gathering, { photos = [], where }: Item): AnyFields {
  const photoKeys = photos.flatMap(({ id, fileName = id }) => {
    if (gathering.photoIds.has(id)) return photoKeyOf(id)
    list(gathering, where, 'passedOver', { cause: 'noPhoto', text: fileName })
    return []
  })
  return photoKeys.length > 0 ? { photoKeys } : {}
}

/** Makes an entry of an item. Whatever its fields cannot hold goes into its note. */
export function add<T extends RecordType>(
  gathering: Gathering,
  type: T,
  item: Item,
  offered: Offered<T>,
): void {
  const { app, entries, firstDays, preferences, now } = gathering
  const { id, where, at, move, texts = [], rest = {} } = item
  if (at !== undefined && !isWhen(at)) {
    return list(gathering, where, 'leftOut', {
      cause: at ? 'notDate' : 'empty',
      column: 'at',
      text: at,
    })
  }
  const day = dayOf(at ?? now)
  const given: AnyFields = pickBy(offered, (value) => (value ?? '') !== '')
  const unfit = unfitFields(type, given, day)
  const sheet = sheetOf(type, given)

  const column = NEEDS[sheet]?.find((name) => !(name in given) || unfit.includes(name))
  if (column) {
    list(gathering, where, 'inNote', { cause: 'becomesNote', column })
    const title = sheetPhrases[preferences.locale](`sheet.${sheet}`)
    const lines = [title, ...texts, ...fieldLinesOf(given, preferences)]
    return addNote(gathering, { ...item, id: `${id} as note`, texts: lines })
  }

  const { hiveKey = '' } = where
  if (day <= (firstDays.get(hiveKey) ?? day)) firstDays.set(hiveKey, day)
  const lines = [...texts, ...fieldLinesOf(pick(given, unfit), preferences), ...linesOf(rest)]
  entries.push({
    ...where,
    ...originOf(gathering, where),
    type,
    at,
    move,
    identity: `${app}\t${id}`,
    fields: { ...omit(given, unfit), ...photoFields(gathering, item) },
    extra: lines.filter(Boolean).join('\n'),
  } as Entry)
}

/** On the item's hive, or else on its apiary. */
export function addNote(gathering: Gathering, item: Item): void {
  if (item.where.hiveKey) add(gathering, 'event', item, { kind: 'note' })
  else add(gathering, 'apiaryNote', item, {})
}
