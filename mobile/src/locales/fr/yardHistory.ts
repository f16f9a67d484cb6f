import type { Phrases } from '../phrases'

export const yardHistory: Phrases['yardHistory'] = {
  title: 'Historique',
  detail: 'Notes, travaux, déplacements et miel',
  honey: 'Miel',
  seasonHoney: 'Miel : %{amount}',
  arrival: {
    one: '%{count} ruche arrivée de %{apiary}',
    other: '%{count} ruches arrivées de %{apiary}',
  },
  departure: {
    one: '%{count} ruche partie vers %{apiary}',
    other: '%{count} ruches parties vers %{apiary}',
  },
  addNote: 'Ajouter une note',
  when: 'Quand',
  nothing: 'Écrivez une note ou ajoutez une photo',
  empty: {
    title: 'Rien pour l’instant',
    message:
      'Notez ce qui fleurit ici, ou ce qu’a dit le propriétaire. Les travaux sur plusieurs ruches, les déplacements et le miel s’affichent d’eux-mêmes.',
  },
  delete: {
    action: 'Supprimer la note',
    title: 'Supprimer cette note ?',
    message: 'Ses photos seront aussi supprimées. C’est irréversible.',
  },
}
