import { dotted } from '@broodbook/domain/language'
import {
  compareLevels,
  isOverLimit,
  miteWording,
  outcomeOf,
  type MiteLevel,
} from '@broodbook/domain/mites'
import type { Colony } from '../colonies'
import { mitesIn } from '../colonyMites'
import type { Facts } from '../facts'
import { cite, type Finding, type Line } from '../finding'
import { gap } from './wording'

/** A hive's latest count with its limit, and the treatment whose effect it shows. */
function latestOf(facts: Facts, hive: Colony): (Line & { level: MiteLevel }) | [] {
  const { term, formats, keeper } = facts
  const say = miteWording(keeper.locale)
  const { levels, courses } = mitesIn(hive, keeper)
  const level = levels.at(-1)
  if (!level) return []

  const cure = courses
    .map((course) => ({ course, ...outcomeOf(course, levels, courses) }))
    .find(({ before, after }) => before && after === level)
  const text = dotted(
    say.amount(level),
    term(`severity.${level.severity}`),
    formats.date(level.at),
    say.remark(level),
    cure && `${cure.course.product} (${say.outcome(cure)})`,
  )
  const grounds = cure?.before
    ? [...cite('event', cure.course), ...cite(cure.before.type, cure.before)]
    : []
  return { label: hive.label, text, citations: [...cite(level.type, level), ...grounds], level }
}

function latestCounts(
  facts: Facts,
  isWanted: (level: MiteLevel) => boolean,
): Pick<Finding, 'lines' | 'remarks'> {
  const lines = facts.current
    .flatMap((hive) => latestOf(facts, hive))
    .filter(({ level }) => isWanted(level))
    .sort((one, other) => compareLevels(other.level, one.level))
  const uncounted = facts.current.filter(
    ({ counts, washes }) => counts.length + washes.length === 0,
  )
  return { lines, remarks: gap(facts, 'noCount', uncounted) }
}

export function miteLoad(facts: Facts): Finding {
  const found = latestCounts(facts, () => true)
  return { heading: facts.t('miteLoad.heading'), none: facts.t('miteLoad.none'), ...found }
}

export function highMites(facts: Facts): Finding {
  const found = latestCounts(facts, (level) => level.severity === 'high' || isOverLimit(level))
  return { heading: facts.t('highMites.heading'), none: facts.t('highMites.none'), ...found }
}
