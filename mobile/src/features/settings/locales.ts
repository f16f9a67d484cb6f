import { defineText } from '@/core/i18n'

export const useText = defineText({
  en: {
    groups: { app: 'App', beekeeping: 'Beekeeping', records: 'Your records', account: 'Account' },
    language: { title: 'Language', label: 'App and e-mails' },
    units: { title: 'Units', weight: 'Weight', temperature: 'Temperature' },
    theme: {
      title: 'Theme',
      label: 'On this phone',
      system: 'Automatic',
      light: 'Light',
      dark: 'Dark',
    },
    interval: {
      title: 'Inspection interval',
      detail: 'Every %{count} days',
      explanation:
        'A hive needs attention when its last inspection is more than %{count} days old.',
      label: 'Days',
      hint: '%{min} to %{max}',
    },
    thresholds: {
      title: 'Varroa thresholds',
      detail: 'Moderate from %{moderate}, high above %{high} a day',
      explanation:
        'How much natural mite drop a colony bears depends on season and region. Broodbook starts with %{moderate} and %{high}.',
      moderate: 'Moderate from',
      high: 'High above',
      unit: 'mites a day',
      belowModerate: 'This cannot be below the moderate threshold',
    },
    links: {
      devices: 'Scales and sensors',
      register: 'Medicine register',
      season: 'Season summary',
      export: 'Export',
      import: 'Import',
    },
  },
  de: {
    groups: { app: 'App', beekeeping: 'Imkerei', records: 'Deine Einträge', account: 'Konto' },
    language: { title: 'Sprache', label: 'App und E-Mails' },
    units: { title: 'Einheiten', weight: 'Gewicht', temperature: 'Temperatur' },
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
        'Ein Volk braucht Aufmerksamkeit, wenn seine letzte Durchsicht mehr als %{count} Tage zurückliegt.',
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
      belowModerate: 'Darf nicht unter der mittleren Schwelle liegen',
    },
    links: {
      devices: 'Waagen und Sensoren',
      register: 'Bestandsbuch',
      season: 'Saisonbilanz',
      export: 'Exportieren',
      import: 'Importieren',
    },
  },
  fr: {
    groups: {
      app: 'Application',
      beekeeping: 'Apiculture',
      records: 'Vos données',
      account: 'Compte',
    },
    language: { title: 'Langue', label: 'Application et e-mails' },
    units: { title: 'Unités', weight: 'Poids', temperature: 'Température' },
    theme: {
      title: 'Thème',
      label: 'Sur ce téléphone',
      system: 'Automatique',
      light: 'Clair',
      dark: 'Sombre',
    },
    interval: {
      title: 'Intervalle des visites',
      detail: 'Tous les %{count} jours',
      explanation:
        'Une ruche est à surveiller quand sa dernière visite date de plus de %{count} jours.',
      label: 'Jours',
      hint: 'de %{min} à %{max}',
    },
    thresholds: {
      title: 'Seuils de varroa',
      detail: 'Chute modérée dès %{moderate}, forte au-delà de %{high} par jour',
      explanation:
        'La chute naturelle qu’une colonie tolère dépend de la saison et de la région. Les seuils de départ sont %{moderate} et %{high}.',
      moderate: 'Modérée dès',
      high: 'Forte au-delà de',
      unit: 'varroas par jour',
      belowModerate: 'Ne peut pas être inférieur au seuil modéré',
    },
    links: {
      devices: 'Balances et capteurs',
      register: 'Registre des traitements',
      season: 'Bilan de la saison',
      export: 'Exporter',
      import: 'Importer',
    },
  },
  es: {
    groups: {
      app: 'Aplicación',
      beekeeping: 'Apicultura',
      records: 'Tus registros',
      account: 'Cuenta',
    },
    language: { title: 'Idioma', label: 'Aplicación y correos' },
    units: { title: 'Unidades', weight: 'Peso', temperature: 'Temperatura' },
    theme: {
      title: 'Tema',
      label: 'En este teléfono',
      system: 'Automático',
      light: 'Claro',
      dark: 'Oscuro',
    },
    interval: {
      title: 'Intervalo de revisión',
      detail: 'Cada %{count} días',
      explanation:
        'Una colmena necesita atención cuando han pasado más de %{count} días desde su última revisión.',
      label: 'Días',
      hint: 'de %{min} a %{max}',
    },
    thresholds: {
      title: 'Umbrales de varroa',
      detail: 'Caída moderada desde %{moderate}, alta con más de %{high} al día',
      explanation:
        'La caída natural que tolera una colonia depende de la época y de la región. Los umbrales iniciales son %{moderate} y %{high}.',
      moderate: 'Moderada desde',
      high: 'Alta con más de',
      unit: 'ácaros al día',
      belowModerate: 'No puede ser menor que el umbral moderado',
    },
    links: {
      devices: 'Básculas y sensores',
      register: 'Registro de tratamientos',
      season: 'Resumen de temporada',
      export: 'Exportar',
      import: 'Importar',
    },
  },
})
