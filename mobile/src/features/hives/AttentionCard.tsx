import { uniqBy } from 'es-toolkit/array/uniqBy'
import type { ReactNode } from 'react'
import type { HiveView } from '@/core/data'
import { HiveChips } from '@/core/hives'
import { Button, Card, Column, Row, Text } from '@/core/ui'
import { useRemedies } from './useRemedies'
import { useSentences } from './useSentences'
import { useText } from './useText'

/** Why a hive needs the keeper and what deals with that, and chips for whatever else there is to say. */
export function AttentionCard({ hive, onFlag }: { hive: HiveView; onFlag(): void }): ReactNode {
  const t = useText()
  const sentences = useSentences(hive)
  const remedies = useRemedies(hive, onFlag)
  // A suspicion outlives its colony, and holds up the apiary until it is cleared.
  const reasons: HiveView['reasons'] =
    hive.reasons.length === 0 && hive.foulbrood ? ['foulbrood'] : hive.reasons
  const buttons = uniqBy(
    reasons.map((reason) => remedies[reason]),
    ({ label }) => label,
  )
  const flag = reasons.includes('flag') ? 'none' : hive.flag

  return (
    <>
      {reasons.length > 0 && (
        <Card attention>
          <Column gap="xxs">
            <Text kind="strong" tone="attention">
              {t('needsAttention')}
            </Text>
            {reasons.map((reason) => (
              <Text key={reason} kind="small" tone="inkSoft">
                {sentences[reason]}
              </Text>
            ))}
          </Column>
          <Row gap="xs" wrap>
            {buttons.map((button) => (
              <Button key={button.label} {...button} look="secondary" grow />
            ))}
          </Row>
        </Card>
      )}
      <HiveChips hive={{ ...hive, flag, reasons: [], raising: null }} />
    </>
  )
}
