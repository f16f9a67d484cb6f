import { useState } from 'react'
import { useFailureText } from '@/core/i18n'
import { useServices } from '@/core/services'
import { useAction, type Action } from '@/core/ui'

export interface Submit extends Action<[]> {
  failure: string | null
}

/** An action whose failure stays on the page until the next try, since a keyboard hides a toast. */
export function useSubmit(work: () => Promise<unknown>): Submit {
  const explain = useFailureText()
  const { reportError } = useServices()
  const [failure, setFailure] = useState<string | null>(null)
  const action = useAction(async () => {
    setFailure(null)
    await work().catch((error: unknown) => {
      reportError('action', error)
      setFailure(explain(error))
    })
  })
  return { ...action, failure }
}
