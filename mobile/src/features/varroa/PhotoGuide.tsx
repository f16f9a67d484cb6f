import Camera from 'lucide-react-native/icons/camera'
import type { ReactNode } from 'react'
import { Card, Column, IconTile, Row, Text } from '@/core/ui'
import { useText } from './useText'

/** A board in four quarters, with a camera over each. */
export function PhotoGuide(): ReactNode {
  const t = useText()
  const half = (
    <Row gap="hair">
      <IconTile icon={Camera} />
      <IconTile icon={Camera} />
    </Row>
  )
  return (
    <Card>
      <Row gap="l">
        <Column gap="hair">
          {half}
          {half}
        </Column>
        <Column gap="hair" grow>
          <Text kind="strong">{t('guide.title')}</Text>
          <Text kind="small" tone="inkSoft">
            {t('guide.message')}
          </Text>
        </Column>
      </Row>
    </Card>
  )
}
