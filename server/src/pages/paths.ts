export const PAGES = {
  forgotPassword: '/auth/reset/request',
  newPassword: '/auth/reset/password',
  deleteAccount: '/delete-account',
} as const
