import type { Phrases } from '../phrases'

export const honey: Phrases['honey'] = {
  take: {
    title: 'Retirar miel',
    weighLater: '¿Aún sin peso? Pésala después',
    supers: 'Alzas',
    frames: 'Cuadros sueltos',
    when: 'Cuándo',
    nothing: 'Indica alzas o cuadros',
    how: 'No hace falta el peso. Tras la extracción, crea un lote en el libro de miel.',
    fromEach: 'De cada colmena',
    openLot: 'Abrir el lote',
    makeLot: 'Crear un lote',
    delete: {
      action: 'Eliminar registro',
      title: '¿Eliminar este registro?',
      message: 'No se puede deshacer.',
      inLot:
        'El lote conserva su peso, que se reparte entre el resto del lote. No se puede deshacer.',
    },
  },
  book: {
    newLot: 'Nuevo lote',
    waiting: {
      one: 'Falta pesar la miel de %{count} colmena.',
      other: 'Falta pesar la miel de %{count} colmenas.',
    },
    inLots: 'En lotes',
    empty: {
      title: 'Aún no hay miel',
      message: 'Anota una cosecha en una colmena. Después podrás reunir cosechas en un lote.',
      action: 'Elegir una colmena',
    },
  },
  lot: {
    edit: 'Editar lote',
    members: 'Miel de este lote',
    noneChosen: 'Nada elegido',
    chooseNone: 'Desmarcar todo',
    someChosen: { one: '%{count} elegida', other: '%{count} elegidas' },
    noMatch: 'Ninguna colmena ni colmenar con ese nombre tiene miel que añadir.',
    showHives: 'Mostrar las colmenas de %{apiary}',
    hideHives: 'Ocultar las colmenas de %{apiary}',
    noneLoose: 'Toda tu miel ya está en algún lote. Anota primero una cosecha.',
    chooseHoney: 'Elige la miel que entró en este lote',
    number: 'Número de lote',
    numberTaken: 'Otro lote tiene este número',
    weight: 'Peso',
    weightHint: 'de todo el lote',
    harvestsWeighed: 'Sus cosechas pesaron %{amount}.',
    giveToOthers: 'Dar esa parte a las demás colmenas',
    framesPerSuper: 'Cuadros por alza',
    extractedOn: 'Extraída el',
    beforeTake: 'Parte de su miel se retiró después de este día',
    variety: 'Variedad',
    water: 'Humedad',
    bestBefore: 'Consumo preferente',
    inTwoYears: 'Dos años desde la extracción',
    beforeExtraction: 'Es anterior a la extracción',
    sources: 'Procedencia',
    estimates:
      '≈ indica una estimación: la parte del peso que toca a una colmena, según lo que dio.',
    treatments: 'Tratamientos del año anterior',
    noTreatments: 'No hay ninguno anotado para estas colmenas.',
    delete: {
      action: 'Eliminar lote',
      title: '¿Eliminar el lote %{number}?',
      message:
        'Su peso también se elimina. Las colmenas conservan sus registros, que pueden ir a otro lote.',
    },
  },
  warning: {
    withdrawal: 'Retirada durante un tratamiento o su tiempo de espera: %{names}.',
    mayFerment: 'La miel con más del 18 % de agua puede fermentar.',
    onlyHeather:
      'Puede fermentar y supera el límite de la UE del 20 % de agua. Solo la miel de brezo puede tener el 23 %.',
    tooWet:
      'Puede fermentar y supera incluso el límite de la UE para la miel de brezo, del 23 % de agua.',
    empty:
      'Su miel se eliminó o está en otro lote, así que su peso no cuenta en ningún total. Vuelve a elegir su miel o elimina el lote.',
    hiveDeleted:
      'Contiene miel de una colmena eliminada. Esa parte no cuenta en ningún total, y ya no se conocen los tratamientos de la colmena.',
    tooLight:
      'El lote no pesa más que sus cosechas ya pesadas, así que no queda nada para las demás colmenas.',
    takenLater: 'Parte de su miel tiene una fecha posterior a la extracción.',
    numberTaken: 'Otro lote tiene este número. Si son la misma extracción, elimina uno.',
  },
}
