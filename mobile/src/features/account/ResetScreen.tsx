import { resetRequest } from '@broodbook/domain/accounts'
import { emptyReply } from '@broodbook/domain/api'
import MailCheck from 'lucide-react-native/icons/mail-check'
import { useState, type ReactNode } from 'react'
import { createApi } from '@/core/api'
import { useSchemaForm } from '@/core/forms'
import { goBack } from '@/core/navigation'
import { useServices } from '@/core/services'
import { FormPage, Prompt, Screen, Text } from '@/core/ui'
import { EmailField } from './fields'
import { SubmitBar } from './SubmitBar'
import { useSubmit } from './useSubmit'
import { useText } from './useText'

export function ResetScreen({ email = '' }: { email?: string }): ReactNode {
  const t = useText()
  const { server } = useServices()
  const [sentTo, setSentTo] = useState<string>()
  const form = useSchemaForm({ schema: resetRequest, initial: { email } })

  const submit = useSubmit(() =>
    form.submit(async (data) => {
      await createApi(server)(emptyReply, { method: 'post', url: '/auth/reset', data })
      setSentTo(data.email)
    }),
  )

  if (sentTo) {
    return (
      <Screen title={t('reset.title')}>
        <FormPage>
          <Prompt
            icon={MailCheck}
            title={t('reset.sentTitle')}
            message={t('reset.sent', { email: sentTo })}
            action={{ label: t('reset.back'), onPress: goBack }}
          />
        </FormPage>
      </Screen>
    )
  }
  return (
    <Screen
      title={t('reset.title')}
      footer={<SubmitBar label={t('reset.action')} submit={submit} />}
    >
      <FormPage>
        <Text tone="inkSoft">{t('reset.intro')}</Text>
        <EmailField returnKeyType="send" onSubmitEditing={submit.run} {...form.bind('email')} />
      </FormPage>
    </Screen>
  )
}
