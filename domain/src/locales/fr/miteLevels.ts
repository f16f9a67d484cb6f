import type { Phrases } from '../phrases'

export const miteLevels: Phrases['miteLevels'] = {
  perDay: '%{value} par jour',
  percent: '%{value} %',
  limit: { is: 'Seuil du mois : %{limit}', over: 'Au-dessus du seuil du mois (%{limit})' },
  treated: { during: 'Pendant le traitement', after: 'Dans les 14 jours après traitement' },
  outcome: {
    afterwards: 'Ensuite, %{amount}',
    over: '%{change}, au-dessus du seuil',
    within: '%{change}, seuil respecté',
  },
}
