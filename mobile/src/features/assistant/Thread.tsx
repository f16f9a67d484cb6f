import { useRef, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { space } from '@/core/theme'
import { Button, Column } from '@/core/ui'
import { AnswerView } from './AnswerView'
import type { Chat } from './chat'
import { QuestionBubble } from './QuestionBubble'
import { Unanswered } from './Unanswered'
import type { Asking } from './useAsking'
import { useFollowing } from './useFollowing'
import { useText } from './useText'

interface Props {
  chat: Chat
  asking: Asking
  onShowEarlier(): void
}

export function Thread({ chat, asking, onShowEarlier }: Props): ReactNode {
  const { messages, cited, hasEarlier } = chat
  const t = useText()
  const scroller = useRef<ScrollView>(null)
  const lastQuestionId = messages.filter(({ role }) => role === 'user').at(-1)?.id ?? ''
  const news = `${messages.at(-1)?.id} ${asking.attempts[lastQuestionId]?.state}`
  const { onQuestionLayout, ...following } = useFollowing(scroller, lastQuestionId, news)

  return (
    <ScrollView
      ref={scroller}
      {...following}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.thread}
    >
      {hasEarlier && <Button look="plain" label={t('earlier')} onPress={onShowEarlier} />}
      {messages.map((message, index) =>
        message.role === 'assistant' ? (
          <AnswerView key={message.id} message={message} cited={cited} asking={asking} />
        ) : (
          <Column
            key={message.id}
            gap="l"
            onLayout={(event) => onQuestionLayout(message.id, event)}
          >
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
