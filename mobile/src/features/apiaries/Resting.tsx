import { isResting, type Rest } from '@broodbook/domain/winter'
import Snowflake from 'lucide-react-native/icons/snowflake'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { useToday } from '@/core/time'
import { IconLine, Notice } from '@/core/ui'
import { useText } from './useText'

export function RestLine({ apiary }: { apiary: Rest }): ReactNode {
  const t = useText()
  return isResting(apiary, useToday()) && <IconLine icon={Snowflake}>{t('winterRest')}</IconLine>
}

export function RestNotice({ apiary }: { apiary: Rest }): ReactNode {
  const t = useText()
  const format = useFormats()
  const until = apiary.winterRestUntil
  const message = until
    ? t('restsUntil', { date: format.dayAndMonth(until) })
    : t('winterRestNotice')
  return isResting(apiary, useToday()) && <Notice icon={Snowflake} message={message} />
}
