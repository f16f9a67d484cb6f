import { beyondMarks, countMarks } from '@broodbook/domain/varroa'
import type { ReactNode } from 'react'
import { Notice, Text } from '@/core/ui'
import type { CountValues } from './countValues'
import { useLacks } from './useLacks'
import { useText } from './useText'

interface Props {
  values: CountValues
  isPending: boolean
}

/** What the total is made of, and why it may be too low. */
export function TotalNotes({ values, isPending }: Props): ReactNode {
  const t = useText()
  const lacking = useLacks().describe(values.photos)
  const marked = countMarks(values.photos)
  const own = beyondMarks(values)
  const doubted = values.photos.flatMap(({ doubt }, index) => (doubt ? [index + 1] : []))
  return (
    <>
      {marked > 0 && own !== 0 && (
        <Text kind="small" tone="inkSoft">
          {t(own > 0 ? 'aboveMarks' : 'belowMarks', { marked, own: Math.abs(own) })}
        </Text>
      )}
      {lacking !== '' && !isPending && <Notice status="attention" message={lacking} />}
      {values.isProposal && doubted.length > 0 && (
        <Notice
          status="attention"
          message={t('doubt.total', { count: doubted.length, numbers: doubted.join(', ') })}
        />
      )}
    </>
  )
}
