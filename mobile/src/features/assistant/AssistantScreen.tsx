import { keepPreviousData } from '@tanstack/react-query'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { findRecord } from '@/core/journal'
import { useAccount, useJournalQuery } from '@/core/session'
import { IconButton, Loaded, TabScreen, useAction, useConfirmDelete } from '@/core/ui'
import { clearChat, readChat } from './chat'
import { ChosenHive } from './ChosenHive'
import { Composer } from './Composer'
import type { Readers } from './readFacts'
import { SuggestionBar } from './Suggestions'
import { Thread } from './Thread'
import { useAsking } from './useAsking'
import { useText } from './useText'
import { Welcome } from './Welcome'

const PAGE = 20

interface Props {
  readers: Readers
  /** The hive whose screen led here. */
  hiveId?: string
}

export function AssistantScreen({ readers, hiveId = '' }: Props): ReactNode {
  const common = useCommonText()
  const hive = useJournalQuery(['assistant', 'hive', hiveId], (db) =>
    findRecord(db, 'hive', hiveId),
  ).data
  const asking = useAsking(readers, hive?.id ?? null)
  const [limit, setLimit] = useState(PAGE)
  const query = useJournalQuery(['assistant', 'chat', limit], (db) => readChat(db, limit), {
    placeholderData: keepPreviousData,
  })

  return (
    <TabScreen
      title={common('tabs.assistant')}
      actions={query.data?.messages.length ? <ClearButton /> : null}
      footer={<Composer onSend={asking.send} />}
    >
      {hive && <ChosenHive hive={hive} asking={asking} />}
      <Loaded query={query}>
        {(chat) =>
          chat.messages.length > 0 ? (
            <>
              <SuggestionBar onPick={asking.suggest} />
              <Thread chat={chat} asking={asking} onShowEarlier={() => setLimit(limit + PAGE)} />
            </>
          ) : (
            <Welcome onPick={asking.suggest} />
          )
        }
      </Loaded>
    </TabScreen>
  )
}

function ClearButton(): ReactNode {
  const t = useText()
  const { journal } = useAccount()
  const confirmDelete = useConfirmDelete()
  const clear = useAction(async () => {
    const confirmed = await confirmDelete({ title: t('clear.title'), message: t('clear.message') })
    if (confirmed) await journal.write(clearChat)
  })
  return <IconButton icon={Trash} label={t('clear.action')} onPress={clear.run} />
}
