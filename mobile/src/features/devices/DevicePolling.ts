import { useQueryClient } from '@tanstack/react-query'
import { useCallback, useEffect } from 'react'
import { useServices } from '@/core/services'
import { useOnForeground } from '@/core/time'
import { POLL, usePoll } from './usePoll'

/** Keeps the poll going on every screen, and makes up for one that was missed or failed. */
export function DevicePolling(): null {
  const { onReconnect } = useServices()
  const client = useQueryClient()
  const catchUp = useCallback(
    () => void client.refetchQueries({ ...POLL, stale: true }, { cancelRefetch: false }),
    [client],
  )
  usePoll()
  useOnForeground(catchUp)
  useEffect(() => onReconnect(catchUp), [onReconnect, catchUp])
  return null
}
