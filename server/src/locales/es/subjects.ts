import type { Phrases } from '../phrases'

export const subjects: Phrases['subjects'] = {
  queen: `
    reina reinas madre maestra reina/reinas-nueva/nuevas/anterior/anteriores
    nueva/nuevas/antigua/antiguas-reina/reinas`,
  queenless: `
    huérfana huérfanas huérfano huérfanos orfandad sin-reina/reinas falta-la-reina falta-reina`,
  queenright: 'con-reina-presente',
  age: `
    edad edades vieja viejas viejo joven jóvenes nació nacida nacidas cuántos-años qué-año
    antigüedad más-antigua/antiguas mayores fundó instalé`,
  colour: 'color colores marcaje',
  origin: 'origen procedencia procede proviene de-dónde criador línea raza genética',
  newOne: 'reina/reinas-nueva/nuevas nueva/nuevas-reina/reinas',
  former: 'reina/reinas-anterior/anteriores antigua/antiguas-reina/reinas',
  replace: `
    reemplazado reemplazada reemplacé reemplazo sustituí sustituido sustituida sustitución renové
    renovado introduje introducido`,
  raising: 'criando crían virgen vírgenes',
  eggs: 'huevo huevos huevitos',
  laying: 'puesta postura poniendo pone ponen aovando',
  brood: 'cría crías pollo nido-de-cría',
  pattern: `
    patrón compacta compacto salteada salteado irregular uniforme calidad-de-la-cría/puesta
    calidad-de-cría/puesta`,
  strength: `
    fuerza fortaleza población poblada pobladas populosa tamaño vigor cubiertos ocupados`,
  stores: 'reserva reservas provisiones despensa reservas-de-invierno',
  food: 'comida alimento alimentos',
  feed: `
    alimentar alimenté alimentado alimentada alimentadas alimentación alimentaciones alimentarlas
    alimentarla alimentamos de-comer cebar cebado falta/faltan/por-alimentar`,
  hungry: 'hambre hambrienta hambrientas hambruna',
  forWinter: `
    para/pasar-el-invierno para-invernar invernada invernales invernal
    reservas/tratamiento-de-invierno cara-al-invierno`,
  honey: 'miel mieles',
  harvest: `
    cosecha cosechas cosechar coseché cosechado cosechada cosechadas cosechamos extraje extraer
    extraído extracción recolecté recolectado recolectar recolección castré castrar cata
    producción produjo produjeron producido produce productiva productivas productora rendimiento
    rindió rendido`,
  temper: `
    mansedumbre temperamento carácter comportamiento genio mansa mansas tranquila tranquilas dócil
    dóciles calmada agresiva agresivas agresivo agresividad defensiva defensivas nerviosa
    nerviosas brava bravas pican`,
  swarm: 'enjambre enjambrar enjambrazón',
  swarmed: 'enjambró enjambrado enjambraron enjambres',
  cells: `
    realera realeras maestril maestriles cúpulas celda/celdas/celdillas-real/reales celdas
    signo/signos/señal/señales/riesgo/fiebre/indicios/síntomas/ganas/peligro/punto-de-enjambrazón/enjambrar/enjambre
    preparando/preparándose-para-enjambrar quiere/quieren-enjambrar`,
  health: `
    enfermedad enfermedades enferma enfermas sanitario sanitarios síntoma síntomas plaga plagas
    problema/problemas-de-salud`,
  mites: `
    varroa varroas varoa barroa varroasis varroosis ácaro ácaros infestación infestada infestadas
    caída-de-varroa/varroas/ácaros caída-natural/diaria conteo conteos recuento recuentos
    cuántos-conteos/recuentos`,
  treat: `
    tratar traté tratado tratada tratadas tratados trató tratamos tratarlas tratamiento
    tratamientos medicamento medicamentos medicación tira tiras sublimé sublimado goteo curé
    en/bajo-tratamiento tratamiento-de-invierno falta/faltan/por-tratar tratando`,
  withdrawal: `
    tiempo/tiempos/periodo/plazo-de-espera/supresión/retirada/seguridad/retiro carencia supresión`,
  effect: 'funcionó funcionado eficaz eficacia efecto efectivo sirvió',
  weight: 'peso pesos pesa pesan pesaba pesando cogiendo/cogido-peso',
  weighed: 'pesé pesaje pesajes pesar he-pesado',
  sensor: 'báscula básculas balanza balanzas sensor sensores sonda',
  flow: 'mielada flujo néctar floración',
  supers: 'alza alzas melaria melarias alza-puesta media/medias-alza/alzas',
  boxes: 'cuerpo cuerpos cámara cámaras caja cajas cajón cajones',
  inspect: `
    revisión revisiones revisar revisé revisado revisada revisadas revisó revisamos revisarla
    revisarlas inspección inspecciones inspeccionar inspeccioné inspeccionado inspeccionada
    inspeccionadas inspeccionó visita visitas visitar visité visitado abrir abrí abierto abrió
    abro abrirlas miré mirado mirar control controles controlé chequeo chequeé comprobé vistazo
    falta/faltan/por-revisar`,
  happen: 'pasó ha-pasado ocurrió ocurrido sucedió sucedido eventos actividad actividades',
  task: `
    tarea tareas trabajo trabajos faena faenas labores quehaceres por-hacer recordatorio
    recordatorios programado programada programadas planeado planificado previsto previstas agenda
    calendario mi-lista plan tareas-abiertas`,
  attention: `
    atención atender vigilar preocupar preocuparme preocupa preocupante preocupantes problema
    problemas problemática problemáticas urgente urgentes urgencia urge prioridad alerta alertas
    aviso avisos ocuparme crítica crítico va/van/está/están/anda/andan-mal peligro ayuda cuidado`,
  flag: 'bandera banderas banderín señalada señaladas etiqueta',
  dead: `
    muerta muertas muerto muertos murió murieron muerte muertes mortalidad cuántas/las/de-bajas
    no-sobrevivieron`,
  loss: `
    perdido perdida perdidas perdí perdió perdieron pierde pierden perdiendo perder perdimos`,
  sold: 'vendí vendido vendida vendidas venta ventas',
  split: `
    dividí dividido dividida divididas dividir dividió división divisiones partí partición núcleos`,
  merge: 'uní unido unida unidas unir unión fusioné fusionado fusionada fusionadas junté juntado',
  moved: `
    trasladé trasladado trasladada trasladadas traslado traslados moví movido movida trashumancia
    mudé`,
  weather: `
    clima pronóstico previsión meteorología lluvia llover lloverá llueve viento sol tormenta
    qué/el/buen/mal/del-tiempo hará/hace/hacer-bueno`,
  temperature: 'temperatura temperaturas calor frío fría caliente grados',
  humidity: 'humedad húmeda',
  note: `
    nota notas apuntes anotaciones anotación menciona mencionan mencioné mencionado comentario
    comentarios escribí escrito habla hablan`,
  hiveType: 'tipo tipos modelo clase',
  place: 'ubicada ubicación situada se-encuentra/encuentran',
  bring: 'llevar llevarme traer',
  alive: 'viva vivas vivo activa activas',
  need: `
    necesita necesitan necesito necesitamos necesite necesiten necesario hace/hacen-falta
    hay/tengo/tenemos/tiene/tienen/tendré-que requiere requieren precisa debo debe deben`,
  should: `
    debería deberían deberíamos conviene tendría/habría-que
    cuándo-cosechar/tratar/alimentar/dividir usar utilizar uso aplicar aplico`,
  can: `
    puedo puede pueden podemos podré podría podrá posible permite permitido apto apta adecuado
    seguro sirve`,
  due: 'toca tocan vence vencen vencimiento',
  overdue: `
    atrasado atrasada atrasados atrasadas atraso retraso retrasado retrasada retrasadas vencido
    vencida vencidos vencidas caducadas fuera-de-plazo me-ha/han-pasado olvidado`,
  pending: `
    pendiente pendientes falta/faltan/queda/quedan-por falta/faltan-tratar/alimentar/revisar
    por-tratar/alimentar/revisar tareas-abiertas`,
  running: 'en-curso/marcha en/bajo-tratamiento vigente activo activos tratando',
  end: 'termina terminan terminar acaba acaban finaliza fin',
  enough: 'suficiente suficientes bastante bastantes',
  why: 'por-qué motivo causa causas razón',
  first: 'primero primera primer',
  future: 'será estará hará habrá va/van/voy-a cosecharé dará producirá sacaré',
  next: 'próximo próxima próximos próximas siguiente siguientes que-viene/vienen',
  perApiary: `
    qué/cuál/por/cada-colmenar/colmenares/apiario/apiarios/asentamiento
    cuál-de-mis/los-colmenares/apiarios`,
  goodTime: 'buen/mejor-día/momento mejor/buena-hora',
  ready: 'listas listo preparada preparadas madura',
  advice: `
    consejo consejos aconsejas recomiendas recomendación explica explícame significa evitar
    prevenir combatir receta reconocer normalmente
    cómo-se-hace/trata/alimenta/cuenta/marca/divide/cosecha
    cómo-hago/hacer/puedo/trato/tratar/alimentar/contar/marcar/dividir/debo qué-es-un/una
    qué-es-la-varroa/loque recuérdame-que a-partir-de-cuántos/cuántas/qué`,
}
