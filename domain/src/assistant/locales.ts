import { phrasebook } from '../language'

// "None found" is true of a cut summary too, where "there is none" and "never" might not be.
export const assistantPhrases = phrasebook({
  en: {
    quoted: '“%{text}”',
    times: { one: '%{date}', other: '%{count} times, last on %{date}' },
    moreNames: '%{names} and %{count} more',
    moreLines: 'And %{count} more. Name an apiary to see the rest.',
    period: {
      any: 'at any time',
      from: 'since %{from}',
      to: 'by %{to}',
      on: 'on %{from}',
      between: 'from %{from} to %{to}',
    },
    basis: {
      lookedUp: 'Looked up: %{what} · %{where} · records since %{date}.',
      everywhere: 'all hives',
      leftOut: {
        one: '%{count} record did not fit and was left out. Name a hive or an apiary to look further back.',
        other:
          '%{count} records did not fit and were left out. Name a hive or an apiary to look further back.',
      },
      nothing: 'Nothing was looked up.',
      given: '%{given} of %{count} records, the newest first',
      byModel: 'A language model wrote this: check the records that it cites.',
    },
    source: {
      inspections: 'inspections',
      overview: 'flags, queens, inspections and tasks',
      tasks: 'open tasks',
      counts: 'mite counts',
      treatments: 'treatments',
      harvests: 'harvests',
      feedings: 'feedings',
      queens: 'current queens',
      weights: 'scales and weighed inspections',
      notes: 'notes, health signs and products',
    },
    decline: {
      unclear:
        'I am not sure what you mean, so I have no matching record to show. Try one of these:',
      noRecord: 'I found no matching record.',
      unknownName: 'I found no hive or apiary called “%{name}”, so there is no matching record.',
      dose: 'I give no doses. Follow the product’s label, or ask your vet. What you gave before is on the hive’s timeline.',
      advice: 'I only report what your journal holds, and give no advice. Try one of these:',
    },
    gap: {
      earlier: 'Records before %{date} were not looked at.',
      queenNotChecked: 'Not counted, as the queen was not checked each time: %{names}.',
      tooFewInspections: 'Too few inspections since %{date} to tell: %{names}.',
      swarmNotChecked: 'Swarm signs were not checked: %{names}.',
      noInspection: 'No inspection since %{date}: %{names}.',
      noCount: 'No mite count since %{date}: %{names}.',
      noQueen: 'No current queen found: %{names}.',
      notWeighed: 'No two weights to compare: %{names}.',
    },
    queenNotSeen: {
      ask: 'Which hives had no queen seen in the last two inspections?',
      heading: {
        one: 'Queen not seen in the last inspection:',
        other: 'Queen not seen in the last %{count} inspections:',
      },
      none: {
        one: 'No matching record: I found no hive with “queen not seen” in its last inspection.',
        other:
          'No matching record: I found no hive with “queen not seen” in each of its last %{count} inspections.',
      },
    },
    lastVisit: {
      ask: 'What happened at the last inspection?',
      heading: 'The last inspection:',
      none: 'I found no inspection.',
      blank: 'nothing was noted',
    },
    swarmSigns: {
      ask: 'Which hives show swarm signs?',
      heading: 'Swarm signs at the last inspection:',
      none: 'I found no swarm signs recorded at the last inspection.',
    },
    attention: {
      ask: 'Which hives need attention?',
      heading: 'These need attention:',
      none: 'I found nothing that needs attention.',
      lastInspected: '%{reason} (inspected %{date})',
    },
    queenless: { heading: 'These are queenless:', none: 'I found no hive recorded as queenless.' },
    inspectionDue: {
      heading: 'Due an inspection, after more than %{count} days:',
      none: 'I found no hive that is due an inspection.',
    },
    tasksDue: {
      ask: 'What work is due this week?',
      heading: 'Open tasks due %{period}:',
      none: 'I found no open task due %{period}.',
      late: 'overdue',
    },
    tasksOverdue: { heading: 'Overdue tasks:', none: 'I found no overdue task.' },
    miteLoad: {
      ask: 'How heavy is the mite load?',
      heading: 'The latest mite counts, heaviest first:',
      none: 'I found no mite count.',
      perDay: '%{rate} a day',
    },
    highMites: {
      heading: 'High at the latest mite count:',
      none: 'I found no hive whose latest mite count is high.',
    },
    treatments: {
      heading: 'Treatments begun %{period}:',
      none: 'I found no treatment begun %{period}.',
    },
    withdrawal: {
      ask: 'Which hives are under treatment or withdrawal?',
      heading: 'Under treatment or withdrawal today:',
      none: 'I found no treatment or withdrawal period running today.',
      through: 'withdrawal through %{date}',
      notRecorded: 'withdrawal period not recorded',
    },
    harvest: {
      ask: 'How much honey did I harvest in the last 12 months?',
      heading: '%{weight} of honey harvested %{period}:',
      none: 'I found no harvest %{period}.',
    },
    feed: {
      ask: 'How much did I feed in the last 12 months?',
      heading: '%{weight} of feed of all kinds given %{period}:',
      none: 'I found no feeding %{period}.',
    },
    queenAges: {
      ask: 'Which queens are the oldest?',
      heading: 'Current queens, oldest first:',
      none: 'I found no queen profile.',
      year: 'queen of %{year}',
    },
    weightChange: {
      ask: 'How has the weight changed in the last 30 days?',
      heading: 'Weight change %{period}:',
      none: 'I found no two weights to compare %{period}.',
      scale: 'on the scale, without sudden steps',
      byHand: 'between inspections',
    },
    weightGain: {
      heading: 'Weight gained %{period}, most first:',
      none: 'I found no gain in weight %{period}.',
    },
    weightLoss: {
      heading: 'Weight lost %{period}, most first:',
      none: 'I found no loss of weight %{period}.',
    },
    notes: {
      heading: 'Notes with %{sought}:',
      none: 'No matching record: I found no note with %{sought}.',
    },
  },
  de: {
    quoted: '„%{text}“',
    times: { one: '%{date}', other: '%{count}-mal, zuletzt am %{date}' },
    moreNames: '%{names} und %{count} mehr',
    moreLines: 'Und %{count} mehr. Nenne einen Bienenstand, um den Rest zu sehen.',
    period: {
      any: 'insgesamt',
      from: 'seit dem %{from}',
      to: 'bis zum %{to}',
      on: 'am %{from}',
      between: 'vom %{from} bis zum %{to}',
    },
    basis: {
      lookedUp: 'Nachgeschlagen: %{what} · %{where} · Einträge seit dem %{date}.',
      everywhere: 'alle Völker',
      leftOut: {
        one: '%{count} Eintrag hatte keinen Platz und wurde ausgelassen. Nenne ein Volk oder einen Bienenstand, um weiter zurückzuschauen.',
        other:
          '%{count} Einträge hatten keinen Platz und wurden ausgelassen. Nenne ein Volk oder einen Bienenstand, um weiter zurückzuschauen.',
      },
      nothing: 'Es wurde nichts nachgeschlagen.',
      given: '%{given} von %{count} Einträgen, die neuesten zuerst',
      byModel: 'Das hat ein Sprachmodell geschrieben: Prüfe die genannten Einträge.',
    },
    source: {
      inspections: 'Durchsichten',
      overview: 'Markierungen, Königinnen, Durchsichten und Aufgaben',
      tasks: 'offene Aufgaben',
      counts: 'Milbenzählungen',
      treatments: 'Behandlungen',
      harvests: 'Ernten',
      feedings: 'Fütterungen',
      queens: 'aktuelle Königinnen',
      weights: 'Waagen und Durchsichten mit Gewicht',
      notes: 'Notizen, Krankheitszeichen und Mittel',
    },
    decline: {
      unclear:
        'Ich bin nicht sicher, was du meinst, und habe deshalb keinen passenden Eintrag. Versuche eine dieser Fragen:',
      noRecord: 'Ich habe keinen passenden Eintrag gefunden.',
      unknownName:
        'Ich habe kein Volk und keinen Bienenstand namens „%{name}“ gefunden, also auch keinen passenden Eintrag.',
      dose: 'Ich nenne keine Dosierungen. Halte dich an die Packungsbeilage oder frage deine Tierarztpraxis. Was du früher gegeben hast, steht im Verlauf des Volkes.',
      advice:
        'Ich berichte nur, was in deinen Einträgen steht, und gebe keinen Rat. Versuche eine dieser Fragen:',
    },
    gap: {
      earlier: 'Einträge vor dem %{date} wurden nicht angesehen.',
      queenNotChecked:
        'Nicht gezählt, weil nicht jedes Mal nach der Königin gesehen wurde: %{names}.',
      tooFewInspections: 'Zu wenige Durchsichten seit dem %{date}: %{names}.',
      swarmNotChecked: 'Schwarmstimmung wurde nicht geprüft: %{names}.',
      noInspection: 'Keine Durchsicht seit dem %{date}: %{names}.',
      noCount: 'Keine Milbenzählung seit dem %{date}: %{names}.',
      noQueen: 'Keine aktuelle Königin gefunden: %{names}.',
      notWeighed: 'Keine zwei Gewichte zum Vergleichen: %{names}.',
    },
    queenNotSeen: {
      ask: 'Bei welchen Völkern wurde in den letzten zwei Durchsichten keine Königin gesehen?',
      heading: {
        one: 'Königin bei der letzten Durchsicht nicht gesehen:',
        other: 'Königin bei den letzten %{count} Durchsichten nicht gesehen:',
      },
      none: {
        one: 'Kein passender Eintrag: Ich habe kein Volk mit „Königin nicht gesehen“ bei der letzten Durchsicht gefunden.',
        other:
          'Kein passender Eintrag: Ich habe kein Volk mit „Königin nicht gesehen“ bei jeder der letzten %{count} Durchsichten gefunden.',
      },
    },
    lastVisit: {
      ask: 'Was war bei der letzten Durchsicht?',
      heading: 'Die letzte Durchsicht:',
      none: 'Ich habe keine Durchsicht gefunden.',
      blank: 'nichts notiert',
    },
    swarmSigns: {
      ask: 'Welche Völker sind in Schwarmstimmung?',
      heading: 'Schwarmzeichen bei der letzten Durchsicht:',
      none: 'Ich habe bei der letzten Durchsicht keine eingetragenen Schwarmzeichen gefunden.',
    },
    attention: {
      ask: 'Welche Völker brauchen Aufmerksamkeit?',
      heading: 'Diese brauchen Aufmerksamkeit:',
      none: 'Ich habe nichts gefunden, was Aufmerksamkeit braucht.',
      lastInspected: '%{reason} (durchgesehen am %{date})',
    },
    queenless: {
      heading: 'Diese sind weisellos:',
      none: 'Ich habe kein Volk gefunden, das als weisellos eingetragen ist.',
    },
    inspectionDue: {
      heading: 'Durchsicht fällig, nach mehr als %{count} Tagen:',
      none: 'Ich habe kein Volk mit fälliger Durchsicht gefunden.',
    },
    tasksDue: {
      ask: 'Welche Aufgaben sind diese Woche fällig?',
      heading: 'Offene Aufgaben %{period}:',
      none: 'Ich habe %{period} keine offene Aufgabe gefunden.',
      late: 'überfällig',
    },
    tasksOverdue: {
      heading: 'Überfällige Aufgaben:',
      none: 'Ich habe keine überfällige Aufgabe gefunden.',
    },
    miteLoad: {
      ask: 'Wie stark ist der Milbenbefall?',
      heading: 'Die letzten Milbenzählungen, die höchste zuerst:',
      none: 'Ich habe keine Milbenzählung gefunden.',
      perDay: '%{rate} pro Tag',
    },
    highMites: {
      heading: 'Hoch bei der letzten Milbenzählung:',
      none: 'Ich habe kein Volk gefunden, dessen letzte Milbenzählung hoch ist.',
    },
    treatments: {
      heading: 'Behandlungen mit Beginn %{period}:',
      none: 'Ich habe keine Behandlung mit Beginn %{period} gefunden.',
    },
    withdrawal: {
      ask: 'Welche Völker sind in Behandlung oder Wartezeit?',
      heading: 'Heute in Behandlung oder Wartezeit:',
      none: 'Ich habe keine Behandlung oder Wartezeit gefunden, die heute läuft.',
      through: 'Wartezeit bis einschließlich %{date}',
      notRecorded: 'Wartezeit nicht eingetragen',
    },
    harvest: {
      ask: 'Wie viel Honig habe ich in den letzten 12 Monaten geerntet?',
      heading: '%{weight} Honig %{period} geerntet:',
      none: 'Ich habe keine Ernte %{period} gefunden.',
    },
    feed: {
      ask: 'Wie viel habe ich in den letzten 12 Monaten gefüttert?',
      heading: '%{weight} Futter aller Art %{period} gegeben:',
      none: 'Ich habe keine Fütterung %{period} gefunden.',
    },
    queenAges: {
      ask: 'Welche Königinnen sind am ältesten?',
      heading: 'Aktuelle Königinnen, die älteste zuerst:',
      none: 'Ich habe keine eingetragene Königin gefunden.',
      year: 'Königin von %{year}',
    },
    weightChange: {
      ask: 'Wie hat sich das Gewicht in den letzten 30 Tagen verändert?',
      heading: 'Gewichtsänderung %{period}:',
      none: 'Ich habe %{period} keine zwei Gewichte zum Vergleichen gefunden.',
      scale: 'auf der Waage, ohne plötzliche Sprünge',
      byHand: 'zwischen Durchsichten',
    },
    weightGain: {
      heading: 'Gewichtszunahme %{period}, die größte zuerst:',
      none: 'Ich habe %{period} keine Gewichtszunahme gefunden.',
    },
    weightLoss: {
      heading: 'Gewichtsverlust %{period}, der größte zuerst:',
      none: 'Ich habe %{period} keinen Gewichtsverlust gefunden.',
    },
    notes: {
      heading: 'Notizen mit %{sought}:',
      none: 'Kein passender Eintrag: Ich habe keine Notiz mit %{sought} gefunden.',
    },
  },
  fr: {
    quoted: '« %{text} »',
    times: { one: '%{date}', other: '%{count} fois, la dernière le %{date}' },
    moreNames: '%{names} et %{count} de plus',
    moreLines: 'Et %{count} de plus. Nommez un rucher pour voir la suite.',
    period: {
      any: 'au total',
      from: 'depuis le %{from}',
      to: 'jusqu’au %{to}',
      on: 'le %{from}',
      between: 'du %{from} au %{to}',
    },
    basis: {
      lookedUp: 'Consulté : %{what} · %{where} · fiches depuis le %{date}.',
      everywhere: 'toutes les ruches',
      leftOut: {
        one: '%{count} fiche a été écartée, faute de place. Nommez une ruche ou un rucher pour remonter plus loin.',
        other:
          '%{count} fiches ont été écartées, faute de place. Nommez une ruche ou un rucher pour remonter plus loin.',
      },
      nothing: 'Rien n’a été consulté.',
      given: '%{given} fiches sur %{count}, les plus récentes d’abord',
      byModel: 'Un modèle de langage a écrit ceci : vérifiez les fiches citées.',
    },
    source: {
      inspections: 'visites',
      overview: 'repères, reines, visites et tâches',
      tasks: 'tâches à faire',
      counts: 'comptages varroa',
      treatments: 'traitements',
      harvests: 'récoltes',
      feedings: 'nourrissements',
      queens: 'reines actuelles',
      weights: 'balances et visites avec pesée',
      notes: 'notes, signes sanitaires et produits',
    },
    decline: {
      unclear:
        'Je ne suis pas sûr de comprendre, et n’ai donc aucune fiche correspondante. Essayez l’une de ces questions :',
      noRecord: 'Je n’ai trouvé aucune fiche correspondante.',
      unknownName:
        'Je n’ai trouvé ni ruche ni rucher du nom de « %{name} », donc aucune fiche correspondante.',
      dose: 'Je ne donne aucune dose. Suivez la notice du produit ou demandez à votre vétérinaire. Ce que vous avez déjà donné figure dans l’historique de la ruche.',
      advice:
        'Je rapporte seulement le contenu de votre journal, sans donner de conseil. Essayez l’une de ces questions :',
    },
    gap: {
      earlier: 'Les fiches antérieures au %{date} n’ont pas été consultées.',
      queenNotChecked: 'Hors décompte, car la reine n’a pas été cherchée à chaque fois : %{names}.',
      tooFewInspections: 'Trop peu de visites depuis le %{date} pour le dire : %{names}.',
      swarmNotChecked: 'Signes d’essaimage non vérifiés : %{names}.',
      noInspection: 'Aucune visite depuis le %{date} : %{names}.',
      noCount: 'Aucun comptage depuis le %{date} : %{names}.',
      noQueen: 'Aucune reine actuelle trouvée : %{names}.',
      notWeighed: 'Pas deux pesées à comparer : %{names}.',
    },
    queenNotSeen: {
      ask: 'Dans quelles ruches la reine n’a-t-elle pas été vue aux deux dernières visites ?',
      heading: {
        one: 'Reine non vue à la dernière visite :',
        other: 'Reine non vue aux %{count} dernières visites :',
      },
      none: {
        one: 'Aucune fiche correspondante : je n’ai trouvé aucune ruche avec « reine non vue » à sa dernière visite.',
        other:
          'Aucune fiche correspondante : je n’ai trouvé aucune ruche avec « reine non vue » à chacune de ses %{count} dernières visites.',
      },
    },
    lastVisit: {
      ask: 'Que s’est-il passé à la dernière visite ?',
      heading: 'La dernière visite :',
      none: 'Je n’ai trouvé aucune visite.',
      blank: 'rien n’a été noté',
    },
    swarmSigns: {
      ask: 'Quelles ruches montrent des signes d’essaimage ?',
      heading: 'Signes d’essaimage à la dernière visite :',
      none: 'Je n’ai trouvé aucun signe d’essaimage noté à la dernière visite.',
    },
    attention: {
      ask: 'Quelles ruches sont à surveiller ?',
      heading: 'À surveiller :',
      none: 'Je n’ai rien trouvé à surveiller.',
      lastInspected: '%{reason} (visitée le %{date})',
    },
    queenless: {
      heading: 'Colonies orphelines :',
      none: 'Je n’ai trouvé aucune ruche notée orpheline.',
    },
    inspectionDue: {
      heading: 'Visite à faire, après plus de %{count} jours :',
      none: 'Je n’ai trouvé aucune ruche à visiter.',
    },
    tasksDue: {
      ask: 'Quelles tâches sont à faire cette semaine ?',
      heading: 'Tâches à faire %{period} :',
      none: 'Je n’ai trouvé aucune tâche à faire %{period}.',
      late: 'en retard',
    },
    tasksOverdue: { heading: 'Tâches en retard :', none: 'Je n’ai trouvé aucune tâche en retard.' },
    miteLoad: {
      ask: 'Quelle est la pression varroa ?',
      heading: 'Les derniers comptages, du plus fort au plus faible :',
      none: 'Je n’ai trouvé aucun comptage varroa.',
      perDay: '%{rate} par jour',
    },
    highMites: {
      heading: 'Infestation forte au dernier comptage :',
      none: 'Je n’ai trouvé aucune ruche dont le dernier comptage est fort.',
    },
    treatments: {
      heading: 'Traitements commencés %{period} :',
      none: 'Je n’ai trouvé aucun traitement commencé %{period}.',
    },
    withdrawal: {
      ask: 'Quelles ruches sont en traitement ou en délai d’attente ?',
      heading: 'En traitement ou en délai d’attente aujourd’hui :',
      none: 'Je n’ai trouvé ni traitement ni délai d’attente en cours aujourd’hui.',
      through: 'délai d’attente jusqu’au %{date} inclus',
      notRecorded: 'délai d’attente non renseigné',
    },
    harvest: {
      ask: 'Combien de miel ai-je récolté ces 12 derniers mois ?',
      heading: '%{weight} de miel récolté %{period} :',
      none: 'Je n’ai trouvé aucune récolte %{period}.',
    },
    feed: {
      ask: 'Combien ai-je nourri ces 12 derniers mois ?',
      heading: '%{weight} de nourriture, tous types confondus, %{period} :',
      none: 'Je n’ai trouvé aucun nourrissement %{period}.',
    },
    queenAges: {
      ask: 'Quelles reines sont les plus âgées ?',
      heading: 'Reines actuelles, la plus âgée d’abord :',
      none: 'Je n’ai trouvé aucune fiche de reine.',
      year: 'reine de %{year}',
    },
    weightChange: {
      ask: 'Comment le poids a-t-il évolué ces 30 derniers jours ?',
      heading: 'Évolution du poids %{period} :',
      none: 'Je n’ai pas trouvé deux pesées à comparer %{period}.',
      scale: 'sur la balance, hors sauts brusques',
      byHand: 'entre deux visites',
    },
    weightGain: {
      heading: 'Prise de poids %{period}, la plus forte d’abord :',
      none: 'Je n’ai trouvé aucune prise de poids %{period}.',
    },
    weightLoss: {
      heading: 'Perte de poids %{period}, la plus forte d’abord :',
      none: 'Je n’ai trouvé aucune perte de poids %{period}.',
    },
    notes: {
      heading: 'Notes contenant %{sought} :',
      none: 'Aucune fiche correspondante : je n’ai trouvé aucune note contenant %{sought}.',
    },
  },
  es: {
    quoted: '«%{text}»',
    times: { one: '%{date}', other: '%{count} veces, la última el %{date}' },
    moreNames: '%{names} y %{count} más',
    moreLines: 'Y %{count} más. Nombra un colmenar para ver el resto.',
    period: {
      any: 'en total',
      from: 'desde el %{from}',
      to: 'hasta el %{to}',
      on: 'el %{from}',
      between: 'del %{from} al %{to}',
    },
    basis: {
      lookedUp: 'Consultado: %{what} · %{where} · registros desde el %{date}.',
      everywhere: 'todas las colmenas',
      leftOut: {
        one: '%{count} registro no cabía y quedó fuera. Nombra una colmena o un colmenar para mirar más atrás.',
        other:
          '%{count} registros no cabían y quedaron fuera. Nombra una colmena o un colmenar para mirar más atrás.',
      },
      nothing: 'No se ha consultado nada.',
      given: '%{given} de %{count} registros, primero los más recientes',
      byModel: 'Lo ha escrito un modelo de lenguaje: comprueba los registros que cita.',
    },
    source: {
      inspections: 'revisiones',
      overview: 'marcas, reinas, revisiones y tareas',
      tasks: 'tareas pendientes',
      counts: 'conteos de varroa',
      treatments: 'tratamientos',
      harvests: 'cosechas',
      feedings: 'alimentaciones',
      queens: 'reinas actuales',
      weights: 'básculas y revisiones con peso',
      notes: 'notas, signos sanitarios y productos',
    },
    decline: {
      unclear:
        'No sé bien a qué te refieres, así que no tengo ningún registro que coincida. Prueba con una de estas preguntas:',
      noRecord: 'No he encontrado ningún registro que coincida.',
      unknownName:
        'No he encontrado ninguna colmena ni colmenar con el nombre «%{name}», así que no hay ningún registro que coincida.',
      dose: 'No indico dosis. Sigue el prospecto del producto o consulta a tu veterinario. Lo que aplicaste antes está en el historial de la colmena.',
      advice:
        'Solo cuento lo que hay en tu diario, y no doy consejos. Prueba con una de estas preguntas:',
    },
    gap: {
      earlier: 'No se han consultado los registros anteriores al %{date}.',
      queenNotChecked: 'Sin contar, porque no se buscó la reina todas las veces: %{names}.',
      tooFewInspections: 'Muy pocas revisiones desde el %{date} para saberlo: %{names}.',
      swarmNotChecked: 'No se comprobaron los signos de enjambrazón: %{names}.',
      noInspection: 'Sin revisión desde el %{date}: %{names}.',
      noCount: 'Sin conteo de varroa desde el %{date}: %{names}.',
      noQueen: 'Sin reina actual encontrada: %{names}.',
      notWeighed: 'Sin dos pesos que comparar: %{names}.',
    },
    queenNotSeen: {
      ask: '¿En qué colmenas no se vio la reina en las dos últimas revisiones?',
      heading: {
        one: 'Reina no vista en la última revisión:',
        other: 'Reina no vista en las %{count} últimas revisiones:',
      },
      none: {
        one: 'Ningún registro coincide: no he encontrado colmenas con «reina no vista» en su última revisión.',
        other:
          'Ningún registro coincide: no he encontrado colmenas con «reina no vista» en cada una de sus %{count} últimas revisiones.',
      },
    },
    lastVisit: {
      ask: '¿Qué pasó en la última revisión?',
      heading: 'La última revisión:',
      none: 'No he encontrado ninguna revisión.',
      blank: 'no se anotó nada',
    },
    swarmSigns: {
      ask: '¿Qué colmenas muestran signos de enjambrazón?',
      heading: 'Signos de enjambrazón en la última revisión:',
      none: 'No he encontrado signos de enjambrazón anotados en la última revisión.',
    },
    attention: {
      ask: '¿Qué colmenas necesitan atención?',
      heading: 'Necesitan atención:',
      none: 'No he encontrado nada que necesite atención.',
      lastInspected: '%{reason} (revisada el %{date})',
    },
    queenless: {
      heading: 'Colmenas huérfanas:',
      none: 'No he encontrado ninguna colmena registrada como huérfana.',
    },
    inspectionDue: {
      heading: 'Toca revisión, tras más de %{count} días:',
      none: 'No he encontrado ninguna colmena a la que le toque revisión.',
    },
    tasksDue: {
      ask: '¿Qué tareas hay pendientes esta semana?',
      heading: 'Tareas pendientes %{period}:',
      none: 'No he encontrado tareas pendientes %{period}.',
      late: 'atrasada',
    },
    tasksOverdue: {
      heading: 'Tareas atrasadas:',
      none: 'No he encontrado ninguna tarea atrasada.',
    },
    miteLoad: {
      ask: '¿Cuál es la carga de varroa?',
      heading: 'Los últimos conteos, de mayor a menor:',
      none: 'No he encontrado ningún conteo de varroa.',
      perDay: '%{rate} al día',
    },
    highMites: {
      heading: 'Carga alta en el último conteo:',
      none: 'No he encontrado ninguna colmena cuyo último conteo sea alto.',
    },
    treatments: {
      heading: 'Tratamientos iniciados %{period}:',
      none: 'No he encontrado ningún tratamiento iniciado %{period}.',
    },
    withdrawal: {
      ask: '¿Qué colmenas están en tratamiento o en tiempo de espera?',
      heading: 'Hoy en tratamiento o en tiempo de espera:',
      none: 'No he encontrado ningún tratamiento ni tiempo de espera en curso hoy.',
      through: 'tiempo de espera hasta el %{date} inclusive',
      notRecorded: 'tiempo de espera sin registrar',
    },
    harvest: {
      ask: '¿Cuánta miel he cosechado en los últimos 12 meses?',
      heading: '%{weight} de miel cosechada %{period}:',
      none: 'No he encontrado ninguna cosecha %{period}.',
    },
    feed: {
      ask: '¿Cuánto alimento he dado en los últimos 12 meses?',
      heading: '%{weight} de alimento de todo tipo %{period}:',
      none: 'No he encontrado ninguna alimentación %{period}.',
    },
    queenAges: {
      ask: '¿Qué reinas son las más viejas?',
      heading: 'Reinas actuales, de mayor a menor edad:',
      none: 'No he encontrado ninguna ficha de reina.',
      year: 'reina de %{year}',
    },
    weightChange: {
      ask: '¿Cómo ha cambiado el peso en los últimos 30 días?',
      heading: 'Cambio de peso %{period}:',
      none: 'No he encontrado dos pesos que comparar %{period}.',
      scale: 'en la báscula, sin saltos bruscos',
      byHand: 'entre revisiones',
    },
    weightGain: {
      heading: 'Aumento de peso %{period}, de mayor a menor:',
      none: 'No he encontrado ningún aumento de peso %{period}.',
    },
    weightLoss: {
      heading: 'Pérdida de peso %{period}, de mayor a menor:',
      none: 'No he encontrado ninguna pérdida de peso %{period}.',
    },
    notes: {
      heading: 'Notas con %{sought}:',
      none: 'Ningún registro coincide: no he encontrado notas con %{sought}.',
    },
  },
})
