import { dotted } from '@broodbook/domain/language'
import type { HiveEvent } from '@broodbook/domain/records'
import { useTerms } from '@/core/i18n'
import { useText } from './useText'

/** What there is to say of a colony change, such as its other hive or its apiaries. May be empty. */
export function useChangeText(): (event: HiveEvent) => string {
  const t = useText()
  const term = useTerms()
  return (event) => {
    const { change, direction, formerName, deathCause, origin } = event
    const { otherHiveName: name, fromApiaryName: from, toApiaryName: to } = event
    const linksHives = change === 'split' || change === 'merge'
    return dotted(
      linksHives && direction && name && t(`change.${change}.${direction}`, { name }),
      change === 'moved' && from && to && t('change.moved', { from, to }),
      formerName && t('change.formerName', { name: formerName }),
      deathCause && term(`deathCause.${deathCause}`),
      origin && term(`hiveOrigin.${origin}`),
    )
  }
}
