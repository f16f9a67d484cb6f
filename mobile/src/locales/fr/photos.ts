import type { Phrases } from '../phrases'

export const photos: Phrases['photos'] = {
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
  removeQuestion: 'Retirer cette photo ?',
  missing: {
    title: 'Pas encore sur ce téléphone',
    message: 'Il faut une connexion, et le téléphone qui l’a prise doit l’avoir envoyée.',
  },
}
