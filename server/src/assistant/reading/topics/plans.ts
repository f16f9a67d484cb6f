import type { Cue } from '../cues'
import { COLOURS, FEEDS, WANTING, type Topic } from '../topic'

const OUTDOORS: Cue[] = [
  ...(['inspect', 'can', 'enough', 'goodTime', 'future', 'next', 'perApiary', 'task'] as const),
  ...(['temperature', 'humidity', 'due'] as const),
]
const AHEAD: Cue[] = [...WANTING, 'task', 'next', 'future', 'first']

/** The weather, and what is to be done. */
export const PLANS: Topic[] = [
  {
    measure: 'temperature',
    needs: ['temperature', ['named', 'inside', 'hive', 'brood', 'sensor']],
    allows: ['sensor', 'brood'],
    unless: ['soon'],
  },
  { measure: 'humidity', needs: ['humidity'], allows: ['sensor'], unless: ['soon'] },
  { measure: 'forecast', needs: [['weather', 'temperature']], allows: OUTDOORS, unless: ['past'] },
  {
    measure: 'forecast',
    needs: ['inspect', ['can', 'goodTime']],
    allows: OUTDOORS,
    unless: ['whichHives', 'past', 'last'],
  },
  {
    measure: 'forecast',
    needs: ['inspect', 'soon', 'fine'],
    allows: OUTDOORS,
    unless: ['whichHives', 'past'],
  },

  { measure: 'bring', needs: ['bring'], allows: [...AHEAD, 'inspect'], unless: ['past'] },
  {
    measure: 'inspection',
    needs: ['inspect', 'pending', 'dated'],
    allows: WANTING,
    unless: ['soon'],
    operation: 'without',
  },
  {
    measure: 'inspectionDue',
    needs: ['inspect', [...WANTING, 'overdue', 'next']],
    allows: [...AHEAD, 'attention'],
  },
  { measure: 'overdue', needs: ['overdue'], allows: [...AHEAD, 'attention'] },
  { measure: 'tasks', needs: ['not', 'done'], allows: AHEAD, operation: 'list' },
  { measure: 'doneTasks', needs: ['task', 'done'], allows: ['end'], unless: ['still', 'soon'] },
  { measure: 'tasks', needs: [['task', 'due', 'pending']], allows: [...AHEAD, 'attention'] },
  {
    measure: 'tasks',
    needs: [
      ['need', 'should', 'next', 'soon', 'left'],
      ['do', 'done'],
    ],
    allows: [...AHEAD, 'attention'],
    unless: ['past'],
  },

  { measure: 'flag', needs: ['flag'], allows: [...COLOURS, 'colour', 'why', 'note'] },
  { measure: 'attention', needs: ['attention'], allows: [...AHEAD, 'why'], unless: ['past'] },
  {
    measure: 'attention',
    needs: ['need', ['hive', 'named', 'who']],
    allows: ['first', 'why'],
    unless: ['howMany', 'howMuch', 'frames', 'when'],
  },

  {
    measure: 'winterStores',
    needs: ['forWinter', [...WANTING, 'hungry']],
    allows: [...FEEDS, 'stores', 'food', 'honey'],
    unless: ['when', 'not'],
    operation: 'below',
  },
  {
    measure: 'winterStores',
    needs: ['forWinter', ['stores', 'food', 'enough', 'heavy', 'ready']],
    allows: ['feed', 'honey', 'weight'],
    unless: ['give'],
  },
  {
    measure: 'feeding',
    needs: [FEEDS, 'pending'],
    allows: ['food'],
    unless: ['howMuch'],
    operation: 'without',
  },
  {
    measure: 'lowStores',
    needs: ['hungry'],
    allows: [...WANTING, 'feed', 'stores', 'food', 'attention', 'future'],
  },
  {
    measure: 'lowStores',
    needs: [['feed', 'food', 'stores', 'syrup', 'fondant'], 'need'],
    allows: ['attention', 'first'],
    unless: ['when', 'howMuch', 'howOften', 'kg'],
  },
  { measure: 'lowStores', needs: ['feed', 'should', 'whichHives'], allows: ['first'] },
  {
    measure: 'lowStores',
    needs: [['stores', 'food', 'feed'], 'enough'],
    allows: ['honey'],
    isOpposite: true,
  },
  {
    measure: 'lowStores',
    needs: [['stores', 'food', 'feed'], 'low'],
    allows: ['honey'],
    unless: ['more', 'less', 'amount', 'give'],
  },
]
