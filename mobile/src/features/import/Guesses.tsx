import { hasNoValue, type Guess } from '@broodbook/domain/importing'
import { dotted } from '@broodbook/domain/language'
import { uniq } from 'es-toolkit/array/uniq'
import Check from 'lucide-react-native/icons/check'
import Columns from 'lucide-react-native/icons/columns-3'
import Rows from 'lucide-react-native/icons/rows-3'
import WholeWord from 'lucide-react-native/icons/whole-word'
import type { ReactNode } from 'react'
import { Button, Fold, Section } from '@/core/ui'
import { GuessField, type Answering } from './GuessField'
import { useText } from './useText'

const TOPICS = [
  { topic: 'file', icon: Rows },
  { topic: 'columns', icon: Columns },
  { topic: 'words', icon: WholeWord },
] as const

const ANSWERS_IN_SUMMARY = 8

interface Props {
  guesses: Guess[]
  onAnswer: Answering
}

/** The doubtful guesses. `open` are those that the keeper has yet to answer or confirm. */
export function Doubts({ guesses, open, onAnswer }: Props & { open: Guess[] }): ReactNode {
  const t = useText()
  const doubts = guesses.filter(({ doubtful }) => doubtful)
  const preselected = open.filter((guess) => !hasNoValue(guess))
  if (doubts.length === 0) return null
  return (
    <Section title={t('check.title')}>
      {doubts.map((guess) => (
        <GuessField key={guess.key} guess={guess} onAnswer={onAnswer} />
      ))}
      {preselected.length > 0 && (
        <Button
          label={t('check.confirm')}
          look="secondary"
          icon={Check}
          onPress={() => onAnswer(preselected)}
        />
      )}
    </Section>
  )
}

function summaryOf(guesses: Guess[]): string {
  const labels = guesses.map(
    ({ options, value }) => options.find((one) => one.value === value)?.label,
  )
  return dotted(...uniq(labels).slice(0, ANSWERS_IN_SUMMARY))
}

export function OtherGuesses({ guesses, onAnswer }: Props): ReactNode {
  const t = useText()
  const sure = guesses.filter(({ doubtful }) => !doubtful)
  if (sure.length === 0) return null
  return (
    <Section title={t('topic.title')}>
      {TOPICS.map(({ topic, icon }) => {
        const some = sure.filter((guess) => guess.topic === topic)
        if (some.length === 0) return null
        return (
          <Fold key={topic} icon={icon} title={t(`topic.${topic}`)} detail={summaryOf(some)}>
            {some.map((guess) => (
              <GuessField key={guess.key} guess={guess} onAnswer={onAnswer} />
            ))}
          </Fold>
        )
      })}
    </Section>
  )
}
