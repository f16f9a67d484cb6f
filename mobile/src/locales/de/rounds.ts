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
  old: {
    message: {
      one: 'Im Rundgang vom %{date} (%{ago}) fehlt noch ein Volk.',
      other: 'Im Rundgang vom %{date} (%{ago}) fehlen noch %{count} Völker.',
    },
    goOnToday: 'Den Rest heute machen',
    finishFor: 'Den Rest für den %{date} nachtragen',
    startAfresh: 'Neu anfangen',
  },
  wasSkipped: 'Ausgelassen',
  inspected: { one: '%{count} durchgesehen', other: '%{count} durchgesehen' },
  skipped: { one: '%{count} ausgelassen', other: '%{count} ausgelassen' },
}
