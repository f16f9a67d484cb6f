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
  signIn: {
    title: 'Abre tu cuaderno',
    action: 'Iniciar sesión',
    other: 'Crear una cuenta',
    lapsed:
      'Se cerró tu sesión porque cambió tu contraseña o se restauró el servidor desde una copia de seguridad. Tu cuaderno y el trabajo sin enviar siguen en este teléfono. Inicia sesión para continuar, con tu nuevo correo si lo has cambiado. Si tu cuenta ya no existe, créala de nuevo con el mismo correo.',
  },
  signUp: {
    title: 'Empieza tu cuaderno',
    action: 'Registrarse',
    other: 'Ya tengo cuenta',
    lapsed: 'Regístrate como %{email} para incorporar el cuaderno que hay en este teléfono.',
  },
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
  privacy: 'Política de privacidad',
  changeEmail: {
    title: 'Cambiar correo',
    intro:
      'Con este correo inicias sesión y a él llegan los enlaces para restablecer la contraseña. Revísalo bien.',
    field: 'Nuevo correo',
    action: 'Guardar correo',
    taken: 'Otra cuenta tiene este correo',
    done: 'Tu correo es ahora %{email}',
  },
  changePassword: {
    title: 'Cambiar contraseña',
    intro:
      'Se cierra la sesión en tus otros teléfonos. Su trabajo pendiente se envía cuando vuelvan a iniciarla.',
    current: 'Contraseña actual',
    field: 'Nueva contraseña',
    action: 'Guardar contraseña',
    done: 'Tu contraseña ha cambiado',
  },
  wrongPassword: 'La contraseña no es correcta',
  removal: {
    row: 'Quitar de este teléfono',
    detail: 'Cierra la sesión sin dejar copia aquí',
    question: '¿Quitar el cuaderno de este teléfono?',
    stays:
      'Se cierra tu sesión. Tu cuenta conserva todo lo que has guardado. Los borradores se pierden.',
    unsent: 'Aún sin enviar: %{work}. Ese trabajo y los borradores se pierden para siempre.',
    action: 'Quitar',
  },
  held: {
    hives: { one: '%{count} colmena', other: '%{count} colmenas' },
    inspections: { one: '%{count} revisión', other: '%{count} revisiones' },
    contents: 'En este teléfono',
    final:
      'No se puede deshacer. Si has exportado el cuaderno, comprueba antes que el archivo ha llegado.',
    deleted: {
      title: 'Esta cuenta se ha eliminado',
      message:
        'Sus registros se han borrado del servidor. Exporta la copia de este teléfono si quieres conservarla, y después quítala.',
      remove: 'Quitar de este teléfono',
    },
    offered: {
      title: '¿Incorporar tu cuaderno?',
      message:
        'Este teléfono tiene el cuaderno de una cuenta anterior con tu correo. Sus registros, su trabajo sin enviar y sus fotos pueden pasar a esta cuenta. Nada se duplica si tus otros teléfonos hacen lo mismo.',
      accept: 'Incorporarlo',
      remove: 'Quitarlo y continuar',
    },
  },
  deletion: {
    row: 'Eliminar mi cuenta y mis datos',
    title: 'Eliminar cuenta',
    exportTitle: 'Guarda antes una copia',
    exportWhy: 'La ley puede exigirte conservar el registro de tratamientos cinco años.',
    export: 'Exportar mi cuaderno',
    finalTitle: 'No se puede deshacer',
    whatGoes:
      'Todos los colmenares, colmenas, registros, fotos y dispositivos vinculados se borran del servidor y de este teléfono. Tus otros teléfonos con la sesión abierta ofrecen exportar y después quitan su copia.',
    confirm: 'Escribe %{word} para confirmar',
    wrongWord: 'Escribe la palabra %{word}',
    action: 'Eliminar todo',
    done: 'Tu cuenta se ha eliminado',
    signedOut:
      'Se cerró tu sesión. Si tu cuenta aún existe, vuelve a iniciar sesión para eliminarla.',
  },
}
