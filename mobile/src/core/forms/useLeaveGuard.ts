import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'
import { useCommonText } from '@/core/i18n'
import { useServices } from '@/core/services'
import { useAction } from '@/core/ui'

export function useConfirmDiscard(): () => Promise<boolean> {
  const t = useCommonText()
  const { confirm } = useServices()
  return () =>
    confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.discard'),
      cancelLabel: t('leave.stay'),
      destructive: true,
    })
}

export interface SheetGuard {
  dismissible: boolean
  onClose(): void
}

/** For a `Sheet` that holds a form, so that it asks before it drops an edit. */
export function useSheetGuard(edited: boolean, onClose: () => void): SheetGuard {
  const confirmDiscard = useConfirmDiscard()

  async function close(): Promise<void> {
    if (!edited || (await confirmDiscard())) onClose()
  }

  return { dismissible: !edited, onClose: () => void close() }
}

/** Asks before an edited form is left. Returns a function that lifts the guard, for after a save. */
export function useLeaveGuard(edited: boolean, onDiscard: () => Promise<void>): () => void {
  const navigation = useNavigation()
  const confirmDiscard = useConfirmDiscard()
  const lifted = useRef(false)

  const ask = useAction(async (leave: () => void) => {
    if (!(await confirmDiscard())) return
    leave()
    await onDiscard()
  })

  usePreventRemove(edited, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action)
    if (lifted.current) leave()
    else ask.run(leave)
  })

  return () => {
    lifted.current = true
  }
}
