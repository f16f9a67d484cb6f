export { DeclarationScreen } from './DeclarationScreen'
