import type { Cue } from '../cues'
import { COLOURS, type Topic } from '../topic'

const PROFILE: Cue[] = [
  ...COLOURS,
  'colour',
  'origin',
  'marked',
  'unmarked',
  'clipped',
  'purchased',
  'ownRearing',
  'fromSwarm',
  'supersedure',
]
const AT_A_VISIT: Cue[] = ['inspect', 'note']

/** Queens, their eggs and their swarms. */
export const QUEENS: Topic[] = [
  {
    measure: 'queenless',
    needs: ['queenless'],
    allows: ['queen'],
    unless: ['past', 'dated', 'seen'],
  },
  { measure: 'queenless', needs: ['queenright'], isOpposite: true },
  { measure: 'queenSeen', needs: ['queenless', 'seen'], allows: AT_A_VISIT, operation: 'without' },
  {
    measure: 'raising',
    needs: ['raising'],
    allows: ['queen', 'newOne', 'running'],
    unless: ['past', 'dated'],
  },
  { measure: 'swarmed', needs: ['swarmed'], allows: ['swarm', 'loss', 'queen', 'can'] },
  { measure: 'swarmed', needs: ['swarm', 'loss'] },
  { measure: 'swarmed', needs: ['swarm', 'past'], unless: ['seen'] },
  {
    measure: 'swarmSigns',
    needs: [['cells', 'swarm']],
    allows: [...AT_A_VISIT, 'attention', 'can', 'ready'],
    unless: ['do'],
  },
  {
    measure: 'broodPattern',
    needs: ['pattern'],
    allows: [...AT_A_VISIT, 'brood', 'laying', 'queen'],
  },
  { measure: 'eggs', needs: ['laying'], allows: [...AT_A_VISIT, 'queen', 'eggs', 'newOne'] },
  { measure: 'eggs', needs: ['eggs'], allows: AT_A_VISIT },
  { measure: 'queenSeen', needs: ['queen', ['seen', 'inspect']], allows: AT_A_VISIT },
  { measure: 'formerQueen', needs: ['queen', 'former'], allows: ['happen'] },
  { measure: 'queenless', needs: ['queen', 'loss'], unless: ['past', 'dated', 'when', 'howMany'] },
  { measure: 'formerQueen', needs: ['queen', ['loss', 'dead']], allows: ['why'] },
  {
    measure: 'newQueen',
    needs: ['queen', ['newOne', 'replace', 'putOn', 'history']],
    unless: ['trend'],
  },
  { measure: 'newQueen', needs: ['queen', 'change'] },
  { measure: 'queenAge', needs: ['queen', 'age'], unless: ['dated'] },
  { measure: 'queenless', needs: ['queen', 'not'], unless: ['past', 'dated'], operation: 'with' },
  { measure: 'queen', needs: ['queen'], allows: [...PROFILE, 'age', 'place'] },
]
