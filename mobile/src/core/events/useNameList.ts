import { nameRanges } from '@broodbook/domain/hives'
import { sumBy } from 'es-toolkit/math/sumBy'
import { useText } from './useText'

/** Lists up to so many names or ranges: "H1–H25, H27 and 13 more". */
export function useNameList(most: number): (named: { name: string }[]) => string {
  const t = useText()
  return (named) => {
    const ranges = nameRanges(named)
    const names = ranges
      .slice(0, most)
      .map(({ text }) => text)
      .join(', ')
    const count = sumBy(ranges.slice(most), (range) => range.count)
    return count > 0 ? t('unfit.andMore', { names, count }) : names
  }
}
