import { HEALTH_SIGNS } from '@broodbook/domain/records'
import type { Cue } from '../cues'
import { COLOURS, type Topic } from '../topic'

const HANDLING: Cue[] = ['putOn', 'takeOff', 'give']
const OF_FIGURES: Cue[] = ['inspect', 'loss', 'sinceEvent']
const SORTS: Cue[] = [
  'langstroth',
  'dadant',
  'national',
  'zander',
  'layens',
  'warre',
  'topBar',
  'purchased',
  'fromSwarm',
  'fromSplit',
  'nucleus',
  'package',
]
const OF_SCALES: Cue[] = ['weight', 'weighed', 'sensor', 'flow', 'loss', 'inspect', 'running']

/** A colony's figures and its life. The vaguest questions come last. */
export const COLONIES: Topic[] = [
  {
    measure: 'weighing',
    needs: [
      ['weighed', 'weight'],
      ['when', 'howOften', 'longest'],
    ],
    unless: ['more', 'less', 'gain', 'rising', 'falling'],
  },
  { measure: 'weighing', needs: ['weighed', 'not'], allows: ['weight'] },
  {
    measure: 'weight',
    needs: ['flow'],
    allows: [...OF_SCALES, 'honey', 'bring'],
    unless: ['when'],
  },
  { measure: 'weight', needs: [['weight', 'weighed']], allows: OF_SCALES },
  {
    measure: 'weight',
    needs: ['sensor', 'named'],
    allows: [...OF_SCALES, 'marked'],
    unless: ['when', 'not'],
  },
  {
    measure: 'broodPattern',
    needs: ['brood', ['best', 'worst', 'fine', 'overview']],
    allows: OF_FIGURES,
    unless: ['frames', 'trend'],
  },
  { measure: 'brood', needs: ['brood'], allows: OF_FIGURES, unless: [...HANDLING, 'when'] },
  { measure: 'temperament', needs: ['temper'], allows: OF_FIGURES },
  { measure: 'health', needs: [['health', ...HEALTH_SIGNS]], allows: ['inspect', 'attention'] },
  { measure: 'bees', needs: ['strength'], allows: OF_FIGURES },
  { measure: 'bees', needs: ['bees', 'frames'], allows: OF_FIGURES, unless: HANDLING },
  {
    measure: 'weight',
    needs: [['heavy', 'gain', 'kg']],
    allows: OF_SCALES,
    unless: [...HANDLING, 'bees', 'do', 'done'],
  },
  { measure: 'bees', needs: ['strong'], allows: OF_FIGURES },

  {
    measure: 'death',
    needs: [['dead', 'loss']],
    allows: ['why', 'forWinter'],
    unless: ['howMuch'],
  },
  { measure: 'sale', needs: ['sold'], unless: ['howMuch'] },
  { measure: 'merge', needs: ['merge'] },
  { measure: 'split', needs: ['split'] },
  { measure: 'move', needs: ['moved'], allows: ['place'] },

  { measure: 'inspection', needs: ['inspect'], allows: ['happen', 'note'] },
  { measure: 'notes', needs: ['note'] },
  {
    measure: 'inspection',
    needs: ['last', ['happen', 'seen', 'when', 'past', 'overview', 'done', 'noted']],
  },
  { measure: 'inspection', needs: ['longest'] },
  {
    measure: 'activity',
    needs: [['happen', 'history', 'done']],
    unless: ['not', 'best', 'worst', 'more', 'less', 'howMuch'],
  },
  { measure: 'notes', needs: ['noted', ['named', 'dated']] },
  {
    measure: 'flag',
    needs: [
      [...COLOURS, 'marked'],
      ['hive', 'named'],
    ],
    allows: ['why'],
  },
  {
    measure: 'hives',
    needs: ['named', ['where', 'place', 'perApiary', 'hiveType', 'origin', 'age']],
    operation: 'latest',
  },
  { measure: 'hives', needs: [SORTS], allows: ['hiveType', 'origin', 'age'], unless: ['dated'] },
  {
    measure: 'apiaries',
    needs: ['perApiary'],
    allows: ['alive', 'place'],
    unless: ['dated', 'best', 'worst', 'fine', 'overview', 'past'],
  },
  {
    measure: 'bees',
    needs: [
      'bees',
      ['howMany', 'more', 'less', 'rising', 'falling', 'trend'],
      ['named', 'whichHives'],
    ],
    unless: HANDLING,
  },
  { measure: 'overview', needs: ['named', ['overview', 'fine', 'alive', 'about', 'compare']] },
  {
    measure: 'attention',
    needs: ['fine', 'whichHives'],
    isOpposite: true,
    unless: ['best', 'worst', 'more', 'less', 'past'],
  },
  {
    measure: 'attention',
    needs: [
      ['overview', 'fine'],
      ['hive', 'bees', 'apiary', 'all'],
    ],
    unless: ['best', 'worst', 'more', 'less', 'howMany', 'past', 'dated'],
  },
  {
    measure: 'hives',
    needs: [
      ['hive', 'alive'],
      ['howMany', 'whichHives', 'list', 'count', 'total'],
    ],
    allows: ['place', 'hiveType'],
    unless: ['dated', 'not', 'past'],
  },
  { measure: 'apiaries', needs: ['apiary', ['howMany', 'list']], unless: ['dated'] },
]
