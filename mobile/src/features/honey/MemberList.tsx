import { searchByName } from '@broodbook/domain/hives'
import { haulsOf, markEstimate, type Traced } from '@broodbook/domain/honey'
import { dotted } from '@broodbook/domain/language'
import { difference } from 'es-toolkit/array/difference'
import { orderBy } from 'es-toolkit/array/orderBy'
import { union } from 'es-toolkit/array/union'
import { useMemo, useState, type ReactNode } from 'react'
import { FEW_TO_CHOOSE, SearchBox, type Binding } from '@/core/forms'
import { useHoneyText, useHoneyWording } from '@/core/honey'
import { useCommonText, useFormats } from '@/core/i18n'
import { space } from '@/core/theme'
import { Button, Card, Column, Cover, List, Notice, Row, Text, Tick } from '@/core/ui'
import { countHives } from './countHives'
import { Foldable } from './Foldable'
import { useSourceRows, type SourceRow } from './useSourceRows'

interface Props extends Binding<string[]> {
  offered: Traced[]
  title: string
  onClose(): void
}

/** An apiary's day is ticked as a whole, or hive by hive. */
export function MemberList({ offered, value, onChange, title, onClose }: Props): ReactNode {
  const t = useHoneyText()
  const common = useCommonText()
  const [search, setSearch] = useState('')
  const hauls = useMemo(() => {
    const found = searchByName(offered, search, (one) => `${one.hiveName} ${one.place.name}`)
    return orderBy(haulsOf(found), ['day'], ['desc'])
  }, [offered, search])
  const rows = useSourceRows(hauls)
  const hasMany = offered.length > FEW_TO_CHOOSE

  return (
    <Cover
      title={title}
      onClose={onClose}
      footer={
        <>
          {hasMany && (
            <Button label={t('lot.chooseNone')} look="secondary" onPress={() => onChange([])} />
          )}
          <Button label={common('done')} onPress={onClose} grow />
        </>
      }
    >
      {hasMany && (
        <Column style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
          <SearchBox value={search} onChange={setSearch} />
        </Column>
      )}
      <List
        items={rows}
        keyOf={({ key }) => key}
        getItemType={({ portion }) => (portion ? 'hive' : 'apiary')}
        render={(row) => (
          <Foldable row={row}>
            <Member row={row} value={value} onChange={onChange} />
          </Foldable>
        )}
        empty={search ? <Notice message={t('lot.noMatch')} /> : null}
      />
    </Cover>
  )
}

function Member({ row, value, onChange }: Binding<string[]> & { row: SourceRow }): ReactNode {
  const { haul, portion } = row
  const t = useHoneyText()
  const format = useFormats()
  const { say, takenIn } = useHoneyWording()
  const own = portion ? [portion] : haul.portions
  const ids = own.map(({ id }) => id)
  const ticked = own.filter(({ id }) => value.includes(id))
  const checked = ticked.length === own.length
  const detail = portion
    ? dotted(
        takenIn(portion),
        portion.honeyKg !== null &&
          markEstimate(format.weight(portion.honeyKg), portion.isEstimate === true),
      )
    : dotted(
        format.day(haul.day),
        say('hives', { count: countHives(own) }),
        !checked && ticked.length > 0 && t('lot.someChosen', { count: countHives(ticked) }),
      )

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
