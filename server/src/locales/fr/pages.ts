import type { Phrases } from '../phrases'

export const pages: Phrases['pages'] = {
  email: { label: 'E-mail', error: 'Saisissez une adresse e-mail, comme nom@example.org' },
  password: { label: 'Mot de passe', error: 'L’e-mail ou le mot de passe est incorrect' },
  newPassword: {
    label: 'Nouveau mot de passe · 8 caractères ou plus',
    error: 'Utilisez de 8 à 256 caractères',
  },
  confirmation: { label: 'Saisissez %{word} pour confirmer', error: 'Saisissez le mot %{word}' },
  forgot: {
    title: 'Mot de passe oublié ?',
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
      'Votre compte Broodbook est aussitôt effacé du serveur, avec toutes vos données, photos et associations d’appareils. C’est irréversible.',
    exportFirst:
      'La loi peut vous imposer de conserver votre registre des traitements cinq ans. Pour en garder une copie, exportez d’abord votre carnet dans les réglages de l’application.',
    action: 'Supprimer mon compte et mes données',
  },
  deleted: {
    title: 'Votre compte est supprimé',
    intro:
      'Vos données et vos photos sont effacées du serveur. Dès qu’il a du réseau, un téléphone encore connecté propose un export, puis retire sa copie. Sur les autres, désinstallez l’application.',
  },
  tooMany: { title: 'Trop de tentatives', intro: 'Attendez un quart d’heure, puis réessayez.' },
  failed: {
    title: 'Cela n’a pas fonctionné',
    intro: 'Revenez en arrière et réessayez dans un instant.',
  },
}
