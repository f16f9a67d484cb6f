import { adder, emptyJournal } from '@broodbook/dev/testing/journal'
import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import { changeIn } from '@broodbook/domain/boxes'
import { cardHtml } from '@broodbook/domain/hiveCard'
import { seasonOf } from '@broodbook/domain/season'
import { describe, expect, it } from 'vitest'
import { readCardVisits, readSeasonCard, readSeasonsOfHive, readStrength } from './queries'
import { pointsOf } from './strengthLines'

const SEASON = seasonOf(2026, 'north')
const may = (day) => `2026-05-1${day}T12:00:00.000Z`

/** Gives a function that runs a query on a hive with these records. */
async function hiveWith(records, lat = 52) {
  const journal = await emptyJournal()
  const hiveId = await journal.write(async (writer) => {
    const add = adder(writer)
    const { id } = await add('hive', {
      name: 'H<1>',
      apiaryId: (await add('apiary', { lat, lon: 5 })).id,
    })
    for (const [type, given] of records) await add(type, { hiveId: id, ...given })
    return id
  })
  return (query) => journal.read((db) => query(db, hiveId, SEASON))
}

const NEW_BEES = [
  ['inspection', { at: may(1), framesOfBees: 2 }],
  ['event', { at: may(2), kind: 'colonyChange', change: 'restocked' }],
  ['inspection', { at: may(3), framesOfBees: 6 }],
]

describe('the hive card', () => {
  it('holds the last six visits, newest first', async () => {
    const read = await hiveWith(
      [1, 2, 3, 4, 5, 6, 7].map((day) => ['inspection', { at: may(day) }]),
    )

    const visits = await read(readCardVisits)

    expect(visits.map(({ inspection }) => inspection.at)).toEqual([7, 6, 5, 4, 3, 2].map(may))
  })

  it('shows a super that was put on between two visits', async () => {
    const read = await hiveWith([
      ['inspection', { at: may(1), supers: 1 }],
      ['boxChange', { at: may(2), supersAdded: 1 }],
      ['inspection', { at: may(3) }],
    ])

    const [last] = await read(readCardVisits)

    expect(changeIn(last.boxes, 'supers')).toBe('+1')
  })

  it('starts afresh with new bees', async () => {
    const read = await hiveWith(NEW_BEES)

    expect(await read(readCardVisits)).toMatchObject([{ inspection: { framesOfBees: 6 } }])
  })
})

describe('the printed card', () => {
  const print = async (records) =>
    cardHtml(await (await hiveWith(records))(readSeasonCard), DEFAULT_PREFERENCES)

  it('has the season’s visits and work in order, and no other season’s', async () => {
    const html = await print([
      ['inspection', { at: may(3), note: 'third' }],
      ['event', { at: may(2), kind: 'treatment', product: 'second' }],
      ['inspection', { at: may(1), note: 'earliest' }],
      ['inspection', { at: '2025-05-11T12:00:00.000Z', note: 'bygone' }],
    ])

    expect(html.match(/bygone|earliest|second|third/g)).toEqual(['earliest', 'second', 'third'])
  })

  it('has the season’s weighings and queen plans', async () => {
    const html = await print([
      ['weighing', { at: may(1), weightKg: 31.5 }],
      ['queenPlan', { at: may(2), leftWith: 'virgin' }],
    ])

    expect(html).toMatch(/Weighing\s·\s31\.5\skg.*Raising a queen\s·\s[^<]*virgin/is)
  })

  it('keeps what the keeper typed as text', async () => {
    const html = await print([
      ['inspection', { at: may(1), note: '<img>' }],
      ['queen', { markNumber: '<i>' }],
    ])

    expect(html).toContain('&lt;img&gt;')
    expect(html).not.toMatch(/<img>|<1>|<i>/)
  })
})

it('keeps a southern summer in one season', async () => {
  const times = ['2025-12-15T12:00:00.000Z', '2026-01-15T12:00:00.000Z', '2023-11-15T12:00:00.000Z']
  const read = await hiveWith(
    times.map((at) => ['inspection', { at }]),
    -41,
  )

  expect(await read(readSeasonsOfHive)).toMatchObject([{ name: '2025/26' }, { name: '2023/24' }])
})

it('does not join the lines of two colonies', async () => {
  const read = await hiveWith(NEW_BEES)

  expect(pointsOf(await read(readStrength), 'framesOfBees')).toMatchObject([
    { value: 2, afterGap: false },
    { value: 6, afterGap: true },
  ])
})
