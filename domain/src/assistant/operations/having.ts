import { CHARGED_CELLS_DAYS } from '@broodbook/domain/hives'
import { sortBy } from 'es-toolkit/array/sortBy'
import type { Colony } from '../colonies'
import { cite, gap, lineOf, type Finding } from '../finding'
import type { Entry } from '../measure'
import { fallsIn, hasPeriod, lastDays } from '../period'
import { counted, holds, unrecorded, valueOf, type Row, type Study } from './study'

/** As with charged cells on the screens, a later visit that did not check leaves a recent one standing. */
function presentCheck({ facts }: Study, { entries }: Row): Entry[] {
  const recent = lastDays(CHARGED_CELLS_DAYS, facts.today)
  const check = entries.find((entry) => entry.holds !== null)
  return check && fallsIn(recent, check, facts.keeper.timeZone) ? [check] : entries.slice(0, 1)
}

/** The entries that decide whether a hive has it. */
function deciding(study: Study, row: Row): Entry[] {
  const { measure, asked } = study
  const isOfNow = !hasPeriod(asked) && !asked.count
  if (measure.shape === 'finding') return isOfNow ? presentCheck(study, row) : row.entries
  if (measure.shape === 'deed' || measure.shape === 'state') return row.entries
  const figures = isOfNow ? row.entries.slice(0, 1) : row.entries
  return figures.map((entry) => ({ ...entry, holds: valueOf(entry) > 0 }))
}

function together(entries: Entry[]): Pick<Entry, 'text' | 'citations'> {
  return {
    text: entries.map(({ text }) => text).join('; '),
    citations: entries.flatMap(({ citations }) => citations),
  }
}

export function having(study: Study): Finding {
  const { facts, measure, rows } = study
  const found = rows.flatMap((row) => {
    const all = deciding(study, row).filter(holds)
    const shown = measure.shape === 'state' ? all : all.slice(0, 1)
    return all[0] ? { ...lineOf(row.hive, together(shown)), rank: -valueOf(all[0]) } : []
  })
  const unchecked = rows
    .filter((row) => deciding(study, row).every((entry) => entry.holds === null))
    .map(({ hive }) => hive)
  const remarks = measure.shape === 'finding' ? gap(facts, 'notChecked', unchecked) : []
  return counted(study, sortBy(found, ['rank']), measure.addsUp ? unrecorded(study) : remarks)
}

/** The longest without it come first. */
function withNoEntry(study: Study): Finding {
  const { facts, measure, asked, rows, lack } = study
  const { t, formats, knownFrom } = facts
  const isSpared = ({ hive, all }: Row): boolean =>
    measure.sparesNew === true && all.length === 0 && hive.establishedOn >= (asked.from ?? '')
  const lines = rows
    .filter((row) => !row.entries.some(holds) && !isSpared(row))
    .map(({ hive, all: [last] }) => {
      const lastTime = last
        ? t('lastTime', { what: last.text })
        : t('noneSince', { date: formats.date(knownFrom) })
      const text = measure.shape === 'state' ? (last?.text ?? lack) : lastTime
      const citations = last?.citations ?? cite('hive', hive)
      return { ...lineOf(hive, { text, citations }), at: last?.at ?? '' }
    })
  return counted(study, sortBy(lines, ['at']))
}

type Verdict = 'has' | 'lacks' | 'notChecked' | 'tooFew'

/** Only a recorded "no" or zero is a lack. An empty entry says nothing. */
function verdictOn(entries: Entry[], needed = 1): Verdict {
  if (entries.some(holds)) return 'has'
  if (entries.length < needed) return 'tooFew'
  const noes = entries.filter((entry) => entry.holds === false)
  return noes.length >= needed ? 'lacks' : 'notChecked'
}

export function lacking(study: Study): Finding {
  const { facts, measure, asked, rows } = study
  if (measure.shape === 'deed' || measure.shape === 'state') return withNoEntry(study)

  const where = (verdict: Verdict): Row[] =>
    rows.filter((row) => verdictOn(deciding(study, row), asked.count) === verdict)
  const hivesOf = (verdict: Verdict): Colony[] => where(verdict).map(({ hive }) => hive)
  const lines = where('lacks').map((row) => {
    const noes = deciding(study, row).filter((entry) => entry.holds === false)
    return lineOf(row.hive, together(noes.slice(0, asked.count ?? 1)))
  })
  return counted(study, lines, [
    ...gap(facts, 'notChecked', hivesOf('notChecked')),
    ...gap(facts, asked.count ? 'tooFewInspections' : 'noRecord', hivesOf('tooFew')),
  ])
}
