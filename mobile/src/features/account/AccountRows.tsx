import { router } from 'expo-router'
import LogOut from 'lucide-react-native/icons/log-out'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { useServices } from '@/core/services'
import { useAccount, useSession } from '@/core/session'
import { MenuRow, useAction } from '@/core/ui'
import { readUnsentWork, signOut, type UnsentWork } from './leaving'
import { useText } from './useText'

export function AccountRows(): ReactNode {
  const t = useText()
  const common = useCommonText()
  const session = useSession()
  const account = useAccount()
  const { confirm } = useServices()

  function warningOf(unsent: UnsentWork): string | null {
    const work = (['records', 'photos'] as const)
      .filter((kind) => unsent[kind] > 0)
      .map((kind) => t(`signOut.${kind}`, { count: unsent[kind] }))
    return work.length > 0 ? t('signOut.unsent', { work: work.join(', ') }) : null
  }

  const askToSignOut = useAction(async () => {
    const warning = warningOf(await account.journal.read(readUnsentWork))
    const agreed = await confirm({
      title: t('signOut.question'),
      message: warning ?? t('signOut.needsSignal'),
      confirmLabel: t('signOut.action'),
      cancelLabel: common('cancel'),
      destructive: warning !== null,
    })
    if (agreed) await signOut(session, account)
  })

  return (
    <>
      <MenuRow
        icon={LogOut}
        title={t('signOut.action')}
        detail={account.email}
        onPress={askToSignOut.run}
      />
      <MenuRow
        icon={Trash}
        tone="danger"
        title={t('deletion.row')}
        onPress={() => router.navigate(routes.deleteAccount)}
      />
    </>
  )
}
