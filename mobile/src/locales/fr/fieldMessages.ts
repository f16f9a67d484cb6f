import type { Phrases } from '../phrases'

export const fieldMessages: Phrases['fieldMessages'] = {
  required: 'Champ à remplir',
  invalid: 'Vérifiez cette valeur',
  not_a_number: 'Saisissez un nombre, par exemple 12,5',
  not_whole: 'Saisissez un nombre entier',
  too_big: 'Valeur trop grande',
  too_small: 'Valeur trop petite',
  at_most: '%{limit} au maximum',
  at_least: '%{limit} au minimum',
  too_long: '%{limit} caractères au maximum',
  bad_text: 'Un caractère ne peut pas être enregistré. Saisissez le texte à nouveau.',
  bad_date: 'Vérifiez l’année',
  in_future: 'Cette date est dans le futur',
  one_target: 'Choisissez une ruche ou un rucher',
  name_taken: 'Nom déjà utilisé dans ce rucher',
  bad_email: 'Saisissez une adresse e-mail, par exemple nom@example.org',
  email_taken: 'Cette adresse a déjà un compte. Connectez-vous.',
  password_too_short: 'Utilisez au moins 8 caractères',
  wrong_credentials: 'E-mail ou mot de passe incorrect',
}
