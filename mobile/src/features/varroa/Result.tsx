import type { MiteLevel } from '@broodbook/domain/mites'
import { isSettled } from '@broodbook/domain/varroa'
import Flag from 'lucide-react-native/icons/flag'
import ListChecks from 'lucide-react-native/icons/list-checks'
import type { ReactNode } from 'react'
import type { Form } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { LevelRemark, statusOf, useMiteWording } from '@/core/mites'
import { Card, Chip, Row, Text, ToggleRow } from '@/core/ui'
import type { CountValues } from './countValues'
import { useText } from './useText'

interface Props {
  form: Form<CountValues>
  level: MiteLevel
  hasBees: boolean
}

export function Result({ form, level, hasBees }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  const say = useMiteWording()
  const { isProposal, photos } = form.values
  const rate = say.figure(level)
  if (!isSettled(photos)) {
    return (
      <Card>
        <Text kind="title">{t('perDayAtLeast', { rate })}</Text>
      </Card>
    )
  }
  return (
    <>
      <Card>
        <Row justify="space-between" wrap>
          <Text kind="title">{t('perDay', { rate })}</Text>
          <Chip
            label={term(`severity.${level.severity}`)}
            status={isProposal ? undefined : statusOf(level)}
          />
        </Row>
        {level.treated === null && <LevelRemark level={level} />}
        {isProposal && (
          <Text kind="small" tone="inkSoft">
            {t('proposal')}
          </Text>
        )}
      </Card>
      {level.severity === 'high' && !isProposal && hasBees && (
        <Card flush>
          <ToggleRow icon={Flag} title={t('high.flag')} {...form.bind('setRedFlag')} />
          <ToggleRow icon={ListChecks} title={t('high.task')} {...form.bind('addTask')} />
        </Card>
      )}
    </>
  )
}
