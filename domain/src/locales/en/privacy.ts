export const privacy = {
  title: 'Privacy policy',
  named: 'Your journal is kept on the server %{server}. Responsible for it: %{operator}',
  unnamed:
    'Your journal is kept on the server %{server}. Whoever runs that server, its operator, is responsible for it.',
  sections: {
    purpose: {
      title: 'In short',
      text: 'Broodbook uses your data to keep your journal and to do what you ask of it. It shows no advertising and does not track you. No other account can see your journal.',
    },
    account: {
      title: 'Your account',
      text: 'The server stores your e-mail address, the time you signed up and your settings. Of your password, and of the key that keeps each phone signed in, it stores only a hash. If you enter your name, address and registration number for the medicine register, it stores those too.',
    },
    journal: {
      title: 'Your journal',
      text: 'The server stores all that you save: records, notes, tasks, photos, the coordinates of apiaries, the names of suppliers, breeders and vets, and your chat with the assistant. To merge your phones’ work, it notes when a record changed and on which phone, by a random id. Photos are stored without the position and camera details hidden in them. The operator, and any company that hosts the server or its photos, can reach this data.',
    },
    phone: {
      title: 'On your phone',
      text: 'The app keeps a copy of your journal, which the phone’s own backup may include. That copy, your e-mail address and your settings, with any details for the register, stay after you sign out, unless you choose to remove them. Reminders are made on the phone. Exports and diagnostics go only where you share them, and diagnostics hold no text from your journal.',
    },
    permissions: {
      title: 'Camera and location',
      text: 'The app reads your position only when you ask it to, and only the photos that you take or choose. To count mites, the app sends a board’s photo to the server in sharp pieces, before you save. The server counts them itself and keeps no piece. Hive labels are read on the phone. On Android this uses Google’s ML Kit, which may send Google data about the device and its own use, but no pictures.',
    },
    weather: {
      title: 'Weather',
      text: 'If an apiary has a location, the server asks a forecast service such as Open-Meteo. It sends the coordinates rounded to about a kilometre, and nothing about you.',
    },
    devices: {
      title: 'Scales and sensors',
      text: 'If you link a BEEP account, the server passes its e-mail address and password to BEEP, and from then on asks BEEP for your devices and their readings. It stores these, that address and an encrypted access key, but never the password. BEEP gets nothing from your journal. Unlinking removes all this from the server.',
    },
    assistant: {
      title: 'The assistant',
      text: 'Suggested questions are answered on your phone. Once you have agreed, a typed question is answered by the server. If the operator has set up a language model, which another company may run, the model gets your question. It may also get records and notes of the last 12 months, current queens, open tasks and running treatments, with the names of hives and apiaries. It gets no coordinates, photos or account details.',
    },
    mail: {
      title: 'E-mail',
      text: 'Broodbook writes to you only when someone asks to reset your password. The operator’s mail service then gets your address and the mail with its link.',
    },
    logs: {
      title: 'Logs',
      text: 'To stop password guessing, the server counts attempts to sign up, sign in, reset or change a password, or change an address. It counts them by network address and e-mail address. A count lapses within 15 minutes, and anyone’s next attempt erases it. The server’s log holds the time, kind and outcome of requests and the causes of errors, without your addresses or journal text. The operator’s hosting may keep logs of its own.',
    },
    deletion: {
      title: 'Deleting',
      text: 'Your data is kept until you delete it. A deleted record leaves only its id, its kind, the time and a checksum. Deleting your account, in Settings or at %{deletionPage}, removes all your data from the server. Only the hashes of your phones’ keys remain, linked to nobody, so that a phone still signed in can be told to remove its copy. The operator’s backups hold your data until they are discarded.',
    },
    rights: {
      title: 'Your rights',
      text: 'In the app you can read, correct, export and delete your data at any time. For anything else, contact the operator. You can also complain to your data protection authority.',
    },
  },
}
