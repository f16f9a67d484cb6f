import { linkRequest } from '@broodbook/domain/devices'
import { asyncNoop } from 'es-toolkit/function/asyncNoop'
import type { ReactNode } from 'react'
import { TextField, useLeaveGuard, useSchemaForm } from '@/core/forms'
import { goBack } from '@/core/navigation'
import { useAccount } from '@/core/session'
import { Button, FormPage, Screen, Text, useAction } from '@/core/ui'
import { link } from './actions'
import { useText } from './useText'

export function LinkScreen(): ReactNode {
  const t = useText()
  const account = useAccount()
  const form = useSchemaForm({
    schema: linkRequest,
    initial: { email: '', password: '' },
    messages: { email_not_verified: t('link.notVerified') },
  })
  const liftGuard = useLeaveGuard(Object.values(form.values).some(Boolean), asyncNoop)

  const submit = useAction(() =>
    form.submit(async (credentials) => {
      await link(account, credentials)
      liftGuard()
      goBack()
    }),
  )

  return (
    <Screen
      title={t('link.title')}
      footer={<Button label={t('link.action')} busy={submit.busy} onPress={submit.run} grow />}
    >
      <FormPage>
        <Text tone="inkSoft">{t('link.message')}</Text>
        <TextField
          label={t('link.email')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bind('email')}
        />
        <TextField
          label={t('link.password')}
          secureTextEntry
          // Or the phone would offer Broodbook's own password.
          autoComplete="off"
          autoCapitalize="none"
          onSubmitEditing={submit.run}
          {...form.bind('password')}
        />
      </FormPage>
    </Screen>
  )
}
