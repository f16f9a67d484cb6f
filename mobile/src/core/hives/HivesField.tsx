import { searchByName } from '@broodbook/domain/hives'
import { xor } from 'es-toolkit/array/xor'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { useState, type ReactNode } from 'react'
import { useNameList } from '@/core/events'
import { FEW_TO_CHOOSE, Field, Opener, SearchBox } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { space } from '@/core/theme'
import { Button, Card, Column, Cover, List, Notice, Row, Text, Tick } from '@/core/ui'
import { fullName, spansApiaries } from './options'
import { TickHelpers } from './TickHelpers'
import type { HiveChoice } from './useHiveChoice'
import { useText } from './useText'

const MAX_NAMES = 4

export function HivesField(choice: HiveChoice): ReactNode {
  const { hives, value, chosen } = choice
  const t = useText()
  const common = useCommonText()
  const namesOf = useNameList(MAX_NAMES)
  const [open, setOpen] = useState(false)
  const label = common('tabs.hives')
  const hasAll = value.length === hives.length
  const text = hasAll
    ? t('chosen.all', { count: hives.length })
    : t('chosen.some', { count: value.length, total: hives.length })

  return (
    <Field label={label} hint={hasAll ? undefined : namesOf(chosen)}>
      <Opener
        label={label}
        text={text}
        empty={value.length === 0}
        icon={ListChecks}
        onPress={() => setOpen(true)}
      />
      {open && <HiveList {...choice} title={text} onClose={() => setOpen(false)} />}
    </Field>
  )
}

function HiveList(props: HiveChoice & { title: string; onClose(): void }): ReactNode {
  const { hives, value, onChange, title, onClose } = props
  const t = useText()
  const common = useCommonText()
  const [search, setSearch] = useState('')
  const nameOf = spansApiaries(hives) ? fullName : ({ name }: { name: string }) => name
  const found = searchByName(hives, search, nameOf)
  return (
    <Cover
      title={title}
      onClose={onClose}
      footer={
        <>
          <TickHelpers hives={found} value={value} onChange={onChange} />
          <Button label={common('done')} onPress={onClose} grow />
        </>
      }
    >
      {hives.length > FEW_TO_CHOOSE && (
        <Column style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
          <SearchBox value={search} onChange={setSearch} />
        </Column>
      )}
      <List
        items={found}
        keyOf={({ id }) => id}
        render={(hive) => (
          <Card checked={value.includes(hive.id)} onPress={() => onChange(xor(value, [hive.id]))}>
            <Row gap="m">
              <Tick checked={value.includes(hive.id)} />
              <Text kind="lead">{nameOf(hive)}</Text>
            </Row>
          </Card>
        )}
        empty={<Notice message={t('noMatch')} />}
      />
    </Cover>
  )
}
