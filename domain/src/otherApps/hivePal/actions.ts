import { shiftDay } from '@broodbook/domain/dates'
import { kgOfVolume, type KnownFeed } from '@broodbook/domain/feeding'
import type { AnyFields } from '@broodbook/domain/records'
import { meaningOf } from '@broodbook/domain/spreadsheet'
import { mitesPerDay, severityOf } from '@broodbook/domain/varroa'
import { z } from 'zod'
import { add, addNote, type Item } from '../add'
import { inWords } from '../noteLines'
import { dayIn, isWhen } from '../values'
import { kgOf, recorded, withUnit, type Account } from './account'
import type { Action, Details } from './format'

type Adder = (account: Account, item: Item, details: Details) => void

const FEEDS = new Map<unknown, KnownFeed>([
  ['SYRUP_1_1', 'lightSyrup'],
  ['SYRUP_3_2', 'mediumSyrup'],
  ['SYRUP_2_1', 'heavySyrup'],
  ['APIINVERT', 'invertSyrup'],
  ['FONDANT', 'fondant'],
  ['POLLEN_PATTY', 'pollenPatty'],
  ['HONEY', 'honey'],
])
const PER_LITRE = new Map<unknown, number>([
  ['l', 1],
  ['ml', 1000],
])
const WASHES = new Map<unknown, string | null>([
  ['ALCOHOL_WASH', 'alcohol'],
  ['SUGAR_ROLL', 'sugar'],
  ['CO2', null],
])

const duration = z.int().min(1).max(1000)

function withRest(item: Item, rest: AnyFields): Item {
  return { ...item, rest: { ...item.rest, ...recorded(rest) } }
}

/** The feed weighs what hive-pal says. Its volume has a field only where the app's syrup agrees. */
const addFeeding: Adder = (account, item, details) => {
  const { feedType: label, feedTypeId, concentration, amount, unit, amountG, ...others } = details
  const known =
    FEEDS.get(feedTypeId) ?? (feedTypeId ? undefined : meaningOf('feedType', concentration ?? ''))
  const litres = (amount ?? NaN) / (PER_LITRE.get(unit) ?? NaN)
  const measured = { feedType: known ?? null, volume: litres || null, volumeUnit: 'L' } as const
  const ofVolume = kgOfVolume(measured)
  const amountKg = kgOf(amountG, 'g') ?? kgOf(amount, unit) ?? ofVolume
  const agrees = ofVolume !== null && Math.abs(ofVolume - Number(amountKg)) < 0.01
  const isSaid = agrees || kgOf(amount, unit) !== undefined

  const rest = {
    amount: !isSaid && withUnit(amount, unit),
    concentration: !known && concentration,
    ...others,
  }
  add(account, 'event', withRest(item, rest), {
    kind: 'feeding',
    ...(agrees ? { ...measured, amountKg: ofVolume } : { feedType: known ?? label, amountKg }),
  })
}

const addTreatment: Adder = (account, item, details) => {
  const { product, quantity, unit, endDate, batchNumber, supplier, prescribingVet, ...rest } =
    details
  const firstDay = dayIn(item.at) ?? ''
  const days = duration.safeParse(rest.duration).data
  const byDuration = days && isWhen(firstDay) ? shiftDay(firstDay, days - 1) : null
  add(account, 'event', withRest(item, rest), {
    kind: 'treatment',
    product,
    quantity: withUnit(quantity, unit),
    lastDayOn: dayIn(endDate) ?? byDuration,
    batchNumber,
    supplierName: supplier,
    vet: prescribingVet,
  })
}

const addDrop: Adder = (account, item, { method, mites, days, ...rest }) => {
  const perDay = mitesPerDay(mites ?? 0, days ?? 1)
  const rate = days ? { perDay, severity: severityOf(perDay, account.preferences) } : {}
  add(account, 'varroaCount', withRest(item, rest), { finalCount: mites, days, ...rate })
}

const addWash: Adder = (account, item, { method, mites, sampleSize, ...rest }) => {
  const washMethod = WASHES.get(method)
  add(account, 'miteWash', withRest(item, { method: !washMethod && method, ...rest }), {
    washMethod,
    mites,
    bees: sampleSize,
  })
}

const addHarvest: Adder = (account, item, { amount, unit, ...rest }) => {
  const honeyKg = kgOf(amount, unit)
  const unread = honeyKg === undefined && withUnit(amount, unit)
  add(account, 'event', withRest(item, { amount: unread, ...rest }), { kind: 'harvest', honeyKg })
}

const ADDERS = new Map([
  ['FEEDING', addFeeding],
  ['TREATMENT', addTreatment],
  ['HARVEST', addHarvest],
])

function adderFor({ type, details }: Action): Adder | undefined {
  if (type !== 'VARROA_COUNT') return ADDERS.get(type)
  if (details?.data.method === 'NATURAL_DROP') return addDrop
  return WASHES.has(details?.data.method) ? addWash : undefined
}

export function asNote(item: Item, { type, notes, details }: Action): Item {
  const texts = type === 'NOTE' && notes ? [notes] : [inWords(type), notes]
  return withRest({ ...item, texts }, details?.data ?? {})
}

/** Work that the app has no record for becomes a note. */
export function addAction(account: Account, item: Item, action: Action): void {
  const adder = adderFor(action)
  if (adder) adder(account, item, action.details?.data ?? {})
  else addNote(account, asNote(item, action))
}
