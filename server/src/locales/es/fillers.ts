import type { Phrases } from '../phrases'

export const fillers: Phrases['fillers'] = `
  el la los las lo le les de del a al en con por para durante contra según hacia como-de si
  sí pues pero entonces así porque aunque ese esa eso esos esas esto aquí acá unos unas cada algo
  ambas mismo cosa cosas

  yo me mi mis mío mía mías nos nosotros nuestro nuestra nuestros nuestras tú te tu tus usted se
  él ellas ellos

  es son soy ser sido sea sean están estoy estamos estar esté estén he has ha hemos han haber haya
  hayan tengo tienes tiene tenemos tienen tener tenga tengan va van vamos voy ir ido anda andan
  lleva llevan llevo llevamos dime dices dice dicen decir decirme digas dame darme sabes sabe
  saber quiero quería quisiera gustaría creo crees parece parecen presenta presentan muestran
  mostraron usé usado utilicé utilizado apliqué aplicado aplicó aplicados contiene contienen ocupa
  caen cayeron busca buscar búscame aparece aparecen sale salió indica viene quedado quedó
  quedaron puestas afectada afectadas existe

  hola buenas buenos-días buenas-tardes/noches oye mira gracias favor porfa porfavor perdona
  perdón vale eh a-ver pregunta duda rápida rápido realmente exactamente aproximadamente
  más-o-menos muy tan tanto un-poco ya pronto quizá quizás tal acaso general especial
  especialmente hasta-ahora hasta-la-fecha hasta-hoy de-momento por-ahora por-la-mañana/tarde
  tarde mediodía vez otra-vez de-nuevo asistente app por-cierto sobre-todo

  puedes podrías me-puede/podría me-puedes/podrías-dar recuérdame me-recuerdas hazme me-haces
  necesito-saber/ver quiero/puedo/gustaría-ver no-recuerdo no-me-acuerdo o-no verdad por/al-día
  diaria diario

  nivel niveles carga presión índice tasa cifra cifras valor valores resultado resultados lectura
  lecturas dato datos estadísticas registro registros ficha cuaderno signo signos señal señales
  indicios presencia caso casos sospecha producto productos periodo tiempo momento puntuación
  observaciones nombre nombres número números ordena ordenadas orden ranking desglose desglosada
  llenos frescos fresca tema caída no-sé-si sobre-5/cinco cuenta cuentan dispone llevaba caído
  caídas
`
