import type { Phrases } from '../phrases'

export const mail: Phrases['mail'] = {
  subject: 'Restablece tu contraseña de Broodbook',
  intro:
    'Alguien ha pedido una nueva contraseña para %{email}. Este enlace sirve una sola vez y durante una hora.',
  action: 'Elegir una nueva contraseña',
  otherwise: 'Si no has sido tú, ignora este correo. Tu contraseña no cambia.',
}
