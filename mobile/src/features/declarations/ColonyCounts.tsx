import type { Declaration } from '@broodbook/domain/declarations'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { Card, Fact, Section, Text } from '@/core/ui'
import { useText } from './useText'

export function ColonyCounts({ day, year, apiaries, colonies, highest }: Declaration): ReactNode {
  const t = useText()
  const format = useFormats()
  return (
    <>
      <Section title={t('on', { date: format.date(day) })}>
        <Card>
          <Text kind="display">{t('colonies', { count: colonies })}</Text>
          {apiaries.map((one) => (
            <Fact key={one.id} label={one.name} value={format.number(one.colonies)} />
          ))}
        </Card>
        <Text kind="small" tone="inkQuiet">
          {t('rule')}
        </Text>
      </Section>
      <Section title={t('highest', { year })}>
        <Card>
          <Text kind="title">{t('colonies', { count: highest.colonies })}</Text>
          {highest.colonies > 0 && (
            <Text kind="small" tone="inkSoft">
              {t('firstOn', { date: format.date(highest.firstOn) })}
            </Text>
          )}
        </Card>
      </Section>
    </>
  )
}
