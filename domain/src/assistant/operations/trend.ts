import { dotted } from '@broodbook/domain/language'
import { orderBy } from 'es-toolkit/array/orderBy'
import { gap, lineOf, type Finding } from '../finding'
import type { Change, Entry } from '../measure'
import { hasPeriod } from '../period'
import { counted, valueOf, type Row, type Study } from './study'

const WAYS = ['falling', 'steady', 'rising'] as const

function wayOf(change: number): (typeof WAYS)[number] {
  return WAYS[Math.sign(change) + 1] ?? 'steady'
}

/** From the first figure of a period to its last, or else between the last two that compare. */
function changeOf({ facts, measure, asked }: Study, { entries }: Row): Change | null {
  const [last, ...earlier] = entries
  if (!last) return null
  const alike = earlier.filter(({ kinds }) => String(kinds) === String(last.kinds))
  const sound = alike.filter(({ isSkewed }) => !isSkewed)
  const first = (sound.length > 0 ? sound : alike).at(hasPeriod(asked) || asked.count ? -1 : 0)
  if (!first) return null

  const point = (entry: Entry): string =>
    `${entry.figure ?? measure.amount?.(valueOf(entry), facts)} (${facts.formats.date(entry.at ?? facts.today)})`
  const value = first.isSkewed || last.isSkewed ? undefined : valueOf(last) - valueOf(first)
  const way = facts.t(`operation.${value === undefined ? 'unclear' : wayOf(value)}`)
  return {
    value,
    text: dotted(way, `${point(first)} → ${point(last)}`),
    citations: [...first.citations, ...last.citations],
  }
}

export function trend(study: Study): Finding {
  const { facts, measure, asked, rows } = study
  const changes = rows.map((row) => ({
    hive: row.hive,
    change: measure.change ? measure.change(row.hive, facts, asked) : changeOf(study, row),
  }))
  const showsAll = asked.operation === 'trend'
  const goesThatWay = (by: number): boolean =>
    wayOf(by) === asked.operation && Math.abs(by) > (asked.amount ?? 0)
  const found = changes.flatMap(({ hive, change }) =>
    change && (showsAll || goesThatWay(valueOf(change)))
      ? { ...change, ...lineOf(hive, change) }
      : [],
  )
  const lines = orderBy(found, [valueOf], [asked.operation === 'falling' ? 'asc' : 'desc'])
  const untold = changes.filter(({ change }) => (showsAll ? !change : change?.value === undefined))
  const remarks = gap(
    facts,
    'nothingToCompare',
    untold.map(({ hive }) => hive),
  )
  return showsAll ? { lines, remarks } : counted(study, lines, remarks)
}
