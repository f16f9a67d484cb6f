import { isLiving } from '@broodbook/domain/hives'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { CHANGE_ICONS } from '@/core/events'
import { fullName } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { useJournalSnapshot } from '@/core/session'
import { Card, Loaded, MenuRow, Page, Screen } from '@/core/ui'
import { DeathForm, SaleForm } from './EndingForm'
import { MergeForm } from './MergeForm'
import { MoveForm } from './MoveForm'
import { RestockForm } from './RestockForm'
import { SplitForm } from './SplitForm'
import { readSurroundings, type Surroundings } from './surroundings'
import { useText } from './useText'

const FOR_A_COLONY = ['split', 'merge', 'requeen', 'moved', 'sold', 'died'] as const
const FOR_AN_EMPTY_HIVE = ['restocked', 'moved'] as const

type ColonyChange = (typeof FOR_A_COLONY | typeof FOR_AN_EMPTY_HIVE)[number]

const FORMS = {
  split: SplitForm,
  merge: MergeForm,
  moved: MoveForm,
  died: DeathForm,
  sold: SaleForm,
  restocked: RestockForm,
}

export function NewChange({ hiveId }: { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], (db) => readSurroundings(db, hiveId))
  const [chosen, setChosen] = useState<keyof typeof FORMS>()
  const Form = chosen && FORMS[chosen]

  function choose(change: ColonyChange): void {
    if (change === 'requeen') router.replace(routes.newQueen(hiveId, { requeen: '1' }))
    else setChosen(change)
  }

  return (
    <Loaded query={query}>
      {(found) => (Form ? <Form {...found} /> : <ChangeMenu {...found} onChoose={choose} />)}
    </Loaded>
  )
}

type MenuProps = Surroundings & { onChoose(change: ColonyChange): void }

function ChangeMenu({ hive, others, apiaries, onChoose }: MenuProps): ReactNode {
  const t = useText()
  const term = useTerms()
  const obstacles: Partial<Record<ColonyChange, string | false>> = {
    merge: others.length === 0 && t('merge.needsHive'),
    moved: apiaries.length < 2 && t('moved.needsApiary'),
  }
  return (
    <Screen title={term('eventKind.colonyChange')} subtitle={fullName(hive)}>
      <Page>
        <Card flush>
          {(isLiving(hive.status) ? FOR_A_COLONY : FOR_AN_EMPTY_HIVE).map((change) => (
            <MenuRow
              key={change}
              icon={CHANGE_ICONS[change]}
              title={t(`${change}.title`)}
              detail={obstacles[change] || t(`${change}.detail`)}
              tone={obstacles[change] ? 'inkQuiet' : undefined}
              onPress={obstacles[change] ? undefined : () => onChoose(change)}
            />
          ))}
        </Card>
      </Page>
    </Screen>
  )
}
