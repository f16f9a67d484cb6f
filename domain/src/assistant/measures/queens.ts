import { yearOf } from '@broodbook/domain/dates'
import { dotted } from '@broodbook/domain/language'
import { currentQueen, pastQueens } from '@broodbook/domain/queens'
import type { Queen } from '@broodbook/domain/records'
import { compact } from 'es-toolkit/array/compact'
import { orderBy } from 'es-toolkit/array/orderBy'
import type { Colony } from '../colonies'
import { needsIn } from '../colonyNeeds'
import type { Facts } from '../facts'
import { cite, dated, describePeriod } from '../finding'
import type { Entry, HiveMeasure } from '../measure'

function describe({ t, term }: Facts, queen: Queen): string {
  const { year, markColor, markNumber, origin } = queen
  const colour = markColor === 'none' ? t('kind.unmarked') : term(`color.${markColor}`)
  return dotted(
    t('queenOf', { year }),
    compact([colour, markNumber]).join(' '),
    queen.clipped && t('kind.clipped'),
    term(`queenOrigin.${origin}`),
    queen.breeder,
    queen.breedingLine,
  )
}

function reigning({ queens }: Colony, facts: Facts): Entry[] {
  const queen = currentQueen(queens)
  if (!queen) return []
  const { year, markColor, origin, clipped, startedOn } = queen
  const age = yearOf(facts.today) - year
  const text = dotted(
    age > 0 && facts.t('years', { count: age }),
    describe(facts, queen),
    describePeriod(facts, { from: startedOn }),
  )
  const marks = compact([markColor === 'none' ? 'unmarked' : 'marked', clipped && 'clipped'])
  const kinds = [String(year), markColor, origin, ...marks]
  return [{ value: age, text, kinds, citations: cite('queen', queen) }]
}

export const queen: HiveMeasure = {
  shape: 'state',
  source: 'queens',
  hasKinds: true,
  entries(hive, facts) {
    if (hive.status !== 'queenless') return reigning(hive, facts)
    return [
      { holds: false, text: facts.term('hiveStatus.queenless'), citations: cite('hive', hive) },
    ]
  },
}

export const queenAge: HiveMeasure = {
  shape: 'gauge',
  source: 'queens',
  amount: (count, { t }) => t('years', { count }),
  entries: reigning,
}

export const newQueen: HiveMeasure = {
  shape: 'deed',
  source: 'queens',
  entries: ({ queens }, facts) =>
    orderBy(queens, ['startedOn'], ['desc']).map((one) =>
      dated(facts, 'queen', { id: one.id, at: one.startedOn }, describe(facts, one)),
    ),
}

export const formerQueen: HiveMeasure = {
  shape: 'deed',
  source: 'queens',
  entries: ({ queens }, facts) =>
    pastQueens(queens).map((one) => {
      const reason = one.endReason && facts.term(`endReason.${one.endReason}`)
      const at = one.endedOn ?? one.startedOn
      return dated(facts, 'queen', { id: one.id, at }, reason, describe(facts, one))
    }),
}

export const queenless: HiveMeasure = {
  shape: 'state',
  source: 'queens',
  entries(hive, facts) {
    if (hive.status !== 'queenless') {
      const verdict = facts.measureName('queenless.lack')
      return reigning(hive, facts).map((one) => ({
        ...one,
        holds: false,
        text: dotted(verdict, one.text),
      }))
    }
    const from = pastQueens(hive.queens)[0]?.endedOn ?? undefined
    const text = dotted(facts.term('hiveStatus.queenless'), describePeriod(facts, { from }))
    return [{ text, citations: cite('hive', hive) }]
  },
}

export const raising: HiveMeasure = {
  shape: 'state',
  source: 'overview',
  entries(hive, facts) {
    const { term, formats, today, keeper } = facts
    const standing = needsIn(hive, today, keeper.timeZone).raising
    if (!standing) return []
    const { plan, next, isOnCourse } = standing
    const text = dotted(
      next && `${term(`planStep.${next.name}`)} (${formats.date(next.on)})`,
      !isOnCourse && term('attention.planOverdue'),
      term(`leftWith.${plan.leftWith}`),
      describePeriod(facts, { from: plan.at }),
    )
    return [{ at: plan.at, text, citations: cite('queenPlan', plan) }]
  },
}
