import {
  describeProblem,
  readSheet,
  sheetPhrases,
  suggestChoices,
  type Table,
} from '@broodbook/domain/spreadsheet'
import { sortBy } from 'es-toolkit/array/sortBy'
import { useMemo, useState, type ReactNode } from 'react'
import { ChoiceField } from '@/core/forms'
import { useServices } from '@/core/services'
import { useAccount, useJournalSnapshot, usePreferences } from '@/core/session'
import { Card, List, Loaded, Notice, SectionTitle, Text } from '@/core/ui'
import { ApiaryChoice } from './ApiaryChoice'
import { ColumnChoices } from './ColumnChoices'
import { importRows, previewRows } from './importRows'
import { PlanSummary } from './PlanSummary'
import { PreviewScreen, type PreviewProps } from './PreviewScreen'
import { useText } from './useText'

export function SheetPreview({ table, ...frame }: PreviewProps & { table: Table }): ReactNode {
  const t = useText()
  const { journal } = useAccount()
  const { newId } = useServices()
  const { locale, unitWeight } = usePreferences()
  const [choices, setChoices] = useState(() => suggestChoices(table.headers, unitWeight))
  const [apiary, setApiary] = useState<string>()

  const sheet = useMemo(() => readSheet(table, choices, locale), [table, choices, locale])
  const rows = { kind: choices.kind, rows: sheet.rows, apiary, apiaryForStrays: t('strays'), newId }
  const plan = useJournalSnapshot([choices, apiary], (db) => previewRows(db, rows))
  const problems = sortBy([...sheet.problems, ...(plan.data?.problems ?? [])], ['line'])
  const count = plan.data?.rows.length ?? 0

  return (
    <PreviewScreen
      {...frame}
      label={count === 0 ? t('add') : t(problems.length > 0 ? 'addGoodRows' : 'addRows', { count })}
      ready={count > 0}
      add={(onProgress) => importRows(journal, rows, onProgress)}
    >
      <List
        header={
          <>
            {sheet.questions.map(({ about, text, options }) => (
              <ChoiceField
                key={about}
                label={text}
                options={options}
                value={choices[about] ?? null}
                onChange={(answer) => setChoices({ ...choices, [about]: answer })}
              />
            ))}
            {sheet.waitingFor.length > 0 && <Notice status="attention" message={t('waiting')} />}
            <ColumnChoices table={table} choices={choices} onChange={setChoices} />
            {sheet.rows.some((row) => !row.apiary) && (
              <ApiaryChoice value={apiary} onChange={setApiary} />
            )}
            {sheet.waitingFor.length === 0 && (
              <Loaded query={plan}>
                {(planned) => (
                  <PlanSummary kind={choices.kind} plan={planned} leftOut={problems.length} />
                )}
              </Loaded>
            )}
            {problems.length > 0 && <SectionTitle title={t('leftOut.title')} />}
          </>
        }
        items={problems}
        keyOf={({ line }) => String(line)}
        render={(problem) => (
          <Card>
            <Text kind="label" tone="attention">
              {sheetPhrases[locale]('line', { line: problem.line })}
            </Text>
            <Text>{describeProblem(problem, locale)}</Text>
          </Card>
        )}
      />
    </PreviewScreen>
  )
}
