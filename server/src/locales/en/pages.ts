export const pages = {
  email: { label: 'E-mail', error: 'Enter an e-mail address, such as name@example.org' },
  password: { label: 'Password', error: 'The e-mail or password is wrong' },
  newPassword: { label: 'New password · 8 characters or more', error: 'Use 8 to 256 characters' },
  confirmation: { label: 'Type %{word} to confirm', error: 'Type the word %{word}' },
  forgot: {
    title: 'Forgot your password?',
    intro:
      'Enter your account’s e-mail address, and we will send you a link to choose a new password.',
    action: 'Send reset link',
  },
  sent: {
    title: 'Check your mail',
    intro: 'If %{email} has an account, a link is on its way. It works for one hour.',
  },
  choose: {
    title: 'Choose a new password',
    intro: 'This signs %{email} out on every phone. Your records stay as they are.',
    action: 'Save password',
  },
  changed: {
    title: 'Your password is changed',
    intro: 'Open Broodbook on your phone and sign in with the new password.',
  },
  expired: {
    title: 'This link no longer works',
    intro: 'A reset link works once, and for one hour.',
    action: 'Ask for a new link',
  },
  delete: {
    title: 'Delete your account',
    intro:
      'This removes your Broodbook account from the server at once, with every record, photo and device link. It cannot be undone.',
    exportFirst:
      'The law may ask you to keep treatment records for five years. To keep a copy, first export your journal under Settings in the app.',
    action: 'Delete my account and data',
  },
  deleted: {
    title: 'Your account is deleted',
    intro:
      'Your records and photos are gone from the server. A phone that is still signed in offers an export at its next connection, and then removes its copy. On any other, uninstall the app.',
  },
  tooMany: { title: 'Too many attempts', intro: 'Wait a quarter of an hour, then try again.' },
  failed: { title: 'That did not work', intro: 'Go back, and try again in a moment.' },
}
