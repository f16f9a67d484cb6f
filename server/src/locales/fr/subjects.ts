import type { Phrases } from '../phrases'

export const subjects: Phrases['subjects'] = {
  queen: `
    reine reines mère mères majesté remérage remérages remérer reméré remérée remérées
    nouvelle/nouvelles/ancienne/anciennes-reine/reines reine/reines-précédente/précédentes`,
  queenless: `
    orpheline orphelines orphelin orphelins orphelinage sans-reine/reines ont/a-plus-de-reine
    n-ont/a-plus-de-reine`,
  queenright: 'pourvue/pourvues-d-une-reine',
  age: `
    âge âges âgée âgées vieille vieilles vieux jeune jeunes née nées naissance millésime créée
    créé installée quelle-année plus-ancienne/anciennes création installation`,
  colour: 'couleur couleurs marquage pastille',
  origin: 'origine origines provenance provient d-où éleveur lignée race souche',
  newOne: 'nouvelle/nouvelles-reine/reines',
  former: 'ancienne/anciennes-reine/reines reine/reines-précédente/précédentes',
  replace: `
    remplacé remplacée remplacées remplacer remplacement renouvelé renouvelée introduit introduite
    remérage remérages remérer reméré remérée remérées`,
  raising: 'élève élèvent élevage vierge vierges',
  eggs: 'œuf œufs',
  laying: 'pond pondent ponte pondu pondre',
  brood: 'couvain couvains nid-à-couvain',
  pattern: 'compact compacité mosaïque lacunaire régularité qualité/aspect-du/de-couvain/ponte',
  strength: `
    force population populations populeuse populeuses peuplée peuplées taille vigueur grappe
    occupés couverts`,
  stores: 'réserve réserves provision provisions stock stocks réserves/provisions-d-hiver',
  food: 'nourriture à-manger',
  feed: `
    nourrir nourri nourrie nourries nourris nourrissement nourrissements nourrissage nourrissages
    nourrissement-d-hiver à-nourrir`,
  hungry: 'faim famine affamée affamées disette mourir-de-faim',
  forWinter: `
    pour/passer/avant-l-hiver hivernage hiverner hivernales hivernal
    réserves/provisions/traitement/nourrissement-d-hiver`,
  honey: 'miel miels',
  harvest: `
    récolte récoltes récolter récoltée récoltées extrait extraire extraction rendement rendements
    production produit-le-plus produit-le-moins productive productives productrice
    a/ont/elle/elles/ai/je-produit miel-produit`,
  temper: `
    douceur tempérament caractère comportement humeur douce douces doux calme calmes gentille
    gentilles docile dociles tranquille agressive agressives agressif agressivité méchante
    méchantes nerveuse nerveuses piqueuse piqueuses défensive défensives`,
  swarm: 'essaim essaimer essaimage',
  swarmed: 'essaimé essaims essaimages',
  cells: `
    cellule cellules cellule/cellules-royale/royales amusette amusettes cupules
    signe/signes/risque/risques/fièvre/préparatifs/indices/envie-d-essaimage/essaimer
    risquent-d-essaimer prépare/préparent/apprête/apprêtent/prête/prêtes-à-essaimer
    point-d-essaimer`,
  health: `
    maladie maladies malade malades sanitaire sanitaires symptôme symptômes parasites ravageurs
    problème/problèmes-de-santé`,
  mites: `
    varroa varroas varoa varoas varrois varroose acarien acariens infestation infestée infestées
    chute/chutes-de/des-varroa/varroas chute/chutes-naturelle/naturelles comptage comptages
    combien-de-comptages`,
  treat: `
    traiter traité traitée traitées traités traitement traitements médicament médicaments lanière
    lanières bandelettes dégouttement sublimation soigné soignée sous/en-traitement
    traitement-d-hiver`,
  withdrawal: 'délai/délais/temps/période-d-attente carence délai délais',
  effect: 'efficace efficacité marché fonctionné effet',
  weight: 'poids pèse pèsent pesait masse pris/prend/prennent/prise/prendre-du/de-poids',
  weighed: 'pesée pesées peser',
  sensor: 'balance balances capteur capteurs sonde',
  flow: 'miellée miellées nectar',
  supers: 'hausse hausses',
  boxes: 'corps caisse caisses',
  inspect: `
    visite visites visiter visitée visitées inspection inspections inspecter inspecté inspectée
    inspectées contrôle contrôles contrôler contrôlée contrôlées vérifié vérifiée vérifiées
    vérifier vérification ouvrir ouvert ouverte ouvertes ouvre ouverture regardé regardée examiné
    examinée passage passages aller-voir à-visiter/inspecter/contrôler`,
  happen: `
    s-est-passé s-est-il-passé il-passé se-passe événement événements activité activités arrivé`,
  task: `
    tâche tâches travail travaux boulot corvées à-faire rappels prévu prévue prévus prévues
    programme programmé programmées planning planifié planifiées agenda calendrier ma-liste todo
    m-attend tâches-ouvertes que/quoi-faire`,
  attention: `
    attention surveiller surveillance inquiéter inquiète inquiétant inquiétante souci soucis
    problème problèmes problématique problématiques urgent urgente urgentes urgence urgences
    priorité prioritaire prioritaires alerte alertes occuper difficulté critique préoccupant
    préoccupante va/vont-mal ne-va/vont-pas ne-va/vont-pas-bien cloche intervention intervenir
    danger`,
  flag: 'drapeau drapeaux repère repères signalée signalées signalement fanion flag',
  dead: `
    mort morte mortes morts mortalité crevé crevée crevées péri décédée décédées pas-survécu
    n-ont/a-pas-survécu`,
  loss: 'perdu perdue perdues perd perdent perdre perte pertes',
  sold: 'vendu vendue vendues vente ventes cédé',
  split: `
    divisé divisée divisées diviser division divisions essaim/essaims-artificiel/artificiels`,
  merge: 'réuni réunie réunies réunir réunion fusionné fusionnée fusionnées fusion',
  moved: `
    déplacé déplacée déplacées déplacer déplacement déplacements transhumé transhumées
    transhumance déménagé`,
  weather: `
    météo prévisions prévision pluie pleuvoir pleut pleuvra vent soleil orage
    quel/le/beau/du/bon/mauvais-temps faire/fera/fait/il-beau`,
  temperature: 'température températures chaud chaude froid froide degrés chaleur',
  humidity: 'humidité hygrométrie humide',
  note: `
    notes une/ma/la/dernière-note mentionne mentionnent mention remarques commentaire commentaires
    écrit parle parlent`,
  hiveType: 'type types modèle sorte genre format',
  place: 'située situées se-trouve/trouvent emplacement',
  bring: 'apporter emporter amener emmener',
  alive: 'vivante vivantes vivant en-vie active actives',
  need: `
    besoin faut faudra faudrait dois doit doivent devons nécessite nécessitent nécessaire demande
    demandent réclame réclament mérite méritent requièrent à-nourrir/visiter/inspecter/contrôler`,
  should: `
    devrais devrait devraient quand-récolter/traiter/nourrir/diviser utiliser choisir appliquer`,
  can: `
    peux peut peuvent puis pouvons pourrai pourrais pourra pouvoir possible droit autorisé permet
    permettra favorable propice convient adapté adaptée bon/ok-pour consommable`,
  due: 'échéance échéances dues',
  overdue: 'retard retards dépassée dépassées échue échues oublié oubliées souffrance',
  pending: `
    reste/restent/encore-à reste-t-il-à restantes restants en-attente en-suspens tâches-ouvertes`,
  running: 'en-cours sous/en-traitement',
  end: 'fin finit finir termine terminent expire prend-fin',
  enough: 'assez suffisamment suffisant suffisante suffisantes suffisent suffit',
  why: 'pourquoi raison cause causes',
  first: 'premier première premières abord',
  future: 'sera seront fera aura auront vais aurai récolterai donnera produira',
  next: 'prochain prochaine prochains prochaines suivant suivante à-venir qui-vient/viennent',
  perApiary: 'quel/quels/par/chaque-rucher/ruchers/emplacement/site lequel-de-mes-ruchers',
  goodTime: 'bon/meilleur/bonne/meilleure-jour/moment/journée/créneau créneau',
  ready: 'prêt prête prêtes mûr',
  advice: `
    conseil conseils conseilles conseillez recommandes explique expliquer signifie éviter empêcher
    lutter recette reconnaître normalement
    comment-faire/traiter/nourrir/compter/marquer/diviser/récolter/savoir/trouver/changer/remplacer/réunir/peser/on/je/puis/fait/dois
    qu-est-ce-qu-un/une c-est-quoi-un/une qu-est-ce-que-le-varroa c-est-quoi-le-varroa
    rappelle-moi-de/d à-partir-de-combien/quel/quelle`,
}
