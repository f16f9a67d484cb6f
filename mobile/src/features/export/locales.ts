import { defineText } from '@/core/i18n'

export const useText = defineText({
  en: {
    title: 'Export everything',
    intro:
      'Your whole journal goes into one zip file, to keep wherever you like. It needs no signal.',
    sheets: { title: 'Spreadsheets', detail: 'A CSV file for each kind of record' },
    backup: {
      title: 'A copy to restore from',
      detail: 'Import the zip to bring back what was deleted, or to fill a new account',
    },
    withPhotos: { title: 'Include photos', detail: 'Makes the file much larger' },
    export: 'Export and share',
    packing: 'Packing your journal…',
    records: { one: '%{count} record', other: '%{count} records' },
    photos: { one: '%{count} photo', other: '%{count} photos' },
    done: 'The archive holds %{records} and %{photos}.',
    missing:
      'These records have photos that are not on this phone. Open them with a signal, then export again.',
    leftOut: { one: '%{count} photo left out', other: '%{count} photos left out' },
  },
  de: {
    title: 'Alles exportieren',
    intro:
      'Alle deine Aufzeichnungen kommen in eine Zip-Datei, die du aufbewahren kannst, wo du willst. Das geht ohne Netz.',
    sheets: { title: 'Tabellen', detail: 'Eine CSV-Datei für jede Art von Eintrag' },
    backup: {
      title: 'Eine Sicherungskopie',
      detail:
        'Importiere die Zip-Datei, um Gelöschtes zurückzuholen oder ein neues Konto zu füllen',
    },
    withPhotos: { title: 'Mit Fotos', detail: 'Macht die Datei viel größer' },
    export: 'Exportieren und teilen',
    packing: 'Wird gepackt…',
    records: { one: '%{count} Eintrag', other: '%{count} Einträge' },
    photos: { one: '%{count} Foto', other: '%{count} Fotos' },
    done: 'Das Archiv enthält %{records} und %{photos}.',
    missing:
      'Diese Einträge haben Fotos, die nicht auf diesem Handy sind. Öffne sie mit Netz und exportiere dann noch einmal.',
    leftOut: { one: '%{count} Foto fehlt', other: '%{count} Fotos fehlen' },
  },
  fr: {
    title: 'Tout exporter',
    intro:
      'Tout votre journal tient dans un fichier zip, à garder où vous voulez. Aucun réseau n’est nécessaire.',
    sheets: { title: 'Tableaux', detail: 'Un fichier CSV par type de fiche' },
    backup: {
      title: 'Une copie de sauvegarde',
      detail: 'Importez le zip pour retrouver ce qui a été supprimé ou remplir un nouveau compte',
    },
    withPhotos: { title: 'Inclure les photos', detail: 'Le fichier sera bien plus gros' },
    export: 'Exporter et partager',
    packing: 'Préparation de l’archive…',
    records: { one: '%{count} fiche', other: '%{count} fiches' },
    photos: { one: '%{count} photo', other: '%{count} photos' },
    done: 'L’archive contient %{records} et %{photos}.',
    missing:
      'Ces fiches ont des photos absentes de ce téléphone. Ouvrez-les avec du réseau, puis exportez de nouveau.',
    leftOut: { one: '%{count} photo non incluse', other: '%{count} photos non incluses' },
  },
  es: {
    title: 'Exportar todo',
    intro:
      'Todo tu diario va en un archivo zip, para guardarlo donde quieras. No necesita cobertura.',
    sheets: { title: 'Hojas de cálculo', detail: 'Un archivo CSV por cada tipo de registro' },
    backup: {
      title: 'Una copia de seguridad',
      detail: 'Importa el zip para recuperar lo borrado o llenar una cuenta nueva',
    },
    withPhotos: { title: 'Incluir las fotos', detail: 'El archivo será mucho más grande' },
    export: 'Exportar y compartir',
    packing: 'Preparando el archivo…',
    records: { one: '%{count} registro', other: '%{count} registros' },
    photos: { one: '%{count} foto', other: '%{count} fotos' },
    done: 'El archivo contiene %{records} y %{photos}.',
    missing:
      'Estos registros tienen fotos que no están en este teléfono. Ábrelos con cobertura y vuelve a exportar.',
    leftOut: { one: 'Falta %{count} foto', other: 'Faltan %{count} fotos' },
  },
})
