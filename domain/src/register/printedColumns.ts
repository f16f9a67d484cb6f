import { memoize } from 'es-toolkit/function/memoize'
import { escape } from 'es-toolkit/string/escape'
import { formatsFor, type FormatOptions } from '../language'
import type { Entry } from './entries'
import { missingLegalFields, type LegalField } from './legalFields'
import { registerPhrases } from './phrases'

export interface PrintedColumn {
  title: string
  /** A share of the page's width, in percent. */
  width: number
  html(entry: Entry): string
}

/** The one way for a keeper's words to get onto the page. */
export function paragraph(text: string | null, look = ''): string {
  return text ? `<p class="${look}">${escape(text)}</p>` : ''
}

/** Every column but that of the colonies, which takes the remaining width. */
export function printedColumns(options: FormatOptions): PrintedColumn[] {
  const t = registerPhrases[options.locale]
  const date = memoize(formatsFor(options).date)
  const quiet = (text: string | null): string => paragraph(text, 'quiet')
  const until = (day: string | null): string | null => day && t('until', { day: date(day) })

  function legal(entry: Entry, field: LegalField, text: string | null): string {
    if (entry.missing.includes(field)) return paragraph(t(`lacks.${field}`), 'missing')
    return missingLegalFields(entry).includes(field) ? quiet('–') : paragraph(text)
  }

  return [
    {
      title: t('column.given'),
      width: 12,
      html: (entry) =>
        paragraph(date(entry.firstDayOn)) +
        quiet(entry.durationDays > 1 ? until(entry.lastDayOn) : null) +
        quiet(t('days', { count: entry.durationDays })),
    },
    {
      title: t('column.product'),
      width: 13,
      html: (entry) => `<b>${paragraph(entry.product)}</b>${quiet(entry.batchNumber)}`,
    },
    {
      title: t('column.quantity'),
      width: 14,
      html: (entry) =>
        legal(entry, 'quantity', entry.quantity) + quiet(entry.dose) + quiet(entry.method),
    },
    {
      title: t('column.withdrawal'),
      width: 12,
      html: (entry) =>
        legal(entry, 'withdrawalDays', t('days', { count: entry.withdrawalDays ?? 0 })) +
        quiet(until(entry.withdrawalEndsOn)),
    },
    {
      title: t('column.supplier'),
      width: 16,
      html: (entry) =>
        legal(entry, 'supplierName', entry.supplierName) +
        legal(entry, 'supplierAddress', entry.supplierAddress),
    },
    {
      title: t('column.purchase'),
      width: 11,
      html: (entry) =>
        legal(entry, 'photoKeys', t('photoKept')) +
        quiet(entry.purchasedOn && date(entry.purchasedOn)),
    },
    { title: t('column.vet'), width: 10, html: (entry) => paragraph(entry.vet) || quiet('–') },
  ]
}
