import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { min } from 'date-fns/min'
import { parseISO } from 'date-fns/parseISO'
import { inZone } from '../dates'
import { fromCelsius, fromKg, type TemperatureUnit, type WeightUnit } from '../units'
import { conventionsOf, type Language } from './languages'
import { formatNumber, type Digits } from './numbers'

export interface FormatOptions {
  locale: Language
  unitWeight: WeightUnit
  unitTemp: TemperatureUnit
  timeZone?: string
  hour12?: boolean
}

/** A Date, an ISO instant or a `YYYY-MM-DD` day. */
type When = Date | string

export interface Formats {
  number(value: number, digits?: Digits): string
  /** "48.2 kg" or "106.3 lb" */
  weight(kg: number): string
  /** "12.25 kg". It keeps the digits that a keeper can have typed, and rounds any other figure. */
  typedWeight(kg: number): string
  /** "4.4 lb", for what is known only to a tenth of a kilogram. */
  roughWeight(kg: number): string
  typedAmount(amount: number, unit: string): string
  /** "34.6 °C" */
  temperature(celsius: number, digits?: Digits): string
  /** "14 May 2027" */
  date(when: When): string
  /** "14 May" */
  dayAndMonth(when: When): string
  /** "May 2027" */
  month(when: When): string
  /** "Saturday" */
  weekday(when: When): string
  /** "14:42" or "2:42 PM" */
  time(when: When): string
  /** "14:00" or "2 PM" */
  hour(when: When): string
  /** "3 hours ago" */
  ago(instant: When, now: Date): string
  /** "58%" or "58 %" */
  percent(value: number, digits?: Digits): string
}

const TYPED_DECIMALS = 3

/** Writes numbers, weights and dates in a keeper's language and units. */
export function formatsFor(options: FormatOptions): Formats {
  const { locale, unitWeight, unitTemp, timeZone, hour12 } = options
  const zone = inZone(timeZone)
  const { dates, dayAndMonth, percentSign } = conventionsOf(locale)
  const spell = (when: When, pattern: string): string =>
    format(typeof when === 'string' ? parseISO(when, zone) : when, pattern, {
      locale: dates,
      ...zone,
    })
  const time = (when: When): string => spell(when, hour12 ? 'h:mm\u00a0a' : 'HH:mm')

  function rounded(amount: number, unit: string, max = Math.abs(amount) < 10 ? 2 : 1): string {
    return `${formatNumber(amount, locale, { max })} ${unit}`
  }

  function typedAmount(amount: number, unit: string): string {
    const isShort = Math.abs(amount - Number(amount.toFixed(TYPED_DECIMALS))) < 1e-9
    return isShort ? rounded(amount, unit, TYPED_DECIMALS) : rounded(amount, unit)
  }

  return {
    number: (value, digits) => formatNumber(value, locale, digits),
    weight: (kg) => rounded(fromKg(kg, unitWeight), unitWeight),
    typedWeight: (kg) => typedAmount(fromKg(kg, unitWeight), unitWeight),
    roughWeight: (kg) => rounded(fromKg(kg, unitWeight), unitWeight, 1),
    typedAmount,
    temperature: (celsius, digits) =>
      `${formatNumber(fromCelsius(celsius, unitTemp), locale, digits)} °${unitTemp}`,
    date: (when) => spell(when, `${dayAndMonth} yyyy`),
    dayAndMonth: (when) => spell(when, dayAndMonth),
    month: (when) => spell(when, 'LLLL yyyy'),
    weekday: (when) => spell(when, 'EEEE'),
    time,
    hour: (when) => (hour12 ? time(when).replace(':00', '') : time(when)),
    ago: (instant, now) =>
      formatDistanceStrict(min([instant, now]), now, {
        addSuffix: true,
        roundingMethod: 'floor',
        locale: dates,
      }),
    percent: (value, digits = { max: 0 }) => formatNumber(value, locale, digits) + percentSign,
  }
}
