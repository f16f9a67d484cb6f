/**
 * What a question is about. A reading must account for each of these that it holds.
 *
 * In all word lists, a hyphen joins the words of a phrase, and a slash parts the choices for one of
 * them: "swarm-cell/cells". The longest phrase wins, and one in several lists means all of them.
 */
export const subjects = {
  queen: `
    queen queens queenie majesty monarch requeen requeened requeening requeens
    re-queen/queened/queening superseded new-queen/queens previous/past/earlier/ex-queen/queens`,
  queenless: `
    queenless queenlessness queen-less missing/lacking/lack/lacks-a/their/its-queen missing-queens`,
  queenright: 'queenright queen-right',
  age: `
    age ages aged old older oldest eldest young younger youngest how-old/young born hatched
    vintage established set-up founded what/which-year/years or-older/younger year/years-old
    started start`,
  colour: 'colour colours color colors coloured colored marking markings dot dots',
  origin: `
    origin origins originate come/came/comes-from breeder breed lineage strain race genetics
    source`,
  newOne: 'new-queen/queens',
  former: 'former previous/past/earlier/ex-queen/queens predecessor',
  replace: `
    replace replaced replacing replacement replacements swapped requeen requeened requeening
    requeens re-queen/queened/queening introduce introduced installed superseded`,
  raising: 'raising rearing making-a-new virgin virgins',
  eggs: 'egg eggs',
  laying: 'laying lay lays laid in-lay',
  brood: 'brood broodnest brood-nest broodless',
  pattern: `
    pattern patterns patchy patchiest spotty spottiest solid compact shotgun brood-quality`,
  strength: 'strength strengths population populations populous size sizes seams seam cluster',
  stores: `
    stores store reserves reserve supplies provisions stored larder winter-stores/reserves/food`,
  food: 'food',
  feed: 'feed feeds fed feeding feedings unfed topped-up top-up topping-up winter-feed/feeding',
  hungry: 'hungry starving starve starvation',
  forWinter: `
    for-winter for-the-winter winter-stores/feed/feeding/food/reserves/weight/treatment/ready
    to-overwinter survive/last-the-winter get/make-through-the-winter`,
  honey: 'honey',
  harvest: `
    harvest harvests harvested harvesting unharvested extract extracted extracting extraction spun
    yield yields yielded crop crops produce produced produces producing production producer
    producers productive haul`,
  temper: `
    temper temperament temperaments tempered behaviour behavior behaved behave mood calm calmer
    calmest gentle gentler gentlest gentleness docile friendly friendliest quiet quietest placid
    aggressive aggression defensive mean meaner meanest nasty nastier nastiest grumpy grumpier
    grumpiest feisty feistiest angry angriest fierce fiercest stingy tetchy cranky
    how-calm/gentle/aggressive/defensive/docile bad-tempered`,
  swarm: 'swarm swarming',
  swarmed: 'swarmed swarms',
  cells: `
    cell cells cup cups qc qcs queen/swarm-cell/cells/cup/cups
    swarm/swarming-sign/signs/prep/preps/preparation/preparations/mood/fever/risk/urge/tendency
    sign/signs/risk/danger-of-swarm/swarming swarmy
    preparing/about/likely/wanting/planning/trying/ready-to-swarm thinking-of/about-swarming
    getting-ready-to-swarm`,
  health: `
    disease diseases diseased sick sickness ill illness illnesses unwell unhealthy health pest
    pests symptom symptoms infection infections infected`,
  mites: `
    mite mites varroa varroas varoa varroosis infested infestation infestations
    mite/varroa/natural/daily-drop/drops/fall how-many-mite/varroa-counts/checks/tests the-drop
    drop-count/counts/rate`,
  treat: `
    treat treats treated treating treatment treatments untreated medicine medicines medication
    medications medicated meds strip strips vaped vape vaporised vaporized trickled trickle
    dribble dribbled winter-treatment being-treated
    under/on/in/mid/undergoing/active/current-treatment/treatments treatment/treatments-work/help`,
  withdrawal: `
    withdrawal withdrawals withdrawl withholding withhold waiting/wait-period/periods/time/times
    restriction restrictions restricted embargo blocked`,
  effect: `
    worked effective effectiveness efficacy effect helped treatment/treatments-work/help
    successful`,
  weight: `
    weight weights weigh weighs weighing heft mass put/putting-on-weight
    put/putting-on-the-most-weight winter-weight`,
  weighed: 'weighed hefted weighings unweighed',
  sensor: 'scale scales sensor sensors probe thermometer hive-scale',
  flow: 'flow flows nectar honeyflow honey/nectar-flow',
  supers: 'super supers supered supering honey-box/boxes',
  boxes: 'box boxes deep deeps chamber chambers hive-bodies',
  inspect: `
    inspect inspects inspected inspecting inspection inspections uninspected check checks checked
    checking checkup checkups unchecked visit visits visited visiting open opened opening opens
    examine examined looked-at/in/into/inside/through look-at/in/into/inside/through looking-at/in
    a-look go/went/gone/going-through/into been-in/into/through/inside get-into peek peeked crack`,
  happen: `
    happen happened happens happening event events activity activities entry entries did-i/we-do
    have-i/we-been-doing timeline`,
  task: `
    task tasks job jobs chore chores todo todos to-do/dos work reminder reminders planned plan
    plans scheduled schedule agenda calendar coming-up upcoming lined-up needs/need-doing
    my/the-list on-my-plate what-s/is-on-for whats-on-for got-on-for open-task/tasks/job/jobs
    what-s/is-next whats-next`,
  attention: `
    attention worry worried worrying worries concern concerns concerned concerning problem
    problems problematic trouble troubled issue issues wrong urgent urgently priority priorities
    prioritise prioritize struggling struggle alert alerts warning warnings at-risk critical needy
    an-eye need/needs/needing-help/care/work/sorting focus watch amiss alarming doing-badly/poorly
    need/needs-looking-after`,
  flag: 'flag flags flagged flagging unflagged',
  dead: `
    dead die died dies death deaths deadout deadouts perished collapsed mortality
    didn/did-t/not-survive didn/did-t/not-make-it`,
  loss: 'lose loses losing lost loss losses',
  sold: 'sold sell sale sales',
  split: 'split splits splitting divided divide division divisions artificial-swarm/swarms',
  merge: 'merge merged merges merging combine combined unite united',
  moved: 'move moved moves moving relocated relocate transported migrated',
  weather: `
    weather forecast forecasts rain raining rains rainy wind windy sunny sunshine dry showers
    storm storms outlook`,
  temperature: `
    temperature temperatures temp temps warm warmer warmest cold colder coldest hot hotter hottest
    chilly degrees how-warm/hot/cold`,
  humidity: 'humidity humid damp dampest',
  note: `
    note notes mention mentions mentioned mentioning comment comments remark remarks wrote write
    written jot jotted`,
  hiveType: 'type types kind kinds sort sorts model',
  place: 'located location locations situated kept',
  bring: 'bring bringing pack packing take-along take-with',
  alive: 'alive living live active surviving',
  need: `
    need needs needed needing require requires required requiring must have/has/got-to
    could-do-with could-use`,
  should: 'should shall ought supposed when-do-i when-to time-to',
  can: `
    can could may-i/we allowed permitted able safe safely possible
    ok/okay/fine/good/clear/alright/free-to cleared suitable fit`,
  due: 'due falls/fall-due',
  overdue: 'overdue late behind missed past/over-due neglected forgotten slipped',
  pending: `
    pending outstanding remaining remain remains still/yet/left-to unfinished undone
    open-task/tasks/job/jobs still/are/is-open awaiting waiting-for/to`,
  running: `
    running ongoing underway in-progress being-treated
    under/on/in/mid/undergoing/active/current-treatment/treatments`,
  end: 'end ends ended ending finish finishes expire expires expired run/runs-out is/be-over',
  enough: 'enough sufficient adequate',
  why: 'why reason reasons cause causes how-come',
  first: 'first earliest',
  future: 'will ll going-to gonna expect expected predict likely',
  next: 'next coming following',
  perApiary: `
    which/what/per/each/by/every-apiary/apiaries/yard/yards/site/sites/location
    which-of-my/the/our-apiaries/yards/sites`,
  goodTime: 'good/best/better/right/decent/nice/ideal-day/days/time/times/moment/window window',
  ready: 'ready prepared winter-ready',
  advice: `
    how-do/can/should/would/could-i/you/we/one how-to advice advise recommend recommended
    recommendation suggest tips best-way what-is/s-a/an
    what-is/s/causes-varroa/chalkbrood/foulbrood/nosema/sacbrood/supersedure/swarming explain
    prevent avoid recipe normally usually typically do/does-bees does-a/an remind-me-to
    is-too-many counts-as`,
}
