import { MAX_LINES } from '@broodbook/domain/assistant'
import type { ChatMessage } from '@broodbook/domain/records'
import { useMemo, type ReactNode } from 'react'
import { Card, Column, Section, Text } from '@/core/ui'
import { AnswerLine } from './AnswerLine'
import { answerParts } from './answerParts'
import { CitationRow } from './CitationRow'
import type { CitedRecords } from './citedRecords'
import { FirstFew } from './FirstFew'
import { NextSteps } from './NextSteps'
import { SuggestionList } from './Suggestions'
import type { Asking } from './useAsking'
import { useText } from './useText'

interface Props {
  message: ChatMessage
  cited: CitedRecords
  asking: Asking
}

export function AnswerView({ message, cited, asking }: Props): ReactNode {
  const t = useText()
  const { citations, basis } = message
  const { opening, items, closing, suggested, reading } = useMemo(
    () => answerParts(message),
    [message],
  )
  return (
    <Column>
      <Text kind={items.length > 0 ? 'strong' : 'body'} selectable>
        {opening}
      </Text>
      {items.length > 0 && (
        <Card>
          <Column gap="m">
            <FirstFew
              items={items}
              atFirst={MAX_LINES}
              render={(item, index) => <AnswerLine key={index} line={item} />}
            />
          </Column>
        </Card>
      )}
      {closing ? <Text tone="inkSoft">{closing}</Text> : null}
      {suggested.length > 0 && <SuggestionList names={suggested} onPick={asking.suggest} />}
      {reading && <NextSteps reading={reading} asking={asking} />}
      {citations.length > 0 && (
        <Section title={t('cited')}>
          <Card flush>
            <FirstFew
              items={citations}
              atFirst={2}
              render={(citation, index) => (
                <CitationRow key={index} citation={citation} record={cited[citation.recordId]} />
              )}
            />
          </Card>
        </Section>
      )}
      {basis ? (
        <Text kind="small" tone="inkQuiet">
          {basis}
        </Text>
      ) : null}
    </Column>
  )
}
