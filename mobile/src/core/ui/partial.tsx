import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { usePartialText } from '@/core/i18n'
import { space, useColors } from '@/core/theme'
import { Icon } from './Icon'
import { Row } from './layout'
import { Prompt } from './Prompt'
import { Text } from './Text'
import { useGap } from './useGap'

export const GAP_ICONS = { unfetched: CloudDownload, newer: CircleArrowUp }

/** Stands under the header of every signed-in `Screen`, so that no screen has to remember it. */
export function PartialBanner(): ReactNode {
  const t = usePartialText()
  const { attentionTint } = useColors()
  const gap = useGap()
  if (!gap) return null
  return (
    <Row gap="m" style={[styles.banner, { backgroundColor: attentionTint }]}>
      <Icon of={GAP_ICONS[gap]} tone="attention" />
      <Text kind="label" tone="attention" maxFontSizeMultiplier={1.3} grow>
        {t(`${gap}.line`)}
      </Text>
    </Row>
  )
}

/** A `Prompt` that says there is nothing, which only a whole journal can know. */
export function EmptyPrompt({ action, ...whenWhole }: ComponentProps<typeof Prompt>): ReactNode {
  const t = usePartialText()
  const gap = useGap()
  if (gap === undefined) return null
  if (gap === null) return <Prompt {...whenWhole} action={action} />
  return (
    <Prompt
      icon={GAP_ICONS[gap]}
      title={t(`${gap}.title`)}
      message={t(`${gap}.message`)}
      action={action && { ...action, look: 'secondary' }}
    />
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.l, paddingVertical: space.s, marginBottom: space.s },
})
