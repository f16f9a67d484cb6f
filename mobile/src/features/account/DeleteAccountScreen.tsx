import { deletionWord } from '@broodbook/domain/accounts'
import { conventionsOf } from '@broodbook/domain/language'
import { router } from 'expo-router'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { z } from 'zod'
import { ServerError } from '@/core/api'
import { TextField, useSchemaForm } from '@/core/forms'
import { usePartialText } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { useAccount, useLogin, usePreferences, useSession } from '@/core/session'
import { Button, Card, FormPage, Screen, showToast, Text, useGap } from '@/core/ui'
import { deleteAccount } from './leaving'
import { SubmitBar } from './SubmitBar'
import { useSubmit } from './useSubmit'
import { useText } from './useText'

export function DeleteAccountScreen(): ReactNode {
  const t = useText()
  const partial = usePartialText()
  const gap = useGap()
  const session = useSession()
  const account = useAccount()
  const login = useLogin()
  const { locale } = usePreferences()
  const word = conventionsOf(locale).deletionWord
  const form = useSchemaForm({
    schema: z.object({ confirmation: deletionWord(locale) }),
    initial: { confirmation: '' },
    messages: { wrong_word: t('deletion.wrongWord', { word }) },
  })

  async function deleteAndTell(): Promise<void> {
    try {
      await deleteAccount(session, account)
      showToast({ text: t('deletion.done') })
    } catch (error) {
      if (!(error instanceof ServerError && error.status === 401)) throw error
      // This screen has closed, and being signed out must not be taken for having been deleted.
      showToast({ text: t('deletion.signedOut'), failure: true })
    }
  }
  const submit = useSubmit(() => form.submit(deleteAndTell))

  return (
    <Screen
      title={t('deletion.title')}
      subtitle={login?.email}
      footer={<SubmitBar label={t('deletion.action')} look="danger" icon={Trash} submit={submit} />}
    >
      <FormPage>
        <Card>
          <Text kind="lead">{t('deletion.exportTitle')}</Text>
          {gap ? (
            <Text tone="attention">{partial('exportIntro')}</Text>
          ) : (
            <Text tone="inkSoft">{t('deletion.exportWhy')}</Text>
          )}
          <Button
            label={t('deletion.export')}
            look="secondary"
            icon={Share}
            onPress={() => router.navigate(routes.export)}
          />
        </Card>
        <Card>
          <Text kind="lead" tone="danger">
            {t('deletion.finalTitle')}
          </Text>
          <Text tone="inkSoft">{t('deletion.whatGoes')}</Text>
        </Card>
        <TextField
          label={t('deletion.confirm', { word })}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.bind('confirmation')}
        />
      </FormPage>
    </Screen>
  )
}
