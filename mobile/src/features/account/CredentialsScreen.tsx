import { sessionReply, signInRequest, signUpRequest } from '@broodbook/domain/accounts'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { createApi } from '@/core/api'
import { TextField, useSchemaForm } from '@/core/forms'
import { useServices } from '@/core/services'
import { usePreferences, useSession } from '@/core/session'
import { Button, Page, Screen, Text, useAction } from '@/core/ui'
import { useText } from './locales'

const MODES = {
  signIn: { url: '/auth/login', schema: signInRequest, other: '/sign-up' },
  signUp: { url: '/auth/signup', schema: signUpRequest, other: '/sign-in' },
}

export function CredentialsScreen({ mode }: { mode: keyof typeof MODES }): ReactNode {
  const t = useText()
  const { server } = useServices()
  const session = useSession()
  const { locale } = usePreferences()
  const { url, schema, other } = MODES[mode]
  const form = useSchemaForm({ schema, initial: { email: '', password: '' } })

  const submit = useAction(() =>
    form.submit(async (credentials) => {
      const data = { ...credentials, locale }
      await session.signIn(await createApi(server)(sessionReply, { method: 'post', url, data }))
    }),
  )

  return (
    <Screen
      title="Broodbook"
      footer={<Button label={t(`${mode}.action`)} busy={submit.busy} onPress={submit.run} grow />}
    >
      <Page>
        <Text kind="display" role="heading">
          {t(`${mode}.title`)}
        </Text>
        <TextField
          label={t('email')}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bind('email')}
        />
        <TextField
          label={t('password')}
          secureTextEntry
          autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          onSubmitEditing={submit.run}
          {...form.bind('password')}
        />
        <Button label={t(`${mode}.other`)} look="plain" onPress={() => router.replace(other)} />
      </Page>
    </Screen>
  )
}
