import type { Phrases } from '../phrases'

export const photos: Phrases['photos'] = {
  photos: 'Fotos',
  take: 'Hacer foto',
  choose: 'Galería',
  numbered: 'Foto %{number}',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  pending: 'subida pendiente',
  failed: 'error al subir',
  full: 'Aquí no caben más fotos.',
  cameraDenied:
    'La cámara no está permitida. Elige de la galería o permítela en los ajustes del teléfono.',
  remove: 'Quitar foto',
  removeQuestion: '¿Quitar esta foto?',
  missing: {
    title: 'Aún no está en este teléfono',
    message: 'Hace falta conexión, y el teléfono que la hizo debe haberla subido.',
  },
}
