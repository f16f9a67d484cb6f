import type { Phrases } from '../phrases'

export const importing: Phrases['importing'] = {
  refusal: {
    tooLarge:
      'Este archivo es demasiado grande. Divídelo en archivos de %{megabytes} MB y %{count} filas como máximo.',
    noRows:
      'Este archivo no tiene filas que importar. Necesita una fila con los nombres de las columnas y los registros debajo.',
    noHeader:
      'Las columnas no tienen nombre. Añade sobre la línea %{line} una fila con nombres como Colmena y Fecha.',
    badQuotes:
      'En la línea %{line} hay unas comillas mal cerradas. Corrígelas y guarda de nuevo el archivo.',
    workbookTooLarge:
      'Este libro es demasiado grande. Descomprimido puede ocupar %{unpacked} MB como máximo, con %{count} filas por hoja. Guarda aparte las hojas que necesites.',
    damagedWorkbook:
      'Este libro está dañado. Ábrelo en tu hoja de cálculo y guárdalo de nuevo como .xlsx o CSV.',
    notText:
      'Este archivo no es texto ni un libro .xlsx. En tu hoja de cálculo, elige Guardar como y luego «.xlsx» o «CSV UTF-8», sin contraseña.',
    datesAcross:
      'En esta tabla las fechas van arriba, una junto a otra. Pon cada registro en su propia fila, con su fecha en una columna llamada Fecha.',
    sideBySide:
      'En la línea %{line} empiezan varias tablas una junto a otra. Ponlas una debajo de otra.',
    scaleReadings:
      'Son lecturas de una báscula o un sensor, no registros del cuaderno. Para ver las de una báscula, vincúlala en Ajustes, Básculas y sensores.',
  },
  cause: {
    empty: '%{column}: la celda está vacía.',
    notNumber: '%{column}: «%{text}» no es un número.',
    notWhole: '%{column}: «%{text}» no es un número entero.',
    notDate: '%{column}: «%{text}» no es una fecha con día, mes y año.',
    notTime: '%{column}: «%{text}» no es una hora como 14:30.',
    unknownWord: '%{column}: «%{text}» no está entre: %{choices}.',
    tooBig: '%{column}: «%{text}» es más de %{count}%{unit}.',
    tooSmall: '%{column}: «%{text}» es menos de %{count}%{unit}.',
    tooLong: '%{column} tiene más de %{count} caracteres.',
    needsSyrup:
      '%{column}: para litros, el alimento debe ser un jarabe con su proporción, como 2:1.',
    severalHives:
      '%{column}: varias colmenas se llaman «%{text}». Indica el colmenar o cambia el nombre de una.',
    extraCells:
      'Esta fila tiene más celdas que columnas. Pon entre comillas el valor que contenga el separador.',
    unread: '%{column}: «%{text}» no se puede leer.',
    disagrees: '%{column}: «%{text}» no concuerda con el resto de la fila.',
    future: '%{column}: «%{text}» está en el futuro.',
    noHives:
      'Esta fila es para todas las colmenas de un colmenar que no tiene ninguna. Añádelas primero o indica una colmena.',
    listedTwice: '«%{text}» aparece dos veces en la lista.',
    becomesNote: 'Sin «%{column}», esta fila pasa a ser una nota.',
    differs: '%{column}: el archivo dice «%{text}». Tu registro conserva lo que tiene.',
    attachment:
      '«%{text}» no se importa, porque el cuaderno no guarda documentos ni grabaciones. Conserva el zip.',
    noPhoto: 'La foto «%{text}» no está en el zip como JPEG, PNG o WebP.',
    appsOwn: 'Sus ajustes, listas de material, avisos y puntuaciones no se importan.',
    noRecord: '«%{text}» se toma por un título o un total.',
  },
  ask: {
    unit: '¿En qué unidad está «%{column}»?',
    dates: '¿Qué fecha es «%{text}», en la línea %{line}?',
    numbers: '¿Qué número es «%{text}», en la línea %{line}?',
    sheets: '¿Qué hojas quieres?',
    kind: '¿Qué contienen las filas?',
    column: 'Columna «%{column}»',
    noHive: '¿De qué colmena son las filas?',
    hive: 'Nombre de la colmena',
    noDate: '¿De qué día son las filas?',
    day: 'Día de todas las filas',
    apiary: 'Colmenar de las filas que no lo indican',
    empty: '¿Qué significa una celda vacía en «%{column}»?',
    hives: '¿Qué colmenas son «%{text}»?',
    amounts: '¿Para qué vale la cantidad de una fila con varias colmenas?',
    visits: '¿Qué son las filas con la misma colmena y hora?',
    year: '¿De qué año es «%{text}»?',
    newYear: 'Las fechas vuelven a empezar en la línea %{line}. ¿En qué año?',
    scale: '¿En qué sentido va «%{column}»?',
    word: '¿Qué significa «%{text}» en «%{column}»?',
    gallon: '¿Qué galones o cuartos son?',
    syrup: '¿Qué jarabe es «%{text}»?',
    unnamedSyrup: '¿Qué jarabe es cuando no se indica el alimento?',
    days: '¿Cuántos días estuvieron puestas las bandejas?',
    bees: '¿Cuántas abejas tenía una muestra?',
    status: '¿Qué es una colmena con el estado «%{text}»?',
    strength: '¿Qué es «Strength» en %{text}?',
    queenOrigin: 'Origen de las reinas que no lo indican',
  },
  codePage: {
    ask: '¿Cuál está bien escrito?',
    hint: 'Si ninguno lo está, guarda el archivo como «CSV UTF-8» o «.xlsx».',
    'windows-1252': 'Europa occidental',
    'windows-1250': 'Europa central',
    'windows-1251': 'cirílico',
    'windows-1253': 'griego',
    'windows-1254': 'turco',
    'windows-1257': 'báltico',
  },
  line: 'Línea %{line}',
  strength: { counted: 'Calles con abejas', rated: 'Una valoración: guardar en la nota' },
  use: {
    kept: 'Guardar en la nota',
    ignored: 'Omitir',
  },
  order: {
    dayFirst: '%{date} (día primero)',
    monthFirst: '%{date} (mes primero)',
    yearFirst: '%{date} (año primero)',
  },
  scale: {
    broodPattern: {
      worst: 'salteada',
      best: 'compacta',
    },
    temperament: {
      worst: 'agresiva',
      best: 'mansa',
    },
  },
  gallon: {
    us: 'De EE. UU.',
    imperial: 'Imperiales',
  },
  sameTime: {
    ask: {
      one: '%{count} fila tiene la colmena y la hora de un registro ya importado.',
      other: '%{count} filas tienen la colmena y la hora de registros ya importados.',
    },
    fill: 'Mismo registro: rellenar campos vacíos',
    add: 'Añadir como registro nuevo',
  },
  inColumn: 'Según la columna «%{column}»',
  oneHive: 'Todas de una colmena',
  oneDay: 'Todas del mismo día',
  wholeApiary: 'Todas las colmenas del colmenar',
  severalHives: {
    one: '%{count} colmena',
    other: '%{count} colmenas',
  },
  oneName: 'Una colmena con ese nombre',
  byHiveName: 'Buscar la colmena por su nombre',
  above: 'Igual que arriba',
  nothing: 'No se sabe',
  forEach: 'Para cada colmena',
  forAll: 'Para todas juntas',
  oneVisit: 'Una revisión',
  severalVisits: 'Una revisión cada una',
  yearAbove: 'El de la última fecha completa',
  nextYear: 'El año siguiente',
  sameYear: 'El mismo año',
  otherUnit: 'Otra: guardar en la nota',
  unknownSyrup: 'No se sabe: guardar como nota',
  unnamed: 'Columna %{number}',
  fromLine: '%{name}, desde la línea %{line}',
  strays: 'Colmenas importadas',
}
