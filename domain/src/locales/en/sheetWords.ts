/** Words that an imported file may use, with commas between them. A list may be empty. */
export const sheetWords = {
  /**
   * What keepers call a column besides its title, the most exact name first. A name that means
   * different things on different record cards, such as "Brood", is left to the keeper.
   */
  columns: {
    apiary: 'apiary name, apiary id, yard, bee yard, site, location',
    hive: 'hive name, hive id, hive no, hive number, colony, colony id, colony no',
    at: `date and time, date time, inspection date, date of inspection, inspected, inspected on,
      when, treatment date, start date, date started, first day, first given, feeding date,
      harvest date`,
    time: 'time of day',
    note: 'notes, comment, comments, remarks, observations',
    queenSeen: 'queen, queen sighted, queen spotted, saw queen',
    eggsSeen: 'eggs, eggs present',
    broodPattern: 'brood score',
    framesOfBees: 'bee frames, seams of bees, colony strength, strength',
    framesOfStores: 'stores, frames of honey, honey frames',
    temperament: 'temper',
    swarmSigns: 'swarming, swarming signs',
    healthSigns: 'health, disease, diseases',
    weightKg: 'hive weight',
    product: 'product name, medicine, treatment',
    dose: 'dosage',
    method: 'application',
    quantity: 'quantity used, total quantity',
    lastDayOn: 'end date, date finished, until',
    durationDays: 'days',
    withdrawalDays: 'withdrawal period',
    batchNumber: 'batch, batch no, lot, lot number',
    supplierName: 'bought from',
    purchasedOn: 'purchase date, date of purchase',
    vet: 'veterinarian, prescribing vet',
    feedType: 'food, type',
    amountKg: 'quantity, weight',
    honeyKg: 'honey weight, harvest, yield, amount, quantity, weight',
    frames: 'frames harvested',
    type: '',
    origin: 'colony origin, source',
    establishedOn: 'date established, since, start date',
    status: 'state',
  },
  /** Names that count only when no column has a better one. */
  vagueColumns: {
    hive: 'name',
    at: 'timestamp, day',
    quantity: 'amount',
    amountKg: 'kg',
    honeyKg: 'kg',
    establishedOn: 'date',
  },
  /** What keepers write for a choice besides its own name. */
  choices: {
    swarmSigns: {
      none: 'no',
      queenCups: 'cups, play cups',
      chargedCells: 'charged, queen cells, swarm cells',
      swarmed: '',
    },
    feedType: {
      lightSyrup: '1:1, syrup 1:1, 1:1 syrup, light syrup, thin syrup',
      mediumSyrup: '3:2, 3:2 syrup',
      heavySyrup: '2:1, syrup 2:1, 2:1 syrup, thick syrup',
    },
    origin: {
      nucleus: 'nuc',
      purchased: 'bought',
    },
    status: {
      active: 'alive',
      dead: 'died, lost',
      merged: 'united',
    },
  },
  /** Whether the queen or eggs were seen. */
  seen: {
    yes: 'y, true, seen, present',
    no: 'n, false, none, not seen, absent',
    unknown: 'unsure, not sure',
  },
  notRecorded: 'na, n/a, n.a., unknown, not checked',
  healthy: 'no, none, ok, good, healthy',
  /** Starts a row of sums, which is left out. */
  total: 'total, totals, grand total, subtotal, sum',
  units: {
    kg: 'kg, kgs, kilo, kilos, kilogram, kilograms',
    lb: 'lb, lbs, pound, pounds',
    g: 'g, gr, gram, grams',
    '500 g': '',
    l: 'l, ltr, liter, liters, litre, litres',
  },
  days: 'd, day, days',
  frames: 'frame, frames',
  /** As in "weight in kg". */
  beforeUnit: 'in',
  /** As in "1 to 5". */
  withinRange: 'to',
  dates: {
    afterDay: 'st, nd, rd, th',
    beforeMonth: 'of',
    beforeYear: '',
    afterTime: '',
    /** Spellings that do not start the month's name, each with its number, as in "mrz 3". */
    oddMonths: '',
  },
}
