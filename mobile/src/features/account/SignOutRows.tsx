import Eraser from 'lucide-react-native/icons/eraser'
import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactNode } from 'react'
import { useAccount, useSession } from '@/core/session'
import { MenuRow, useAction, useConfirm } from '@/core/ui'
import { readUnsentWork } from './leaving'
import { useText } from './useText'

export function SignOutRows(): ReactNode {
  const t = useText()
  const session = useSession()
  const account = useAccount()
  const confirm = useConfirm()

  /** Such as "2 records, 1 photo". Empty when all is sent. */
  async function unsentWork(): Promise<string> {
    const unsent = await account.journal.read(readUnsentWork)
    return (['records', 'photos'] as const)
      .filter((kind) => unsent[kind] > 0)
      .map((kind) => t(`signOut.${kind}`, { count: unsent[kind] }))
      .join(', ')
  }

  const askToSignOut = useAction(async () => {
    const work = await unsentWork()
    const agreed = await confirm({
      title: t('signOut.question'),
      message: work ? t('signOut.unsent', { work }) : t('signOut.needsSignal'),
      confirmLabel: t('signOut.action'),
      destructive: work !== '',
    })
    if (agreed) await session.signOut(account)
  })

  const askToRemove = useAction(async () => {
    const work = await unsentWork()
    const agreed = await confirm({
      title: t('removal.question'),
      message: work ? t('removal.unsent', { work }) : t('removal.stays'),
      confirmLabel: t('removal.action'),
      destructive: true,
    })
    if (agreed) await session.erase(account)
  })

  return (
    <>
      <MenuRow icon={LogOut} title={t('signOut.action')} onPress={askToSignOut.run} />
      <MenuRow
        icon={Eraser}
        title={t('removal.row')}
        detail={t('removal.detail')}
        onPress={askToRemove.run}
      />
    </>
  )
}
