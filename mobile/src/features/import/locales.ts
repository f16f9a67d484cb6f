import { defineText } from '@/core/i18n'

export const useText = defineText({
  en: {
    title: 'Import',
    intro: 'Bring your history with you. You see what will be added before anything is saved.',
    sheet: {
      title: 'A spreadsheet',
      detail:
        'Hives, inspections, treatments, feedings or harvests, saved as “CSV UTF-8”, with column names such as Hive and Date',
    },
    archive: {
      title: 'A Broodbook archive',
      detail: 'The zip file of an export. It brings back what is missing and leaves the rest alone',
    },
    choose: 'Choose a file',
    another: 'Import another file',
    waiting: 'The file leaves a question open. Answer it to see what will be added.',
    columns: {
      title: 'Columns and units',
      kind: 'The file holds',
      unit: 'Unit in the file',
      litres: 'litres',
      absent: 'Not in the file',
      unnamed: 'Column %{number}',
      unread: {
        one: 'This column is not imported: %{names}',
        other: 'These columns are not imported: %{names}',
      },
    },
    apiary: { label: 'Apiary of rows that name none', byName: 'Find each hive by its name' },
    strays: 'Imported hives',
    willAdd: 'Will be added',
    nothingNew: 'Nothing to add',
    newHives: 'New hives',
    newApiaries: 'New apiaries',
    alreadyThere: { title: 'Already in your journal', detail: 'These stay as they are' },
    leftOut: {
      title: 'Rows left out',
      detail: 'Correct the file and import it again. Nothing is added twice.',
    },
    sample: 'How line %{line} was read',
    add: 'Import',
    addRows: { one: 'Import %{count} row', other: 'Import %{count} rows' },
    addGoodRows: { one: 'Import %{count} good row', other: 'Import %{count} good rows' },
    restore: 'Restore',
    adding: 'Adding to your journal…',
    nothingAdded: 'Nothing was added.',
    neverSynced:
      'This phone has not finished its first sync. If these records are in your account already, wait for it, or you will have them twice.',
    photos: 'Photos',
    type: {
      apiary: 'Apiaries',
      hive: 'Hives',
      queen: 'Queens',
      queenObservation: 'Queen observations',
      inspection: 'Inspections',
      event: 'Events',
      varroaCount: 'Mite counts',
      task: 'Tasks',
      chatMessage: 'Chat messages',
    },
    done: {
      title: { one: '%{count} record added', other: '%{count} records added' },
      message: 'Everything is on this phone now, and syncs when there is a signal.',
      action: 'Go to apiaries',
    },
    unreadable: {
      foreign:
        'This is neither a CSV file nor a Broodbook archive. In your spreadsheet, choose Save As and then “CSV UTF-8”.',
      damaged:
        'This archive is damaged or incomplete. Copy it to this phone again, or use another export.',
      newer: 'A newer Broodbook made this archive. Update the app, then import it again.',
      tooLarge:
        'This archive unpacks to more than the app can take: over %{megabytes} MB of records, or oversized photos.',
    },
  },
  de: {
    title: 'Importieren',
    intro:
      'Nimm deine bisherigen Aufzeichnungen mit. Du siehst, was hinzukommt, bevor etwas gespeichert wird.',
    sheet: {
      title: 'Eine Tabelle',
      detail:
        'Völker, Durchsichten, Behandlungen, Fütterungen oder Ernten, gespeichert als „CSV UTF-8“, mit Spaltennamen wie Volk und Datum',
    },
    archive: {
      title: 'Ein Broodbook-Archiv',
      detail:
        'Die Zip-Datei eines Exports. Sie holt zurück, was fehlt, und lässt den Rest, wie er ist',
    },
    choose: 'Datei wählen',
    another: 'Weitere Datei importieren',
    waiting: 'Die Datei lässt eine Frage offen. Beantworte sie, um zu sehen, was hinzukommt.',
    columns: {
      title: 'Spalten und Einheiten',
      kind: 'Die Datei enthält',
      unit: 'Einheit in der Datei',
      litres: 'Liter',
      absent: 'Nicht in der Datei',
      unnamed: 'Spalte %{number}',
      unread: {
        one: 'Diese Spalte wird nicht importiert: %{names}',
        other: 'Diese Spalten werden nicht importiert: %{names}',
      },
    },
    apiary: { label: 'Bienenstand für Zeilen ohne Angabe', byName: 'Volk am Namen erkennen' },
    strays: 'Importierte Völker',
    willAdd: 'Kommt hinzu',
    nothingNew: 'Nichts Neues',
    newHives: 'Neue Völker',
    newApiaries: 'Neue Bienenstände',
    alreadyThere: { title: 'Schon vorhanden', detail: 'Daran ändert sich nichts' },
    leftOut: {
      title: 'Ausgelassene Zeilen',
      detail: 'Korrigiere die Datei und importiere sie erneut. Nichts kommt doppelt hinzu.',
    },
    sample: 'So wurde Zeile %{line} gelesen',
    add: 'Importieren',
    addRows: { one: '%{count} Zeile importieren', other: '%{count} Zeilen importieren' },
    addGoodRows: {
      one: 'Nur %{count} Zeile importieren',
      other: 'Nur %{count} Zeilen importieren',
    },
    restore: 'Wiederherstellen',
    adding: 'Wird hinzugefügt…',
    nothingAdded: 'Es wurde nichts hinzugefügt.',
    neverSynced:
      'Dieses Handy hat noch nicht vollständig synchronisiert. Sind diese Einträge schon in deinem Konto, warte ab, sonst hast du sie doppelt.',
    photos: 'Fotos',
    type: {
      apiary: 'Bienenstände',
      hive: 'Völker',
      queen: 'Königinnen',
      queenObservation: 'Beobachtungen zu Königinnen',
      inspection: 'Durchsichten',
      event: 'Ereignisse',
      varroaCount: 'Milbenzählungen',
      task: 'Aufgaben',
      chatMessage: 'Chatnachrichten',
    },
    done: {
      title: { one: '%{count} Eintrag hinzugefügt', other: '%{count} Einträge hinzugefügt' },
      message: 'Alles ist jetzt auf diesem Handy und wird synchronisiert, sobald du Netz hast.',
      action: 'Zu den Bienenständen',
    },
    unreadable: {
      foreign:
        'Das ist weder eine CSV-Datei noch ein Broodbook-Archiv. Wähle in deiner Tabelle „Speichern unter“ und dann „CSV UTF-8“.',
      damaged:
        'Dieses Archiv ist beschädigt oder unvollständig. Kopiere es noch einmal auf dieses Handy oder nimm einen anderen Export.',
      newer:
        'Dieses Archiv stammt aus einem neueren Broodbook. Aktualisiere die App und importiere es dann erneut.',
      tooLarge:
        'Dieses Archiv ist entpackt zu groß für die App: über %{megabytes} MB an Einträgen oder übergroße Fotos.',
    },
  },
  fr: {
    title: 'Importer',
    intro: 'Emportez votre historique. Vous voyez ce qui sera ajouté avant tout enregistrement.',
    sheet: {
      title: 'Un tableau',
      detail:
        'Ruches, visites, traitements, nourrissements ou récoltes, au format « CSV UTF-8 », avec des noms de colonnes comme Ruche et Date',
    },
    archive: {
      title: 'Une archive Broodbook',
      detail: 'Le fichier zip d’un export. Il rétablit ce qui manque sans toucher au reste',
    },
    choose: 'Choisir un fichier',
    another: 'Importer un autre fichier',
    waiting: 'Le fichier laisse une question ouverte. Répondez-y pour voir ce qui sera ajouté.',
    columns: {
      title: 'Colonnes et unités',
      kind: 'Le fichier contient',
      unit: 'Unité du fichier',
      litres: 'litres',
      absent: 'Absent du fichier',
      unnamed: 'Colonne %{number}',
      unread: {
        one: 'Cette colonne n’est pas importée : %{names}',
        other: 'Ces colonnes ne sont pas importées : %{names}',
      },
    },
    apiary: { label: 'Rucher des lignes qui n’en ont pas', byName: 'Trouver la ruche par son nom' },
    strays: 'Ruches importées',
    willAdd: 'Sera ajouté',
    nothingNew: 'Rien à ajouter',
    newHives: 'Nouvelles ruches',
    newApiaries: 'Nouveaux ruchers',
    alreadyThere: { title: 'Déjà dans votre journal', detail: 'Rien n’y est modifié' },
    leftOut: {
      title: 'Lignes écartées',
      detail: 'Corrigez le fichier et importez-le de nouveau. Rien n’est ajouté deux fois.',
    },
    sample: 'Lecture de la ligne %{line}',
    add: 'Importer',
    addRows: { one: 'Importer %{count} ligne', other: 'Importer %{count} lignes' },
    addGoodRows: {
      one: 'Importer %{count} ligne valide',
      other: 'Importer %{count} lignes valides',
    },
    restore: 'Restaurer',
    adding: 'Ajout à votre journal…',
    nothingAdded: 'Rien n’a été ajouté.',
    neverSynced:
      'Ce téléphone n’a pas fini sa première synchronisation. Si ces fiches sont déjà dans votre compte, attendez-la pour ne pas les avoir en double.',
    photos: 'Photos',
    type: {
      apiary: 'Ruchers',
      hive: 'Ruches',
      queen: 'Reines',
      queenObservation: 'Observations des reines',
      inspection: 'Visites',
      event: 'Événements',
      varroaCount: 'Comptages varroa',
      task: 'Tâches',
      chatMessage: 'Messages',
    },
    done: {
      title: { one: '%{count} fiche ajoutée', other: '%{count} fiches ajoutées' },
      message: 'Tout est sur ce téléphone et sera synchronisé dès qu’il y aura du réseau.',
      action: 'Voir les ruchers',
    },
    unreadable: {
      foreign:
        'Ce n’est ni un fichier CSV ni une archive Broodbook. Dans votre tableur, choisissez Enregistrer sous, puis « CSV UTF-8 ».',
      damaged:
        'Cette archive est endommagée ou incomplète. Recopiez-la sur ce téléphone ou utilisez un autre export.',
      newer:
        'Cette archive vient d’une version plus récente de Broodbook. Mettez l’application à jour, puis réessayez.',
      tooLarge:
        'Une fois décompressée, cette archive est trop grosse : plus de %{megabytes} Mo de fiches, ou des photos démesurées.',
    },
  },
  es: {
    title: 'Importar',
    intro: 'Trae tu historial. Verás lo que se va a añadir antes de guardar nada.',
    sheet: {
      title: 'Una hoja de cálculo',
      detail:
        'Colmenas, revisiones, tratamientos, alimentaciones o cosechas, en formato «CSV UTF-8», con columnas como Colmena y Fecha',
    },
    archive: {
      title: 'Un archivo de Broodbook',
      detail: 'El zip de una exportación. Recupera lo que falta y no toca lo demás',
    },
    choose: 'Elegir un archivo',
    another: 'Importar otro archivo',
    waiting: 'El archivo deja una pregunta abierta. Respóndela para ver lo que se añadirá.',
    columns: {
      title: 'Columnas y unidades',
      kind: 'El archivo contiene',
      unit: 'Unidad del archivo',
      litres: 'litros',
      absent: 'No está en el archivo',
      unnamed: 'Columna %{number}',
      unread: {
        one: 'Esta columna no se importa: %{names}',
        other: 'Estas columnas no se importan: %{names}',
      },
    },
    apiary: {
      label: 'Colmenar de las filas que no lo indican',
      byName: 'Buscar la colmena por su nombre',
    },
    strays: 'Colmenas importadas',
    willAdd: 'Se añadirá',
    nothingNew: 'Nada que añadir',
    newHives: 'Colmenas nuevas',
    newApiaries: 'Colmenares nuevos',
    alreadyThere: { title: 'Ya en tu diario', detail: 'Se quedan como están' },
    leftOut: {
      title: 'Filas omitidas',
      detail: 'Corrige el archivo y vuelve a importarlo. Nada se añade dos veces.',
    },
    sample: 'Así se leyó la línea %{line}',
    add: 'Importar',
    addRows: { one: 'Importar %{count} fila', other: 'Importar %{count} filas' },
    addGoodRows: { one: 'Importar %{count} fila válida', other: 'Importar %{count} filas válidas' },
    restore: 'Restaurar',
    adding: 'Añadiendo a tu diario…',
    nothingAdded: 'No se ha añadido nada.',
    neverSynced:
      'Este teléfono no ha terminado su primera sincronización. Si estos registros ya están en tu cuenta, espera o los tendrás duplicados.',
    photos: 'Fotos',
    type: {
      apiary: 'Colmenares',
      hive: 'Colmenas',
      queen: 'Reinas',
      queenObservation: 'Observaciones de reinas',
      inspection: 'Revisiones',
      event: 'Eventos',
      varroaCount: 'Conteos de varroa',
      task: 'Tareas',
      chatMessage: 'Mensajes',
    },
    done: {
      title: { one: '%{count} registro añadido', other: '%{count} registros añadidos' },
      message: 'Todo está ya en este teléfono y se sincronizará cuando haya cobertura.',
      action: 'Ir a los colmenares',
    },
    unreadable: {
      foreign:
        'Esto no es un CSV ni un archivo de Broodbook. En tu hoja de cálculo, elige Guardar como y luego «CSV UTF-8».',
      damaged:
        'Este archivo está dañado o incompleto. Cópialo de nuevo a este teléfono o usa otra exportación.',
      newer:
        'Este archivo es de una versión más reciente de Broodbook. Actualiza la app y vuelve a importarlo.',
      tooLarge:
        'Descomprimido, este archivo es demasiado grande: más de %{megabytes} MB de registros o fotos desmesuradas.',
    },
  },
})
