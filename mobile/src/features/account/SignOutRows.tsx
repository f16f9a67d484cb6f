import Eraser from 'lucide-react-native/icons/eraser'
import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { useServices } from '@/core/services'
import { useAccount, useSession } from '@/core/session'
import { MenuRow, useAction } from '@/core/ui'
import { readUnsentWork } from './leaving'
import { useText } from './useText'

export function SignOutRows(): ReactNode {
  const t = useText()
  const common = useCommonText()
  const session = useSession()
  const account = useAccount()
  const { confirm } = useServices()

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
      cancelLabel: common('cancel'),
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
      cancelLabel: common('cancel'),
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
