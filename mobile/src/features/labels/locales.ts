import { defineText } from '@/core/i18n'

export const useText = defineText({
  en: {
    title: 'Hive labels',
    about:
      'Scan a label to open its hive. It keeps working when the hive is renamed or moved. Twelve fit on a page; laminate them against the weather.',
    paper: 'Paper',
    print: { one: 'Print %{count} label', other: 'Print %{count} labels' },
    scan: 'Scan a label',
    aim: 'Point the camera at a hive’s label.',
    foreign: 'This is not a Broodbook label.',
    unknown: 'This label’s hive is not in your journal. It may be deleted, or not synced yet.',
    denied: 'The camera is not allowed. Allow it in the phone’s settings to scan labels.',
  },
  de: {
    title: 'Stocketiketten',
    about:
      'Scanne ein Etikett, um das Volk zu öffnen. Es gilt auch nach dem Umbenennen oder Umstellen. Zwölf passen auf eine Seite; laminiere sie gegen das Wetter.',
    paper: 'Papier',
    print: { one: '%{count} Etikett drucken', other: '%{count} Etiketten drucken' },
    scan: 'Etikett scannen',
    aim: 'Richte die Kamera auf das Etikett eines Volks.',
    foreign: 'Das ist kein Broodbook-Etikett.',
    unknown:
      'Das Volk zu diesem Etikett steht nicht in deinem Stockbuch. Es ist vielleicht gelöscht oder noch nicht abgeglichen.',
    denied:
      'Die Kamera ist nicht erlaubt. Erlaube sie in den Einstellungen des Handys, um Etiketten zu scannen.',
  },
  fr: {
    title: 'Étiquettes de ruche',
    about:
      'Scannez une étiquette pour ouvrir sa ruche. Elle reste valable si la ruche est renommée ou déplacée. Douze tiennent sur une page ; plastifiez-les contre les intempéries.',
    paper: 'Papier',
    print: { one: 'Imprimer %{count} étiquette', other: 'Imprimer %{count} étiquettes' },
    scan: 'Scanner une étiquette',
    aim: 'Visez l’étiquette d’une ruche.',
    foreign: 'Ce n’est pas une étiquette Broodbook.',
    unknown:
      'La ruche de cette étiquette n’est pas dans votre carnet. Elle est peut-être supprimée ou pas encore synchronisée.',
    denied:
      'L’appareil photo n’est pas autorisé. Autorisez-le dans les réglages du téléphone pour scanner les étiquettes.',
  },
  es: {
    title: 'Etiquetas de colmena',
    about:
      'Escanea una etiqueta para abrir su colmena. Sigue valiendo si la colmena cambia de nombre o de lugar. Caben doce por página; plastifícalas contra la intemperie.',
    paper: 'Papel',
    print: { one: 'Imprimir %{count} etiqueta', other: 'Imprimir %{count} etiquetas' },
    scan: 'Escanear una etiqueta',
    aim: 'Apunta la cámara a la etiqueta de una colmena.',
    foreign: 'Esta no es una etiqueta de Broodbook.',
    unknown:
      'La colmena de esta etiqueta no está en tu cuaderno. Puede estar eliminada o sin sincronizar.',
    denied:
      'La cámara no está permitida. Permítela en los ajustes del teléfono para escanear etiquetas.',
  },
})
