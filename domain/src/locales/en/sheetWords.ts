/** Words that an imported file may use, with commas between them. A list may be empty. */
export const sheetWords = {
  /**
   * What keepers call a column besides its title, the most exact name first. A name that means
   * different things on different record cards, such as "Brood", is left to the keeper.
   */
  columns: {
    apiary:
      'apiary name, apiary id, yard, bee yard, site, location, yard name, site name, location name',
    hive: 'hive name, hive id, hive no, hive number, colony, colony id, colony no, colony name, colony number, col no, hive tag, tag number, field id',
    at: `date and time, date time, inspection date, date of inspection, inspected, inspected on,
      when, treatment date, start date, date started, first day, first given, feeding date,
      harvest date,
      date collected, visit date, date of visit, sample date, submitted on, created at`,
    time: 'time of day',
    note: 'notes, comment, comments, remarks, observations, remark, report notes, description',
    queenSeen: 'queen sighted, queen spotted, saw queen, queen found, q seen',
    eggsSeen: 'eggs, eggs present',
    broodPattern: 'brood score, brood pat, brd pattern, laying pattern',
    framesOfBees: 'bee frames, seams of bees, colony strength, strength, frame of bees, fob',
    framesOfStores: 'stores, frames of honey, honey frames',
    temperament: 'temper',
    swarmSigns: 'swarming, swarming signs',
    healthSigns: 'health, disease, diseases, disease present, pests, pests and diseases',
    weightKg: 'hive weight',
    product: 'product name, medicine, treatment',
    dose: 'dosage',
    method: 'application',
    quantity: 'quantity used, total quantity',
    lastDayOn: 'end date, date finished, until',
    durationDays: 'days',
    withdrawalDays: 'withdrawal period',
    batchNumber: 'batch, batch no, lot, lot number',
    supplierName: 'bought from, bought at, purchased from',
    purchasedOn: 'purchase date, date of purchase',
    vet: 'veterinarian, prescribing vet',
    feedType: 'food, type, type of feed',
    amountKg: 'quantity, weight, amount fed, litres, liters, gallons, quarts, volume',
    honeyKg: 'honey weight, harvest, yield, amount, quantity, weight',
    frames: 'frames harvested',
    type: '',
    origin: 'colony origin, source',
    establishedOn: 'date established, since, start date',
    status: 'state',
    framesOfBrood: 'brood frames, frame of brood',
    broodBoxes: 'brood chambers, hive bodies, deeps',
    supers: 'honey supers, no of supers',
    withdrawalEndsOn: 'withdrawal until, withdrawal end',
    finalCount: 'mite count, varroa count, mite drop, varroa drop, varroa',
    days: 'days on board, board days',
    mites: 'mites, mite count, varroa count, varroa',
    bees: 'sample size, bees sampled, number of bees',
    percent: 'mites per 100, varroa per 100 bees, mite load, infestation rate',
    washMethod: 'method',
    change: 'colony change',
    deathCause: 'cause',
    goneOn: 'died, died on, date died, date of death',
    title: 'to do, job',
    doneAt: 'completed',
    year: 'queen year, year of birth, born',
    markColor: 'marking color, queen colour, queen color',
    markNumber: 'queen number, queen no',
    queenOrigin: 'queen source',
    startedOn: 'introduced, date introduced',
    endedOn: 'replaced on, date replaced',
    endReason: 'fate',
    breedingLine: 'breed, race, strain',
  },
  /** Names that count only when no column has a better one. */
  vagueColumns: {
    hive: 'name',
    at: 'timestamp, day',
    quantity: 'amount',
    amountKg: 'kg',
    honeyKg: 'kg',
    establishedOn: 'date',
    queenSeen: 'queen, queen status, q status, queen present',
    swarmSigns: 'queen cells, swarm cells',
    change: 'event',
    year: 'year',
    markColor: 'colour, color, marked, marking',
    markNumber: 'number',
    queenOrigin: 'origin, source',
    startedOn: 'date, since, from, installed',
    endedOn: 'until, end date',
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
      invertSyrup: 'invert, apiinvert',
      fondant: 'apifonda',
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
    healthSigns: {
      chalkbrood: 'chalk',
      sacbrood: 'sbv',
      deformedWings: 'dwv, deformed wing, deformed wing virus',
      waxMoth: 'wax moths',
      smallHiveBeetle: 'shb, hive beetle, hive beetles',
      hornets: 'hornet, asian hornet',
      suspectedFoulbrood: 'afb, efb, foulbrood, american foulbrood, european foulbrood',
    },
    cellStage: {
      open: 'uncapped',
      sealed: 'capped',
    },
    washMethod: {
      alcohol: 'wash',
      sugar: 'sugar shake, powdered sugar',
    },
    change: {
      died: 'dead, death, dead out, lost',
      merge: 'merged, united, combined',
    },
    queenOrigin: {
      ownRearing: 'own, reared, raised, home bred',
      purchased: 'bought',
    },
    type: {
      nucBox: 'nuc',
      deutschNormal: 'dn, dnm',
    },
    markColor: {
      none: 'unmarked, no',
    },
  },
  /** Words that only come near a value. The keeper confirms them, and they stay in the note. */
  likely: {
    broodPattern: {
      1: 'patchy, spotty, scattered, bad',
      2: 'poor',
      3: 'fair, average, ok',
      4: 'good',
      5: 'solid, excellent, very good',
    },
    temperament: {
      1: 'fierce, aggressive, hot, angry, bad',
      2: 'defensive, feisty',
      3: 'nervous, average, ok',
      4: 'good',
      5: 'calm, gentle, docile, quiet',
    },
    swarmSigns: {
      chargedCells: 'sealed cells, capped cells, open cells',
    },
  },
  /** Whether the queen or eggs were seen. */
  seen: {
    yes: 'y, true, seen, present, qs',
    no: 'n, false, none, nil, zero, not seen, absent, qns',
    unknown: 'unsure, not sure',
  },
  notRecorded: 'na, n/a, n.a., unknown, not checked',
  healthy: 'no, none, ok, good, healthy',
  /** Starts a row of sums, which is left out. */
  total: 'total, totals, grand total, subtotal, sum, average, mean',
  units: {
    kg: 'kg, kgs, kilo, kilos, kilogram, kilograms',
    lb: 'lb, lbs, pound, pounds',
    g: 'g, gr, gram, grams',
    '500 g': '',
    l: 'l, ltr, liter, liters, litre, litres, volume',
    qt: 'qt, qts, quart, quarts',
    gal: 'gal, gals, gallon, gallons',
  },
  weeks: 'w, wk, wks, week, weeks',
  /** In place of a hive’s name. */
  allHives: 'all, all hives, all colonies, every hive, whole apiary, whole yard',
  /** Between the names of two hives. */
  and: 'and',
  /** Stands for the cell above. */
  ditto: 'ditto, same',
  /** Besides a weight, what a scale’s log has columns for. */
  sensors: 'temperature, temp, humidity, battery',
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
