import { dotted } from '@broodbook/domain/language'
import type { RecordType } from '@broodbook/domain/records'
import { orderBy } from 'es-toolkit/array/orderBy'
import type { Colony } from '../colonies'
import type { Facts } from '../facts'
import { cite, excerpt, lineOf } from '../finding'
import type { Listing } from '../measure'
import { fallsIn } from '../period'
import { wordsOf } from '../words'

const EXCERPT_LENGTH = 200
const WORDS_BEFORE = 12
/** A shorter root begins too many other words, so it takes only an ending. */
const ROOT_OF_ANY_WORD = 4
const LONGEST_ENDING = 4

interface Note {
  type: RecordType
  id: string
  at?: string
  text: string
}

/** In a search, ticked health signs and products count as words, since a keeper looks for them so. */
function notesOf({ term }: Facts, hive: Colony, isSearch: boolean): Note[] {
  return [
    { type: 'hive', id: hive.id, text: hive.flag === 'none' ? '' : hive.flagNote },
    ...[...hive.inspections, ...hive.earlierInspections].map(
      ({ id, at, healthSigns, note }): Note => {
        const signs = isSearch ? healthSigns.map((sign) => term(`healthSign.${sign}`)) : []
        return { type: 'inspection', id, at, text: dotted(...signs, note) }
      },
    ),
    ...hive.events.map(({ id, at, product, note }): Note => ({
      type: 'event',
      id,
      at,
      text: dotted(isSearch && product, note),
    })),
    ...hive.observations.map(({ id, date, text }): Note => ({
      type: 'queenObservation',
      id,
      at: date,
      text,
    })),
  ]
}

function hasRoot(text: string, root: string): boolean {
  const longest = root.length >= ROOT_OF_ANY_WORD ? Infinity : root.length + LONGEST_ENDING
  return wordsOf(text).some((word) => word.startsWith(root) && word.length <= longest)
}

function aroundMatch(text: string, roots: string[]): string {
  const pieces = text.split(/\s+/)
  const hit = pieces.findIndex((piece) => roots.some((root) => hasRoot(piece, root)))
  const start = Math.max(0, hit - WORDS_BEFORE)
  return (start > 0 ? '…' : '') + excerpt(pieces.slice(start).join(' '), EXCERPT_LENGTH)
}

/** The notes that hold every word, or with no words all of them, newest first. */
export const notes: Listing = {
  shape: 'listing',
  source: 'notes',
  find(facts, asked) {
    const roots = asked.words?.map(({ root }) => root) ?? []
    const found = facts.current.flatMap((hive) =>
      notesOf(facts, hive, roots.length > 0)
        .filter(({ text }) => text && roots.every((root) => hasRoot(text, root)))
        .filter((note) => fallsIn(asked, note, facts.keeper.timeZone))
        .map((note) => ({ ...note, hive })),
    )
    const lines = orderBy(found, [({ at }) => at ?? ''], ['desc']).map((note) => {
      const text = dotted(note.at && facts.formats.date(note.at), aroundMatch(note.text, roots))
      return lineOf(note.hive, { text, citations: cite(note.type, note) })
    })
    return { lines }
  },
}
