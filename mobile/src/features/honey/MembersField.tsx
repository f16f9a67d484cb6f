import { haulsOf, markEstimate, type Traced } from '@broodbook/domain/honey'
import { dotted } from '@broodbook/domain/language'
import { difference } from 'es-toolkit/array/difference'
import { union } from 'es-toolkit/array/union'
import { uniq } from 'es-toolkit/array/uniq'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { useMemo, useState, type ReactNode } from 'react'
import { Field, Opener, type Binding } from '@/core/forms'
import { useHoneyText, useHoneyWording } from '@/core/honey'
import { useCommonText, useFormats } from '@/core/i18n'
import { space } from '@/core/theme'
import { Button, Card, Column, Cover, List, Notice, Row, Text, Tick } from '@/core/ui'
import { sourceRows, type SourceRow } from './sourceRows'

const MOST_HAULS_NAMED = 4

interface Props extends Binding<string[]> {
  offered: Traced[]
  members: Traced[]
}

export function MembersField({ members, ...choice }: Props): ReactNode {
  const t = useHoneyText()
  const format = useFormats()
  const { say } = useHoneyWording()
  const [open, setOpen] = useState(false)
  const field = { label: t('lot.members'), error: choice.error }
  const count = uniq(members.map(({ hiveId }) => hiveId)).length
  const text = count > 0 ? say('hives', { count }) : t('lot.noneChosen')
  const hauls = haulsOf(members).map(({ place, day }) => dotted(place.name, format.day(day)))

  return (
    <Field {...field}>
      <Opener
        {...field}
        text={text}
        empty={count === 0}
        icon={ListChecks}
        onPress={() => setOpen(true)}
      />
      {count > 0 && (
        <Text kind="small" tone="inkSoft" numberOfLines={MOST_HAULS_NAMED}>
          {hauls.join('\n')}
        </Text>
      )}
      {choice.offered.length === 0 && <Notice message={t('lot.noneLoose')} />}
      {open && <MemberList {...choice} title={text} onClose={() => setOpen(false)} />}
    </Field>
  )
}

/** An apiary's day is ticked as a whole, or hive by hive. */
function MemberList(props: Omit<Props, 'members'> & { title: string; onClose(): void }): ReactNode {
  const { offered, value, onChange, title, onClose } = props
  const common = useCommonText()
  const format = useFormats()
  const { takenIn } = useHoneyWording()
  const chosen = new Set(value)
  const rows = useMemo(() => sourceRows(haulsOf(offered).reverse()), [offered])

  function render({ haul, portion }: SourceRow): ReactNode {
    const ids = (portion ? [portion] : haul.portions).map(({ id }) => id)
    const checked = ids.every((id) => chosen.has(id))
    const detail = portion
      ? dotted(
          takenIn(portion),
          portion.honeyKg !== null &&
            markEstimate(format.weight(portion.honeyKg), portion.isEstimate === true),
        )
      : format.day(haul.day)
    return (
      <Column style={portion && { paddingLeft: space.xl }}>
        <Card
          checked={checked}
          onPress={() => onChange(checked ? difference(value, ids) : union(value, ids))}
        >
          <Row gap="m">
            <Tick checked={checked} />
            <Column gap="hair" grow>
              <Text kind={portion ? 'strong' : 'lead'}>{portion?.hiveName ?? haul.place.name}</Text>
              <Text kind="small" tone="inkSoft">
                {detail}
              </Text>
            </Column>
          </Row>
        </Card>
      </Column>
    )
  }

  return (
    <Cover
      title={title}
      onClose={onClose}
      footer={<Button label={common('done')} onPress={onClose} grow />}
    >
      <List items={rows} keyOf={({ key }) => key} render={render} />
    </Cover>
  )
}
