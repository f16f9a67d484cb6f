import type { Phrases } from '../phrases'

export const mail: Phrases['mail'] = {
  subject: 'Setze dein Broodbook-Passwort zurück',
  intro:
    'Für %{email} wurde ein neues Passwort angefordert. Dieser Link gilt einmal und nur eine Stunde lang.',
  action: 'Neues Passwort wählen',
  otherwise: 'Wenn du das nicht warst, ignoriere diese E-Mail. Dein Passwort bleibt, wie es ist.',
}
