import { descriptionOf, PARENT_LINKS } from '@broodbook/domain/records'
import { describe, expect, it } from 'vitest'
import { readLivesOfHive, redateAct } from '@/core/data'
import { a } from '../testing/records'
import { split } from './doings'
import { newYard, noonOf } from './yard'

const TYPES = PARENT_LINKS.filter(
  ({ child, parent }) => parent === 'hive' && descriptionOf(child).dateField === 'at',
).map(({ child }) => child)

describe.each(TYPES)('a hive’s %s', (type) => {
  const at = noonOf('2026-05-14')

  async function inAnAct() {
    const yard = await newYard()
    const { id, ...fields } = a(type, { hiveId: yard.hives[0].id, at })
    const act = await yard.act((writer) => writer.createMany(type, [{ id, fields }]))
    return { yard, act, id }
  }

  it('starts its colony’s life if it is older than the established date', async () => {
    const yard = await newYard()
    const hiveId = yard.hives[0].id
    await yard.add(type, { hiveId, at: noonOf('2020-08-01') })

    const lives = await yard.read((db) => readLivesOfHive(db, hiveId))

    expect(lives).toMatchObject([{ startedOn: '2020-08-01' }])
  })

  it('moves with its act', async () => {
    const { yard, act, id } = await inAnAct()
    const to = noonOf('2026-05-10')

    await yard.write((writer) => redateAct(writer, act.id, { from: at, to }, 'at'))

    expect(await yard.find(type, id)).toMatchObject({ at: to })
  })

  it('goes when its act is undone', async () => {
    const { yard, act, id } = await inAnAct()

    await yard.undo(act)

    expect(await yard.find(type, id)).toBeNull()
  })

  it('keeps the new hive of a split that is undone', async () => {
    const yard = await newYard()
    const act = await yard.act((writer) => split(writer, yard.hives[0], at))
    const [half] = act.made.hive
    await yard.add(type, { hiveId: half.id })

    await yard.undo(act)

    expect(await yard.find('hive', half.id)).not.toBeNull()
  })
})
