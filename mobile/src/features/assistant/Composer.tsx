import { MAX_QUESTION_LENGTH } from '@broodbook/domain/assistant'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { TextBox } from '@/core/forms'
import { Column, IconButton, useAction } from '@/core/ui'
import { useConsent } from './useConsent'
import { useText } from './useText'

export function Composer({ onSend }: { onSend(text: string): Promise<void> }): ReactNode {
  const t = useText()
  const hasConsent = useConsent()
  const [text, setText] = useState('')
  const question = text.trim()

  const send = useAction(async () => {
    if (!question || !(await hasConsent())) return
    await onSend(question)
    setText('')
    Keyboard.dismiss()
  })

  return (
    <>
      <Column grow>
        <TextBox
          label={t('question')}
          placeholder={t('placeholder')}
          value={text}
          onChange={setText}
          maxLength={MAX_QUESTION_LENGTH}
          enterKeyHint="send"
          onSubmitEditing={() => send.run()}
        />
      </Column>
      <IconButton icon={ArrowUp} label={t('send')} onPress={send.run} disabled={!question} solid />
    </>
  )
}
