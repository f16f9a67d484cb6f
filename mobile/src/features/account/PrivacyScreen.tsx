import { operatorReply, privacyPolicy } from '@broodbook/domain/accounts'
import { noop } from 'es-toolkit/function/noop'
import { useEffect, type ReactNode } from 'react'
import { createApi } from '@/core/api'
import { useServices } from '@/core/services'
import { usePreferences, useSession, useSetting } from '@/core/session'
import { Card, Page, Screen, Text } from '@/core/ui'

/** Asks the server who runs it. With no signal, its last answer stands. */
function useOperator(): string | null {
  const { server } = useServices()
  const { settings } = useSession()
  useEffect(() => {
    createApi(server)(operatorReply, { url: '/operator' })
      .then(({ operator }) => settings.setState({ operator }))
      .catch(noop)
  }, [server, settings])
  return useSetting('operator')
}

export function PrivacyScreen(): ReactNode {
  const { server } = useServices()
  const { locale } = usePreferences()
  const policy = privacyPolicy(locale, server.url, useOperator())
  return (
    <Screen title={policy.title}>
      <Page>
        <Text tone="inkSoft" selectable>
          {policy.intro}
        </Text>
        {policy.sections.map(({ title, text }) => (
          <Card key={title}>
            <Text kind="lead" role="heading">
              {title}
            </Text>
            <Text tone="inkSoft" selectable>
              {text}
            </Text>
          </Card>
        ))}
      </Page>
    </Screen>
  )
}
