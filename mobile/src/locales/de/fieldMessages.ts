import type { Phrases } from '../phrases'

export const fieldMessages: Phrases['fieldMessages'] = {
  required: 'Bitte ausfüllen',
  invalid: 'Prüfe diese Angabe',
  not_a_number: 'Gib eine Zahl ein, etwa 12,5',
  not_whole: 'Gib eine ganze Zahl ein',
  too_big: 'Das ist zu groß',
  too_small: 'Das ist zu klein',
  at_most: 'Höchstens %{limit}',
  at_least: 'Mindestens %{limit}',
  too_long: 'Höchstens %{limit} Zeichen',
  bad_text: 'Ein Zeichen darin lässt sich nicht speichern. Tippe den Text neu.',
  bad_date: 'Prüfe das Jahr',
  in_future: 'Das liegt in der Zukunft',
  one_target: 'Wähle ein Volk oder einen Stand',
  name_taken: 'Der Name ist an diesem Stand schon vergeben',
  bad_email: 'Gib eine E-Mail-Adresse ein, etwa name@example.org',
  email_taken: 'Für diese Adresse gibt es schon ein Konto. Melde dich an.',
  password_too_short: 'Verwende mindestens 8 Zeichen',
  wrong_credentials: 'E-Mail oder Passwort ist falsch',
}
