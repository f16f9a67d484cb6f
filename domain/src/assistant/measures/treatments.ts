import { dayOf } from '@broodbook/domain/dates'
import { dotted } from '@broodbook/domain/language'
import { DAYS_A_COUNT_HOLDS, DAYS_UNTIL_NATURAL } from '@broodbook/domain/mites'
import type { HiveEvent } from '@broodbook/domain/records'
import { lastDayOf, withdrawalEnd, type Course } from '@broodbook/domain/treatments'
import { coursesIn, mitesIn } from '../colonyMites'
import type { Facts } from '../facts'
import { cite, describePeriod } from '../finding'
import type { Entry, HiveMeasure } from '../measure'
import { fallsIn } from '../period'
import { wordsOf } from '../words'

/** What a product's name holds, in any language, when it is made of each substance. */
const SUBSTANCES = {
  oxalic: /oxal|oxuvar|oxybee|varromed|varroxsan|\boav?\b/,
  formic: /formi|ameisen|maqs|mite away|varromed/,
  thymol: /th?[yi]mo[lv]|apiguard|api ?life/,
  amitraz: /amitraz|apivar|apitraz|amicel/,
}

function entryOf(facts: Facts, course: Course<HiveEvent>): Entry {
  const { t, formats } = facts
  const [at, until] = [dayOf(course.at), lastDayOf(course)]
  const words = wordsOf(course.product ?? '')
  const substances = Object.entries(SUBSTANCES).filter(([, name]) => name.test(words.join(' ')))
  const hasWithdrawal = course.withdrawalDays !== null || course.withdrawalEndsOn !== null
  return {
    at,
    until,
    kinds: [...words, ...substances.map(([substance]) => substance)],
    citations: cite('event', ...course.given),
    text: dotted(
      course.product,
      describePeriod(facts, { from: at, to: until }),
      course.passes !== null && t('passes', { given: course.given.length, passes: course.passes }),
      hasWithdrawal
        ? t('withdrawal.through', { date: formats.date(withdrawalEnd(course)) })
        : t('withdrawal.notRecorded'),
    ),
  }
}

export const treatment: HiveMeasure = {
  shape: 'deed',
  source: 'treatments',
  hasKinds: true,
  // For as long as an apiary's mite screen calls a colony treated.
  usualDays: () => DAYS_UNTIL_NATURAL + DAYS_A_COUNT_HOLDS,
  entries(hive, facts, { operation }) {
    // New bees have not had what the colony before them was given.
    const courses =
      operation === 'without' ? mitesIn(hive, facts.keeper).courses : coursesIn(hive, facts.keeper)
    return courses.map((course) => entryOf(facts, course)).reverse()
  },
}

/** The treatments that last into today, or into the days asked about. */
function lasting(
  name: 'underTreatment' | 'withdrawal',
  lastDay: (course: Course<HiveEvent>) => string,
): HiveMeasure {
  return {
    shape: 'state',
    source: 'treatments',
    hasKinds: true,
    looksAhead: true,
    // A dead colony's honey is no fitter to take.
    countsGone: true,
    entries(hive, facts, { from = facts.today, to = from }) {
      const courses = coursesIn(hive, facts.keeper).reverse()
      const running = courses.filter((course) =>
        fallsIn({ from, to }, { at: dayOf(course.at), until: lastDay(course) }),
      )
      if (running.length > 0 || !courses[0]) return running.map((course) => entryOf(facts, course))
      // The last one is still shown, since its withdrawal period may not have been recorded.
      const last = entryOf(facts, courses[0])
      const text = dotted(
        facts.measureName(`${name}.lack`),
        facts.t('lastTime', { what: last.text }),
      )
      return [{ ...last, text, holds: false }]
    },
  }
}

export const underTreatment = lasting('underTreatment', lastDayOf)
export const withdrawal = lasting('withdrawal', withdrawalEnd)
