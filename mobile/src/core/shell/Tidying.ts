import { subDays } from 'date-fns/subDays'
import { useEffect } from 'react'
import { useServices } from '@/core/services'
import { useSession } from '@/core/session'
import { useOnForeground } from '@/core/time'

/** Clears away what earlier runs left behind, whether or not anybody is signed in. */
export function Tidying(): null {
  const { onReconnect, removeTemporaryFiles, reportError } = useServices()
  const { sendSignOuts } = useSession()

  useOnForeground(sendSignOuts)
  useEffect(() => onReconnect(sendSignOuts), [onReconnect, sendSignOuts])

  useEffect(() => {
    // A newer file may be an export that another app still reads, or a photo yet to be recovered.
    removeTemporaryFiles(subDays(new Date(), 1)).catch((error: unknown) =>
      reportError('start', error),
    )
  }, [removeTemporaryFiles, reportError])

  return null
}
