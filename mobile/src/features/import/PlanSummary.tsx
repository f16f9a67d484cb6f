import { sortByName } from '@broodbook/domain/hives'
import { sheetPhrases, type ImportPlan, type SheetKind } from '@broodbook/domain/spreadsheet'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { Section } from '@/core/ui'
import { SampleRow } from './SampleRow'
import { Tally } from './Tally'
import { useText } from './useText'

const NAMES_SHOWN = 12

interface Props {
  kind: SheetKind
  plan: ImportPlan
  leftOut: number
}

function someNames(named: { name: string }[]): string {
  const names = sortByName(named).map(({ name }) => name)
  return names.slice(0, NAMES_SHOWN).join(', ') + (names.length > NAMES_SHOWN ? ', …' : '')
}

export function PlanSummary({ kind, plan, leftOut }: Props): ReactNode {
  const t = useText()
  const format = useFormats()
  const say = sheetPhrases[usePreferences().locale]
  const { apiary, hive, inspection, event } = plan.records
  const latest = plan.rows.at(-1)
  const days = new Set(
    [plan.rows[0], latest].flatMap((row) => (row?.at ? format.date(row.at) : [])),
  )

  return (
    <>
      <Section title={t(latest ? 'willAdd' : 'nothingNew')}>
        <Tally
          lines={[
            {
              title: say(`sheet.${kind}`),
              count: inspection.length + event.length,
              detail: [...days].join(' – '),
            },
            { title: t('newHives'), count: hive.length, detail: someNames(hive) },
            { title: t('newApiaries'), count: apiary.length, detail: someNames(apiary) },
            {
              title: t('alreadyThere.title'),
              detail: t('alreadyThere.detail'),
              count: plan.alreadyThere,
              tone: 'inkQuiet',
            },
            {
              title: t('leftOut.title'),
              detail: t('leftOut.detail'),
              count: leftOut,
              tone: 'attention',
            },
          ]}
        />
      </Section>
      {latest && (
        <Section title={t('sample', { line: latest.line })}>
          <SampleRow kind={kind} row={latest} />
        </Section>
      )}
    </>
  )
}
