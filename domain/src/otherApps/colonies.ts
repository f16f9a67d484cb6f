import { yearOf } from '../dates'
import { ENDINGS } from '../hives'
import { askQueenOrigin } from '../importing'
import { terms } from '../language'
import { HIVE_STATUSES, latitude, longitude, type HiveStatus } from '../records'
import { meaningOf } from '../spreadsheet'
import { add, addNote, type Item, type Offered } from './add'
import type { Gathering } from './gathering'
import { inWords } from './noteLines'
import { dayIn, isWhen, type Maybe } from './values'

/** For a status that the app does not have. */
export function askStatus(
  { ask, t, preferences }: Gathering,
  word: string,
  likely: HiveStatus,
): HiveStatus {
  const term = terms[preferences.locale]
  const answer = ask({
    key: `status ${word}`,
    topic: 'words',
    question: t('ask.status', { text: inWords(word) }),
    options: HIVE_STATUSES.map((value) => ({ value, label: term(`hiveStatus.${value}`) })),
    value: likely,
    doubtful: true,
  })
  return HIVE_STATUSES.find((status) => status === answer) ?? likely
}

/** A hive's last change of status. A merge stays a note, since neither app names the other hive. */
export function addLastChange(
  gathering: Gathering,
  item: Item,
  status: HiveStatus,
  asNote: Item,
): void {
  if (status !== 'dead' && status !== 'sold') return addNote(gathering, asNote)
  add(gathering, 'event', item, { kind: 'colonyChange', ...ENDINGS[status].entry })
}

/** Half a position, or one that cannot be, goes into the notes. */
export function addApiary(gathering: Gathering, item: Item, position: Offered<'apiary'>): void {
  const isPlace =
    latitude.safeParse(position.lat).success && longitude.safeParse(position.lon).success
  if (isPlace) add(gathering, 'apiary', item, position)
  else add(gathering, 'apiary', { ...item, rest: { ...position, ...item.rest } }, {})
}

/** Call it after adding the hive's records, since it is at least as old as they are. */
export function addHive(
  gathering: Gathering,
  item: Item,
  since: Maybe<string>,
  fields: Offered<'hive'>,
): void {
  const days = [dayIn(since), gathering.firstDays.get(item.id)]
  const [establishedOn = since] = days.filter((day) => day && isWhen(day)).sort()
  add(gathering, 'hive', item, { ...fields, establishedOn })
}

/** `source` is her origin in the keeper's words. */
export function addQueen(
  gathering: Gathering,
  item: Item,
  source: Maybe<string>,
  fields: Offered<'queen'>,
): void {
  const origin = meaningOf('queenOrigin', source ?? '')
  const startedOn = dayIn(item.at) ?? ''
  add(gathering, 'queen', origin ? item : { ...item, rest: { source, ...item.rest } }, {
    ...fields,
    startedOn,
    year: fields.year ?? yearOf(startedOn),
    markColor: fields.markColor ?? 'none',
    origin: origin ?? askQueenOrigin(gathering),
  })
}
