import { DELETION_PAGE } from '@broodbook/domain/accounts'

export const PAGES = {
  forgotPassword: '/auth/reset/request',
  newPassword: '/auth/reset/password',
  deleteAccount: DELETION_PAGE,
  privacy: '/privacy',
} as const
