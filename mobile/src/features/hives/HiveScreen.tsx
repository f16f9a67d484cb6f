import { router } from 'expo-router'
import Flag from 'lucide-react-native/icons/flag'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactNode } from 'react'
import type { HiveView } from '@/core/data'
import { optionsOf } from '@/core/forms'
import { FLAG_STATUS, useHive } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { Contained, IconButton, Loaded, PillBar, Screen, Segments } from '@/core/ui'
import { AttentionCard } from './AttentionCard'
import { FlagSheet } from './FlagSheet'
import { useText } from './useText'

const TABS = ['timeline', 'queen', 'monitoring', 'tasks'] as const

export type HiveTab = (typeof TABS)[number]

interface Slots {
  /** Is given the hive's news, to show at its top. */
  timeline(news: ReactNode): ReactNode
  queen: ReactNode
  monitoring: ReactNode
  tasks: ReactNode
  footer: ReactNode
  firstTab?: HiveTab
}

export function HiveScreen({ hiveId, ...slots }: Slots & { hiveId: string }): ReactNode {
  return <Loaded query={useHive(hiveId)}>{(hive) => <HiveTabs hive={hive} {...slots} />}</Loaded>
}

function HiveTabs({ hive, firstTab, ...slots }: Slots & { hive: HiveView }): ReactNode {
  const t = useText()
  const term = useTerms()
  const [tab, setTab] = useState(firstTab ?? 'timeline')
  const [flagging, setFlagging] = useState(false)
  const news = <AttentionCard hive={hive} onFlag={() => setFlagging(true)} />
  return (
    <Screen
      title={hive.name}
      subtitle={`${hive.apiaryName} · ${term(`hiveType.${hive.type}`)}`}
      actions={
        <>
          <IconButton
            icon={Flag}
            tone={FLAG_STATUS[hive.flag]}
            label={t('setFlag')}
            onPress={() => setFlagging(true)}
          />
          <IconButton
            icon={Pencil}
            label={t('edit')}
            onPress={() => router.navigate(routes.editHive(hive.id))}
          />
        </>
      }
      footer={slots.footer}
    >
      <PillBar>
        <Segments
          asTabs
          options={optionsOf(TABS, (name) => t(`tab.${name}`))}
          value={tab}
          onChange={setTab}
        />
      </PillBar>
      <Contained key={tab}>{tab === 'timeline' ? slots.timeline(news) : slots[tab]}</Contained>
      {flagging && <FlagSheet hive={hive} onClose={() => setFlagging(false)} />}
    </Screen>
  )
}
