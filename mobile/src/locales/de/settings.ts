import type { Phrases } from '../phrases'

export const settings: Phrases['settings'] = {
  groups: {
    app: 'App',
    beekeeping: 'Imkerei',
    records: 'Deine Einträge',
    help: 'Hilfe',
    account: 'Konto',
  },
  language: { title: 'Sprache', label: 'App und E-Mails' },
  units: {
    title: 'Einheiten',
    weight: 'Gewicht',
    temperature: 'Temperatur',
    syrup: 'Sirup',
    wind: 'Wind',
    volume: {
      L: 'Liter',
      gal: 'US-Gallonen und Quarts',
    },
  },
  theme: {
    title: 'Darstellung',
    label: 'Auf diesem Handy',
    system: 'Automatisch',
    light: 'Hell',
    dark: 'Dunkel',
  },
  interval: {
    title: 'Abstand der Durchsichten',
    detail: 'Alle %{count} Tage',
    explanation:
      'Ein Volk braucht dich, wenn seine letzte Durchsicht mehr als %{count} Tage zurückliegt.',
    label: 'Tage',
    hint: '%{min} bis %{max}',
  },
  thresholds: {
    title: 'Varroa-Schwellen',
    detail: 'Mittel ab %{moderate}, hoch über %{high} pro Tag',
    explanation:
      'Wie viel natürlichen Milbenfall ein Volk verträgt, hängt von Jahreszeit und Region ab. Voreingestellt sind %{moderate} und %{high}.',
    moderate: 'Mittel ab',
    high: 'Hoch über',
    unit: 'Milben pro Tag',
    limits: {
      title: 'Grenzen je Monat',
      detail: 'Richtwerte für gemäßigtes Klima. Ein Volk über der Monatsgrenze braucht dich.',
    },
    belowModerate: 'Darf nicht unter der mittleren Schwelle liegen',
  },
  diagnostics: 'Die letzten Fehler, ohne deine Einträge',
  links: {
    devices: 'Waagen und Sensoren',
    export: 'Exportieren',
    import: 'Importieren',
  },
}
