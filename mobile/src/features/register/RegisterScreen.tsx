import { router } from 'expo-router'
import Syringe from 'lucide-react-native/icons/syringe'
import type { ReactNode } from 'react'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import { EmptyPrompt, Loaded, Page, Screen } from '@/core/ui'
import { readTreatedYears } from './queries'
import { useRegisterWords, useText } from './useText'
import { YearRegister } from './YearRegister'

export function RegisterScreen(): ReactNode {
  const t = useText()
  const say = useRegisterWords()
  const years = useJournalQuery(['register', 'years'], readTreatedYears)
  if (years.data?.length) return <YearRegister years={years.data} />
  return (
    <Screen title={say('title')}>
      <Page syncs>
        <Loaded query={years}>
          {() => (
            <EmptyPrompt
              icon={Syringe}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), onPress: () => router.dismissTo(routes.hives()) }}
            />
          )}
        </Loaded>
      </Page>
    </Screen>
  )
}
