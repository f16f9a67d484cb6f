import type { Life } from '@broodbook/domain/hives'
import { dotted } from '@broodbook/domain/language'
import type { ReactNode } from 'react'
import { useFormats, useTerms } from '@/core/i18n'
import { Card, Column, Fact, MenuRow, Section } from '@/core/ui'
import type { Colony } from './queries'
import { useText } from './useText'

/** The hive's latest colony, and any that lived in it before. */
export function Colonies({ hive, lives }: Colony): ReactNode {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const [latest, ...earlier] = [...lives].reverse()
  if (!latest) return null
  const { origin, end } = latest
  const establishedOn = earlier.length > 0 ? latest.startedOn : hive.establishedOn
  return (
    <>
      <Section title={t('colony')}>
        <Card>
          <Column gap="s">
            <Fact label={t('status')} value={term(`hiveStatus.${hive.status}`)} />
            {origin && <Fact label={t('origin')} value={term(`hiveOrigin.${origin}`)} />}
            <Fact label={t('established')} value={format.date(establishedOn)} />
            {end && <Fact label={t('colonyUntil')} value={format.date(end.on)} />}
            {end?.cause && <Fact label={t('reason')} value={term(`deathCause.${end.cause}`)} />}
          </Column>
        </Card>
      </Section>
      {earlier.length > 0 && (
        <Section title={t('earlierColonies')}>
          <Card flush>
            {earlier.map((life, index) => (
              <EarlierColony key={index} {...life} />
            ))}
          </Card>
        </Section>
      )}
    </>
  )
}

function EarlierColony({ startedOn, end }: Life): ReactNode {
  const term = useTerms()
  const format = useFormats()
  return (
    end && (
      <MenuRow
        title={dotted(term(`hiveStatus.${end.as}`), end.cause && term(`deathCause.${end.cause}`))}
        detail={`${format.date(startedOn)} – ${format.date(end.on)}`}
      />
    )
  )
}
