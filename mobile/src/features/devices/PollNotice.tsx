import { router } from 'expo-router'
import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Unlink from 'lucide-react-native/icons/unlink'
import type { ReactNode } from 'react'
import { useCommonText, useFailureText } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { Notice } from '@/core/ui'
import { usePoll } from './usePoll'
import { useText } from './useText'

/** Says why no new readings are coming. */
export function PollNotice(): ReactNode {
  const t = useText()
  const common = useCommonText()
  const explain = useFailureText()
  const { data: problem, error, refetch } = usePoll()

  if (!error && !problem) return null
  if (!error && problem === 'busy') return <Notice icon={Clock} message={t('providerBusy')} />
  if (!error && problem === 'link_again') {
    const action = { label: t('link.again'), onPress: () => router.navigate(routes.linkDevices) }
    return <Notice status="attention" icon={Unlink} message={t('link.expired')} action={action} />
  }
  return (
    <Notice
      icon={CloudOff}
      message={error ? explain(error) : t('providerDown')}
      action={{ label: common('retry'), onPress: () => void refetch() }}
    />
  )
}
