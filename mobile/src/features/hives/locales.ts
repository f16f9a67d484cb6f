import { defineText } from '@/core/i18n'

export const useText = defineText({
  en: {
    add: 'Add hive',
    new: 'New hive',
    edit: 'Edit hive',
    setFlag: 'Set flag',
    search: 'Search',
    searchByName: 'Search by name',
    all: 'All %{count}',
    needAttention: 'Need attention %{count}',
    needsAttention: 'Needs attention',
    queenNotRecorded: 'Queen not recorded',
    sort: { name: 'By name', lastInspection: 'By last inspection' },
    tab: {
      timeline: 'Timeline',
      queen: 'Queen & Colony',
      monitoring: 'Monitoring',
      tasks: 'Tasks',
    },
    reason: {
      queenless: 'The colony has no queen',
      chargedCells: 'Charged queen cells on %{date}',
      overdueTask: 'A task is overdue',
      inspectionDue: 'No inspection for %{count} days',
    },
    empty: {
      title: 'No hives yet',
      message: 'Add a hive, and it shows here with whatever needs your attention.',
    },
    noMatch: {
      title: 'No hive matches',
      message: 'Nothing fits this search or these filters.',
      action: 'Show all hives',
    },
    needsApiary: {
      title: 'A hive needs a place to stand',
      message: 'Add an apiary first.',
      action: 'Add apiary',
    },
    filter: {
      title: 'Filters',
      allApiaries: 'All apiaries',
      flag: 'Flag',
      notInspected: 'Not inspected in more than (days)',
      overdueTask: 'Has overdue task',
      clear: 'Clear filters',
      active: { one: '%{count} filter', other: '%{count} filters' },
      show: { one: 'Show %{count} hive', other: 'Show %{count} hives' },
    },
    form: {
      name: 'Name',
      type: 'Hive type',
      origin: 'Colony origin',
      established: 'Established',
      status: 'Status',
      needsQueen:
        'Its last queen has ended. Choose Queenless, then add a queen under Queen & Colony.',
    },
    delete: {
      action: 'Delete hive',
      title: 'Delete %{name}?',
      message:
        'Its inspections, events, queens, mite counts, tasks and photos go with it. This cannot be undone.',
    },
    keep: {
      title: 'Keep its medicine records?',
      dead: 'Mark as dead',
      sold: 'Mark as sold',
      delete: 'Delete anyway',
      message: {
        one: 'This hive has a treatment from the last five years, which the law may ask you to keep. A dead or sold hive keeps its history and leaves your counts.',
        other:
          'This hive has %{count} treatments from the last five years, which the law may ask you to keep. A dead or sold hive keeps its history and leaves your counts.',
      },
    },
  },
  de: {
    add: 'Volk anlegen',
    new: 'Neues Volk',
    edit: 'Volk bearbeiten',
    setFlag: 'Markieren',
    search: 'Suchen',
    searchByName: 'Nach Namen suchen',
    all: 'Alle %{count}',
    needAttention: 'Brauchen dich %{count}',
    needsAttention: 'Braucht dich',
    queenNotRecorded: 'Königin nicht erfasst',
    sort: { name: 'Nach Name', lastInspection: 'Nach Durchsicht' },
    tab: {
      timeline: 'Verlauf',
      queen: 'Königin & Volk',
      monitoring: 'Messwerte',
      tasks: 'Aufgaben',
    },
    reason: {
      queenless: 'Das Volk hat keine Königin',
      chargedCells: 'Bestiftete Schwarmzellen am %{date}',
      overdueTask: 'Eine Aufgabe ist überfällig',
      inspectionDue: 'Seit %{count} Tagen keine Durchsicht',
    },
    empty: {
      title: 'Noch keine Völker',
      message: 'Lege ein Volk an. Hier siehst du dann, wo du gebraucht wirst.',
    },
    noMatch: {
      title: 'Kein Volk passt',
      message: 'Zu dieser Suche oder diesen Filtern gibt es nichts.',
      action: 'Alle Völker zeigen',
    },
    needsApiary: {
      title: 'Ein Volk braucht einen Platz',
      message: 'Lege zuerst einen Stand an.',
      action: 'Stand anlegen',
    },
    filter: {
      title: 'Filter',
      allApiaries: 'Alle Stände',
      flag: 'Markierung',
      notInspected: 'Ohne Durchsicht seit mehr als (Tage)',
      overdueTask: 'Mit überfälliger Aufgabe',
      clear: 'Zurücksetzen',
      active: { one: '%{count} Filter', other: '%{count} Filter' },
      show: { one: '%{count} Volk zeigen', other: '%{count} Völker zeigen' },
    },
    form: {
      name: 'Name',
      type: 'Beutentyp',
      origin: 'Herkunft des Volks',
      established: 'Besteht seit',
      status: 'Status',
      needsQueen:
        'Die letzte Königin ist nicht mehr da. Wähle Weisellos und trage unter Königin & Volk eine neue ein.',
    },
    delete: {
      action: 'Volk löschen',
      title: '%{name} löschen?',
      message:
        'Durchsichten, Ereignisse, Königinnen, Milbenzählungen, Aufgaben und Fotos werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
    },
    keep: {
      title: 'Bestandsbuch erhalten?',
      dead: 'Als eingegangen führen',
      sold: 'Als verkauft führen',
      delete: 'Trotzdem löschen',
      message: {
        one: 'Dieses Volk hat eine Behandlung aus den letzten fünf Jahren, die du womöglich nachweisen musst. Ein eingegangenes oder verkauftes Volk behält seinen Verlauf und zählt nicht mehr mit.',
        other:
          'Dieses Volk hat %{count} Behandlungen aus den letzten fünf Jahren, die du womöglich nachweisen musst. Ein eingegangenes oder verkauftes Volk behält seinen Verlauf und zählt nicht mehr mit.',
      },
    },
  },
  fr: {
    add: 'Ajouter une ruche',
    new: 'Nouvelle ruche',
    edit: 'Modifier la ruche',
    setFlag: 'Poser un repère',
    search: 'Rechercher',
    searchByName: 'Rechercher par nom',
    all: 'Toutes %{count}',
    needAttention: 'À surveiller %{count}',
    needsAttention: 'À surveiller',
    queenNotRecorded: 'Reine non renseignée',
    sort: { name: 'Par nom', lastInspection: 'Par dernière visite' },
    tab: {
      timeline: 'Historique',
      queen: 'Reine et colonie',
      monitoring: 'Mesures',
      tasks: 'Tâches',
    },
    reason: {
      queenless: 'La colonie n’a pas de reine',
      chargedCells: 'Cellules royales occupées le %{date}',
      overdueTask: 'Une tâche est en retard',
      inspectionDue: 'Aucune visite depuis %{count} jours',
    },
    empty: {
      title: 'Pas encore de ruche',
      message: 'Ajoutez une ruche : elle apparaîtra ici avec ce qui demande votre attention.',
    },
    noMatch: {
      title: 'Aucune ruche ne correspond',
      message: 'Rien ne répond à cette recherche ou à ces filtres.',
      action: 'Voir toutes les ruches',
    },
    needsApiary: {
      title: 'Il faut un emplacement à la ruche',
      message: 'Ajoutez d’abord un rucher.',
      action: 'Ajouter un rucher',
    },
    filter: {
      title: 'Filtres',
      allApiaries: 'Tous les ruchers',
      flag: 'Repère',
      notInspected: 'Sans visite depuis plus de (jours)',
      overdueTask: 'Avec une tâche en retard',
      clear: 'Réinitialiser',
      active: { one: '%{count} filtre', other: '%{count} filtres' },
      show: { one: 'Voir %{count} ruche', other: 'Voir %{count} ruches' },
    },
    form: {
      name: 'Nom',
      type: 'Type de ruche',
      origin: 'Origine de la colonie',
      established: 'Installée le',
      status: 'État',
      needsQueen:
        'Sa dernière reine n’est plus là. Choisissez Orpheline, puis ajoutez une reine dans Reine et colonie.',
    },
    delete: {
      action: 'Supprimer la ruche',
      title: 'Supprimer %{name} ?',
      message:
        'Ses visites, événements, reines, comptages, tâches et photos seront aussi supprimés. C’est irréversible.',
    },
    keep: {
      title: 'Garder son registre de soins ?',
      dead: 'Marquer comme morte',
      sold: 'Marquer comme vendue',
      delete: 'Supprimer quand même',
      message: {
        one: 'Cette ruche a un traitement de moins de cinq ans, que la loi peut vous demander de conserver. Une ruche morte ou vendue garde son historique et n’est plus comptée.',
        other:
          'Cette ruche a %{count} traitements de moins de cinq ans, que la loi peut vous demander de conserver. Une ruche morte ou vendue garde son historique et n’est plus comptée.',
      },
    },
  },
  es: {
    add: 'Añadir colmena',
    new: 'Nueva colmena',
    edit: 'Editar colmena',
    setFlag: 'Poner marca',
    search: 'Buscar',
    searchByName: 'Buscar por nombre',
    all: 'Todas %{count}',
    needAttention: 'Por atender %{count}',
    needsAttention: 'Necesita atención',
    queenNotRecorded: 'Reina sin registrar',
    sort: { name: 'Por nombre', lastInspection: 'Por última revisión' },
    tab: {
      timeline: 'Historial',
      queen: 'Reina y colonia',
      monitoring: 'Mediciones',
      tasks: 'Tareas',
    },
    reason: {
      queenless: 'La colonia no tiene reina',
      chargedCells: 'Realeras con cría el %{date}',
      overdueTask: 'Hay una tarea atrasada',
      inspectionDue: '%{count} días sin revisión',
    },
    empty: {
      title: 'Aún no hay colmenas',
      message: 'Añade una colmena y aparecerá aquí con lo que necesite tu atención.',
    },
    noMatch: {
      title: 'Ninguna colmena coincide',
      message: 'Nada encaja con esta búsqueda o estos filtros.',
      action: 'Ver todas las colmenas',
    },
    needsApiary: {
      title: 'Una colmena necesita un lugar',
      message: 'Añade primero un colmenar.',
      action: 'Añadir colmenar',
    },
    filter: {
      title: 'Filtros',
      allApiaries: 'Todos los colmenares',
      flag: 'Marca',
      notInspected: 'Sin revisar desde hace más de (días)',
      overdueTask: 'Con tarea atrasada',
      clear: 'Quitar filtros',
      active: { one: '%{count} filtro', other: '%{count} filtros' },
      show: { one: 'Ver %{count} colmena', other: 'Ver %{count} colmenas' },
    },
    form: {
      name: 'Nombre',
      type: 'Tipo de colmena',
      origin: 'Origen de la colonia',
      established: 'Instalada el',
      status: 'Estado',
      needsQueen:
        'Su última reina ya no está. Elige Huérfana y añade una reina en Reina y colonia.',
    },
    delete: {
      action: 'Eliminar colmena',
      title: '¿Eliminar %{name}?',
      message:
        'También se eliminarán sus revisiones, eventos, reinas, conteos, tareas y fotos. No se puede deshacer.',
    },
    keep: {
      title: '¿Conservar sus tratamientos?',
      dead: 'Marcar como muerta',
      sold: 'Marcar como vendida',
      delete: 'Eliminar de todos modos',
      message: {
        one: 'Esta colmena tiene un tratamiento de los últimos cinco años, que la ley puede exigirte conservar. Una colmena muerta o vendida mantiene su historial y deja de contarse.',
        other:
          'Esta colmena tiene %{count} tratamientos de los últimos cinco años, que la ley puede exigirte conservar. Una colmena muerta o vendida mantiene su historial y deja de contarse.',
      },
    },
  },
})
