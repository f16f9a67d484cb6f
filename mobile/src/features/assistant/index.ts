export { AskButton } from './AskButton'
export { AssistantScreen } from './AssistantScreen'
