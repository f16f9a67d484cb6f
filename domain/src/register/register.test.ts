import { a, localTime, type Given } from '@broodbook/dev/testing/records'
import { describe, expect, it } from 'vitest'
import { DEFAULT_PREFERENCES } from '../accounts'
import type { Move } from '../hives'
import { actsIn, completionOf, missingLegalFields, registerCsv, registerHtml, registerOf } from '.'

const north = a('apiary', { name: 'North Field' })
const h2 = a('hive', { name: 'H2', apiaryId: north.id })
const h10 = a('hive', { name: 'H10', apiaryId: north.id, status: 'dead' })

function treatment(given: Given<'event'> = {}) {
  return a('event', {
    kind: 'treatment',
    hiveId: h2.id,
    at: localTime('2026-08-01T12:00'),
    product: 'Strips',
    ...given,
  })
}

function register(treatments: Given<'event'>[], moves: Move[] = []) {
  return registerOf(treatments.map(treatment), { apiaries: [north], hives: [h2, h10], moves })
}

describe('entries', () => {
  it('lists a moved hive under the apiary where it stood, even a deleted one', () => {
    const move = {
      hiveId: h2.id,
      at: localTime('2026-09-01T12:00'),
      fromApiaryId: 'moor',
      fromApiaryName: 'Moor',
      formerName: null,
    }

    const parts = register(
      [{ product: 'Before' }, { product: 'After', at: localTime('2026-12-01T12:00') }],
      [move],
    )

    expect(parts).toMatchObject([
      { name: 'Moor', entries: [{ product: 'Before' }] },
      { name: 'North Field', entries: [{ product: 'After' }] },
    ])
  })

  it('counts both the first and last day', () => {
    const [part] = register([{ lastDayOn: '2026-09-12' }])

    expect(part?.entries).toMatchObject([{ durationDays: 43 }])
  })

  it('counts withdrawal from the last day', () => {
    const [part] = register([{ lastDayOn: '2026-09-12', withdrawalDays: 10 }])

    expect(part?.entries).toMatchObject([{ withdrawalEndsOn: '2026-09-22' }])
  })

  it('names what the law still asks for', () => {
    const given = treatment({ withdrawalDays: 10, quantity: '2 strips', supplierName: ' ' })

    expect(missingLegalFields(given)).toEqual(['supplierName', 'supplierAddress', 'photoKeys'])
  })

  it('takes zero days of withdrawal as given', () => {
    expect(missingLegalFields(treatment({ withdrawalDays: 0 }))).not.toContain('withdrawalDays')
  })
})

describe('acts', () => {
  it('takes entries of release 1.0 that were given together for one', () => {
    const [part] = register([{ quantity: '2 strips' }, { hiveId: h10.id }, { product: 'Thymol' }])

    expect(actsIn(part).map(({ entries }) => entries.length)).toEqual([2, 1])
  })

  it('completes only the blanks of each entry', () => {
    const given = treatment({ quantity: '1 strip', supplierName: 'Shop' })

    const completion = completionOf(treatment({ quantity: '2 strips' }), given)

    expect(completion.supplierName).toBe('Shop')
    expect(completion).not.toHaveProperty('quantity')
  })
})

describe('the printed register', () => {
  const print = (treatments: Given<'event'>[]) =>
    registerHtml(2026, register(treatments), DEFAULT_PREFERENCES)

  it('puts colonies that were treated alike in one row, the dead too', () => {
    expect(print([{ hiveId: h10.id }, { hiveId: h2.id }])).toContain('>H2, H10<')
  })

  it('names a hive as it was called then, and says where to find it now', () => {
    const at = localTime('2026-09-01T12:00')
    const move = {
      hiveId: h2.id,
      at,
      fromApiaryId: 'moor',
      fromApiaryName: 'Moor',
      formerName: '1',
    }

    const page = registerHtml(2026, register([{}], [move]), DEFAULT_PREFERENCES)

    expect(page).toContain('>1 (now “H2” at North Field)<')
  })

  it('says once where the hives went that moved together', () => {
    const way = { at: localTime('2026-09-01T12:00'), fromApiaryId: 'moor', fromApiaryName: 'Moor' }
    const treated = [{ hiveId: h2.id }, { hiveId: h10.id }]
    const moves = treated.map(({ hiveId }) => ({ ...way, hiveId, formerName: null }))

    const page = registerHtml(2026, register(treated, moves), DEFAULT_PREFERENCES)

    expect(page).toContain('>H2, H10 (now at North Field)<')
  })

  it.each([
    'product',
    'dose',
    'method',
    'quantity',
    'batchNumber',
    'supplierName',
    'supplierAddress',
    'vet',
    'note',
  ])('prints markup in the %s as typed', (field) => {
    expect(print([{ [field]: '<b>&' }])).toContain('>&lt;b&gt;&amp;<')
  })

  it('marks a withdrawal period that was never entered, rather than print zero', () => {
    expect(print([{}]).match(/Period missing|0 days/g)).toEqual(['Period missing'])
  })
})

it('writes a German CSV file in which a formula is text', () => {
  const csv = registerCsv(register([{ product: '=2+2', withdrawalDays: 0 }]), {
    locale: 'de',
    unitWeight: 'kg',
  })

  expect(csv).toContain("North Field;H2;2026-08-01 12:00:00;2026-08-01;1;'=2+2;;;;;0;2026-08-01;")
})

it('starts the CSV file of a partial journal with its warning', () => {
  const csv = registerCsv(register([{}]), { ...DEFAULT_PREFERENCES, caveat: 'Only a part.' })

  expect(csv).toMatch(/\r\nOnly a part\.,+\r\nNorth Field,H2,/)
})
