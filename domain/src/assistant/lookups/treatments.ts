import { dayOf } from '@broodbook/domain/dates'
import { dotted } from '@broodbook/domain/language'
import type { HiveEvent } from '@broodbook/domain/records'
import {
  lastDayOf,
  restrictsHarvestOn,
  withdrawalEnd,
  type Course,
} from '@broodbook/domain/treatments'
import { orderBy } from 'es-toolkit/array/orderBy'
import { coursesIn } from '../colonyMites'
import type { Facts } from '../facts'
import { cite, type Finding, type Line } from '../finding'
import type { Period } from '../period'
import { describePeriod, inKnownPart } from './wording'

function describe(facts: Facts, treatment: Course<HiveEvent>): string {
  const { t, formats } = facts
  const hasWithdrawal = treatment.withdrawalDays !== null || treatment.withdrawalEndsOn !== null
  return dotted(
    treatment.product,
    describePeriod(facts, { from: treatment.at, to: lastDayOf(treatment) }),
    treatment.passes !== null &&
      t('treatments.passes', { given: treatment.given.length, passes: treatment.passes }),
    hasWithdrawal
      ? t('withdrawal.through', { date: formats.date(withdrawalEnd(treatment)) })
      : t('withdrawal.notRecorded'),
  )
}

function treatmentLines(facts: Facts, wanted: (treatment: HiveEvent) => boolean): Line[] {
  const all = facts.colonies.flatMap((hive) =>
    coursesIn(hive, facts.keeper).map((course) => ({
      ...course,
      label: hive.label,
      at: dayOf(course.at),
    })),
  )
  return orderBy(all.filter(wanted), ['at'], ['desc']).map((treatment) => ({
    label: treatment.label,
    text: describe(facts, treatment),
    citations: cite('event', ...treatment.given),
  }))
}

export function treatments(facts: Facts, asked: Period): Finding {
  return inKnownPart(facts, asked, ({ period, covers }) => ({
    heading: facts.t('treatments.heading', { period }),
    none: facts.t('treatments.none', { period }),
    lines: treatmentLines(facts, covers),
  }))
}

export function withdrawal(facts: Facts): Finding {
  const { t, formats, today, leftOut, knownFrom } = facts
  return {
    heading: t('withdrawal.heading'),
    none: t('withdrawal.none'),
    lines: treatmentLines(facts, (treatment) => restrictsHarvestOn(treatment, today)),
    // A dropped treatment may still be running, and honey may be taken on this answer.
    remarks: leftOut ? [t('gap.earlier', { date: formats.date(knownFrom) })] : [],
  }
}
