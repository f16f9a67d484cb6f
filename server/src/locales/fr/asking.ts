import type { Phrases } from '../phrases'

export const asking: Phrases['asking'] = {
  hive: 'ruche ruches colonie colonies ruchette ruchettes cheptel',
  apiary: 'rucher ruchers',
  which: 'quel quelle quels quelles',
  who: 'laquelle lesquelles lesquels celle celles qui-a/n lequel',
  where: 'où quelque-part',
  any: 'toutes des',
  all: 'tout toute tous toutes partout ensemble',
  and: 'et ainsi-que pareil idem qu-en-est-il',
  between: 'entre',
  seen: `
    vu vue vues vus voir aperçu aperçue observé observée observés trouvé trouvée repérée constaté
    remarqué`,
  noted: 'noté notée notées enregistré enregistrée enregistrés consigné saisi inscrit',
  bees: 'abeille abeilles avettes filles',
  frames: 'cadre cadres rayon rayons',
  count: 'comptage comptages compté comptés compter test testé mesuré mesure dépistage',
  kg: 'kg kilo kilos kilogrammes lb livres',
  lb: 'lb livres',
  percent: 'percent pourcent pour-cent pourcentage',
  past: 'était étaient avait avaient avais eu a/ont/elle/elles-été perdu pesait',
  now: `
    maintenant actuellement actuel actuelle actuels actuelles en-ce-moment à-présent
    pour-l-instant`,
  still: 'encore toujours',
  give: 'donné donnée donnés donner donne reçu reçue distribué rapporté fourni',
  gain: 'gagné gagne gagnent gain grossi grossit grossissent alourdi',
  overview: `
    comment état statut situation bilan résumé résumer récap récapitulatif synthèse topo
    le/un/petit-point où-en-est/sont/suis quoi-de-neuf des-nouvelles un-aperçu`,
  fine: 'bien bon bonne ok forme santé saine saines ça-va correct correcte',
  it: 'sa son ses celle-ci/là la-ruche/colonie',
  thisHive: 'cette/même-ruche/colonie',
  history: 'historique histoire',
  about: 'info infos informations détails parle/parlez-moi propos sujet',
  list: 'liste lister montre montrer montrez affiche afficher',
  command: 'ajoute crée supprime efface mets enregistre exporte imprime renomme modifie planifie',
  only: 'seulement seul seule exactement',
  one: 'un une',
  do: 'faire fais',
  done: `
    fait faite faites faits effectué effectuée effectuées effectués réalisé réalisée réalisées
    réalisés terminée terminées accompli accomplies fini`,
  finished: 'terminée terminées fini',
  putOn: 'posé posée posées poser mis mise mises ajouté ajoutée',
  takeOff: 'retiré retirée retirer enlevé enlever sorti tiré prélevé prélever prendre',
  left: 'reste restent',
  inside: 'dedans intérieur intérieure interne',
  heavy: 'lourd lourde lourdes léger légère légères',
  strong: `
    fort forte fortes faible faibles grosse grosses petite petites costaud puissante affaiblit
    affaiblissent renforce renforcent renforcée`,
  change: 'changé changée changées changer changement changements varié variation',
  lookalike: `
    abeilles-mortes couvain-de-mâles/mâle guêpes pillage pollen propolis larves prix coûte pots
    cire sauf hormis excepté nourrisseur nourrisseurs extracteur grille`,
  not: 'ne n pas non jamais aucun aucune sans rien zéro qui-n',
  without: 'sans',
  ever: 'jamais',
  recently: 'récemment dernièrement ces-derniers-temps',
  more: `
    plus le/la/les-plus davantage maximum max top gt supérieur supérieure dépasse dépassent
    dépassé produit-le-plus plus-ancienne/anciennes`,
  less: 'moins le/la/les-moins minimum lt inférieur inférieure produit-le-moins',
  superlative: 'le/la/les-plus/moins top produit-le-plus/moins meilleure meilleur pire',
  over: 'dessus delà',
  under: 'sous dessous',
  high: `
    élevé élevée élevés élevées haut haute beaucoup trop important importante fort forte fortes
    grosse grosses lourd lourde lourdes âgée âgées vieille vieilles vieux douce douces calme
    calmes gentille gentilles docile dociles populeuse populeuses peuplée peuplées compact`,
  low: `
    bas basse basses peu faible faibles petite petites léger légère légères jeune jeunes manque
    manquent court justes insuffisantes agressive agressives agressif méchante méchantes nerveuse
    nerveuses piqueuse piqueuses défensive défensives mosaïque lacunaire trop-peu`,
  best: 'meilleur meilleure meilleurs meilleures mieux améliore plus-beau',
  worst: 'pire pires empire aggrave plus-mauvais/mauvaise dégrade dégradé',
  than: 'que qu',
  atLeast: 'au-moins ou/et-plus',
  atMost: 'au-plus ou-moins',
  limit: 'seuil seuils limite limites objectif trop',
  when: 'quand quand-remonte/remontent date dates quel-jour quelle-année combien-de-temps/jours/semaines',
  last: `
    dernier dernière derniers dernières dernière-fois récent récente le/la-plus-récent/récente
    combien-de-temps/jours/semaines`,
  several: 'quelques derniers dernières jours semaines ans années',
  howMany: 'combien nombre cb',
  howMuch: 'quantité quantités litres litre combien-d-acide',
  howOften: 'combien-de-fois souvent fréquence combien-de-comptages',
  total: 'total totale totaux en-tout cumul cumulé somme globale',
  average: 'moyenne moyen',
  trend: `
    tendance évolution évolue évoluent évoluer courbe progression stable développe développement`,
  rising: `
    augmente augmentent augmenter augmentation monte montent grimpe grimpent progresse progressent
    en-hausse à-la-hausse gagné gagne gagnent gain grossi grossit grossissent alourdi pris prend
    prennent pris/prend/prennent/prise/prendre-du/de-poids renforce renforcent renforcée remonte
    remontent alourdit`,
  falling: `
    baisse baissent baisser diminue diminuent diminution descend descendent recule décline
    déclinent maigri maigrit affaiblit affaiblissent allège allégée dégringole`,
  become: 'devient deviennent devenue améliore empire aggrave dégrade dégradé',
  perMonth: 'par/chaque/quel-mois mensuel mensuelle mensuelles mois-par-mois',
  perHive: 'par/chaque-ruche/colonie ruche-par-ruche',
  longest: 'le-plus-longtemps',
  compare: 'compare comparer comparaison par-rapport différence vs',
}
