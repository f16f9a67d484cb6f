import type { EventKind } from '@broodbook/domain/records'
import type { Href } from 'expo-router'

/**
 * Where each screen is. `npm run typecheck` works out `Href` from the files in src/app, so a path
 * with no file fails it. A record's screen is named after the record's type.
 */
export const routes = {
  home: '/',
  hives: (params?: {
    show: 'all' | 'attention' | 'flagged' | 'these'
    apiaryId?: string
    hiveIds?: string
  }): Href => ({
    pathname: '/hives',
    params,
  }),
  tasks: '/tasks',
  assistant: '/assistant',
  askAbout: (hiveId: string): Href => ({ pathname: '/assistant', params: { hiveId } }),
  settings: '/settings',

  signIn: (email?: string): Href => ({ pathname: '/sign-in', params: { email } }),
  signUp: (email?: string): Href => ({ pathname: '/sign-up', params: { email } }),
  resetPassword: (email?: string): Href => ({ pathname: '/reset-password', params: { email } }),
  changeEmail: '/change-email',
  changePassword: '/change-password',
  deleteAccount: '/delete-account',
  heldJournal: '/held-journal',
  heldExport: '/held-export',
  privacy: '/privacy',

  apiary: (apiaryId: string): Href => ({ pathname: '/apiary/[apiaryId]', params: { apiaryId } }),
  newApiary: '/apiary/new',
  editApiary: (apiaryId: string): Href => ({
    pathname: '/apiary/[apiaryId]/edit',
    params: { apiaryId },
  }),
  round: (apiaryId: string): Href => ({
    pathname: '/apiary/[apiaryId]/round',
    params: { apiaryId },
  }),
  yardStores: (apiaryId: string): Href => ({
    pathname: '/apiary/[apiaryId]/stores',
    params: { apiaryId },
  }),
  weighYard: (apiaryId: string): Href => ({
    pathname: '/apiary/[apiaryId]/weigh',
    params: { apiaryId },
  }),
  labels: (apiaryId: string): Href => ({
    pathname: '/apiary/[apiaryId]/labels',
    params: { apiaryId },
  }),
  /** With no `hiveIds` it takes the whole apiary, and with no apiary it offers every hive. */
  batch(job: string, { apiaryId, hiveIds }: { apiaryId?: string; hiveIds?: string[] } = {}): Href {
    const params = { job, hiveIds: hiveIds?.join() }
    return apiaryId ? routes.batchInApiary(apiaryId, params) : { pathname: '/batch', params }
  },
  batchInApiary: (apiaryId: string, params: { job: string; hiveIds?: string }): Href => ({
    pathname: '/apiary/[apiaryId]/batch',
    params: { ...params, apiaryId },
  }),

  hive: (hiveId: string): Href => ({ pathname: '/hive/[hiveId]', params: { hiveId } }),
  split: (hiveId: string, at?: string): Href => ({
    pathname: '/hive/[hiveId]/split',
    params: { hiveId, at },
  }),
  hiveStores: (hiveId: string): Href => ({ pathname: '/hive/[hiveId]/stores', params: { hiveId } }),
  newHive: (apiaryId?: string): Href => ({ pathname: '/hive/new', params: { apiaryId } }),
  editHive: (hiveId: string): Href => ({ pathname: '/hive/[hiveId]/edit', params: { hiveId } }),

  queen: (queenId: string): Href => ({ pathname: '/queen/[queenId]', params: { queenId } }),
  newQueen: (hiveId: string, options?: { requeen: '1' }): Href => ({
    pathname: '/queen/new',
    params: { hiveId, ...options },
  }),
  endQueen: (hiveId: string): Href => ({ pathname: '/queen/end', params: { hiveId } }),
  queenObservation: (observationId: string): Href => ({
    pathname: '/queen-observation/[observationId]',
    params: { observationId },
  }),
  newQueenObservation: (queenId: string): Href => ({
    pathname: '/queen-observation/new',
    params: { queenId },
  }),

  inspection: (inspectionId: string): Href => ({
    pathname: '/inspection/[inspectionId]',
    params: { inspectionId },
  }),
  newInspection: (hiveId: string): Href => ({ pathname: '/inspection/new', params: { hiveId } }),
  event: (eventId: string, options?: { complete: '1' }): Href => ({
    pathname: '/event/[eventId]',
    params: { eventId, ...options },
  }),
  newEvent: (hiveId: string, kind: EventKind): Href => ({
    pathname: '/event/new',
    params: { hiveId, kind },
  }),
  boxChange: (changeId: string): Href => ({ pathname: '/boxes/[changeId]', params: { changeId } }),
  newBoxChange: (hiveId: string): Href => ({ pathname: '/boxes/new', params: { hiveId } }),
  varroaCount: (countId: string): Href => ({ pathname: '/varroa/[countId]', params: { countId } }),
  newVarroaCount: (hiveId: string): Href => ({ pathname: '/varroa/new', params: { hiveId } }),
  miteWash: (washId: string): Href => ({ pathname: '/wash/[washId]', params: { washId } }),
  newMiteWash: (hiveId: string): Href => ({ pathname: '/wash/new', params: { hiveId } }),
  yardWash: (apiaryId: string): Href => ({
    pathname: '/apiary/[apiaryId]/washes',
    params: { apiaryId },
  }),
  yardMites: (apiaryId: string): Href => ({
    pathname: '/apiary/[apiaryId]/mites',
    params: { apiaryId },
  }),
  monitoring: (hiveId: string): Href => ({
    pathname: '/hive/[hiveId]',
    params: { hiveId, tab: 'monitoring' },
  }),
  pass: (taskId: string): Href => ({ pathname: '/pass/[taskId]', params: { taskId } }),
  task: (taskId: string): Href => ({ pathname: '/task/[taskId]', params: { taskId } }),
  newTask: (params: { hiveId?: string; apiaryId?: string; title?: string }): Href => ({
    pathname: '/task/new',
    params,
  }),
  weighing: (weighingId: string): Href => ({
    pathname: '/weighing/[weighingId]',
    params: { weighingId },
  }),
  queenPlan: (planId: string): Href => ({ pathname: '/plan/[planId]', params: { planId } }),
  newQueenPlan: (hiveId: string): Href => ({ pathname: '/plan/new', params: { hiveId } }),
  chatMessage: (): Href => '/assistant',

  honeyBook: '/honey-book',
  honeyLot: (lotId: string): Href => ({ pathname: '/lot/[lotId]', params: { lotId } }),
  newHoneyLot: (since?: string): Href => ({ pathname: '/lot/new', params: { since } }),
  editHoneyLot: (lotId: string): Href => ({ pathname: '/lot/[lotId]/edit', params: { lotId } }),
  honeyTake: (takeId: string): Href => ({ pathname: '/take/[takeId]', params: { takeId } }),
  newHoneyTake: (hiveId: string): Href => ({ pathname: '/take/new', params: { hiveId } }),
  apiaryTimeline: (apiaryId: string): Href => ({
    pathname: '/apiary/[apiaryId]/timeline',
    params: { apiaryId },
  }),
  apiaryNote: (noteId: string): Href => ({ pathname: '/apiary-note/[noteId]', params: { noteId } }),
  newApiaryNote: (apiaryId: string): Href => ({
    pathname: '/apiary-note/new',
    params: { apiaryId },
  }),
  declaration: '/declaration',

  devices: '/devices',
  device: (deviceId: string): Href => ({ pathname: '/devices/[deviceId]', params: { deviceId } }),
  linkDevices: '/devices/link',

  sync: '/sync',
  register: '/register',
  completeTreatment: (eventId: string): Href => ({
    pathname: '/complete-treatment',
    params: { eventId },
  }),
  season: '/season',
  export: '/export',
  import: '/import',
} as const satisfies Record<string, Href | ((...args: never[]) => Href)>
