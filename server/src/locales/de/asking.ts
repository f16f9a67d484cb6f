import type { Phrases } from '../phrases'

export const asking: Phrases['asking'] = {
  hive: `
    Volk Volkes Volks Völker Völkern Bienenvolk Bienenvölker Bienenvölkern Beute Beuten Stock
    Stöcke Stöcken Bienenstock Bienenstöcke Kasten Kästen Kolonie Kolonien Wirtschaftsvölker`,
  apiary: `
    Stand Stände Ständen Bienenstand Bienenstände Bienenständen Standort Standorte Standorten`,
  which: 'welche welcher welches welchen welchem was-für',
  who: 'wer wen wem',
  where: 'wo irgendwo wohin',
  any: 'irgendein irgendeinem irgendwelche alle allen gibt-es',
  all: 'alle allen aller alles überall',
  and: 'und oder sowie was-ist-mit und-wie-sieht-es/s und-wie-siehts',
  between: 'zwischen',
  seen: `
    gesehen sehen sah gesichtet Sichtung gefunden finden fand entdeckt beobachtet bemerkt
    festgestellt aufgefallen`,
  noted: 'notiert eingetragen vermerkt erfasst dokumentiert festgehalten',
  bees: 'Bienen Biene Mädels Damen Immen',
  frames: 'Wabe Waben Rähmchen Rahmen',
  count: `
    gezählt zählen Zählung Zählungen gemessen Messung Messungen getestet Test Diagnose Probe
    Milbenzählung Milbenzählungen Varroazählung Varroazählungen`,
  kg: 'kg Kilo Kilos Kilogramm lb',
  lb: 'lb',
  percent: 'Prozent percent',
  past: 'war waren hatte hatten wurde wurden gab verloren jemals gewesen wog wie-war/waren',
  now: `
    jetzt gerade aktuell aktuelle aktuellen aktueller aktuelles derzeit zurzeit zur-Zeit momentan
    Moment grade`,
  still: 'noch',
  give: `
    gegeben geben bekommen bekam gekriegt erhalten gebracht brachte geliefert lieferte verabreicht`,
  gain: `
    zugenommen zunehmen zunimmt Zunahme zugelegt nimmt nehmen nehmen/nimmt-zu/ab legt/legen-zu
    abgenommen Abnahme`,
  overview: `
    wie-geht/gehts/steht/stehts/stehen/sieht/siehts/sehen/sah/läuft/läufts/ist/sind/war/waren/macht/schaut
    was-macht/machen Status Zustand Lage Situation Überblick Übersicht Zusammenfassung fasse fass
    zusammenfassen Bericht Update Neues ist-los ist-mit/bei-los`,
  fine: 'ok okay gut gute gutes guten gesund gesunde Ordnung fit',
  it: 'sie ihm ihr ihre seine dort dessen das/dem-Volk',
  thisHive: `
    dieses/diesem/diese/dieser/diesen-Volk/Volkes/Volks/Beute/Stock/Bienenvolk dem/das-Volk-hier`,
  history: 'Historie Geschichte Chronik',
  about: 'Info Infos Informationen Details über',
  list: 'Liste liste auflisten zeig zeige zeigen anzeigen nenne nenn',
  command: `
    trag trage leg lege erstelle lösche lösch setze setz markiere notiere speichere exportiere
    drucke ändere füge schreib schreibe plane`,
  only: 'nur',
  one: 'ein eine einen einem einer eines eins',
  do: 'tun machen',
  done: `
    gemacht getan erledigt erledigte erledigten abgehakt abgeschlossen geschafft fertig
    durchgeführt gebildet`,
  finished: 'abgeschlossen fertig',
  putOn: 'aufgesetzt aufsetzen draufgesetzt eingehängt erweitert',
  takeOff: `
    entnommen entnehmen abnehmen runter raus herausnehmen rausnehmen entfernt entfernen genommen
    geholt rausgeholt abgeräumt`,
  left: 'übrig',
  inside: 'drin drinnen innen Inneren im-Volk/Stock',
  heavy: `
    schwer schwere schweren schwerer schwerste schwersten schwerstes leicht leichte leichten
    leichter leichteste leichtesten leichtestes wie-schwer/leicht schwerere leichtere`,
  strong: `
    stark starke starken starker stärker stärkste stärksten stärkstes schwach schwache schwachen
    schwächer schwächste schwächsten schwächstes schwächelt schwächeln groß große größer größte
    größten größtes klein kleine kleiner kleinste kleinsten wie-stark/schwach/groß stärkere
    stärkeren größere schwächere schwächeren`,
  change: 'verändert Veränderung Veränderungen geändert Änderung',
  lookalike: `
    tote/toten-Bienen Drohnenbrut Wespen Räuberei Pollen Propolis Larven Maden Preis kostet Gläser
    Wachs außer ausgenommen Schleuder Honigschleuder Futtertrog Futterzarge Absperrgitter
    Honigpreis Zucker Mittelwände`,
  not: `
    nicht kein keine keinen keinem keiner keines keins nie niemals ohne nichts null fehlt fehlen
    unbehandelt unbehandelte ungefüttert brutfrei brutfreie brutlos nicht/keine-mehr`,
  without: 'ohne',
  ever: 'jemals nie niemals schon-mal/einmal',
  recently: 'kürzlich neulich letztens in-letzter-Zeit',
  more: `
    mehr meiste meisten höher höhere höchste höchsten höchster Maximum top gt überschreitet
    überschreiten überschritten stärker stärkste stärksten stärkstes größer größte größten größtes
    schwerer schwerste schwersten schwerstes älter ältere älteren älteste ältesten ruhiger
    ruhigste ruhigsten sanfteste sanftesten sanftmütigste sanftmütigsten friedlichste
    friedlichsten bravste bravsten wärmer wärmste wärmsten ertragreichste ertragreichsten
    produktivste produktivsten stärkere stärkeren schwerere höheren größere sanfter sanftmütiger
    friedlicher sanftestes ruhigstes friedlichstes ältestes höchstes`,
  less: `
    weniger wenigste wenigsten niedriger niedrigste niedrigsten geringer geringste geringsten lt
    schwächer schwächste schwächsten schwächstes kleiner kleinste kleinsten leichter leichteste
    leichtesten leichtestes jünger jüngere jüngste jüngsten aggressiver aggressivste aggressivsten
    stechlustigsten kälter kälteste kältesten schwächere schwächeren leichtere aggressivstes
    stechlustigste stechlustigstes giftigsten löchrigste lückigste lückenhafteste löchrigsten`,
  superlative: `
    meiste meisten höchste höchsten wenigste wenigsten niedrigsten geringsten top stärkste
    stärksten schwächste schwächsten schwerste schwersten leichteste leichtesten älteste ältesten
    jüngste jüngsten beste besten`,
  over: 'über oberhalb überm',
  under: 'unter unterhalb',
  high: `
    hoch hohe hohen hoher hohem viel viele vielen erhöht erhöhten stark starke starken starker
    groß große schwer schwere schweren alt alte alten sanft sanfte sanftmütig sanftmütige ruhig
    ruhige friedlich friedliche brav geschlossenes zu-viele/viel/hoch/hohen/hohe zuviele`,
  low: `
    wenig wenige niedrig niedrige niedrigen gering geringe geringen knapp knappe kaum schwach
    schwache schwachen schwächelt schwächeln klein kleine leicht leichte leichten jung junge
    jungen aggressiv aggressive aggressiven stechlustig stechlustige stechfreudig Stecher böse
    giftig nervös unruhig löchrig löchriges lückenhaft lückenhaftes lückig lückiges schlechtes`,
  best: 'beste besten bestes bester besser verbessert schönste schönsten',
  worst: 'schlechteste schlechtesten schlechter schlimmsten schlimmste schlimmer verschlechtert',
  than: 'als',
  atLeast: 'mindestens wenigstens oder-mehr/älter',
  atMost: 'höchstens maximal oder-weniger/jünger',
  limit: `
    Grenze Grenzwert Grenzwerte Schwelle Schwellenwert Schadschwelle Schadensschwelle Limit Ziel
    zu-viele/viel/hoch/hohen/hohe zuviele`,
  when: `
    wann Datum welchem/welcher/welchen-Tag welchem/welches-Jahr wie-lange/lang
    wie-viele/vielen-Tage/Tagen/Wochen`,
  last: `
    zuletzt letzte letzten letzter letztes letztem letztmals neueste neuesten
    letzte/letzten/letztes-Mal wie-lange/lang wie-viele/vielen-Tage/Tagen/Wochen
    innerhalb-der/des-letzten`,
  several: `
    paar einigen Durchsichten Kontrollen Besuchen Behandlungen Fütterungen Einträge Tage Tagen
    Wochen Monate Monaten Jahre Jahren`,
  howMany: 'wie-viele/vielen wieviele wievielen Anzahl',
  howMuch: 'wie-viel wieviel Menge Liter Honigmenge',
  howOften: `
    wie-oft/häufig wie-viele-Male/Mal häufigsten öftesten
    wie-viele-Milbenzählungen/Varroazählungen`,
  total: `
    insgesamt gesamt gesamte gesamten Summe zusammengerechnet Gesamternte Gesamtertrag Gesamtmenge`,
  average: `
    Durchschnitt durchschnittlich durchschnittliche durchschnittlichen Schnitt im-Mittel
    Mittelwert Durchschnittsertrag`,
  trend: 'Trend Tendenz Entwicklung entwickelt entwickeln Verlauf Kurve stabil nimmt nehmen',
  rising: `
    steigt steigen gestiegen angestiegen steigend steigende steigenden Anstieg zugenommen zunehmen
    zunimmt Zunahme zugelegt wächst wachsen gewachsen nehmen/nimmt/legt/legen-zu`,
  falling: `
    sinkt sinken gesunken sinkend zurückgegangen Rückgang abgenommen Abnahme abnimmt schrumpft
    schrumpfen geschrumpft nehmen/nimmt-ab oder-ab/fällt/fallen/runter`,
  become: 'wird werden geworden verbessert verschlechtert',
  perMonth: `
    pro/je/jeden/nach/welchem/welcher-Monat nach-Monaten monatlich monatliche monatsweise`,
  perHive: 'pro/je/jedes/jedem/nach-Volk/Stock/Beute',
  longest: 'längsten längste',
  compare: 'Vergleich vergleiche vergleichen verglichen gegenüber Unterschied vs',
}
