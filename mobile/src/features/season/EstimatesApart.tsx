import type { HoneyTotal } from '@broodbook/domain/honey'
import { partition } from 'es-toolkit/array/partition'
import type { ReactNode } from 'react'
import { Section, Text } from '@/core/ui'
import { useYieldText } from './useText'

interface Props<T> {
  items: T[]
  honeyOf(item: T): HoneyTotal
  children(some: T[]): ReactNode
}

/** Ranks weighings and estimates each among themselves, so that no share passes for a weighing. */
export function EstimatesApart<T>({ items, honeyOf, children }: Props<T>): ReactNode {
  const t = useYieldText()
  const [estimated, others] = partition(items, (item) => honeyOf(item).isEstimate)
  if (estimated.length === 0) return children(items)

  const [weighed, withoutWeight] = partition(others, (item) => honeyOf(item).kg > 0)
  return (
    <>
      {weighed.length > 0 && <Section title={t('weighed')}>{children(weighed)}</Section>}
      <Section title={t('notWeighed')}>
        <Text kind="small" tone="inkQuiet">
          {t('estimates')}
        </Text>
        {children([...estimated, ...withoutWeight])}
      </Section>
    </>
  )
}
