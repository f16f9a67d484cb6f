import { uniqBy } from 'es-toolkit/array/uniqBy'
import { listNames } from '../hives'
import { dotted, formatsFor } from '../language'
import { documentHtml, tableHtml, type DocumentOptions } from '../register/documents'
import { paragraph } from '../register/printedColumns'
import { sheetPhrases } from '../spreadsheet/phrases'
import type { BookedLot, HoneyBook } from './book'
import { honeyTotal } from './total'
import { byHiveName, haulsOf, type Haul, type Traced } from './trace'
import { describeHoney, describeLotWeight, describeWater, honeyPhrases } from './wording'

function namesOf(portions: Traced[]): string {
  return listNames(byHiveName(uniqBy(portions, ({ hiveId }) => hiveId)))
}

function haulHtml({ place, day, portions }: Haul<Traced>, options: DocumentOptions): string {
  const t = honeyPhrases[options.locale]
  const unfit = namesOf(portions.filter(({ underTreatment }) => underTreatment))
  return [
    paragraph(dotted(place.name, formatsFor(options).date(day))),
    paragraph(namesOf(portions), 'quiet'),
    paragraph(unfit && dotted(t('warning.withdrawal'), unfit), 'missing'),
  ].join('')
}

/** Each apiary's day has a row, so that a large lot can go on over the page. */
function lotRows(booked: BookedLot, season: string, options: DocumentOptions): string[][] {
  const t = honeyPhrases[options.locale]
  const { date } = formatsFor(options)
  const { lot, portions, ofSeason } = booked
  // Withdrawal is marked beside the hives that it concerns.
  const warnings = booked.warnings
    .filter((warning) => warning !== 'withdrawal')
    .map((warning) => paragraph(t(`warning.${warning}`), 'missing'))
  const part = ofSeason && t('inSeason', { amount: describeHoney(ofSeason, options), season })
  const [first = '', ...further] = haulsOf(portions).map((haul) => haulHtml(haul, options))
  const facts = [
    `<b>${paragraph(lot.lotNumber)}</b>${warnings.join('')}`,
    first,
    paragraph(describeLotWeight(booked, options)) + paragraph(part, 'quiet'),
    paragraph(date(lot.extractedOn)),
    paragraph(lot.variety) + paragraph(lot.note, 'quiet'),
    paragraph(describeWater(lot, options)),
    paragraph(lot.bestBeforeOn && date(lot.bestBeforeOn)),
  ]
  return [facts, ...further.map((haul) => [paragraph(lot.lotNumber, 'quiet'), haul])]
}

export function honeyBookHtml(book: HoneyBook, options: DocumentOptions): string {
  const t = honeyPhrases[options.locale]
  const heading = sheetPhrases[options.locale]
  const { season, lots, loose, total } = book
  const columns = [
    { title: heading('column.lotNumber'), width: 13 },
    { title: t('sources'), width: 31 },
    { title: heading('column.honeyKg'), width: 10 },
    { title: heading('column.extractedOn'), width: 10 },
    { title: heading('column.variety'), width: 17 },
    { title: heading('column.waterPercent'), width: 9 },
    { title: heading('column.bestBeforeOn'), width: 10 },
  ]
  const rows = [
    ...lots.flatMap((lot) => lotRows(lot, season.name, options)),
    ...haulsOf(loose).map((haul) => [
      paragraph(t('inNoLot'), 'quiet'),
      haulHtml(haul, options),
      paragraph(describeHoney(honeyTotal(haul.portions), options)),
    ]),
  ]
  const { weight } = formatsFor(options)
  const looseKg = honeyTotal(loose).kg
  const body = tableHtml({ columns, rows }, options)
  return documentHtml(
    {
      title: `${t('book')} ${season.name}`,
      summary: dotted(
        t('lots', { count: lots.length }),
        t('total', { amount: weight(total.kg) }),
        looseKg > 0 && t('loose', { amount: weight(looseKg) }),
      ),
      body,
      footnote: body.includes('≈') ? t('estimates') : null,
    },
    options,
  )
}
