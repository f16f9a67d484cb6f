import type { WholeJournal } from '@broodbook/domain/archive'
import {
  hasNoValue,
  openGuesses,
  previewImport,
  withAnswers,
  type Answers,
  type Source,
} from '@broodbook/domain/importing'
import { useMemo, useState, type ReactNode } from 'react'
import { readWholeJournal } from '@/core/journal'
import { useServices } from '@/core/services'
import { useAccount, useJournalSnapshot, usePreferences } from '@/core/session'
import { List, Loaded, Notice } from '@/core/ui'
import { FirstRecords, type DrawRecord } from './FirstRecords'
import { Doubts, OtherGuesses } from './Guesses'
import type { Answering } from './GuessField'
import { importWithPhotos } from './importWithPhotos'
import { PlanSummary } from './PlanSummary'
import { PreviewScreen, type PreviewProps } from './PreviewScreen'
import { ProblemCard } from './ProblemCard'
import { sizeOfPlan } from './runImport'
import { useText } from './useText'
import type { ZippedPhotos } from './zipContents'

interface Props extends PreviewProps {
  source: Source
  zipped?: ZippedPhotos
  drawRecord: DrawRecord
}

/** Shows what any source would add, and every guess that this rests on. */
export function SourcePreview(props: Props): ReactNode {
  const held = useJournalSnapshot(['import'], readWholeJournal)
  return <Loaded query={held}>{(journal) => <Preview {...props} held={journal} />}</Loaded>
}

function Preview({
  source,
  zipped,
  held,
  drawRecord,
  ...frame
}: Props & { held: WholeJournal }): ReactNode {
  const t = useText()
  const account = useAccount()
  const { newId, shrinkPhoto } = useServices()
  const preferences = usePreferences()
  const [answers, setAnswers] = useState<Answers>({})
  const answer: Answering = (given) => setAnswers((earlier) => withAnswers(earlier, given))

  const preview = useMemo(
    () =>
      previewImport(source, held, answers, { preferences, newId, now: new Date().toISOString() }),
    [source, held, answers, preferences, newId],
  )
  const { guesses, plan, problems } = preview
  const open = openGuesses(guesses, answers)
  const count = sizeOfPlan(plan)
  const action = count > 0 ? t('addRecords', { count }) : t('add')

  return (
    <PreviewScreen
      {...frame}
      label={open.length > 0 ? t('check.open', { count: open.length }) : action}
      ready={count > 0 && open.length === 0}
      add={(onProgress) =>
        importWithPhotos(account, { ...preview, name: frame.name, zipped, shrinkPhoto }, onProgress)
      }
    >
      <List
        header={
          <>
            <FirstRecords plan={plan} held={held} drawRecord={drawRecord} />
            <Doubts guesses={guesses} open={open} onAnswer={answer} />
            {guesses.some(hasNoValue) ? (
              <Notice status="attention" message={t('waiting')} />
            ) : (
              <PlanSummary
                plan={plan}
                leftOut={problems.filter(({ outcome }) => outcome === 'leftOut').length}
              />
            )}
            <OtherGuesses guesses={guesses} onAnswer={answer} />
          </>
        }
        items={[...problems.entries()]}
        keyOf={([index]) => String(index)}
        render={([index, problem]) => (
          <ProblemCard
            problem={problem}
            isFirst={problem.outcome !== problems[index - 1]?.outcome}
          />
        )}
      />
    </PreviewScreen>
  )
}
