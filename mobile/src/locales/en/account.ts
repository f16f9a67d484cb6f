export const account = {
  tagline: 'The hive journal that works with no signal',
  benefits: {
    gloves: 'Record an inspection in a few taps, gloves on',
    offline: 'Saved on your phone first, synced when there is signal',
    export: 'Your records are yours to export at any time',
  },
  email: 'E-mail',
  password: 'Password',
  passwordHint: '8 characters or more',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: { title: 'Open your journal', action: 'Sign in', other: 'Create an account' },
  signUp: { title: 'Start your journal', action: 'Sign up', other: 'I have an account' },
  reset: {
    link: 'Forgot your password?',
    title: 'Reset password',
    intro:
      'Enter your account’s e-mail address, and we will send you a link to choose a new password.',
    action: 'Send reset link',
    sentTitle: 'Check your mail',
    sent: 'If %{email} has an account, a link is on its way. It works for one hour.',
    back: 'Back to sign-in',
  },
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    needsSignal: 'You will need a connection to sign in again.',
    unsent:
      'Not sent yet: %{work}. This work stays on this phone only, until you sign in here again.',
    records: { one: '%{count} record', other: '%{count} records' },
    photos: { one: '%{count} photo', other: '%{count} photos' },
  },
  deletion: {
    row: 'Delete my account and data',
    title: 'Delete account',
    exportTitle: 'Keep a copy first',
    exportWhy: 'The law may ask you to keep treatment records for five years.',
    export: 'Export my journal',
    finalTitle: 'This cannot be undone',
    whatGoes:
      'Every apiary, hive, record, photo and device link is removed from the server and from this phone. Your other phones are signed out.',
    confirm: 'Type %{word} to confirm',
    wrongWord: 'Type the word %{word}',
    action: 'Delete everything',
    done: 'Your account is deleted',
    signedOut: 'You were signed out. If your account still exists, sign in again to delete it.',
  },
}
