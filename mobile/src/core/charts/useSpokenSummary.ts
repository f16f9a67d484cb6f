import { useFormats } from '@/core/i18n'
import type { TimePoint, TimeSeries } from './timeSeries'
import { useText } from './useText'

/** What a screen reader says in place of a time chart. */
export function useSpokenSummary(
  title: string,
  series: TimeSeries[],
  formatValue: (value: number) => string,
): string {
  const t = useText()
  const formats = useFormats()
  const say = ({ at, value }: TimePoint): string =>
    t('valueOn', { value: formatValue(value), date: formats.dayAndMonth(at) })

  const sentences = series.flatMap(({ label, points }) => {
    const [first, last] = [points[0], points.at(-1)]
    if (!first || !last) return []
    if (first === last) return `${label}: ${say(first)}`
    const values = points.map(({ value }) => value)
    return t('course', {
      label,
      first: say(first),
      last: say(last),
      lowest: formatValue(Math.min(...values)),
      highest: formatValue(Math.max(...values)),
    })
  })
  return [title, ...sentences].join('. ')
}
