export { AccountRows } from './AccountRows'
export { CredentialsScreen } from './CredentialsScreen'
export { DeleteAccountScreen } from './DeleteAccountScreen'
export { ResetScreen } from './ResetScreen'
