import type { Column } from './columns'

/**
 * What keepers call a column besides its title, in English, German, French and Spanish. A name
 * that means different things on different record cards, such as "Brood", is left to the keeper.
 */
export const OTHER_NAMES: Partial<Record<Column, string[]>> = {
  apiary: [
    'apiary name, apiary id, yard, bee yard, site, location',
    'stand, standort',
    'nom du rucher, emplacement',
    'apiario, asentamiento, ubicación',
  ],
  hive: [
    'hive name, hive id, hive no, hive number, colony, colony id, colony no',
    'volk nr, volknummer, bienenvolk, stock, stock nr, beute',
    'n° ruche, n° de ruche, numéro de ruche, nom de la ruche, colonie',
    'nº colmena, nº de colmena, número de colmena, colonia',
    'name, nom, nombre',
  ],
  at: [
    'date and time, date time, inspection date, date of inspection, inspected, inspected on, when',
    'treatment date, start date, date started, first day, first given, feeding date, harvest date',
    'behandlungsdatum, erntedatum, beginn, erster tag',
    'date de visite, date de début, date de récolte, premier jour',
    'fecha de revisión, fecha de inicio, fecha de cosecha, primer día',
    'timestamp, day, tag, jour, día',
  ],
  time: ['time of day, zeit'],
  note: [
    'notes, comment, comments, remarks, observations',
    'notizen, bemerkung, bemerkungen, anmerkungen, kommentar',
    'remarque, remarques, commentaire, commentaires',
    'notas, observaciones, comentarios',
  ],
  queenSeen: ['queen, queen sighted, queen spotted, saw queen, königin, weisel, reine, reina'],
  eggsSeen: ['eggs, eggs present, stifte, eier, eier gesehen, œufs, huevos'],
  broodPattern: ['brood score, brutnest, brutmuster, qualité du couvain, patrón de puesta'],
  framesOfBees: [
    'bee frames, seams of bees, colony strength, strength',
    'waben mit bienen, bienenwaben, wabengassen, volksstärke, force, fuerza',
    'cuadros con abejas, marcos de abejas',
  ],
  framesOfStores: ['stores, frames of honey, honey frames, vorräte, réserves, reservas'],
  temperament: ['temper, verhalten, douceur, comportement, carácter, mansedumbre'],
  swarmSigns: ['swarming, swarming signs, schwarmzeichen, schwarmtrieb, essaimage, enjambrazón'],
  healthSigns: ['health, disease, diseases, krankheiten, maladies, enfermedades'],
  weightKg: ['hive weight, stockgewicht, poids de la ruche, peso de la colmena'],
  product: [
    'product name, medicine, treatment',
    'mittel, präparat, produkt, behandlung',
    'médicament, traitement',
    'medicamento, tratamiento',
  ],
  dose: ['dosage, dosierung, posologie'],
  method: ['application, methode, aplicación'],
  quantity: [
    'quantity used, verbrauchte menge, quantité utilisée, cantidad usada, total quantity, amount',
  ],
  lastDayOn: ['end date, date finished, until, ende, bis, date de fin, fin, fecha de fin, hasta'],
  durationDays: ['days, behandlungsdauer, tage, jours, días'],
  withdrawalDays: ['withdrawal period, wartefrist, délai d’attente, periodo de supresión'],
  batchNumber: ['batch, batch no, lot, lot number, charge, n° de lot, lote'],
  supplierName: ['bought from, bezugsquelle, apotheke'],
  purchasedOn: ['purchase date, date of purchase, gekauft am, acheté le'],
  vet: ['veterinarian, prescribing vet, tierärztin'],
  feedType: ['food, type, futterart, art, nourriture, nourrissement, tipo de alimento, tipo'],
  amountKg: ['quantity, weight, futtermenge, gewicht, poids, peso, kg'],
  honeyKg: [
    'honey weight, harvest, yield, amount, quantity, weight',
    'honigmenge, ernte, ertrag, menge, gewicht',
    'récolte, quantité, poids',
    'cosecha, cantidad, peso, kg',
  ],
  frames: ['frames harvested, rähmchen, marcos'],
  type: ['beute, typ, tipo'],
  origin: ['colony origin, source, ursprung, provenance, procedencia'],
  establishedOn: ['date established, since, start date, seit, depuis, desde, date, datum, fecha'],
  status: ['state, zustand, statut'],
}
