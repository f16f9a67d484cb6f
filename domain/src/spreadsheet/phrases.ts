import { phrasebook } from '../language'
import { PHRASES } from '../locales'

export const sheetPhrases = phrasebook(PHRASES, 'sheets')

type Phrase = Parameters<typeof sheetPhrases.en>[0]
type Under<Group extends string, Key> = Key extends `${Group}.${infer Name}` ? Name : never

export type SheetName = Under<'sheet', Phrase>

/** Any column that the app writes, which is more than it reads. */
export type Heading = Under<'column', Phrase>

export function isHeading(name: string): name is Heading {
  return Object.hasOwn(PHRASES.en.sheets.column, name)
}
