import { lackedPhotos } from '@broodbook/domain/varroa'
import Flag from 'lucide-react-native/icons/flag'
import ListChecks from 'lucide-react-native/icons/list-checks'
import type { ReactNode } from 'react'
import type { Form } from '@/core/forms'
import { useFormats, useTerms } from '@/core/i18n'
import { SEVERITY_STATUS } from '@/core/records'
import { Card, Chip, Row, Text, ToggleRow } from '@/core/ui'
import type { CountValues, Rate } from './countValues'
import { useText } from './useText'

export function Result({ form, rate }: { form: Form<CountValues>; rate: Rate }): ReactNode {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const { isProposal, photos } = form.values
  const { whole, part } = lackedPhotos(photos)
  const isInDoubt = isProposal && photos.some(({ doubt }) => doubt)
  const mayBeMore = isInDoubt || whole.length + part.length > 0
  // What is high without some of the board is high with it too.
  const showsSeverity = !mayBeMore || (!isInDoubt && rate.severity === 'high')
  return (
    <>
      <Card>
        <Row justify="space-between" wrap>
          <Text kind="title">
            {t(mayBeMore ? 'perDayAtLeast' : 'perDay', {
              rate: format.number(rate.perDay, { min: 1 }),
            })}
          </Text>
          {showsSeverity && (
            <Chip
              label={term(`severity.${rate.severity}`)}
              status={isProposal ? undefined : SEVERITY_STATUS[rate.severity]}
            />
          )}
        </Row>
        {isProposal && (
          <Text kind="small" tone="inkSoft">
            {t('proposal')}
          </Text>
        )}
      </Card>
      {rate.severity === 'high' && !isProposal && (
        <Card flush>
          <ToggleRow icon={Flag} title={t('high.flag')} {...form.bind('setRedFlag')} />
          <ToggleRow icon={ListChecks} title={t('high.task')} {...form.bind('addTask')} />
        </Card>
      )}
    </>
  )
}
