import { xor } from 'es-toolkit/array/xor'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { useState, type ReactNode } from 'react'
import { Field, Opener } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { Button, Card, Cover, Icon, List, Row, Text } from '@/core/ui'
import type { HiveChoice } from './useHiveChoice'
import { useText } from './useText'

export function HivesField({ hives, value, onChange }: HiveChoice): ReactNode {
  const t = useText()
  const common = useCommonText()
  const [open, setOpen] = useState(false)
  const label = common('tabs.hives')
  const isAll = value.length === hives.length
  const text = isAll
    ? t('chosen.all', { count: hives.length })
    : t('chosen.some', { count: value.length, total: hives.length })

  return (
    <Field label={label}>
      <Opener
        label={label}
        text={text}
        empty={value.length === 0}
        icon={ListChecks}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Cover
          title={text}
          onClose={() => setOpen(false)}
          footer={
            <>
              <Button
                label={t(isAll ? 'chooseNone' : 'chooseAll')}
                look="secondary"
                onPress={() => onChange(isAll ? [] : hives.map(({ id }) => id))}
              />
              <Button label={common('done')} onPress={() => setOpen(false)} grow />
            </>
          }
        >
          <List
            items={hives}
            keyOf={({ id }) => id}
            render={({ id, name }) => (
              <Card checked={value.includes(id)} onPress={() => onChange(xor(value, [id]))}>
                <Row gap="m">
                  <Icon of={value.includes(id) ? CircleCheck : Circle} size="iconLarge" />
                  <Text kind="lead">{name}</Text>
                </Row>
              </Card>
            )}
          />
        </Cover>
      )}
    </Field>
  )
}
