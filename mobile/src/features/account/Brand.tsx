import type { ReactNode } from 'react'
import { space } from '@/core/theme'
import { Column, Logo, Text } from '@/core/ui'
import { useText } from './useText'

export function Brand(): ReactNode {
  const t = useText()
  return (
    <Column align="center" gap="m" style={{ paddingTop: space.huge, paddingBottom: space.xxl }}>
      <Logo />
      <Column gap="xxs">
        <Text kind="display" maxFontSizeMultiplier={1.3} centered>
          Broodbook
        </Text>
        <Text tone="inkSoft" centered>
          {t('tagline')}
        </Text>
      </Column>
    </Column>
  )
}
