import { useRef, useState } from 'react'
import { useFailureText } from '@/core/i18n'
import { useServices } from '@/core/services'
import { showToast } from './toasts'

export interface Action<Args extends unknown[]> {
  run(...args: Args): void
  busy: boolean
}

/** Runs work for a button: once however often it is tapped meanwhile, with a toast on failure. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const explain = useFailureText()
  const { reportError } = useServices()
  const [busy, setBusy] = useState(false)
  // A glove can tap twice before the state has been drawn.
  const running = useRef(false)
  const hideFailure = useRef<() => void>(null)

  function run(...args: Args): void {
    if (running.current) return
    running.current = true
    setBusy(true)
    hideFailure.current?.()
    work(...args)
      .catch((error: unknown) => {
        reportError('action', error)
        hideFailure.current = showToast({ text: explain(error), failure: true })
      })
      .finally(() => {
        running.current = false
        setBusy(false)
      })
  }
  return { run, busy }
}
