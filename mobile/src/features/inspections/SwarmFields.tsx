import { CELL_PURPOSES, CELL_STAGES, SWARM_SIGNS } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { NO_PLAN } from '@/core/data'
import { OptionalChoiceField, optionsOf, type Form } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { Revealed } from '@/core/ui'
import type { InspectionValues } from './inspectionValues'
import { useText } from './useText'

interface Props {
  form: Form<InspectionValues>
  /** Shown once the keeper says that the colony has swarmed. */
  afterSwarm: ReactNode
}

export function SwarmFields({ form, afterSwarm }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  return (
    <>
      <OptionalChoiceField
        label={t('swarmSigns')}
        hint={t('swarmHint')}
        options={optionsOf(SWARM_SIGNS, (sign) => t(`swarm.${sign}`))}
        {...form.bind('swarmSigns')}
        onChange={(swarmSigns) =>
          form.setValues({ swarmSigns, cellStage: null, cellPurpose: null, plan: NO_PLAN })
        }
      />
      {form.values.swarmSigns === 'chargedCells' && (
        <Revealed>
          <OptionalChoiceField
            label={t('cellStage')}
            options={optionsOf(CELL_STAGES, (stage) => term(`cellStage.${stage}`))}
            {...form.bind('cellStage')}
          />
          <OptionalChoiceField
            label={t('cellPurpose')}
            hint={t('ifKnown')}
            options={optionsOf(CELL_PURPOSES, (purpose) => term(`cellPurpose.${purpose}`))}
            {...form.bind('cellPurpose')}
          />
        </Revealed>
      )}
      {form.values.swarmSigns === 'swarmed' && afterSwarm}
    </>
  )
}
