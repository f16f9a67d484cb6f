import { isLiving } from '@broodbook/domain/hives'
import type { Apiary } from '@broodbook/domain/records'
import { chunk } from 'es-toolkit/array/chunk'
import { partition } from 'es-toolkit/array/partition'
import { router } from 'expo-router'
import Archive from 'lucide-react-native/icons/archive'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import Snowflake from 'lucide-react-native/icons/snowflake'
import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import type { HiveView } from '@/core/data'
import { useHives } from '@/core/hives'
import { findRecord } from '@/core/journal'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import {
  Button,
  Column,
  EmptyPrompt,
  IconButton,
  List,
  Loaded,
  Notice,
  Screen,
  SectionTitle,
  Text,
} from '@/core/ui'
import { HiveTiles } from './HiveTiles'
import { useText } from './useText'

/** On less, a chip would break in the middle of a word. */
const WIDTH_FOR_TWO_TILES = 330

interface Slots {
  weather(apiary: Apiary): ReactNode
  tasks: ReactNode
  /** Beside Edit in the header, once the apiary has living hives. */
  actions: ReactNode
  /** The main button of an apiary with living hives. */
  mainAction: ReactNode
}

export function ApiaryScreen({ apiaryId, ...slots }: Slots & { apiaryId: string }): ReactNode {
  const apiary = useJournalQuery(['apiary', apiaryId], (db) => findRecord(db, 'apiary', apiaryId))
  const hives = useHives(apiaryId)
  return (
    <Loaded query={apiary}>
      {(found) => (
        <Loaded query={hives}>{(all) => <Yard apiary={found} hives={all} {...slots} />}</Loaded>
      )}
    </Loaded>
  )
}

function Yard({
  apiary,
  hives,
  ...slots
}: Slots & { apiary: Apiary; hives: HiveView[] }): ReactNode {
  const t = useText()
  const { width, fontScale } = useWindowDimensions()
  const columns = width / fontScale < WIDTH_FOR_TWO_TILES ? 1 : 2
  const [living, gone] = partition(hives, (hive) => isLiving(hive.status))
  const count = living.length
  return (
    <Screen
      title={apiary.name}
      subtitle={t('hives', { count })}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('edit')}
            onPress={() => router.navigate(routes.editApiary(apiary.id))}
          />
          {count > 0 && slots.actions}
        </>
      }
      footer={
        <>
          <Button
            label={t('addHive')}
            icon={Plus}
            look={count > 0 ? 'secondary' : 'primary'}
            grow={count === 0}
            onPress={() => router.navigate(routes.newHive(apiary.id))}
          />
          {count > 0 && slots.mainAction}
        </>
      }
    >
      <List
        syncs
        items={[...chunk(living, columns), ...chunk(gone, columns)]}
        keyOf={(row) => row.map(({ id }) => id).join()}
        render={(row) => (
          <Column>
            {row[0] === gone[0] && <SectionTitle title={t('goneTitle')} />}
            <HiveTiles hives={row} columns={columns} />
          </Column>
        )}
        header={
          <>
            {apiary.winterRest && <Notice icon={Snowflake} message={t('winterRestNotice')} />}
            {apiary.notes ? <Text tone="inkSoft">{apiary.notes}</Text> : null}
            {slots.weather(apiary)}
            <SectionTitle title={t('hivesTitle')} />
          </>
        }
        empty={
          <EmptyPrompt icon={Archive} title={t('noHives.title')} message={t('noHives.message')} />
        }
        footer={slots.tasks}
      />
    </Screen>
  )
}
