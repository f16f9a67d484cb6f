import { router } from 'expo-router'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Unlink from 'lucide-react-native/icons/unlink'
import Weight from 'lucide-react-native/icons/weight'
import type { ReactNode } from 'react'
import { routes } from '@/core/navigation'
import { useAccount, useJournalQuery } from '@/core/session'
import {
  Card,
  HiveIcon,
  IconLine,
  List,
  Loaded,
  MenuRow,
  Page,
  Prompt,
  Screen,
  Section,
  showToast,
  useAction,
  useConfirm,
} from '@/core/ui'
import { unlink } from './actions'
import { DeviceCard } from './DeviceCard'
import { readDevices, type PlacedDevice } from './deviceList'
import { PollNotice } from './PollNotice'
import { readLinkedEmail } from './store'
import { usePoll } from './usePoll'
import { useText } from './useText'

export function DevicesScreen(): ReactNode {
  const t = useText()
  const query = useJournalQuery(['devices'], async (db) => ({
    email: await readLinkedEmail(db),
    devices: await readDevices(db),
  }))

  return (
    <Screen title={t('title')}>
      <Loaded query={query}>
        {({ email, devices }) =>
          email === null ? (
            <NotLinked />
          ) : (
            <List
              items={devices}
              keyOf={({ id }) => id}
              render={(device) => <PlacedCard device={device} />}
              header={<PollNotice />}
              empty={<Prompt icon={Weight} title={t('none.title')} message={t('none.message')} />}
              footer={<LinkedAccount email={email} />}
            />
          )
        }
      </Loaded>
    </Screen>
  )
}

function NotLinked(): ReactNode {
  const t = useText()
  return (
    <Page>
      <PollNotice />
      <Prompt
        icon={Weight}
        title={t('notLinked.title')}
        message={t('notLinked.message')}
        action={{ label: t('link.title'), onPress: () => router.navigate(routes.linkDevices) }}
      />
    </Page>
  )
}

function PlacedCard({ device }: { device: PlacedDevice }): ReactNode {
  const t = useText()
  const { hive, apiary } = device
  return (
    <DeviceCard device={device}>
      <IconLine icon={HiveIcon}>
        {hive && apiary ? `${hive.name} · ${apiary.name}` : t('assign.prompt')}
      </IconLine>
    </DeviceCard>
  )
}

function LinkedAccount({ email }: { email: string }): ReactNode {
  const t = useText()
  const account = useAccount()
  const confirm = useConfirm()
  const { refetch } = usePoll()

  const refresh = useAction(async () => {
    const { data: problem } = await refetch({ throwOnError: true })
    if (!problem) showToast({ text: t('upToDate') })
  })
  const askAndUnlink = useAction(async () => {
    const isSure = await confirm({
      title: t('unlink.question'),
      message: t('unlink.message'),
      confirmLabel: t('unlink.action'),
      destructive: true,
    })
    if (isSure) await unlink(account)
  })

  return (
    <Section title={t('account')}>
      <Card flush>
        <MenuRow icon={RefreshCw} title={t('refresh')} onPress={refresh.run} />
        <MenuRow
          icon={Unlink}
          tone="danger"
          title={t('unlink.action')}
          detail={email}
          onPress={askAndUnlink.run}
        />
      </Card>
    </Section>
  )
}
