import { passwordChangeRequest } from '@broodbook/domain/accounts'
import { emptyReply } from '@broodbook/domain/api'
import { useRef, type ReactNode } from 'react'
import type { TextInput } from 'react-native'
import { useSchemaForm } from '@/core/forms'
import { useAccount, useLogin } from '@/core/session'
import { FormPage, Screen, Text } from '@/core/ui'
import { PasswordField } from './fields'
import { SubmitBar } from './SubmitBar'
import { useFinish } from './useFinish'
import { useSubmit } from './useSubmit'
import { useText } from './useText'

export function ChangePasswordScreen(): ReactNode {
  const t = useText()
  const { api } = useAccount()
  const login = useLogin()
  const finish = useFinish()
  const newInput = useRef<TextInput>(null)
  const form = useSchemaForm({
    schema: passwordChangeRequest,
    initial: { password: '', newPassword: '' },
    messages: { wrong_credentials: t('wrongPassword') },
  })

  const submit = useSubmit(() =>
    form.submit(async (data) => {
      await api(emptyReply, { method: 'post', url: '/account/password', data })
      finish(t('changePassword.done'))
    }),
  )

  return (
    <Screen
      title={t('changePassword.title')}
      subtitle={login?.email}
      footer={<SubmitBar label={t('changePassword.action')} submit={submit} />}
    >
      <FormPage>
        <Text tone="inkSoft">{t('changePassword.intro')}</Text>
        <PasswordField
          label={t('changePassword.current')}
          isNew={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => newInput.current?.focus()}
          {...form.bind('password')}
        />
        <PasswordField
          ref={newInput}
          label={t('changePassword.field')}
          isNew
          returnKeyType="go"
          onSubmitEditing={submit.run}
          {...form.bind('newPassword')}
        />
      </FormPage>
    </Screen>
  )
}
