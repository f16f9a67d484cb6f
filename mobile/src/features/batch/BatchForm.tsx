import { uniq } from 'es-toolkit/array/uniq'
import type { ReactNode } from 'react'
import { FormScreen, type ScreenEditor } from '@/core/forms'
import { HivesField, type HiveChoice } from '@/core/hives'
import { Notice } from '@/core/ui'
import type { Job } from './jobs'
import { useText } from './useText'

interface Props {
  batch: ScreenEditor & { job: Job; choice: HiveChoice; restoreSelection?: () => void }
  children: ReactNode
}

export function BatchForm({ batch, children }: Props): ReactNode {
  const { job, choice, restoreSelection } = batch
  const t = useText()
  const count = choice.chosen.length
  return (
    <FormScreen
      title={t(`job.${job}`)}
      subtitle={uniq(choice.chosen.map(({ apiaryName }) => apiaryName)).join(', ')}
      editor={batch}
      saveLabel={t('save', { count })}
      nothingToSave={count === 0}
    >
      {restoreSelection && (
        <Notice
          status="attention"
          message={t('otherHives.message')}
          action={{ label: t('otherHives.action'), onPress: restoreSelection }}
        />
      )}
      <HivesField {...choice} />
      {children}
    </FormScreen>
  )
}
