import type { Phrases } from '../phrases'

export const miteLevels: Phrases['miteLevels'] = {
  perDay: '%{value} pro Tag',
  percent: '%{value} %',
  limit: { is: 'Monatsgrenze: %{limit}', over: 'Über der Grenze von %{limit}' },
  treated: { during: 'Während der Behandlung', after: 'Bis 14 Tage nach Behandlung' },
  outcome: {
    afterwards: 'Danach %{amount}',
    over: '%{change}, über der Grenze',
    within: '%{change}, innerhalb der Grenze',
  },
}
