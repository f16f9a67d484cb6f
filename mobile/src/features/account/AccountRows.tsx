import { router } from 'expo-router'
import KeyRound from 'lucide-react-native/icons/key-round'
import Mail from 'lucide-react-native/icons/mail'
import Shield from 'lucide-react-native/icons/shield'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { routes } from '@/core/navigation'
import { useLogin } from '@/core/session'
import { MenuRow } from '@/core/ui'
import { SignOutRows } from './SignOutRows'
import { useText } from './useText'

export function AccountRows(): ReactNode {
  const t = useText()
  const login = useLogin()
  return (
    <>
      <MenuRow
        icon={Mail}
        title={t('changeEmail.title')}
        detail={login?.email}
        onPress={() => router.navigate(routes.changeEmail)}
      />
      <MenuRow
        icon={KeyRound}
        title={t('changePassword.title')}
        onPress={() => router.navigate(routes.changePassword)}
      />
      <MenuRow icon={Shield} title={t('privacy')} onPress={() => router.navigate(routes.privacy)} />
      <SignOutRows />
      <MenuRow
        icon={Trash}
        tone="danger"
        title={t('deletion.row')}
        onPress={() => router.navigate(routes.deleteAccount)}
      />
    </>
  )
}
