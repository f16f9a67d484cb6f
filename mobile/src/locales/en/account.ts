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
  signIn: {
    title: 'Open your journal',
    action: 'Sign in',
    other: 'Create an account',
    lapsed:
      'You were signed out, because your password was changed or the server was restored from a backup. Your journal and unsent work are kept on this phone. Sign in to go on, with your new address if you changed it. If your account is no longer there, create it again with the same address.',
  },
  signUp: {
    title: 'Start your journal',
    action: 'Sign up',
    other: 'I have an account',
    lapsed: 'Sign up as %{email} to bring in the journal that is on this phone.',
  },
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
  privacy: 'Privacy policy',
  changeEmail: {
    title: 'Change e-mail',
    intro: 'You sign in with this address, and reset links go to it, so check it for typos.',
    field: 'New e-mail',
    action: 'Save address',
    taken: 'Another account has this address',
    done: 'Your address is now %{email}',
  },
  changePassword: {
    title: 'Change password',
    intro: 'This signs out your other phones. Their unsent work goes when they sign in again.',
    current: 'Current password',
    field: 'New password',
    action: 'Save password',
    done: 'Your password is changed',
  },
  wrongPassword: 'The password is wrong',
  removal: {
    row: 'Remove from this phone',
    detail: 'Signs out and keeps no copy here',
    question: 'Remove the journal from this phone?',
    stays: 'You are signed out. Your account keeps all that you have saved. Drafts are lost.',
    unsent: 'Not sent yet: %{work}. This work and any drafts are lost for good.',
    action: 'Remove',
  },
  held: {
    hives: { one: '%{count} hive', other: '%{count} hives' },
    inspections: { one: '%{count} inspection', other: '%{count} inspections' },
    contents: 'On this phone',
    final:
      'This cannot be undone. If you have exported the journal, check first that the file has arrived.',
    deleted: {
      title: 'This account was deleted',
      message:
        'Its records are gone from the server. Export this phone’s copy if you want to keep it, then remove it.',
      remove: 'Remove from this phone',
    },
    offered: {
      title: 'Bring your journal in?',
      message:
        'This phone holds the journal of an earlier account with your address. Its records, unsent work and photos can join this account. Nothing is added twice if your other phones do the same.',
      accept: 'Bring it in',
      remove: 'Remove it and go on',
    },
  },
  deletion: {
    row: 'Delete my account and data',
    title: 'Delete account',
    exportTitle: 'Keep a copy first',
    exportWhy: 'The law may ask you to keep treatment records for five years.',
    export: 'Export my journal',
    finalTitle: 'This cannot be undone',
    whatGoes:
      'Every apiary, hive, record, photo and device link is removed from the server and from this phone. Your other signed-in phones offer an export, and then remove their copy.',
    confirm: 'Type %{word} to confirm',
    wrongWord: 'Type the word %{word}',
    action: 'Delete everything',
    done: 'Your account is deleted',
    signedOut: 'You were signed out. If your account still exists, sign in again to delete it.',
  },
}
