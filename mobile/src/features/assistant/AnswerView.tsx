import type { Suggestion } from '@broodbook/domain/assistant'
import type { ChatMessage } from '@broodbook/domain/records'
import { useMemo, type ReactNode } from 'react'
import { Card, Column, Row, Text } from '@/core/ui'
import { answerParts } from './answerParts'
import { CitationRow } from './CitationRow'
import type { CitedRecords } from './citedRecords'
import { FirstFew } from './FirstFew'
import { SuggestionList } from './Suggestions'

interface Props {
  message: ChatMessage
  cited: CitedRecords
  onPick(name: Suggestion): void
}

export function AnswerView({ message, cited, onPick }: Props): ReactNode {
  const { citations, basis } = message
  const { opening, items, closing, offers } = useMemo(() => answerParts(message), [message])
  return (
    <Column>
      <Column gap="xs">
        <Text kind={items.length > 0 ? 'strong' : 'body'} selectable>
          {opening}
        </Text>
        <FirstFew
          items={items}
          atFirst={5}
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
      {offers.length > 0 && <SuggestionList names={offers} onPick={onPick} />}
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
