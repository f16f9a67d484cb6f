import { useRef, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { space } from '@/core/theme'
import { Button, Column } from '@/core/ui'
import { AnswerView } from './AnswerView'
import type { Chat } from './chat'
import { useText } from './locales'
import { QuestionBubble } from './QuestionBubble'
import { Unanswered } from './Unanswered'
import type { Asking } from './useAsking'

interface Props {
  chat: Chat
  asking: Asking
  onShowEarlier(): void
}

export function Thread({ chat, asking, onShowEarlier }: Props): ReactNode {
  const { messages, cited, hasEarlier } = chat
  const t = useText()
  const scroller = useRef<ScrollView>(null)
  const followed = useRef('')
  const showEnd = (): void => scroller.current?.scrollToEnd({ animated: false })

  // Only news at the end moves the thread. Unfolding an answer leaves the reader where they are.
  function followNews(): void {
    const newestId = messages.at(-1)?.id ?? ''
    const news = `${newestId} ${asking.attempts[newestId]?.state}`
    if (news !== followed.current) showEnd()
    followed.current = news
  }

  return (
    <ScrollView
      ref={scroller}
      onContentSizeChange={followNews}
      onLayout={showEnd}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.thread}
    >
      {hasEarlier && <Button look="plain" label={t('earlier')} onPress={onShowEarlier} />}
      {messages.map((message, index) =>
        message.role === 'assistant' ? (
          <AnswerView key={message.id} message={message} cited={cited} onPick={asking.suggest} />
        ) : (
          <Column key={message.id} gap="l">
            <QuestionBubble text={message.text} />
            {messages[index + 1]?.role !== 'assistant' && (
              <Unanswered
                attempt={asking.attempts[message.id]}
                onRetry={() => asking.retry(message)}
              />
            )}
          </Column>
        ),
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  thread: { gap: space.l, paddingHorizontal: space.l, paddingVertical: space.s },
})
