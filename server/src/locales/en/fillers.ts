/** The only words that are passed over. None of them may change what is asked. */
export const fillers: string = `
  the of to in on at for from with into onto as so if then that those there theres here is are am
  be been being s re ve d m has have having haven hasn isn aren don doesn do does got go goes
  going come comes came keep keeps keeping own owned use used using uses apply applied say says
  said tell told know knows knew think thought wonder wondering wondered curious want wanted wants
  like would might let lets

  i im ive id me my mine myself we us our ours you your u they them their theirs he him his itself
  ones each every both either some something anything somewhere someone such whole entire across
  among amongst within during through throughout around near regarding according based per
  via up off out back along down away again already yet so-far thus-far to-date up-to-now by-now
  until-now anymore any-more ahead soon

  please pls plz thanks thank thx cheers hi hello hey hiya morning afternoon evening
  good-morning/afternoon/evening dear sorry oh ah um erm hmm right just quick quickly question
  really actually basically roughly approximately approx precisely very quite rather pretty fairly
  bit a-bit a-little too even though but however anyway maybe perhaps probably possibly definitely
  honestly simply briefly kindly btw mate buddy assistant broodbook app whether because while
  whilst especially particularly particular generally general mainly mostly else

  can/could/would/will-you can/could/would-you-check/see/find/give can/could-you-please-check
  can/could/may-i-see/get/have/know/ask give/get/remind/help-me let-me-see
  i-need/want/have-to-know/see like/want-to-see find-out look/pull/bring-up
  check-if/whether/which/when/what/how i-need-a/the-list/summary/overview i-forget/forgot
  i-ve/have-forgotten can/don-t-remember/recall/know cant/dont-remember/recall/know not-sure
  no-idea or-not remember recall out-of-interest/curiosity may-have/be by-the-way as-well
  a/per-day daily how-high/bad/low/good/well out-of-all out-of-5/five next-to

  how level levels load loads number numbers figure figures value values result results reading
  rate rates score scores rating rated data stats statistics records journal diary book logbook
  logs sign signs evidence indication indications showing shows shown showed seem seems appear
  appears case cases suspected suspicion product products period periods time occasion point stage
  breakdown broken-down rank ranked ranking sorted order ordered listed called named full fresh
  actual exact present available covered covering cover covers occupied occupy sitting sits sit
  standing stand stands holding hold holds contain contains carrying pressure burden findings
  finding observations search charged ended-up end-up managed manage heading head headed popping
  round trip stuff thing way bad badly looked theyre theyve thats weve youre shes hes whatre gimme
  wanna dunno ya yeah reads read scoring scored hive-wise wise
`
