import type { HiveEvent } from '@broodbook/domain/records'
import { useText } from './useText'

/** Names the other hive or the apiaries of a colony change. Empty where there are none. */
export function useChangeText(): (event: HiveEvent) => string {
  const t = useText()
  return ({ change, direction, otherHiveName: name, fromApiaryName: from, toApiaryName: to }) => {
    if (change === 'moved' && from && to) return t('change.moved', { from, to })
    const linksHives = change === 'split' || change === 'merge'
    return linksHives && direction && name ? t(`change.${change}.${direction}`, { name }) : ''
  }
}
