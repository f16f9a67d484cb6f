import { chunk } from 'es-toolkit/array/chunk'
import { ARCHIVE_VERSION, RECORD_TYPES, type AnyFields } from '../records'
import { FORMAT, journalPath, MAX_JOURNAL_MB } from './format'
import type { KeeperDetails } from './keeper'
import type { WholeJournal } from './wholeJournal'

/** So many of the largest records, which are mite counts, still fit in one file. */
const RECORDS_PER_PIECE = 300
const BYTES_AROUND_RECORDS = 4000

interface Options {
  exportedAt: string
  isPartial?: boolean
  keeper?: KeeperDetails
  maxBytes?: number
}

function lineOf(record: AnyFields): string {
  const filled: AnyFields = {}
  for (const name in record) if (record[name] !== null) filled[name] = record[name]
  return JSON.stringify(filled)
}

/** The JSON files in pieces, so that none is ever held whole. Empty fields are left out. */
export function* journalJson(
  journal: WholeJournal,
  { exportedAt, isPartial, keeper = {}, maxBytes = MAX_JOURNAL_MB * 1e6 }: Options,
): Generator<[path: string, text: string]> {
  const mark = isPartial ? '"partial":true,' : ''
  const start = `{"format":"${FORMAT}","version":${ARCHIVE_VERSION},"exportedAt":"${exportedAt}",${mark}"keeper":${JSON.stringify(keeper)},"records":{`
  let part = 1
  let size = BYTES_AROUND_RECORDS

  yield [journalPath(part), start]
  for (const [place, type] of RECORD_TYPES.entries()) {
    const listStart = `\n"${type}":[\n`
    yield [journalPath(part), (place > 0 ? '],' : '') + listStart]
    for (const [index, records] of chunk<AnyFields>(journal[type], RECORDS_PER_PIECE).entries()) {
      const lines = records.map(lineOf).join(',\n')
      const text = index > 0 ? `,\n${lines}` : lines
      const bytes = new TextEncoder().encode(text).length
      size += bytes
      if (size <= maxBytes) yield [journalPath(part), text]
      else {
        yield [journalPath(part), ']},"continued":true}\n']
        part += 1
        size = BYTES_AROUND_RECORDS + bytes
        yield [journalPath(part), start + listStart + lines]
      }
    }
  }
  yield [journalPath(part), ']}}\n']
}
