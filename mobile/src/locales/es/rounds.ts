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
  old: {
    message: {
      one: 'A la ronda del %{date} (%{ago}) le falta una colmena.',
      other: 'A la ronda del %{date} (%{ago}) le faltan %{count} colmenas.',
    },
    goOnToday: 'Hacer el resto hoy',
    finishFor: 'Anotar el resto con fecha %{date}',
    startAfresh: 'Empezar de nuevo',
  },
  wasSkipped: 'Saltada',
  inspected: { one: '%{count} revisada', other: '%{count} revisadas' },
  skipped: { one: '%{count} saltada', other: '%{count} saltadas' },
}
