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
  signIn: {
    title: 'Ouvrez votre carnet',
    action: 'Se connecter',
    other: 'Créer un compte',
    lapsed:
      'Votre session a pris fin, car votre mot de passe a changé ou le serveur a été restauré depuis une sauvegarde. Votre carnet et le travail non envoyé restent sur ce téléphone. Reconnectez-vous, avec votre nouvelle adresse si vous l’avez changée. Si votre compte n’existe plus, recréez-le avec la même adresse.',
  },
  signUp: {
    title: 'Commencez votre carnet',
    action: 'S’inscrire',
    other: 'J’ai un compte',
    lapsed: 'Inscrivez-vous avec %{email} pour reprendre le carnet qui se trouve sur ce téléphone.',
  },
  reset: {
    link: 'Mot de passe oublié ?',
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
    question: 'Se déconnecter ?',
    needsSignal: 'Il vous faudra du réseau pour vous reconnecter.',
    unsent:
      'En attente d’envoi : %{work}. Ce travail reste sur ce seul téléphone jusqu’à votre prochaine connexion ici.',
    records: { one: '%{count} fiche', other: '%{count} fiches' },
    photos: { one: '%{count} photo', other: '%{count} photos' },
  },
  privacy: 'Politique de confidentialité',
  changeEmail: {
    title: 'Changer d’e-mail',
    intro:
      'Cette adresse sert à vous connecter et reçoit les liens de réinitialisation. Relisez-la bien.',
    field: 'Nouvel e-mail',
    action: 'Enregistrer l’adresse',
    taken: 'Un autre compte a cette adresse',
    done: 'Votre adresse est désormais %{email}',
  },
  changePassword: {
    title: 'Changer de mot de passe',
    intro:
      'Vos autres téléphones sont déconnectés. Leur travail en attente partira à leur prochaine connexion.',
    current: 'Mot de passe actuel',
    field: 'Nouveau mot de passe',
    action: 'Enregistrer le mot de passe',
    done: 'Votre mot de passe est modifié',
  },
  wrongPassword: 'Mot de passe incorrect',
  removal: {
    row: 'Retirer de ce téléphone',
    detail: 'Déconnecte sans garder de copie ici',
    question: 'Retirer le carnet de ce téléphone ?',
    stays:
      'Votre session prend fin. Votre compte garde tout ce que vous avez enregistré. Les brouillons sont perdus.',
    unsent:
      'En attente d’envoi : %{work}. Ce travail et les brouillons seront perdus pour toujours.',
    action: 'Retirer',
  },
  held: {
    hives: { one: '%{count} ruche', other: '%{count} ruches' },
    inspections: { one: '%{count} visite', other: '%{count} visites' },
    contents: 'Sur ce téléphone',
    final:
      'C’est irréversible. Si vous avez exporté le carnet, vérifiez d’abord que le fichier est bien arrivé.',
    deleted: {
      title: 'Ce compte a été supprimé',
      message:
        'Ses données sont effacées du serveur. Exportez la copie de ce téléphone si vous voulez la garder, puis retirez-la.',
      remove: 'Retirer de ce téléphone',
    },
    offered: {
      title: 'Reprendre votre carnet ?',
      message:
        'Ce téléphone contient le carnet d’un ancien compte à votre adresse. Ses fiches, son travail non envoyé et ses photos peuvent rejoindre ce compte. Rien n’est ajouté en double si vos autres téléphones font de même.',
      accept: 'Le reprendre',
      remove: 'Le retirer et continuer',
    },
  },
  deletion: {
    row: 'Supprimer mon compte et mes données',
    title: 'Supprimer le compte',
    exportTitle: 'Gardez d’abord une copie',
    exportWhy: 'La loi peut vous imposer de conserver votre registre des traitements cinq ans.',
    export: 'Exporter mon carnet',
    finalTitle: 'C’est irréversible',
    whatGoes:
      'Ruchers, ruches, fiches, photos et associations d’appareils sont tous effacés du serveur et de ce téléphone. Vos autres téléphones connectés proposent un export, puis retirent leur copie.',
    confirm: 'Saisissez %{word} pour confirmer',
    wrongWord: 'Saisissez le mot %{word}',
    action: 'Tout supprimer',
    done: 'Votre compte est supprimé',
    signedOut:
      'Votre session a pris fin. Si votre compte existe encore, reconnectez-vous pour le supprimer.',
  },
}
