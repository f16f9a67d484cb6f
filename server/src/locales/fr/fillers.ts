import type { Phrases } from '../phrases'

export const fillers: Phrases['fillers'] = `
  le la les l de du d à au aux en dans sur pour par avec chez parmi vers contre pendant
  durant lors selon concernant dont qui quoi y t c ça cela ceci ci là ici si donc alors mais car
  comme puisque au-cours est-ce c-est ce-que/qu/qui y-a-t-il

  je j me m moi mon ma mes nous notre nos on tu te toi ton ta tes vous votre vos il ils elle elles
  lui leur leurs se s chaque chacune chacun quelque chose choses certaines

  est sont suis sommes être étant été soit serait ai as a avons avez ont avoir aurais aurait va
  vont aller allé allée porte portent dis dit dites dire sais sait savez savoir connaître veux
  voudrais voulais aimerais souhaite crois pense penses semble semblent présente présentent
  présenté montrent utilisé utilisée utilisés employé appliqué appliqués administré possède
  contient contiennent tombent tombés tombe occupe vient viennent cherche chercher recherche
  retrouve indique indiquer touchée touchées atteinte atteintes concernée concernées posent

  bonjour bonsoir salut coucou hello merci stp svp s-il-te/vous-plaît pardon désolé euh ben bah
  hein tiens voilà juste vite rapidement rapide petit petite-question question vraiment environ
  à-peu-près un-peu précisément plutôt très aussi déjà bientôt peut-être au-fait en-fait du-coup
  en-gros au-juste même quand-même surtout particulièrement particulière particulier globalement
  général générale jusqu-ici jusqu-à-présent/maintenant à-ce-jour longtemps matin midi après-midi
  soir fois assistant appli

  peux/pourrais-tu tu-peux/pourrais pouvez/pourriez-vous
  donne/donnez/rappelle/rappelez/fais/faites-moi me-donner/rappeler/faire me-demande
  besoin-de-savoir je-ne-sais-plus/pas je-sais-plus/pas je-ne-me-souviens/rappelle-plus/pas
  je-me-souviens/rappelle-plus/pas j-ai-oublié ou-pas/non n-est-ce-pas par-jour quotidienne
  puis-je-voir/savoir/avoir voudrais/veux/aimerais-voir en-train

  niveau niveaux taux charge pression chiffre chiffres valeur valeurs résultat résultats relevé
  relevés données statistiques fiche fiches carnet journal registre signe signes trace traces
  indice indices présence cas suspicion produit produits période temps moment score observations
  nom noms numéro classe classement classer trie ordre détail répartition pleins frais côté chute
  chutes place sur-5/cinq propre quelques-unes équipée équipées possèdent tombées
`
