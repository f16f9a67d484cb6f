import {
  MAX_FRAMES_OF_BEES,
  MAX_FRAMES_OF_BROOD,
  MAX_FRAMES_OF_STORES,
  QUEEN_SEEN,
} from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { CountField, OptionalChoiceField, optionsOf, SideBySide, type Form } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import type { InspectionValues } from './inspectionValues'
import { SwarmFields } from './SwarmFields'
import { useText } from './useText'

const ONE_TO_FIVE = optionsOf([1, 2, 3, 4, 5], String)

/** What a keeper looks for. None of it needs the keyboard. */
export function Observations({
  form,
  afterSwarm,
}: {
  form: Form<InspectionValues>
  afterSwarm: ReactNode
}): ReactNode {
  const t = useText()
  const common = useCommonText()
  return (
    <>
      <OptionalChoiceField
        label={t('queenSeen')}
        options={optionsOf(QUEEN_SEEN, (seen) =>
          seen === 'unknown' ? t('unknown') : common(seen),
        )}
        {...form.bind('queenSeen')}
      />
      <OptionalChoiceField
        label={t('eggsSeen')}
        options={optionsOf([true, false], (seen) => common(seen ? 'yes' : 'no'))}
        {...form.bind('eggsSeen')}
      />
      <OptionalChoiceField
        label={t('broodPattern')}
        hint={t('broodScale')}
        options={ONE_TO_FIVE}
        {...form.bind('broodPattern')}
      />
      <SideBySide>
        <CountField
          label={t('framesOfBees')}
          max={MAX_FRAMES_OF_BEES}
          {...form.bind('framesOfBees')}
        />
        <CountField
          label={t('framesOfBrood')}
          max={MAX_FRAMES_OF_BROOD}
          {...form.bind('framesOfBrood')}
        />
        <CountField
          label={t('framesOfStores')}
          max={MAX_FRAMES_OF_STORES}
          {...form.bind('framesOfStores')}
        />
      </SideBySide>
      <SwarmFields form={form} afterSwarm={afterSwarm} />
      <OptionalChoiceField
        label={t('temperament')}
        hint={t('temperamentScale')}
        options={ONE_TO_FIVE}
        {...form.bind('temperament')}
      />
    </>
  )
}
