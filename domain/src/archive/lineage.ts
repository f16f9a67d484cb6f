import { parse, v5 } from 'uuid'

const NAMESPACE = parse('6f1b6c0e-52d4-4b7e-9c53-0f6a3d1e8b27')
const VERSION_DIGIT = 14
const LINEAGE_LENGTH = 18

// A deleted id can never be used again, so whatever comes from a file gets a new one. Its first
// half, the lineage, is derived from what it was made from, and its second half is random. By
// that half any phone of the account can tell what is in the journal already, even once edited.
// Such an id is a UUID of version 8, which is set aside for layouts of an application's own.

export function lineageOfText(text: string): string {
  const hash = v5(text, NAMESPACE)
  return `${hash.slice(0, VERSION_DIGIT)}8${hash.slice(VERSION_DIGIT + 1, LINEAGE_LENGTH)}`
}

export function cameFromFile(id: string): boolean {
  return id[VERSION_DIGIT] === '8'
}

/** The same for a record and for every copy of it that was restored from an archive. */
export function lineageOf(id: string): string {
  return cameFromFile(id) ? id.slice(0, LINEAGE_LENGTH) : lineageOfText(id)
}

export function idIn(lineage: string, randomId: string): string {
  return lineage + randomId.slice(LINEAGE_LENGTH)
}
