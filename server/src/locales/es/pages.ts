import type { Phrases } from '../phrases'

export const pages: Phrases['pages'] = {
  email: { label: 'Correo', error: 'Escribe una dirección de correo, como nombre@example.org' },
  password: { label: 'Contraseña', error: 'El correo o la contraseña no son correctos' },
  newPassword: {
    label: 'Nueva contraseña · 8 caracteres o más',
    error: 'Usa de 8 a 256 caracteres',
  },
  confirmation: { label: 'Escribe %{word} para confirmar', error: 'Escribe la palabra %{word}' },
  forgot: {
    title: '¿Olvidaste tu contraseña?',
    intro:
      'Escribe el correo de tu cuenta y te enviaremos un enlace para elegir una nueva contraseña.',
    action: 'Enviar enlace',
  },
  sent: {
    title: 'Revisa tu correo',
    intro: 'Si %{email} tiene una cuenta, el enlace va en camino. Vale durante una hora.',
  },
  choose: {
    title: 'Elige una nueva contraseña',
    intro: 'Se cerrará la sesión de %{email} en todos los teléfonos. Tus registros se conservan.',
    action: 'Guardar contraseña',
  },
  changed: {
    title: 'Tu contraseña ha cambiado',
    intro: 'Abre Broodbook en tu teléfono e inicia sesión con la nueva contraseña.',
  },
  expired: {
    title: 'Este enlace ya no funciona',
    intro: 'Un enlace de restablecimiento sirve una sola vez y durante una hora.',
    action: 'Pedir otro enlace',
  },
  delete: {
    title: 'Eliminar tu cuenta',
    intro:
      'Tu cuenta de Broodbook se borra del servidor al instante, con todos los registros, fotos y dispositivos vinculados. No se puede deshacer.',
    exportFirst:
      'La ley puede exigirte conservar el registro de tratamientos cinco años. Para guardar una copia, exporta antes tu cuaderno en los ajustes de la app.',
    action: 'Eliminar mi cuenta y mis datos',
  },
  deleted: {
    title: 'Tu cuenta se ha eliminado',
    intro:
      'Tus registros y fotos se han borrado del servidor. Un teléfono con la sesión abierta ofrece exportar en su próxima conexión y después quita su copia. En los demás, desinstala la app.',
  },
  tooMany: {
    title: 'Demasiados intentos',
    intro: 'Espera un cuarto de hora y vuelve a intentarlo.',
  },
  failed: {
    title: 'No ha funcionado',
    intro: 'Vuelve atrás e inténtalo de nuevo en un momento.',
  },
}
