import type { Phrases } from '../phrases'

export const settings: Phrases['settings'] = {
  groups: {
    app: 'Aplicación',
    beekeeping: 'Apicultura',
    records: 'Tus registros',
    help: 'Ayuda',
    account: 'Cuenta',
  },
  language: { title: 'Idioma', label: 'Aplicación y correos' },
  units: {
    title: 'Unidades',
    weight: 'Peso',
    temperature: 'Temperatura',
    syrup: 'Jarabe',
    wind: 'Viento',
    volume: {
      L: 'Litros',
      gal: 'Galones y cuartos de EE. UU.',
    },
  },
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
    limits: {
      title: 'Límites de cada mes',
      detail:
        'Orientativos, para climas templados. Un conteo por encima del límite de su mes necesita atención.',
    },
    belowModerate: 'No puede ser menor que el umbral moderado',
  },
  diagnostics: 'Errores recientes, sin tus registros',
  links: {
    devices: 'Básculas y sensores',
    export: 'Exportar',
    import: 'Importar',
  },
}
