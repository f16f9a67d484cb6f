import type { Guess } from '../importing'
import { shortened } from '../language'
import { plain, type Column } from '../spreadsheet'
import { headerOf, type Reading } from './reading'

/** A column of free text has a word for every row. Those after these go to the note unasked. */
const UNKNOWN_WORDS_SHOWN = 20
const KEPT = 'kept'

/** Returns undefined for a word that has no meaning among the options, and goes to the note. */
export type AskMeaning = (
  word: string,
  guess: Pick<Guess, 'value' | 'doubtful'>,
) => string | undefined

export function meaningAsker(
  column: Column,
  options: Guess['options'],
  reading: Reading,
): AskMeaning {
  const { ask, t } = reading
  let unknownWords = 0
  return (word, { value = KEPT, doubtful }) => {
    if (value === KEPT && ++unknownWords > UNKNOWN_WORDS_SHOWN) return
    const answer = ask({
      key: `word ${column} ${plain(word)}`,
      topic: 'words',
      question: t('ask.word', { text: shortened(word), column: headerOf(column, reading) }),
      options: [...options, { value: KEPT, label: t('use.kept') }],
      value,
      doubtful,
    })
    return answer === KEPT ? undefined : answer
  }
}
