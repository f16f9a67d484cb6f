export const mail = {
  subject: 'Reset your Broodbook password',
  intro: 'Someone asked for a new password for %{email}. This link works once, and for one hour.',
  action: 'Choose a new password',
  otherwise: 'If that was not you, ignore this mail. Your password stays as it is.',
}
