import type { Phrases } from '../phrases'

export const subjects: Phrases['subjects'] = {
  queen: `
    Königin Königinnen Weisel Weiseln Chefin Stockmutter Majestät umgeweiselt umweiseln
    Umweiselung Umweiselungen eingeweiselt Jungkönigin Jungköniginnen
    neue/neuen/neuer-Königin/Königinnen/Weisel vorherige/vorherigen/vorige-Königin/Königinnen
    Schwarmkönigin Schwarmköniginnen`,
  queenless: `
    weisellos weisellose weiselloses weisellosen Weisellosigkeit königinnenlos königinlos
    fehlt-die/eine-Königin`,
  queenright: 'weiselrichtig weiselrichtige',
  age: `
    Alter alt alte alten älter ältere älteren älteste ältesten jung junge jungen jünger jüngere
    jüngste jüngsten wie-alt/jung Jahrgang Jahrgänge Geburtsjahr geboren geschlüpft angelegt
    gegründet welchem/welches-Jahr oder-älter/jünger Jahr/Jahre-alt`,
  colour: 'Farbe Farben Zeichenfarbe Jahresfarbe Zeichnung Plättchen Opalith Markierungsfarbe',
  origin: 'Herkunft woher stammt stammen Abstammung Züchter Linie Rasse Zuchtlinie',
  newOne: 'neue/neuen/neuer-Königin/Königinnen/Weisel Jungkönigin Jungköniginnen',
  former: `
    frühere früheren ehemalige ehemaligen Vorgängerin
    vorherige/vorherigen/vorige-Königin/Königinnen`,
  replace: `
    ersetzt ersetzen ausgetauscht getauscht gewechselt Wechsel erneuert umgeweiselt umweiseln
    Umweiselung Umweiselungen eingeweiselt zugesetzt`,
  raising: 'zieht ziehen nachziehen Nachzucht Aufzucht Nachschaffung unbegattet unbegattete',
  eggs: 'Ei Eier Eiern Stift Stifte Stiften bestiftet',
  laying: 'legt legen Eilage Eiablage stiftet gelegt',
  brood: `
    Brut Brutnest Brutwabe Bruträhmchen Brutwaben Brutfläche brutfrei brutfreie brutlos brütet
    brüten`,
  pattern: `
    Brutbild Brutbilder löchrig löchriges lückenhaft lückenhaftes lückig lückiges geschlossenes
    löchrigste lückigste lückenhafteste löchrigsten`,
  strength: `
    Stärke Volksstärke Volksstärken Völkerstärke Größe Volksgröße Bienenmasse Wabengassen Gassen
    besetzt besetzte besetzten besetzen Bienenwaben`,
  stores: `
    Vorrat Vorräte Vorräten Reserven Reserve Futtervorrat Futtervorräte Futterwabe Futterwaben
    Futterreserven Honigvorrat Futterstand Futterversorgung Futtersituation Wintervorrat
    Wintervorräte`,
  food: 'Futter Nahrung Winterfutter Futtermenge',
  feed: `
    füttern füttere fütterte gefüttert Fütterung Fütterungen auffüttern aufgefüttert Auffütterung
    einfüttern eingefüttert Einfütterung nachfüttern nachgefüttert zufüttern zugefüttert
    verfüttert ungefüttert Notfütterung`,
  hungry: `
    hungert hungern hungrig Hunger verhungern verhungert Futtermangel Futternot Futterknappheit`,
  forWinter: `
    für/über/durch-den-Winter fürn/zum-Winter vor-dem-Winter Winterfutter Wintervorrat
    Wintervorräte Winterbehandlung winterfest winterfertig Überwinterung Einwinterung überwintern`,
  honey: 'Honig Honigs Honigmenge',
  harvest: `
    Ernte Ernten geerntet erntete abgeerntet abernten Honigernte schleudern geschleudert
    Schleuderung abgeschleudert Ertrag Erträge Honigertrag Honigleistung ertragreichste
    ertragreichsten produziert produktivste produktivsten Produktion Ausbeute Gesamternte
    Gesamtertrag Durchschnittsertrag`,
  temper: `
    Sanftmut Temperament Verhalten verhält sanft sanfte sanftmütig sanftmütige sanftmütigste
    sanftmütigsten sanfteste sanftesten ruhig ruhige ruhiger ruhigste ruhigsten friedlich
    friedliche friedlichste friedlichsten brav bravste bravsten aggressiv aggressive aggressiven
    aggressiver aggressivste aggressivsten stechlustig stechlustige stechlustigsten stechfreudig
    Stecher böse giftig nervös unruhig wie-sanft/sanftmütig/ruhig/aggressiv/friedlich sanfter
    sanftmütiger friedlicher sanftestes ruhigstes friedlichstes aggressivstes stechlustigste
    stechlustigstes giftigsten`,
  swarm: 'Schwarm schwärmen schwärmt abhauen',
  swarmed: 'geschwärmt abgeschwärmt ausgeschwärmt Schwärme schwärmte Schwarmabgang abgegangen',
  cells: `
    Zelle Zellen Schwarmzelle Schwarmzellen Weiselzelle Weiselzellen Königinnenzellen
    Spielnäpfchen Näpfchen Weiselnäpfchen Schwarmstimmung Schwarmtrieb Schwarmlust Schwarmzeichen
    Schwarmanzeichen Schwarmgefahr Schwarmneigung Schwarmtendenz Schwarmtendenzen
    Schwarmvorbereitungen schwarmlustig schwarmtriebig schwarmgefährdet schwarmverdächtig`,
  health: `
    krank kranke kranken Krankheit Krankheiten Krankheitszeichen Krankheitsanzeichen Gesundheit
    Gesundheitsprobleme gesundheitliche Schädlinge Symptome`,
  mites: `
    Milbe Milben Varroa Varoa Varroen Varroamilben Varroose Befall befallen Milbenfall
    Milbenabfall Milbentotenfall Varroafall Milbenbefall Varroabefall Milbendruck Varroadruck
    Milbenlast Varroalast Milbenzahl Milbenzahlen Milbenzählung Milbenzählungen Varroazählung
    Varroazählungen wie-viele-Milbenzählungen/Varroazählungen`,
  treat: `
    behandeln behandelt behandelte behandelten Behandlung Behandlungen unbehandelt unbehandelte
    Varroabehandlung Varroabehandlungen Winterbehandlung Sommerbehandlung Restentmilbung entmilbt
    Medikament Medikamente Arzneimittel Mittel Streifen geträufelt beträufelt bedampft verdampft
    Verdunster in/unter-Behandlung Behandlungserfolg`,
  withdrawal: `
    Wartezeit Wartezeiten Wartefrist Sperrfrist Sperrzeit Sperre gesperrt Karenzzeit Absetzfrist`,
  effect: `
    gewirkt wirkt Wirkung geholfen angeschlagen Erfolg erfolgreich Behandlungserfolg
    etwas/was-gebracht`,
  weight: 'Gewicht Gewichte Gewichts wiegt wiegen wog Stockgewicht',
  weighed: 'gewogen Wägung Wägungen Wiegung',
  sensor: 'Waage Waagen Stockwaage Stockwaagen Sensor Sensoren Fühler Waagvolk',
  flow: 'Tracht Nektar honigt Trachteintrag',
  supers: 'Honigraum Honigräume Honigräumen Honigzarge Honigzargen Aufsatz Aufsätze',
  boxes: 'Zarge Zargen Brutraum Bruträume Bruträumen Brutzarge Brutzargen',
  inspect: `
    Durchsicht Durchsichten durchgesehen durchsehen durchzusehen durchgeschaut durchschauen
    Durchschau Kontrolle Kontrollen kontrolliert kontrollieren Inspektion Inspektionen inspiziert
    inspizieren geprüft prüfen überprüft überprüfen nachgesehen nachgeschaut nachschauen nachsehen
    reingeschaut reinschauen reinzuschauen hineingeschaut reingeguckt angeschaut anschauen
    angesehen ansehen geschaut geöffnet öffnen aufgemacht aufmachen aufzumachen Besuch Besuche
    Besuchen besucht gecheckt checken Check Nachschau untersucht an-die-Bienen/Völker
    zu-den-Bienen-gehen`,
  happen: `
    passiert geschehen geschah los Ereignisse Einträge Eintrag Aktivitäten vorgefallen Stockkarte`,
  task: `
    Aufgabe Aufgaben Arbeit Arbeiten Todo Todos to-do/dos Termin Termine Erinnerung Erinnerungen
    geplant geplante Plan Planung ansteht anstehen anstehende anstehenden was-steht/liegt
    steht/stehen/liegt-an steht/liegt-etwas/was anliegt zu-tun/erledigen erledigen
    meiner/der-Liste Zettel Programm Kalender vorgenommen eingeplant`,
  attention: `
    Aufmerksamkeit kümmern Sorgen Sorge Sorgenkind Sorgenkinder Problem Probleme Problemen
    problematisch Problemvölker auffällig auffällige Auffälligkeiten dringend dringendsten
    Dringendes kritisch kritische kritischen Handlungsbedarf Warnung Warnungen achten beachten
    Hilfe Auge Priorität gefährdet bedenklich Zuwendung stimmt-nicht stimmt-etwas/was-nicht`,
  flag: 'Flagge Flaggen Fahne Fähnchen Flag geflaggt',
  dead: `
    tot tote toten gestorben verstorben starb starben eingegangen eingegangene abgestorben
    verendet nicht-überlebt Ausfälle Sterblichkeit`,
  loss: 'verloren verliert verlieren verlor Verlust Verluste',
  sold: 'verkauft verkaufte Verkauf abgegeben',
  split: 'geteilt teilen Teilung Teilungen Ableger Ablegern geschröpft',
  merge: 'vereinigt vereint vereinigen Vereinigung zusammengelegt aufgelöst',
  moved: `
    umgestellt umgezogen verstellt versetzt umgesetzt gewandert Wanderung Umzug Standortwechsel`,
  weather: `
    Wetter Wetters Wettervorhersage Wetterbericht Vorhersage Prognose Aussichten Regen regnet
    regnen Wind windig sonnig Sonne trocken Gewitter Witterung Flugwetter`,
  temperature: `
    Temperatur Temperaturen warm wärmer wärmste wärmsten kalt kälter kälteste kältesten heiß Grad
    wie-warm/kalt/heiß`,
  humidity: 'Feuchtigkeit Luftfeuchtigkeit Luftfeuchte Feuchte feucht',
  note: `
    Notiz Notizen erwähnt erwähnen Bemerkung Bemerkungen Kommentar Kommentare Anmerkung
    Anmerkungen geschrieben aufgeschrieben`,
  hiveType: 'Typ Art Sorte Beutentyp Beutensystem Rähmchenmaß',
  place: 'befindet befinden aufgestellt',
  bring: 'mitbringen mitnehmen mitzubringen mitzunehmen einpacken Packliste',
  alive: 'lebt leben lebende lebenden lebendig aktiv aktive aktiven',
  need: `
    braucht brauchen brauche bräuchte bräuchten benötigt benötigen benötige muss müssen müsste
    müssten nötig notwendig erforderlich`,
  should: 'soll sollte sollen sollten verwenden benutzen nehme einsetzen',
  can: `
    kann können könnte darf dürfen erlaubt möglich geeignet eignet taugt passt passend freigegeben
    unbedenklich lässt`,
  due: 'fällig fällige fälligen dran an-der-Reihe',
  overdue: `
    überfällig überfällige überfälligen Überfälliges verspätet versäumt verpasst Verzug Rückstand
    hinterher liegengeblieben liegen-geblieben überzogen vergessen`,
  pending: `
    offen offene offenen ausstehend ausstehende aussteht noch-zu unerledigt unerledigte
    steht/stehen-noch-aus fehlt/fehlen-noch`,
  running: 'läuft laufen laufende laufenden in/unter-Behandlung',
  end: 'endet enden Ende beendet vorbei abgelaufen abläuft ausgelaufen',
  enough: 'genug genügend ausreichend ausreichende reicht reichen',
  why: 'warum wieso weshalb Grund Ursache woran',
  first: 'zuerst erste ersten erstes erstmals',
  future: 'werde voraussichtlich erwarten wollen',
  next: 'nächste nächsten nächster nächstes kommende kommenden kommender kommendes',
  perApiary: `
    welcher/welchem/welchen/welche/pro/je/jedem/nach-Stand/Bienenstand/Standort/Stände/Ständen/Bienenstände/Bienenständen/Standorte/Standorten`,
  goodTime: 'guter/beste/bester/besten/günstiger/richtige-Tag/Zeitpunkt/Zeit Zeitfenster günstig',
  ready: 'bereit winterfest winterfertig reif',
  advice: `
    man Rat Tipp Tipps Ratschlag empfehlen empfiehlst Empfehlung erkläre erklär bedeutet
    verhindern verhindere vermeiden bekämpfen Rezept normalerweise üblicherweise
    was-ist-ein/eine/Varroa/Kalkbrut/Faulbrut
    wie-kann/soll/sollte/mache/erkenne/behandle/füttere/finde/zähle/bilde/teile/ernte-ich hilft
    funktioniert erinnere-mich-an/daran ab-wie-vielen/viel/welcher ab-welcher/welchem/wieviel`,
}
