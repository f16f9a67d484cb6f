import type { Member } from '@broodbook/domain/acts'
import type { ImportPlan } from '@broodbook/domain/importing'
import { dateOf } from '@broodbook/domain/records'
import { SHEET_NAMES, sheetOf, sheetPhrases } from '@broodbook/domain/spreadsheet'
import { groupBy } from 'es-toolkit/array/groupBy'
import { uniq } from 'es-toolkit/array/uniq'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { Section } from '@/core/ui'
import { newPhotosOf } from './importWithPhotos'
import { sizeOfPlan } from './runImport'
import { someNames } from './someNames'
import { Tally } from './Tally'
import { useText } from './useText'

const DATED_SHEETS = SHEET_NAMES.filter((sheet) => sheet !== 'apiaries' && sheet !== 'hives')

export function PlanSummary({ plan, leftOut }: { plan: ImportPlan; leftOut: number }): ReactNode {
  const t = useText()
  const format = useFormats()
  const say = sheetPhrases[usePreferences().locale]
  const { apiary, hive } = plan.records
  const added = groupBy(plan.added, ({ type, record }) => sheetOf(type, record))

  function periodOf(members: Member[] = []): string {
    const dates = members.map(({ type, record }) => dateOf(type, record)).sort()
    return uniq([dates[0], dates.at(-1)].map((date) => date && format.date(date))).join(' – ')
  }

  return (
    <Section title={t(sizeOfPlan(plan) > 0 ? 'willAdd' : 'nothingNew')}>
      <Tally
        lines={[
          ...DATED_SHEETS.map((sheet) => ({
            title: say(`sheet.${sheet}`),
            count: added[sheet]?.length ?? 0,
            detail: periodOf(added[sheet]),
          })),
          { title: t('photos'), count: newPhotosOf(plan).length },
          { title: t('newHives'), count: hive.length, detail: someNames(hive) },
          { title: t('newApiaries'), count: apiary.length, detail: someNames(apiary) },
          { title: t('filled.title'), detail: t('filled.detail'), count: plan.fills.length },
          {
            title: t('alreadyThere.title'),
            detail: t('alreadyThere.detail'),
            count: plan.alreadyThere,
            tone: 'inkQuiet',
          },
          {
            title: t('outcome.leftOut'),
            detail: t('leftOutAdvice'),
            count: leftOut,
            tone: 'attention',
          },
        ]}
      />
    </Section>
  )
}
