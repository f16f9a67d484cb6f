import { measureOf } from '@broodbook/domain/assistant'
import { PHRASES } from '@broodbook/server/locales/index'
import type { Cue } from '../cues'
import type { Topic } from '../topic'
import { COLONIES } from './colonies'
import { PLANS } from './plans'
import { QUEENS } from './queens'
import { WORK } from './work'

/** The first that fits is taken. */
const TOPICS = [...PLANS, ...QUEENS, ...WORK, ...COLONIES]

export function mustBeAccountedFor(cue: Cue): boolean {
  return (
    cue in PHRASES.en.subjects ||
    cue in PHRASES.en.kinds ||
    cue === 'sinceEvent' ||
    cue === 'before'
  )
}

/** The topics that a question has the words for, whatever else it says. */
export function topicsNear(cues: Cue[]): Topic[] {
  return TOPICS.filter(({ needs }) =>
    needs.every((need) => [need].flat().some((cue) => cues.includes(cue))),
  )
}

/** The topic that accounts for every subject of a question. */
export function topicOf(cues: Cue[]): Topic | undefined {
  return topicsNear(cues).find(({ measure, needs, allows = [], unless = [] }) => {
    const ofShape: Cue[] = measureOf(measure).shape === 'deed' ? ['perApiary'] : []
    const known = [...needs.flat(), ...allows, ...ofShape]
    return cues.every(
      (cue) => !unless.includes(cue) && (known.includes(cue) || !mustBeAccountedFor(cue)),
    )
  })
}
