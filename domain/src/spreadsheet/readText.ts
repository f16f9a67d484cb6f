import { textDecode } from '@borewit/text-codec'
import { analyse } from 'chardet'
import isUtf8 from 'isutf8'
import { UnreadableSheet } from './table'

const BYTES_TO_JUDGE_BY = 16_000

/** Excel writes plain CSV in the code page of its computer's language. */
export const CODE_PAGES = [
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1257',
] as const

export type Encoding = 'utf-8' | 'utf-16le' | (typeof CODE_PAGES)[number]

/** By chardet's names. It cannot tell the Latin code pages apart in a table's few words. */
const ENCODINGS: Record<string, Encoding> = {
  'ISO-8859-1': 'windows-1252',
  'windows-1252': 'windows-1252',
  'windows-1251': 'windows-1251',
  'ISO-8859-7': 'windows-1253',
  'windows-1253': 'windows-1253',
  'UTF-16LE': 'utf-16le',
}

export function likeliestEncoding(bytes: Uint8Array): Encoding {
  // chardet alone takes UTF-8 that has only a few accents for Latin-1.
  if (isUtf8(bytes)) return 'utf-8'
  const matches = analyse(bytes.subarray(0, BYTES_TO_JUDGE_BY))
  const [encoding] = matches.flatMap(({ name }) => ENCODINGS[name] ?? [])
  if (!encoding) throw new UnreadableSheet('notText')
  return encoding
}

export function readText(bytes: Uint8Array, encoding: Encoding): string {
  const text = textDecode(bytes, encoding)
  // A photo or an old .xls file has a NUL among its first bytes.
  if (/^.{0,30}\0/.test(text)) throw new UnreadableSheet('notText')
  return text
}
