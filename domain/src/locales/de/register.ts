import type { Phrases } from '../phrases'

export const register: Phrases['register'] = {
  title: 'Bestandsbuch',
  treatments: { one: '%{count} Behandlung', other: '%{count} Behandlungen' },
  incomplete: { one: '%{count} unvollständig', other: '%{count} unvollständig' },
  days: { one: '%{count} Tag', other: '%{count} Tage' },
  until: 'bis %{day}',
  photoKept: 'Foto liegt vor',
  column: {
    colonies: 'Behandelte Völker',
    given: 'Beginn, Dauer',
    product: 'Arzneimittel, Charge',
    quantity: 'Menge je Volk, Dosis, Anwendung',
    withdrawal: 'Wartezeit',
    supplier: 'Lieferant, Anschrift',
    purchase: 'Beleg, Kaufdatum',
    vet: 'Tierarzt',
  },
  lacks: {
    quantity: 'Menge fehlt',
    withdrawalDays: 'Wartezeit fehlt',
    supplierName: 'Lieferant fehlt',
    supplierAddress: 'Anschrift fehlt',
    photoKeys: 'Beleg fehlt',
  },
  blank: {
    keeper: 'Name und Anschrift der Imkerei',
    number: 'Registriernummer',
    date: 'Ort und Datum',
    signature: 'Unterschrift',
  },
  law: 'Aufzeichnungen über Tierarzneimittel nach Artikel 108 der Verordnung (EU) 2019/6. Mit den Kaufbelegen mindestens fünf Jahre aufbewahren.',
  now: {
    moved: 'jetzt am Stand %{apiary}',
    renamed: 'jetzt „%{name}“',
    both: 'jetzt „%{name}“ am Stand %{apiary}',
  },
}
