import { textDecode } from '@borewit/text-codec'
import { uniq } from 'es-toolkit/array/uniq'
import { memoize } from 'es-toolkit/function/memoize'
import { importPhrases, type Source } from '../importing'
import { CODE_PAGES, likeliestEncoding, readCsv, type Encoding, type Grid } from '../spreadsheet'
import { sheetSource, tablesIn, tablesSource } from './sheetSource'

const SAMPLE = { bytes: 1000, words: 2, letters: 24 }

function isBeyondAscii(byte: number): boolean {
  return byte > 127
}

function readsAlikeInAll(bytes: Uint8Array): boolean {
  const special = Uint8Array.from(new Set(bytes.filter(isBeyondAscii)))
  return uniq(CODE_PAGES.map((page) => textDecode(special, page))).length === 1
}

/** The file's first words that depend on the code page. */
function sampleOf(bytes: Uint8Array, page: Encoding): string {
  const start = Math.max(0, bytes.findIndex(isBeyondAscii) - SAMPLE.letters)
  const words = textDecode(bytes.subarray(start, start + SAMPLE.bytes), page).split(/[\s,;|"]/)
  const special = uniq(words.filter((word) => /[^ -~]/.test(word)))
  return special.slice(0, SAMPLE.words).join(', ').slice(0, SAMPLE.letters)
}

/** Nothing in a plain CSV file names its code page, so the keeper confirms it by a few words. */
export function csvSource(name: string, bytes: Uint8Array): Source {
  const gridsIn = (encoding: Encoding): Grid[] => [{ name, cells: readCsv(bytes, encoding) }]
  const likeliest = likeliestEncoding(bytes)
  const source = sheetSource(gridsIn(likeliest))
  if (!CODE_PAGES.some((page) => page === likeliest) || readsAlikeInAll(bytes)) return source

  const sourceIn = memoize((page: Encoding) => tablesSource(tablesIn(gridsIn(page))))
  const samples = CODE_PAGES.map((page) => ({ page, text: sampleOf(bytes, page) }))
  return (surroundings) => {
    const t = importPhrases[surroundings.preferences.locale]
    const answer = surroundings.ask({
      key: 'code page',
      topic: 'file',
      question: t('codePage.ask'),
      hint: t('codePage.hint'),
      options: samples.map(({ page, text }) => ({
        value: page,
        label: `${text} (${t(`codePage.${page}`)})`,
      })),
      value: likeliest,
      doubtful: true,
    })
    const other = CODE_PAGES.find((page) => page === answer && page !== likeliest)
    return (other ? sourceIn(other) : source)(surroundings)
  }
}
