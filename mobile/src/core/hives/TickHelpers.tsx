import { rangeToFill } from '@broodbook/domain/hives'
import { difference } from 'es-toolkit/array/difference'
import ListChecks from 'lucide-react-native/icons/list-checks'
import type { ReactNode } from 'react'
import type { Binding } from '@/core/forms'
import { Column, Pill, Row, Text } from '@/core/ui'
import { useText } from './useText'

/** With fewer, a range saves no tap. */
const LEAST_FOR_RANGE = 4

interface Props extends Binding<string[]> {
  /** Those in the list, in its order. */
  hives: { id: string; name: string }[]
}

/** Ticks many hives at once: those between the last two ticks, or all. It takes a footer's first line. */
export function TickHelpers({ hives, value, onChange }: Props): ReactNode {
  const t = useText()
  const range = rangeToFill(hives, value)
  const listed = hives.map(({ id }) => id)
  const isAll = difference(listed, value).length === 0
  // The keeper's own ticks stay last, since the next range starts from them.
  const tick = (ids: string[]): void => onChange([...difference(ids, value), ...value])

  return (
    <Row style={{ width: '100%' }}>
      <Column grow>
        {range && (
          <Pill
            icon={ListChecks}
            label={t('range.fill', { first: range.first.name, last: range.last.name })}
            onPress={() => tick(range.ids)}
          />
        )}
        {!range && !isAll && hives.length >= LEAST_FOR_RANGE && (
          <Text kind="small" tone="inkQuiet" numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {t('range.hint')}
          </Text>
        )}
      </Column>
      <Pill
        label={t(isAll ? 'chooseNone' : 'chooseAll')}
        onPress={() => (isAll ? onChange(difference(value, listed)) : tick(listed))}
      />
    </Row>
  )
}
