import { dotted } from '@broodbook/domain/language'
import { currentQueen } from '@broodbook/domain/queens'
import { sortBy } from 'es-toolkit/array/sortBy'
import type { Facts } from '../facts'
import { cite, type Finding } from '../finding'
import { gap } from './wording'

export function queenAges(facts: Facts): Finding {
  const { t, term, current } = facts
  const lines = current.flatMap(({ label, queens }) => {
    const queen = currentQueen(queens)
    if (!queen) return []
    const { year, origin } = queen
    const text = dotted(t('queenAges.year', { year }), term(`queenOrigin.${origin}`))
    return { label, text, citations: cite('queen', queen), year }
  })
  const without = current.filter(({ queens }) => !currentQueen(queens))
  return {
    heading: t('queenAges.heading'),
    none: t('queenAges.none'),
    lines: sortBy(lines, ['year']),
    remarks: gap(facts, 'noQueen', without),
  }
}
