import type { Phrases } from '../phrases'

export const rounds: Phrases['rounds'] = {
  start: 'Faire la tournée',
  resume: 'Reprendre la tournée',
  position: '%{place} sur %{total}',
  saveAndGo: 'Enregistrer, puis %{name}',
  saveAndFinish: 'Enregistrer et finir',
  skip: 'Passer',
  end: 'Arrêter la tournée ici',
  summary: 'Tournée',
  finish: 'Terminer la tournée',
  old: {
    message: {
      one: 'Il reste une ruche dans la tournée du %{date} (%{ago}).',
      other: 'Il reste %{count} ruches dans la tournée du %{date} (%{ago}).',
    },
    goOnToday: 'Faire le reste aujourd’hui',
    finishFor: 'Saisir le reste pour le %{date}',
    startAfresh: 'Recommencer',
  },
  wasSkipped: 'Passée',
  inspected: { one: '%{count} visitée', other: '%{count} visitées' },
  skipped: { one: '%{count} passée', other: '%{count} passées' },
}
