import type { Phrases } from '../phrases'

export const kinds: Phrases['kinds'] = {
  white: 'blanco blanca blancas',
  yellow: 'amarillo amarilla amarillas',
  red: 'rojo roja rojas',
  green: 'verde verdes',
  blue: 'azul azules',
  marked: 'marcada marcadas marcado marca marcas marcar marqué',
  unmarked: 'sin-marcaje',
  clipped: 'ala/alas-cortada/cortadas/recortada/recortadas despuntada',
  purchased: 'comprada compradas compré',
  ownRearing: `
    cría-propia propia-cría/crianza crianza/producción-propia criadas/criada-por-mí crié`,
  chalkbrood: `
    ascosferosis micosis pollo/cría-escayolado/escayolada/yesificada/calcificada/encalada/tiza`,
  sacbrood: 'cría-sacciforme/ensacada',
  deformedWings: 'alas-deformes/deformadas DWV',
  dysentery: 'disentería diarrea',
  waxMoth: 'polilla polillas polilla-de-la-cera',
  smallHiveBeetle: 'aethina escarabajo escarabajos pequeño-escarabajo',
  hornets: 'avispón avispones velutina velutinas avispa/avispas-asiática/asiáticas',
  suspectedFoulbrood: 'loque loque-americana/europea',
  oxalic: 'oxálico ácido-oxálico',
  formic: 'fórmico ácido-fórmico',
  thymol: 'timol',
  amitraz: 'amitraz',
  brand: `
    Apivar Apiguard MAQS Apistan Bayvarol Thymovar VarroMed Oxybee Apitraz Amicel Checkmite`,
  syrup: 'jarabe jarabes almíbar sirope',
  fondant: 'fondant candy pasta',
  pollenPatty: 'torta/tortas-de-polen torta/tortas-proteica/proteicas',
  miteWash: 'lavado lavados azúcar-glas',
  varroaCount: 'bandeja bandejas fondo-sanitario',
  langstroth: 'Langstroth',
  dadant: 'Dadant',
  national: 'National',
  zander: 'Zander',
  layens: 'Layens',
  warre: 'Warré',
  topBar: 'keniana kenianas',
  fromSwarm: `
    viene/vienen/procede/proceden/proviene/provienen-de-un-enjambre
    viene/vienen/procede/proceden/proviene/provienen/son-de-enjambre/enjambres`,
  fromSplit: `
    viene/vienen/procede/proceden/proviene/provienen-de-una-división
    vienen/proceden/provienen-de-división/divisiones`,
  nucleus: 'viene/vienen/procede/proceden/proviene/provienen-de-un-núcleo',
  package: 'paquete paquetes',
  supersedure: 'supersedura reemplazo-natural',
}
