import type { Phrases } from '../phrases'

export const kinds: Phrases['kinds'] = {
  white: 'weiß weiße weißen weißer',
  yellow: 'gelb gelbe gelben gelber',
  red: 'rot rote roten roter',
  green: 'grün grüne grünen grüner',
  blue: 'blau blaue blauen blauer',
  marked: `
    gezeichnet gezeichnete gezeichneten markiert markierte markierten Markierung Markierungen
    gekennzeichnet`,
  unmarked: 'ungezeichnet ungezeichnete unmarkiert unmarkierte',
  clipped: 'gestutzt Flügel-geschnitten',
  purchased: 'gekauft gekaufte zugekauft zugekaufte',
  ownRearing: `
    eigener/eigene-Zucht/Nachzucht selbst-gezogen eigener/eigene-Aufzucht
    selbst-nachgezogen/gezüchtet selbstgezogene Eigenzucht`,
  chalkbrood: 'Kalkbrut',
  sacbrood: 'Sackbrut',
  deformedWings: `
    verkrüppelte/verkrüppelten/deformierte/deformierten-Flügel/Flügeln Flügeldeformation DWV`,
  dysentery: 'Ruhr Durchfall',
  waxMoth: 'Wachsmotte Wachsmotten Motten',
  smallHiveBeetle: 'Beutenkäfer kleine/kleinen/kleiner-Beutenkäfer',
  hornets: 'Hornisse Hornissen Velutina',
  suspectedFoulbrood: 'Faulbrut AFB Faulbrutverdacht',
  oxalic: 'Oxalsäure Oxal OS',
  formic: 'Ameisensäure AS',
  thymol: 'Thymol',
  amitraz: 'Amitraz',
  brand: 'Apivar Apiguard MAQS Bayvarol Thymovar VarroMed Oxuvar Oxybee Milchsäure',
  syrup: 'Sirup Zuckerwasser Zuckersirup Futtersirup Flüssigfutter Zuckerlösung',
  fondant: 'Futterteig Fondant Teig',
  pollenPatty: 'Pollenteig Pollenersatz',
  miteWash: 'Auswaschung Auswaschprobe Puderzucker Puderzuckermethode Puderzuckerprobe',
  varroaCount: 'Windel Windeln Bodenschieber Schieber Gemülldiagnose Varroawindel',
  langstroth: 'Langstroth',
  dadant: 'Dadant',
  national: 'National',
  zander: 'Zander',
  layens: 'Layens',
  warre: 'Warré',
  topBar: 'Oberträgerbeute Oberträgerbeuten',
  fromSwarm: `
    aus/von-einem-Schwarm aus-Schwärmen Naturschwarm Naturschwärme Schwarmkönigin
    Schwarmköniginnen`,
  fromSplit: 'aus/von-einer-Teilung aus-Teilungen',
  nucleus: 'aus/von-einem-Ableger aus-Ablegern',
  package: 'Kunstschwarm Kunstschwärme Kunstschwärmen Paketbienen',
  supersedure: 'stille/stiller/stillen-Umweiselung',
}
