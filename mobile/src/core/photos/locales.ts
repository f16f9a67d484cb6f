import { defineText } from '@/core/i18n'

export const useText = defineText({
  en: {
    photos: 'Photos',
    take: 'Take photo',
    choose: 'Gallery',
    numbered: 'Photo %{number}',
    previous: 'Previous photo',
    next: 'Next photo',
    pending: 'upload pending',
    failed: 'upload failed',
    full: 'There is no room for more photos here.',
    cameraDenied:
      'The camera is not allowed. Choose from the gallery, or allow it in the phone’s settings.',
    remove: 'Remove photo',
    removeQuestion: 'Remove this photo?',
    missing: {
      title: 'Not on this phone yet',
      message: 'It needs a connection, and the phone that took it must have uploaded it.',
    },
  },
  de: {
    photos: 'Fotos',
    take: 'Foto machen',
    choose: 'Galerie',
    numbered: 'Foto %{number}',
    previous: 'Vorheriges Foto',
    next: 'Nächstes Foto',
    pending: 'Hochladen steht aus',
    failed: 'Hochladen fehlgeschlagen',
    full: 'Hier ist kein Platz für weitere Fotos.',
    cameraDenied:
      'Die Kamera ist nicht erlaubt. Wähle aus der Galerie oder erlaube sie in den Einstellungen des Handys.',
    remove: 'Foto entfernen',
    removeQuestion: 'Dieses Foto entfernen?',
    missing: {
      title: 'Noch nicht auf diesem Handy',
      message:
        'Dafür braucht es Netz, und das Handy, das es aufgenommen hat, muss es hochgeladen haben.',
    },
  },
  fr: {
    photos: 'Photos',
    take: 'Prendre une photo',
    choose: 'Galerie',
    numbered: 'Photo %{number}',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    pending: 'envoi en attente',
    failed: 'échec de l’envoi',
    full: 'Il n’y a plus de place pour d’autres photos ici.',
    cameraDenied:
      'L’appareil photo n’est pas autorisé. Choisissez dans la galerie ou autorisez-le dans les réglages du téléphone.',
    remove: 'Retirer la photo',
    removeQuestion: 'Retirer cette photo ?',
    missing: {
      title: 'Pas encore sur ce téléphone',
      message: 'Il faut une connexion, et le téléphone qui l’a prise doit l’avoir envoyée.',
    },
  },
  es: {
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
  },
})
