import { MAX_LINES } from '@broodbook/domain/assistant'
import type { ChatMessage } from '@broodbook/domain/records'
import { useMemo, type ReactNode } from 'react'
import { Card, Column, Row, Text } from '@/core/ui'
import { answerParts } from './answerParts'
import { CitationRow } from './CitationRow'
import type { CitedRecords } from './citedRecords'
import { FirstFew } from './FirstFew'
import { NextSteps } from './NextSteps'
import { SuggestionList } from './Suggestions'
import type { Asking } from './useAsking'

interface Props {
  message: ChatMessage
  cited: CitedRecords
  asking: Asking
}

export function AnswerView({ message, cited, asking }: Props): ReactNode {
  const { citations, basis } = message
  const { opening, items, closing, suggested, reading } = useMemo(
    () => answerParts(message),
    [message],
  )
  return (
    <Column>
      <Column gap="xs">
        <Text kind={items.length > 0 ? 'strong' : 'body'} selectable>
          {opening}
        </Text>
        <FirstFew
          items={items}
          atFirst={MAX_LINES}
          render={(item, index) => (
            <Row key={index} align="flex-start">
              <Text tone="inkQuiet" aria-hidden>
                •
              </Text>
              <Text selectable grow>
                {item}
              </Text>
            </Row>
          )}
        />
        {closing ? <Text tone="inkSoft">{closing}</Text> : null}
      </Column>
      {suggested.length > 0 && <SuggestionList names={suggested} onPick={asking.suggest} />}
      {reading && <NextSteps reading={reading} asking={asking} />}
      {citations.length > 0 && (
        <Card flush>
          <FirstFew
            items={citations}
            atFirst={4}
            render={(citation, index) => (
              <CitationRow key={index} citation={citation} record={cited[citation.recordId]} />
            )}
          />
        </Card>
      )}
      {basis ? (
        <Text kind="small" tone="inkQuiet">
          {basis}
        </Text>
      ) : null}
    </Column>
  )
}
