import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { useFailureText } from '@/core/i18n'
import { useColors } from '@/core/theme'
import { Notice, Row, Text } from '@/core/ui'
import type { Attempt } from './useAsking'
import { useText } from './useText'

interface Props {
  /** Missing when the app was closed before the answer came. */
  attempt: Attempt | undefined
  onRetry(): void
}

export function Unanswered({ attempt, onRetry }: Props): ReactNode {
  const t = useText()
  const explain = useFailureText()
  const { inkQuiet } = useColors()
  if (attempt?.state === 'waiting') {
    return (
      <Row>
        <ActivityIndicator color={inkQuiet} />
        <Text tone="inkQuiet">{t('waiting')}</Text>
      </Row>
    )
  }
  return (
    <Notice
      icon={CloudOff}
      message={attempt ? explain(attempt.error) : t('unanswered')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  )
}
