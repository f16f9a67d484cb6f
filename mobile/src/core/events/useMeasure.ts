import { kgOfVolume, NO_VOLUME, type FeedAmount } from '@broodbook/domain/feeding'
import { fromKg, toKg, type VolumeUnit } from '@broodbook/domain/units'
import { useState } from 'react'
import type { Binding } from '@/core/forms'
import { usePreferences } from '@/core/session'
import { bindWork, type WorkForm } from './workForm'

export interface Measure {
  /** The volume if there is a unit for it, or else the weight. */
  binding: Binding<number | null>
  /** The changes that measure the amount in a unit of volume, or by weight for null. */
  amountIn(unit: VolumeUnit | null): Partial<FeedAmount>
}

/** A figure just typed stays, since its unit is being corrected. Any other amount is converted. */
export function useMeasure(form: WorkForm): Measure {
  const { unitWeight } = usePreferences()
  const [isTyped, setTyped] = useState(false)
  const { feedType, amountKg, volume, volumeUnit } = form.values
  const binding = bindWork(form, volumeUnit ? 'volume' : 'amountKg')

  function withSameFigure(unit: VolumeUnit | null): number | null {
    const figure = volumeUnit ? volume : amountKg && fromKg(amountKg, unitWeight)
    return unit ? figure : figure && toKg(figure, unitWeight)
  }

  function converted(unit: VolumeUnit | null): number | null {
    const kg = volumeUnit ? kgOfVolume(form.values) : amountKg
    return kg && kg / (kgOfVolume({ feedType, volume: 1, volumeUnit: unit }) ?? 1)
  }

  return {
    binding: {
      ...binding,
      onChange(typed) {
        setTyped(true)
        binding.onChange(typed)
      },
    },
    amountIn(unit) {
      if (unit === volumeUnit) return {}
      const amount = isTyped ? withSameFigure(unit) : converted(unit)
      return unit
        ? { amountKg: null, volume: amount, volumeUnit: unit }
        : { amountKg: amount, ...NO_VOLUME }
    },
  }
}
