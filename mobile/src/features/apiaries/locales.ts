import { defineText } from '@/core/i18n'

export const useText = defineText({
  en: {
    add: 'Add apiary',
    new: 'New apiary',
    edit: 'Edit apiary',
    yours: 'Your apiaries',
    addHive: 'Add hive',
    hivesTitle: 'Hives',
    hives: { one: '%{count} hive', other: '%{count} hives' },
    flagged: { one: '%{count} flagged', other: '%{count} flagged' },
    winterRest: 'Winter rest',
    winterRestNotice: 'Winter rest: no inspections fall due here.',
    counts: { attention: 'Need attention', due: 'Due this week', colonies: 'Colonies' },
    empty: {
      title: 'Add your first apiary',
      message: 'An apiary is a place where your hives stand, such as the garden or an orchard.',
    },
    noHives: { title: 'No hives here yet', message: 'Add a hive to start its history.' },
    form: {
      name: 'Name',
      lat: 'Latitude',
      lon: 'Longitude',
      notes: 'Notes',
      winterRest: 'No inspections fall due while this is on.',
    },
    location: {
      use: 'Use my location',
      denied: 'Location is not allowed. You can type or paste the coordinates instead.',
      unavailable: 'The phone could not find its position. Try again, or type the coordinates.',
    },
    delete: {
      action: 'Delete apiary',
      title: 'Delete %{name}?',
      message: 'Its notes and tasks go with it. This cannot be undone.',
      blocked: {
        one: 'This apiary still has a hive. Move or delete it first.',
        other: 'This apiary still has %{count} hives. Move or delete them first.',
      },
    },
  },
  de: {
    add: 'Stand anlegen',
    new: 'Neuer Stand',
    edit: 'Stand bearbeiten',
    yours: 'Deine Bienenstände',
    addHive: 'Neues Volk',
    hivesTitle: 'Völker',
    hives: { one: '%{count} Volk', other: '%{count} Völker' },
    flagged: { one: '%{count} markiert', other: '%{count} markiert' },
    winterRest: 'Winterruhe',
    winterRestNotice: 'Winterruhe: Hier wird keine Durchsicht fällig.',
    counts: { attention: 'Brauchen dich', due: 'Diese Woche', colonies: 'Völker' },
    empty: {
      title: 'Lege deinen ersten Stand an',
      message:
        'Ein Stand ist ein Ort, an dem deine Völker stehen, etwa der Garten oder eine Obstwiese.',
    },
    noHives: {
      title: 'Hier steht noch kein Volk',
      message: 'Lege ein Volk an, um seine Stockkarte zu beginnen.',
    },
    form: {
      name: 'Name',
      lat: 'Breitengrad',
      lon: 'Längengrad',
      notes: 'Notizen',
      winterRest: 'Solange wird keine Durchsicht fällig.',
    },
    location: {
      use: 'Meinen Standort verwenden',
      denied:
        'Der Standort ist nicht freigegeben. Du kannst die Koordinaten eintippen oder einfügen.',
      unavailable:
        'Das Handy findet seinen Standort nicht. Versuche es erneut oder tippe die Koordinaten ein.',
    },
    delete: {
      action: 'Stand löschen',
      title: '%{name} löschen?',
      message: 'Notizen und Aufgaben werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
      blocked: {
        one: 'An diesem Stand steht noch ein Volk. Stelle es erst um oder lösche es.',
        other: 'An diesem Stand stehen noch %{count} Völker. Stelle sie erst um oder lösche sie.',
      },
    },
  },
  fr: {
    add: 'Ajouter un rucher',
    new: 'Nouveau rucher',
    edit: 'Modifier le rucher',
    yours: 'Vos ruchers',
    addHive: 'Ruche',
    hivesTitle: 'Ruches',
    hives: { one: '%{count} ruche', other: '%{count} ruches' },
    flagged: { one: '%{count} signalée', other: '%{count} signalées' },
    winterRest: 'Hivernage',
    winterRestNotice: 'Hivernage : aucune visite n’est attendue ici.',
    counts: { attention: 'À surveiller', due: 'Cette semaine', colonies: 'Colonies' },
    empty: {
      title: 'Ajoutez votre premier rucher',
      message: 'Un rucher est un lieu où se trouvent vos ruches, comme le jardin ou un verger.',
    },
    noHives: {
      title: 'Pas encore de ruche ici',
      message: 'Ajoutez une ruche pour commencer son suivi.',
    },
    form: {
      name: 'Nom',
      lat: 'Latitude',
      lon: 'Longitude',
      notes: 'Notes',
      winterRest: 'Aucune visite n’est attendue pendant ce temps.',
    },
    location: {
      use: 'Utiliser ma position',
      denied: 'La localisation n’est pas autorisée. Vous pouvez saisir ou coller les coordonnées.',
      unavailable:
        'Le téléphone ne trouve pas sa position. Réessayez ou saisissez les coordonnées.',
    },
    delete: {
      action: 'Supprimer le rucher',
      title: 'Supprimer %{name} ?',
      message: 'Ses notes et ses tâches seront aussi supprimées. C’est irréversible.',
      blocked: {
        one: 'Ce rucher a encore une ruche. Déplacez-la ou supprimez-la d’abord.',
        other: 'Ce rucher a encore %{count} ruches. Déplacez-les ou supprimez-les d’abord.',
      },
    },
  },
  es: {
    add: 'Añadir colmenar',
    new: 'Nuevo colmenar',
    edit: 'Editar colmenar',
    yours: 'Tus colmenares',
    addHive: 'Colmena',
    hivesTitle: 'Colmenas',
    hives: { one: '%{count} colmena', other: '%{count} colmenas' },
    flagged: { one: '%{count} marcada', other: '%{count} marcadas' },
    winterRest: 'Invernada',
    winterRestNotice: 'Invernada: aquí no toca ninguna revisión.',
    counts: { attention: 'Por atender', due: 'Esta semana', colonies: 'Colonias' },
    empty: {
      title: 'Añade tu primer colmenar',
      message: 'Un colmenar es el lugar donde están tus colmenas, como el jardín o un huerto.',
    },
    noHives: {
      title: 'Aún no hay colmenas aquí',
      message: 'Añade una colmena para empezar su historial.',
    },
    form: {
      name: 'Nombre',
      lat: 'Latitud',
      lon: 'Longitud',
      notes: 'Notas',
      winterRest: 'Mientras tanto no toca ninguna revisión.',
    },
    location: {
      use: 'Usar mi ubicación',
      denied: 'La ubicación no está permitida. Puedes escribir o pegar las coordenadas.',
      unavailable: 'El teléfono no encuentra su posición. Reinténtalo o escribe las coordenadas.',
    },
    delete: {
      action: 'Eliminar colmenar',
      title: '¿Eliminar %{name}?',
      message: 'También se eliminarán sus notas y tareas. No se puede deshacer.',
      blocked: {
        one: 'Este colmenar aún tiene una colmena. Trasládala o elimínala primero.',
        other: 'Este colmenar aún tiene %{count} colmenas. Trasládalas o elimínalas primero.',
      },
    },
  },
})
