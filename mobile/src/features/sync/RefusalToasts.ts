import { useEffect } from 'react'
import { useAccount } from '@/core/session'
import { showToast } from '@/core/ui'
import { openSync } from './openSync'
import { useText } from './useText'

export function RefusalToasts(): null {
  const t = useText()
  const { status } = useAccount().sync

  useEffect(
    () =>
      status.subscribe((now, before) => {
        const count = now.refusals - before.refusals
        if (count === 0) return
        const action = { label: t('review'), onPress: openSync }
        showToast({ text: t('refused', { count }), failure: true, action })
      }),
    [status, t],
  )
  return null
}
