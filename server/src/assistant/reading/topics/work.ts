import type { Cue } from '../cues'
import { FEEDS, MITES, PRODUCTS, STORES, WANTING, type Topic } from '../topic'

const TREATING: Cue[] = [...PRODUCTS, 'mites', 'forWinter']
const TAKING: Cue[] = [...TREATING, 'honey', 'harvest', 'supers', 'end', 'future', 'running']
const OF_COUNTS: Cue[] = [...MITES, 'inspect', 'attention', 'loss', 'sinceEvent']

/** Treatments, mites, feed, honey and boxes. */
export const WORK: Topic[] = [
  {
    measure: 'withdrawal',
    needs: ['can', ['harvest', 'honey']],
    allows: [...TAKING, 'withdrawal'],
    unless: ['howMuch', 'kg', 'give'],
    isOpposite: true,
  },
  { measure: 'withdrawal', needs: ['can', 'takeOff', 'supers'], isOpposite: true },
  { measure: 'withdrawal', needs: ['withdrawal'], allows: [...TAKING, 'need'] },
  { measure: 'mites', needs: [PRODUCTS, 'effect'], allows: OF_COUNTS, operation: 'latest' },
  { measure: 'mites', needs: [MITES, 'treat', 'sinceEvent'], allows: OF_COUNTS, unless: ['not'] },
  {
    measure: 'treatment',
    needs: [PRODUCTS, 'pending'],
    allows: [...TREATING, ...WANTING],
    operation: 'without',
  },
  {
    measure: 'treatment',
    needs: [PRODUCTS, 'still', 'need'],
    allows: TREATING,
    unless: ['when', 'takeOff'],
    operation: 'without',
  },
  {
    measure: 'mites',
    needs: ['treat', 'need', 'whichHives'],
    allows: OF_COUNTS,
    unless: ['not', 'takeOff'],
    operation: 'above',
  },
  {
    measure: 'underTreatment',
    // "Finished" also means done, so it gets this reading only as a button.
    needs: [PRODUCTS, ['end', 'takeOff', 'finished']],
    allows: [...TREATING, ...WANTING, 'future', 'running'],
    unless: ['past', 'done', 'last'],
  },
  { measure: 'treatment', needs: [PRODUCTS, 'running', 'past', 'dated'], allows: TREATING },
  { measure: 'underTreatment', needs: [PRODUCTS, 'running'], allows: TREATING },
  {
    measure: 'underTreatment',
    needs: [PRODUCTS, ['now', 'still']],
    allows: TREATING,
    unless: ['not', 'past', 'last'],
  },
  {
    measure: 'treatment',
    needs: [PRODUCTS],
    allows: [...TREATING, 'end', 'hiveType'],
    unless: ['howMuch'],
  },

  {
    measure: 'miteCount',
    needs: [MITES, WANTING, ['count', 'inspect']],
    allows: OF_COUNTS,
    unless: ['when', 'howOften'],
    operation: 'without',
  },
  {
    measure: 'miteCount',
    needs: [MITES, ['when', 'howOften', 'longest']],
    allows: OF_COUNTS,
    unless: ['more', 'less', 'high'],
  },
  {
    measure: 'miteCount',
    needs: [MITES, 'not', ['count', 'inspect']],
    allows: OF_COUNTS,
    unless: ['high', 'limit', 'amount'],
  },
  {
    measure: 'mites',
    needs: [MITES, 'attention'],
    allows: OF_COUNTS,
    unless: ['not', 'more', 'worst'],
    operation: 'above',
  },
  { measure: 'mites', needs: [MITES], allows: OF_COUNTS },

  { measure: 'superChange', needs: ['supers', ['when', 'dated', 'howOften']], allows: ['honey'] },
  { measure: 'supers', needs: ['supers'], allows: ['honey'], unless: ['takeOff'] },
  { measure: 'broodBoxes', needs: ['boxes'], allows: ['brood'] },

  {
    measure: 'feeding',
    needs: ['food', ['give', 'putOn', 'when']],
    allows: [...FEEDS, 'forWinter', 'hiveType'],
  },
  { measure: 'winterStores', needs: [STORES, 'kg'], allows: ['honey'] },
  {
    measure: 'stores',
    needs: [STORES],
    allows: ['inspect', 'honey', 'loss'],
    unless: ['putOn', 'takeOff', 'give'],
  },
  {
    measure: 'stores',
    needs: [
      ['honey', 'feed'],
      ['frames', 'left', 'inside'],
    ],
    allows: ['inspect'],
    unless: ['putOn', 'takeOff', 'give', 'dated'],
  },
  {
    measure: 'feeding',
    needs: [FEEDS],
    allows: ['food', 'forWinter', 'hiveType'],
    unless: ['left'],
  },
  { measure: 'harvest', needs: ['harvest'], allows: ['honey', 'weight'], unless: ['frames'] },
  {
    measure: 'harvest',
    needs: [
      'honey',
      [
        'past',
        'dated',
        'give',
        'takeOff',
        'done',
        'do',
        'total',
        'more',
        'less',
        'best',
        'perMonth',
        'perHive',
        'perApiary',
        'average',
        'last',
        'bring',
      ],
    ],
  },
]
