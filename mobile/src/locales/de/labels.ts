import type { Phrases } from '../phrases'

export const labels: Phrases['labels'] = {
  title: 'Stocketiketten',
  about:
    'Scanne ein Etikett, um das Volk zu öffnen. Es gilt auch nach dem Umbenennen oder Umstellen. Zwölf passen auf eine Seite; laminiere sie gegen das Wetter.',
  paper: 'Papier',
  blankBacks:
    'Jede zweite Seite bleibt leer, damit kein Etikett auf der Rückseite eines anderen landet.',
  print: { one: '%{count} Etikett drucken', other: '%{count} Etiketten drucken' },
  scan: 'Etikett scannen',
  aim: 'Richte die Kamera auf das Etikett eines Volkes.',
  foreign: 'Das ist kein Broodbook-Etikett.',
  unknown:
    'Das Volk zu diesem Etikett steht nicht in deinem Stockbuch. Es ist vielleicht gelöscht oder noch nicht abgeglichen.',
  denied:
    'Die Kamera ist nicht erlaubt. Erlaube sie in den Einstellungen des Handys, um Etiketten zu scannen.',
}
