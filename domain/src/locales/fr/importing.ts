import type { Phrases } from '../phrases'

export const importing: Phrases['importing'] = {
  refusal: {
    tooLarge:
      'Ce fichier est trop gros. Divisez-le en fichiers de %{megabytes} Mo et %{count} lignes au plus.',
    noRows:
      'Ce fichier n’a aucune ligne à importer. Il faut une ligne de noms de colonnes, suivie des données.',
    noHeader:
      'Les colonnes n’ont pas de nom. Ajoutez au-dessus de la ligne %{line} des noms comme Ruche et Date.',
    badQuotes:
      'À la ligne %{line}, un guillemet est mal fermé. Corrigez-le et enregistrez de nouveau le fichier.',
    workbookTooLarge:
      'Ce classeur est trop gros. Décompressé, il peut faire %{unpacked} Mo au plus, avec %{count} lignes par feuille. Enregistrez à part les feuilles utiles.',
    damagedWorkbook:
      'Ce classeur est endommagé. Ouvrez-le dans votre tableur et enregistrez-le de nouveau en .xlsx ou en CSV.',
    notText:
      'Ce fichier n’est ni du texte ni un classeur .xlsx. Dans votre tableur, choisissez Enregistrer sous, puis « .xlsx » ou « CSV UTF-8 », sans mot de passe.',
    datesAcross:
      'Dans ce tableau, les dates sont alignées en haut. Donnez une ligne à chaque fiche, avec sa date dans une colonne nommée Date.',
    sideBySide:
      'À la ligne %{line}, plusieurs tableaux commencent côte à côte. Placez-les l’un sous l’autre.',
    scaleReadings:
      'Ce sont les mesures d’une balance ou d’un capteur, pas des fiches. Pour voir les mesures d’une balance, associez-la dans Réglages, Balances et capteurs.',
  },
  cause: {
    empty: '%{column} : la cellule est vide.',
    notNumber: '%{column} : « %{text} » n’est pas un nombre.',
    notWhole: '%{column} : « %{text} » n’est pas un nombre entier.',
    notDate: '%{column} : « %{text} » n’est pas une date avec jour, mois et année.',
    notTime: '%{column} : « %{text} » n’est pas une heure comme 14:30.',
    unknownWord: '%{column} : « %{text} » ne figure pas parmi : %{choices}.',
    tooBig: '%{column} : « %{text} » dépasse %{count}%{unit}.',
    tooSmall: '%{column} : « %{text} » est inférieur à %{count}%{unit}.',
    tooLong: '%{column} : plus de %{count} caractères.',
    needsSyrup:
      '%{column} : pour des litres, l’aliment doit être un sirop avec sa proportion, comme 2:1.',
    severalHives:
      '%{column} : plusieurs ruches s’appellent « %{text} ». Indiquez le rucher ou renommez-en une.',
    extraCells:
      'Cette ligne a plus de cellules que de colonnes. Mettez entre guillemets toute valeur qui contient le séparateur.',
    unread: '%{column} : « %{text} » est illisible.',
    disagrees: '%{column} : « %{text} » ne concorde pas avec le reste de la ligne.',
    future: '%{column} : « %{text} » est dans le futur.',
    noHives:
      'Cette ligne vaut pour toutes les ruches d’un rucher qui n’en a pas. Ajoutez-les d’abord, ou nommez une ruche.',
    listedTwice: '« %{text} » figure deux fois dans la liste.',
    becomesNote: 'Sans « %{column} », cette ligne devient une note.',
    differs: '%{column} : le fichier indique « %{text} ». Votre fiche garde sa valeur.',
    attachment:
      '« %{text} » n’est pas importé, car le carnet ne contient ni documents ni enregistrements. Gardez le zip.',
    noPhoto: 'La photo « %{text} » n’est pas dans le zip au format JPEG, PNG ou WebP.',
    appsOwn: 'Ses réglages, listes de matériel, alertes et scores ne sont pas importés.',
    noRecord: '« %{text} » est pris pour un titre ou un total.',
  },
  ask: {
    unit: 'En quelle unité est « %{column} » ?',
    dates: 'Quelle date est « %{text} », à la ligne %{line} ?',
    numbers: 'Quel nombre est « %{text} », à la ligne %{line} ?',
    sheets: 'Quelles feuilles voulez-vous ?',
    kind: 'Que contiennent les lignes ?',
    column: 'Colonne « %{column} »',
    noHive: 'À quelle ruche vont les lignes ?',
    hive: 'Nom de la ruche',
    noDate: 'De quel jour datent les lignes ?',
    day: 'Jour de toutes les lignes',
    apiary: 'Rucher des lignes qui n’en ont pas',
    empty: 'Que signifie une case vide sous « %{column} » ?',
    hives: 'Quelles ruches désigne « %{text} » ?',
    amounts: 'Que vaut la quantité d’une ligne à plusieurs ruches ?',
    visits: 'Que sont les lignes de même ruche et de même heure ?',
    year: 'De quelle année est « %{text} » ?',
    newYear: 'Les dates recommencent à la ligne %{line}. En quelle année ?',
    scale: 'Dans quel sens va « %{column} » ?',
    word: 'Que signifie « %{text} » sous « %{column} » ?',
    gallon: 'De quels gallons ou quarts s’agit-il ?',
    syrup: 'Quel sirop est « %{text} » ?',
    unnamedSyrup: 'Quel est le sirop quand aucun aliment n’est indiqué ?',
    days: 'Combien de jours les langes sont-ils restés ?',
    bees: 'Combien d’abeilles comptait un échantillon ?',
    status: 'Qu’est-ce qu’une ruche au statut « %{text} » ?',
    strength: 'Que signifie « Strength » au rucher %{text} ?',
    queenOrigin: 'Origine des reines qui n’en ont pas',
  },
  codePage: {
    ask: 'Quelle graphie est la bonne ?',
    hint: 'Si aucune ne l’est, enregistrez le fichier en « CSV UTF-8 » ou « .xlsx ».',
    'windows-1252': 'Europe occidentale',
    'windows-1250': 'Europe centrale',
    'windows-1251': 'cyrillique',
    'windows-1253': 'grec',
    'windows-1254': 'turc',
    'windows-1257': 'balte',
  },
  line: 'Ligne %{line}',
  strength: { counted: 'Ruelles occupées', rated: 'Une appréciation : garder dans la note' },
  use: {
    kept: 'Garder dans la note',
    ignored: 'Écarter',
  },
  order: {
    dayFirst: '%{date} (jour d’abord)',
    monthFirst: '%{date} (mois d’abord)',
    yearFirst: '%{date} (année d’abord)',
  },
  scale: {
    broodPattern: {
      worst: 'en mosaïque',
      best: 'compact',
    },
    temperament: {
      worst: 'agressive',
      best: 'calme',
    },
  },
  gallon: {
    us: 'Américains',
    imperial: 'Impériaux',
  },
  sameTime: {
    ask: {
      one: '%{count} ligne a la ruche et l’heure d’une fiche déjà importée.',
      other: '%{count} lignes ont la ruche et l’heure de fiches déjà importées.',
    },
    fill: 'Même fiche : remplir ses champs vides',
    add: 'Ajouter comme nouvelle fiche',
  },
  inColumn: 'Selon la colonne « %{column} »',
  oneHive: 'Toutes à une seule ruche',
  oneDay: 'Toutes du même jour',
  wholeApiary: 'Toutes les ruches du rucher',
  severalHives: {
    one: '%{count} ruche',
    other: '%{count} ruches',
  },
  oneName: 'Une ruche de ce nom',
  byHiveName: 'Trouver la ruche par son nom',
  above: 'Comme au-dessus',
  nothing: 'Inconnu',
  forEach: 'Par ruche',
  forAll: 'Pour l’ensemble',
  oneVisit: 'Une seule visite',
  severalVisits: 'Une visite chacune',
  yearAbove: 'Celle de la dernière date complète',
  nextYear: 'L’année suivante',
  sameYear: 'La même année',
  otherUnit: 'Autre : garder dans la note',
  unknownSyrup: 'Inconnu : garder en note',
  unnamed: 'Colonne %{number}',
  fromLine: '%{name}, dès la ligne %{line}',
  strays: 'Ruches importées',
}
