import { router } from 'expo-router'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Search from 'lucide-react-native/icons/search'
import SearchX from 'lucide-react-native/icons/search-x'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState, type ReactNode } from 'react'
import type { HiveView } from '@/core/data'
import { TextBox } from '@/core/forms'
import { useHives } from '@/core/hives'
import { useCommonText } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { space } from '@/core/theme'
import { useNow } from '@/core/time'
import {
  Column,
  EmptyPrompt,
  Fab,
  HiveIcon,
  IconButton,
  Loaded,
  Page,
  Pill,
  Row,
  TabScreen,
} from '@/core/ui'
import {
  SelectionFooter,
  StopSelecting,
  useYard,
  useYardText,
  ViewSwitch,
  YardList,
  type ActionsFor,
} from '@/core/yard'
import { EVERY_HIVE, selectHives } from './filters'
import { FilterSheet } from './FilterSheet'
import { HiveCard, type HiveCardProps } from './HiveCard'
import { QuickFilters } from './QuickFilters'
import { useSelection } from './useSelection'
import { useText } from './useText'

type Slots = Pick<HiveCardProps, 'Readings'> & { actionsFor: ActionsFor }

const addHive = (): void => router.navigate(routes.newHive())

export function HivesScreen(slots: Slots): ReactNode {
  const t = useText()
  const common = useCommonText()
  const hives = useHives()
  if (hives.data?.length) return <Overview hives={hives.data} {...slots} />
  return (
    <TabScreen title={common('tabs.hives')}>
      <Page syncs>
        <Loaded query={hives}>
          {() => (
            <EmptyPrompt
              icon={HiveIcon}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('add'), onPress: addHive }}
            />
          )}
        </Loaded>
      </Page>
    </TabScreen>
  )
}

function Overview({ hives, Readings, actionsFor }: Slots & { hives: HiveView[] }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const say = useYardText()
  const [selection, change] = useSelection(hives)
  const [searching, setSearching] = useState(false)
  const [filtering, setFiltering] = useState(false)
  const shown = selectHives(hives, selection, useNow())
  const yard = useYard({ all: hives, shown })
  const { ticking } = yard

  function toggleSearch(): void {
    change({ search: '' })
    setSearching(!searching)
  }

  return (
    <TabScreen
      title={common('tabs.hives')}
      footer={ticking.isOn && <SelectionFooter yard={yard} actionsFor={actionsFor} />}
      actions={
        <>
          <IconButton
            icon={searching ? SearchX : Search}
            label={t('search')}
            onPress={toggleSearch}
          />
          <IconButton
            icon={SlidersHorizontal}
            label={t('filter.title')}
            onPress={() => setFiltering(true)}
          />
          {ticking.isOn && <StopSelecting />}
        </>
      }
    >
      {searching && (
        <Column style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
          <TextBox
            label={t('searchByName')}
            placeholder={t('searchByName')}
            autoFocus
            autoCorrect={false}
            value={selection.search}
            onChange={(search) => change({ search })}
          />
        </Column>
      )}
      <QuickFilters
        hives={hives}
        selection={selection}
        onChange={change}
        sortedByColumn={yard.isTable && yard.order !== null}
      />
      <YardList
        yard={yard}
        cardsInRow={1}
        renderCards={([hive]) =>
          hive && <HiveCard hive={hive} Readings={Readings} {...ticking.controlOf(hive)} />
        }
        header={
          yard.hasTable && (
            <Row justify="space-between" wrap>
              <ViewSwitch yard={yard} usual="list" />
              {!ticking.isOn && yard.hives.length > 1 && (
                <Pill icon={CircleCheck} label={say('select')} onPress={ticking.start} />
              )}
            </Row>
          )
        }
        empty={
          <EmptyPrompt
            icon={SearchX}
            title={t('noMatch.title')}
            message={t('noMatch.message')}
            action={{
              label: t('noMatch.action'),
              look: 'secondary',
              onPress: () => change(EVERY_HIVE),
            }}
          />
        }
      />
      {!ticking.isOn && <Fab label={t('add')} onPress={addHive} />}
      {filtering && (
        <FilterSheet
          filters={selection}
          matches={shown.length}
          onChange={change}
          onClose={() => setFiltering(false)}
        />
      )}
    </TabScreen>
  )
}
