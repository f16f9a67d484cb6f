import { yearOf } from '@broodbook/domain/dates'
import { markColorOf } from '@broodbook/domain/queens'
import type { NewFields } from '@broodbook/domain/records'
import type { Change } from '@broodbook/domain/sync'
import { demoId, entry, on } from './entry'
import type { DemoHive } from './yards'

const ENDINGS: Record<string, Partial<NewFields<'queen'>>> = {
  queenless: { endedOn: on(-19), endReason: 'lost' },
  swarmed: { endedOn: on(-8), endReason: 'swarmed', endActId: demoId('swarm') },
  requeened: { endedOn: on(-4), endReason: 'replaced' },
  died: { endedOn: on(-110), endReason: 'died', endActId: demoId('North Field death') },
}

const BOUGHT = { breeder: 'Association apiary', breedingLine: 'Buckfast' }

const DAUGHTER_OF_H6: Partial<NewFields<'queen'>> = {
  origin: 'ownRearing',
  breeder: null,
  breedingLine: 'Buckfast',
  motherId: demoId('H6 queen'),
  motherName: `H6 · North Field · ${yearOf(on(-445))}`,
  clipped: true,
}

export function queensOf(hive: DemoHive, place: number): Change[] {
  function queen(name: string, startedOn: string, more?: Partial<NewFields<'queen'>>): Change {
    const year = yearOf(startedOn)
    return entry('queen', `${hive.name} ${name}`, {
      hiveId: demoId(hive.name),
      year,
      origin: place % 2 === 0 ? 'ownRearing' : 'purchased',
      markColor: markColorOf(year),
      markNumber: String(((place + year) * 7) % 99),
      startedOn,
      ...(place % 2 === 1 && BOUGHT),
      ...more,
    })
  }

  return [
    queen('queen', on(place % 3 === 0 ? -740 : -445), ENDINGS[hive.story ?? '']),
    ...(hive.story === 'requeened' ? [queen('new queen', on(-4), DAUGHTER_OF_H6)] : []),
    entry('queenObservation', `${hive.name} queen observation`, {
      queenId: demoId(`${hive.name} queen`),
      date: on(-330),
      text: 'Laying to the edge of the frame. Steady on the comb.',
    }),
  ]
}
