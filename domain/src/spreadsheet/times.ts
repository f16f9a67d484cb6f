import { anyOf, exactly } from './anyLanguage'
import { plain } from './fold'

const CLOCK = String.raw`(\d{1,2})(?:[:.h](\d\d)?(?::(\d\d(?:\.\d+)?))?)?`
const AFTER_TIME = anyOf(({ dates }) => dates.afterTime)
const TIME = exactly(String.raw`${CLOCK} ?(?:([ap])\.? ?m\.?|h|${AFTER_TIME})?`)

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0')
}

/** Reads 14:30, 14h30 or 2:30 pm as `14:30:00`. */
export function readTime(text: string): string | undefined {
  const [, hour, minutes = '00', seconds = '00', half] = TIME.exec(plain(text)) ?? []
  if (!hour || Number(hour) > (half ? 12 : 23) || minutes >= '60' || seconds >= '60') return
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour)
  return `${twoDigits(hours)}:${minutes}:${seconds}`
}
