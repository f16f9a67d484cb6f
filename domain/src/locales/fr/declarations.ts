import type { Phrases } from '../phrases'

export const declarations: Phrases['declarations'] = {
  title: 'Déclaration des colonies',
  colonies: { one: '%{count} colonie', other: '%{count} colonies' },
  coloniesTitle: 'Colonies',
  howMany: 'Nombre',
  on: 'Colonies au %{date}',
  total: 'Total',
  highest: 'Nombre le plus élevé en %{year}',
  firstOn: 'atteint le %{date}',
  movements: 'Déplacements en %{year}',
  noMovements: 'Aucune colonie n’a été déplacée.',
  rule: 'Une colonie compte du jour de sa création à celui de sa mort, de sa vente ou de sa réunion inclus. Le jour d’un déplacement, elle compte dans son nouveau rucher.',
}
