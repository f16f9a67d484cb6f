import { textDecode, type SupportedEncoding } from '@borewit/text-codec'
import { analyse } from 'chardet'
import isUtf8 from 'isutf8'
import { UnreadableSheet } from './table'

const BYTES_TO_JUDGE_BY = 16_000

/** What Excel writes as plain CSV and as Unicode text, by chardet's names. */
const EXCELS: Record<string, SupportedEncoding> = {
  'ISO-8859-1': 'windows-1252',
  'windows-1252': 'windows-1252',
  'UTF-16LE': 'utf-16le',
}

export function readText(bytes: Uint8Array): string {
  // chardet alone takes UTF-8 that has only a few accents for Latin-1.
  const [encoding] = isUtf8(bytes)
    ? (['utf-8'] as const)
    : analyse(bytes.subarray(0, BYTES_TO_JUDGE_BY)).flatMap(({ name }) => EXCELS[name] ?? [])
  const text = encoding && textDecode(bytes, encoding)
  // A photo or an old .xls file has a NUL among its first bytes.
  if (text === undefined || /^.{0,30}\0/.test(text)) throw new UnreadableSheet('notText')
  return text
}
