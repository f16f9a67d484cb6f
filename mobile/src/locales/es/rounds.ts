import type { Phrases } from '../phrases'

export const rounds: Phrases['rounds'] = {
  start: 'Empezar ronda',
  resume: 'Continuar ronda',
  position: '%{place} de %{total}',
  saveAndGo: 'Guardar e ir a %{name}',
  saveAndFinish: 'Guardar y terminar',
  skip: 'Saltar',
  end: 'Terminar la ronda aquí',
  summary: 'Ronda',
  finish: 'Cerrar ronda',
  wasSkipped: 'Saltada',
  inspected: { one: '%{count} revisada', other: '%{count} revisadas' },
  skipped: { one: '%{count} saltada', other: '%{count} saltadas' },
}
