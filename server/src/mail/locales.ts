import { phrasebook } from '@broodbook/domain/language'

export const mailText = phrasebook({
  en: {
    subject: 'Reset your Broodbook password',
    intro: 'Someone asked for a new password for %{email}. This link works once, and for one hour.',
    action: 'Choose a new password',
    otherwise: 'If that was not you, ignore this mail. Your password stays as it is.',
  },
  de: {
    subject: 'Setze dein Broodbook-Passwort zurück',
    intro:
      'Für %{email} wurde ein neues Passwort angefordert. Dieser Link gilt einmal und nur eine Stunde lang.',
    action: 'Neues Passwort wählen',
    otherwise: 'Wenn du das nicht warst, ignoriere diese E-Mail. Dein Passwort bleibt, wie es ist.',
  },
  fr: {
    subject: 'Réinitialisez votre mot de passe Broodbook',
    intro:
      'Un nouveau mot de passe a été demandé pour %{email}. Ce lien ne sert qu’une fois, et pendant une heure.',
    action: 'Choisir un nouveau mot de passe',
    otherwise: 'Si ce n’était pas vous, ignorez cet e-mail. Votre mot de passe reste inchangé.',
  },
  es: {
    subject: 'Restablece tu contraseña de Broodbook',
    intro:
      'Alguien ha pedido una nueva contraseña para %{email}. Este enlace sirve una sola vez y durante una hora.',
    action: 'Elegir una nueva contraseña',
    otherwise: 'Si no has sido tú, ignora este correo. Tu contraseña no cambia.',
  },
})
