import { dotted } from '@broodbook/domain/language'
import { orderBy } from 'es-toolkit/array/orderBy'
import { dated, quoted } from '../finding'
import type { Entry, HiveMeasure } from '../measure'
import { superChange } from './boxes'
import { inspection } from './findings'
import { feeding, harvest } from './honeyAndFeed'
import { miteCount } from './mites'
import { newQueen } from './queens'
import { treatment } from './treatments'
import { weighing } from './weights'

/** Everything that happened to a hive, as on its timeline. */
export const activity: HiveMeasure = {
  shape: 'deed',
  source: 'everything',
  onPhone: 'better',
  entries(hive, facts, asked) {
    const { term } = facts
    const headed = (heading: string, measure: HiveMeasure): Entry[] =>
      measure
        .entries(hive, facts, asked)
        .map(({ at, text, citations }) => ({ at, citations, text: dotted(heading, text) }))
    const isOwnRecord = ({ citations }: Entry): boolean =>
      citations.every(({ recordType }) => recordType === 'boxChange' || recordType === 'weighing')
    const others = hive.events
      .filter(({ kind }) => kind === 'note' || kind === 'colonyChange')
      .map((event) => {
        const heading = term(event.change ? `colonyChange.${event.change}` : 'eventKind.note')
        const entry = dated(facts, 'event', event, event.otherHiveName, quoted(facts, event.note))
        return { ...entry, text: dotted(heading, entry.text) }
      })
    const all = [
      ...headed(term('record.inspection'), inspection),
      ...headed(term('eventKind.treatment'), treatment),
      ...headed(term('eventKind.feeding'), feeding),
      ...headed(term('eventKind.harvest'), harvest),
      ...headed(term('record.varroaCount'), miteCount),
      ...headed(term('record.queen'), newQueen),
      ...headed(term('record.boxChange'), superChange).filter(isOwnRecord),
      ...headed(term('record.weighing'), weighing).filter(isOwnRecord),
      ...others,
    ]
    return orderBy(all, ['at'], ['desc'])
  },
}
