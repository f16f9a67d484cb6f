import type { Apiary } from '@broodbook/domain/records'
import { router } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import type { HiveView } from '@/core/data'
import { useHives } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { findRecord } from '@/core/journal'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import {
  Button,
  EmptyPrompt,
  HiveIcon,
  IconButton,
  Loaded,
  Pill,
  Screen,
  Section,
  SectionTitle,
  Text,
} from '@/core/ui'
import {
  HiveTiles,
  SelectionFooter,
  StopSelecting,
  useTilesInRow,
  useYard,
  useYardText,
  ViewSwitch,
  YardList,
  type ActionsFor,
} from '@/core/yard'
import { RestNotice } from './Resting'
import { useText } from './useText'

interface Slots {
  /** Above the hives, except while selecting. Every line pushes a tile off the first screen. */
  above(apiary: Apiary): ReactNode
  below(apiary: Apiary): ReactNode
  /** Beside Edit in the header, once the apiary has living hives. */
  actions: ReactNode
  /** The main button of an apiary with living hives. */
  mainAction: ReactNode
  actionsFor: ActionsFor
}

export function ApiaryScreen({ apiaryId, ...slots }: Slots & { apiaryId: string }): ReactNode {
  const apiary = useJournalQuery(['apiary', apiaryId], (db) => findRecord(db, 'apiary', apiaryId))
  const hives = useHives(apiaryId)
  return (
    <Loaded query={apiary}>
      {(found) => (
        <Loaded query={hives}>{(all) => <WithHives apiary={found} all={all} {...slots} />}</Loaded>
      )}
    </Loaded>
  )
}

function WithHives({
  apiary,
  all,
  ...slots
}: Slots & { apiary: Apiary; all: HiveView[] }): ReactNode {
  const t = useText()
  const say = useYardText()
  const term = useTerms()
  const tilesInRow = useTilesInRow()
  const yard = useYard({ apiaryId: apiary.id, all })
  const count = yard.hives.length
  const addHive = { icon: Plus, onPress: () => router.navigate(routes.newHive(apiary.id)) }

  const looking = {
    subtitle: t('hives', { count }),
    actions: (
      <>
        <IconButton
          icon={Pencil}
          label={t('edit')}
          onPress={() => router.navigate(routes.editApiary(apiary.id))}
        />
        {count > 0 && slots.actions}
      </>
    ),
    footer: (
      <>
        {count > 1 && (
          <Button label={say('select')} look="secondary" onPress={yard.ticking.start} />
        )}
        {count > 0 ? slots.mainAction : <Button {...addHive} label={t('addHive')} grow />}
      </>
    ),
  }
  const selecting = {
    subtitle: say('selected', { count: yard.ticking.value.length, total: count }),
    actions: <StopSelecting />,
    footer: <SelectionFooter yard={yard} actionsFor={slots.actionsFor} />,
  }

  return (
    <Screen title={apiary.name} {...(yard.ticking.isOn ? selecting : looking)}>
      <YardList
        yard={yard}
        cardsInRow={tilesInRow}
        renderCards={(row) => <HiveTiles hives={row} yard={yard} />}
        header={
          <>
            <RestNotice apiary={apiary} />
            {!yard.ticking.isOn && slots.above(apiary)}
            <SectionTitle
              title={t('hivesTitle')}
              action={
                count > 0 && (
                  <>
                    {!yard.ticking.isOn && (
                      <Pill {...addHive} label={term('record.hive')} spoken={t('addHive')} />
                    )}
                    {yard.hasTable && <ViewSwitch yard={yard} usual="tiles" />}
                  </>
                )
              }
            />
          </>
        }
        empty={
          <EmptyPrompt icon={HiveIcon} title={t('noHives.title')} message={t('noHives.message')} />
        }
        footer={
          <>
            {apiary.notes ? (
              <Section title={t('form.notes')}>
                <Text tone="inkSoft">{apiary.notes}</Text>
              </Section>
            ) : null}
            {slots.below(apiary)}
          </>
        }
      />
    </Screen>
  )
}
