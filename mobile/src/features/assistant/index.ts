export { AssistantScreen } from './AssistantScreen'
