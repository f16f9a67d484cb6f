/** How a question asks. A `lookalike` must not pass for a listed word by its stem. */
export const asking = {
  hive: 'hive hives colony colonies beehive beehives stocks',
  apiary: 'apiary apiaries yard yards site sites beeyard',
  which: 'which what whats',
  who: `
    who whose which-one/ones/are/have/has/is/were/had/haven/still which-of anyone anybody whos
    who-s anyones`,
  where: 'where wheres anywhere whereabouts',
  any: 'any all',
  all: 'all everything everyone everybody everywhere overall things',
  and: 'and or also what/how-about same-for plus',
  between: 'between',
  seen: `
    see seen saw seeing spot spotted spotting find found sighted sighting sightings notice noticed
    observe observed unseen laid/set/lay-eyes`,
  noted: 'noted recorded record logged log entered',
  bees: 'bees bee girls ladies',
  frames: 'frame frames comb combs',
  count: `
    count counts counted counting test tests tested testing monitored monitoring sampled measured
    uncounted number-of`,
  kg: 'kg kgs kilo kilos kilogram kilograms lb lbs pound pounds',
  lb: 'lb lbs pound pounds',
  percent: 'percent percentage per-cent',
  past: 'did didn didnt was wasn wasnt were weren werent had hadn lost ever went did-i/we-do',
  now: 'now currently current presently at-present at-the-moment these-days nowadays',
  still: 'still',
  give: 'give gave given gives giving receive received get',
  gain: 'gain gains gained gaining',
  overview: `
    how-is/s/are/was/were/has/have/did hows status state condition situation overview summary
    summarise summarize sum-up recap rundown update report doing faring getting-on/along
    coming-along going-on look looks looking shape news up-with`,
  fine: 'ok okay fine alright all-right well good healthy happy thriving nice decent',
  it: 'it its she her that-one the-hive/colony',
  thisHive: 'this/that/same-hive/colony this-one',
  history: 'history histories readings',
  about: 'about info information details',
  list: 'list show display name names which/what-apiaries',
  command: `
    add create delete remove set record log mark schedule rename export print send cancel edit
    enter save flag move put make change write split merge`,
  only: 'only exactly',
  one: 'one a an single',
  do: 'i/we-do be-doing',
  done: `
    done done-with completed complete finished ticked accomplished made make carried-out
    get/got-done`,
  finished: 'finished completed complete done-with',
  putOn: 'put add added adding placed',
  takeOff: `
    take took taken taking pull pulled pulling remove removed removing removal
    come/comes/came-out/off`,
  left: 'left',
  inside: 'inside internal',
  heavy: 'heavy heavier heaviest light lighter lightest how-heavy/light',
  strong: `
    strong stronger strongest weak weaker weakest big bigger biggest large larger largest small
    smaller smallest how-strong/weak/big/large/small building-up build-up buildup dwindling
    strengthening weakening`,
  change: 'change changed changes changing',
  lookalike: `
    dead-bees drone-brood open/capped/sealed-brood storey wasp wasps robbing robbed pollen
    propolis larvae price cost jars wax feeder feeders excluder extractor except excluding besides
    apart-from other-than`,
  not: `
    not no t never none without nothing zero havent hasnt didnt dont doesnt isnt arent wasnt
    werent cant cannot lack lacks lacking missing untreated unfed unchecked uninspected unseen
    uncounted unweighed unharvested unflagged broodless free-of/from out-of`,
  without: 'without',
  ever: 'ever never',
  recently: 'recently lately of-late',
  more: `
    more most greater greatest higher highest max maximum peak top gt exceed exceeds exceeding
    exceeded stronger strongest bigger biggest larger largest heavier heaviest older oldest eldest
    calmer calmest gentler gentlest friendliest quietest warmer warmest hotter hottest dampest`,
  less: `
    less least fewer fewest lower lowest minimum lt weaker weakest smaller smallest lighter
    lightest younger youngest meaner meanest nastier nastiest grumpier grumpiest feistiest
    angriest fiercest patchiest spottiest colder coldest`,
  superlative: `
    most least greatest highest lowest fewest top strongest weakest biggest largest smallest
    heaviest lightest oldest youngest calmest gentlest meanest best worst`,
  over: 'over above beyond',
  under: 'under below beneath within-the-limit/limits/threshold',
  high: `
    high many lots lot plenty strong big large heavy old calm gentle docile friendly quiet placid
    solid compact populous elevated excessive too-many/high bad badly`,
  low: `
    low few little short weak small light young poor aggressive defensive mean nasty grumpy feisty
    angry fierce stingy tetchy cranky bad-tempered patchy spotty shotgun running-low/short/out`,
  best: 'best better improving improved improve nicest',
  worst: 'worst worse poorest worsening',
  than: 'than',
  atLeast: 'at-least or-more/above/over/higher/older',
  atMost: 'at-most or-less/fewer/below/under/lower/younger no-more-than',
  limit: `
    limit limits threshold thresholds target too-many/high within-the-limit/limits/threshold`,
  when: `
    when whens date dates what/which-day/date/year/years/time how-long how-long-ago
    how-many-days/weeks how-recently when-do-i when-to`,
  last: `
    last latest newest most-recent/recently recent previous last-time how-long how-long-ago
    how-many-days/weeks how-recently in/over/within/during/for-the-last/past`,
  several: `
    few several couple inspections visits checks treatments feeds feedings harvests entries days
    weeks months years`,
  howMany: 'how-many number-of',
  howMuch: 'how-much amount amounts quantity litres liters litre liter gallons',
  howOften: `
    how-often/frequently how-many-times often times number-of-times
    how-many-mite/varroa-counts/checks/tests`,
  total: 'total totals altogether in-all all-together/told sum grand',
  average: 'average averages avg on-average',
  trend: `
    trend trends trending develop developed developing development evolve evolved evolution
    progress progression progressed over-time stable steady curve`,
  rising: `
    rise rises rising risen increase increased increases increasing grow grows grew grown growing
    growth climb climbing climbed go/goes/going/gone/went/creeping/trending/building/shot-up gain
    gains gained gaining put/putting-on-weight put/putting-on-the-most-weight upward upwards
    strengthening`,
  falling: `
    fall falls falling fell fallen decrease decreased decreasing decline declined declining drop
    drops dropped dropping shrink shrinking shrunk dwindling
    go/goes/going/gone/went/come/coming/trending/or-down downward downwards weakening`,
  become: 'getting become becoming became gotten improving improved improve worsening',
  perMonth: 'per/by/each/every/which/what-month monthly month-by-month',
  perHive: 'per/by/each/every-hive/colony hive-by-hive',
  longest: 'longest longest-ago/time least-recently oldest-inspection',
  compare: 'compare compared comparison versus vs difference',
}
