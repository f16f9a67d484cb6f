import type { Phrases } from '../phrases'

export const asking: Phrases['asking'] = {
  hive: 'colmena colmenas colonia colonias',
  apiary: 'colmenar colmenares apiario apiarios asentamiento asentamientos',
  which: 'qué q cuál cuáles cuáles-son/fueron',
  who: 'cuáles cuál-de/tiene quién quiénes cuál-ha/dio/recibió/produjo/pesa/está/lleva',
  where: 'dónde adónde',
  any: 'alguna algunas algún todas hay',
  all: 'todo toda todos todas',
  and: 'y e o u también lo-mismo y-qué-tal qué-hay-de',
  between: 'entre',
  seen: `
    vi visto vista vistas vio vimos vieron ver veo ve encontré encontrado observé observado
    detecté detectado localicé avistada`,
  noted: `
    anoté anotado anotada apunté apuntado registré registrado registrada registradas registrados`,
  bees: 'abeja abejas abejitas chicas',
  frames: 'cuadro cuadros marco marcos panal panales bastidores',
  count: `
    conteo conteos recuento recuentos conté contado contar prueba test medí medido medición
    muestreo monitoreo`,
  kg: 'kg kilo kilos kilogramos lb libras',
  lb: 'lb libras',
  percent: 'percent por-ciento porcentaje',
  past: `
    fue fueron era eran estaba estaban estuvo estuvieron estuve fui tenía tenían tuvo tuvieron
    tuve tenido había hubo habido perdí perdieron pesaba alguna-vez`,
  now: 'ahora actualmente actual actuales en-este-momento ahorita',
  still: 'todavía aún sigue siguen',
  give: `
    di dio dado dieron dimos dar da recibió recibido recibieron eché echado aporté suministré
    obtuve obtenido`,
  gain: 'ganado ganó gana ganan ganando ganaron ganancia engordado engordando',
  overview: `
    cómo qué-tal estado situación resumen resume resúmeme informe panorama balance novedades
    qué-pasa qué-le-pasa`,
  fine: 'bien bueno buena buen ok sana sanas salud en-orden',
  it: 'su sus ella ahí allí la-colmena/colonia',
  thisHive: 'esta/esa/misma-colmena/colonia',
  history: 'historial historia histórico',
  about: 'info información detalles háblame cuéntame sobre acerca',
  list: 'lista listado muestra muéstrame mostrar enséñame enumera',
  command: `
    añade agrega crea borra elimina pon apunta anota registra exporta imprime renombra programa
    marca cambia`,
  only: 'solo solamente sola',
  one: 'un una uno',
  do: 'hacer hago',
  done: `
    hice hecho hecha hechas hechos hizo hicimos realicé realizado realizadas completé completado
    completadas terminé terminado terminadas`,
  finished: 'completé completado completadas terminé terminado terminadas',
  putOn: 'puse puesto poner añadí añadido coloqué colocado',
  takeOff: `
    saqué sacado sacar sacamos quité quitado quitar retiré retirado retirar recogí recogido
    recoger`,
  left: 'queda quedan',
  inside: 'dentro interior interna',
  heavy: 'pesada pesadas ligera ligeras liviana livianas',
  strong: `
    fuerte fuertes débil débiles floja flojas grande grandes pequeña pequeñas potente debilitando
    fortaleciendo reforzando`,
  change: `
    cambiado cambió cambié cambio cambios cambiar cambiaron cambiada cambiadas variado variación`,
  lookalike: `
    abejas-muertas cría-de-zángano/zánganos avispas pillaje polen propóleo larvas precio cuesta
    tarros cera excepto salvo alimentador alimentadores extractor excluidor`,
  not: 'no nunca jamás ningún ninguna ninguno sin nada ni cero',
  without: 'sin',
  ever: 'nunca jamás alguna-vez',
  recently: 'recientemente últimamente hace-poco',
  more: `
    más la/las/el/los-más mayor mayores máximo máxima top gt superior supera superan superado
    pasan-de/del más-antigua/antiguas`,
  less: 'menos la/las/el/los-menos menor menores mínimo mínima lt inferior',
  superlative: 'la/las/el/los-más/menos top',
  over: 'encima',
  under: 'debajo',
  high: `
    alto alta altos altas elevado elevada mucha mucho muchas muchos demasiada demasiadas
    demasiados demasiado fuerte fuertes grande grandes pesada pesadas vieja viejas mansa mansas
    tranquila tranquilas dócil dóciles poblada pobladas compacta compacto`,
  low: `
    bajo baja bajos bajas poca poco pocas pocos escasa escasas escaso corta cortas justa justas
    falta débil débiles floja flojas pequeña pequeñas ligera ligeras liviana livianas joven
    jóvenes agresiva agresivas agresivo defensiva defensivas nerviosa nerviosas brava bravas
    salteada salteado irregular`,
  best: 'mejor mejores mejorando mejorado',
  worst: 'peor peores empeorando empeorado',
  than: 'que',
  atLeast: 'al-menos por-lo-menos como-mínimo o-más',
  atMost: 'como-mucho/máximo o-menos',
  limit: 'umbral umbrales límite límites objetivo demasiada demasiadas demasiados demasiado',
  when: `
    cuándo fecha fechas qué-día/año cuánto-hace/tiempo/lleva/llevo hace-cuánto cuántos-días
    cuántas-semanas`,
  last: `
    último última últimos últimas última-vez reciente más-reciente cuánto-hace/tiempo/lleva/llevo
    hace-cuánto cuántos-días cuántas-semanas`,
  several: 'últimos últimas días semanas meses años',
  howMany: 'cuántas cuántos número-de cuántas-bajas',
  howMuch: 'cuánto cuánta cantidad litros litro',
  howOften: 'cuántas-veces veces frecuencia cada-cuánto cuántos-conteos/recuentos',
  total: 'total totales suma acumulado acumulada en-conjunto',
  average: 'media promedio medio',
  trend: `
    tendencia evolución evoluciona evolucionado evolucionando evolucionó curva progreso estable
    desarrollo`,
  rising: `
    sube suben subiendo subido subió subida aumenta aumentan aumentando aumentado aumento crece
    crecen creciendo crecido al-alza va/van-a-más ganado ganó gana ganan ganando ganaron ganancia
    engordado engordando cogiendo/cogido-peso fortaleciendo reforzando`,
  falling: `
    bajando bajado bajan bajada o-baja disminuye disminuyendo disminuido descenso cayendo reducido
    debilitando`,
  become: `
    volviendo vuelto mejorando mejorado empeorando empeorado se-está/están-poniendo/haciendo
    cada-vez`,
  perMonth: 'por/cada/qué/al-mes por-meses mensual mensuales mensualmente mes-a/por-mes',
  perHive: 'por/cada-colmena/colonia',
  longest: 'más-tiempo más-días',
  compare: 'compara comparar comparado comparada comparación respecto diferencia vs frente',
}
