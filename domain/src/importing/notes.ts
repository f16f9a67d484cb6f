import { fieldNames, LIMITS, RECORD_TYPES, type AnyFields, type RecordType } from '../records'
import { cellText, isHeading, sheetPhrases, type CsvOptions } from '../spreadsheet'
import { placeOf, type Entry } from './entry'

const NOTE_FIELDS = new Map(
  RECORD_TYPES.map((type) => [type, fieldNames(type).find((name) => /^(notes?|text)$/.test(name))]),
)

/** Half a note's length in characters, since a character such as an emoji counts twice. */
const PIECE = new RegExp(`[^]{1,${LIMITS.note / 2}}`, 'gu')

export function hasNote(type: RecordType): boolean {
  return NOTE_FIELDS.get(type) !== undefined
}

/** An entry's fields, with what has no field added to its note. */
export function fieldsWithNote({ type, fields, extra }: Entry): AnyFields {
  const name = NOTE_FIELDS.get(type)
  const given: AnyFields = fields
  return name && extra
    ? { ...given, [name]: [given[name], extra].filter(Boolean).join('\n') }
    : given
}

function noteBeside(entry: Entry, text: string, number: number): Entry {
  const beside = {
    ...placeOf(entry),
    identity: `${entry.identity}\tnote ${number}`,
  }
  if (entry.type === 'queen') {
    const { startedOn } = entry.fields
    return {
      ...beside,
      type: 'queenObservation',
      at: startedOn,
      queen: { startedOn },
      fields: { text },
    }
  }
  if (!entry.hive && !entry.hiveKey) {
    return { ...beside, type: 'apiaryNote', at: entry.at, fields: { note: text } }
  }
  const at = entry.type === 'hive' ? entry.fields.establishedOn : entry.at
  return { ...beside, type: 'event', at, fields: { kind: 'note', note: text } }
}

/** Where a record has no note, or too short a one, the rest becomes notes beside it. */
export function withNotesBeside(entry: Entry): Entry | Entry[] {
  if (!entry.extra) return entry
  const name = NOTE_FIELDS.get(entry.type)
  if (name && String(fieldsWithNote(entry)[name]).length <= LIMITS.note) return entry
  const pieces = entry.extra.match(PIECE)?.filter((text) => text.trim()) ?? []
  const own: AnyFields = entry.fields
  const extra = name && !own[name] ? pieces.shift() : ''
  return [{ ...entry, extra }, ...pieces.map((text, number) => noteBeside(entry, text, number))]
}

/** An observation of a queen whom the journal lacks. */
export function asNoteOfHive(entry: Entry, options: CsvOptions): Entry {
  const queen: AnyFields = { ...entry.queen }
  const marks = Object.keys(queen)
    .filter(isHeading)
    .map(
      (name) =>
        `${sheetPhrases[options.locale](`column.${name}`)}: ${cellText(name, queen[name], options)}`,
    )
  const text = String(fieldsWithNote(entry).text)
  const note = [text, ...marks].join('\n')
  return {
    ...entry,
    type: 'event',
    fields: { kind: 'note', note: note.length > LIMITS.note ? text : note },
    extra: '',
  }
}
