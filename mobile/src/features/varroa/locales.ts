import { defineText } from '@/core/i18n'

export const useText = defineText({
  en: {
    pulled: 'Board taken out',
    days: 'Drop days',
    total: 'Mites',
    photos: 'Photos of the board',
    perDay: '%{rate} mites a day',
    marked: { one: '%{count} mite marked', other: '%{count} mites marked' },
    proposal: 'This is a proposal. Specks can pass for mites, so look them over before you save.',
    duringTreatment: 'Counted during a treatment, when far more mites fall than usual.',
    noBoard: 'No board detected — retake in even light',
    tooManyMarks: 'A count holds at most %{count} marks. Remove a photo and type the total.',
    guide: {
      title: 'One photo for each quarter',
      message:
        'From close above, in even light. The photos are added up. You can also just type the number of mites.',
    },
    photo: {
      uncounted: 'No mites marked',
      find: 'Find mites',
      mark: 'Mark by hand',
      correct: 'Correct the marks',
      open: 'Open the photo',
      remove: 'Remove photo',
      removeQuestion: 'Remove this photo and its marks?',
      missing: 'This photo is not on this phone yet.',
    },
    marker: {
      zoomIn: 'Zoom in',
      zoomOut: 'Zoom out',
      hint: 'Tap a mite to mark it, or a ring to remove it.',
    },
    review: {
      title: 'Are these mites?',
      hint: 'A mite is a smooth, red-brown oval. Tap anything else. The least certain come first.',
      mite: 'Mite %{number}',
      open: { one: 'Review %{count} mite', other: 'Review %{count} mites' },
      confirm: { one: 'Confirm %{count} mite', other: 'Confirm %{count} mites' },
    },
    high: {
      flag: 'Set a red flag',
      task: 'Add a task for tomorrow',
      flagNote: 'High mite drop',
      taskTitle: 'Decide on a varroa treatment',
    },
    history: {
      title: 'Mite drop · 12 months',
      series: 'Mites a day',
      add: 'Count mites',
      empty:
        'No count in the last year. Slide a board under the hive for a few days, then count what fell.',
    },
    delete: {
      action: 'Delete count',
      title: 'Delete this mite count?',
      message: 'Its photos go with it. This cannot be undone.',
    },
  },
  de: {
    pulled: 'Einlage gezogen',
    days: 'Tage',
    total: 'Milben',
    photos: 'Fotos der Bodeneinlage',
    perDay: '%{rate} Milben pro Tag',
    marked: { one: '%{count} Milbe markiert', other: '%{count} Milben markiert' },
    proposal:
      'Das ist ein Vorschlag. Gemüll kann wie Milben aussehen, prüfe sie also vor dem Speichern.',
    duringTreatment: 'Während einer Behandlung gezählt. Dann fallen weit mehr Milben als sonst.',
    noBoard: 'Keine Einlage erkannt – bitte bei gleichmäßigem Licht neu aufnehmen',
    tooManyMarks:
      'Eine Zählung fasst höchstens %{count} Markierungen. Entferne ein Foto und tippe die Summe ein.',
    guide: {
      title: 'Ein Foto je Viertel',
      message:
        'Nah von oben, bei gleichmäßigem Licht. Die Fotos werden addiert. Du kannst die Zahl der Milben auch eintippen.',
    },
    photo: {
      uncounted: 'Keine Milben markiert',
      find: 'Milben suchen',
      mark: 'Selbst markieren',
      correct: 'Korrigieren',
      open: 'Foto öffnen',
      remove: 'Foto entfernen',
      removeQuestion: 'Dieses Foto samt Markierungen entfernen?',
      missing: 'Dieses Foto ist noch nicht auf diesem Handy.',
    },
    marker: {
      zoomIn: 'Vergrößern',
      zoomOut: 'Verkleinern',
      hint: 'Tippe auf eine Milbe, um sie zu markieren, oder auf einen Ring, um ihn zu entfernen.',
    },
    review: {
      title: 'Sind das Milben?',
      hint: 'Eine Milbe ist ein glattes, rotbraunes Oval. Tippe auf alles andere. Die unsichersten stehen vorn.',
      mite: 'Milbe %{number}',
      open: { one: '%{count} Milbe prüfen', other: '%{count} Milben prüfen' },
      confirm: { one: '%{count} Milbe bestätigen', other: '%{count} Milben bestätigen' },
    },
    high: {
      flag: 'Rot markieren',
      task: 'Aufgabe für morgen anlegen',
      flagNote: 'Hoher Milbenfall',
      taskTitle: 'Über eine Varroabehandlung entscheiden',
    },
    history: {
      title: 'Milbenfall · 12 Monate',
      series: 'Milben pro Tag',
      add: 'Milben zählen',
      empty:
        'Keine Zählung im letzten Jahr. Schiebe für ein paar Tage die Bodeneinlage ein und zähle, was gefallen ist.',
    },
    delete: {
      action: 'Zählung löschen',
      title: 'Diese Milbenzählung löschen?',
      message: 'Ihre Fotos werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
    },
  },
  fr: {
    pulled: 'Lange retiré',
    days: 'Jours de pose',
    total: 'Varroas',
    photos: 'Photos du lange',
    perDay: '%{rate} varroas par jour',
    marked: { one: '%{count} varroa marqué', other: '%{count} varroas marqués' },
    proposal:
      'C’est une proposition. Des débris peuvent passer pour des varroas : vérifiez avant d’enregistrer.',
    duringTreatment:
      'Compté pendant un traitement, quand il tombe bien plus de varroas que d’habitude.',
    noBoard: 'Aucun lange détecté — reprenez la photo sous une lumière uniforme',
    tooManyMarks:
      'Un comptage contient au plus %{count} marques. Retirez une photo et saisissez le total.',
    guide: {
      title: 'Une photo par quart',
      message:
        'De près, à la verticale, sous une lumière uniforme. Les photos s’additionnent. Vous pouvez aussi saisir le nombre.',
    },
    photo: {
      uncounted: 'Aucun varroa marqué',
      find: 'Chercher les varroas',
      mark: 'Marquer à la main',
      correct: 'Corriger les marques',
      open: 'Ouvrir la photo',
      remove: 'Retirer la photo',
      removeQuestion: 'Retirer cette photo et ses marques ?',
      missing: 'Cette photo n’est pas encore sur ce téléphone.',
    },
    marker: {
      zoomIn: 'Agrandir',
      zoomOut: 'Réduire',
      hint: 'Touchez un varroa pour le marquer, ou un cercle pour le retirer.',
    },
    review: {
      title: 'Sont-ce des varroas ?',
      hint: 'Un varroa est un ovale lisse, brun-rouge. Touchez tout le reste. Les moins sûrs viennent en premier.',
      mite: 'Varroa %{number}',
      open: { one: 'Vérifier %{count} varroa', other: 'Vérifier %{count} varroas' },
      confirm: { one: 'Confirmer %{count} varroa', other: 'Confirmer %{count} varroas' },
    },
    high: {
      flag: 'Poser un repère rouge',
      task: 'Ajouter une tâche pour demain',
      flagNote: 'Forte chute de varroas',
      taskTitle: 'Décider d’un traitement contre le varroa',
    },
    history: {
      title: 'Chute de varroas · 12 mois',
      series: 'Varroas par jour',
      add: 'Compter les varroas',
      empty:
        'Aucun comptage depuis un an. Glissez un lange sous la ruche quelques jours, puis comptez ce qui est tombé.',
    },
    delete: {
      action: 'Supprimer le comptage',
      title: 'Supprimer ce comptage ?',
      message: 'Ses photos seront aussi supprimées. C’est irréversible.',
    },
  },
  es: {
    pulled: 'Bandeja retirada',
    days: 'Días de caída',
    total: 'Ácaros',
    photos: 'Fotos de la bandeja',
    perDay: '%{rate} ácaros al día',
    marked: { one: '%{count} ácaro marcado', other: '%{count} ácaros marcados' },
    proposal:
      'Es una propuesta. Los restos pueden parecer ácaros, así que revísalos antes de guardar.',
    duringTreatment: 'Contado durante un tratamiento, cuando caen muchos más ácaros de lo normal.',
    noBoard: 'No se detecta la bandeja — repite la foto con luz uniforme',
    tooManyMarks:
      'Un conteo admite como máximo %{count} marcas. Quita una foto y escribe el total.',
    guide: {
      title: 'Una foto de cada cuarto',
      message:
        'De cerca, desde arriba y con luz uniforme. Las fotos se suman. También puedes escribir el número de ácaros.',
    },
    photo: {
      uncounted: 'Ningún ácaro marcado',
      find: 'Buscar ácaros',
      mark: 'Marcar a mano',
      correct: 'Corregir las marcas',
      open: 'Abrir la foto',
      remove: 'Quitar foto',
      removeQuestion: '¿Quitar esta foto y sus marcas?',
      missing: 'Esta foto aún no está en este teléfono.',
    },
    marker: {
      zoomIn: 'Acercar',
      zoomOut: 'Alejar',
      hint: 'Toca un ácaro para marcarlo, o un círculo para quitarlo.',
    },
    review: {
      title: '¿Son ácaros?',
      hint: 'Un ácaro es un óvalo liso, marrón rojizo. Toca todo lo demás. Los menos seguros van primero.',
      mite: 'Ácaro %{number}',
      open: { one: 'Revisar %{count} ácaro', other: 'Revisar %{count} ácaros' },
      confirm: { one: 'Confirmar %{count} ácaro', other: 'Confirmar %{count} ácaros' },
    },
    high: {
      flag: 'Poner marca roja',
      task: 'Añadir una tarea para mañana',
      flagNote: 'Caída alta de varroa',
      taskTitle: 'Decidir un tratamiento contra la varroa',
    },
    history: {
      title: 'Caída de varroa · 12 meses',
      series: 'Ácaros al día',
      add: 'Contar ácaros',
      empty:
        'Ningún conteo en el último año. Pon una bandeja bajo la colmena unos días y cuenta lo que haya caído.',
    },
    delete: {
      action: 'Eliminar conteo',
      title: '¿Eliminar este conteo?',
      message: 'También se eliminarán sus fotos. No se puede deshacer.',
    },
  },
})
