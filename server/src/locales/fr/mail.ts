import type { Phrases } from '../phrases'

export const mail: Phrases['mail'] = {
  subject: 'Réinitialisez votre mot de passe Broodbook',
  intro:
    'Un nouveau mot de passe a été demandé pour %{email}. Ce lien ne sert qu’une fois, et pendant une heure.',
  action: 'Choisir un nouveau mot de passe',
  otherwise: 'Si ce n’était pas vous, ignorez cet e-mail. Votre mot de passe reste inchangé.',
}
