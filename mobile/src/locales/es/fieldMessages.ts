import type { Phrases } from '../phrases'

export const fieldMessages: Phrases['fieldMessages'] = {
  required: 'Rellena este campo',
  invalid: 'Revisa este valor',
  not_a_number: 'Escribe un número, como 12,5',
  not_whole: 'Escribe un número entero',
  too_big: 'Es demasiado grande',
  too_small: 'Es demasiado pequeño',
  at_most: 'Como máximo %{limit}',
  at_least: 'Como mínimo %{limit}',
  too_long: 'Como máximo %{limit} caracteres',
  bad_text: 'Contiene un carácter que no se puede guardar. Escríbelo de nuevo.',
  bad_date: 'Revisa el año',
  in_future: 'Esta fecha está en el futuro',
  one_target: 'Elige una colmena o un colmenar',
  name_taken: 'Ese nombre ya se usa en este colmenar',
  bad_email: 'Escribe un correo, como nombre@example.org',
  email_taken: 'Este correo ya tiene una cuenta. Inicia sesión.',
  password_too_short: 'Usa 8 caracteres o más',
  wrong_credentials: 'El correo o la contraseña no son correctos',
}
