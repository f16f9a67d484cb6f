import type { Phrases } from '../phrases'

export const rounds: Phrases['rounds'] = {
  start: 'Rundgang',
  resume: 'Rundgang fortsetzen',
  position: '%{place} von %{total}',
  saveAndGo: 'Speichern, dann %{name}',
  saveAndFinish: 'Speichern, fertig',
  skip: 'Auslassen',
  end: 'Rundgang hier beenden',
  summary: 'Rundgang',
  finish: 'Rundgang abschließen',
  wasSkipped: 'Ausgelassen',
  inspected: { one: '%{count} durchgesehen', other: '%{count} durchgesehen' },
  skipped: { one: '%{count} ausgelassen', other: '%{count} ausgelassen' },
}
