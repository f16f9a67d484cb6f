import { dotted } from '@broodbook/domain/language'
import type { RecordType } from '@broodbook/domain/records'
import { orderBy } from 'es-toolkit/array/orderBy'
import type { Colony } from '../colonies'
import type { Answer } from '../contract'
import type { Facts } from '../facts'
import { cite, excerpt, toAnswer } from '../finding'
import { wordsOf } from '../words'
import { quoted } from './wording'

const EXCERPT_LENGTH = 200
const WORDS_BEFORE = 12

export interface Note {
  type: RecordType
  id: string
  label: string
  at: string | null
  text: string
}

/** Picks the notes that hold every word. */
export type NoteSearch = (notes: Note[], words: string[]) => Note[]

/** Ticked health signs and products count as words, since a keeper looks for them the same way. */
function notesOf({ term }: Facts, hive: Colony): Note[] {
  function note(
    type: RecordType,
    id: string,
    at: string | null,
    ...parts: (string | null)[]
  ): Note {
    return { type, id, label: hive.label, at, text: dotted(...parts) }
  }
  return [
    note('hive', hive.id, null, hive.flag === 'none' ? null : hive.flagNote),
    ...[...hive.inspections, ...hive.earlierInspections].map((visit) => {
      const signs = visit.healthSigns.map((sign) => term(`healthSign.${sign}`))
      return note('inspection', visit.id, visit.at, ...signs, visit.note)
    }),
    ...hive.events.map((event) => note('event', event.id, event.at, event.product, event.note)),
    ...hive.observations.map(({ id, date, text }) => note('queenObservation', id, date, text)),
  ]
}

function aroundMatch(text: string, words: string[]): string {
  const pieces = text.split(/\s+/)
  const hit = pieces.findIndex((piece) => wordsOf(piece).some((word) => words.includes(word)))
  const start = Math.max(0, hit - WORDS_BEFORE)
  return (start > 0 ? '…' : '') + excerpt(pieces.slice(start).join(' '), EXCERPT_LENGTH)
}

export function wordsInNotes(facts: Facts, words: string[], search: NoteSearch): Answer {
  const { t, formats, colonies } = facts
  const notes = colonies.flatMap((hive) => notesOf(facts, hive)).filter(({ text }) => text)
  const plain = wordsOf(words.join(' '))
  const sought = quoted(facts, words.join(' '))
  return toAnswer(facts, 'notes', {
    heading: t('notes.heading', { sought }),
    none: t('notes.none', { sought }),
    lines: orderBy(search(notes, plain), [({ at }) => at ?? ''], ['desc']).map((note) => ({
      label: note.label,
      text: dotted(note.at && formats.date(note.at), aroundMatch(note.text, plain)),
      citations: cite(note.type, note),
    })),
  })
}
