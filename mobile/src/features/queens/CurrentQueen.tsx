import type { Queen } from '@broodbook/domain/records'
import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Crown from 'lucide-react-native/icons/crown'
import type { ReactNode } from 'react'
import { QueenMark } from '@/core/hives'
import { useFormats, useTerms } from '@/core/i18n'
import { openRecord, routes } from '@/core/navigation'
import { Gallery } from '@/core/photos'
import { SyncChip } from '@/core/records'
import { Button, Card, Column, Fact, Icon, IconTile, Row, Text } from '@/core/ui'
import { Observations } from './Observations'
import { PedigreeFacts } from './PedigreeFacts'
import { useText } from './useText'

export function CurrentQueen({ queen }: { queen: Queen }): ReactNode {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const { id, hiveId, markNumber } = queen
  return (
    <>
      <Card onPress={() => openRecord({ type: 'queen', id })}>
        <Column gap="s">
          <Row gap="m">
            <IconTile icon={Crown} />
            <Column gap="hair" grow>
              <Text kind="lead">{t('current')}</Text>
              <Row wrap>
                <QueenMark queen={queen} />
                <SyncChip id={id} />
              </Row>
            </Column>
            <Icon of={ChevronRight} tone="inkQuiet" />
          </Row>
          <Fact label={t('markColor')} value={term(`color.${queen.markColor}`)} />
          {markNumber ? <Fact label={t('markNumber')} value={markNumber} /> : null}
          <Fact label={t('origin')} value={term(`queenOrigin.${queen.origin}`)} />
          <Fact label={t('startedOn')} value={format.date(queen.startedOn)} />
          <PedigreeFacts queen={queen} />
        </Column>
      </Card>
      <Gallery photoKeys={queen.photoKeys} />
      <Row gap="xs" wrap>
        <Button
          label={t('replace')}
          look="secondary"
          onPress={() => router.navigate(routes.newQueen(hiveId))}
          grow
        />
        <Button
          label={t('end')}
          look="secondary"
          onPress={() => router.navigate(routes.endQueen(hiveId))}
          grow
        />
      </Row>
      <Observations queenId={id} />
    </>
  )
}
