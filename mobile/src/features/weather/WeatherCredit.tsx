import type { ReactNode } from 'react'
import { useJournalQuery } from '@/core/session'
import { Text } from '@/core/ui'
import { hasForecasts } from './cache'
import { useText } from './useText'

/** The data's licence asks for this under the forecasts on the apiaries' cards. */
export function WeatherCredit(): ReactNode {
  const t = useText()
  const isOwed = useJournalQuery(['has forecasts'], hasForecasts).data
  if (!isOwed) return null
  return (
    <Text kind="caption" tone="inkQuiet">
      {t('credit')}
    </Text>
  )
}
