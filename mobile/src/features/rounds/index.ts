export { ResumeRound, StartRoundButton } from './entrances'
export { RoundScreen } from './RoundScreen'
