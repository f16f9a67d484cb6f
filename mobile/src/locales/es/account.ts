import type { Phrases } from '../phrases'

export const account: Phrases['account'] = {
  tagline: 'El cuaderno apícola que funciona sin cobertura',
  benefits: {
    gloves: 'Anota una revisión en pocos toques, con los guantes puestos',
    offline: 'Se guarda en el teléfono y se sincroniza cuando hay cobertura',
    export: 'Puedes exportar tus registros cuando quieras',
  },
  email: 'Correo',
  password: 'Contraseña',
  passwordHint: '8 caracteres o más',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  signIn: { title: 'Abre tu cuaderno', action: 'Iniciar sesión', other: 'Crear una cuenta' },
  signUp: { title: 'Empieza tu cuaderno', action: 'Registrarse', other: 'Ya tengo cuenta' },
  reset: {
    link: '¿Olvidaste tu contraseña?',
    title: 'Nueva contraseña',
    intro:
      'Escribe el correo de tu cuenta y te enviaremos un enlace para elegir una nueva contraseña.',
    action: 'Enviar enlace',
    sentTitle: 'Revisa tu correo',
    sent: 'Si %{email} tiene una cuenta, el enlace va en camino. Vale durante una hora.',
    back: 'Volver a iniciar sesión',
  },
  signOut: {
    action: 'Cerrar sesión',
    question: '¿Cerrar sesión?',
    needsSignal: 'Necesitarás conexión para volver a iniciar sesión.',
    unsent:
      'Aún sin enviar: %{work}. Ese trabajo queda solo en este teléfono hasta que vuelvas a iniciar sesión aquí.',
    records: { one: '%{count} registro', other: '%{count} registros' },
    photos: { one: '%{count} foto', other: '%{count} fotos' },
  },
  deletion: {
    row: 'Eliminar mi cuenta y mis datos',
    title: 'Eliminar cuenta',
    exportTitle: 'Guarda antes una copia',
    exportWhy: 'La ley puede exigirte conservar el registro de tratamientos cinco años.',
    export: 'Exportar mi cuaderno',
    finalTitle: 'No se puede deshacer',
    whatGoes:
      'Todos los colmenares, colmenas, registros, fotos y dispositivos vinculados se borran del servidor y de este teléfono. Se cierra la sesión en tus otros teléfonos.',
    confirm: 'Escribe %{word} para confirmar',
    wrongWord: 'Escribe la palabra %{word}',
    action: 'Eliminar todo',
    done: 'Tu cuenta se ha eliminado',
    signedOut:
      'Se cerró tu sesión. Si tu cuenta aún existe, vuelve a iniciar sesión para eliminarla.',
  },
}
