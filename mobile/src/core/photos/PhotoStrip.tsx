import type { ReactNode } from 'react'
import { space } from '@/core/theme'
import { Row, Text } from '@/core/ui'
import { Thumbnail } from './Thumbnail'
import { useText } from './useText'

const SHOWN = 3

/** A record's first photos, on its card. */
export function PhotoStrip({ photoKeys }: { photoKeys: string[] }): ReactNode {
  const t = useText()
  if (photoKeys.length === 0) return null
  return (
    <Row gap="xs" style={{ paddingTop: space.xxs }} wrap>
      {photoKeys.slice(0, SHOWN).map((key, index) => (
        <Thumbnail key={key} photoKey={key} label={t('numbered', { number: index + 1 })} />
      ))}
      {photoKeys.length > SHOWN && (
        <Text kind="label" tone="inkQuiet">{`+${photoKeys.length - SHOWN}`}</Text>
      )}
    </Row>
  )
}
