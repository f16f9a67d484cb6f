import { sortByName } from '@broodbook/domain/hives'

const NAMES_SHOWN = 12

export function someNames(named: { name: string }[]): string {
  const names = sortByName(named).map(({ name }) => name)
  return names.slice(0, NAMES_SHOWN).join(', ') + (names.length > NAMES_SHOWN ? ', …' : '')
}
