import type { Phrases } from '../phrases'

export const declarations: Phrases['declarations'] = {
  title: 'Declaración de colonias',
  colonies: { one: '%{count} colonia', other: '%{count} colonias' },
  coloniesTitle: 'Colonias',
  howMany: 'Número',
  on: 'Colonias el %{date}',
  total: 'Total',
  highest: 'Número máximo en %{year}',
  firstOn: 'por primera vez el %{date}',
  movements: 'Traslados en %{year}',
  noMovements: 'No se trasladó ninguna colonia.',
  rule: 'Una colonia cuenta desde el día en que se formó hasta el día en que murió, se vendió o se fusionó, ambos incluidos. El día de un traslado cuenta en su nuevo colmenar.',
}
