import type { Phrases } from '../phrases'

export const account: Phrases['account'] = {
  tagline: 'Le carnet de rucher qui se passe de réseau',
  benefits: {
    gloves: 'Notez une visite en quelques gestes, avec vos gants',
    offline: 'Enregistré sur le téléphone, synchronisé dès qu’il y a du réseau',
    export: 'Vos données s’exportent à tout moment',
  },
  email: 'E-mail',
  password: 'Mot de passe',
  passwordHint: '8 caractères ou plus',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  signIn: { title: 'Ouvrez votre carnet', action: 'Se connecter', other: 'Créer un compte' },
  signUp: { title: 'Commencez votre carnet', action: 'S’inscrire', other: 'J’ai un compte' },
  reset: {
    link: 'Mot de passe oublié ?',
    title: 'Nouveau mot de passe',
    intro:
      'Saisissez l’adresse e-mail de votre compte. Nous vous enverrons un lien pour choisir un nouveau mot de passe.',
    action: 'Envoyer le lien',
    sentTitle: 'Consultez vos e-mails',
    sent: 'Si %{email} a un compte, un lien est en route. Il est valable une heure.',
    back: 'Retour à la connexion',
  },
  signOut: {
    action: 'Se déconnecter',
    question: 'Se déconnecter ?',
    needsSignal: 'Il vous faudra du réseau pour vous reconnecter.',
    unsent:
      'En attente d’envoi : %{work}. Ce travail reste sur ce seul téléphone jusqu’à votre prochaine connexion ici.',
    records: { one: '%{count} fiche', other: '%{count} fiches' },
    photos: { one: '%{count} photo', other: '%{count} photos' },
  },
  deletion: {
    row: 'Supprimer mon compte et mes données',
    title: 'Supprimer le compte',
    exportTitle: 'Gardez d’abord une copie',
    exportWhy: 'La loi peut vous imposer de conserver votre registre des traitements cinq ans.',
    export: 'Exporter mon carnet',
    finalTitle: 'C’est irréversible',
    whatGoes:
      'Ruchers, ruches, fiches, photos et liaisons d’appareils sont tous effacés du serveur et de ce téléphone. Vos autres téléphones sont déconnectés.',
    confirm: 'Saisissez %{word} pour confirmer',
    wrongWord: 'Saisissez le mot %{word}',
    action: 'Tout supprimer',
    done: 'Votre compte est supprimé',
    signedOut:
      'Votre session a pris fin. Si votre compte existe encore, reconnectez-vous pour le supprimer.',
  },
}
