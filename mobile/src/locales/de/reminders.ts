import type { Phrases } from '../phrases'

export const reminders: Phrases['reminders'] = {
  channel: 'Erinnerungen an Aufgaben',
  due: {
    today: 'Heute um %{time} fällig',
    tomorrow: 'Morgen um %{time} fällig',
    later: 'Am %{day} um %{time} fällig',
  },
  many: '%{count} Aufgaben stehen an',
  others: { one: 'und %{count} weitere', other: 'und %{count} weitere' },
  lastToFit: 'Öffne Broodbook, um auch spätere Erinnerungen zu erhalten.',
  failed:
    'Deine Erinnerungen konnten nicht gestellt werden. Schließe Broodbook und öffne es erneut.',
  switch: { title: 'Mitteilungen', detail: 'Erinnerungen an Aufgaben auf diesem Handy' },
  denied: {
    title: 'Von diesem Handy blockiert',
    detail: 'Erlaube Mitteilungen von Broodbook in den Handy-Einstellungen.',
  },
  exact: {
    title: 'Pünktlich erinnert werden',
    detail: 'Android kann sich verspäten, bis du „Wecker und Erinnerungen“ für Broodbook erlaubst.',
  },
}
