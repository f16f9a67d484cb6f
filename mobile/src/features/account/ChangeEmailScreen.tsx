import { emailChangeRequest } from '@broodbook/domain/accounts'
import { useRef, type ReactNode } from 'react'
import type { TextInput } from 'react-native'
import { useSchemaForm } from '@/core/forms'
import { useAccount, useLogin, useSession } from '@/core/session'
import { answeredUser } from '@/core/settings'
import { FormPage, Screen, Text } from '@/core/ui'
import { EmailField, PasswordField } from './fields'
import { SubmitBar } from './SubmitBar'
import { useFinish } from './useFinish'
import { useSubmit } from './useSubmit'
import { useText } from './useText'

export function ChangeEmailScreen(): ReactNode {
  const t = useText()
  const session = useSession()
  const account = useAccount()
  const login = useLogin()
  const finish = useFinish()
  const passwordInput = useRef<TextInput>(null)
  const form = useSchemaForm({
    schema: emailChangeRequest,
    initial: { email: '', password: '' },
    messages: { wrong_credentials: t('wrongPassword'), email_taken: t('changeEmail.taken') },
  })

  const submit = useSubmit(() =>
    form.submit(async (data) => {
      const { email } = await account.api(answeredUser, {
        method: 'post',
        url: '/account/email',
        data,
      })
      await session.noteEmail(account, email)
      finish(t('changeEmail.done', { email }))
    }),
  )

  return (
    <Screen
      title={t('changeEmail.title')}
      subtitle={login?.email}
      footer={<SubmitBar label={t('changeEmail.action')} submit={submit} />}
    >
      <FormPage>
        <Text tone="inkSoft">{t('changeEmail.intro')}</Text>
        <EmailField
          label={t('changeEmail.field')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
          {...form.bind('email')}
        />
        <PasswordField
          ref={passwordInput}
          isNew={false}
          returnKeyType="go"
          onSubmitEditing={submit.run}
          {...form.bind('password')}
        />
      </FormPage>
    </Screen>
  )
}
