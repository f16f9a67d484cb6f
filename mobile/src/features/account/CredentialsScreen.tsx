import { signInRequest, signUpRequest, preferencesOfRegion } from '@broodbook/domain/accounts'
import { router } from 'expo-router'
import { useRef, type ReactNode } from 'react'
import { View, type TextInput } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createApi } from '@/core/api'
import { useSchemaForm } from '@/core/forms'
import { routes } from '@/core/navigation'
import { useServices } from '@/core/services'
import { usePreferences, useSession, useSetting } from '@/core/session'
import { answeredSession } from '@/core/settings'
import { Button, FormPage, Notice, Screen, Text } from '@/core/ui'
import { Benefits } from './Benefits'
import { Brand } from './Brand'
import { EmailField, PasswordField } from './fields'
import { SubmitBar } from './SubmitBar'
import { useSubmit } from './useSubmit'
import { useText } from './useText'

const MODES = {
  signIn: { url: '/auth/login', schema: signInRequest, other: routes.signUp },
  signUp: { url: '/auth/signup', schema: signUpRequest, other: routes.signIn },
}

interface Props {
  mode: keyof typeof MODES
  /** As typed on the screen before. */
  email?: string
}

export function CredentialsScreen({ mode, email }: Props): ReactNode {
  const t = useText()
  const { server, region } = useServices()
  const session = useSession()
  const { locale } = usePreferences()
  const lapsedEmail = useSetting('lapsedEmail')
  const { top } = useSafeAreaInsets()
  const passwordInput = useRef<TextInput>(null)
  const { url, schema, other } = MODES[mode]
  const form = useSchemaForm({
    schema,
    initial: { email: email ?? lapsedEmail ?? '', password: '' },
  })

  const submit = useSubmit(() =>
    form.submit(async (credentials) => {
      const firstPreferences = mode === 'signUp' && { locale, ...preferencesOfRegion(region) }
      const data = { ...credentials, ...firstPreferences }
      await session.signIn(await createApi(server)(answeredSession, { method: 'post', url, data }))
    }),
  )

  return (
    <Screen
      title="Broodbook"
      footer={
        <SubmitBar
          label={t(`${mode}.action`)}
          submit={submit}
          other={{
            label: t(`${mode}.other`),
            onPress: () => router.replace(other(form.values.email)),
          }}
        />
      }
    >
      <View style={{ height: top }} />
      <FormPage>
        <Brand />
        <Text kind="title" role="heading">
          {t(`${mode}.title`)}
        </Text>
        {lapsedEmail && (
          <Notice status="attention" message={t(`${mode}.lapsed`, { email: lapsedEmail })} />
        )}
        <EmailField
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
          {...form.bind('email')}
        />
        <PasswordField
          ref={passwordInput}
          isNew={mode === 'signUp'}
          returnKeyType="go"
          onSubmitEditing={submit.run}
          {...form.bind('password')}
        />
        {mode === 'signIn' ? (
          <Button
            label={t('reset.link')}
            look="plain"
            onPress={() => router.navigate(routes.resetPassword(form.values.email))}
          />
        ) : (
          <>
            <Button
              label={t('privacy')}
              look="plain"
              onPress={() => router.navigate(routes.privacy)}
            />
            <Benefits />
          </>
        )}
      </FormPage>
    </Screen>
  )
}
