import type { Placed } from '@broodbook/domain/hives'
import { markEstimate, type Portion } from '@broodbook/domain/honey'
import { dotted } from '@broodbook/domain/language'
import type { QueenYield, Season } from '@broodbook/domain/season'
import { uniq } from 'es-toolkit/array/uniq'
import type { ReactNode } from 'react'
import { useHoneyWording } from '@/core/honey'
import { useFormats } from '@/core/i18n'
import { openRecord } from '@/core/navigation'
import { Card, Chip, Column, Row, Text } from '@/core/ui'
import { BackedFigure, Traits } from './Traits'
import { useText, useYieldText } from './useText'

interface Props {
  hers: QueenYield
  season: Season
  homeOf(harvest: Placed<Portion>): string
}

export function QueenCard({ hers, season, homeOf }: Props): ReactNode {
  const { queen, harvests, honey, mean, ratio, isPartOfSeason } = hers
  const t = useYieldText()
  const seasonText = useText()
  const format = useFormats()
  const { say, amountOf } = useHoneyWording()
  const mark = queen.markNumber ? ` (${queen.markNumber})` : ''
  const percent =
    ratio !== null &&
    markEstimate(format.percent(ratio * 100), honey.isEstimate || mean?.isEstimate === true)

  return (
    <Card onPress={() => openRecord({ type: 'queen', id: queen.id })}>
      <Column gap="hair">
        <Text kind="lead">{seasonText('queen', { year: queen.year }) + mark}</Text>
        <Text kind="small" tone="inkSoft">
          {dotted(uniq(harvests.map(homeOf)).join(', '), queen.breedingLine)}
        </Text>
      </Column>
      <Row gap="xs" wrap>
        {percent ? <Chip label={t('ofMean', { percent })} /> : null}
        {isPartOfSeason && <Chip label={t('partOfSeason')} />}
        {queen.endReason === 'swarmed' && <Chip status="attention" label={t('leftWithSwarm')} />}
      </Row>
      <BackedFigure
        label={t('honey')}
        behind={t('behind.harvests', { count: honey.records })}
        value={amountOf(harvests)}
      />
      {mean && (
        <BackedFigure
          label={t('mean')}
          behind={say('hives', { count: mean.hives })}
          value={markEstimate(format.weight(mean.kg), mean.isEstimate)}
        />
      )}
      <Traits queenId={queen.id} hiveIds={queen.hiveIds} season={season} />
    </Card>
  )
}
