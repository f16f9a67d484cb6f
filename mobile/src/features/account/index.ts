export { CredentialsScreen } from './CredentialsScreen'
