export { ApiariesScreen } from './ApiariesScreen'
export { ApiaryForm, EditApiaryScreen } from './ApiaryForm'
export { ApiaryScreen } from './ApiaryScreen'
export { UnlessPutAway } from './PutAway'
