import type { Backed, QueenTraits, Season } from '@broodbook/domain/season'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { useJournalQuery } from '@/core/session'
import { Row, Text } from '@/core/ui'
import { readQueenTraits } from './queenQueries'
import { useYieldText } from './useText'

const CALMEST = 5
const TRAITS = ['temperament', 'swarming', 'drop', 'wash'] as const

/** A figure, with how many records stand `behind` it. */
export function BackedFigure(props: Record<'label' | 'behind' | 'value', string>): ReactNode {
  return (
    <Row gap="xs" style={{ rowGap: 0 }} wrap>
      <Text tone="inkSoft">{props.label}</Text>
      <Text kind="caption" tone="inkQuiet" style={{ flexGrow: 1 }}>
        {props.behind}
      </Text>
      <Text kind="strong">{props.value}</Text>
    </Row>
  )
}

interface Props {
  queenId: string
  hiveIds: string[]
  season: Season
}

/** Each card reads its own, so that a thousand queens cost no more than the few that are shown. */
export function Traits({ queenId, hiveIds, season }: Props): ReactNode {
  const t = useYieldText()
  const format = useFormats()
  const traits = useJournalQuery(['queenTraits', queenId, hiveIds, season], (db) =>
    readQueenTraits(db, queenId, hiveIds, season),
  ).data

  function figureOf(name: keyof QueenTraits, { value, records }: Backed): ReactNode {
    const figure = format.number(value, { max: 1 })
    const isMites = name === 'drop' || name === 'wash'
    const total = name === 'temperament' ? CALMEST : records
    return (
      <BackedFigure
        key={name}
        label={t(name)}
        behind={t(isMites ? 'behind.counts' : 'behind.inspections', { count: records })}
        value={isMites ? figure : t('outOf', { value: figure, total })}
      />
    )
  }
  return TRAITS.map((name) => traits?.[name] && figureOf(name, traits[name]))
}
