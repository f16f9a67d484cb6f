import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import UserX from 'lucide-react-native/icons/user-x'
import type { ReactNode } from 'react'
import { useAccount, useLogin, useSession } from '@/core/session'
import { Button, Page, Prompt, Screen, useAction, useConfirm } from '@/core/ui'
import { HeldContents } from './HeldContents'
import { useText } from './useText'

/** Asks what becomes of a journal whose account the server no longer has. */
export function HeldJournalScreen(): ReactNode {
  const t = useText()
  const session = useSession()
  const account = useAccount()
  const confirm = useConfirm()
  const { hold, email } = useLogin() ?? {}
  const isOffered = hold === 'offered'

  const accept = useAction(() => session.acceptOffer(account))
  const remove = useAction(async () => {
    const agreed = await confirm({
      title: t('removal.question'),
      message: t('held.final'),
      confirmLabel: t('removal.action'),
      destructive: true,
    })
    if (agreed) await (isOffered ? session.declineOffer(account) : session.erase(account))
  })

  if (!hold) return null
  return (
    <Screen
      title="Broodbook"
      subtitle={email}
      footer={
        <>
          <Button
            label={t(`held.${hold}.remove`)}
            look="danger"
            busy={remove.busy}
            onPress={remove.run}
            grow
          />
          {isOffered && (
            <Button label={t('held.offered.accept')} busy={accept.busy} onPress={accept.run} grow />
          )}
        </>
      }
    >
      <Page>
        <Prompt
          icon={isOffered ? ArchiveRestore : UserX}
          title={t(`held.${hold}.title`)}
          message={t(`held.${hold}.message`)}
        />
        <HeldContents />
      </Page>
    </Screen>
  )
}
