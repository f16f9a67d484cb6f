import { dayOf } from '@broodbook/domain/dates'
import { repeatTreatment, type ProductUse } from '@broodbook/domain/treatments'
import { useEffect, useEffectEvent, useState } from 'react'
import type { WorkForm } from './workForm'

interface LastDay {
  /** Keeps the treatment as long as that use was, whatever its date is changed to. */
  follow(use: ProductUse): void
  /** A day that the keeper picks stays where it is. */
  set(day: string | null): void
}

export function useLastDay(form: WorkForm): LastDay {
  const [followed, follow] = useState<ProductUse | null>(null)
  const firstDay = dayOf(form.values.at)

  const keepLength = useEffectEvent((day: string) => {
    if (followed) form.setValues({ lastDayOn: repeatTreatment(followed, day).lastDayOn })
  })
  useEffect(() => keepLength(firstDay), [firstDay])

  return {
    follow,
    set(lastDayOn) {
      follow(null)
      form.setValues({ lastDayOn })
    },
  }
}
