import { dotted } from '@broodbook/domain/language'
import {
  DAYS_A_COUNT_HOLDS,
  isOverLimit,
  isTreatedSince,
  miteWording,
  outcomeOf,
  type MiteLevel,
} from '@broodbook/domain/mites'
import type { Colony } from '../colonies'
import { mitesIn } from '../colonyMites'
import type { Facts } from '../facts'
import { cite } from '../finding'
import { isTally } from '../isTally'
import type { Entry, HiveMeasure } from '../measure'

/** A small drop under treatment does not show that a colony is within the limit. */
function sideOf(level: MiteLevel): Entry['side'] {
  if (level.severity === 'high' || isOverLimit(level)) return 'above'
  return level.treated ? undefined : 'below'
}

/** Each count with its limit, and the treatment whose effect it shows. */
function countsOf(hive: Colony, { t, term, formats, keeper }: Facts): Entry[] {
  const say = miteWording(keeper.locale)
  const { levels, courses } = mitesIn(hive, keeper)
  const cures = courses.map((course) => ({ course, ...outcomeOf(course, levels, courses) }))

  return [...levels].reverse().map((level) => {
    // A level has the time of the keeper's clock, so it begins with their day.
    const at = level.at.slice(0, 10)
    const cure = cures.find(({ before, after }) => before && after === level)
    const grounds = cure?.before
      ? [...cite('event', cure.course), ...cite(cure.before.type, cure.before)]
      : []
    return {
      at,
      value: level.value,
      kinds: [level.type],
      side: sideOf(level),
      isSkewed: level.treated !== null,
      figure: dotted(say.amount(level), level.treated && say.remark(level)),
      text: dotted(
        say.amount(level),
        term(`severity.${level.severity}`),
        formats.date(at),
        say.remark(level),
        level === levels.at(-1) &&
          !level.treated &&
          isTreatedSince(level, courses) &&
          t('treatedSince'),
        cure && `${cure.course.product} (${say.outcome(cure)})`,
      ),
      citations: [...cite(level.type, level), ...grounds],
    }
  })
}

export const mites: HiveMeasure = {
  shape: 'level',
  source: 'counts',
  hasKinds: true,
  hasLimit: true,
  usualKind: 'varroaCount',
  entries: countsOf,
}

export const miteCount: HiveMeasure = {
  shape: 'deed',
  source: 'counts',
  hasKinds: true,
  usualDays: () => DAYS_A_COUNT_HOLDS,
  entries(hive, facts, asked) {
    const present = countsOf(hive, facts)
    if (!isTally(miteCount, asked)) return present
    const earlier = { ...hive, counts: hive.earlierCounts, washes: hive.earlierWashes }
    return [...present, ...countsOf(earlier, facts)]
  },
}
