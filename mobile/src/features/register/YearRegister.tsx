import { actsIn, registerCsv, registerHtml } from '@broodbook/domain/register'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactNode } from 'react'
import { ShareButtons } from '@/core/documents'
import { PickerField } from '@/core/forms'
import { apiaryOptions } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { useJournalQuery, usePreferences } from '@/core/session'
import { List, Loaded, Notice, Pill, PillBar, Screen, useGap } from '@/core/ui'
import { ActCard } from './ActCard'
import { KeeperRow } from './KeeperRow'
import { readRegister } from './queries'
import { useRegisterWords, useText } from './useText'

const ALL = 'all'

export function YearRegister({ years }: { years: number[] }): ReactNode {
  const t = useText()
  const say = useRegisterWords()
  const term = useTerms()
  const { legalMarks } = usePreferences()
  const isWhole = useGap() === null
  const [chosenYear, setYear] = useState<number>()
  const [apiaryId, setApiaryId] = useState(ALL)
  const [onlyIncomplete, setOnlyIncomplete] = useState(false)

  const year = years.find((one) => one === chosenYear) ?? Math.max(...years)
  const register = useJournalQuery(['register', year, legalMarks], (db) =>
    readRegister(db, year, legalMarks),
  )
  const apiary = register.data?.find(({ id }) => id === apiaryId)
  const parts = apiary ? [apiary] : (register.data ?? [])
  const acts = parts.flatMap(actsIn)
  const incomplete = acts.filter(({ missing }) => missing.length > 0)
  const narrowing = {
    label: t(onlyIncomplete ? 'showAll' : 'onlyIncomplete'),
    onPress: () => setOnlyIncomplete(!onlyIncomplete),
  }

  return (
    <Screen
      title={say('title')}
      subtitle={register.data && say('treatments', { count: acts.length })}
      footer={
        <ShareButtons
          title={`${say('title')} ${year}`}
          html={(options) => registerHtml(year, parts, options)}
          csv={(options) => registerCsv(parts, options)}
          disabled={parts.length === 0}
        />
      }
    >
      <PillBar>
        {years.map((one) => (
          <Pill
            key={one}
            label={String(one)}
            selected={one === year}
            onPress={() => setYear(one)}
          />
        ))}
      </PillBar>
      <Loaded query={register}>
        {(all) => (
          <List
            syncs
            header={
              <>
                <KeeperRow />
                {all.length > 1 && (
                  <PickerField
                    label={term('record.apiary')}
                    options={[{ value: ALL, label: t('allApiaries') }, ...apiaryOptions(all)]}
                    value={apiary?.id ?? ALL}
                    onChange={setApiaryId}
                  />
                )}
                {incomplete.length === 0 ? (
                  isWhole &&
                  legalMarks && <Notice status="good" icon={CircleCheck} message={t('complete')} />
                ) : (
                  <Notice
                    status="attention"
                    icon={TriangleAlert}
                    message={t('incomplete', { count: incomplete.length })}
                    action={incomplete.length < acts.length ? narrowing : undefined}
                  />
                )}
              </>
            }
            items={onlyIncomplete && incomplete.length > 0 ? incomplete : acts}
            keyOf={({ first }) => first.id}
            render={(act) => <ActCard {...act} />}
          />
        )}
      </Loaded>
    </Screen>
  )
}
