import type { Phrases } from '../phrases'

export const declarations: Phrases['declarations'] = {
  title: 'Völkermeldung',
  colonies: { one: '%{count} Volk', other: '%{count} Völker' },
  coloniesTitle: 'Völker',
  howMany: 'Anzahl',
  on: 'Völker am %{date}',
  total: 'Gesamt',
  highest: 'Höchstzahl im Jahr %{year}',
  firstOn: 'erstmals am %{date}',
  movements: 'Wanderungen %{year}',
  noMovements: 'Kein Volk wurde umgestellt.',
  rule: 'Ein Volk zählt vom Tag seiner Bildung bis einschließlich zu dem Tag, an dem es starb, verkauft oder vereinigt wurde. Am Tag einer Wanderung zählt es am neuen Stand.',
}
