import { sortByName } from '@broodbook/domain/hives'
import { useText } from './useText'

/** Lists hives by name, up to a number: "H1, H2 and 13 more". */
export function useNameList(most: number): (hives: { name: string }[]) => string {
  const t = useText()
  return (hives) => {
    const names = sortByName(hives)
      .slice(0, most)
      .map(({ name }) => name)
      .join(', ')
    const count = hives.length - most
    return count > 0 ? t('unfit.andMore', { names, count }) : names
  }
}
