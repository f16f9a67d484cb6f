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
  wasSkipped: 'Passée',
  inspected: { one: '%{count} visitée', other: '%{count} visitées' },
  skipped: { one: '%{count} passée', other: '%{count} passées' },
}
