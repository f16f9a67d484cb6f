import type { Phrases } from '../phrases'

export const photos: Phrases['photos'] = {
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
      'Dafür braucht es Empfang, und das Handy, das es aufgenommen hat, muss es hochgeladen haben.',
  },
}
