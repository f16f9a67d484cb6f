import {
  BOX_KINDS,
  boxesAfter,
  changeIn,
  UNKNOWN_BOXES,
  type Boxes,
  type BoxKind,
} from '@broodbook/domain/boxes'
import { MAX_BROOD_BOXES, MAX_SUPERS } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { CountField, SideBySide, type Binding } from '@/core/forms'
import { useText } from './useText'

const RANGES = { broodBoxes: { min: 1, max: MAX_BROOD_BOXES }, supers: { min: 0, max: MAX_SUPERS } }

interface Props {
  form: { values: Boxes; bind(name: BoxKind): Binding<number | null> }
  /** What the earlier records come to. It shows until the keeper changes it, and is not saved. */
  carried?: Boxes
}

export function BoxCounts({ form, carried = UNKNOWN_BOXES }: Props): ReactNode {
  const t = useText()
  const step = { before: carried, after: boxesAfter(carried, form.values) }
  return (
    <SideBySide>
      {BOX_KINDS.map((kind) => {
        const { onChange, error } = form.bind(kind)
        return (
          <CountField
            key={kind}
            {...RANGES[kind]}
            label={t(kind)}
            hint={changeIn(step, kind)}
            error={error}
            value={step.after[kind]}
            onChange={(count) => onChange(count === carried[kind] ? null : count)}
          />
        )
      })}
    </SideBySide>
  )
}
