import { phrasebook } from '@broodbook/domain/language'

export const pageText = phrasebook({
  en: {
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
        'Your records and photos are gone from the server. To remove the copy on a phone, uninstall the app.',
    },
    tooMany: { title: 'Too many attempts', intro: 'Wait a quarter of an hour, then try again.' },
    failed: { title: 'That did not work', intro: 'Go back, and try again in a moment.' },
  },
  de: {
    email: { label: 'E-Mail', error: 'Gib eine E-Mail-Adresse ein, etwa name@example.org' },
    password: { label: 'Passwort', error: 'E-Mail oder Passwort ist falsch' },
    newPassword: {
      label: 'Neues Passwort · mindestens 8 Zeichen',
      error: 'Verwende 8 bis 256 Zeichen',
    },
    confirmation: { label: 'Tippe zur Bestätigung %{word}', error: 'Tippe das Wort %{word}' },
    forgot: {
      title: 'Passwort vergessen?',
      intro:
        'Gib die E-Mail-Adresse deines Kontos ein. Wir senden dir einen Link, mit dem du ein neues Passwort wählst.',
      action: 'Link senden',
    },
    sent: {
      title: 'Sieh in dein Postfach',
      intro: 'Wenn es zu %{email} ein Konto gibt, ist ein Link unterwegs. Er gilt eine Stunde.',
    },
    choose: {
      title: 'Wähle ein neues Passwort',
      intro: 'Damit wird %{email} auf allen Handys abgemeldet. Deine Einträge bleiben erhalten.',
      action: 'Passwort speichern',
    },
    changed: {
      title: 'Dein Passwort ist geändert',
      intro: 'Öffne Broodbook auf deinem Handy und melde dich mit dem neuen Passwort an.',
    },
    expired: {
      title: 'Dieser Link gilt nicht mehr',
      intro: 'Ein Link zum Zurücksetzen gilt einmal und nur eine Stunde lang.',
      action: 'Neuen Link anfordern',
    },
    delete: {
      title: 'Konto löschen',
      intro:
        'Dein Broodbook-Konto wird sofort vom Server entfernt, mit allen Einträgen, Fotos und Geräteverknüpfungen. Das lässt sich nicht rückgängig machen.',
      exportFirst:
        'Dein Bestandsbuch musst du unter Umständen fünf Jahre aufbewahren. Exportiere dafür zuerst dein Stockbuch in den Optionen der App.',
      action: 'Mein Konto und meine Daten löschen',
    },
    deleted: {
      title: 'Dein Konto ist gelöscht',
      intro:
        'Deine Einträge und Fotos sind vom Server entfernt. Um die Kopie auf einem Handy zu löschen, deinstalliere die App.',
    },
    tooMany: {
      title: 'Zu viele Versuche',
      intro: 'Warte eine Viertelstunde und versuche es dann erneut.',
    },
    failed: {
      title: 'Das hat nicht geklappt',
      intro: 'Geh zurück und versuche es gleich noch einmal.',
    },
  },
  fr: {
    email: { label: 'E-mail', error: 'Saisissez une adresse e-mail, comme nom@example.org' },
    password: { label: 'Mot de passe', error: 'L’e-mail ou le mot de passe est incorrect' },
    newPassword: {
      label: 'Nouveau mot de passe · 8 caractères ou plus',
      error: 'Utilisez de 8 à 256 caractères',
    },
    confirmation: { label: 'Saisissez %{word} pour confirmer', error: 'Saisissez le mot %{word}' },
    forgot: {
      title: 'Mot de passe oublié ?',
      intro:
        'Saisissez l’adresse e-mail de votre compte. Nous vous enverrons un lien pour choisir un nouveau mot de passe.',
      action: 'Envoyer le lien',
    },
    sent: {
      title: 'Consultez vos e-mails',
      intro: 'Si %{email} a un compte, un lien est en route. Il est valable une heure.',
    },
    choose: {
      title: 'Choisissez un nouveau mot de passe',
      intro:
        'Le compte %{email} sera déconnecté de tous les téléphones. Vos données sont conservées.',
      action: 'Enregistrer le mot de passe',
    },
    changed: {
      title: 'Votre mot de passe est modifié',
      intro: 'Ouvrez Broodbook sur votre téléphone et connectez-vous avec le nouveau mot de passe.',
    },
    expired: {
      title: 'Ce lien n’est plus valable',
      intro: 'Un lien de réinitialisation ne sert qu’une fois, et pendant une heure.',
      action: 'Demander un nouveau lien',
    },
    delete: {
      title: 'Supprimer votre compte',
      intro:
        'Votre compte Broodbook est aussitôt effacé du serveur, avec toutes vos données, photos et liaisons d’appareils. C’est irréversible.',
      exportFirst:
        'La loi peut vous imposer de conserver votre registre des traitements cinq ans. Pour en garder une copie, exportez d’abord votre carnet dans les réglages de l’application.',
      action: 'Supprimer mon compte et mes données',
    },
    deleted: {
      title: 'Votre compte est supprimé',
      intro:
        'Vos données et vos photos sont effacées du serveur. Pour effacer la copie d’un téléphone, désinstallez l’application.',
    },
    tooMany: { title: 'Trop de tentatives', intro: 'Attendez un quart d’heure, puis réessayez.' },
    failed: {
      title: 'Cela n’a pas fonctionné',
      intro: 'Revenez en arrière et réessayez dans un instant.',
    },
  },
  es: {
    email: { label: 'Correo', error: 'Escribe una dirección de correo, como nombre@example.org' },
    password: { label: 'Contraseña', error: 'El correo o la contraseña no son correctos' },
    newPassword: {
      label: 'Nueva contraseña · 8 caracteres o más',
      error: 'Usa de 8 a 256 caracteres',
    },
    confirmation: { label: 'Escribe %{word} para confirmar', error: 'Escribe la palabra %{word}' },
    forgot: {
      title: '¿Olvidaste tu contraseña?',
      intro:
        'Escribe el correo de tu cuenta y te enviaremos un enlace para elegir una nueva contraseña.',
      action: 'Enviar enlace',
    },
    sent: {
      title: 'Revisa tu correo',
      intro: 'Si %{email} tiene una cuenta, el enlace va en camino. Vale durante una hora.',
    },
    choose: {
      title: 'Elige una nueva contraseña',
      intro: 'Se cerrará la sesión de %{email} en todos los teléfonos. Tus registros se conservan.',
      action: 'Guardar contraseña',
    },
    changed: {
      title: 'Tu contraseña ha cambiado',
      intro: 'Abre Broodbook en tu teléfono e inicia sesión con la nueva contraseña.',
    },
    expired: {
      title: 'Este enlace ya no funciona',
      intro: 'Un enlace de restablecimiento sirve una sola vez y durante una hora.',
      action: 'Pedir otro enlace',
    },
    delete: {
      title: 'Eliminar tu cuenta',
      intro:
        'Tu cuenta de Broodbook se borra del servidor al instante, con todos los registros, fotos y dispositivos vinculados. No se puede deshacer.',
      exportFirst:
        'La ley puede exigirte conservar el registro de tratamientos cinco años. Para guardar una copia, exporta antes tu cuaderno en los ajustes de la aplicación.',
      action: 'Eliminar mi cuenta y mis datos',
    },
    deleted: {
      title: 'Tu cuenta se ha eliminado',
      intro:
        'Tus registros y fotos se han borrado del servidor. Para borrar la copia de un teléfono, desinstala la aplicación.',
    },
    tooMany: {
      title: 'Demasiados intentos',
      intro: 'Espera un cuarto de hora y vuelve a intentarlo.',
    },
    failed: {
      title: 'No ha funcionado',
      intro: 'Vuelve atrás e inténtalo de nuevo en un momento.',
    },
  },
})
