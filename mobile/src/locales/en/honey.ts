export const honey = {
  take: {
    title: 'Take honey',
    weighLater: 'No weight yet? Weigh it later',
    supers: 'Supers',
    frames: 'Single frames',
    when: 'When',
    nothing: 'Enter supers or frames',
    how: 'No weight is needed. After extracting, make a lot in the honey book.',
    fromEach: 'From each hive',
    openLot: 'Open the lot',
    makeLot: 'Make a lot',
    delete: {
      action: 'Delete entry',
      title: 'Delete this entry?',
      message: 'This cannot be undone.',
      inLot:
        'Its lot keeps its weight, which is then shared by the rest of that lot. This cannot be undone.',
    },
  },
  book: {
    newLot: 'New lot',
    waiting: {
      one: 'Honey from %{count} hive waits to be weighed.',
      other: 'Honey from %{count} hives waits to be weighed.',
    },
    inLots: 'In lots',
    empty: {
      title: 'No honey yet',
      message: 'Record a harvest on a hive. You can then gather harvests into a lot.',
      action: 'Choose a hive',
    },
  },
  lot: {
    edit: 'Edit lot',
    members: 'Honey in this lot',
    noneChosen: 'None chosen',
    chooseNone: 'Select none',
    someChosen: { one: '%{count} chosen', other: '%{count} chosen' },
    noMatch: 'No hive or apiary of that name has honey to add.',
    showHives: 'Show the hives of %{apiary}',
    hideHives: 'Hide the hives of %{apiary}',
    noneLoose: 'All your honey is in a lot already. Record a harvest first.',
    chooseHoney: 'Choose the honey that went into this lot',
    number: 'Lot number',
    numberTaken: 'Another lot has this number',
    weight: 'Weight',
    weightHint: 'of the whole lot',
    harvestsWeighed: 'Its harvests weighed %{amount}.',
    giveToOthers: 'Give that part to the other hives',
    framesPerSuper: 'Frames in a super',
    extractedOn: 'Extracted on',
    beforeTake: 'Some of its honey was taken after this day',
    variety: 'Variety',
    water: 'Water content',
    bestBefore: 'Best before',
    inTwoYears: 'Two years from extraction',
    beforeExtraction: 'This is before the extraction',
    sources: 'Where it came from',
    estimates: '≈ marks an estimate: a hive’s share of a weight, by what it gave.',
    treatments: 'Treatments in the year before',
    noTreatments: 'None is recorded for these hives.',
    delete: {
      action: 'Delete lot',
      title: 'Delete lot %{number}?',
      message:
        'Its weight goes with it. The hives keep their entries, which can go into another lot.',
    },
  },
  warning: {
    withdrawal: 'Taken during a treatment or its withdrawal: %{names}.',
    mayFerment: 'Honey with more than 18% water can ferment.',
    onlyHeather:
      'This can ferment, and is over the EU’s limit of 20% water. Only heather honey may have 23%.',
    tooWet:
      'This can ferment, and is over the EU’s limit even for heather honey, which is 23% water.',
    empty:
      'Its honey was deleted, or is in another lot, so its weight counts in no total. Choose its honey again, or delete the lot.',
    hiveDeleted:
      'It holds honey from a hive that was deleted. That part counts in no total, and the hive’s treatments are no longer known.',
    tooLight:
      'The lot weighs no more than its weighed harvests, which leaves nothing for the other hives.',
    takenLater: 'Some of its honey is dated after the extraction.',
    numberTaken: 'Another lot has this number. If both are one extraction, delete one.',
  },
}
