import type { Phrases } from '../phrases'

export const winter: Phrases['winter'] = {
  title: 'Wintervorrat',
  short: '%{weight} zu wenig, etwa %{feed}',
  syrup: '%{volume} Zuckerwasser 2:1',
  fondant: '%{weight} Futterteig',
  enough: 'Das Ziel ist erreicht',
  fromFrames: {
    one: 'Aus %{count} Futterwabe am %{date}, zu %{each}.',
    other: 'Aus %{count} Futterwaben am %{date}, zu je %{each}.',
  },
  fromWeight:
    'Aus %{weight} am %{date}, abzüglich %{empty} für die Beute und %{bees} für Bienen und Brut.',
  withSupers: 'Die Honigräume sind mitgewogen.',
  fedSince: 'Futter seither bringt %{weight} dazu.',
  notFedSince: 'Seither kein Futter.',
  leftOut: 'Nicht mitgerechnet: %{kinds}.',
  unnamedFeed: 'Futter ohne Angabe der Art',
  lack: {
    nothingRecent:
      'Unbekannt: in den letzten %{days} Tagen weder Futterwaben gezählt noch gewogen.',
    takenSince:
      'Unbekannt, seit geerntet, geteilt oder ein Honigraum abgenommen wurde. Bitte neu zählen oder wiegen.',
    emptyKg: 'Um mit dem Gewicht zu rechnen, fehlt das Leergewicht der Beute.',
    frameKg: 'Um mit den Waben zu rechnen, fehlt der Inhalt einer vollen Wabe.',
    belowEmpty: 'Unbekannt: Das Gewicht liegt unter dem Leergewicht. Bitte beide Werte prüfen.',
  },
  tally: {
    short: { one: '%{count} Volk unter dem Ziel', other: '%{count} Völker unter dem Ziel' },
    enough: '%{count} am Ziel',
    unknown: '%{count} unbekannt',
  },
  guidance: 'Das sind Schätzungen nach Faustregeln, eher knapp gerechnet.',
  yardTarget: 'Ziel: %{weight} je Volk',
  feed: { one: '%{count} Volk füttern', other: '%{count} Völker füttern' },
  weigh: {
    title: 'Stand wiegen',
    save: { one: '%{count} Gewicht speichern', other: '%{count} Gewichte speichern' },
    saved: { one: '%{count} Gewicht gespeichert', other: '%{count} Gewichte gespeichert' },
    emptyHint:
      'Mit leeren Waben, ohne Bienen. Es gilt für jedes gewogene Volk dieses Beutentyps, das noch keines hat.',
  },
  form: {
    when: 'Wann',
    weightNow: 'Gewicht jetzt',
    thisHive: 'Werte dieses Volkes',
    empty: 'Leergewicht',
    emptyHint: 'mit leeren Waben',
    frame: 'Futter in einer vollen Wabe',
    usually: 'ohne Angabe %{weight}',
    target: 'Eigenes Ziel',
    targetHint: 'ohne Angabe das des Standes',
  },
  delete: {
    action: 'Wägung löschen',
    title: 'Diese Wägung löschen?',
    message: 'Der Vorrat des Volkes wird ohne sie neu berechnet.',
  },
  rest: {
    title: 'Zeit für die Winterruhe?',
    detail: { one: 'Für %{count} Stand', other: 'Für %{count} Stände auf einmal' },
    explanation:
      'Bis zum letzten Tag wird keine Durchsicht fällig, und fehlende Stifte lösen keine Warnung aus.',
    lastDay: 'Letzter Ruhetag',
    past: 'Dieser Tag ist vorbei',
    start: 'Winterruhe beginnen',
    decline: 'Diesen Winter nicht',
  },
  about: 'Etwa %{weight} · Ziel %{target}',
  enoughWithSupers: 'Am Ziel, aber mit Honigräumen. Ohne sie neu wiegen.',
}
