import type { Phrases } from '../phrases'

export const settings: Phrases['settings'] = {
  groups: {
    app: 'Application',
    beekeeping: 'Apiculture',
    records: 'Vos données',
    help: 'Aide',
    account: 'Compte',
  },
  language: { title: 'Langue', label: 'Application et e-mails' },
  units: {
    title: 'Unités',
    weight: 'Poids',
    temperature: 'Température',
    syrup: 'Sirop',
    wind: 'Vent',
    volume: {
      L: 'Litres',
      gal: 'Gallons et quarts US',
    },
  },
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
    limits: {
      title: 'Seuils de chaque mois',
      detail:
        'Seuils indicatifs, pour les climats tempérés. Un comptage au-dessus du seuil de son mois est à surveiller.',
    },
    belowModerate: 'Ne peut pas être inférieur au seuil modéré',
  },
  diagnostics: 'Les erreurs récentes, sans vos données',
  links: {
    devices: 'Balances et capteurs',
    export: 'Exporter',
    import: 'Importer',
  },
}
