import type { Phrases } from '../phrases'

export const privacy: Phrases['privacy'] = {
  title: 'Política de privacidad',
  named: 'Tu cuaderno se guarda en el servidor %{server}. Responsable: %{operator}',
  unnamed:
    'Tu cuaderno se guarda en el servidor %{server}. El responsable es el operador de ese servidor.',
  sections: {
    purpose: {
      title: 'En resumen',
      text: 'Broodbook usa tus datos para llevar tu cuaderno y hacer lo que le pides. No muestra publicidad ni te rastrea. Ninguna otra cuenta puede ver tu cuaderno.',
    },
    account: {
      title: 'Tu cuenta',
      text: 'El servidor guarda tu correo, el momento en que te registraste y tus ajustes. De tu contraseña, y de la clave que mantiene la sesión de cada teléfono, solo guarda un hash. Si introduces tu nombre, dirección y código de explotación para el registro de tratamientos, también los guarda.',
    },
    journal: {
      title: 'Tu cuaderno',
      text: 'El servidor almacena todo lo que guardas: registros, notas, tareas, fotos, coordenadas de los colmenares, nombres de proveedores, criadores y veterinarios, y tu chat con el asistente. Para unir el trabajo de tus teléfonos, anota cuándo cambió un registro y en qué teléfono, con un identificador aleatorio. Las fotos se guardan sin la posición ni los datos de la cámara que llevan ocultos. El operador, y cualquier empresa que aloje el servidor o sus fotos, pueden acceder a estos datos.',
    },
    phone: {
      title: 'En tu teléfono',
      text: 'La app conserva una copia de tu cuaderno, que puede entrar en la copia de seguridad del teléfono. Esa copia, tu correo y tus ajustes, con tus datos para el registro de tratamientos, permanecen al cerrar la sesión, salvo que elijas quitarlos. Los recordatorios se crean en el teléfono. Las exportaciones y el diagnóstico solo van adonde tú los compartas, y el diagnóstico no contiene texto de tu cuaderno.',
    },
    permissions: {
      title: 'Cámara y ubicación',
      text: 'La app lee tu posición solo cuando se lo pides, y solo las fotos que haces o eliges. Para contar ácaros, la app envía la foto al servidor en trozos nítidos, antes de que guardes. El propio servidor los cuenta y no conserva ningún trozo. Las etiquetas se leen en el teléfono. En Android se usa para ello ML Kit de Google, que puede enviar a Google datos sobre el dispositivo y sobre su propio uso, pero ninguna imagen.',
    },
    weather: {
      title: 'El tiempo',
      text: 'Si un colmenar tiene ubicación, el servidor consulta un servicio de previsión como Open-Meteo. Envía las coordenadas redondeadas a cerca de un kilómetro, y nada sobre ti.',
    },
    devices: {
      title: 'Básculas y sensores',
      text: 'Si vinculas una cuenta de BEEP, el servidor pasa su correo y su contraseña a BEEP, y desde entonces le pide tus dispositivos y sus lecturas. Los guarda, junto con ese correo y una clave de acceso cifrada, pero nunca la contraseña. BEEP no recibe nada de tu cuaderno. Al desvincular, todo esto se borra del servidor.',
    },
    assistant: {
      title: 'El asistente',
      text: 'Las preguntas sugeridas se responden en tu teléfono. Una vez que aceptas, el servidor responde a las preguntas escritas. Si el operador ha configurado un modelo de lenguaje, que puede ser de otra empresa, el modelo recibe tu pregunta. También puede recibir registros y notas de los últimos 12 meses, reinas actuales, tareas pendientes y tratamientos en curso, con los nombres de colmenas y colmenares. No recibe coordenadas, fotos ni datos de la cuenta.',
    },
    mail: {
      title: 'Correo',
      text: 'Broodbook solo te escribe cuando alguien pide restablecer tu contraseña. El servicio de correo del operador recibe entonces tu dirección y el mensaje con su enlace.',
    },
    logs: {
      title: 'Registros técnicos',
      text: 'Para impedir que se adivinen contraseñas, el servidor cuenta los intentos de alta, de inicio de sesión, de restablecimiento y de cambio de contraseña o correo, por dirección de red y por correo. Un recuento caduca en 15 minutos como máximo, y el siguiente intento de cualquier persona lo borra. El registro del servidor contiene la hora, el tipo y el resultado de las peticiones y la causa de los errores, sin tus direcciones ni texto del cuaderno. El alojamiento del operador puede llevar sus propios registros.',
    },
    deletion: {
      title: 'Eliminación',
      text: 'Tus datos se conservan hasta que los eliminas. De un registro eliminado solo quedan su identificador, su tipo, la hora y una suma de control. Eliminar tu cuenta, en Ajustes o en %{deletionPage}, borra todos tus datos del servidor. Solo quedan los hashes de las claves de tus teléfonos, sin vínculo contigo, para que un teléfono con la sesión abierta sepa que debe quitar su copia. Las copias de seguridad del operador contienen tus datos hasta que se descartan.',
    },
    rights: {
      title: 'Tus derechos',
      text: 'En la app puedes consultar, corregir, exportar y eliminar tus datos cuando quieras. Para todo lo demás, dirígete al operador. También puedes reclamar ante tu autoridad de protección de datos.',
    },
  },
}
